// Which mail an address is owed now, and when the next one is. Pure.
import { reminderOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { berlinDay, berlinInstant, HOUR_MS, type Instant } from '@waste/core/days/berlin';
import { addDays, type Day } from '@waste/core/days/day';
import { remindersOf, type Reminder } from '@waste/core/reminders/due';
import { lastKnownDay, WARNING_DAYS } from '@waste/core/schedule/horizon';
import { scheduleOf } from '@waste/core/schedule/schedule';

const USEFUL_UNTIL = '12:00';
const USEFUL_AT_LEAST_MS = 3 * HOUR_MS;
const ENDED_IS_NEWS_DAYS = 30;
/** Yesterday, today, tomorrow, and the next collection day after those. */
const DAYS_NEEDED = 4;

export interface DatesEnd {
  kind: 'datesEnding' | 'datesEnded';
  last: Day;
}

export type Topic = Reminder | DatesEnd;

/** What has been said, and until when that needs remembering. */
export type SentMarks = Record<string, Instant>;

interface Occasion {
  topic: Topic;
  at: Instant;
  usefulUntil: Instant;
  /** One for each collection and none for the time: another hour repeats nothing, and another bin is told. */
  marks: string[];
}

export interface MailPlan {
  due?: Topic;
  /** With `due` sent. */
  sent: SentMarks;
  dueDeadline: Instant | null;
  next: { at: Instant; deadline: Instant | null } | null;
}

const midnightAfter = (day: Day): Instant => berlinInstant(addDays(day, 1), '00:00');

function reminderOccasion(topic: Reminder): Occasion {
  const { kind, at, date, collections } = topic;
  const usefulUntil = Math.max(berlinInstant(date, USEFUL_UNTIL), at + USEFUL_AT_LEAST_MS);
  return {
    topic,
    at,
    usefulUntil: Math.min(usefulUntil, midnightAfter(date)),
    marks: collections.map(({ key }) => `${kind}/${date}/${key}`),
  };
}

function endOccasions(address: Address): Occasion[] {
  const last = lastKnownDay(scheduleOf(address));
  if (!last) return [];
  const on = (days: number): Instant => berlinInstant(addDays(last, days), reminderOf(address).time);
  return [
    // Its mark names no day, or a provider that shows only a few weeks at a time would cause a mail each week.
    {
      topic: { kind: 'datesEnding', last },
      at: on(-WARNING_DAYS),
      usefulUntil: on(-1),
      marks: ['datesEnding'],
    },
    {
      topic: { kind: 'datesEnded', last },
      at: on(0),
      usefulUntil: on(ENDED_IS_NEWS_DAYS),
      marks: [`datesEnded/${last}`],
    },
  ];
}

const deadlineOf = (occasion?: Occasion): Instant | null =>
  occasion && 'date' in occasion.topic ? occasion.usefulUntil : null;

export function planMail(address: Address, sentBefore: SentMarks, now: Instant): MailPlan {
  const sent = Object.fromEntries(Object.entries(sentBefore).filter(([, until]) => until > now));
  const isOpen = ({ usefulUntil, marks }: Occasion): boolean =>
    usefulUntil > now && marks.some((mark) => !sent[mark]);
  const yesterday = berlinInstant(addDays(berlinDay(now), -1), '00:00');
  const reminders = remindersOf(address, yesterday, DAYS_NEEDED);
  const open = [...reminders.map(reminderOccasion), ...endOccasions(address)]
    .filter(isOpen)
    .sort((a, b) => a.at - b.at);

  const due = open.find(({ at }) => at <= now);
  // After an outage, one mail stands for both the evening's and the morning's.
  const isCovered = ({ topic, at }: Occasion): boolean =>
    topic === due?.topic ||
    (at <= now &&
      'date' in topic &&
      due !== undefined &&
      'date' in due.topic &&
      topic.date === due.topic.date);
  for (const { topic, marks, usefulUntil } of open.filter(isCovered)) {
    for (const mark of marks) sent[mark] = 'date' in topic ? midnightAfter(topic.date) : usefulUntil;
  }
  const next = open.find((occasion) => !isCovered(occasion));
  return {
    due: due?.topic,
    sent,
    dueDeadline: deadlineOf(due),
    next: next ? { at: next.at, deadline: deadlineOf(next) } : null,
  };
}
