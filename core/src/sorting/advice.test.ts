import { expect, test } from '@jest/globals';
import { emptyAddress } from '../address/household.ts';
import type { Address, ProviderSource } from '../address/records.ts';
import type { Category } from '../bins/category.ts';
import { adviceFor } from './advice.ts';
import { CATALOGUE } from './catalogue/all.ts';

const TODAY = '2027-01-06';

/** Each bin is collected on 5 January and once more. */
function addressWith(bins: [string, Category, string][], missing: Category[] = []): Address {
  const provider = {
    missing,
    bins: bins.map(([name, category, date]) => ({
      key: name,
      sourceId: name,
      name,
      category,
      colour: '#000000',
      pickups: [{ date: '2027-01-05' }, { date }],
    })),
  } as ProviderSource;
  return { ...emptyAddress('home'), sources: { provider } };
}

function advice(name: string, address?: Address) {
  const { place, next } = adviceFor(
    CATALOGUE.find((item) => item.name.de === name)!,
    address,
    TODAY,
  );
  return [place, next?.date];
}

const RESIDUAL: [string, Category, string] = ['Restmüll', 'residual', '2027-01-08'];

test('without an address there is only the usual place', () => {
  expect(advice('Zeitung')).toEqual(['paper', undefined]);
});

test("the next collection may be today's, and is never of a bin that the resident does not have", () => {
  const address = addressWith([
    ['Papier 1100 l', 'paper', TODAY],
    ['Papier', 'paper', '2027-01-12'],
  ]);
  expect(advice('Zeitung', address)).toEqual(['paper', TODAY]);
  expect(advice('Zeitung', { ...address, binUse: { 'Papier 1100 l': false } })).toEqual([
    'paper',
    '2027-01-12',
  ]);
});

test('a Wertstofftonne takes plastic and metal goods, and a yellow bin does not', () => {
  const recycling = addressWith([RESIDUAL, ['Wertstofftonne', 'packaging', '2027-01-11']]);
  const yellow = addressWith([RESIDUAL, ['Gelbe Tonne', 'packaging', '2027-01-11']]);
  expect(advice('Eimer', recycling)).toEqual(['recyclingBin', '2027-01-11']);
  expect(advice('Pfanne', recycling)).toEqual(['recyclingBin', '2027-01-11']);
  expect(advice('Toaster', recycling)).toEqual(['electrical', undefined]);
  expect(advice('Eimer', yellow)).toEqual(['plastic', '2027-01-08']);
  expect(advice('Pfanne', yellow)).toEqual(['metal', undefined]);
});

test('tree and garden rounds are no organic bin', () => {
  const address = addressWith([
    RESIDUAL,
    ['Weihnachtsbäume', 'organic', '2027-01-09'],
    ['Grünschnitt', 'organic', '2027-03-20'],
  ]);
  expect(advice('Eierschalen', address)).toEqual(['noOrganicBin', '2027-01-08']);
  expect(advice('Weihnachtsbaum', address)).toEqual(['green', '2027-01-09']);
  expect(advice('Äste', address)).toEqual(['green', '2027-03-20']);
});

test('an organic bin counts until the resident says that they have none', () => {
  const address = addressWith([RESIDUAL, ['Biotonne', 'organic', '2027-01-07']]);
  expect(advice('Eierschalen', address)).toEqual(['organic', '2027-01-07']);
  expect(advice('Eierschalen', { ...address, binUse: { Biotonne: false } })).toEqual([
    'noOrganicBin',
    '2027-01-08',
  ]);
});

test('a partial calendar does not prove that there is no organic bin', () => {
  expect(advice('Eierschalen', addressWith([RESIDUAL], ['organic']))).toEqual(['organic', undefined]);
  expect(advice('Eierschalen', addressWith([['Papier', 'paper', TODAY]]))).toEqual(['organic', undefined]);
});

test('other rounds are matched by their name', () => {
  const address = addressWith([
    ['Elektroschrott', 'other', '2027-02-01'],
    ['Altkleider', 'other', '2027-01-20'],
  ]);
  expect(advice('Toaster', address)).toEqual(['electrical', '2027-02-01']);
  expect(advice('Altmetall', address)).toEqual(['scrap', undefined]);
});
