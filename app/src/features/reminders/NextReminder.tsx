import type { Address } from '@waste/core/address/records';
import { berlinDay, berlinTime } from '@waste/core/days/berlin';
import { formatDay } from '@waste/core/days/format';
import { remindersOf } from '@waste/core/reminders/due';
import { reminderWords } from '@waste/core/reminders/words';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { now } from '@/device/clock';
import { useT } from '@/store/language';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';

/** When the next reminder comes, and in which words. */
export function NextReminder({ address }: { address: Address }): ReactNode {
  const t = useT();
  const [next] = remindersOf(address, now());
  if (!next) {
    return (
      <Group title={t('reminders.next')}>
        <Row icon={BellOff} title={t('reminders.noNext')} detail={t('reminders.noNextText')} />
      </Group>
    );
  }
  const { title, body } = reminderWords(next, t, false);
  return (
    <Group title={t('reminders.next')}>
      <Row
        icon={Clock}
        title={t('reminders.nextAt', { day: formatDay(berlinDay(next.at), t), time: berlinTime(next.at) })}
      />
      <Row icon={Bell} title={title} detail={body} />
    </Group>
  );
}
