import type { CalendarEvent } from '@waste/core/calendar/calendar';
import type { Day } from '@waste/core/days/day';
import { readICalendar } from '@waste/core/ical/read';
import type { Reply } from '../http/reply.ts';

/** The collections in an iCalendar reply. It throws on anything else, such as an error page. */
export const eventsInCalendar = (reply: Reply, today: Day): CalendarEvent[] =>
  readICalendar(reply.bytes, today).events;

/** The first value of a property, such as the LOCATION that says whose calendar this is. */
export function calendarProperty(reply: Reply, name: string): string | undefined {
  const unfolded = reply.text().replace(/\r?\n[ \t]/g, '');
  const value = new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)`, 'm').exec(unfolded)?.[1];
  return value?.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1').trim();
}
