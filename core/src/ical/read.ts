import { readTitle, type Title } from '../bins/title.ts';
import { collectionKey } from '../calendar/calendar.ts';
import { byDate, type Day } from '../days/day.ts';
import type { ReadEvent, Reading } from '../import/reading.ts';
import { decodeText } from '../text/decode.ts';
import { componentsOf, mendSplitCharacters } from './components.ts';
import { entriesOf } from './entries.ts';
import { ICalendarRefusal, MAX_ICALENDAR_BYTES } from './refusal.ts';

export function readICalendarText(text: string, today: Day): Reading {
  const { entries, unreadable } = entriesOf(componentsOf(text), today);
  const titles = new Map<string, Title>();
  const events = new Map<string, ReadEvent>();
  for (const { summary, day } of entries) {
    const title = titles.get(summary) ?? readTitle(summary);
    titles.set(summary, title);
    for (const { name, category, district } of title.bins) {
      const event = { date: day, bin: district ? `${name} (${district})` : name, category, confidence: 1 };
      events.set(collectionKey(event.bin, event), event);
    }
  }
  return { events: [...events.values()].sort(byDate), districts: [], skipped: unreadable };
}

/** The collections in an .ics file. Throws an `ICalendarRefusal` for a file that cannot be trusted as a whole. */
export function readICalendar(file: Uint8Array, today: Day): Reading {
  if (file.length > MAX_ICALENDAR_BYTES) throw new ICalendarRefusal('too-large');
  return readICalendarText(decodeText(mendSplitCharacters(file)), today);
}
