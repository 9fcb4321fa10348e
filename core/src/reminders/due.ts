import { reminderOf } from '../address/household.ts';
import type { Address, Channel } from '../address/records.ts';
import { berlinDay, berlinInstant, type Instant } from '../days/berlin.ts';
import { addDays, isWithin, type Day } from '../days/day.ts';
import { collectionDays, scheduleOf, type CollectionDay } from '../schedule/schedule.ts';

/** One message about everything that an address has on one day. */
export interface Reminder extends CollectionDay {
  kind: 'evening' | 'morning' | 'snooze';
  address: Address;
  at: Instant;
}

export function remindsBy(address: Address, channel: Channel): boolean {
  const { enabled, channels } = reminderOf(address);
  return enabled && channels.includes(channel);
}

/** The days that still want a reminder: not paused, not marked "It's out", and without the muted bins. */
export function daysToRemind(address: Address, from: Day): CollectionDay[] {
  const { enabled, mutedBins, pause } = reminderOf(address);
  if (!enabled) return [];
  const wanted = scheduleOf(address).collections.filter(
    ({ bin, date }) =>
      !mutedBins.includes(bin.key) && !address.done[date] && !(pause && isWithin(date, pause)),
  );
  return collectionDays(wanted, from);
}

/** An address's reminders at or after `from`, soonest first, whatever their channel. */
export function remindersOf(address: Address, from: Instant, mostDays = Infinity): Reminder[] {
  const { time, morningTime } = reminderOf(address);
  const reminders: Reminder[] = [];
  for (const { date, collections } of daysToRemind(address, berlinDay(from)).slice(0, mostDays)) {
    reminders.push({
      kind: 'evening',
      at: berlinInstant(addDays(date, -1), time),
      address,
      date,
      collections,
    });
    if (morningTime)
      reminders.push({ kind: 'morning', at: berlinInstant(date, morningTime), address, date, collections });
  }
  return reminders.filter(({ at }) => at >= from).sort((a, b) => a.at - b.at);
}
