import type { Category } from '../bins/category.ts';
import { addDays, daysBetween, type Day } from '../days/day.ts';
import type { Schedule, ScheduledCollection } from './schedule.ts';

export const WARNING_DAYS = 21;
/** Organic is left out: garden waste and Christmas trees have seasons. */
const YEAR_ROUND: Category[] = ['residual', 'paper', 'packaging'];
/** More than the longest usual rhythm of eight weeks. */
const LONGEST_PAUSE_DAYS = 62;

const lastDate = (collections: ScheduledCollection[]): Day | undefined =>
  collections[collections.length - 1]?.date;

/** The day on which the known dates end. A lone bulky-waste date far ahead does not hide that the bins' dates do. */
export function lastKnownDay({ collections }: Schedule): Day | null {
  const household = collections.filter(
    ({ bin }) => bin.category === 'organic' || YEAR_ROUND.includes(bin.category),
  );
  return lastDate(household) ?? lastDate(collections) ?? null;
}

export type Horizon =
  | { kind: 'no-dates' }
  | { kind: 'ended' | 'ending'; last: Day }
  | { kind: 'bin-ending'; last: Day; category: Category };

/** What to warn of, from 21 days before the known dates end. */
export function horizonOf(schedule: Schedule, today: Day): Horizon | null {
  const last = lastKnownDay(schedule);
  if (!last) return { kind: 'no-dates' };
  const soon = addDays(today, WARNING_DAYS);
  if (last <= soon) return { kind: last < today ? 'ended' : 'ending', last };
  for (const category of YEAR_ROUND) {
    const own = schedule.collections.filter(({ bin }) => bin.category === category);
    const end = lastDate(own);
    if (end && own.length >= 3 && end <= soon && daysBetween(end, last) > LONGEST_PAUSE_DAYS) {
      return { kind: 'bin-ending', last: end, category };
    }
  }
  return null;
}
