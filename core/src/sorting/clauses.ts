import { wordsOf } from './words.ts';

/** How a clause hangs on what came before: "Dose | mit Lack | ohne Deckel | aus Blech | , leer". */
type Link = 'beside' | 'with' | 'without' | 'of';

export interface Clause {
  link: Link;
  words: string[];
}

const linking = (link: Link, words: string): [string, Link][] => words.split(' ').map((word) => [word, link]);

const LINKS = new Map([
  ...linking('beside', 'und oder bzw sowie auch wie zb wenn and or'),
  ...linking('with', 'mit inkl samt with containing'),
  ...linking('without', 'ohne kein keine nicht ausser without not no non'),
  ...linking('of', 'aus von vom fur in im zum zur of from for'),
]);

/** What people type around the thing itself: "Wohin kommt meine Matratze?" */
const PADDING = new Set(
  wordsOf(`der die das dem den des ein eine einen einem einer mein meine meinen wohin wo was welche kommt kommen
    gehört gehören entsorge entsorgen entsorgt entsorgung man ich wegwerfen hin z b
    the a an my where what which how do does i to go goes put throw away dispose recycle made`),
);

export const wordsLinked = (clauses: Clause[], ...links: Link[]): string[] =>
  clauses.flatMap(({ link, words }) => (links.includes(link) ? words : []));

export function clausesOf(query: string): Clause[] {
  const clauses: Clause[] = [];
  for (const part of query.split(/[()[\],;:/&+]|\s[-–]\s/)) {
    let clause: Clause = { link: 'beside', words: [] };
    clauses.push(clause);
    for (const word of wordsOf(part)) {
      const link = LINKS.get(word);
      // In "ohne Akku und Kabel", both are missing.
      if (link) clauses.push((clause = { link: link === 'beside' ? clause.link : link, words: [] }));
      else if (!PADDING.has(word)) clause.words.push(word);
    }
  }
  return clauses.filter(({ words }) => words.length > 0);
}
