import { liveRecords } from '../address/household.ts';
import type { Address, BinLook, SourcePickup, Sources } from '../address/records.ts';
import { CATEGORIES } from '../bins/category.ts';
import { collectionKey } from '../calendar/calendar.ts';
import { byDate, type Day } from '../days/day.ts';
import { holidayOn, type Holiday } from '../holidays/holidays.ts';
import { datesOfRule } from './repeat-rule.ts';

export type Origin = keyof Sources | 'manual' | 'rule';

export interface ScheduleBin extends BinLook {
  key: string;
  used: boolean;
  /** The resident has not said yet whether they have it. It counts as used until then. */
  isNew: boolean;
}

export interface ScheduledCollection extends SourcePickup {
  /** Stays the same when the resident moves the date or renames the bin. */
  key: string;
  bin: ScheduleBin;
  origin: Origin;
  ruleId?: string;
  /** The source's day, where the resident chose another. */
  editedFrom?: Day;
  /** Set where nobody has moved a collection that falls on a public holiday. */
  holiday?: Holiday;
}

export interface Schedule {
  bins: ScheduleBin[];
  /** Of the used bins, by date. */
  collections: ScheduledCollection[];
  /** Of all bins, by date. */
  offered: ScheduledCollection[];
}

/** Where two sources list the same collection, the earlier one here speaks for it. */
export const SOURCE_KINDS = ['provider', 'link', 'import'] as const;

const byKind = (a: BinLook, b: BinLook): number =>
  CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
  (a.name < b.name ? -1 : Number(a.name > b.name));

function binsOf(address: Address): Map<string, ScheduleBin> {
  const fromSources = SOURCE_KINDS.flatMap((kind) => address.sources[kind]?.bins ?? []).reverse();
  const looks = [
    ...fromSources.map((bin): [string, BinLook] => [bin.key, bin]),
    ...liveRecords(address.binLooks),
  ];
  return new Map(
    looks.map(([key, { name, category, colour }]) => {
      const answer = address.binUse[key];
      return [key, { key, name, category, colour, used: answer ?? true, isNew: answer == null }];
    }),
  );
}

function derive(address: Address): Schedule {
  const bins = binsOf(address);
  const state = address.profile.location?.state ?? null;
  const found = new Map<string, ScheduledCollection>();

  function add(binKey: string, pickup: SourcePickup, origin: Origin, ruleId?: string): void {
    const key = collectionKey(binKey, pickup);
    const bin = bins.get(binKey);
    const edit = address.edits[key];
    if (!bin || (edit && 'removed' in edit)) return;
    const collection: ScheduledCollection = edit
      ? {
          date: edit.movedTo,
          time: pickup.time,
          place: pickup.place,
          note: pickup.note,
          editedFrom: pickup.date,
          key,
          bin,
          origin,
          ruleId,
        }
      : { ...pickup, key, bin, origin, ruleId };
    if (!edit && !pickup.shiftedFrom) collection.holiday = holidayOn(pickup.date, state);
    // A date moved onto one that exists already is one collection, not two.
    const slot = edit ? collectionKey(binKey, collection) : key;
    const earlier = found.get(slot);
    if (!earlier || earlier.unconfirmed) found.set(slot, collection);
  }

  for (const kind of SOURCE_KINDS) {
    for (const { key, pickups } of address.sources[kind]?.bins ?? []) {
      for (const pickup of pickups) add(key, pickup, kind);
    }
  }
  for (const [, { binKey, ...pickup }] of liveRecords(address.manualDates)) add(binKey, pickup, 'manual');
  for (const [id, rule] of liveRecords(address.rules)) {
    for (const date of datesOfRule(rule)) add(rule.binKey, { date }, 'rule', id);
  }

  const offered = [...found.values()].sort((a, b) => byDate(a, b) || byKind(a.bin, b.bin));
  return {
    bins: [...bins.values()].sort(byKind),
    offered,
    collections: offered.filter(({ bin }) => bin.used),
  };
}

const derived = new WeakMap<Address, Schedule>();

/** What the sources said, with the resident's records laid over it. Every output starts here. */
export function scheduleOf(address: Address): Schedule {
  const schedule = derived.get(address) ?? derive(address);
  derived.set(address, schedule);
  return schedule;
}

export interface CollectionDay {
  date: Day;
  collections: ScheduledCollection[];
}

/** The days with collections, starting at `from`. */
export function collectionDays(collections: ScheduledCollection[], from: Day = ''): CollectionDay[] {
  const days: CollectionDay[] = [];
  for (const collection of collections) {
    if (collection.date < from) continue;
    const last = days[days.length - 1];
    if (last?.date === collection.date) last.collections.push(collection);
    else days.push({ date: collection.date, collections: [collection] });
  }
  return days;
}
