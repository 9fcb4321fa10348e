import { setProfile } from '../address/address-changes.ts';
import { listAddresses, reminderOf } from '../address/household.ts';
import type { Address, Change, Household, ReminderSetting } from '../address/records.ts';
import { remindsBy } from './due.ts';

export const changeReminder = (address: Address, patch: Partial<ReminderSetting>): Change =>
  setProfile(address.id, 'reminder', { ...reminderOf(address), ...patch });

/** Adds e-mail to each address that relies on notifications alone. */
export const fallBackToEmail = (household: Household): Change[] =>
  listAddresses(household)
    .filter((address) => remindsBy(address, 'push') && !remindsBy(address, 'email'))
    .map((address) => changeReminder(address, { channels: ['push', 'email'] }));
