/** A calendar day in Berlin, as `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;

export interface DayRange {
  from: Day;
  until: Day;
}

export const DAY_MS = 86_400_000;

const pad = (value: number): string => (value < 10 ? `0${value}` : String(value));

/** Days since 1970, for arithmetic. UTC only serves as a calendar without clock changes. */
export const dayNumber = (day: Day): number =>
  Date.UTC(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))) / DAY_MS;

export function dayFromNumber(number: number): Day {
  const date = new Date(number * DAY_MS);
  return `${date.getUTCFullYear()}-${pad(date.getUTCMonth() + 1)}-${pad(date.getUTCDate())}`;
}

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayFromNumber(dayNumber(text)) === text;

/** The day with these parts (January is 1), or null if there is none, such as 30 February. */
export function dayFromParts(year: number, month: number, dayOfMonth: number): Day | null {
  const day = `${year}-${pad(month)}-${pad(dayOfMonth)}`;
  return isDay(day) ? day : null;
}

export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10));
export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);
export const isWithin = (day: Day, { from, until }: DayRange): boolean => day >= from && day <= until;

/** Monday is 0 and Sunday is 6. */
export const weekdayOf = (day: Day): number => (((dayNumber(day) + 3) % 7) + 7) % 7;

export function shiftMonth(month: Month, months: number): Month {
  const count = yearOf(month) * 12 + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(count / 12)}-${pad((count % 12) + 1)}`;
}

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => addDays(firstDayOf(shiftMonth(month, 1)), -1);

/** The same day of a later month, or that month's last day. */
export function addMonths(day: Day, months: number): Day {
  const month = shiftMonth(monthOf(day), months);
  const same = month + day.slice(7);
  return isDay(same) ? same : lastDayOf(month);
}

export const byDate = (a: { date: Day }, b: { date: Day }): number =>
  a.date < b.date ? -1 : a.date > b.date ? 1 : 0;
