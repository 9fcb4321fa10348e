import { labelOf, reminderOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { remindsBy } from '@waste/core/reminders/due';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { BinChoice, ChannelChoice, WebNote } from './Choices';
import { Health } from './Health';
import { NextReminder } from './NextReminder';
import { ProblemBanner } from './ProblemBanner';
import { saveReminder, turnOnReminders } from './setting';
import { Pause, Times } from './Timing';

export function RemindersScreen({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { enabled } = reminderOf(address);
  const rings = remindsBy(address, 'push');
  return (
    <Screen title={t('reminders.title')}>
      <Group note={enabled ? undefined : t('reminders.offNote')}>
        <ChoiceRow
          kind="switch"
          title={t('reminders.enabled')}
          detail={labelOf(address)}
          checked={enabled}
          onChange={(on) => (on ? turnOnReminders(address.id) : saveReminder(address.id, { enabled: false }))}
        />
      </Group>
      {rings && <ProblemBanner />}
      {enabled && (
        <>
          <WebNote address={address} />
          <NextReminder address={address} />
          <Times address={address} />
          <ChannelChoice address={address} />
          <BinChoice address={address} />
          <Pause address={address} />
        </>
      )}
      {rings && <Health address={address} />}
    </Screen>
  );
}
