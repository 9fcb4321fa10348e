import { streetNameOf } from './match-street.ts';
import { distance, nameKey } from './names.ts';
import { closest } from './entry.ts';

const MOST_SUGGESTIONS = 8;

/** A town's street names, prepared for suggesting. */
export type StreetIndex = { name: string; key: string }[];

export function indexStreets(labels: string[]): StreetIndex {
  const names = new Map(labels.map(streetNameOf).map((name) => [nameKey(name), name]));
  return [...names].map(([key, name]) => ({ name, key })).sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** Names that start with the text, then those that contain it, or else near misses. */
export function suggestFrom(index: StreetIndex, text: string): string[] {
  // A half-typed "straße" is still the start of the key's "str".
  const typed = nameKey(text.replace(/(?<=\S.*str)a(ß|ss?)?$/i, ''));
  const position = ({ key }: StreetIndex[number]): number => Math.sign(key.indexOf(typed));
  const containing = closest(
    index.filter(({ key }) => key.includes(typed)),
    position,
    MOST_SUGGESTIONS,
  );
  const streets =
    containing.length > 0 ? containing : closest(index, ({ key }) => distance(typed, key), MOST_SUGGESTIONS);
  return streets.map(({ name }) => name);
}
