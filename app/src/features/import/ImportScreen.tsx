import { useMutation } from '@tanstack/react-query';
import type { Address } from '@waste/core/address/records';
import type { Reading } from '@waste/core/import/reading';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState, type ReactNode } from 'react';
import { queries } from '@/api/queries';
import { fileAt, pickFile, type LocalFile } from '@/device/files';
import { ResumeScan } from '@/features/scan/ResumeScan';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { Banner, OfflineBanner } from '@/ui/Banner';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { fetchLink } from './fetch-link';
import { ImportFlow } from './ImportFlow';
import { LinkForm } from './LinkForm';
import { isPdf, readCalendarFile, refusalOf } from './read-file';

type Origin = { url: string } | { url?: undefined; open: () => Promise<LocalFile | null> };

async function read(origin: Origin): Promise<Reading | null> {
  if (origin.url !== undefined) return fetchLink(origin.url);
  const file = await origin.open();
  return file && readCalendarFile(file);
}

export function ImportScreen({ address, fileUri }: { address: Address; fileUri?: string }): ReactNode {
  const t = useT();
  const online = useOnline();
  const [asksLink, setAsksLink] = useState(false);
  const {
    mutate,
    reset,
    data: reading,
    error,
    variables: origin,
    isPending,
  } = useMutation({ mutationFn: read }, queries);
  const scan = (kind: 'photo' | 'pdf') => () =>
    router.push({ pathname: '/scan', params: { addressId: address.id, kind } });

  useEffect(() => {
    if (!fileUri) return;
    mutate({
      async open() {
        const file = fileAt(fileUri);
        if (!(await isPdf(file))) return file;
        router.replace({ pathname: '/scan', params: { addressId: address.id, kind: 'pdf', file: fileUri } });
        return null;
      },
    });
  }, [address.id, fileUri, mutate]);

  if (reading) return <ImportFlow address={address} reading={reading} url={origin?.url} onRetry={reset} />;
  return (
    <Screen title={t('importing.title')}>
      <ResumeScan />
      {!online && <OfflineBanner text={t('importing.offlineText')} />}
      {error && (
        <Banner
          tone="danger"
          title={t(`importing.refused.${refusalOf(error) ?? (origin?.url ? 'unreachable' : 'unreadable')}`)}
          text={t('importing.nothingChanged')}
        />
      )}
      <Group>
        <Row
          icon={CalendarDays}
          title={t('importing.icsFile')}
          detail={t('importing.icsFileText')}
          onPress={() => mutate({ open: pickFile })}
        />
        <Row
          icon={Link}
          title={t('importing.link')}
          detail={t('importing.linkText')}
          disabled={!online}
          aria-expanded={asksLink}
          onPress={() => setAsksLink(!asksLink)}
        />
      </Group>
      {asksLink && <LinkForm busy={isPending} onSubmit={(url) => mutate({ url })} />}
      <Group>
        <Row
          icon={Camera}
          title={t('importing.photo')}
          detail={t('importing.photoText')}
          disabled={!online}
          onPress={scan('photo')}
        />
        <Row
          icon={FileText}
          title={t('importing.pdf')}
          detail={t('importing.pdfText')}
          disabled={!online}
          onPress={scan('pdf')}
        />
      </Group>
      <Group>
        <Row
          icon={Pencil}
          title={t('importing.byHand')}
          detail={t('importing.byHandText')}
          onPress={() => router.push(`/address/${address.id}/add-date`)}
        />
      </Group>
    </Screen>
  );
}
