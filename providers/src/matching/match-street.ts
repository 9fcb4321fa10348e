import { allAlike, closest, inPostcode, prefer, type Entry, type Match, type Wanted } from './entry.ts';
import { parseNumberPhrase } from './house-numbers.ts';
import { fitOfText, narrowByFit } from './match-number.ts';
import { distance, nameKey } from './names.ts';

const MOST_NEAR_MISSES = 10;

const NUMBER_WORD = String.raw`(?:nr|hnr|hs|haus-?nr|hausnummern?)\b`;
/** Where a street's name may end and a district, a stretch or its numbers begin. */
const ADDITION = new RegExp(
  String.raw`\s*[(\[,/;:]|\s+[-–]\s|\s+(?=\d|OT\s|${NUMBER_WORD}|(?:un)?gerade|alle\s|(?:ab|von|bis)\s+(?:\d|${NUMBER_WORD}))`,
  'gi',
);
/** The digits of "A 3", "Straße des 17. Juni" and "Bei den 4 Ulmen" belong to the name. */
const NUMBER_IN_NAME = /^\s+\d+(\s*$|\s*[(/]|\.?\s+(?!bis|und)\p{L}{3})/u;
/** After these words a name is complete, so "Hauptstr. Nord" is a part of "Hauptstr.". */
const STREET_WORD = /(?<=str\.|stra(?:ß|ss)e|weg|allee|platz|ring|gasse|damm|chaussee)[\s-]/gi;

const cutsOf = (label: string, pattern: RegExp): number[] =>
  [...label.matchAll(pattern)].map(({ index }) => index).filter((index) => index > 0);

/** A row's street without its district or numbers, as a resident would type it. */
export const streetNameOf = (label: string): string =>
  label.slice(
    0,
    cutsOf(label, ADDITION).find((cut) => !NUMBER_IN_NAME.test(label.slice(cut))),
  );

interface Candidate<E extends Entry> {
  entry: E;
  /** What follows the street's name. */
  addition: string;
  /** The addition is not set off, so this may be another street. */
  loose: boolean;
}

function asCandidate<E extends Entry>(entry: E, typed: string): Candidate<E>[] {
  const { name } = entry;
  if (!nameKey(name).startsWith(typed)) return [];
  const endsName = (cut: number): boolean => nameKey(name.slice(0, cut)) === typed;
  const clean = [...cutsOf(name, ADDITION), name.length].find(endsName);
  const cut = clean ?? cutsOf(name, STREET_WORD).find(endsName);
  return cut === undefined ? [] : [{ entry, addition: name.slice(cut), loose: clean === undefined }];
}

const districtWords = ({ entry, addition }: Candidate<Entry>): string[] =>
  parseNumberPhrase(`${addition} ${entry.district ?? ''}`).otherWords.filter((word) => word !== 'alle');

function byNumber<E extends Entry>(candidates: Candidate<E>[], number: string): Match<E> {
  const oneDistrict = new Set(candidates.map((candidate) => districtWords(candidate).join())).size === 1;
  const rows = candidates.map(({ entry, addition }) => {
    const text = entry.numbers?.length ? entry.numbers.join(', ') : addition.replace(/\b\d{5}\b/, '');
    const fit = fitOfText(text, number);
    // A row without numbers stands for the rest of the street, unless it may be a namesake in another village.
    return { entry, fit: fit === 'rest' && !oneDistrict ? 'unclear' : fit };
  });
  return narrowByFit(rows);
}

/** Whether a row is the typed street, or a part of it. */
export const isStreet = (entry: Entry, street: string): boolean =>
  asCandidate(entry, nameKey(street)).length > 0;

/** Finds a street in a list whose rows may carry districts and number ranges. No entries means no such street. */
export function matchStreet<E extends Entry>(entries: E[], street: string, wanted: Wanted): Match<E> {
  const typed = nameKey(street);
  const named = entries.flatMap((entry) => asCandidate(entry, typed));
  if (named.length === 0) {
    const far = ({ name }: E): number => distance(typed, nameKey(streetNameOf(name)));
    return { entries: closest(entries, far, MOST_NEAR_MISSES), sure: false };
  }

  const nearby = new Set(
    inPostcode(
      named.map(({ entry }) => entry),
      wanted.postcode,
    ),
  );
  const village = nameKey(wanted.village ?? '');
  const candidates = prefer(
    named.filter(({ entry }) => nearby.has(entry)),
    (candidate) => village !== '' && nameKey(districtWords(candidate).join(' ')) === village,
  );
  const rows = candidates.map(({ entry }) => entry);
  if (candidates.some(({ loose }) => loose)) return { entries: rows, sure: false };
  // A lone row's list of houses is for the next step to ask about.
  if (!wanted.number || (rows.length === 1 && rows[0]?.numbers?.length)) {
    return { entries: rows, sure: allAlike(rows) };
  }
  const match = byNumber(candidates, wanted.number);
  return match.sure || named.length === rows.length
    ? match
    : { entries: named.map(({ entry }) => entry), sure: false };
}
