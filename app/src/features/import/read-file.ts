import { readICalendar } from '@waste/core/ical/read';
import { ICalendarRefusal, MAX_ICALENDAR_BYTES, type RefusalCode } from '@waste/core/ical/refusal';
import type { Reading } from '@waste/core/import/reading';
import type { LocalFile } from '@/device/files';
import { currentDay } from '@/store/today';

export async function readCalendarFile(file: LocalFile): Promise<Reading> {
  if (file.size > MAX_ICALENDAR_BYTES) throw new ICalendarRefusal('too-large');
  return readICalendar(await file.bytes(), currentDay());
}

export const refusalOf = (error: unknown): RefusalCode | null =>
  error instanceof ICalendarRefusal ? error.code : null;

const LARGEST_SNIFFED_BYTES = 64 * 1024 * 1024;

/** A file opened from another app often comes without a name. */
export const isPdf = async (file: LocalFile): Promise<boolean> =>
  file.size <= LARGEST_SNIFFED_BYTES &&
  String.fromCharCode(...(await file.bytes()).subarray(0, 4)) === '%PDF';
