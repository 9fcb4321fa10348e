// A device joining and leaving an account.
import { changesToCopy, listAddresses } from '../address/household.ts';
import type { Address, Change } from '../address/records.ts';
import type { Account } from '../api/account.ts';
import type { DeviceState } from '../device/state.ts';
import { enqueue, type SessionState, type SyncState } from './state.ts';

/** Whether signing in would hand `account` the addresses of whoever was signed in before. Then the app asks first. */
export const holdsAnothersData = ({ sync, household }: DeviceState, { accountId }: Account): boolean =>
  sync !== null && sync.accountId !== accountId && listAddresses(household).length > 0;

const freshLink = ({ accountId, email }: Account, lastSequence: number): SyncState => ({
  accountId,
  email,
  session: 'active',
  cursor: 0,
  lastSequence,
  outbox: [],
  sharedIds: [],
  notices: [],
});

/** The same account goes on where it stopped. Another gets every address on the device. */
export function joinAccount(state: DeviceState, account: Account): DeviceState {
  if (state.sync?.accountId === account.accountId) return withSession(state, 'active');
  const addresses = listAddresses(state.household);
  const copies = addresses.flatMap((address) => changesToCopy(address, address.id));
  return {
    ...state,
    // What was deleted under another account says nothing about this one.
    household: Object.fromEntries(addresses.map((address) => [address.id, address])),
    sync: enqueue(freshLink(account, 0), copies),
  };
}

const everyRecord = ({ id, ...tables }: Address): Change[] =>
  Object.entries(tables).flatMap(([table, records]) =>
    Object.entries(records).map(([key, value]) => ({ addressId: id, table, key, value }) as Change),
  );

/** For a server that was restored from a backup: it gets everything again, deletions too. */
export const offerEverything = (state: DeviceState, sync: SyncState): DeviceState => ({
  ...state,
  sync: enqueue(freshLink(sync, sync.lastSequence), Object.values(state.household).flatMap(everyRecord)),
});

export const withSession = (state: DeviceState, session: SessionState): DeviceState => ({
  ...state,
  sync: state.sync && { ...state.sync, session, email: session === 'ended' ? '' : state.sync.email },
});

/** Takes the addresses off the device without deleting them from their account. */
export const withoutAddresses = (state: DeviceState): DeviceState => ({
  ...state,
  household: {},
  activeId: null,
  sync: null,
});
