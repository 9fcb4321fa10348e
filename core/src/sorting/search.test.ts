import { expect, test } from '@jest/globals';
import { byLetter } from './browse.ts';
import { CATALOGUE } from './catalogue/all.ts';
import { createSearch } from './search.ts';

const search = createSearch(CATALOGUE);
const names = (items: typeof CATALOGUE = []) => items.map(({ name }) => name.de);

test.each(['Eiersch', 'eggsh'])('the beginning "%s" is completed, not answered', (query) => {
  const { match, unfinished, suggestions } = search(query);
  expect({ match, unfinished }).toEqual({ match: undefined, unfinished: true });
  expect(names(suggestions)[0]).toBe('Eierschalen');
});

test('an answer comes with the same thing in its other condition', () => {
  const { match, variants, suggestions } = search('Spraydose');
  expect(match?.item.name.de).toBe('Spraydose (mit Resten)');
  expect(names(variants)).toEqual(['Spraydose (leer)']);
  expect(names(suggestions)).not.toContain('Spraydose (leer)');
});

test('a near miss is offered and not answered', () => {
  const { match, unfinished, suggestions } = search('Keze');
  expect({ match, unfinished }).toEqual({ match: undefined, unfinished: false });
  expect(names(suggestions)).toContain('Kerze');
});

test.each(['xyzzy', '???', 'Papier '.repeat(1000)])('nonsense finds nothing (%#)', (query) => {
  expect(search(query)).toEqual({ variants: [], suggestions: [], unfinished: false });
});

test('browsing lists every item once, with umlauts under their plain letter', () => {
  const letters = byLetter(CATALOGUE, 'de');
  expect([...letters.values()].flat()).toHaveLength(CATALOGUE.length);
  expect([...letters.keys()].join('')).toMatch(/^ABC[D-Z]+$/);
  const underA = names(letters.get('A'));
  expect(underA.indexOf('Äste')).toBeGreaterThan(underA.indexOf('Asche'));
});
