import { usePreventRemove } from 'expo-router';
import { confirm } from '@/device/confirm';
import { useT } from '@/store/language';

/** Asks before "back" throws away what the resident has entered. */
export function useLeaveGuard(hasUnsavedWork: boolean): void {
  const t = useT();
  const stopGuarding = usePreventRemove(hasUnsavedWork, async ({ data: { action }, repeat }) => {
    // Saving moves on by replacing the screen.
    const isLeaving = action.type !== 'REPLACE';
    if (isLeaving && !(await confirm(t('review.discard'), t('review.discardYes'), t('common.cancel'))))
      return;
    stopGuarding();
    repeat();
  });
}
