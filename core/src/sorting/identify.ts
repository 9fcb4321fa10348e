// From a query to one item: find the thing, then let the words around it change the answer.
import type { WasteItem } from '../api/waste-items.ts';
import { clausesOf, type Clause } from './clauses.ts';
import {
  fitting,
  isDangerous,
  isPackaging,
  isPollutant,
  standInFor,
  standInForUnknown,
} from './conditions.ts';
import { createLexicon, type Lexicon, type Meaning } from './lexicon.ts';
import { describes, traitsOf, type Trait } from './traits.ts';
import { joined, wordsOf } from './words.ts';

export const LONGEST_QUERY = 200;

/** No name has more words than this. */
const LONGEST_NAME = 4;

export interface Match {
  item: WasteItem;
  /** False if a typo, a compound or a rule led here. The resident is then told that it is the nearest entry. */
  listed: boolean;
}

interface Thing extends Meaning {
  /** The words of the query that name it. */
  words: string[];
}

/** The thing that ends with the last of these words. */
function thingEnding(words: string[], lexicon: Lexicon): Thing | undefined {
  const runs = words.map((_, from) => words.slice(from)).slice(-LONGEST_NAME);
  const last = words.slice(-1);
  const tries = [
    ...runs.map((run) => ({ run, read: lexicon.listed })),
    ...[last, words.slice(-2)].map((run) => ({ run, read: lexicon.understand })),
  ];
  for (const { run, read } of tries) {
    const meaning = read(joined(run));
    if (meaning) return { ...meaning, words: run };
  }
  return undefined;
}

/** The last noun decides, as in a compound. Descriptions after it are passed over: "Kleiderbügel Holz". */
function thingIn(words: string[], lexicon: Lexicon): Thing | undefined {
  const thing = thingEnding(words, lexicon);
  const described = words.length > 1 && describes(words.at(-1) ?? '');
  if (!described || (thing?.listed && thing.words.length > 1)) return thing;
  const before = words.slice(0, -1);
  return thing?.listed && before.every(describes) ? thing : (thingIn(before, lexicon) ?? thing);
}

/** Lists turn compounds around: "Reifen (Fahrrad)", "Schalen von Eiern". */
function turnedAround(head: string, others: string[], lexicon: Lexicon): Thing | undefined {
  for (const other of others) {
    for (const first of [
      other,
      `${other}n`,
      `${other}s`,
      other.replace(/e?n$|e$/, ''),
      other.replace(/n$/, ''),
    ]) {
      const meaning = lexicon.listed(joined([first, head]));
      if (meaning) return { ...meaning, words: [other, head] };
    }
  }
  return undefined;
}

function findThing(clauses: Clause[], lexicon: Lexicon): Thing | undefined {
  const [first, ...later] = clauses.filter(({ link }) => link !== 'without');
  if (!first) return undefined;
  const details = later.filter(({ link }) => link !== 'with').flatMap(({ words }) => words);
  const alternatives = later.filter(({ link, words }) => link === 'beside' && !words.every(describes));
  return (
    turnedAround(first.words.at(-1) ?? '', first.words.length === 1 ? details : [], lexicon) ??
    [first, ...alternatives].map(({ words }) => thingIn(words, lexicon)).find(Boolean)
  );
}

/** "ölhaltig" and "asbestbelastet" speak of Öl and Asbest. */
const substanceIn = (word: string): string =>
  word
    .replace(/^verolt.*|^olig.*|^oily$/, 'ol')
    .replace(/(haltig|verschmutzt|verschmiert|getrankt|belastet)(e[mnrs]?)?$/, '');

function traitsIn(clauses: Clause[], around: string[]): Trait[] {
  const linked = (wanted: Clause['link']): string[] =>
    clauses.flatMap(({ link, words }) => (link === wanted ? words : []));
  const traits = new Set(traitsOf(around));
  if (linked('with').some((word) => /^(licht|musik|ton|chip|sensor|lights?|music|sounds?)$/.test(word)))
    traits.add('electric');
  if (linked('with').some((word) => /.reste?n?$/.test(word))) traits.add('full').add('soiled');
  const missing = traitsOf(linked('without'));
  if (missing.includes('full')) traits.add('empty');
  if (missing.includes('empty') || missing.includes('dried')) traits.add('full');
  if (traits.has('dried')) traits.delete('full');
  if (traits.has('full')) traits.delete('empty');
  return [...traits];
}

export function createIdentifier(
  items: WasteItem[],
  lexicon = createLexicon(items),
): (query: string) => Match | undefined {
  const byName = new Map(items.map((item) => [item.name.de, item]));
  const nearest = (item: WasteItem | undefined): Match | undefined => item && { item, listed: false };

  function identifyClauses(clauses: Clause[]): Match | undefined {
    const thing = findThing(clauses, lexicon);
    const present = clauses.filter(({ link }) => link !== 'without');
    const others = (words: string[]): string[] => words.filter((word) => !thing?.words.includes(word));
    const around = [
      ...others(present.flatMap(({ words }) => words)),
      ...(thing?.modifier ? [thing.modifier] : []),
    ];
    const traits = traitsIn(clauses, around);
    const item = thing && fitting(thing.items, traits);
    if (!item)
      return nearest(
        byName.get(
          standInForUnknown(
            traitsIn(
              clauses,
              others(present.slice(1).flatMap(({ words }) => words)).concat(
                around.filter((word) => traitsOf([word]).includes('electric')),
              ),
            ),
          ) ?? '',
        ),
      );

    const itemsIn = (words: string[]): WasteItem[] =>
      words.flatMap((word) => fitting(lexicon.understand(substanceIn(word))?.items ?? [], traits) ?? []);

    if (isDangerous(item)) {
      // "Putzmittel, leere Flasche"
      const container =
        traits.includes('empty') && item.destination === 'hazardous' && itemsIn(around).find(isPackaging);
      return container ? nearest(container) : { item, listed: thing.listed };
    }

    const content = traits.includes('full') ? lexicon.compound(joined(thing.words))?.modifier : undefined;
    const rinsed = traits.includes('dried') || (traits.includes('empty') && isPackaging(item));
    const danger =
      (rinsed
        ? undefined
        : itemsIn([...around.filter((word) => !traitsOf([word]).length), content ?? '']).find(isPollutant)) ??
      itemsIn(others(clauses.flatMap(({ link, words }) => (link === 'with' ? words : [])))).find(
        ({ destination }) => destination === 'electrical',
      );
    if (danger && danger.destination !== 'electrical') return nearest(danger);
    const standIn = standInFor(item, danger ? ['electric'] : traits);
    return standIn ? nearest(byName.get(standIn)) : { item, listed: thing.listed };
  }

  return (query) => {
    if (query.length > LONGEST_QUERY) return undefined;
    const whole = /[(,]/.test(query) ? undefined : lexicon.listed(joined(wordsOf(query)));
    const item = whole && fitting(whole.items, []);
    return item ? { item, listed: true } : identifyClauses(clausesOf(query));
  };
}
