// Writes src/places/postcodes.json: node providers/scripts/generate-postcodes.ts
import { writeFileSync } from 'node:fs';
import { shortKey } from '../src/matching/match-place.ts';
import { readAreas, readPlacesByPostcode, type Point } from './sources.ts';

const ATTRIBUTION =
  'Postcodes: © OpenStreetMap contributors, via suche-postleitzahl.org, ODbL 1.0. ' +
  'Municipality keys: © GeoBasis-DE / BKG (VG250), GeoNutzV. This table is under the ODbL 1.0.';

const towns = readAreas('gemeinden').map(({ key, name, rings }) => {
  const points = rings.flat();
  const mean = (axis: 0 | 1): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return {
    key: key.replace(/^0315[26]/, '03159').replace('16056000', '16063105'),
    name,
    centre: [mean(0), mean(1)] as Point,
  };
});
const byName = Map.groupBy(towns, ({ name }) => shortKey(name));
const rows = Object.entries(readPlacesByPostcode()).flatMap(([postcode, names]) =>
  names
    .map((full) => full.replace(/ - .*/, ''))
    .map((name) => ({ postcode, name, candidates: byName.get(shortKey(name)) ?? [] })),
);
const certain = rows.filter(({ candidates }) => candidates.length === 1);
const postcodes: Record<string, string[]> = {};
const municipalities: Record<string, string> = {};
for (const { postcode, name, candidates } of rows) {
  const near =
    candidates.length === 1
      ? []
      : certain
          .toSorted((a, b) => Math.abs(+a.postcode - +postcode) - Math.abs(+b.postcode - +postcode))
          .slice(0, 5);
  const far = ({ centre }: (typeof towns)[number]): number =>
    near.reduce(
      (sum, { candidates: [other] }) =>
        sum + Math.hypot(centre[0] - other!.centre[0], centre[1] - other!.centre[1]),
      0,
    );
  const [town] = candidates.toSorted((a, b) => far(a) - far(b));
  if (!town) continue;
  (postcodes[postcode] ??= []).push(town.key);
  municipalities[town.key] = name;
}
writeFileSync(
  new URL('../src/places/postcodes.json', import.meta.url),
  JSON.stringify({ attribution: ATTRIBUTION, municipalities, postcodes }),
);
