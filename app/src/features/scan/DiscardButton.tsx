import type { ReactNode } from 'react';
import { failureText } from '@/api/client';
import { confirm } from '@/device/confirm';
import { showToast } from '@/device/toast';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { endOpenJob, forgetFiles, isIn, useScan } from './scan';

/** Deleted files cannot be brought back, so it asks where there may be a result to lose. */
export function DiscardButton({ kind = 'plain' }: { kind?: 'plain' | 'danger' }): ReactNode {
  const t = useT();
  const hasNoResult = useScan(({ job }) => isIn(job, 'uploading', 'processing'));
  async function discard(): Promise<void> {
    if (
      !hasNoResult &&
      !(await confirm(t('scan.discardQuestion'), t('review.discardYes'), t('common.cancel')))
    )
      return;
    await endOpenJob().then(forgetFiles, (error: unknown) => showToast(t(failureText(error))));
  }
  return <Button kind={kind} label={t('scan.discard')} onPress={discard} />;
}
