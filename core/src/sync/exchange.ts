// One round of sync, as the device sees it. The server takes changes only from a device that is up to date,
// so every conflict is settled here, before the changes are sent again.
import { applyChanges, listAddresses } from '../address/household.ts';
import type { Change } from '../address/records.ts';
import { MAX_CHANGES_PER_SYNC, type SyncReply } from '../api/sync.ts';
import { withLocalChanges, type DeviceState } from '../device/state.ts';
import { reconcile } from './conflicts.ts';
import { deletesAddress, enqueue, recordId, type QueuedChange, type SyncState } from './state.ts';
import { findTwins, mergeTwin, renameNamesake } from './twins.ts';

const BATCH_CHARACTERS = 500_000;

/** The start of the outbox: as much as one request carries. */
export function nextBatch({ outbox }: SyncState): QueuedChange[] {
  let characters = 0;
  return outbox.slice(0, MAX_CHANGES_PER_SYNC).filter((queued, index) => {
    characters += JSON.stringify(queued).length;
    return index === 0 || characters <= BATCH_CHARACTERS;
  });
}

/** Our unsent changes, as they stand after theirs. */
function rebase(ours: Change[], theirs: Change[]): Change[] {
  const theirRecords = new Map(theirs.map((change) => [recordId(change), change]));
  const deleted = new Set(theirs.filter(deletesAddress).map(({ addressId }) => addressId));
  return ours
    .filter(({ addressId }) => !deleted.has(addressId))
    .flatMap((change) => {
      const rival = theirRecords.get(recordId(change));
      return rival ? (reconcile(rival, change) ?? []) : change;
    });
}

function withoutTwins(
  state: DeviceState,
  isOnlyHere: (id: string) => boolean,
  isNew: (id: string) => boolean,
): DeviceState {
  const addresses = listAddresses(state.household);
  const twins = findTwins(
    addresses.filter(({ id }) => isOnlyHere(id)),
    addresses.filter(({ id }) => isNew(id)),
  );
  return [...twins].reduce(
    (merged, [own, twin]) => ({
      ...withLocalChanges(merged, mergeTwin(own, twin)),
      activeId: merged.activeId === own.id ? twin.id : merged.activeId,
    }),
    state,
  );
}

/** Of two addresses with one label, the one that this device named gives way. */
const withoutNamesakes = (state: DeviceState, unsent: Change[]): DeviceState =>
  unsent
    .filter(({ table, key }) => table === 'profile' && key === 'label')
    .reduce(
      (next, { addressId }) => withLocalChanges(next, renameNamesake(next.household, addressId)),
      state,
    );

/** Safe to call with edits made since the request left. */
export function applyReply(state: DeviceState, sync: SyncState, reply: SyncReply): DeviceState {
  const outbox = sync.outbox.filter(({ sequence }) => sequence > reply.acknowledged);
  const taken = sync.outbox
    .filter(({ sequence }) => sequence <= reply.acknowledged)
    .map(({ change }) => change);
  const shared = new Set([
    ...sync.sharedIds,
    ...[...taken, ...reply.changes].map(({ addressId }) => addressId),
  ]);
  const notices = new Map(
    [...sync.notices, ...reply.notices].map((notice) => [notice.kind + notice.addressId, notice]),
  );
  const next = {
    ...sync,
    cursor: reply.cursor,
    outbox,
    sharedIds: [...shared],
    notices: [...notices.values()],
  };
  if (reply.changes.length === 0) return { ...state, sync: next };

  const unsent = rebase(
    outbox.map(({ change }) => change),
    reply.changes,
  );
  const rebased = {
    ...state,
    household: applyChanges(state.household, [...reply.changes, ...unsent]),
    // With new numbers, so that a request from before the rebase counts as a repeat if it arrives late.
    sync: enqueue({ ...next, outbox: [] }, unsent),
  };
  const merged = withoutTwins(
    rebased,
    (id) => !shared.has(id),
    (id) => !state.household[id],
  );
  return withoutNamesakes(merged, unsent);
}
