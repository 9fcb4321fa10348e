import { moved, onOneLine, overlapX, overlapY, transposed } from '../geometry.ts';
import { boxAround, centreX, centreY, containsCentre, heightOf, widthOf, type Box } from '../page/box.ts';
import { clusters, leastBy, median, range, sum } from '../statistics.ts';
import type { MonthHead } from '../text/month-heads.ts';
import { firstWeekdayOf } from './day-labels.ts';
import { completed, dayRunsOf, pitchOf, type DayRun } from './day-runs.ts';
import { dividerIn, leadOf, turned, type View } from './dividers.ts';
import type { DayCell, GridParts, MonthGrid, WeekdayName } from './grid.ts';

/** One month's column. Its run may stand outside it, at the side of all months. */
interface Lane {
  run: DayRun;
  /** The left edge, measured from the right edge of the run's line. */
  offset: number;
  width: number;
  head: Pick<MonthHead, 'month' | 'year'> | undefined;
}

/** In text heights. */
const FARTHEST_HEAD = 14;
const FARTHEST_WEEKDAY = 3;
/** In label heights. In a lower row, the label can only be in the middle. */
const TALL_ROW = 2.2;
const EARLIEST_END = 24;

/** Months whose days run down the view, one below the other. */
export function stripsOf(parts: GridParts, view: View): MonthGrid[] {
  const runs = dayRunsOf(parts.numbers).sort((a, b) => b.length - a.length);
  const bands = clusters(runs, (a, b) => overlapY(boxAround(a), boxAround(b)) > 0.3 * heightOf(boxAround(b)));
  return bands.flatMap((band) => {
    // A shorter run of numbers counts tours or paragraphs.
    if (!band.some((run) => run.at(-1)!.day >= EARLIEST_END && (!parts.areExact || isDense(run)))) return [];
    const inOrder = completed(
      clusters(
        band.sort((a, b) => b.length - a.length),
        (a, b) => overlapX(boxAround(a), boxAround(b)) > 0,
      )
        .map(([run]) => run)
        .sort((a, b) => a[0]!.left - b[0]!.left),
    );
    const heads = headsAbove(inOrder, parts);
    const sharesNumbers = heads.length >= 2 && heads.length >= 2 * inOrder.length && inOrder.length <= 2;
    const lanes = sharesNumbers
      ? lanesUnderHeads(inOrder, heads, view)
      : lanesOfRuns(inOrder, heads, parts, view);
    return lanes.map((lane) => gridOf(lane, parts.weekdays, view));
  });
}

/** The dates in a table can count up by chance, but not for long or without gaps. */
const isDense = (run: DayRun): boolean => run.length >= Math.max(12, 0.7 * (run.at(-1)!.day - run[0]!.day));

/** The nearest line of headings that has the most months in it. */
function headsAbove(runs: DayRun[], { heads, textHeight }: GridParts): MonthHead[] {
  const top = median(runs.map((run) => run[0]!.top));
  const reach = FARTHEST_HEAD * textHeight + (runs.length > 1 ? 6 * pitchOf(runs[0]!) : 0);
  const near = heads.filter((head) => centreY(head) < top && top - head.bottom < reach);
  const lines = clusters(
    near.sort((a, b) => b.bottom - a.bottom),
    (a, b) => overlapY(a, b) > -0.5 * textHeight,
  );
  return (leastBy(lines, (line) => -line.length) ?? []).toSorted((a, b) => a.left - b.left);
}

/** Where the right edges of a run's numbers lie. A photo's columns lean a little. */
function lineOf(run: DayRun): (y: number) => number {
  const twoDigits = run.filter(({ day }) => day > 9);
  const half = twoDigits.length >> 1;
  const slopes = twoDigits
    .slice(half)
    .map((low, i) => (low.right - twoDigits[i]!.right) / (low.top - twoDigits[i]!.top));
  const slope = median(slopes) || 0;
  const start = median((half > 0 ? twoDigits : run).map((number) => number.right - slope * centreY(number)));
  return (y) => start + slope * y;
}

function lanesOfRuns(read: DayRun[], heads: MonthHead[], parts: GridParts, view: View): Lane[] {
  const runs = withUnreadRuns(read, heads);
  const offset = median(read.map((run) => labelStart(run, parts))) - 0.25 * parts.textHeight;
  const lefts = runs.map((run) => lineOf(run)(run[0]!.top) + offset);
  const pageWidth = view.isTransposed ? view.picture.height : view.picture.width;
  const usualWidth = median(lefts.slice(1).map((left, i) => left - lefts[i]!)) || pageWidth - lefts[0]!;
  return runs.map((run, i) => {
    const left = lefts[i]!;
    const width = Math.min((lefts[i + 1] ?? Infinity) - left, usualWidth * (lefts[i + 1] ? 1.2 : 0.98));
    const head = heads.find((head) => centreX(head) > left && centreX(head) < left + width);
    return { run, offset, width, head };
  });
}

/** Adds the columns of headings under which no numbers were read. */
function withUnreadRuns(runs: DayRun[], heads: MonthHead[]): DayRun[] {
  const pitch = median(heads.slice(1).map((head, i) => centreX(head) - centreX(heads[i]!)));
  const runUnder = (head: MonthHead): DayRun | undefined =>
    runs.findLast(([first]) => first!.left < centreX(head) && centreX(head) - first!.left < pitch);
  const added = heads.flatMap((head) => {
    const model = leastBy(heads.filter(runUnder), (other) => Math.abs(centreX(other) - centreX(head)));
    if (!model || model === head) return [];
    const away = Math.round((centreX(head) - centreX(model)) / pitch) * pitch;
    return [runUnder(model)!.map((number) => ({ ...number, ...moved(number, away, 0) }))];
  });
  return [...runs, ...added].sort((a, b) => a[0]!.left - b[0]!.left);
}

/** Where the labels begin, measured from the run's line. The weekday may come first. */
function labelStart(run: DayRun, { weekdays, textHeight }: GridParts): number {
  const line = lineOf(run);
  const beside = run.flatMap((number) => {
    const near = weekdays.filter(
      (name) => onOneLine(name, number) && overlapX(name, number) > -FARTHEST_WEEKDAY * textHeight,
    );
    return leastBy(near, (name) => -overlapX(name, number)) ?? [];
  });
  const starts = (boxes: Box[]): number => median(boxes.map((box) => box.left - line(centreY(box))));
  const numberStart = starts(run.slice(-run.length / 2));
  return beside.length > run.length / 3 ? Math.min(numberStart, starts(beside)) : numberStart;
}

function lanesUnderHeads(runs: DayRun[], heads: MonthHead[], view: View): Lane[] {
  const first = heads[0]!;
  const steps = heads.slice(1).map((head, i) => (head.month - heads[i]!.month + 12) % 12 || 1);
  const width = median(steps.map((step, i) => (centreX(heads[i + 1]!) - centreX(heads[i]!)) / step));
  const overDays = heads.map((head) => headOverDays(head, runs[0]!));
  const lead = leadOf(turned(view), overDays, width) ?? width / 2;
  // Headings that were not read leave room: after the numbers, between the others, or up to December.
  const before = Math.max(0, Math.round((centreX(first) - lead - runs[0]![0]!.right) / width - 0.2));
  const count = before + sum(steps) + 1;
  const after = first.month - before === 1 && count > 6 ? Math.max(0, 12 - count) : 0;
  const months = heads.flatMap((head, i) =>
    range(i === 0 ? -before : 0, (steps[i] ?? after + 1) - 1).map((later) => ({
      left: centreX(head) + later * width - lead,
      head: later === 0 ? head : undefined,
    })),
  );
  return months.map(({ left, head }) => {
    const run = runs.findLast((run) => run[0]!.left < left + width / 2) ?? runs[0]!;
    return { run, offset: left - lineOf(run)(first.bottom), width, head };
  });
}

/** A box in which the rule to the left of a heading's column can be looked for. */
function headOverDays(head: MonthHead, run: DayRun): Box {
  const thickness = Math.min(widthOf(head), heightOf(head)) / 2;
  const [left, right] = [centreX(head) - thickness, centreX(head) + thickness];
  return transposed({ left, right, top: run[0]!.top, bottom: run[6]!.bottom });
}

function gridOf(lane: Lane, weekdays: WeekdayName[], view: View): MonthGrid {
  const { run, offset, width, head } = lane;
  const line = lineOf(run);
  const rows = run.map((number) => {
    const left = line(centreY(number)) + offset;
    return { ...number, left, right: left + width };
  });
  const tops = rowTops(rows, view);
  const places = rows.map((row, i) => ({ ...row, top: tops[i]!, bottom: tops[i + 1]! }));
  const names = places.map((place) =>
    leastBy(
      weekdays.filter((name) => containsCentre(place, name)),
      ({ left }) => left,
    ),
  );
  const named = names.flatMap((name, i) => (name ? [{ day: run[i]!.day, weekday: name.weekday }] : []));
  // Where a weekday was not read, it stands as it does on the nearest day where it was.
  const nameAt = (i: number): Box[] => {
    const model = leastBy(names.keys(), (j) => (names[j] ? Math.abs(i - j) : Infinity))!;
    const name = names[model];
    return name && named.length > 3
      ? [moved(name, rows[i]!.left - rows[model]!.left, centreY(rows[i]!) - centreY(rows[model]!))]
      : [];
  };
  const cells = places.map((place, i): DayCell => ({
    ...place,
    labels: [run[i]!, ...nameAt(i)].filter((label) => containsCentre(place, label)),
  }));
  return {
    month: head?.month ?? null,
    year: head?.year ?? null,
    firstWeekday: firstWeekdayOf(named),
    cells,
    textHeight: median(run.map(view.isTransposed ? widthOf : heightOf)),
  };
}

/** The top of each row, and the bottom of the last. */
function rowTops(rows: DayRun, view: View): number[] {
  const pitch = pitchOf(rows);
  const height = median(rows.map(heightOf));
  const starts = rows.map((row) => ({ ...row, right: row.left + 0.7 * widthOf(row) }));
  const lead = pitch > TALL_ROW * height ? leadOf(view, starts, pitch) : null;
  const tops = starts.map((row, i) => {
    const above = rows[i - 1];
    const gap = above ? centreY(row) - centreY(above) : pitch;
    const divider =
      above && gap > 1.3 * pitch ? dividerIn(view, { ...row, top: above.bottom, bottom: row.top }) : null;
    return divider ?? centreY(row) - (lead ?? gap / 2);
  });
  return [...tops, tops.at(-1)! + pitch];
}
