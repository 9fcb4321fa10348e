import { collectionKey } from '../calendar/calendar.ts';
import { byDate, type Day } from '../days/day.ts';
import type { ReadEvent, Reading } from '../import/reading.ts';
import { decodeText } from '../text/decode.ts';
import { componentsOf, mendSplitCharacters } from './components.ts';
import { assignDistricts } from './districts.ts';
import { entriesOf } from './entries.ts';
import { findingsOf } from './findings.ts';
import { separateNamesakes } from './namesakes.ts';
import { ICalendarRefusal, MAX_ICALENDAR_BYTES } from './refusal.ts';

function merged(earlier: ReadEvent, event: ReadEvent): ReadEvent {
  // Two stops without a place share a key, so the one event names both times.
  const isFurtherTime = earlier.time && event.time && !earlier.time.includes(event.time);
  return { ...event, ...earlier, ...(isFurtherTime && { time: `${earlier.time}, ${event.time}` }) };
}

/** Each collection once and by date, with the districts that they name. */
export function readingOf(all: ReadEvent[], skipped: number): Reading {
  const distinct = new Map<string, ReadEvent>();
  for (const event of all) {
    const key = collectionKey(`${event.bin}/${event.district ?? ''}`, event);
    const earlier = distinct.get(key);
    distinct.set(key, earlier ? merged(earlier, event) : event);
  }
  const events = [...distinct.values()].sort(byDate);
  const inOrder = (district: string): string => district.replace(/\d+/g, (digits) => digits.padStart(4, '0'));
  const districts = [...new Set(events.map(({ district }) => district ?? ''))].filter(Boolean);
  return { events, districts: districts.sort((a, b) => (inOrder(a) < inOrder(b) ? -1 : 1)), skipped };
}

/** As `readICalendar`, for text that is decoded already. */
export function readICalendarText(text: string, today: Day): Reading {
  const { entries, unusable } = entriesOf(componentsOf(text), today);
  const { findings, notices } = findingsOf(entries);
  const placed = assignDistricts(findings);
  separateNamesakes(placed);
  return readingOf(
    placed.map(({ event }) => event),
    unusable + notices,
  );
}

function textIn(file: Uint8Array): string {
  try {
    return decodeText(mendSplitCharacters(file));
  } catch {
    // Bytes that look like no European text.
    throw new ICalendarRefusal('not-a-calendar');
  }
}

/** The collections in an .ics file. Throws an `ICalendarRefusal` for a file that cannot be trusted as a whole. */
export function readICalendar(file: Uint8Array, today: Day): Reading {
  if (file.length > MAX_ICALENDAR_BYTES) throw new ICalendarRefusal('too-large');
  return readICalendarText(textIn(file), today);
}
