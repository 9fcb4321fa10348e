import { fold } from '../text/fold.ts';

/** Nouns whose plural adds "-er". Elsewhere that ending makes another thing: a Toaster is no Toast. */
const ER_PLURAL =
  /(buch|tuch|glas|brett|band|blatt|bild|rad|kleid|holz|fass|schild|haus|^ei|korn|kraut|licht|schloss|gras)ern?$/;

const ENDINGS = ['s', 'n', 'e', 'en', 'es'];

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
  const shorter = ENDINGS.filter((ending) => word.endsWith(ending) && word.length - ending.length >= 2);
  return [
    word,
    ...(word.endsWith('n') ? [word.slice(0, -1)] : []),
    ...(word.length > 3 ? ['n', 's'].map((ending) => word + ending) : []),
    ...shorter.map((ending) => word.slice(0, -ending.length)),
    ...(word.length > 2 ? ENDINGS.map((ending) => word + ending) : []),
    word.replace(/ies$/, 'y'),
    word.replace(/y$/, 'ies'),
  ];
}

/** The word with each pair of neighbouring letters swapped. */
export const swapsOf = (word: string): string[] =>
  [...word.slice(1)].map((letter, i) => word.slice(0, i) + letter + word.charAt(i) + word.slice(i + 2));
