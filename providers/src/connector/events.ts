import { binsInTitle } from '@waste/core/bins/names';
import type { CalendarEvent, Pickup } from '@waste/core/calendar/calendar';
import { dayFromParts, yearOf, type Day } from '@waste/core/days/day';
import { expected } from './stops.ts';

interface Details extends Pickup {
  /** The provider's own id, where bins of one name need telling apart. */
  binId?: string | number;
  /** Six hex digits, with or without "#". */
  colour?: string | null;
}

/** The collections that a provider's title stands for: none for a notice, two for "Papier / Gelber Sack". */
export function eventsTitled(title: string, { binId, colour, ...pickup }: Details): CalendarEvent[] {
  const bins = binsInTitle(title);
  const hex = bins.length === 1 && /^#?([\da-f]{6})$/i.exec(colour ?? '')?.[1];
  return bins.map(({ name, category }) => ({
    ...pickup,
    bin: name,
    category,
    ...(binId !== undefined && { binId: bins.length === 1 ? String(binId) : `${binId}-${category}` }),
    ...(hex && { colour: `#${hex.toLowerCase()}` }),
  }));
}

/** The day in "Mo. 4.1.2027" or "04.01.27". */
export function germanDay(text: string): Day {
  const [, day, month, year = ''] = /(\d\d?)\.\s*(\d\d?)\.\s*(\d{4}|\d\d)/.exec(text) ?? [];
  return expected(dayFromParts(Number(year.padStart(4, '20')), Number(month), Number(day)), 'valid date');
}

/** This year, and from November the next one too. */
export const yearsToAsk = (today: Day): number[] =>
  today.slice(5) >= '11-01' ? [yearOf(today), yearOf(today) + 1] : [yearOf(today)];

/** For a service with one request per year. Next year may fail, as it does until it is published. */
export async function eachYear<T>(today: Day, request: (year: number) => Promise<T[]>): Promise<T[]> {
  const [thisYear = yearOf(today), nextYear] = yearsToAsk(today);
  const current = await request(thisYear);
  return nextYear ? [...current, ...(await request(nextYear).catch(() => []))] : current;
}
