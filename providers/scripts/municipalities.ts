// Brings the official municipalities of 2017 up to date.
import { samePlace } from '../src/matching/match-place.ts';
import { MERGERS } from './mergers.ts';
import { readAreas, readSettlements, type Point, type Settlement } from './sources.ts';

export interface NamedArea extends Settlement {
  /** The name of a municipality that is now part of the one with this key. */
  former: boolean;
  /** Mostly forests and lakes, often named after a town nearby. */
  unincorporated: boolean;
}

/** In degrees: how far a town's centre may be from the middle of its area. */
const NEARBY = 0.15;

export const apart = ([x1, y1]: Point, [x2, y2]: Point): number => Math.hypot((x1 - x2) * 0.63, y1 - y2);

function middleOf(points: Point[]): Point {
  const mean = (axis: 0 | 1): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [mean(0), mean(1)];
}

const areas = readAreas('gemeinden').map(({ key, name, kind, rings }) => ({
  key,
  name,
  centre: middleOf(rings.flat()),
  unincorporated: kind === 'Gemeindefreies Gebiet',
}));
const keysIn2017 = new Set(areas.map(({ key }) => key));
const settlements = readSettlements();
const keysIn2023 = new Set(settlements.map(({ key }) => key));
// GeoNames files a few villages under their neighbour's key, so only keys that are new are believed.
const renumbered = settlements.filter(({ key }) => !keysIn2017.has(key));

function currentKey({ key, name, centre }: Settlement): string {
  const merger = MERGERS.find(({ from, key: into }) =>
    from.some(
      (former) => former === key || (into.slice(0, 5) === key.slice(0, 5) && samePlace(former, name)),
    ),
  );
  if (merger || keysIn2023.has(key)) return merger?.key ?? key;
  return (
    renumbered.find((place) => apart(place.centre, centre) < NEARBY && samePlace(place.name, name))?.key ??
    key
  );
}

const updated = areas.map((area) => {
  const key = currentKey(area);
  return { ...area, key, former: key !== area.key };
});

const merged = MERGERS.map(({ key, name }) => {
  const centre = middleOf(updated.filter((area) => area.key === key).map((area) => area.centre));
  return { key, name, centre, former: false, unincorporated: false };
});

const officialNames = new Set([...merged, ...updated].map(({ name }) => name));

/** Every name of a present or former municipality, under today's key. */
export const NAMED_AREAS: NamedArea[] = [
  ...merged,
  ...updated,
  ...renumbered
    .filter(({ name }) => !officialNames.has(name))
    .map((place) => ({ ...place, key: currentKey(place), former: true, unincorporated: false })),
];
