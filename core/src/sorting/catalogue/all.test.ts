import { expect, test } from '@jest/globals';
import { wasteItemsSchema } from '../../api/waste-items.ts';
import { LANGUAGES } from '../../texts/bilingual.ts';
import { DESTINATION_NAMES } from '../destinations.ts';
import { createIdentifier } from '../identify.ts';
import { CATALOGUE } from './all.ts';

test('it has at least 1,200 valid items, and some for every destination', () => {
  wasteItemsSchema.validateSync({ version: 'bundled', items: CATALOGUE }, { strict: true });
  expect(CATALOGUE.length).toBeGreaterThanOrEqual(1200);
  expect(new Set(CATALOGUE.map(({ destination }) => destination))).toEqual(new Set(DESTINATION_NAMES));
});

test.each(LANGUAGES)('no two items have the same name in %s', (language) => {
  const names = CATALOGUE.map(({ name }) => name[language].toLowerCase());
  expect(names.filter((name, i) => names.indexOf(name) !== i)).toEqual([]);
});

test.each(LANGUAGES)('every name and synonym in %s leads where its item goes', (language) => {
  const identify = createIdentifier(CATALOGUE);
  const astray = CATALOGUE.flatMap(({ name, synonyms, destination }) => {
    const condition = / \(.*\)$/.exec(name[language])?.[0] ?? '';
    const queries = [name[language], ...synonyms[language].map((synonym) => synonym + condition)];
    return queries.filter((query) => identify(query)?.item.destination !== destination);
  });
  expect(astray).toEqual([]);
});
