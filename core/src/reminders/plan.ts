import { labelOf, listAddresses, reminderOf } from '../address/household.ts';
import type { Address, Household } from '../address/records.ts';
import { berlinDay, berlinInstant, HOUR_MS, type Instant } from '../days/berlin.ts';
import { addDays, DAY_MS, type Day } from '../days/day.ts';
import { formatDate } from '../days/format.ts';
import { lastKnownDay, WARNING_DAYS } from '../schedule/horizon.ts';
import { scheduleOf } from '../schedule/schedule.ts';
import type { Translator } from '../texts/translate.ts';
import { daysToRemind, remindersOf, remindsBy, type Reminder } from './due.ts';
import type { PlannedNotification, SystemLimits, WarningKind } from './notification.ts';
import { reminderWords } from './words.ts';

export interface Snooze {
  addressId?: string;
  day?: Day;
  at: Instant;
}

export interface Situation {
  household: Household;
  now: Instant;
  t: Translator;
  limits: SystemLimits;
  /** When the resident last had the app or a notification in hand. A background run does not count. */
  lastUse: Day;
  /** A press of "In an hour" that is not pending yet. */
  snooze?: Snooze;
}

interface Warning {
  kind: WarningKind;
  at: Instant;
  address?: Address;
  /** The last day that is provided for. */
  until?: Day;
}

type Entry = Reminder | Warning;

const WARN_BEFORE_PLAN_ENDS_MS = 3 * DAY_MS;
/** Reminders ring on whole minutes, so this puts a warning after one and before the next. */
const JUST_AFTER_MS = 30_000;
const EVENING = '18:00';

const idOf = (entry: Entry): string =>
  'date' in entry
    ? `${entry.kind}/${entry.address.id}/${entry.date}`
    : [entry.kind, entry.address?.id].filter(Boolean).join('/');

function snoozesOf(address: Address, snoozes: Snooze[], today: Day): Reminder[] {
  const own = new Map(
    snoozes.filter(({ addressId }) => addressId === address.id).map(({ day, at }) => [day, at]),
  );
  if (own.size === 0) return [];
  return daysToRemind(address, today).flatMap((day): Reminder[] => {
    const at = own.get(day.date);
    return at && berlinDay(at) <= day.date ? [{ kind: 'snooze', address, at, ...day }] : [];
  });
}

function datesEndWarnings(address: Address, reminders: Reminder[]): Warning[] {
  const until = lastKnownDay(scheduleOf(address));
  if (!until) return [];
  const { time } = reminderOf(address);
  const lastReminder = reminders.filter(({ date }) => date <= until).at(-1);
  const last = Math.max(berlinInstant(until, time), lastReminder?.at ?? 0);
  const early = berlinInstant(addDays(until, -WARNING_DAYS), time);
  return [
    { kind: 'datesEnding', at: early + JUST_AFTER_MS, address, until },
    { kind: 'datesEnded', at: last + JUST_AFTER_MS, address, until },
  ];
}

function hibernationWarning({ limits, lastUse }: Situation): Warning[] {
  if (!limits.warnOfSleepAfterDays) return [];
  const day = addDays(lastUse, limits.warnOfSleepAfterDays);
  return [{ kind: 'hibernation', at: berlinInstant(day, EVENING) + JUST_AFTER_MS }];
}

/** Everything that should ring from now on, if the system had no limits. */
function entriesOf(situation: Situation, pending: PlannedNotification[]): Entry[] {
  const { household, now, snooze } = situation;
  const today = berlinDay(now);
  const midnight = berlinInstant(today, '00:00');
  const snoozes = [...pending.filter(({ kind }) => kind === 'snooze'), ...(snooze ? [snooze] : [])];
  const pendingIds = new Set(pending.map(({ id }) => id));
  // One that is still pending after its time has not rung: Android is late, or the resident chose an earlier time.
  const hasYetToRing = (entry: Entry): boolean => entry.at > now || pendingIds.has(idOf(entry));

  const entries = listAddresses(household)
    .filter((address) => remindsBy(address, 'push'))
    .flatMap((address): Entry[] => {
      const reminders = remindersOf(address, midnight);
      return [...reminders, ...snoozesOf(address, snoozes, today), ...datesEndWarnings(address, reminders)];
    });
  const lastAt = entries.reduce((latest, { at }) => Math.max(latest, at), 0);
  return [...entries, ...hibernationWarning(situation).filter(({ at }) => at < lastAt)]
    .filter((entry) => entry.at >= midnight && hasYetToRing(entry))
    .sort((a, b) => a.at - b.at);
}

/** The soonest entries that fit, and after them a warning if any did not. */
function withinLimits(entries: Entry[], { limits, now }: Situation): Entry[] {
  // One place stays free for the guard of replan.ts.
  const room = limits.capacity - 1;
  const horizon = berlinInstant(berlinDay(now), EVENING) + (limits.horizonDays - 1) * DAY_MS;
  if (entries.length <= room && entries.every(({ at }) => at < horizon)) return entries;

  const cut = Math.min(horizon, entries[room - 1]?.at ?? Infinity);
  const kept = entries.filter(({ at }) => at < cut);
  const afterLast = Math.min((kept.at(-1)?.at ?? now) + JUST_AFTER_MS, cut - 1);
  return [...kept, { kind: 'planEnding', at: Math.max(afterLast, cut - WARN_BEFORE_PLAN_ENDS_MS) }];
}

export function warningNotification(
  warning: Warning,
  t: Translator,
  nameAddress = false,
): PlannedNotification {
  const { kind, at, address, until } = warning;
  const text = t(`reminders.warning.${kind}.body`, { date: until && formatDate(until, t) });
  return {
    id: idOf(warning),
    kind,
    at,
    title: t(`reminders.warning.${kind}.title`),
    body: address && nameAddress ? `${labelOf(address)} · ${text}` : text,
    ...(address && { addressId: address.id }),
  };
}

const reminderNotification = (
  reminder: Reminder,
  t: Translator,
  nameAddress: boolean,
): PlannedNotification => ({
  id: idOf(reminder),
  kind: reminder.kind,
  at: reminder.at,
  ...reminderWords(reminder, t, nameAddress),
  addressId: reminder.address.id,
  day: reminder.date,
  bring: reminder.collections.every(({ place }) => place),
});

/** What should be pending, soonest first. Snoozes are stored nowhere else, so it starts from what is. */
export function planNotifications(
  situation: Situation,
  pending: PlannedNotification[],
): PlannedNotification[] {
  const { household, t } = situation;
  const several = listAddresses(household).length > 1;
  return withinLimits(entriesOf(situation, pending), situation).map((entry) =>
    'date' in entry ? reminderNotification(entry, t, several) : warningNotification(entry, t, several),
  );
}

export const snoozeOf = ({ addressId, day }: PlannedNotification, now: Instant): Snooze => ({
  addressId,
  day,
  at: now + HOUR_MS,
});
