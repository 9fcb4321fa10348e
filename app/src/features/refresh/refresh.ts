import { emptyAddress, listAddresses } from '@waste/core/address/household';
import type { Address, Change, LinkSource, ProviderSource } from '@waste/core/address/records';
import { MINUTE_MS } from '@waste/core/days/berlin';
import { isRefreshDue, linkChanges, providerChanges } from '@waste/core/sources/refresh';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { resolveAddress } from '@/api/lookup';
import { now } from '@/device/clock';
import { useOnline } from '@/store/online';
import { applyEdit, useStore } from '@/store/store';
import { currentDay } from '@/store/today';

const RETRY_AFTER_MS = 5 * MINUTE_MS;

/** By address id: its provider answers, but no longer with this address. */
export const useLostAddresses = create<Record<string, boolean>>(() => ({}));

const lastTried = new Map<string, number>();

/** Merges into the address as it is now: it may have been edited, or lost this source, while the request ran. */
async function merge(addressId: string, changesFor: (latest: Address) => Change[]): Promise<boolean> {
  let changes: Change[] = [];
  await applyEdit((household) => (changes = changesFor(household[addressId] ?? emptyAddress(addressId))));
  return changes.length > 0;
}

async function refreshProvider(addressId: string, { query }: ProviderSource): Promise<boolean> {
  const result = await resolveAddress(query);
  useLostAddresses.setState({ [addressId]: result.status !== 'found' && result.status !== 'unavailable' });
  if (result.status !== 'found') return false;
  return merge(addressId, (latest) =>
    JSON.stringify(latest.sources.provider?.query) === JSON.stringify(query)
      ? providerChanges(latest, query, result, currentDay())
      : [],
  );
}

async function refreshLink(addressId: string, link: LinkSource): Promise<boolean> {
  const calendar = await (await import('@/features/import/fetch-link')).fetchLinkAgain(link);
  return merge(addressId, (latest) =>
    calendar && latest.sources.link?.url === link.url ? linkChanges(latest, link, calendar, now()) : [],
  );
}

/** Whether all of the address's sources answered with dates. A failure changes nothing. */
export async function refreshAddress({ id, sources: { provider, link } }: Address): Promise<boolean> {
  lastTried.set(id, now());
  const results = await Promise.allSettled([
    !provider || refreshProvider(id, provider),
    !link || refreshLink(id, link),
  ]);
  return results.every((result) => result.status === 'fulfilled' && result.value);
}

const isDue = ({ id, sources: { provider, link } }: Address): boolean =>
  Math.abs(now() - (lastTried.get(id) ?? 0)) >= RETRY_AFTER_MS &&
  [provider, link].some((source) => source && isRefreshDue(source, now()));

/** Refreshes each loaded address that is due. What moved is then in its `notices`. */
export async function refreshSources(): Promise<void> {
  if (!useOnline.getState()) return;
  await Promise.all(listAddresses(useStore.getState().state.household).filter(isDue).map(refreshAddress));
}

/** Now, on every return to the app and when the network is back. Returns what stops it. */
export function keepSourcesFresh(): () => void {
  void refreshSources();
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void refreshSources(),
  );
  const stopWatching = useOnline.subscribe(() => void refreshSources());
  return () => {
    foreground.remove();
    stopWatching();
  };
}
