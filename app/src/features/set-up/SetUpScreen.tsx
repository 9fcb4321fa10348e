import { reminderOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { LabelForm } from '@/features/addresses/LabelForm';
import { StateScreen } from '@/features/addresses/StateScreen';
import { BinChoice } from '@/features/bins/BinChoice';
import { useT } from '@/store/language';
import { goHome } from '@/ui/WithAddress';
import { ReminderOffer } from './ReminderOffer';

function openSteps(address: Address, asksLabel: boolean): string[] {
  const isOpen = {
    bins: scheduleOf(address).bins.some(({ isNew }) => isNew),
    state: address.profile.location?.state === null,
    label: asksLabel,
    reminder: !reminderOf(address).enabled,
  };
  return Object.entries(isOpen).flatMap(([step, open]) => (open ? step : []));
}

/** The questions that follow a lookup or an import. The dates are saved already. */
export function SetUpScreen({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { ask } = useLocalSearchParams<{ ask?: string }>();
  const [[step, ...later], setSteps] = useState(() => openSteps(address, ask === 'label'));
  const next = (): void => setSteps(later);

  useEffect(() => {
    if (!step) goHome();
  }, [step]);

  if (step === 'bins')
    return <BinChoice address={address} submitLabel={t('common.continue')} onSaved={next} />;
  if (step === 'state') return <StateScreen address={address} onSaved={next} />;
  if (step === 'label')
    return (
      <LabelForm
        address={address}
        title={t('setUp.title')}
        submitLabel={t('common.continue')}
        onSaved={next}
      />
    );
  return step && <ReminderOffer address={address} />;
}
