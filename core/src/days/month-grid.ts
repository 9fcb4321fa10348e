import { addDays, dayOfMonth, firstDayOf, lastDayOf, weekdayOf, type Day, type Month } from './day.ts';

export const daysOf = (month: Month): Day[] =>
  Array.from({ length: dayOfMonth(lastDayOf(month)) }, (_, i) => addDays(firstDayOf(month), i));

/** A month as weeks from Monday to Sunday, with null for the days of its neighbours. */
export function weeksOf(month: Month): (Day | null)[][] {
  const cells = [...Array<null>(weekdayOf(firstDayOf(month))).fill(null), ...daysOf(month)];
  return Array.from({ length: Math.ceil(cells.length / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => cells[week * 7 + weekday] ?? null),
  );
}
