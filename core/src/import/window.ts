import { addDays, addMonths, isWithin, type Day, type DayRange } from '../days/day.ts';
import type { Reading } from './reading.ts';

/** The days that an imported or typed date may fall on. */
export const importWindow = (today: Day): DayRange => ({
  from: addDays(today, -30),
  until: addMonths(today, 18),
});

/** Skips and counts the events outside the import window. */
export function withinWindow<R extends Reading>(reading: R, today: Day): R {
  const window = importWindow(today);
  const events = reading.events.filter(({ date }) => isWithin(date, window));
  return { ...reading, events, skipped: reading.skipped + reading.events.length - events.length };
}
