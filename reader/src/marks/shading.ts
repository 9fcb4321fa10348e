import { monthOf, weekdayOf } from '@waste/core/days/day';
import type { DatedCell } from '../dates/grid-days.ts';
import { areaOf, moved, sharedArea } from '../geometry.ts';
import { clusters, leastBy, sum } from '../statistics.ts';
import { SATURDAY, SUNDAY } from '../text/calendar-words.ts';
import { difference, isWhite, SAME_INK, type Colour } from './colour.ts';
import type { Patch } from './patches.ts';

export interface PaintedCell extends DatedCell {
  patches: Patch[];
}

/** Nothing is collected on Sundays, so what this share of them has is decoration. */
const SHARE_OF_SUNDAYS = 0.2;
const SHARE_WITHIN_MONTH = 0.6;
const SHARE_OF_SATURDAYS = 0.75;

const isPale = ({ lightness, chroma }: Colour): boolean => lightness > 70 && chroma < 30;

/** The patches that are no marks: paper, a month's ground, weekend colours and stripes. */
export function shadingOf(cells: PaintedCell[]): Set<Patch> {
  const onWeekday = (weekday: number): PaintedCell[] =>
    cells.filter(({ date }) => weekdayOf(date) === weekday);
  const [saturdays, sundays] = [onWeekday(SATURDAY), onWeekday(SUNDAY)];
  const months = [...Map.groupBy(cells, ({ date }) => monthOf(date)).values()];
  return new Set(
    months.flatMap((month) => {
      const ground = groundOf(month);
      const ownSundays = month.filter((cell) => sundays.includes(cell));
      return month.flatMap((cell) =>
        cell.patches.filter((patch) => {
          if (isWhite(patch.colour) || (ground && difference(ground, patch.colour) < SAME_INK)) return true;
          const isOn = (days: PaintedCell[], share: number): boolean =>
            days.filter((day) => repeats(day, cell, patch)).length >= Math.max(2, share * days.length);
          return (
            isOn(sundays, SHARE_OF_SUNDAYS) ||
            isOn(ownSundays, SHARE_WITHIN_MONTH) ||
            (isPale(patch.colour) && isOn(saturdays, SHARE_OF_SATURDAYS))
          );
        }),
      );
    }),
  );
}

function groundOf(month: PaintedCell[]): Colour | undefined {
  const patches = month.flatMap(({ patches }) => patches).sort((a, b) => b.area - a.area);
  const inks = clusters(patches, (a, b) => difference(a.colour, b.colour) < SAME_INK);
  const widest = leastBy(inks, (ink) => -sum(ink.map(({ area }) => area)))?.[0].colour;
  return widest && isPale(widest) ? widest : undefined;
}

/** Whether another day has the same colour in the same place. */
function repeats(other: PaintedCell, cell: PaintedCell, patch: Patch): boolean {
  const there = moved(patch, other.left - cell.left, other.top - cell.top);
  return other.patches.some(
    (twin) =>
      sharedArea(twin, there) > 0.5 * Math.max(areaOf(twin), areaOf(there)) &&
      difference(twin.colour, patch.colour) < SAME_INK,
  );
}
