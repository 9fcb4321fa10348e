import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { berlinDay } from '@waste/core/days/berlin';
import type { Day } from '@waste/core/days/day';
import { readICalendar, readingOf } from '@waste/core/ical/read';
import { chooseDistricts, unmatchedDistricts } from '@waste/core/import/districts';
import type { DocumentReading, Reading } from '@waste/core/import/reading';
import { withinWindow } from '@waste/core/import/window';
import { MOST_BYTES, ReaderRefusal } from '@waste/reader/refusal';
import { clockOf, type Settings } from '../settings.ts';
import type { Outcome } from './output.ts';
import { describeReading } from './read-report.ts';

interface File {
  path: string;
  bytes: Buffer;
}

const OPEN_ERRORS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a file.',
  EACCES: 'The file may not be read.',
};

/** PDF, JPEG, PNG and WebP, and the pictures for which the reader has a better refusal than "no calendar". */
const DOCUMENT = /^(?:\s*%PDF|\xff\xd8|\x89PNG|RIFF|GIF8|II\*|MM.\*|.{4}ftyp)/s;

const isDocument = ({ bytes }: File): boolean => DOCUMENT.test(bytes.toString('latin1', 0, 64));

async function naming<Result>(path: string, work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    throw new Error(`${path}: ${OPEN_ERRORS[code] ?? message}`, { cause });
  }
}

/** Stops one byte past the largest size, so that a huge file or an endless pipe is refused unread. */
async function open(path: string): Promise<File> {
  const file = { path, bytes: await buffer(createReadStream(path, { end: MOST_BYTES })) };
  if (isDocument(file) && file.bytes.length > MOST_BYTES) throw new ReaderRefusal('too-large');
  return file;
}

async function readFiles(files: File[], today: Day): Promise<Reading | DocumentReading> {
  if (files.every(isDocument)) {
    const { readCalendar } = await import('@waste/reader/read-calendar');
    return readCalendar(
      files.map(({ bytes }) => bytes),
      { today },
    );
  }
  const readings: Reading[] = [];
  for (const { path, bytes } of files.filter((file) => !isDocument(file))) {
    readings.push(await naming(path, () => readICalendar(bytes, today)));
  }
  if (files.some(isDocument)) throw new Error('Read iCalendar files apart from PDFs and photos.');
  return readingOf(
    readings.flatMap(({ events }) => events),
    readings.reduce((sum, { skipped }) => sum + skipped, 0),
  );
}

function checkDistricts(reading: Reading, chosen: string[]): void {
  const unmatched = unmatchedDistricts(reading, chosen);
  const [unknown] = unmatched;
  if (unknown === undefined) return;
  // A sheet often is one district's, or has tours for only some bins. Its other dates are still right.
  if ('pageCount' in reading && (unmatched.length < chosen.length || reading.districts.length < 2)) {
    return console.error(`The calendar names no district "${unmatched.join('", "')}".`);
  }
  const known = reading.districts.map((district) => `"${district}"`).join(', ');
  throw new Error(`There is no district "${unknown}". The calendar has ${known || 'no districts'}.`);
}

export async function read(paths: string[], chosen: string[], settings: Settings): Promise<Outcome> {
  const today = berlinDay(clockOf(settings)());
  const files = await Promise.all(paths.map((path) => naming(path, () => open(path))));
  const whole = await readFiles(files, today);
  // Where nothing was found, "no dates" says more than "no such district".
  if (whole.events.length > 0) checkDistricts(whole, chosen);
  const reading = withinWindow(chooseDistricts(whole, chosen), today);
  return { json: reading, text: () => describeReading(reading, chosen.length > 0) };
}
