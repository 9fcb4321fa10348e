import { weekdayOf, type Day } from '@waste/core/days/day';
import { BoxIndex } from '../page/box-index.ts';
import { boxOf } from '../geometry.ts';
import { heightOf } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { commonest, leastBy, shareOf } from '../statistics.ts';
import { weekdayNamed } from '../text/calendar-words.ts';
import { partOf } from '../text/phrases.ts';
import { LONGEST_MONTH, type DayCell, type DayNumber, type WeekdayName } from './grid.ts';

const WEEKDAY = '(?:M[oOiI]|D[iIoO]|F[rR]|S[aAoO])(?:[a-z]+(?:tag|woch)|(?![a-z]))[.,]*';
const GLUED = [
  new RegExp(`^(\\d\\d?\\.?)(${WEEKDAY})`),
  new RegExp(`^(${WEEKDAY})(\\d\\d?(?!\\d)\\.?)(?!\\d)`),
];

/** Splits "12Mo" and "Mo12Bio" into their parts. */
export const withLabelsApart = (words: Word[]): Word[] =>
  words.flatMap((word) => {
    const match = GLUED.map((pattern) => pattern.exec(word.text)).find(Boolean);
    if (!match) return [word];
    const cuts = [0, match[1]!.length, match[0].length, word.text.length];
    return [0, 1, 2].map((i) => partOf(word, cuts[i]!, cuts[i + 1]!)).filter(({ text }) => text);
  });

/** OCR glues a weekday in small type to its number and garbles it: "17DI" becomes "17o1". */
const GARBLED_LABEL = /^(\d\d?)[\p{L}\d]{1,2}$/u;

export const dayNumbersOf = (words: Word[]): DayNumber[] =>
  words.flatMap((word) => {
    const whole = /^(\d\d?)[.*|]?$/.exec(word.text)?.[1];
    const digits = whole ?? (word.confidence < 1 ? GARBLED_LABEL.exec(word.text)?.[1] : undefined);
    const day = Number(digits);
    if (!digits || day < 1 || day > LONGEST_MONTH) return [];
    const right = whole
      ? word.right
      : Math.min(word.right, word.left + 0.55 * digits.length * heightOf(word));
    return [{ ...boxOf(word), right, day }];
  });

export const weekdayNamesOf = (words: Word[]): WeekdayName[] =>
  words.flatMap((word) => {
    const weekday = /^\p{L}+[.,]*$/u.test(word.text) ? weekdayNamed(word.text) : null;
    return weekday === null ? [] : [{ ...boxOf(word), weekday }];
  });

const FEWEST_WEEKDAYS = 4;

/** The weekday of the 1st, if most of these days agree on it. */
export function firstWeekdayOf(days: { day: number; weekday: number }[]): number | null {
  const votes = days.map(({ day, weekday }) => (weekday - (day - 1) + 35) % 7);
  const winner = commonest(votes) ?? null;
  return votes.length >= FEWEST_WEEKDAYS && shareOf(votes, (vote) => vote === winner) > 0.5 ? winner : null;
}

const INITIALS = 'MDMDFSS';

/** Makes labels of weekdays that are printed as one letter, which would otherwise pass for codes. */
export function withInitials<T extends DayCell & { date: Day }>(cells: T[], words: Word[]): T[] {
  const letters = new BoxIndex(words.filter(({ text }) => text.length === 1));
  const initials = cells.map((cell) =>
    leastBy(
      letters.within(cell).filter(({ text }) => text === INITIALS[weekdayOf(cell.date)]),
      ({ left }) => left,
    ),
  );
  if (shareOf(initials, Boolean) < 0.5) return cells;
  return cells.map((cell, i) => ({ ...cell, labels: [...cell.labels, initials[i] ?? []].flat() }));
}
