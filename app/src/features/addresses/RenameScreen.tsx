import type { Address } from '@waste/core/address/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { LabelForm } from './LabelForm';

export function RenameScreen({ address }: { address: Address }): ReactNode {
  const t = useT();
  return (
    <LabelForm
      address={address}
      title={t('addresses.rename')}
      submitLabel={t('common.save')}
      onSaved={router.back}
    />
  );
}
