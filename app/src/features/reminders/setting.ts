import type { ReminderSetting } from '@waste/core/address/records';
import { changeReminder } from '@waste/core/reminders/changes';
import { edit } from '@/store/edit';
import { useStore } from '@/store/store';
import { reminderOf } from '@waste/core/address/household';
import { askToRing } from './phone';

type Patch = Partial<ReminderSetting>;

/** Pass a function if the change depends on the setting, so that two quick taps both count. */
export const saveReminder = (
  addressId: string,
  patch: Patch | ((setting: ReminderSetting) => Patch),
): Promise<boolean> =>
  edit(({ [addressId]: address }) =>
    address
      ? [changeReminder(address, typeof patch === 'function' ? patch(reminderOf(address)) : patch)]
      : [],
  );

/**
 * Asks for the permission, then turns reminders on whatever the answer, so that they ring once it is given.
 * "denied" and "web" say that this device will not ring; "failed" has been shown already.
 */
export async function turnOnReminders(addressId: string): Promise<'on' | 'denied' | 'web' | 'failed'> {
  const address = useStore.getState().state.household[addressId];
  const outcome = address && reminderOf(address).channels.includes('push') ? await askToRing() : 'on';
  return (await saveReminder(addressId, { enabled: true })) ? outcome : 'failed';
}
