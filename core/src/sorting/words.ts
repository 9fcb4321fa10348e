import { fold } from '../text/fold.ts';

/** Nouns whose plural adds "-er". Elsewhere that ending makes another thing: a Toaster is no Toast. */
const ER_PLURAL =
  /(buch|tuch|glas|brett|band|blatt|bild|rad|kleid|holz|fass|schild|haus|^ei|korn|kraut|licht|schloss|gras)ern?$/;

/** "Nüsse", "Nuesse" and "Nusse" all become "nusse", which also takes the umlaut out of plurals. */
export const wordsOf = (text: string): string[] =>
  fold(text)
    .replace(/['’]/g, '')
    .replace(/([aou])e+/g, '$1')
    .match(/[a-z0-9]+/g) ?? [];

/** The same for a compound whether it is written joined, split or with hyphens. */
export const joined = (words: string[]): string =>
  words
    .join('')
    .replace(/([aou])e+/g, '$1')
    .replace(ER_PLURAL, '$1');

/** A word and its possible singulars and plurals, nearest first. */
export function formsOf(word: string): string[] {
  const extended = (endings: string[], shortest: number): string[] =>
    word.length < shortest ? [] : endings.map((ending) => word + ending);
  return [
    word,
    // Schalen is first of all the plural of Schale, and only then of Schal.
    word.replace(/(?<=.[elr])n$/, ''),
    ...extended(['n', 's'], 4),
    ...[/(?<=..)[se]$/, /(?<=..)e[ns]$/].map((ending) => word.replace(ending, '')),
    ...extended(['s', 'n', 'e', 'en', 'es'], 3),
    word.replace(/ies$/, 'y'),
    word.replace(/y$/, 'ies'),
  ];
}

/** The word with each pair of neighbouring letters swapped. */
export const swapsOf = (word: string): string[] =>
  [...word.slice(1)].map((letter, i) => word.slice(0, i) + letter + word.charAt(i) + word.slice(i + 2));
