import { reminderOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { turnOnReminders } from '@/features/reminders/setting';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { goHome } from '@/ui/WithAddress';

export function ReminderOffer({ address }: { address: Address }): ReactNode {
  const t = useT();

  async function accept(): Promise<void> {
    const outcome = await turnOnReminders(address.id);
    if (outcome === 'failed') return;
    goHome();
    // This device will not ring. The reminder screen says why and offers what will.
    if (outcome !== 'on') router.push(`/address/${address.id}/reminders`);
  }

  const footer = (
    <>
      <Button label={t('setUp.remindMe')} onPress={accept} />
      <Button kind="plain" label={t('setUp.notNow')} onPress={goHome} />
    </>
  );
  return (
    <Screen title={t('setUp.title')} footer={footer}>
      <Message
        icon={Bell}
        title={t('setUp.reminderQuestion', { time: reminderOf(address).time })}
        text={t('setUp.reminderText')}
      />
    </Screen>
  );
}
