// The same home, entered on two devices, becomes one address.
import { otherLabels, setProfile } from '../address/address-changes.ts';
import { freeLabel } from '../address/forms.ts';
import { changesToCopy, labelOf, listAddresses, reminderOf } from '../address/household.ts';
import type { Address, Change, Household, ReminderSetting } from '../address/records.ts';
import { slug } from '../text/fold.ts';
import { reconcile } from './conflicts.ts';

const compact = (text: string): string => slug(text).replace(/-/g, '');

/** Without a street, only the label tells two homes in one village apart. */
function homeOf(address: Address): string {
  const { postcode = '', city = '', street = '', houseNumber = '' } = address.profile.location ?? {};
  const place = compact(street).replace(/strasse$/, 'str') || compact(labelOf(address));
  return [postcode, compact(city), place, compact(houseNumber)].join('/');
}

/** Pairs each of `ours` with at most one of `theirs`. Of several flats at one house number, namesakes go first. */
export function findTwins(ours: Address[], theirs: Address[]): Map<Address, Address> {
  const twins = new Map<Address, Address>();
  const unpaired = new Set(theirs);
  for (const identify of [(address: Address) => `${homeOf(address)}/${labelOf(address)}`, homeOf]) {
    for (const own of ours.filter((address) => !twins.has(address))) {
      const twin = [...unpaired].find((address) => identify(address) === identify(own));
      if (!twin) continue;
      twins.set(own, twin);
      unpaired.delete(twin);
    }
  }
  return twins;
}

/** A reminder that either device had goes on, by every channel that either had. */
function combineReminders(theirs: ReminderSetting, ours: ReminderSetting): ReminderSetting {
  if (!ours.enabled) return theirs;
  return theirs.enabled
    ? { ...theirs, channels: [...new Set([...theirs.channels, ...ours.channels])] }
    : ours;
}

/** Adds to the account's address what only the device's has, and deletes the device's. */
export function mergeTwin(own: Address, twin: Address): Change[] {
  const additions = changesToCopy(own, twin.id).flatMap((ours) => {
    const records: Record<string, unknown> = twin[ours.table];
    const value = records[ours.key];
    if (value === undefined) return ours;
    if (ours.table === 'sources') return reconcile({ ...ours, value } as Change, ours) ?? [];
    if (ours.table !== 'profile' || ours.key !== 'reminder') return [];
    return setProfile(twin.id, 'reminder', combineReminders(reminderOf(twin), reminderOf(own)));
  });
  return [...additions, setProfile(own.id, 'deleted', true)];
}

/** Numbers the label of an address, if another has it too. */
export function renameNamesake(household: Household, id: string): Change[] {
  const address = listAddresses(household).find((listed) => listed.id === id);
  const label = address && freeLabel(labelOf(address), otherLabels(household, id));
  return label && label !== labelOf(address) ? [setProfile(id, 'label', label)] : [];
}
