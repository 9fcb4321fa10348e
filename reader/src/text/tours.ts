import { DISTRICT_WORD } from '@waste/core/import/districts';
import { fold } from '@waste/core/text/fold';
import { range } from '../statistics.ts';
import { monthNamed } from './calendar-words.ts';

const CODE = /^(?:[A-Z]?\d{1,2}[a-z]?|\d{1,2}[A-Z]|[A-Z]|[IVX]{2,4}|Nord|S[üu]d|Ost|West|Mitte)$/;
const MOST_IN_A_RANGE = 12;

const isDistrictWord = (word: string): boolean => DISTRICT_WORD.test(fold(word).replace(/[^a-z]/g, ''));

/** The tours in "1/2", "Bez. 3+4", "A, B" or "1-3". Null if the text says anything else. */
export function toursIn(text: string): string[] | null {
  const spelledOut = text.replace(/(\d+) ?(?:[-–]|bis) ?(\d+)/g, (whole, first, last) =>
    last - first > 0 && last - first < MOST_IN_A_RANGE ? range(Number(first), Number(last)).join(' ') : whole,
  );
  const tokens = spelledOut.replace(/(\p{Ll}{2})(\d)/gu, '$1 $2').match(/[\p{L}\d]+/gu) ?? [];
  const codes = tokens.filter((token) => !isDistrictWord(token) && !/^(und|u)$/.test(token));
  return codes.every((code) => CODE.test(code)) ? codes.map((code) => code.replace(/^0(?=\d)/, '')) : null;
}

/** The districts that a text calls so: "Bezirk 1" and "Bezirk 2" in "Termine für Bezirk 1 und 2". */
export function districtsIn(text: string): string[] {
  const tokens = text.replace(/(\p{Ll}{2}\.?)(\d)/gu, '$1 $2').split(/[\s:()]+|[/|–-](?=\p{L}{3})/u);
  return tokens.flatMap((token, i) => {
    if (!isDistrictWord(token) || /^nr/i.test(token)) return [];
    const end = tokens.findIndex((next, j) => j > i && (!toursIn(next) || /^[-–/|]$/.test(next)));
    const tours = toursIn(tokens.slice(i + 1, end < 0 ? undefined : end).join(' ')) ?? [];
    return tours.map((tour) => `${token} ${tour}`);
  });
}

const PLACE = /^(?:(?:St\.|Bad|Alt|Neu|Groß|Klein) )?\p{Lu}\p{Ll}{2,}(?:[- ]\p{Lu}\p{Ll}+)?\.?$/u;
const NO_PLACE =
  /^(?:Datum|Termin|Tag|Wochentag|Monat|Abfuhr|Abhol|Leerung|Halbjahr|Quartal|Uhr|Woche|Stand\b)/;

/** The names in a list such as "Oberdorf, Au-Nord und Bad Berg". */
export const placesIn = (text: string): string[] =>
  text
    .replace(/\d\)|[*():]/g, ' ')
    .split(/[,;/+&]| und | u\. /)
    .map((part) => part.replace(/\s+/g, ' ').replace(/^[ –-]+| +$/g, ''))
    .filter((part) => PLACE.test(part) && !NO_PLACE.test(part) && !isDistrictWord(part) && !monthNamed(part));
