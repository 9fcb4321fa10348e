import type { ImportJob } from '@waste/core/api/imports';
import type { Translator } from '@waste/core/texts/translate';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { Banner, OfflineBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';
import { goHome } from '@/ui/WithAddress';
import { DiscardButton } from './DiscardButton';

function Progress({ title, text }: { title: string; text: string }): ReactNode {
  const { accent } = useTheme();
  return (
    <View role="status" aria-live="polite" style={{ flexGrow: 1 }}>
      <Message
        picture={<ActivityIndicator aria-hidden size="large" color={accent} />}
        title={title}
        text={text}
      />
    </View>
  );
}

export function UploadStep({ sent, total }: { sent: number; total: number }): ReactNode {
  const t = useT();
  const title =
    total > 1 && sent < total ? t('scan.uploadingPhoto', { number: sent + 1, total }) : t('scan.uploading');
  return (
    <Screen title={t('scan.title')}>
      <Progress title={title} text={t('scan.keepOpen')} />
    </Screen>
  );
}

function progressText(job: ImportJob | null, t: Translator): string {
  if (!job) return t('common.loading');
  if (!job.progress) return t('scan.waiting');
  const total = job.progress.total ?? job.request?.files ?? 1;
  const number = job.progress.done + 1;
  return total > 1 && number <= total ? t('scan.readingPage', { number, total }) : t('scan.reading');
}

export function ReadingStep({
  job,
  isUnreachable,
}: {
  job: ImportJob | null;
  isUnreachable: boolean;
}): ReactNode {
  const t = useT();
  const online = useOnline();
  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          <Button kind="tinted" label={t('scan.later')} onPress={goHome} />
          <DiscardButton />
        </>
      }
    >
      {!online && <OfflineBanner />}
      {online && isUnreachable && <Banner tone="warning" title={t('scan.faults.unreachable.title')} />}
      <Progress title={progressText(job, t)} text={t('scan.mayLeave')} />
    </Screen>
  );
}
