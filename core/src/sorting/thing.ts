// Which words of a query name the thing itself.
import type { Clause } from './clauses.ts';
import type { Lexicon, Meaning } from './lexicon.ts';
import { describes } from './traits.ts';
import { joined } from './words.ts';

const LONGEST_NAME_WORDS = 4;

export interface Thing extends Meaning {
  /** The words of the query that name it. */
  words: string[];
}

function thingEnding(words: string[], lexicon: Lexicon): Thing | undefined {
  const endings = words.map((_, from) => words.slice(from)).slice(-LONGEST_NAME_WORDS);
  const tries = [
    ...endings.map((ending) => ({ ending, read: lexicon.listed })),
    ...endings
      .slice(-2)
      .reverse()
      .map((ending) => ({ ending, read: lexicon.understand })),
  ];
  for (const { ending, read } of tries) {
    const meaning = read(joined(ending));
    if (meaning) return { ...meaning, words: ending };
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

/** The ways in which a word begins a compound: Flasche|n|öffner, Weihnacht|s|baum, Kirsch|kern. */
const asFirstPart = (word: string): string[] => [
  word,
  `${word}n`,
  `${word}s`,
  word.replace(/n$/, ''),
  word.replace(/e?n$|e$/, ''),
];

/** Lists turn compounds around: "Reifen (Fahrrad)", "Schalen von Eiern", "Öl (Speiseöl)". */
function turnedAround(head: string, details: string[], lexicon: Lexicon): Thing | undefined {
  for (const detail of details) {
    const compounds = asFirstPart(detail).map((first) => joined([first, head]));
    const spelledOut = detail.includes(head) ? [joined([detail])] : [];
    const meaning = [...compounds, ...spelledOut].map(lexicon.listed).find(Boolean);
    if (meaning) return { ...meaning, words: [detail, head] };
  }
  return undefined;
}

export function findThing(clauses: Clause[], lexicon: Lexicon): Thing | undefined {
  const [first, ...later] = clauses.filter(({ link }) => link !== 'without');
  if (!first) return undefined;
  const details = later.filter(({ link }) => link !== 'with').flatMap(({ words }) => words);
  const alternatives = later.filter(({ link, words }) => link === 'beside' && !words.every(describes));
  return (
    turnedAround(
      joined(first.words.filter((word, i, { length }) => i === length - 1 || !describes(word))),
      details,
      lexicon,
    ) ?? [first, ...alternatives].map(({ words }) => thingIn(words, lexicon)).find(Boolean)
  );
}
