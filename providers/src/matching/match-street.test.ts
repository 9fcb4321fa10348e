import * as fc from 'fast-check';
import { matchStreet, streetNameOf } from './match-street.ts';

/** The rows found, marked with "?" if the resident has to choose. */
function find(rows, street, wanted = {}) {
  const entries = rows.map((row) => (typeof row === 'string' ? { name: row } : row));
  const match = matchStreet(entries, street, { postcode: '12345', town: 'Town', ...wanted });
  return (match.sure ? '' : '?') + match.entries.map((entry) => entries.indexOf(entry)).join('');
}

test.each([
  ['Max-Müller-Str.', 'max mueller straße'],
  ['Hauptstraße', 'HAUPTSTRASSE'],
  ['Hauptstrasse', ' Haupt Str '],
  ['Marienpl.', 'Marienplatz'],
  ['St.-Anna-Weg', 'Sankt Anna Weg'],
  ['Mühlweg', 'Mu\u0308hlweg'],
  ['Hauptstraße (Kernstadt)', 'Hauptstr.'],
  ['Kirchstr. / Gehrden', 'Kirchstraße'],
  ['Ringstraße Alle Hausnummern', 'Ringstr'],
  ['A 3', 'a3'],
  ['Straße des 17. Juni', 'Strasse des 17 Juni'],
])('%s is found as "%s"', (label, typed) => {
  expect(find(['Amselweg', label, 'A 31'], typed, { number: '5' })).toBe('1');
});

test.each(['Haupstraße', 'Huaptstraße', 'Haupt', 'Hauptstraße 12'])(
  'the near miss "%s" is a choice',
  (typed) => {
    expect(find(['Amselweg', 'Hauptstraße'], typed)).toBe('?1');
  },
);

test('an unknown street matches nothing', () => {
  expect(find(['Amselweg', 'Hauptstraße'], 'Nirgendwoallee')).toBe('?');
});

test.each([
  ['42', '1'],
  ['47b', '0'],
  ['47 B', '0'],
  ['36a', '0'],
  ['38', '?01'],
  ['47c', '?01'],
  [undefined, '?01'],
])('number %s of a street with two schedules', (number, rows) => {
  const street = 'Penzendorfer Straße';
  expect(find([`${street} 1-47b, 4-36a`, `${street} 49-87, 40-102`], street, { number })).toBe(rows);
});

test.each([
  [['(ab Haus-Nr. 68 und 105)', '(bis Haus-Nr. 66 und 103)'], { 70: '0', 71: '1', 105: '0' }],
  [['1 - Ende', '2 - Ende'], { 7: '0', 8: '1' }],
  [['(Hs. Nr. 1-57 u. 2-46)', '(Hs. Nr. 59 bis Ende u. 48 bis Ende)'], { 48: '1', 49: '0' }],
  [['(die geraden Haus-Nummern) (Nord)', '(die ungeraden Haus-Nummern) (Süd)'], { 2: '0', 3: '1' }],
  [['2-20 gerade, 1-9 ungerade', '11-21 ungerade'], { 11: '1', 12: '0' }],
  [['', '10-14'], { 12: '1', 20: '0', 11: '?01' }],
  [['(nördlich der Bahn incl. Nr. 15)', '(südlich der Bahn außer Nr. 15)'], { 15: '?01' }],
  [['1-9 (Oberdorf)', '(Unterdorf)'], { 3: '?01', 20: '?01' }],
  [['1-9'], { 20: '?0', 4: '0' }],
  [['', 'Nord'], { 1: '?01' }],
])('rows %j', (additions, expected) => {
  const rows = additions.map((addition) => `Talweg ${addition}`.trim());
  const found = Object.keys(expected).map((number) => [number, find(rows, 'Talweg', { number })]);
  expect(Object.fromEntries(found)).toEqual(expected);
});

test('namesakes are told apart by village, postcode or their houses, and otherwise by the resident', () => {
  const villages = ['Dorfstraße (Alt)', 'Dorfstraße (Neu)'];
  expect(find(villages, 'Dorfstr.', { number: '1' })).toBe('?01');
  expect(find(villages, 'Dorfstr.', { village: 'neu' })).toBe('1');
  const row = (district, more) => ({ name: 'Dorfstraße', district, ...more });
  expect(find([row('Alt', { postcode: '99999' }), row('Neu', { postcode: '12345' })], 'Dorfstr.')).toBe('1');
  const houses = [row('Alt', { numbers: ['1', '2'] }), row('Neu', { numbers: ['2', '3'] })];
  expect(['1', '2', '3', '4'].map((number) => find(houses, 'Dorfstr.', { number }))).toEqual([
    '0',
    '?01',
    '1',
    '?01',
  ]);
});

test("a provider's wrong postcode does not reject a street", () => {
  expect(find([{ name: 'Talweg', postcode: '99999' }], 'Talweg')).toBe('0');
});

test.each([
  ['Talweg 1 - 39 und 2 - 18', 'Talweg'],
  ['Talweg Nr. 1-12', 'Talweg'],
  ['Talweg (Nord)', 'Talweg'],
  ['Straße des 17. Juni 1-20', 'Straße des 17. Juni'],
  ['Bei den 4 Ulmen', 'Bei den 4 Ulmen'],
  ['A 3', 'A 3'],
])('the street of "%s"', (label, name) => {
  expect(streetNameOf(label)).toBe(name);
});

test('a number always gets the range that holds it', () => {
  const cut = fc.integer({ min: 2, max: 60 });
  fc.assert(
    fc.property(cut, cut, fc.integer({ min: 1, max: 300 }), (odd, even, number) => {
      const rows = [`Weg 1-${2 * odd - 1}, 2-${2 * even}`, `Weg ${2 * odd + 1}-Ende, ${2 * even + 2}-Ende`];
      const inFirst = number <= 2 * (number % 2 ? odd : even);
      expect(find(rows, 'Weg', { number: `${number}` })).toBe(inFirst ? '0' : '1');
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('whatever follows a name, another street is never taken', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'1 12a 1/2 - , ( ) / ab bis Ende gerade Nr. und'.split(' ')),
    fc.string(),
  );
  const text = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(text, text, text, (a, b, number) => {
      expect(find([`Amselweg ${a}`, `Drosselweg ${b}`], 'Drosselweg', { number })).toMatch(/^\??1$/);
    }),
    { seed: 1, numRuns: 10_000 },
  );
});
