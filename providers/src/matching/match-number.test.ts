import { matchNumber } from './match-number.ts';

function find(names, number, zone?) {
  const entries = names.map((name) => ({ name, zone }));
  const match = matchNumber(entries, { postcode: '12345', town: 'Town', number });
  return (match.sure ? '' : '? ') + match.entries.map(({ name }) => name).join('; ');
}

const HOUSES = ['1', '2', '9 1/2', '12', '012A', '17-19', '18', '20-20B', '66/68', '11b+11c', '91'];

test.each([
  ['12 a', '012A'],
  ['Nr. 12', '12'],
  ['9½', '9 1/2'],
  ['17 - 19', '17-19'],
  ['19', '17-19'],
  ['18', '18'],
  ['20a', '20-20B'],
  ['68', '66/68'],
  ['11c', '11b+11c'],
])('%s is house %s', (typed, house) => {
  expect(find(HOUSES, typed)).toBe(house);
});

test.each([
  ['12b', '12'],
  ['9', '9 1/2'],
  ['67', '66/68'],
])('%s is not listed, and %s is offered first', (typed, nearest) => {
  expect(find(HOUSES, typed).split('; ')[0]).toBe(`? ${nearest}`);
});

test('a row for the whole street takes what no other row has', () => {
  expect(find(['Alle Hausnummern', '5'], '7')).toBe('Alle Hausnummern');
  expect(find(['Alle Hausnummern', '5'], '5')).toBe('5');
});

test('a number is needed only where it matters', () => {
  expect(find(['1', '2'], undefined)).toBe('? 1; 2');
  expect(find(['1', '2'], undefined, 'north')).toBe('1; 2');
});

test("a street's only house is not taken for another number", () => {
  expect(find(['5'], '7')).toBe('? 5');
});
