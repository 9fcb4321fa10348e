import { fold } from '@waste/core/text/fold';
import { allAlike, closest, inPostcode, oneZone, type Entry, type Match, type Wanted } from './entry.ts';
import { fitOf, numberKey, parseHouseNumber, parseNumberPhrase, type Fit } from './house-numbers.ts';

const MOST_OFFERED = 20;

/** Words that turn the numbers beside them into something other than a plain list. */
const CAVEAT = /^(ausser|ohne|nicht|ausgenommen|incl|inkl|einschl)/;
const WHOLE_STREET = /^\W*((alle|uebrige|restliche|sonstige|andere)n?\b.*)?$/;

/** `rest` is a row for all numbers that no other row has; `unclear` one that names a stretch in words. */
type RowFit = Fit | 'rest' | 'unclear';

export function fitOfText(text: string, number: string): RowFit {
  const { spans, otherWords } = parseNumberPhrase(text);
  const house = parseHouseNumber(number);
  if (spans.length === 0) return WHOLE_STREET.test(fold(text)) ? 'rest' : 'unclear';
  return !house || otherWords.some((word) => CAVEAT.test(word)) ? 'unclear' : fitOf(spans, house);
}

/** The rows of one street that may hold a house number. */
export function narrowByFit<E extends Entry>(rows: { entry: E; fit: RowFit }[]): Match<E> {
  const those = (...fits: RowFit[]): E[] =>
    rows.filter(({ fit }) => fits.includes(fit)).map(({ entry }) => entry);
  const decided = (entries: E[]): Match<E> => ({ entries, sure: allAlike(entries) });

  if (those('yes').length > 0) return decided(those('yes', 'unclear'));
  if (those('rest').length > 0) return decided(those('rest', 'maybe', 'unclear'));
  const entries = rows.map(({ entry }) => entry);
  return { entries, sure: those('no').length === 0 && allAlike(entries) };
}

/** Finds a house in a list of numbers, ranges and "all other numbers". */
export function matchNumber<E extends Entry>(entries: E[], { number, postcode }: Wanted): Match<E> {
  if (!number) return { entries, sure: allAlike(entries) };
  const key = numberKey(number);
  const exact = inPostcode(
    entries.filter(({ name }) => numberKey(name) === key),
    postcode,
  );
  if (exact.length > 0) return { entries: exact, sure: allAlike(exact) };
  if (entries.length > 1 && oneZone(entries)) return { entries, sure: true };

  const match = narrowByFit(entries.map((entry) => ({ entry, fit: fitOfText(entry.name, number) })));
  if (match.sure) return match;
  const wanted = parseHouseNumber(number)?.number ?? 0;
  const gap = ({ name }: E): number => Math.abs((parseHouseNumber(name)?.number ?? wanted) - wanted);
  return { entries: closest(match.entries, gap, MOST_OFFERED), sure: false };
}
