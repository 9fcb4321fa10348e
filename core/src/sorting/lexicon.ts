import SearchableMap from 'minisearch/SearchableMap';
import type { WasteItem } from '../api/waste-items.ts';
import { LANGUAGES } from '../texts/bilingual.ts';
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
  /^alt(?=...)|(?<=..)(reste?n?|ruckstande?|abfall(en?)?|mull|teile?|stucke?|artikel|material|produkte?|waren?|scraps|waste|pieces|offcuts|leftovers)$/;

const withoutCondition = (name: string): string => name.replace(/ \(.*\)$/, '');
export const keyOf = (name: string): string => joined(wordsOf(withoutCondition(name)));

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
      if (listedForm(modifier) && (head.length > 3 || (form === head && !afterUnknown))) return meaning;
      if (cut >= 3 && Math.min(head.length, form.length) >= 4 && german.has(form)) afterUnknown ??= meaning;
    }
    return afterUnknown;
  }

  /** Only where all near spellings agree. In a short word, one other letter is another word: Kanne, Karre. */
  function misspelt(word: string, edits: number): Meaning | undefined {
    if (word.length < 5) return undefined;
    spellings ??= SearchableMap.from(byKey);
    const near = [...spellings.fuzzyGet(word, edits).keys()].filter(
      (key) => key[0] === word[0] && key.length >= 5 && (word.length >= 7 || key.length !== word.length),
    );
    const found = [...swapsOf(word), ...near].map((key) => byKey.get(key)).filter((items) => !!items);
    const categories = new Set(found.map(([item]) => item && DESTINATIONS[item.destination]));
    return found[0] && categories.size === 1 ? { items: found[0], listed: false } : undefined;
  }

  function understand(word: string): Meaning | undefined {
    const core = word.replace(EMPTY_PARTS, '');
    const bare = core === word ? undefined : (listed(core) ?? compound(core));
    return (
      listed(word) ??
      (word.length >= 8 ? misspelt(word, 1) : undefined) ??
      (bare && { ...bare, listed: false }) ??
      compound(word) ??
      misspelt(word, word.length >= 10 ? 2 : 1) ??
      misspelt(word.replace(/e?n$|s$/, ''), 1) ??
      misspelt(word.replace(/n$/, ''), 1)
    );
  }

  return { listed, compound, understand };
}
