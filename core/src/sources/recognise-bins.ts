import type { SourceBin } from '../address/records.ts';
import { rhythmOf } from '../bins/rhythm.ts';
import { pickupOf, type Calendar } from '../calendar/calendar.ts';
import { byDate } from '../days/day.ts';
import { slug } from '../text/fold.ts';

const MAX_NAME_IN_KEY = 120;
const SAME_BIN_OVERLAP = 0.6;

export const binKeyOf = (name: string): string => slug(name).slice(0, MAX_NAME_IN_KEY) || 'bin';

/** A calendar's bins with their dates, keyed by name, and by rhythm too where names repeat. */
function keyedBins({ bins, collections }: Calendar): SourceBin[] {
  const byId = new Map(
    bins.map(({ id, name, category, colour }): [string, SourceBin] => [
      id,
      { key: binKeyOf(name), sourceId: id, name, category, colour, pickups: [] },
    ]),
  );
  for (const collection of [...collections].sort(byDate))
    byId.get(collection.binId)?.pickups.push(pickupOf(collection));
  const dated = [...byId.values()].filter(({ pickups }) => pickups.length > 0);
  return dated.map((bin) => {
    const hasNamesake = dated.some((other) => other !== bin && other.key === bin.key);
    return hasNamesake
      ? { ...bin, key: `${bin.key}~${rhythmOf(bin.pickups.map(({ date }) => date)) ?? 0}` }
      : bin;
  });
}

/** The share of dates that two bins have in common while both have dates. A 4-weekly bin shares half with a 2-weekly one. */
function overlap(a: SourceBin, b: SourceBin): number {
  const during = (own: SourceBin, { pickups }: SourceBin): string[] =>
    own.pickups
      .map(({ date }) => date)
      .filter(
        (date) => date >= (pickups[0]?.date ?? '') && date <= (pickups[pickups.length - 1]?.date ?? ''),
      );
  const [ofA, ofB] = [new Set(during(a, b)), new Set(during(b, a))];
  const shared = [...ofA].filter((date) => ofB.has(date)).length;
  return shared < 2 ? 0 : shared / (ofA.size + ofB.size - shared);
}

/** Gives a calendar's bins the keys of the known bins they are: by the source's id, then the key, then their dates. */
export function recogniseBins(calendar: Calendar, known: SourceBin[]): SourceBin[] {
  const incoming = keyedBins(calendar);
  const isOnlyOne = (bin: SourceBin): boolean => incoming.filter(({ key }) => key === bin.key).length === 1;
  const tests: ((bin: SourceBin, old: SourceBin) => boolean)[] = [
    // Providers hand out ids anew, so an id does not count while another bin plainly is the old one.
    (bin, old) =>
      bin.sourceId === old.sourceId &&
      bin.category === old.category &&
      (bin.key === old.key || !incoming.some(({ key }) => key === old.key)),
    (bin, old) => bin.key === old.key && isOnlyOne(bin),
    (bin, old) => bin.category === old.category && overlap(bin, old) >= SAME_BIN_OVERLAP,
  ];

  const keys = new Map<SourceBin, string>();
  const unclaimed = new Set(known);
  for (const isSame of tests) {
    for (const bin of incoming.filter((candidate) => !keys.has(candidate))) {
      const old = [...unclaimed].find((candidate) => isSame(bin, candidate));
      if (!old) continue;
      keys.set(bin, old.key);
      unclaimed.delete(old);
    }
  }

  const taken = new Set(known.map(({ key }) => key));
  return incoming.map((bin) => {
    let key = keys.get(bin) ?? bin.key;
    for (let n = 2; !keys.has(bin) && taken.has(key); n++) key = `${bin.key}~~${n}`;
    taken.add(key);
    return { ...bin, key };
  });
}
