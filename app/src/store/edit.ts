// Saving for screens: a failure is shown, and the result says whether to go on.
import { undoOf } from '@waste/core/address/household';
import type { Address, Change } from '@waste/core/address/records';
import type { DeviceState } from '@waste/core/device/state';
import { showToast } from '@/device/toast';
import { currentT } from './language';
import { applyEdit, updateState, type Changes } from './store';

export const shownIfFailed = (saving: Promise<unknown>): Promise<boolean> =>
  saving.then(
    () => true,
    () => {
      showToast(currentT()('common.saveFailed'));
      return false;
    },
  );

export const edit = (changes: Changes): Promise<boolean> => shownIfFailed(applyEdit(changes));

export const setPreferences = (
  preferences: Partial<Pick<DeviceState, 'activeId' | 'language' | 'onboarded'>>,
): Promise<boolean> => shownIfFailed(updateState((state) => ({ ...state, ...preferences })));

export function offerUndo(message: string, undo: Changes): void {
  showToast(message, { label: currentT()('common.undo'), onPress: () => void edit(undo) });
}

export async function editWithUndo(address: Address, changes: Change[], message: string): Promise<boolean> {
  const saved = await edit(changes);
  if (saved) offerUndo(message, undoOf(address, changes));
  return saved;
}
