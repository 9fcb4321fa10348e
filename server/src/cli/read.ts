import { readFile } from 'node:fs/promises';
import { berlinDay } from '@waste/core/days/berlin';
import { chooseDistricts } from '@waste/core/import/districts';
import type { Reading } from '@waste/core/import/reading';
import { withinWindow } from '@waste/core/import/window';
import { clockOf, type Settings } from '../settings.ts';
import { table, type Outcome } from './output.ts';

async function readFiles(files: Uint8Array[], today: string): Promise<Reading> {
  const head = Buffer.from(files[0]?.subarray(0, 4) ?? []).toString('latin1');
  if (/^(%PDF|\xff\xd8|\x89PNG|RIFF)/.test(head)) {
    return (await import('@waste/reader/read-calendar')).readCalendar(files, { today });
  }
  return (await import('@waste/core/ical/read')).readICalendar(files[0] ?? new Uint8Array(), today);
}

export async function read(paths: string[], chosen: string[], settings: Settings): Promise<Outcome> {
  const today = berlinDay(clockOf(settings)());
  const reading = await readFiles(await Promise.all(paths.map((path) => readFile(path))), today);
  const { events, districts, skipped } = withinWindow(chooseDistricts(reading, chosen), today);
  const rows = events.map(({ date, bin, category, district }) => [date, bin, category, district ?? '']);
  return {
    json: { events, districts, skipped },
    text: () => table(['Date', 'Bin', 'Category', 'District'], rows),
  };
}
