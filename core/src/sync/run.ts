import type { SyncReply, SyncRequest } from '../api/sync.ts';
import type { DeviceState } from '../device/state.ts';
import { applyReply, nextBatch } from './exchange.ts';
import { offerEverything, withSession } from './membership.ts';
import type { SyncState } from './state.ts';

const FIRST_RETRY_MS = 2_000;
const LAST_RETRY_MS = 300_000;

/** The refusals that a device settles by itself. */
export type SyncRefusal = 'signed-out' | 'server-behind';

export interface SyncPorts {
  read: () => DeviceState;
  /** Stores the result in one write. */
  update: (change: (state: DeviceState) => DeviceState) => Promise<void>;
  /** Throws when the server cannot be reached, or for any other refusal. */
  send: (request: Omit<SyncRequest, 'language'>) => Promise<SyncReply | SyncRefusal>;
}

function settle(state: DeviceState, asked: SyncState, answer: SyncReply | SyncRefusal): DeviceState {
  const { sync } = state;
  // Meanwhile the resident may have signed out, or another tab may have got further.
  if (sync?.session !== 'active' || sync.accountId !== asked.accountId || sync.cursor !== asked.cursor)
    return state;
  if (answer === 'signed-out') return withSession(state, 'expired');
  if (answer === 'server-behind') return offerEverything(state, sync);
  const isNews =
    answer.cursor !== sync.cursor || (sync.outbox[0]?.sequence ?? Infinity) <= answer.acknowledged;
  return isNews ? applyReply(state, sync, answer) : state;
}

/** Exchanges changes until the outbox is empty. It can be cut off at any point and run again. */
export async function runSync({ read, update, send }: SyncPorts): Promise<void> {
  for (let { sync } = read(); sync?.session === 'active'; { sync } = read()) {
    const asked = sync;
    const answer = await send({ cursor: asked.cursor, outbox: nextBatch(asked) });
    await update((state) => settle(state, asked, answer));
    if (typeof answer !== 'string' && read().sync?.outbox.length === 0) return;
  }
}

/** Doubles with each failure. `random` is between 0 and 1, and keeps devices from returning all at once. */
export const retryDelay = (failures: number, random: number): number =>
  Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + random / 2);
