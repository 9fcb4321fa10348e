import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { confirm } from '@/device/confirm';
import { useT } from '@/store/language';

/** Asks before "back" throws away what the resident has entered. */
export function useLeaveGuard(hasUnsavedWork: boolean): void {
  const t = useT();
  const [allowed, allow] = useState<{ repeat: () => void }>();
  usePreventRemove(hasUnsavedWork && !allowed, async ({ data: { action }, repeat }) => {
    // Saving moves on by replacing the screen.
    const isSaved = action.type === 'REPLACE';
    if (isSaved || (await confirm(t('review.discard'), t('review.discardYes'), t('common.cancel'))))
      allow({ repeat });
  });
  useEffect(() => allowed?.repeat(), [allowed]);
}
