import { remindsBy } from '@waste/core/reminders/due';
import { reminderEmail } from '@waste/core/sync/state';
import type { ReactNode } from 'react';
import { useAddresses } from '@/store/addresses';
import { useT } from '@/store/language';
import { useStore } from '@/store/store';
import { Banner } from '@/ui/Banner';
import { solve } from './phone';
import { stopsReminders, useReminderStatus } from './status';

/** Shows when an address has notifications on and this phone cannot ring. */
export function ProblemBanner(): ReactNode {
  const t = useT();
  const problem = useReminderStatus(({ problems }) => problems.find(stopsReminders));
  const ringing = useAddresses().filter((address) => remindsBy(address, 'push'));
  const hasEmail = useStore(({ state }) => reminderEmail(state.sync) !== null);
  if (!problem || ringing.length === 0) return null;
  const mailed = hasEmail && ringing.every((address) => remindsBy(address, 'email'));
  return (
    <Banner
      tone="warning"
      title={t(`reminders.obstacle.${problem}.title`)}
      text={t(mailed ? 'reminders.emailInstead' : `reminders.obstacle.${problem}.text`)}
      actions={[{ label: t(`reminders.obstacle.${problem}.action`), onPress: () => solve(problem) }]}
    />
  );
}
