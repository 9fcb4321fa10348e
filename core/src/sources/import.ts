import type { Address, Change, SourceBin, SourcePickup } from '../address/records.ts';
import type { Calendar } from '../calendar/calendar.ts';
import type { Instant } from '../days/berlin.ts';
import { byDate, isWithin, type Day } from '../days/day.ts';
import { recogniseBins } from './recognise-bins.ts';
import { rangeOf, replacePickups } from './replace-pickups.ts';

export interface ImportedDate {
  bin: SourceBin;
  date: Day;
}

export interface ImportPlan {
  changes: Change[];
  added: ImportedDate[];
  /** Dates of an earlier import that this calendar no longer has. */
  removed: ImportedDate[];
}

/** A calendar replaces earlier imports within its own range and bins, and leaves the rest. */
export function planImport(address: Address, calendar: Calendar, now: Instant): ImportPlan {
  const known = address.sources.import?.bins ?? [];
  const incoming = recogniseBins(calendar, known);
  const range = rangeOf(incoming);
  const merged = incoming.map((bin) => {
    const old = known.find(({ key }) => key === bin.key);
    const { pickups, added, removed } = replacePickups(old?.pickups ?? [], bin.pickups, (day) =>
      isWithin(day, range),
    );
    const ofBin = ({ date }: SourcePickup): ImportedDate => ({ bin, date });
    return { bin: { ...bin, pickups }, added: added.map(ofBin), removed: removed.map(ofBin) };
  });
  const untouched = known.filter(({ key }) => !incoming.some((bin) => bin.key === key));
  const value = { bins: [...untouched, ...merged.map(({ bin }) => bin)], updatedAt: now };
  return {
    changes: [{ addressId: address.id, table: 'sources', key: 'import', value }],
    added: merged.flatMap(({ added }) => added).sort(byDate),
    removed: merged.flatMap(({ removed }) => removed).sort(byDate),
  };
}
