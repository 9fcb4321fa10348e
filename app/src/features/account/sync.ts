// When the device syncs. What a sync does is in core.
import type { SyncReply } from '@waste/core/api/sync';
import { MINUTE_MS } from '@waste/core/days/berlin';
import { retryDelay, runSync, type SyncPorts } from '@waste/core/sync/run';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { ApiFailure } from '@/api/client';
import { currentT } from '@/store/language';
import { useOnline } from '@/store/online';
import { updateState, useStore } from '@/store/store';
import { callAsUser, isSignedOut } from './session';

const AFTER_EDIT_MS = 300;

/** Why the last sync failed, if it did. */
export const useSyncTrouble = create<'unreachable' | 'full' | null>(() => null);

const ports: SyncPorts = {
  read: () => useStore.getState().state,
  update: updateState,
  send: (request) =>
    callAsUser<SyncReply>('sync', { body: { ...request, language: currentT().language } }).catch(
      (error: unknown) => {
        if (isSignedOut(error)) return 'signed-out';
        if (error instanceof ApiFailure && error.code === 'server-behind') return error.code;
        throw error;
      },
    ),
};

let failures = 0;
let timer: ReturnType<typeof setTimeout> | undefined;
let latest = Promise.resolve();

function syncIn(delayMs: number): void {
  clearTimeout(timer);
  if (ports.read().sync?.session === 'active') timer = setTimeout(() => void syncNow(), delayMs);
}

async function attempt(): Promise<void> {
  try {
    await runSync(ports);
    failures = 0;
    useSyncTrouble.setState(null, true);
    if (AppState.currentState === 'active') syncIn(MINUTE_MS);
  } catch (error) {
    useSyncTrouble.setState(
      error instanceof ApiFailure && error.status === 413 ? 'full' : 'unreachable',
      true,
    );
    syncIn(retryDelay(++failures, Math.random()));
  }
}

/** Never rejects, and does nothing without a session. Also for background tasks, once the state is loaded. */
export const syncNow = (): Promise<void> => (latest = latest.then(attempt));

/** Call once. It also notices the state being loaded later. */
export function startSync(): void {
  useStore.subscribe(({ state }, { state: before }) => {
    const hasNews =
      state.sync?.lastSequence !== before.sync?.lastSequence ||
      state.sync?.session !== before.sync?.session ||
      state.sync?.accountId !== before.sync?.accountId ||
      state.language !== before.language;
    if (hasNews) syncIn(AFTER_EDIT_MS);
  });
  useOnline.subscribe((online) => online && syncIn(0));
  // Also on leaving: an edit must not wait for a timer that the system has stopped.
  AppState.addEventListener('change', () => void syncNow());
  syncIn(0);
}
