import type { RepeatRule } from '../address/records.ts';
import { addDays, dayOfMonth, monthOf, type Day } from '../days/day.ts';
import { weekdayName } from '../days/format.ts';
import type { Translator } from '../texts/translate.ts';

const ORDINALS = ['first', 'second', 'third', 'fourth'] as const;

/** Which of its month's Mondays, Tuesdays and so on a day is. Not every month has a fifth, so that means the last. */
const weekOfMonth = (day: Day): (typeof ORDINALS)[number] | 'last' =>
  ORDINALS[Math.floor((dayOfMonth(day) - 1) / 7)] ?? 'last';

const isLastOfItsWeekday = (day: Day): boolean => monthOf(addDays(day, 7)) !== monthOf(day);

export function datesOfRule({ from, until, every }: Omit<RepeatRule, 'binKey'>): Day[] {
  const step = every === 'month' ? 7 : every * 7;
  const dates: Day[] = [];
  for (let date = from; date <= until; date = addDays(date, step)) dates.push(date);
  if (every !== 'month') return dates;
  const week = weekOfMonth(from);
  return dates.filter((date) => (week === 'last' ? isLastOfItsWeekday(date) : weekOfMonth(date) === week));
}

/** "Alle 2 Wochen am Dienstag" */
export function describeRule({ from, every }: Pick<RepeatRule, 'from' | 'every'>, t: Translator): string {
  const weekday = weekdayName(from, t);
  if (every !== 'month') return t('ownDates.weeks', { count: every, weekday });
  return t('ownDates.monthly', { nth: t(`ownDates.nth.${weekOfMonth(from)}`), weekday });
}
