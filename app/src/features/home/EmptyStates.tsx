import type { Address } from '@waste/core/address/records';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { BinsAtTheKerb } from '@/ui/BinsAtTheKerb';
import { Button } from '@/ui/Button';
import { Message } from '@/ui/Message';
import { importAction } from './ScheduleBanners';

export function NoAddress(): ReactNode {
  const t = useT();
  return (
    <Message picture={<BinsAtTheKerb />} title={t('home.emptyTitle')} text={t('home.emptyText')}>
      <Button label={t('lookup.title')} onPress={() => router.push('/add-address')} />
    </Message>
  );
}

export function NoDates({ address }: { address: Address }): ReactNode {
  const t = useT();
  if (scheduleOf(address).offered.length > 0) {
    return (
      <Message icon={CalendarDays} title={t('home.noBinsTitle')}>
        <Button label={t('home.chooseBins')} onPress={() => router.push(`/address/${address.id}/bins`)} />
      </Message>
    );
  }
  return (
    <Message icon={CalendarDays} title={t('home.noDatesTitle')} text={t('home.noDatesText')}>
      <Button {...importAction(address, t)} />
      <Button
        kind="plain"
        label={t('importing.byHand')}
        onPress={() => router.push(`/address/${address.id}/add-date`)}
      />
    </Message>
  );
}
