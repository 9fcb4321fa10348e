// From a query to one item: find the thing, then let the words around it change the answer.
import type { WasteItem } from '../api/waste-items.ts';
import { clausesOf, wordsLinked, type Clause } from './clauses.ts';
import {
  fitting,
  isDangerous,
  isPackaging,
  isPollutant,
  standInFor,
  standInForDanger,
  standInForMaterial,
} from './conditions.ts';
import { createLexicon } from './lexicon.ts';
import { findThing, type Thing } from './thing.ts';
import { traitsAround, traitsOf, type Trait } from './traits.ts';
import { joined, wordsOf } from './words.ts';

export const LONGEST_QUERY = 200;

export interface Match {
  item: WasteItem;
  /** False if a typo, a compound or a rule led here. The resident is then told that it is the nearest entry. */
  listed: boolean;
}

/** "ölhaltig" and "asbestbelastet" speak of Öl and Asbest. */
const substanceIn = (word: string): string =>
  word
    .replace(/^(verolt|olig|oily).*/, 'ol')
    .replace(/(haltig|verschmutzt|verschmiert|getrankt|belastet)(e[mnrs]?)?$/, '');

/** The result is undefined when it is not sure. */
export function createIdentifier(
  items: WasteItem[],
  lexicon = createLexicon(items),
): (query: string) => Match | undefined {
  const byName = new Map(items.map((item) => [item.name.de, item]));
  const nearest = (item: WasteItem | undefined): Match | undefined => item && { item, listed: false };
  const standIn = (name = ''): Match | undefined => nearest(byName.get(name));

  const itemsNamed = (words: string[], traits: Trait[]): WasteItem[] =>
    words.flatMap((word) => fitting(lexicon.understand(substanceIn(word))?.items ?? [], traits) ?? []);

  /** A leading material is not enough: a Metallfräse is no piece of metal. */
  function judgeUnknown(clauses: Clause[]): Match | undefined {
    const traits = traitsAround(wordsLinked(clauses, 'beside', 'with'), clauses);
    return standIn(
      standInForDanger(traits) ?? standInForMaterial(traitsOf(wordsLinked(clauses.slice(1), 'beside', 'of'))),
    );
  }

  function judge(thing: Thing, clauses: Clause[]): Match | undefined {
    const others = (words: string[]): string[] => words.filter((word) => !thing.words.includes(word));
    const around = others(wordsLinked(clauses, 'beside', 'with', 'of')).concat(thing.modifier ?? []);
    const traits = traitsAround(around, clauses);
    const item = fitting(thing.items, traits);
    if (!item) return undefined;
    const itself = { item, listed: thing.listed };

    if (isDangerous(item)) {
      // "Putzmittel, leere Flasche"
      const emptied = traits.includes('empty') && item.destination === 'hazardous';
      const containers = emptied ? around.map((word) => joined([...thing.words, word])) : [];
      return nearest(itemsNamed(containers, traits).find(isPackaging)) ?? itself;
    }

    // What is left in a Putzmittelflasche is Putzmittel.
    const content = traits.includes('full') ? lexicon.compound(joined(thing.words))?.modifier : undefined;
    const nouns = around
      .filter((word) => traitsOf([word]).length === 0 || word !== substanceIn(word))
      .concat(content ?? []);
    const harmless = traits.includes('dried') || (traits.includes('empty') && isPackaging(item));
    const pollutant = harmless ? undefined : itemsNamed(nouns, traits).find(isPollutant);
    if (pollutant) return nearest(pollutant);

    const parts = itemsNamed(others(wordsLinked(clauses, 'with')), traits);
    const name = standInFor(
      item,
      parts.some(({ destination }) => destination === 'electrical') ? ['electric'] : traits,
    );
    return name ? standIn(name) : itself;
  }

  return (query) => {
    if (query.length > LONGEST_QUERY) return undefined;
    // A name may hold words that otherwise divide a query: "Coffee-to-go-Becher", "chest of drawers".
    const whole = fitting(lexicon.listed(joined(wordsOf(query)))?.items ?? [], []);
    if (whole && !/[(,]/.test(query)) return { item: whole, listed: true };
    const clauses = clausesOf(query);
    const thing = findThing(clauses, lexicon);
    return thing ? judge(thing, clauses) : judgeUnknown(clauses);
  };
}
