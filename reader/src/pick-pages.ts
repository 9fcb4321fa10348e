import { datesIn } from './lists/written-dates.ts';
import { monthNamed, weekdayNamed } from './text/calendar-words.ts';

export const MOST_PAGES_READ = 10;
/** A file this short is a calendar from end to end, with its legend anywhere. */
const MOST_PAGES_OF_A_LEAFLET = 2;
/** A page with less text than this is a picture or a scan. */
const SHORTEST_TEXT = 100;
const FEWEST_SIGNS = 6;

const RULE =
  /\b(?:jeden \p{L}+(?:tag|woch)|(?:mon|diens|donners|frei)tags|mittwochs|(?:un)?geraden? (?:Kalenderw|W|KW))/giu;
const LEGEND = /legende|zeichenerkl|symbole/i;
const CALENDAR_TITLE = /kalender|abfuhrplan|(?:abfuhr|abhol|leerungs|entsorgungs)termine/i;

/** How much of a calendar a page's own text shows: months, weekdays, dates and rules. */
function signsIn(text: string): number {
  const words = text.split(/[^\p{L}]+/u).filter(({ length }) => length > 1 && length < 11);
  const months = new Set(words.map(monthNamed).filter(Boolean)).size;
  const weekdays = words.filter(
    (word) => word.length === 2 && /^\p{Lu}/u.test(word) && weekdayNamed(word) !== null,
  ).length;
  const numbers = new Set(text.match(/\b[12]\d\b/g)).size;
  return (
    2 * months +
    weekdays / 3 +
    datesIn(text).length +
    3 * (text.match(RULE)?.length ?? 0) +
    ((months > 0 && numbers >= 18) || LEGEND.test(text) ? FEWEST_SIGNS : 0)
  );
}

const bestOf = (scores: number[]): number[] =>
  [...scores.keys()]
    .filter((page) => scores[page]! > 0)
    .sort((a, b) => scores[b]! - scores[a]!)
    .slice(0, MOST_PAGES_READ)
    .sort((a, b) => a - b);

/** The pages to read first, given each page's own text. */
export function likelyPages(texts: string[]): number[] {
  if (texts.length <= MOST_PAGES_OF_A_LEAFLET) return [...texts.keys()];
  const scores = texts.map(signsIn).map((signs) => (signs >= FEWEST_SIGNS ? signs : 0));
  return scores.some(Boolean) ? bestOf(scores) : pagesWorthOcr(texts);
}

/** The pages that may hold a calendar as a picture or as outlines. */
export const pagesWorthOcr = (texts: string[]): number[] =>
  bestOf(
    texts.map((text) =>
      text.trim().length < SHORTEST_TEXT
        ? 2
        : CALENDAR_TITLE.test(text) || signsIn(text) >= FEWEST_SIGNS
          ? 1
          : 0,
    ),
  );
