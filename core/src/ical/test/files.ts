import { readICalendar } from '../read.ts';

export const TODAY = '2027-01-06';

export const calendar = (...parts: (string | string[])[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts.flat(), 'END:VCALENDAR', ''].join('\r\n');

export const event = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

/** An all-day event. */
export const on = (day: string, summary: string, ...lines: string[]) =>
  event(`DTSTART;VALUE=DATE:${day.replaceAll('-', '')}`, `SUMMARY:${summary}`, ...lines);

export const read = (...parts: (string | string[])[]) =>
  readICalendar(Buffer.from(calendar(...parts)), TODAY);

export const datesIn = (...parts: (string | string[])[]) => read(...parts).events.map(({ date }) => date);
