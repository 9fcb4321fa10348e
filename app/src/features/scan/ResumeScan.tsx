import { labelOf } from '@waste/core/address/household';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddress } from '@/store/addresses';
import { useT } from '@/store/language';
import { Banner } from '@/ui/Banner';
import { useOpenScan } from './open-scan';

/** Leads back to a photo or PDF whose dates are not saved yet. */
export function ResumeScan(): ReactNode {
  const t = useT();
  const open = useOpenScan();
  const address = useAddress(open?.addressId);
  if (!open || !address) return null;
  const resume = (): void =>
    router.push({ pathname: '/scan', params: { addressId: address.id, kind: open.kind } });
  return (
    <Banner
      title={t('scan.open', { label: labelOf(address) })}
      actions={[{ label: t('scan.resume'), onPress: resume }]}
    />
  );
}
