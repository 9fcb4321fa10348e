import { dayFromParts, type Day } from '@waste/core/days/day';
import type { DayCell, MonthGrid } from '../grids/grid.ts';
import { fallsOn, yearOfDates, yearsLater, type YearHints } from './years.ts';

export interface DatedCell extends DayCell {
  date: Day;
  /** How sure it is that the cell is this day. */
  confidence: number;
}

const CONFIDENCE = { weekdaysAgree: 1, noWeekdays: 0.9, weekdaysDisagree: 0.3 };

const monthAfter = (month: number, later: number): number => ((((month - 1 + later) % 12) + 12) % 12) + 1;

/** Each grid's month, from its heading or from its nearest neighbour that has one. */
function monthsOf(grids: MonthGrid[], firstMonth: number | undefined): number[] | null {
  // The second half of a month that is split over two columns does not start a new one.
  let count = -1;
  const places = grids.map(({ cells }, i) => (i === 0 || cells[0]!.day < 10 ? ++count : count));
  const named = grids.flatMap(({ month }, i) => (month === null ? [] : [{ month, place: places[i]! }]));
  if (named.length === 0 && firstMonth) named.push({ month: firstMonth, place: 0 });
  if (named.length === 0) return null;
  // A heading that repeats its neighbour's was misread, as "Juni" for "Juli".
  const unique = named.filter(
    (a) => !named.some((b) => b.month === a.month && Math.abs(b.place - a.place) === 1),
  );
  return places.map((place) => {
    const [nearest] = (unique.length > 0 ? unique : named).toSorted(
      (a, b) => Math.abs(a.place - place) - Math.abs(b.place - place),
    );
    return monthAfter(nearest!.month, unique.length > 0 ? place - nearest!.place : 0);
  });
}

/** Gives the cells of a page's grids their dates, or says what has to be asked for first. */
export function datedCells(
  grids: MonthGrid[],
  hints: YearHints,
  firstMonth: number | undefined,
): { cells: DatedCell[]; missing: ('year' | 'month')[] } {
  const months = monthsOf(grids, firstMonth);
  if (!months) return { cells: [], missing: hints.years.length > 0 ? ['month'] : ['year', 'month'] };
  const later = yearsLater(months);
  const firsts = grids.map((grid, i) => ({
    month: months[i]!,
    day: 1,
    weekday: grid.firstWeekday,
    yearsLater: later[i]!,
  }));
  const mainYear = yearOfDates(firsts, hints);
  if (mainYear === null) return { cells: [], missing: ['year'] };
  const cells = grids.flatMap((grid, i) => {
    const first = firsts[i]!;
    const year = grid.year ?? mainYear + first.yearsLater;
    const agrees = fallsOn(year, { ...first, yearsLater: 0 });
    const evidence = first.weekday === null ? 'noWeekdays' : agrees ? 'weekdaysAgree' : 'weekdaysDisagree';
    return grid.cells.flatMap((cell) => {
      const date = dayFromParts(year, first.month, cell.day);
      return date ? [{ ...cell, date, confidence: CONFIDENCE[evidence] }] : [];
    });
  });
  return { cells, missing: [] };
}
