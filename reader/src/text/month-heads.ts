import { boxOf } from '../geometry.ts';
import type { Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { monthNamed, yearsIn } from './calendar-words.ts';
import { phraseOf, phrasesOf, type Phrase } from './phrases.ts';

export interface MonthHead extends Box {
  month: number;
  /** Where it is printed beside the month. */
  year: number | null;
}

/** Beside a month's name, more words than these make a sentence. */
const MOST_OTHER_WORDS = 2;

/** The month names that stand as headings, not within a date or a sentence. */
export const monthHeadsOf = (words: Word[]): MonthHead[] => phrasesOf(words).flatMap(headsIn);

function headsIn(phrase: Phrase): MonthHead[] {
  const { words } = phrase;
  const isLetterSpaced = words.length > 2 && words.slice(0, 3).every(({ text }) => text.length === 1);
  const spelled = isLetterSpaced && monthNamed(phrase.text.replaceAll(' ', ''));
  if (spelled) return [{ ...boxOf(phrase), month: spelled, year: null }];

  const names = words.filter(({ text }) => monthNamed(text));
  const others = words.filter((word) => !names.includes(word) && /\p{L}{2}/u.test(word.text));
  if (others.length > Math.max(MOST_OTHER_WORDS, names.length - 1)) return [];
  const undated = names.filter((name) => !/^\d\d?\.$/.test(words[words.indexOf(name) - 1]?.text ?? ''));
  // A bilingual heading names its month twice.
  return [...Map.groupBy(undated, ({ text }) => monthNamed(text)!)].map(([month, same]) => {
    const next = words[words.indexOf(same.at(-1)!) + 1];
    const year = yearsIn(`${same[0]!.text} ${next?.text}`)[0] ?? null;
    const hasYearWord = next && yearsIn(next.text).length > 0 && !monthNamed(next.text);
    return { ...boxOf(phraseOf(hasYearWord ? [...same, next] : same)), month, year };
  });
}
