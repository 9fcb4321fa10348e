import { dayNumber, addDays, weekdayOf, type Day } from '@waste/core/days/day';
import { containsCentre, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';

const THURSDAY = 3;

/** The ISO week, which belongs to the year of its Thursday. */
export function weekNumberOf(day: Day): number {
  const thursday = addDays(day, THURSDAY - weekdayOf(day));
  return Math.floor((dayNumber(thursday) - dayNumber(`${thursday.slice(0, 4)}-01-01`)) / 7) + 1;
}

/** The week numbers, which look like tours. A tour meets its week's number only by chance. */
export function weekNumbersAmong(words: Word[], cells: (Box & { date: Day; labels: Box[] })[]): Word[] {
  const weekOfWord = new Map<Word, number>();
  for (const word of words.filter(({ text }) => /^(KW)?\d\d?\.?(KW)?$/i.test(text))) {
    const cell = cells.find((cell) => containsCentre(cell, word));
    if (!cell || cell.labels.some((label) => containsCentre(label, word))) continue;
    const week = weekNumberOf(cell.date);
    if (Number(word.text.replace(/\D/g, '')) === week) weekOfWord.set(word, week);
  }
  const weeks = new Set(cells.map(({ date }) => weekNumberOf(date)));
  const arePrinted =
    new Set(weekOfWord.values()).size > 0.4 * weeks.size && Math.max(...weekOfWord.values()) > 4;
  return words.filter((word) => /^KW\.?$/i.test(word.text) || (arePrinted && weekOfWord.has(word)));
}
