import type { Address, Change, Household, ReminderSetting } from './records.ts';

export const DEFAULT_REMINDER: ReminderSetting = {
  enabled: false,
  time: '18:00',
  channels: ['push'],
  mutedBins: [],
  morningTime: null,
  pause: null,
};

export const emptyAddress = (id: string): Address => ({
  id,
  profile: {},
  sources: {},
  binUse: {},
  binLooks: {},
  manualDates: {},
  rules: {},
  edits: {},
  done: {},
  notices: {},
});

function applyChange(address: Address, { table, key, value }: Change): Address {
  if (address.profile.deleted) return address;
  const base = table === 'profile' && key === 'deleted' && value ? emptyAddress(address.id) : address;
  return { ...base, [table]: { ...base[table], [key]: value } };
}

/** Untouched addresses keep their identity, so whatever was derived from them stays valid. */
export function applyChanges(household: Household, changes: Change[]): Household {
  const next = { ...household };
  for (const change of changes) {
    next[change.addressId] = applyChange(next[change.addressId] ?? emptyAddress(change.addressId), change);
  }
  return next;
}

/** The changes that take `changes` back. */
export const undoOf = (address: Address, changes: Change[]): Change[] =>
  changes.map((change) => {
    const table: Record<string, unknown> = address[change.table];
    return { ...change, value: table[change.key] ?? null } as Change;
  });

/** A table's records without the tombstones. */
export const liveRecords = <V>(table: { [key: string]: V | null | undefined }): [string, V][] =>
  Object.entries(table).filter((record): record is [string, V] => record[1] != null);

/** The changes that build a copy of an address under `addressId`. */
export const changesToCopy = ({ id, ...tables }: Address, addressId: string): Change[] =>
  Object.entries(tables).flatMap(([table, records]) =>
    liveRecords<unknown>(records).map(([key, value]) => ({ addressId, table, key, value }) as Change),
  );

/** The addresses that exist, in the resident's order. */
export const listAddresses = (household: Household): Address[] =>
  Object.values(household)
    .filter(({ profile }) => profile.label && !profile.deleted)
    .sort((a, b) => (a.profile.position ?? 0) - (b.profile.position ?? 0) || (a.id < b.id ? -1 : 1));

export const labelOf = (address: Address): string => address.profile.label ?? '';
export const reminderOf = (address: Address): ReminderSetting => address.profile.reminder ?? DEFAULT_REMINDER;
