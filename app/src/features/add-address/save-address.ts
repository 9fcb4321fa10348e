import { otherLabels, placeLast, setProfile } from '@waste/core/address/address-changes';
import { freeLabel } from '@waste/core/address/forms';
import { emptyAddress } from '@waste/core/address/household';
import type { Address, Change, Household, Location } from '@waste/core/address/records';
import type { AddressQuery, Found, Place } from '@waste/core/api/lookup';
import { providerChanges } from '@waste/core/sources/refresh';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useLostAddresses } from '@/features/refresh/refresh';
import { edit, setPreferences } from '@/store/edit';
import { currentT } from '@/store/language';
import { currentDay } from '@/store/today';
import { locationOf } from './address-form';

function firstRecords(household: Household, id: string, { street, city, postcode }: Location): Change[] {
  const taken = otherLabels(household);
  const label = taken.length === 0 ? currentT()('setUp.firstLabel') : street || city || postcode;
  return [setProfile(id, 'label', freeLabel(label, taken)), placeLast(household, id)];
}

/** Saves at once, before any further question, so that leaving midway loses nothing. */
async function save(
  existing: Address | undefined,
  location: Location,
  more: (address: Address) => Change[],
): Promise<string | null> {
  const id = existing?.id ?? randomUUID();
  const saved = await edit((household) => [
    ...(existing ? [] : firstRecords(household, id, location)),
    setProfile(id, 'location', location),
    ...more(household[id] ?? emptyAddress(id)),
  ]);
  return saved && (await setPreferences({ activeId: id, onboarded: true })) ? id : null;
}

export async function saveFound(
  existing: Address | undefined,
  query: AddressQuery,
  found: Found,
): Promise<void> {
  const location = locationOf(query, { ...found, name: found.city });
  // The address is resolved anew, and none of the earlier answer's dates may be taken for its own.
  const id = await save(existing, location, (address) => [
    ...providerChanges({ ...address, sources: {} }, query, found, currentDay()),
    setProfile(address.id, 'awaitsProvider', false),
  ]);
  if (!id) return;
  useLostAddresses.setState({ [id]: false });
  router.replace({ pathname: '/address/[id]/set-up', params: { id, ...(!existing && { ask: 'label' }) } });
}

export async function saveForImport(
  existing: Address | undefined,
  query: AddressQuery,
  place: Place | undefined,
  file?: string,
): Promise<void> {
  const id =
    existing?.id ??
    (await save(undefined, locationOf(query, place), (address) => [
      setProfile(address.id, 'awaitsProvider', !place?.supported),
    ]));
  if (id) router.replace({ pathname: '/import', params: { address: id, ...(file && { file }) } });
}
