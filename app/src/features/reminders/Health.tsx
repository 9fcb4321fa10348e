import type { Address } from '@waste/core/address/records';
import { formatDate } from '@waste/core/days/format';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { sendTestNotification, solve } from './phone';
import { stopsReminders, useReminderStatus } from './status';

/** What the system really holds for an address, and which of its settings may get in the way. */
export function Health({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { pending, problems } = useReminderStatus();
  // The banner at the top of the screen speaks for a problem that stops everything.
  if (!pending || problems.some(stopsReminders)) return null;
  const until = pending
    .flatMap(({ addressId, day }) => (addressId === address.id && day) || [])
    .sort()
    .at(-1);
  return (
    <Group title={t('reminders.health.title')}>
      {until ? (
        <Row
          icon={CalendarCheck}
          title={t('reminders.health.setUntil', { date: formatDate(until, t) })}
          detail={t('reminders.health.setUntilText')}
        />
      ) : (
        <Row icon={BellOff} title={t('reminders.health.noneSet')} />
      )}
      <Row icon={BellRing} tone="accent" title={t('reminders.health.test')} onPress={sendTestNotification} />
      {problems.map((problem) => (
        <Row
          key={problem}
          icon={Settings}
          title={t(`reminders.obstacle.${problem}.title`)}
          detail={t(`reminders.obstacle.${problem}.text`)}
          onPress={() => solve(problem)}
        >
          <Text variant="small" colour="accent">
            {t(`reminders.obstacle.${problem}.action`)}
          </Text>
        </Row>
      ))}
    </Group>
  );
}
