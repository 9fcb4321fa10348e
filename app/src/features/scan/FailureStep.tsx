import type { FileKind } from '@waste/core/api/imports';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { useOffer } from './api';
import { DiscardButton } from './DiscardButton';
import { isPassing, type Fault } from './faults';
import { useOpenScan } from './open-scan';

interface Props {
  fault: Fault;
  kind: FileKind;
  /** Absent once the app has forgotten the files. */
  onRetry?: () => void;
  onChangeFiles: () => void;
  onPickPages?: () => void;
  onKeepReview?: () => void;
}

export function FailureStep({
  fault,
  kind,
  onRetry,
  onChangeFiles,
  onPickPages,
  onKeepReview,
}: Props): ReactNode {
  const t = useT();
  const isOpen = Boolean(useOpenScan());
  const isUnconsumed = useOffer().data?.unused.some(({ priceCents }) => priceCents > 0);
  const retry = isPassing(fault) ? onRetry : undefined;
  const foundNothing = fault === 'no-dates' || fault === 'outside-window';
  const otherPhotos = t(isPassing(fault) ? 'scan.changePhotos' : 'scan.takeAgain');
  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          {retry && <Button label={t('common.retry')} onPress={retry} />}
          <Button
            kind={retry ? 'plain' : 'filled'}
            label={kind === 'pdf' ? t('scan.chooseOtherPdf') : otherPhotos}
            onPress={onChangeFiles}
          />
          {onPickPages && (foundNothing || fault === 'timeout') && (
            <Button kind="plain" label={t('scan.pickPages')} onPress={onPickPages} />
          )}
          {onKeepReview ? (
            <Button kind="plain" label={t('scan.keepReview')} onPress={onKeepReview} />
          ) : (
            isOpen && <DiscardButton />
          )}
        </>
      }
    >
      <Message
        icon={foundNothing ? SearchX : CircleAlert}
        title={t(`scan.faults.${fault}.title`)}
        text={t(`scan.faults.${fault}.text`)}
      >
        {isUnconsumed && !onKeepReview && <Banner tone="success" title={t('scan.notConsumed')} />}
      </Message>
    </Screen>
  );
}
