import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddress } from '@/store/addresses';
import { useT } from '@/store/language';
import { Loading } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { NotFound } from '@/ui/WithAddress';
import { DiscardButton } from './DiscardButton';
import { useOpenScan } from './open-scan';
import { ResumeScan } from './ResumeScan';
import { ScanFlow } from './ScanFlow';

/** `/scan?addressId=…&kind=photo|pdf`, with `file` for a PDF that another app has handed over. */
export function ScanRoute(): ReactNode {
  const t = useT();
  const params = useLocalSearchParams<{ addressId: string; kind: string; file?: string }>();
  const kind = params.kind === 'pdf' ? 'pdf' : 'photo';
  const address = useAddress(params.addressId);
  const open = useOpenScan();
  const openAddress = useAddress(open?.addressId);

  if (!address) return <NotFound />;
  if (open === undefined) {
    return (
      <Screen title={t('scan.title')}>
        <Loading />
      </Screen>
    );
  }
  if (openAddress && (openAddress !== address || open?.kind !== kind)) {
    return (
      <Screen title={t('scan.title')}>
        <ResumeScan />
        <DiscardButton kind="danger" />
      </Screen>
    );
  }
  // The job of a deleted address is left to end when the next one starts.
  return <ScanFlow address={address} kind={kind} open={openAddress ? open : null} fileUri={params.file} />;
}
