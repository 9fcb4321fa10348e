import MiniSearch from 'minisearch';
import type { WasteItem } from '../api/waste-items.ts';
import { LANGUAGES } from '../texts/bilingual.ts';
import { clausesOf, wordsLinked } from './clauses.ts';
import { createIdentifier, LONGEST_QUERY, type Match } from './identify.ts';
import { createLexicon, keyOf } from './lexicon.ts';
import { joined, wordsOf } from './words.ts';

const MOST_SUGGESTIONS = 8;
const MOST_WORDS = 4;

export interface Results {
  match?: Match;
  /** The same thing in another condition: the empty can beside the full one. */
  variants: WasteItem[];
  suggestions: WasteItem[];
  /** The query is the beginning of a name, so there is no cause yet to guess or to say "not sure". */
  unfinished: boolean;
}

export type Search = (query: string) => Results;

/** Each word of a name, and the name as one word. */
const termsOf = (names: string): string[] => [
  ...new Set(names.split('\n').flatMap((name) => [...wordsOf(name), keyOf(name)])),
];

function createIndex(items: WasteItem[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['names', 'synonyms'],
    tokenize: termsOf,
    processTerm: (term) => term,
  });
  index.addAll(
    items.map(({ name, synonyms }, id) => ({
      id,
      names: LANGUAGES.map((language) => name[language]).join('\n'),
      synonyms: LANGUAGES.flatMap((language) => synonyms[language]).join('\n'),
    })),
  );
  return index;
}

/** Searches both languages at once, with every keystroke. */
export function createSearch(items: WasteItem[]): Search {
  const lexicon = createLexicon(items);
  const identify = createIdentifier(items, lexicon);
  const index = createIndex(items);

  const find = (words: string[], fuzzy = 0): WasteItem[] =>
    index
      .search(words.join(' '), { tokenize: wordsOf, prefix: true, fuzzy, maxFuzzy: 2, boost: { names: 3 } })
      .flatMap(({ id }) => items[id] ?? []);

  return (query) => {
    if (query.length > LONGEST_QUERY) return { variants: [], suggestions: [], unfinished: false };
    const words = wordsLinked(clausesOf(query), 'beside', 'with', 'of')
      .filter((word) => word.length > 2)
      .slice(0, MOST_WORDS);
    const completions = find([joined(wordsOf(query))]);
    const found = identify(query);
    const unfinished = completions.length > 0 && !found?.listed;
    const match = unfinished ? undefined : found;
    const variants = (lexicon.listed(keyOf(match?.item.name.de ?? ''))?.items ?? []).filter(
      ({ destination }) => destination !== match?.item.destination,
    );
    const near = completions.length > 0 ? completions : find(words, match ? 0 : 0.25);
    const suggestions = near.filter((item) => item !== match?.item && !variants.includes(item));
    return { match, variants, suggestions: suggestions.slice(0, MOST_SUGGESTIONS), unfinished };
  };
}
