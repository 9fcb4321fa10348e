// Writes src/places/postcodes.json: node providers/scripts/generate-postcodes.ts
// The postcode list has names and no keys, so each name goes to the namesake nearest to its neighbours.
import { writeFileSync } from 'node:fs';
import { closest } from '../src/matching/entry.ts';
import { regionInitial, shortKey } from '../src/matching/match-place.ts';
import { apart, NAMED_AREAS, type NamedArea } from './municipalities.ts';
import { readPlacesByPostcode } from './sources.ts';

const ATTRIBUTION =
  'Postcodes: © OpenStreetMap contributors, via suche-postleitzahl.org, ODbL 1.0. ' +
  'Keys: © GeoBasis-DE / BKG (VG250, GeoNutzV) and GeoNames (CC BY 4.0). This table is under the ODbL 1.0.';

/** Postcodes that the list lacks, or names too briefly to tell from a namesake next door. */
const CORRECTIONS = {
  35285: ['Gemünden (Wohra)'],
  60315: ['Frankfurt am Main'],
  81248: ['München'],
  84416: ['Inning am Holz', 'Taufkirchen (Vils)'],
};

const NEIGHBOURS = 7;
// In degrees of distance.
const OTHER_REGION_COSTS = 0.4;
const UNNAMED_REGION_COSTS = 0.08;
const UNINCORPORATED_COSTS = 0.5;

const byName = Map.groupBy(NAMED_AREAS, ({ name }) => shortKey(name));

const rows = Object.entries({ ...readPlacesByPostcode(), ...CORRECTIONS })
  // A Sorbian name follows the German one after a dash.
  .flatMap(([postcode, names]) => names.map((name) => ({ postcode, name: name.replace(/ - .*/, '') })))
  .map((row) => ({ ...row, namesakes: byName.get(shortKey(row.name)) ?? [] }))
  .sort((a, b) => a.postcode.localeCompare(b.postcode));

const isUnique = (namesakes: NamedArea[]): boolean => new Set(namesakes.map(({ key }) => key)).size === 1;
const anchors = rows.filter(({ namesakes }) => isUnique(namesakes));

function areaOf({ postcode, name, namesakes }: (typeof rows)[number]): NamedArea | undefined {
  if (isUnique(namesakes)) return namesakes[0];
  const neighbours = closest(
    anchors,
    (anchor) => Math.abs(Number(anchor.postcode) - Number(postcode)),
    NEIGHBOURS,
  );
  const cost = ({ centre, unincorporated, name: official }: NamedArea): number => {
    const distances = neighbours.map(({ namesakes: [other] }) => apart(other?.centre ?? centre, centre));
    // The third nearest, because consecutive postcodes sometimes jump across a border.
    const [, , distance = 0] = distances.sort((a, b) => a - b);
    // The postcode list often leaves a region out, so only one that it gives says much.
    const regionCosts = regionInitial(name) ? OTHER_REGION_COSTS : UNNAMED_REGION_COSTS;
    const otherRegion = regionInitial(official) !== regionInitial(name);
    return distance + (otherRegion ? regionCosts : 0) + (unincorporated ? UNINCORPORATED_COSTS : 0);
  };
  return closest(namesakes, cost, 1)[0];
}

const postcodes: Record<string, string[]> = {};
const municipalities: Record<string, string> = {};
for (const row of rows) {
  const area = areaOf(row);
  if (!area)
    throw new Error(`No municipality is called ${row.name} (${row.postcode}). Add it to mergers.ts.`);
  const { key } = area;
  postcodes[row.postcode] = [...new Set([...(postcodes[row.postcode] ?? []), key])];
  // The postcode list spells names as people do, but may still name a municipality that has joined another.
  const present = NAMED_AREAS.find((other) => other.key === key && !other.former)?.name;
  municipalities[key] =
    present && shortKey(present) !== shortKey(row.name) ? (municipalities[key] ?? present) : row.name;
}

// One entry a line keeps changes reviewable.
const json = JSON.stringify({ attribution: ATTRIBUTION, municipalities, postcodes }).replace(
  /"\d+":/g,
  '\n$&',
);
writeFileSync(new URL('../src/places/postcodes.json', import.meta.url), `${json}\n`);
