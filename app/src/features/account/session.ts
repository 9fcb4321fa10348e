import type { SignedIn } from '@waste/core/api/account';
import { joinAccount, withoutAddresses, withSession } from '@waste/core/sync/membership';
import type { SyncState } from '@waste/core/sync/state';
import { ApiFailure, callApi } from '@/api/client';
import { updateState, useStore } from '@/store/store';
import { readToken, removeToken, storeToken } from './token-store';

export const useSync = (): SyncState | null => useStore(({ state }) => state.sync);

/** The token is stored with its account's id, so that one account's changes can never leave under another's. */
async function tokenOf(accountId: string | undefined): Promise<string | undefined> {
  const [owner, token] = (await readToken())?.split(' ') ?? [];
  return owner === accountId ? token : undefined;
}

export const isSignedOut = (error: unknown): boolean => error instanceof ApiFailure && error.status === 401;

/** `callApi` for the account on this device. A 401 brings up the sign-in prompt and touches no data. */
export async function callAsUser<Answer>(...[path, options]: Parameters<typeof callApi>): Promise<Answer> {
  const accountId = useStore.getState().state.sync?.accountId;
  const token = await tokenOf(accountId);
  try {
    return await callApi<Answer>(path, { ...options, token });
  } catch (error) {
    if (isSignedOut(error) && token === (await tokenOf(accountId))) {
      await updateState((state) =>
        state.sync?.session === 'active' ? withSession(state, 'expired') : state,
      );
    }
    throw error;
  }
}

export async function startSession({ token, ...account }: SignedIn, keepAddresses: boolean): Promise<void> {
  await storeToken(`${account.accountId} ${token}`);
  await updateState((state) => joinAccount(keepAddresses ? state : withoutAddresses(state), account));
}

async function endSession(): Promise<void> {
  await updateState((state) => withSession(state, 'ended'));
  await removeToken();
}

/** Works offline too. The server's half of the session then runs out unused. */
export async function signOut(): Promise<void> {
  const token = await tokenOf(useStore.getState().state.sync?.accountId);
  await endSession();
  callApi('sign-out', { method: 'POST', token }).catch(() => {});
}

export async function deleteAccount(): Promise<void> {
  await callAsUser('account', { method: 'DELETE' });
  await endSession();
}
