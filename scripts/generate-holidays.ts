// Writes core's yearly holiday files from the date-holidays package: node scripts/generate-holidays.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Holidays from 'date-holidays';
import type { Holiday } from '@waste/core/holidays/holidays';
import { STATES } from '@waste/core/holidays/states';
import { root } from './shell.ts';

function holidaysOf(year: number): Holiday[] {
  const found = new Map<string, { date: string; localName: string; name: string; counties: string[] }>();
  for (const state of STATES) {
    const calendar = new Holidays('DE', state.slice(3), { types: ['public'] });
    const english = calendar.getHolidays(year, 'en');
    calendar.getHolidays(year, 'de').forEach(({ date, name: localName }, i) => {
      const key = `${date} ${localName}`;
      const holiday = found.get(key) ?? {
        date: date.slice(0, 10),
        localName,
        name: english[i]?.name ?? localName,
        counties: [],
      };
      found.set(key, { ...holiday, counties: [...holiday.counties, state] });
    });
  }
  return [...found.values()]
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(({ counties, ...names }) => {
      const global = counties.length === STATES.length;
      return { ...names, countryCode: 'DE', global, counties: global ? null : counties };
    });
}

for (let year = 2025; year <= 2035; year++) {
  const lines = holidaysOf(year).map((holiday) => `  ${JSON.stringify(holiday)}`);
  writeFileSync(join(root, `core/src/holidays/years/${year}.json`), `[\n${lines.join(',\n')}\n]\n`);
}
