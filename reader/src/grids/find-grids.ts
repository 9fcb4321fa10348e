import { transposed } from '../geometry.ts';
import { boxAround, containsCentre, heightOf } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import type { Picture } from '../page/picture.ts';
import { median } from '../statistics.ts';
import { monthHeadsOf } from '../text/month-heads.ts';
import { linesOf } from '../text/phrases.ts';
import { blocksOf } from './blocks.ts';
import { dayNumbersOf, weekdayNamesOf } from './day-labels.ts';
import type { GridParts, MonthGrid } from './grid.ts';
import { stripsOf } from './strips.ts';

/** The months on a page that give every day a cell, in reading order. */
export function findGrids(words: Word[], picture: Picture): MonthGrid[] {
  const numbers = dayNumbersOf(words);
  const textHeight = median(numbers.map(heightOf));
  let parts: GridParts = {
    numbers,
    weekdays: weekdayNamesOf(words),
    heads: monthHeadsOf(words),
    textHeight,
    areExact: words.every(({ confidence }) => confidence === 1),
  };
  const grids: MonthGrid[] = [];
  for (const find of [blocksOf, stripsOf]) {
    for (const isTransposed of [false, true]) {
      const seen = find(isTransposed ? transposedParts(parts) : parts, { picture, isTransposed });
      const found = isTransposed ? seen.map(transposedGrid) : seen;
      const areas = found.map(({ cells }) => boxAround(cells));
      parts = {
        ...parts,
        numbers: parts.numbers.filter((number) => !areas.some((area) => containsCentre(area, number))),
      };
      // Numbered lines with neither a month nor weekdays are some other list.
      const isCalendar = found.some(({ month, firstWeekday }) => month !== null || firstWeekday !== null);
      // The week numbers beside month blocks count up like days.
      const isOverOthers = areas.some((area) =>
        grids.some(({ cells }) => containsCentre(area, boxAround(cells))),
      );
      if (isCalendar && !isOverOthers) grids.push(...found);
    }
  }
  const placed = grids.map((grid) => ({ ...boxAround(grid.cells), grid }));
  return linesOf(placed).flatMap((line) => line.map(({ grid }) => grid));
}

const transposedParts = ({ numbers, weekdays, heads, ...rest }: GridParts): GridParts => ({
  numbers: numbers.map(transposed),
  weekdays: weekdays.map(transposed),
  heads: heads.map(transposed),
  ...rest,
});

const transposedGrid = (grid: MonthGrid): MonthGrid => ({
  ...grid,
  cells: grid.cells.map((cell) => ({ ...transposed(cell), labels: cell.labels.map(transposed) })),
});
