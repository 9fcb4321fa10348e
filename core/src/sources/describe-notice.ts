import { liveRecords } from '../address/household.ts';
import type { Address, Notice } from '../address/records.ts';
import { byDate, type Day } from '../days/day.ts';
import { formatShortDay } from '../days/format.ts';
import { scheduleOf } from '../schedule/schedule.ts';
import type { Translator } from '../texts/translate.ts';

/** The notices that the resident has not dismissed and that still matter, soonest first. */
export const openNotices = (address: Address, today: Day): Notice[] =>
  liveRecords(address.notices)
    .map(([, notice]) => notice)
    .filter(
      (notice) =>
        notice.kind === 'unconfirmed' ||
        notice.date >= today ||
        (notice.kind === 'moved' && notice.to >= today),
    )
    .sort(byDate);

/** "Papier von Fr 26.3. auf Do 25.3. verlegt" */
export function describeNotice(address: Address, notice: Notice, t: Translator): string {
  const bin = scheduleOf(address).bins.find(({ key }) => key === notice.binKey)?.name ?? '';
  const to = notice.kind === 'moved' ? formatShortDay(notice.to, t) : '';
  return t(`notices.${notice.kind}`, { bin, date: formatShortDay(notice.date, t), to });
}
