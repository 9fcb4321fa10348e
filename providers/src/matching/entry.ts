import { sameName } from './names.ts';

/** One row of a provider's list of places, streets, house numbers or other options. */
export interface Entry {
  /** As the provider prints it, with any number range or district. */
  name: string;
  /** A village or district that the provider gives beside the name. */
  district?: string | null;
  postcode?: string | null;
  /** For a street: its house numbers, where the list has them. They tell rows of one name apart. */
  numbers?: string[];
  /** Rows with the same zone have the same dates, so nobody is asked to choose between them. */
  zone?: string | number;
}

/** What the resident said about where they live. */
export interface Wanted {
  postcode: string;
  /** The municipality's official name. */
  town: string;
  /** A place that was typed and is not the town itself. */
  village?: string;
  number?: string;
}

/** The rows that may be meant. Unless `sure`, the resident has to choose, even among one. */
export interface Match<E extends Entry> {
  entries: E[];
  sure: boolean;
}

export const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** What the resident sees, and what a choice is remembered by. */
export const labelOf = ({ name, district }: Entry): string =>
  district && !sameName(district, name) && !name.includes(district) ? `${name} (${district})` : name;

/** Those that pass the test, or all if none does. */
export function prefer<T>(items: T[], test: (item: T) => boolean): T[] {
  const passing = items.filter(test);
  return passing.length > 0 ? passing : items;
}

/** Providers' postcodes are often wrong, so they only decide between namesakes. */
export const inPostcode = <E extends Entry>(entries: E[], postcode: string): E[] =>
  entries.some((entry) => entry.postcode === postcode)
    ? entries.filter((entry) => !entry.postcode || entry.postcode === postcode)
    : entries;

export const oneZone = (entries: Entry[]): boolean =>
  entries[0]?.zone !== undefined && entries.every(({ zone }) => zone === entries[0]?.zone);

/** Whether these rows leave the resident nothing to choose. */
export const allAlike = (entries: Entry[]): boolean =>
  oneZone(entries) || new Set(entries.map(labelOf)).size === 1;

/** The closest few by a measure, leaving out those at Infinity. */
export const closest = <T>(items: T[], measure: (item: T) => number, most: number): T[] =>
  items
    .map((item) => ({ item, far: measure(item) }))
    .filter(({ far }) => far < Infinity)
    .sort((a, b) => a.far - b.far)
    .slice(0, most)
    .map(({ item }) => item);
