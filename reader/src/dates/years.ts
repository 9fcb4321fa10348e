import { dayFromParts, weekdayOf, yearOf, type Day } from '@waste/core/days/day';
import { heightOf } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { leastBy, shareOf, sum } from '../statistics.ts';
import { yearsIn } from '../text/calendar-words.ts';

/** What is known about the year before looking at the dates. */
export interface YearHints {
  today: Day;
  /** The resident's answer, or else the years printed on the page and the other pages, the likeliest first. */
  years: number[];
}

/** A date whose year is still open. */
export interface OpenDate {
  month: number;
  day: number;
  weekday: number | null;
  /** 1 for next January at the end of a calendar, -1 for last December at its start. */
  yearsLater: number;
}

/** The years that words name: large and frequent ones first. */
export function printedYears(words: Word[]): number[] {
  const named = words.flatMap((word) =>
    yearsIn(word.text).map((year) => ({ year, weight: heightOf(word) ** 2 })),
  );
  return [...Map.groupBy(named, ({ year }) => year)]
    .map(([year, all]) => ({ year, weight: sum(all.map(({ weight }) => weight)) }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ year }) => year);
}

/** For months in printed order, each one's distance from the year that most of them lie in. */
export function yearsLater(months: number[]): number[] {
  let turns = 0;
  const counted = months.map((month, i) => (i > 0 && months[i - 1]! - month >= 9 ? ++turns : turns));
  const main = leastBy(counted, (turn) => -counted.filter((other) => other === turn).length) ?? 0;
  return counted.map((turn) => turn - main);
}

export function fallsOn(year: number, { month, day, weekday, yearsLater }: OpenDate): boolean {
  const date = dayFromParts(year + yearsLater, month, day);
  return date !== null && weekdayOf(date) === weekday;
}

/** The year that the weekdays confirm, or else the printed one. Null if it has to be asked for. */
export function yearOfDates(dates: OpenDate[], { today, years }: YearHints): number | null {
  const withWeekday = dates.filter(({ weekday }) => weekday !== null);
  const candidates = [...years, yearOf(today), yearOf(today) + 1];
  const confirmed = candidates.find((year) => shareOf(withWeekday, (date) => fallsOn(year, date)) > 0.5);
  return confirmed ?? years[0] ?? null;
}
