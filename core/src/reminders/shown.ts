// The notifications on screen, as opposed to the pending ones.
import { labelOf, listAddresses, liveRecords, reminderOf } from '../address/household.ts';
import type { Household } from '../address/records.ts';
import type { Instant } from '../days/berlin.ts';
import { byDate, type Day } from '../days/day.ts';
import { describeNotice } from '../sources/describe-notice.ts';
import type { Translator } from '../texts/translate.ts';
import { daysToRemind, remindsBy } from './due.ts';
import { isReminder, type PlannedNotification } from './notification.ts';

/** Whether a notification that has rung is about an address or a day that no longer wants it. */
export function isOver(shown: PlannedNotification, household: Household, today: Day): boolean {
  if (!shown.addressId) return false;
  const address = listAddresses(household).find(({ id }) => id === shown.addressId);
  return (
    !address || (isReminder(shown) && !daysToRemind(address, today).some(({ date }) => date === shown.day))
  );
}

/** For each address that rings, one notification of what a refresh has changed. */
export function announcements(
  before: Household,
  after: Household,
  now: Instant,
  t: Translator,
): PlannedNotification[] {
  const addresses = listAddresses(after);
  return addresses.flatMap((address): PlannedNotification[] => {
    const known = before[address.id]?.notices ?? {};
    const notices = liveRecords(address.notices)
      .filter(([key, notice]) => JSON.stringify(known[key]) !== JSON.stringify(notice))
      .map(([, notice]) => notice)
      .filter(({ binKey }) => !reminderOf(address).mutedBins.includes(binKey))
      .sort(byDate);
    const [first] = notices;
    if (!first || !remindsBy(address, 'push')) return [];
    return [
      {
        id: `announcement/${address.id}/${now}`,
        kind: 'announcement',
        at: now,
        title:
          addresses.length > 1 ? `${labelOf(address)}: ${t('reminders.changed')}` : t('reminders.changed'),
        body: notices.map((notice) => describeNotice(address, notice, t)).join('\n'),
        addressId: address.id,
        day: first.kind === 'moved' ? first.to : first.date,
      },
    ];
  });
}
