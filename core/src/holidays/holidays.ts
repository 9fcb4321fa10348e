import type { Day } from '../days/day.ts';
import type { State } from './states.ts';
import y2025 from './years/2025.json' with { type: 'json' };
import y2026 from './years/2026.json' with { type: 'json' };
import y2027 from './years/2027.json' with { type: 'json' };
import y2028 from './years/2028.json' with { type: 'json' };
import y2029 from './years/2029.json' with { type: 'json' };
import y2030 from './years/2030.json' with { type: 'json' };
import y2031 from './years/2031.json' with { type: 'json' };
import y2032 from './years/2032.json' with { type: 'json' };
import y2033 from './years/2033.json' with { type: 'json' };
import y2034 from './years/2034.json' with { type: 'json' };
import y2035 from './years/2035.json' with { type: 'json' };

export interface Holiday {
  date: Day;
  localName: string;
  name: string;
  countryCode: string;
  global: boolean;
  counties: string[] | null;
}

const YEARS: Holiday[][] = [y2025, y2026, y2027, y2028, y2029, y2030, y2031, y2032, y2033, y2034, y2035];

const byDay = new Map<Day, Holiday[]>();
for (const holiday of YEARS.flat()) byDay.set(holiday.date, [...(byDay.get(holiday.date) ?? []), holiday]);

/** The public holiday on a day, nationwide or in the state. A year that is not bundled has none. */
export const holidayOn = (day: Day, state: State | null): Holiday | undefined =>
  byDay.get(day)?.find(({ global, counties }) => global || (state && counties?.includes(state)));
