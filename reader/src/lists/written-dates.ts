import { boxAround, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { monthNamed, weekdayNamed } from '../text/calendar-words.ts';
import { wordsBetween, type Phrase } from '../text/phrases.ts';

/** A date in a text. Its year and weekday are there only if they are printed with it. */
export interface WrittenDate {
  day: number;
  month: number;
  year: number | null;
  weekday: number | null;
  /** Its place in the text. */
  start: number;
  end: number;
}

/** A date on a page. */
export interface Entry extends Box, Omit<WrittenDate, 'start' | 'end'> {
  confidence: number;
  isInSentence: boolean;
}

export const WEEKDAY =
  '(?:(?:Mon|Diens|Donners|Frei|Sams|Sonn)tag|Mittwoch|Sonnabend|M[oOiI]|D[iIoO]|F[rR]|S[aAoO])(?!\\p{L})';
const MONTH = '(?:J[aä]n|Feb|M[aä]r|Mrz|Apr|Mai|Ju[nl]|Aug|Sep|Okt|Nov|Dez)\\p{L}*';
const NO_TIME = '(?! ?(?:Uhr|h\\b|€|%))';

const DATE = new RegExp(
  `(?:(?<!\\p{L})(?<weekday>${WEEKDAY})[.,]* ?(?:den )?)?(?<!\\d)(?:` +
    `(?<isoYear>20\\d\\d)-(?<isoMonth>\\d\\d)-(?<isoDay>\\d\\d)|` +
    // Earlier days of the same month: "5., 19. Januar" and "05./19.01."
    `(?<earlier>(?:\\d\\d?\\. ?(?:[,/+&]|und|u\\.) ?)*)(?<day>\\d\\d?)(?:` +
    `\\.? ?(?<name>${MONTH})\\.?(?: ?(?<namedYear>20\\d\\d))?|` +
    `(?:\\.|\\. (?=\\d\\d?\\. ?20\\d\\d)|[,/](?=\\d\\d[./]))(?<month>\\d\\d?)(?!\\d)${NO_TIME}(?<dot>[./](?: ?(?<year>20\\d\\d)|(?<shortYear>\\d\\d)(?![\\d.:]\\d))?)?` +
    `))(?: ?\\(?(?<weekdayAfter>(?<=\\()${WEEKDAY})\\.?\\))?`,
  'giu',
);

/** With `isLenient`, "3.4" counts too, although it could be a number. */
export function datesIn(text: string, isLenient = false): WrittenDate[] {
  return [...text.matchAll(DATE)].flatMap((match) => {
    const parts = match.groups!;
    const month = parts.name ? monthNamed(parts.name) : Number(parts.isoMonth ?? parts.month);
    const isBare = parts.month && !parts.dot && !parts.weekday && !/^\d\d\.\d\d$/.test(text);
    if (!month || month > 12 || (isBare && !isLenient)) return [];
    const year = Number(parts.isoYear ?? parts.namedYear ?? parts.year ?? `20${parts.shortYear}`) || null;
    const days = [...(parts.earlier?.match(/\d+/g) ?? []), parts.isoDay ?? parts.day].map(Number);
    const weekday = weekdayNamed(parts.weekday ?? parts.weekdayAfter ?? '');
    const [start, end] = [match.index, match.index + match[0].length];
    return days
      .filter((day) => day >= 1 && day <= 31)
      .map((day) => ({ day, month, year, weekday, start, end }));
  });
}

/** Such a date starts or ends a period, or is the one that no longer holds. */
const BEFORE_NO_COLLECTION =
  /\b(?:ab|seit|bis|vom|zum|stand|statt|anstatt|anstelle|für|zwischen|außer|nicht am|\d\. ?[-–])[: ]*(?:de[mn] )?$/i;
const AFTER_NO_COLLECTION =
  /^ ?(?:bis\b|[-–] ?\d\d?\. ?(?:\d\d?\.|\p{L})|[-=]?>|→|entf[aä]llt|f[aä]llt aus|(?:wird )?(?:verlegt|verschoben) auf)/iu;
const PAPERWORK = /geb[uü]hr|zahl|f[aä]llig|antrag|frist|geschlossen|ge[oö]ffnet/i;
const FEWEST_WORDS_OF_A_SENTENCE = 5;

/** The collection dates in a phrase, and its remaining words. */
export function entriesIn(phrase: Phrase): { entries: Entry[]; rest: Word[] } {
  const { text } = phrase;
  const dates = datesIn(text);
  const rest = [0, ...dates.map(({ end }) => end)].flatMap((from, i) =>
    wordsBetween(phrase, from, dates[i]?.start ?? text.length),
  );
  const isInSentence = rest.filter(({ text }) => /\p{L}{2}/u.test(text)).length >= FEWEST_WORDS_OF_A_SENTENCE;
  const entries = (isInSentence && PAPERWORK.test(text) ? [] : dates)
    .filter(
      ({ start, end }) =>
        !BEFORE_NO_COLLECTION.test(text.slice(0, start)) && !AFTER_NO_COLLECTION.test(text.slice(end)),
    )
    .map(({ start, end, ...date }) => {
      const words = wordsBetween(phrase, start, end);
      return {
        ...date,
        ...boxAround(words),
        confidence: Math.min(...words.map((word) => word.confidence)),
        isInSentence,
      };
    });
  return { entries, rest };
}
