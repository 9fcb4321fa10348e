import type { Sighting } from '../dates/sighting.ts';
import type { YearHints } from '../dates/years.ts';
import { sharedArea } from '../geometry.ts';
import { median } from '../statistics.ts';
import { grown, heightOf } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { monthHeadsOf } from '../text/month-heads.ts';
import { phrasesOf } from '../text/phrases.ts';
import { sheetOf, type Sheet } from './labels.ts';
import { withYears, type DatedEntry } from './list-sightings.ts';
import { monthTableEntries } from './month-tables.ts';
import { ruleSightings } from './rules.ts';
import { entriesIn, type Entry } from './written-dates.ts';

export interface PageLists {
  ruled: Sighting[];
  /** Null if their year has to be asked for. */
  entries: DatedEntry[] | null;
  sheet: Sheet;
}

/** In text heights. */
const EXAMPLE_REACH = { first: 12, next: 4 };
const FEWEST_DATES_TO_ASK = 6;

/** Finds the rules and the dates in a page's text, however they are written. */
export function listsOf(printed: Word[], hints: YearHints, hasGrid: boolean): PageLists {
  const words = withoutFootnoteMarks(printed);
  const [year] = hints.years;
  const rules = ruleSightings(words, year ?? Number(hints.today.slice(0, 4)));
  const written = phrasesOf(words.filter((word) => !rules.used.has(word))).map(entriesIn);
  const others = written.flatMap(({ rest }) => rest);
  const tabled = monthTableEntries(others, hasGrid ? [] : monthHeadsOf(others));
  const all = [...written.flatMap(({ entries }) => entries), ...tabled.entries];
  const sheet = sheetOf(tabled.rest, all);
  const inOrder = withoutExamples(all, sheet).sort((a, b) =>
    Math.abs(a.top - b.top) < heightOf(a) / 2 ? a.left - b.left : a.top - b.top,
  );
  const entries = withYears(inOrder, sheet, hints);
  if (year === undefined && rules.sightings.length > 0) return { ruled: [], entries: null, sheet };
  return {
    ruled: rules.sightings,
    entries: entries ?? (inOrder.length < FEWEST_DATES_TO_ASK ? [] : null),
    sheet,
  };
}

/** A raised "3)" is neither a day nor a tour. */
function withoutFootnoteMarks(words: Word[]): Word[] {
  const brackets = words.filter(({ text }) => text.startsWith(')'));
  const usualHeight = median(words.map(heightOf));
  const isMark = (word: Word): boolean =>
    /^\d\)$/.test(word.text) ||
    (/^\d$/.test(word.text) &&
      heightOf(word) < 0.85 * usualHeight &&
      brackets.some((bracket) => sharedArea(grown(word, heightOf(word) / 2), bracket) > 0));
  return words.filter((word) => !isMark(word));
}

/** Leaves out the block of dates under a heading such as "Beispiel". */
function withoutExamples(entries: Entry[], { labels, textHeight }: Sheet): Entry[] {
  const examples = new Set<Entry>();
  for (const heading of labels.filter(({ text }) =>
    /^\W*(?:\p{L}*beispiel|muster|z\. ?B\.)(?!\p{L})/iu.test(text),
  )) {
    let reach = heading.bottom + (heading.words.length > 2 ? 1 : EXAMPLE_REACH.first) * textHeight;
    for (const entry of entries.filter(({ bottom }) => bottom > heading.top).sort((a, b) => a.top - b.top)) {
      if (entry.top > reach) break;
      examples.add(entry);
      if (heading.words.length <= 2) reach = entry.bottom + EXAMPLE_REACH.next * textHeight;
    }
  }
  return entries.filter((entry) => !examples.has(entry));
}
