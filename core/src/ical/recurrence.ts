// Repeat rules, to the day. A rule is tried against each day of a bounded range, so none can run without end.
import { DAY_MS, dayFromNumber, dayNumber, type Day, type DayRange } from '../days/day.ts';

const LONGEST_RULE = 500;
const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

export interface Rule {
  frequency: (typeof FREQUENCIES)[number];
  interval: number;
  count: number;
  /** As written. */
  until?: string;
  weekStart: number;
  /** `nth` counts from the end if negative, and is 0 for every such weekday. */
  weekdays: { weekday: number; nth: number }[];
  months: number[];
  monthDays: number[];
  yearDays: number[];
  weeks: number[];
  positions: number[];
}

/** Null for a rule that is malformed, or that repeats within a day. */
export function parseRule(text: string): Rule | null {
  const parts = new Map(
    text
      .toUpperCase()
      .replace(/[\s\\]/g, '')
      .split(';')
      .map((part) => part.split('=') as [string, string | undefined]),
  );
  const list = (name: string): string[] => [...new Set(parts.get(name)?.split(','))].filter(Boolean);
  const numbers = (name: string): number[] => list(name).map(Number);
  const frequency = FREQUENCIES.find((known) => known === parts.get('FREQ'));
  if (!frequency) return null;
  const rule: Rule = {
    frequency,
    interval: numbers('INTERVAL')[0] ?? 1,
    count: numbers('COUNT')[0] ?? Number.MAX_SAFE_INTEGER,
    until: parts.get('UNTIL'),
    weekStart: WEEKDAYS.indexOf(parts.get('WKST') || 'MO'),
    weekdays: list('BYDAY').map((day) => ({
      weekday: WEEKDAYS.indexOf(day.slice(-2)),
      nth: Number(day.slice(0, -2)),
    })),
    months: numbers('BYMONTH'),
    monthDays: numbers('BYMONTHDAY'),
    yearDays: numbers('BYYEARDAY'),
    weeks: numbers('BYWEEKNO'),
    positions: numbers('BYSETPOS'),
  };
  const { interval, count, weekStart, weekdays, months, monthDays, yearDays, weeks, positions } = rule;
  const isValid =
    text.length <= LONGEST_RULE &&
    [interval, count].every((number) => Number.isSafeInteger(number) && number > 0) &&
    weekStart >= 0 &&
    weekdays.every(({ weekday, nth }) => weekday >= 0 && Math.abs(nth) <= 53) &&
    [...months, ...monthDays, ...yearDays, ...weeks, ...positions].every(
      (number) => Number.isInteger(number) && Math.abs(number) <= 366,
    );
  return isValid ? rule : null;
}

const dateOf = (day: number): Date => new Date(day * DAY_MS);
/** Sunday is 0, as in `WEEKDAYS`. */
const weekdayOf = (day: number): number => ((day % 7) + 11) % 7;
const firstOfMonth = (year: number, month: number): number => Date.UTC(year, month, 1) / DAY_MS;
const startOfWeek = (day: number, { weekStart }: Rule): number =>
  day - ((weekdayOf(day) - weekStart + 7) % 7);

/** Whether a place, counted from 0, is among those that a rule counts from 1 or from the end. */
const isAmong = (wanted: number[], index: number, length: number): boolean =>
  wanted.length === 0 || wanted.includes(index + 1) || wanted.includes(index - length);

/** What a rule leaves open is as on its first day. */
function withDefaults(rule: Rule, start: Date): Rule {
  const { frequency, weekdays, monthDays, yearDays, weeks, months } = rule;
  if (frequency === 'DAILY' || weekdays.length + monthDays.length + yearDays.length > 0) return rule;
  if (frequency === 'WEEKLY' || weeks.length > 0) {
    return { ...rule, weekdays: [{ weekday: start.getUTCDay(), nth: 0 }] };
  }
  const inOwnMonth = frequency === 'YEARLY' && months.length === 0;
  return {
    ...rule,
    monthDays: [start.getUTCDate()],
    months: inOwnMonth ? [start.getUTCMonth() + 1] : months,
  };
}

function isInWantedWeek(day: number, rule: Rule): boolean {
  // A week belongs to the year of its fourth day.
  const middle = startOfWeek(day, rule) + 3;
  const year = dateOf(middle).getUTCFullYear();
  const before = Math.floor((middle - firstOfMonth(year, 0)) / 7);
  return isAmong(rule.weeks, before, before + Math.ceil((firstOfMonth(year, 12) - middle) / 7));
}

function fits(day: number, rule: Rule): boolean {
  const onWeekday = rule.weekdays.filter(({ weekday }) => weekday === weekdayOf(day));
  if (rule.weekdays.length > 0 && onWeekday.length === 0) return false;

  const date = dateOf(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  if (!isAmong(rule.months, month, 12)) return false;

  const ofMonth = [firstOfMonth(year, month), firstOfMonth(year, month + 1)] as const;
  const ofYear = [firstOfMonth(year, 0), firstOfMonth(year, 12)] as const;
  const [first, end] = rule.frequency === 'YEARLY' && rule.months.length === 0 ? ofYear : ofMonth;
  const nths = [0, Math.floor((day - first) / 7) + 1, -Math.ceil((end - day) / 7)];
  return (
    (onWeekday.length === 0 || onWeekday.some(({ nth }) => nths.includes(nth))) &&
    isAmong(rule.monthDays, day - ofMonth[0], ofMonth[1] - ofMonth[0]) &&
    isAmong(rule.yearDays, day - ofYear[0], ofYear[1] - ofYear[0]) &&
    (rule.weeks.length === 0 || isInWantedWeek(day, rule))
  );
}

/** The first day of the day, week, month or year that comes so many after the start's. */
function periodStart(start: number, periods: number, rule: Rule): number {
  if (rule.frequency === 'DAILY') return start + periods;
  if (rule.frequency === 'WEEKLY') return startOfWeek(start, rule) + 7 * periods;
  const year = dateOf(start).getUTCFullYear();
  if (rule.frequency === 'YEARLY') return firstOfMonth(year + periods, 0);
  return firstOfMonth(year, dateOf(start).getUTCMonth() + periods);
}

const LONGEST_PERIOD = { DAILY: 1, WEEKLY: 7, MONTHLY: 31, YEARLY: 366 };

/** The days of a rule within a range. `spend` is told how many days are about to be tried, and may throw. */
export function daysOfRule(
  written: Rule,
  firstDay: Day,
  range: DayRange,
  spend: (days: number) => void,
): Day[] {
  const [start, from, until] = [dayNumber(firstDay), dayNumber(range.from), dayNumber(range.until)];
  const rule = withDefaults(written, dateOf(start));
  // Only a rule that counts its dates has to be followed from its beginning.
  const passed = rule.count === Number.MAX_SAFE_INTEGER ? Math.max(0, from - start) : 0;
  let period = Math.floor(passed / LONGEST_PERIOD[rule.frequency] / rule.interval) * rule.interval;

  const days: Day[] = [];
  for (let left = rule.count; left > 0; period += rule.interval) {
    const [first, end] = [periodStart(start, period, rule), periodStart(start, period + 1, rule)];
    if (!(first <= until)) break;
    spend(end - first);
    const fitting: number[] = [];
    for (let day = first; day < end; day++) if (fits(day, rule)) fitting.push(day);
    for (const [index, day] of fitting.entries()) {
      if (day < start || !isAmong(rule.positions, index, fitting.length)) continue;
      if (left-- > 0 && day >= from && day <= until) days.push(dayFromNumber(day));
    }
  }
  return days;
}
