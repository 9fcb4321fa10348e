import SearchableMap from 'minisearch/SearchableMap';
import type { WasteItem } from '../api/waste-items.ts';
import { LANGUAGES } from '../texts/bilingual.ts';
import { fitting, isDangerous } from './conditions.ts';
import { DESTINATIONS } from './destinations.ts';
import { formsOf, joined, swapsOf, wordsOf } from './words.ts';

export interface Meaning {
  /** More than one where a condition decides: "Spraydose (leer)" and "Spraydose (mit Resten)". */
  items: WasteItem[];
  /** The first part of a compound that was understood by its last part. */
  modifier?: string;
  /** The word is in the catalogue as it was typed, give or take a plural. */
  listed: boolean;
}

export interface Lexicon {
  /** The items with this name or synonym. */
  listed(word: string): Meaning | undefined;
  /** A compound read by its last part, even if it is listed whole. */
  compound(word: string): Meaning | undefined;
  /** Also forgives typos and reads unknown compounds. */
  understand(word: string): Meaning | undefined;
}

/** "Tapetenreste" and "Altfett" are whatever Tapete and Fett are. */
const EMPTY_PARTS =
  /^alt(?=...)|(?<=..)(reste?n?|ruckstande?|abfall(en?)?|mull|bruch|teile?|stucke?|artikel|material|produkte?|waren?|scraps|waste|pieces|offcuts|leftovers)$/;

const withoutCondition = (name: string): string => name.replace(/ \(.*\)$/, '');
export const keyOf = (name: string): string => joined(wordsOf(withoutCondition(name)));

const nearest = (items: WasteItem[] | undefined): Meaning | undefined => items && { items, listed: false };

function isDangerousAsSuch(items: WasteItem[] = []): boolean {
  const item = fitting(items, []);
  return !!item && isDangerous(item);
}

/** People seldom miss the first letter, and in a short word one other letter is another word: Kanne, Karre. */
const isLikelyTypo = (word: string, key: string): boolean =>
  key[0] === word[0] &&
  key.length >= 5 &&
  (word.length >= 7 || key.length !== word.length || swapsOf(word).includes(key));

export function createLexicon(items: WasteItem[]): Lexicon {
  const byKey = new Map<string, WasteItem[]>();
  const german = new Set<string>();
  // German comes first and keeps its words: Gift is poison, and a Hose is no hose.
  for (const language of LANGUAGES) {
    for (const item of items) {
      for (const key of [item.name[language], ...item.synonyms[language]].map(keyOf)) {
        if (language === 'de') german.add(key);
        else if (german.has(key)) continue;
        const known = byKey.get(key) ?? [];
        if (!known.includes(item)) byKey.set(key, [...known, item]);
      }
    }
  }
  let spellings: SearchableMap<WasteItem[]> | undefined;

  const listedForm = (word: string): string | undefined => formsOf(word).find((form) => byKey.has(form));

  function listed(word: string): Meaning | undefined {
    const found = byKey.get(listedForm(word) ?? '');
    return found && { items: found, listed: true };
  }

  /** A short or English last part may be chance ("Appa|rat"), so it counts only after a known first part. */
  function compound(word: string): Meaning | undefined {
    let afterUnknown: Meaning | undefined;
    for (let cut = 1; cut <= word.length - 2; cut++) {
      const [modifier, head] = [word.slice(0, cut), word.slice(cut)];
      const form = listedForm(head) ?? '';
      const found = byKey.get(form);
      if (!found) continue;
      const meaning = { items: found, modifier, listed: false };
      // Adding an ending to a short part would find Essen in "Presse".
      const isWord = Math.min(head.length, form.length) >= (form.length > head.length ? 5 : 4);
      if (listedForm(modifier) && (isWord || (head.startsWith(form) && !afterUnknown))) return meaning;
      if (cut >= 3 && isWord && german.has(form)) afterUnknown ??= meaning;
    }
    return afterUnknown;
  }

  function spelledLike(word: string, edits: number): string[] {
    if (word.length < 5) return [];
    spellings ??= SearchableMap.from(byKey);
    return [...swapsOf(word).filter((swap) => byKey.has(swap)), ...spellings.fuzzyGet(word, edits).keys()];
  }

  /** Only where all likely spellings agree. */
  function misspelt(word: string, edits = 1): WasteItem[] | undefined {
    const likely = spelledLike(word, edits).filter((key) => isLikelyTypo(word, key));
    const found = likely.map((key) => byKey.get(key) ?? []);
    const categories = new Set(found.map(([item]) => item && DESTINATIONS[item.destination]));
    return categories.size === 1 ? found[0] : undefined;
  }

  function infer(word: string): Meaning | undefined {
    const core = word.replace(EMPTY_PARTS, '');
    return (
      nearest(word.length >= 8 ? misspelt(word) : undefined) ??
      (core === word ? undefined : (nearest(listed(core)?.items) ?? compound(core))) ??
      compound(word) ??
      compound(word.replace(/chen$/, '')) ??
      nearest(
        misspelt(word, word.length >= 12 ? 2 : 1) ??
          misspelt(word.replace(/e?n$|s$/, '')) ??
          misspelt(word.replace(/n$/, '')),
      )
    );
  }

  function understand(word: string): Meaning | undefined {
    const meaning = listed(word) ?? infer(word);
    if (!meaning || meaning.listed || isDangerousAsSuch(meaning.items)) return meaning;
    // One slip must not turn a Laufband into a Band.
    const slips = spelledLike(word, 1).map((key) => byKey.get(key));
    return nearest(slips.find(isDangerousAsSuch)) ?? meaning;
  }

  return { listed, compound, understand };
}
