// Everything a device keeps about its addresses, as one document. The format is in docs/storage.md.
import { boolean, mixed, number, object, string } from 'yup';
import { applyChanges, listAddresses } from '../address/household.ts';
import type { Address, Change, Household } from '../address/records.ts';
import { isAddress, isChange } from '../address/schema.ts';
import { recordLocalChanges, syncStateSchema, type SyncState } from '../sync/state.ts';
import { LANGUAGES, type Language } from '../texts/bilingual.ts';

const FORMAT_VERSION = 1;

export interface DeviceState {
  version: typeof FORMAT_VERSION;
  household: Household;
  activeId: string | null;
  /** Null follows the device. */
  language: Language | null;
  onboarded: boolean;
  sync: SyncState | null;
}

export const FIRST_STATE: DeviceState = {
  version: FORMAT_VERSION,
  household: {},
  activeId: null,
  language: null,
  onboarded: false,
  sync: null,
};

const stateSchema = object({
  version: number().defined().oneOf([FORMAT_VERSION]),
  household: object()
    .defined()
    .test((household) =>
      Object.entries(household).every(([id, address]) => isAddress(address) && address.id === id),
    ),
  activeId: string().defined().nullable(),
  language: mixed().defined().oneOf(LANGUAGES).nullable(),
  onboarded: boolean().defined(),
  sync: syncStateSchema.nullable(),
});

/** Throws for a damaged document or one from a later release. The caller must then leave it as it is. */
export function parseState(stored: string | null): DeviceState {
  return stored === null
    ? FIRST_STATE
    : (stateSchema.validateSync(JSON.parse(stored), { strict: true }) as DeviceState);
}

/** Throws for a change that could not be read back. */
export function withLocalChanges(state: DeviceState, changes: Change[]): DeviceState {
  if (changes.length === 0) return state;
  if (!changes.every(isChange)) throw new Error('A change does not fit the storage format.');
  return {
    ...state,
    household: applyChanges(state.household, changes),
    sync: recordLocalChanges(state.sync, changes),
  };
}

/** The chosen address, or the first if that one is gone. */
export function activeAddress({
  household,
  activeId,
}: Pick<DeviceState, 'household' | 'activeId'>): Address | undefined {
  const addresses = listAddresses(household);
  return addresses.find(({ id }) => id === activeId) ?? addresses[0];
}
