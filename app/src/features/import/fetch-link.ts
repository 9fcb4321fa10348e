// The device fetches a link that the resident typed; the server never does.
import type { LinkSource } from '@waste/core/address/records';
import { calendarFromEvents, type Calendar } from '@waste/core/calendar/calendar';
import { ICalendarRefusal, MAX_ICALENDAR_BYTES } from '@waste/core/ical/refusal';
import { chooseDistricts, districtQuestions, unmatchedDistricts } from '@waste/core/import/districts';
import type { Reading } from '@waste/core/import/reading';
import { withinWindow } from '@waste/core/import/window';
import { currentDay } from '@/store/today';
import { readCalendarFile } from './read-file';

const TIMEOUT_MS = 30_000;

export async function fetchLink(url: string): Promise<Reading> {
  const response = await fetch(url, {
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok || !response.body) throw new Error(`The link answered ${response.status}.`);

  const bytes = new Uint8Array(MAX_ICALENDAR_BYTES);
  const reader = response.body.getReader();
  let size = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (size + chunk.value.length > bytes.length) {
      await reader.cancel();
      throw new ICalendarRefusal('too-large');
    }
    bytes.set(chunk.value, size);
    size += chunk.value.length;
  }
  return readCalendarFile({ size, bytes: async () => bytes.subarray(0, size) });
}

/** Null if the calendar's districts are no longer those that the resident chose from. */
export async function fetchLinkAgain({ url, districts }: LinkSource): Promise<Calendar | null> {
  const reading = await fetchLink(url);
  const needsChoice = districts.length === 0 && districtQuestions(reading).length > 0;
  if (needsChoice || unmatchedDistricts(reading, districts).length > 0) return null;
  return calendarFromEvents(withinWindow(chooseDistricts(reading, districts), currentDay()).events);
}
