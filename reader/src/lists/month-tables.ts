import { onOneLine, overlapX } from '../geometry.ts';
import { boxAround, centreX, centreY, containsCentre, heightOf, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { leastBy, median, range, shareOf } from '../statistics.ts';
import { weekdayNamed } from '../text/calendar-words.ts';
import type { MonthHead } from '../text/month-heads.ts';
import { linesOf, phrasesOf, wordsBetween, type Phrase } from '../text/phrases.ts';
import { WEEKDAY, type Entry } from './written-dates.ts';

/** A day without its month: "09." or "Mo 4". */
type BareDay = Omit<Entry, 'month' | 'year'> & { words: Word[] };

const DAY = new RegExp(
  `[ ,;/+&|*]*(?:und |u\\. )?(?<isEnd>bis |[-–] ?)?(?:(?<before>${WEEKDAY})[., ]*)?(?<day>\\d\\d?)(?![\\d:)]|\\.\\d\\d ?(?:Uhr|bis|-)|[ -]*(?:t[aä]g|w[oö]ch|l\\b))\\.?(?: ?\\((?<after>${WEEKDAY})\\.?\\))?`,
  'guy',
);
/** In text heights. */
const WIDEST_GAP_IN_TABLE = 7;

/** The days with which a phrase starts. */
function bareDaysIn(phrase: Phrase): BareDay[] {
  const days: BareDay[] = [];
  for (const { 0: found, index, groups } of phrase.text.matchAll(DAY)) {
    const day = Number(groups!.day);
    if (day < 1 || day > 31) break;
    const words = wordsBetween(phrase, index + found.search(/[\p{L}\d]/u), index + found.length);
    const weekday = weekdayNamed(groups!.before ?? groups!.after ?? '');
    const from = groups!.isEnd && days.length > 0 ? days.at(-1)!.day + 1 : day;
    const confidence = Math.min(...words.map((word) => word.confidence));
    days.push(
      ...range(from, day).map((day) => ({
        ...boxAround(words),
        day,
        weekday,
        confidence,
        isInSentence: false,
        words,
      })),
    );
  }
  return days;
}

/** The days that stand under or beside the name of their month, and the remaining words. */
export function monthTableEntries(words: Word[], heads: MonthHead[]): { entries: Entry[]; rest: Word[] } {
  const others = words.filter((word) => !heads.some((head) => containsCentre(head, word)));
  const days = phrasesOf(others).flatMap(bareDaysIn);
  const isRowHead = (head: MonthHead): boolean =>
    days.some((day) => headBefore(day, heads) === head) &&
    heads.some((other) => other !== head && overlapX(other, head) > 0) &&
    !heads.some((other) => onOneLine(other, head) && other.month === (head.month % 12) + 1);
  const rowHeads = heads.filter(isRowHead);
  const headOf = new Map<BareDay, MonthHead>();
  if (rowHeads.length > 0.4 * heads.length) {
    for (const day of days) {
      const head = headBefore(day, heads) ?? headOfTallRow(day, heads);
      if (head) headOf.set(day, head);
    }
  } else {
    const lines = linesOf(heads);
    for (const [i, line] of lines.entries()) {
      const later = lines.slice(i + 1).flat();
      for (const [day, head] of daysUnder(line, later, days)) headOf.set(day, head);
    }
  }
  const used = [...headOf.keys()];
  const entries = [...headOf].map(([{ words: _words, ...day }, { month, year }]) => ({
    ...day,
    month,
    year,
  }));
  return {
    entries,
    rest: words.filter((word) => !used.some((day) => onOneLine(day, word) && overlapX(day, word) > 1)),
  };
}

const headBefore = (day: Box, heads: MonthHead[]): MonthHead | undefined =>
  leastBy(
    heads.filter((head) => onOneLine(head, day) && head.left < day.left),
    ({ left }) => -left,
  );

/** A month's row may hold several lines, with its name on the first or in the middle. */
function headOfTallRow(day: BareDay, heads: MonthHead[]): MonthHead | undefined {
  const before = heads.filter((head) => head.right <= day.left);
  const nearest = leastBy(before, (head) => Math.abs(centreY(day) - centreY(head) - 0.3 * heightOf(day)));
  return nearest && Math.abs(centreY(day) - centreY(nearest)) < 2 * heightOf(day) ? nearest : undefined;
}

/** Walks down from a line of months until the next one, or until the days end. */
function daysUnder(line: MonthHead[], later: MonthHead[], days: BareDay[]): [BareDay, MonthHead][] {
  const size = heightOf(line[0]!);
  const pitch = median(line.slice(1).map((head, i) => centreX(head) - centreX(line[i]!))) || 12 * size;
  const under = days.flatMap((day): [BareDay, MonthHead][] => {
    const head = leastBy(line, (head) => Math.abs(centreX(head) - centreX(day)))!;
    const isInColumn = Math.abs(centreX(head) - centreX(day)) < 0.55 * pitch;
    const isCutOff = later.some(
      (next) => next.top < day.top && Math.abs(centreX(next) - centreX(head)) < pitch / 2,
    );
    return day.top > centreY(head) && isInColumn && !isCutOff ? [[day, head]] : [];
  });
  let bottom = line[0]!.bottom;
  const contiguous = under
    .sort(([a], [b]) => a.top - b.top)
    .filter(([day]) => day.top - bottom < WIDEST_GAP_IN_TABLE * size && (bottom = day.bottom));
  // Under one or two months, bare numbers could be anything.
  const isTable =
    line.length >= 3 ||
    shareOf(contiguous, ([day]) => day.weekday !== null || day.words.at(-1)!.text.endsWith('.')) > 0.5;
  return isTable || later.length > 1 ? contiguous : [];
}
