import { onOneLine, overlapX, overlapY, transposed } from '../geometry.ts';
import { boxAround, centreX, centreY, heightOf, type Box } from '../page/box.ts';
import { clusters, commonest, leastBy, median, range, sum } from '../statistics.ts';
import { leadOf, turned, type View } from './dividers.ts';
import { LONGEST_MONTH, type DayNumber, type GridParts, type MonthGrid } from './grid.ts';

/** A month laid out in weeks. */
interface Block {
  /** The column of the 1st. */
  firstColumn: number;
  /** The centre of the first column's numbers, and the distance to the next column. */
  x: number;
  pitch: number;
  /** The numbers that were found, by week. */
  weeks: DayNumber[][];
}

const FEWEST_NUMBERS = { printed: 20, recognised: 15 };
/** In column widths. */
const FARTHEST_OFF_COLUMN = 0.3;
const TALLEST_WEEK = 3;

const columnOf = (day: number, firstColumn: number): number => (firstColumn + day - 1) % 7;
const weekOf = (day: number, firstColumn: number): number => Math.floor((firstColumn + day - 1) / 7);
const sizeOf = ({ weeks }: Block): number => sum(weeks.map((week) => week.length));

/** Months whose weeks run across the view, one below the other. */
export function blocksOf(parts: GridParts, view: View): MonthGrid[] {
  const blocks = parts.numbers
    .filter(({ day }) => day >= 10 && day <= 21)
    .flatMap((seed) => blockAround(seed, parts.numbers) ?? [])
    .filter(
      (block) => sizeOf(block) >= (parts.areExact ? FEWEST_NUMBERS.printed : FEWEST_NUMBERS.recognised),
    );
  // Each month is found from many seeds, and in part from a week number too.
  const used = new Set<DayNumber>();
  return blocks
    .sort((a, b) => sizeOf(b) - sizeOf(a))
    .flatMap((block) => {
      const numbers = block.weeks.flat();
      if (numbers.some((number) => used.has(number))) return [];
      for (const number of numbers) used.add(number);
      return [gridOf(block, parts, view)];
    });
}

function blockAround(seed: DayNumber, numbers: DayNumber[]): Block | undefined {
  const toTheRight = numbers.filter((number) => number.left > seed.left && onOneLine(seed, number));
  const [next, third] = [1, 2].map((later) =>
    leastBy(
      toTheRight.filter(({ day }) => day === seed.day + later),
      ({ left }) => left,
    ),
  );
  if (!next || !third) return undefined;
  const pitch = (centreX(third) - centreX(seed)) / 2;
  if (Math.abs(centreX(next) - centreX(seed) - pitch) > 0.15 * pitch) return undefined;
  const candidates = range(0, 4).map((column): Block => {
    const firstColumn = (column - (seed.day - 1) + 28) % 7;
    const x = centreX(seed) - column * pitch;
    const inColumn = numbers.filter(
      (number) =>
        Math.abs(centreX(number) - x - columnOf(number.day, firstColumn) * pitch) <
        FARTHEST_OFF_COLUMN * pitch,
    );
    return { firstColumn, x, pitch, weeks: weeksAround(seed, inColumn, firstColumn, pitch) };
  });
  return leastBy(candidates, (block) => -sizeOf(block));
}

/** Walks up and down from the seed's week, each time to the nearest line that continues it. */
function weeksAround(
  seed: DayNumber,
  numbers: DayNumber[],
  firstColumn: number,
  pitch: number,
): DayNumber[][] {
  const byWeek = Map.groupBy(numbers, ({ day }) => weekOf(day, firstColumn));
  const weeks: DayNumber[][] = range(0, weekOf(LONGEST_MONTH, firstColumn)).map(() => []);
  const start = weekOf(seed.day, firstColumn);
  weeks[start] = (byWeek.get(start) ?? []).filter((number) => onOneLine(seed, number));
  for (const step of [-1, 1]) {
    let [y, reach] = [centreY(seed), TALLEST_WEEK * pitch];
    for (let week = start + step; weeks[week]; week += step) {
      const away = (number: DayNumber): number => step * (centreY(number) - y);
      const near = (byWeek.get(week) ?? []).filter(
        (number) => away(number) > 0.7 * heightOf(seed) && away(number) < reach,
      );
      const lines = clusters(
        near.sort((a, b) => away(a) - away(b)),
        onOneLine,
      );
      const line = lines.find(({ length }) => length > 1) ?? lines[0];
      if (!line) break;
      weeks[week] = line;
      [y, reach] = [centreY(line[0]), 2.2 * away(line[0])];
    }
  }
  return weeks;
}

function gridOf(block: Block, parts: GridParts, view: View): MonthGrid {
  const { firstColumn, weeks } = block;
  const numbers = weeks.flat();
  const byColumn = range(0, 6).map((column) =>
    numbers.filter(({ day }) => columnOf(day, firstColumn) === column),
  );
  const xs = byColumn.map((column) => median(column.map(centreX)));
  const ys = weekCentres(weeks);
  const height = median(ys.slice(1).map((y, i) => y - ys[i]!));
  const width = block.pitch;
  // Above the first week, the nearest edge may be that of the heading.
  const across = weeks
    .slice(1)
    .flat()
    .map((n) => ({
      ...n,
      left: centreX(n) - 0.4 * width,
      right: centreX(n) + 0.4 * width,
    }));
  // Without rules, a number with room below it heads its cell.
  const above =
    leadOf(view, across, height) ?? (height > 3 * parts.textHeight ? parts.textHeight : height / 2);
  const down = numbers.map((n) =>
    transposed({ ...n, top: centreY(n) - 0.8 * above, bottom: centreY(n) + 0.8 * (height - above) }),
  );
  const before = leadOf(turned(view), down, width) ?? width / 2;
  const cells = range(1, LONGEST_MONTH).flatMap((day) => {
    const [x, week] = [xs[columnOf(day, firstColumn)]!, weekOf(day, firstColumn)];
    if (Number.isNaN(x)) return [];
    const y = ys[week]!;
    const half = parts.textHeight / 2;
    const label = numbers.find((number) => number.day === day) ?? {
      left: x - half,
      right: x + half,
      top: y - half,
      bottom: y + half,
    };
    const bottom = (ys[week + 1] ?? y + height) - above;
    return [{ day, labels: [label], left: x - before, right: x - before + width, top: y - above, bottom }];
  });
  const head = headOf(boxAround(cells), parts, view);
  const firstWeekday = (firstColumn + weekStart(block, ys[0]!, parts)) % 7;
  return {
    month: head?.month ?? null,
    year: head?.year ?? null,
    firstWeekday,
    cells,
    textHeight: parts.textHeight,
  };
}

/** The line of each week. One without any number read continues the others. */
function weekCentres(weeks: DayNumber[][]): number[] {
  const ys = weeks.map((week) => median(week.map(centreY)));
  const height = median(
    ys
      .slice(1)
      .map((y, i) => y - ys[i]!)
      .filter(Number.isFinite),
  );
  return ys.map((y, week) => {
    const nearest = leastBy(ys.keys(), (other) =>
      Number.isNaN(ys[other]) ? Infinity : Math.abs(other - week),
    )!;
    return Number.isNaN(y) ? ys[nearest]! + (week - nearest) * height : y;
  });
}

/** The weekday of the first column: Monday, unless the names above the columns say otherwise. */
function weekStart({ x, pitch }: Block, firstY: number, { weekdays }: GridParts): number {
  const votes = weekdays.flatMap((name) => {
    const column = Math.round((centreX(name) - x) / pitch - 0.01);
    const isAbove = centreY(name) < firstY && firstY - name.bottom < 4 * heightOf(name);
    return isAbove && column >= 0 && column < 7 ? [(name.weekday - column + 7) % 7] : [];
  });
  return votes.length >= 4 && commonest(votes) === 6 ? 6 : 0;
}

/** The nearest heading above the block as it is printed, or else to its left. */
function headOf(
  area: Box,
  { heads }: GridParts,
  { isTransposed }: View,
): GridParts['heads'][number] | undefined {
  const printed = <T extends Box>(box: T): T => (isTransposed ? transposed(box) : box);
  const block = printed(area);
  const gap = (head: Box): number => {
    if (overlapX(head, block) > 0 && centreY(head) < block.top + heightOf(head))
      return block.top - head.bottom;
    return overlapY(head, block) > 0 && head.left < block.left
      ? block.left - head.right + heightOf(block) / 2
      : Infinity;
  };
  const nearest = leastBy(heads.map(printed), gap);
  return nearest && gap(nearest) < heightOf(block) ? nearest : undefined;
}
