import { moved, overlapX } from '../geometry.ts';
import { centreX, centreY, heightOf, widthOf } from '../page/box.ts';
import { leastBy, median, range } from '../statistics.ts';
import { LONGEST_MONTH, type DayNumber } from './grid.ts';

/** Day numbers that count down the page, one below the other. */
export type DayRun = DayNumber[];

/** A week in a month block has seven numbers in a line, so a run needs more. */
const FEWEST_NUMBERS = 8;
const MOST_UNREAD_IN_A_ROW = 8;
/** A month that is split over two columns starts its second one no earlier than this. */
const EARLIEST_SECOND_HALF = 14;

interface Link {
  number: DayNumber;
  previous?: Link;
  /** The distance from one day to the next. */
  pitch: number;

  score: number;
}

export function dayRunsOf(numbers: DayNumber[]): DayRun[] {
  const runs: DayRun[] = [];
  const used = new Set<DayNumber>();
  for (const end of linksOf(numbers).sort((a, b) => b.score - a.score)) {
    const run: DayRun = [];
    for (let link: Link | undefined = end; link && !used.has(link.number); link = link.previous) {
      run.unshift(link.number);
    }
    if (run.length < FEWEST_NUMBERS) continue;
    for (const number of run) used.add(number);
    runs.push(withoutMisreadings(run));
  }
  return runs;
}

/** For each number, the best chain of smaller numbers that leads to it. */
function linksOf(numbers: DayNumber[]): Link[] {
  const byDay: Link[][] = range(0, LONGEST_MONTH).map(() => []);
  for (const number of numbers.toSorted((a, b) => a.day - b.day)) {
    let best: Link = { number, pitch: NaN, score: 0 };
    for (let day = number.day - 1; day >= Math.max(1, number.day - MOST_UNREAD_IN_A_ROW - 1); day--) {
      for (const previous of byDay[day]!) {
        const link = linkTo(previous, number);
        if (link && link.score > best.score) best = link;
      }
    }
    byDay[number.day]!.push(best);
  }
  return byDay.flat();
}

function linkTo(previous: Link, number: DayNumber): Link | null {
  const from = previous.number;
  const days = number.day - from.day;
  const down = centreY(number) - centreY(from);
  const size = Math.min(heightOf(from), heightOf(number));
  if (down < 0.6 * size || overlapX(from, number) < -0.2 * size - 0.01 * down) return null;
  // Some calendars leave out Sundays or weekends.
  const skipsWeekend = days <= 3 && Math.abs(down / previous.pitch - 1) < 0.2;
  const pitch = skipsWeekend ? down : down / days;
  if (pitch < 0.6 * size || pitch > 14 * size) return null;
  // A day with several entries may be taller than the others, but a gap has to fit exactly.
  const unevenness = Math.abs(Math.log(pitch / previous.pitch)) || 0;
  if (unevenness > (days === 1 ? 1.2 : 0.2)) return null;
  const sideways = Math.abs(centreX(number) - centreX(from)) / Math.max(widthOf(number), size);
  const score = previous.score + 1 - 0.6 * unevenness - 0.2 * sideways - (skipsWeekend && days > 1 ? 0.7 : 0);
  return { number, previous, pitch, score };
}

export const pitchOf = (run: DayRun): number =>
  median(run.slice(1).map((number, i) => (centreY(number) - centreY(run[i]!)) / (number.day - run[i]!.day)));

/** Where nearly all numbers are evenly spaced, one that stands on another day's place was misread. */
function withoutMisreadings(run: DayRun): DayRun {
  const slopes = run.flatMap((a, i) =>
    run.slice(i + 1).map((b) => (centreY(b) - centreY(a)) / (b.day - a.day)),
  );
  const pitch = median(slopes);
  const start = median(run.map((number) => centreY(number) - number.day * pitch));
  const fitting = run.filter(
    (number) => Math.abs(centreY(number) - start - number.day * pitch) < 0.4 * pitch,
  );
  const hasGaps = run.length <= run.at(-1)!.day - run[0]!.day;
  return hasGaps && fitting.length > 0.7 * run.length ? fitting : run;
}

/** Fills in the days whose numbers were not read, for runs that stand side by side. */
export function completed(runs: DayRun[]): DayRun[] {
  const areHalves = runs.some((first, i) => {
    const second = runs[i + 1]?.[0];
    return (
      second &&
      second.day >= EARLIEST_SECOND_HALF &&
      second.day > first.at(-1)!.day &&
      second.top < first[3]!.top
    );
  });
  return runs.map((run) =>
    withDays(
      run,
      areHalves ? range(run[0]!.day < 10 ? 1 : run[0]!.day, run.at(-1)!.day) : range(1, LONGEST_MONTH),
    ),
  );
}

function withDays(run: DayRun, days: number[]): DayRun {
  const pitch = pitchOf(run);
  const [middle, last] = [run[run.length >> 1]!, run.at(-1)!];
  const lean = (last.right - middle.right) / (last.day - middle.day);
  return days.flatMap((day) => {
    const nearest = leastBy(run, (number) => Math.abs(number.day - day))!;
    if (nearest.day === day) return [nearest];
    const guess = moved(nearest, (day - nearest.day) * lean, (day - nearest.day) * pitch);
    const hasRoom = run.every((number) => Math.abs(centreY(number) - centreY(guess)) > 0.6 * pitch);
    return hasRoom ? [{ ...guess, day }] : [];
  });
}
