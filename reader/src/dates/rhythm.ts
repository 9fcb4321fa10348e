import { rhythmOf } from '@waste/core/bins/rhythm';
import { addDays, daysBetween, weekdayOf, type Day } from '@waste/core/days/day';
import { holidayOn } from '@waste/core/holidays/holidays';
import { STATES } from '@waste/core/holidays/states';
import { commonest, range, shareOf } from '../statistics.ts';
import { SUNDAY } from '../text/calendar-words.ts';

/** Holidays move a collection by up to this many days. */
const SHIFT = 3;

/** Dates move from the week before a holiday until the week after it. */
const isNearHoliday = (day: Day): boolean =>
  range(-6, 6).some((later) => STATES.some((state) => holidayOn(addDays(day, later), state)));

/** The dates of one bin and district, sorted, that do not fit in with the others. */
export function breaksOf(dates: Day[]): Set<Day> {
  const rhythm = rhythmOf(dates);
  const weekday = commonest(dates.map(weekdayOf));
  const keepsWeekday = rhythm !== null && shareOf(dates, (date) => weekdayOf(date) === weekday) > 0.6;
  const gap = (from: number, to: number): number =>
    dates[from] && dates[to] ? daysBetween(dates[from], dates[to]) : NaN;
  const isRegular = (days: number): boolean => Math.abs(days - rhythm!) <= SHIFT;
  return new Set(
    dates.filter((date, i) => {
      if (weekdayOf(date) === SUNDAY) return true;
      if (rhythm === null) return false;
      // Two short gaps on their own are one date too many. More of them are a season.
      const isExtra =
        isRegular(gap(i - 1, i + 1)) &&
        [gap(i - 2, i - 1), gap(i + 1, i + 2)].every((days) => !(days < rhythm - SHIFT));
      return (isExtra && rhythm > 7) || (keepsWeekday && weekdayOf(date) !== weekday && !isNearHoliday(date));
    }),
  );
}

/** Whether the sorted dates lack one just here. */
export function fillsGap(dates: Day[], date: Day): boolean {
  const rhythm =
    rhythmOf(dates) ?? Math.min(...dates.slice(1).map((next, i) => daysBetween(dates[i]!, next)));
  const distances = dates.map((other) => Math.abs(daysBetween(other, date)));
  return (
    distances.every((days) => days >= rhythm - SHIFT) &&
    distances.some((days) => days === rhythm || days === 2 * rhythm)
  );
}
