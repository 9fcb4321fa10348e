// What a device remembers about its account. It is stored with the addresses, in one write.
import { array, mixed, number, object, string, type ObjectSchema } from 'yup';
import type { Change } from '../address/records.ts';
import type { PushNotice } from '../api/sync.ts';

/** `expired`: the server answered 401. `ended`: the resident signed out or deleted the account. */
const SESSION_STATES = ['active', 'expired', 'ended'] as const;
export type SessionState = (typeof SESSION_STATES)[number];

export interface QueuedChange {
  /** Counts up on this device, so that the server knows a change that it gets twice. */
  sequence: number;
  change: Change;
}

/** Outlives a sign-out, so that the next sign-in knows whose data the device holds. */
export interface SyncState {
  accountId: string;
  email: string;
  session: SessionState;
  /** The account's version up to which this device has every change. */
  cursor: number;
  lastSequence: number;
  /** Edits that the server has not acknowledged, oldest first and one per record. */
  outbox: QueuedChange[];
  /** The addresses that the server knows. Any other may turn out to be the twin of one of them. */
  sharedIds: string[];
  /** What the server has told this device, until the resident has seen it. */
  notices: PushNotice[];
}

const count = number().integer().min(0).required();

export const syncStateSchema: ObjectSchema<SyncState> = object({
  accountId: string().required(),
  email: string().defined(),
  session: string().oneOf(SESSION_STATES).required(),
  cursor: count,
  lastSequence: count,
  outbox: array(object({ sequence: count, change: mixed<Change>().required() })).required(),
  sharedIds: array(string().required()).required(),
  notices: array(mixed<PushNotice>().required()).required(),
});

export const recordId = ({ addressId, table, key }: Change): string => `${addressId}/${table}/${key}`;

export const deletesAddress = ({ table, key, value }: Change): boolean =>
  table === 'profile' && key === 'deleted' && value === true;

export function enqueue(sync: SyncState, changes: Change[]): SyncState {
  const added = changes.map((change, index) => ({ sequence: sync.lastSequence + index + 1, change }));
  const all = [...sync.outbox, ...added];
  const latest = new Map(all.map((queued) => [recordId(queued.change), queued]));
  const deleted = new Set(
    all.filter(({ change }) => deletesAddress(change)).map(({ change }) => change.addressId),
  );
  const matters = (queued: QueuedChange): boolean =>
    latest.get(recordId(queued.change)) === queued &&
    (deletesAddress(queued.change) || !deleted.has(queued.change.addressId));
  return { ...sync, lastSequence: sync.lastSequence + changes.length, outbox: all.filter(matters) };
}

/** Every edit on the device passes through here. Without an account nothing is queued. */
export const recordLocalChanges = (sync: SyncState | null, changes: Change[]): SyncState | null =>
  sync && enqueue(sync, changes);

/** Where e-mail reminders go. They go on while a session is expired. */
export const reminderEmail = (sync: SyncState | null): string | null =>
  sync && sync.session !== 'ended' ? sync.email : null;
