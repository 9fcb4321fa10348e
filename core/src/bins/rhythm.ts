import { daysBetween, type Day } from '../days/day.ts';

/** The usual number of days between sorted dates, or null if they follow no rhythm. */
export function rhythmOf(dates: Day[]): number | null {
  const gaps = dates.slice(1).map((date, i) => daysBetween(dates[i] ?? date, date));
  const median = gaps.filter((gap) => gap > 0).sort((a, b) => a - b)[gaps.length >> 1];
  if (median === undefined || gaps.length < 2) return null;
  const usual = median < 6 ? median : Math.round(median / 7) * 7;
  // Holidays move a date by up to three days.
  const regular = gaps.filter((gap) => Math.abs(gap - usual) <= 3);
  return regular.length >= gaps.length * 0.7 ? usual : null;
}
