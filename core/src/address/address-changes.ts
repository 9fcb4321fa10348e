import { labelOf, listAddresses } from './household.ts';
import type { Change, Household, Location, Profile } from './records.ts';

export const setProfile = <K extends keyof Profile>(addressId: string, key: K, value: Profile[K]): Change =>
  ({ addressId, table: 'profile', key, value }) as Change;

/** The labels that `addressId` may not take. */
export const otherLabels = (household: Household, addressId?: string): string[] =>
  listAddresses(household)
    .filter(({ id }) => id !== addressId)
    .map(labelOf);

export const placeLast = (household: Household, addressId: string): Change =>
  setProfile(
    addressId,
    'position',
    Math.max(-1, ...listAddresses(household).map(({ profile }) => profile.position ?? 0)) + 1,
  );

/** Moves an address up (-1) or down (1) the list. */
export function moveAddress(household: Household, addressId: string, step: -1 | 1): Change[] {
  const ids = listAddresses(household).map(({ id }) => id);
  const from = ids.indexOf(addressId);
  if (from < 0) return [];
  ids.splice(Math.max(0, from + step), 0, ...ids.splice(from, 1));
  return ids.map((id, position) => setProfile(id, 'position', position));
}

/** "Musterweg 3, 50667 Köln" */
export const formatLocation = ({ street, houseNumber, postcode, city }: Location): string =>
  [`${street} ${houseNumber}`.trim(), `${postcode} ${city}`.trim()].filter(Boolean).join(', ');
