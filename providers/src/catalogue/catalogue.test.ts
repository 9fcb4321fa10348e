import { readdirSync } from 'node:fs';
import { CATEGORIES } from '@waste/core/bins/category';
import { isDay } from '@waste/core/days/day';
import { array, object, string } from 'yup';
import { locate } from '../lookup/locate.ts';
import { MUNICIPALITY_NAMES } from '../places/places.ts';
import { CONNECTED } from '../platforms/all.ts';
import { LINKED } from './links.ts';
import { parseSampleAddress } from './sample-address.ts';

const AREAS = new Set(Object.keys(MUNICIPALITY_NAMES).flatMap((key) => [key, key.slice(0, 5)]));
const categories = array(string().oneOf(CATEGORIES)).min(1);

const lineSchema = object({
  id: string()
    .required()
    .matches(/^[a-z\d]+(-[a-z\d]+)*$/),
  name: string().required().trim().max(80),
  areas: array(string().test('area', '${value} is no known area', (key) => AREAS.has(key)))
    .required()
    .min(1),
  link: string()
    .required()
    .url()
    .matches(/^https:/),
  asOf: string().required().test('day', '${path} is no day', isDay),
  missing: categories,
  supplies: categories,
});

test('ids are unique, also among platforms', () => {
  const clashing = CONNECTED.filter((one) =>
    CONNECTED.some(
      (other) =>
        other !== one &&
        [other.id, other.platform].includes(one.id) &&
        (other.id === one.id || other.platform !== one.platform),
    ),
  );
  expect(clashing.map(({ id, platform }) => `${id} on ${platform}`)).toEqual([]);
});

test('every platform folder is in the catalogue, with a test', () => {
  const root = new URL('../platforms/', import.meta.url);
  const folders = readdirSync(root).filter((name) => !name.includes('.'));
  const tested = folders.filter((name) => readdirSync(new URL(name, root)).includes('connector.test.ts'));
  expect([...new Set(CONNECTED.map(({ platform }) => platform))].sort()).toEqual(folders.sort());
  expect(tested).toEqual(folders);
});

test.each(CONNECTED.map((authority) => [authority.id, authority]))('%s is a valid line', (_, authority) => {
  lineSchema.validateSync(authority, { strict: true });
  const { municipality } = locate(parseSampleAddress(authority.sample));
  const served = authority.areas.some((area) => municipality?.id.startsWith(area));
  expect({ sample: authority.sample, served }).toEqual({ sample: authority.sample, served: true });
});

test('links are valid lines', () => {
  expect(LINKED.filter((line) => !lineSchema.isValidSync(line, { strict: true }))).toEqual([]);
  expect(new Set(LINKED.map(({ id }) => id)).size).toBe(LINKED.length);
});
