// The resident's edits. None touches what a source said, so no refresh or import undoes one.
import { liveRecords } from '../address/household.ts';
import type { Address, BinLook, Change, RepeatRule } from '../address/records.ts';
import { collectionKey, type Pickup } from '../calendar/calendar.ts';
import type { Day } from '../days/day.ts';
import type { ScheduledCollection } from './schedule.ts';

export const chooseBins = (addressId: string, answers: Record<string, boolean>): Change[] =>
  Object.entries(answers).map(([key, value]) => ({ addressId, table: 'binUse', key, value }));

export const setBinLook = (addressId: string, key: string, { name, category, colour }: BinLook): Change[] => [
  { addressId, table: 'binLooks', key, value: { name, category, colour } },
];

export function moveCollection(
  addressId: string,
  { key, date, editedFrom }: ScheduledCollection,
  to: Day,
): Change[] {
  const isOriginal = to === (editedFrom ?? date);
  return [{ addressId, table: 'edits', key, value: isOriginal ? null : { movedTo: to } }];
}

export const removeCollection = (addressId: string, { key }: ScheduledCollection): Change[] => [
  { addressId, table: 'edits', key, value: { removed: true } },
];

export function addDate(address: Address, binKey: string, pickup: Pickup): Change[] {
  const addressId = address.id;
  const manual = (date: Pickup): Change => ({
    addressId,
    table: 'manualDates',
    key: collectionKey(binKey, date),
    value: { ...date, binKey },
  });
  const key = collectionKey(binKey, pickup);
  const edit = address.edits[key];
  if (!edit) return [manual(pickup)];
  // The edit would move or hide the new date too, so a date that was moved away from this day becomes one of its own.
  const movedAway = 'movedTo' in edit ? [manual({ date: edit.movedTo })] : [];
  return [manual(pickup), ...movedAway, { addressId, table: 'edits', key, value: null }];
}

export const setRule = (addressId: string, ruleId: string, rule: RepeatRule | null): Change[] => [
  { addressId, table: 'rules', key: ruleId, value: rule },
];

/** "It's out", for every bin of that day. */
export const setDone = (addressId: string, day: Day, done: boolean): Change[] => [
  { addressId, table: 'done', key: day, value: done || null },
];

/** Dismisses all notices, or takes back all moves and deletions. */
export const clearTable = (address: Address, table: 'notices' | 'edits'): Change[] =>
  liveRecords<unknown>(address[table]).map(([key]) => ({ addressId: address.id, table, key, value: null }));
