import { indexStreets, suggestFrom } from './street-index.ts';

const index = indexStreets(['Alte Hauptstr.', 'Hauptstraße 1-9', 'Hauptstraße 11-19', 'Mühlweg (Nord)']);

test.each([
  ['haupt', ['Hauptstraße', 'Alte Hauptstr.']],
  ['Hauptstras', ['Hauptstraße', 'Alte Hauptstr.']],
  ['muehl', ['Mühlweg']],
  ['Muhlweg', ['Mühlweg']],
  ['xyz', []],
])('"%s" suggests %j', (typed, streets) => {
  expect(suggestFrom(index, typed)).toEqual(streets);
});
