import type { RepeatRule } from '../address/records.ts';
import { addDays, dayOfMonth, monthOf, type Day } from '../days/day.ts';

/** Which of its month's Mondays, Tuesdays and so on a day is, from 1. The fifth stands for the last. */
export const weekOfMonth = (day: Day): number => Math.ceil(dayOfMonth(day) / 7);

const isLastOfItsWeekday = (day: Day): boolean => monthOf(addDays(day, 7)) !== monthOf(day);

export function datesOfRule({ from, until, every }: Omit<RepeatRule, 'binKey'>): Day[] {
  const step = every === 'month' ? 7 : every * 7;
  const dates: Day[] = [];
  for (let date = from; date <= until; date = addDays(date, step)) dates.push(date);
  if (every !== 'month') return dates;
  const week = weekOfMonth(from);
  return dates.filter((date) => (week === 5 ? isLastOfItsWeekday(date) : weekOfMonth(date) === week));
}
