// Addresses and calendars for tests in every workspace.
import { applyChanges, emptyAddress } from '../address/household.ts';
import { categoryOf } from '../bins/names.ts';
import { calendarFromEvents } from '../calendar/calendar.ts';
import { berlinInstant } from '../days/berlin.ts';
import { addDays } from '../days/day.ts';
import { scheduleOf } from '../schedule/schedule.ts';
import { chooseBins } from '../schedule/schedule-changes.ts';
import { planImport } from '../sources/import.ts';

export const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const series = (from, everyDays, count) =>
  Array.from({ length: count }, (_, i) => addDays(from, i * everyDays));

/** From `{ Papier: ['2027-01-12', { date, shiftedFrom }] }`. A name may end in `#id`. */
export const calendarOf = (datesByBin) =>
  calendarFromEvents(
    Object.entries(datesByBin).flatMap(([title, dates]) => {
      const [bin, binId] = title.split('#');
      return dates.map((date) => ({
        bin,
        binId,
        category: categoryOf(bin),
        ...(typeof date === 'string' ? { date } : date),
      }));
    }),
  );

export const foundOf = (datesByBin, today) => ({
  status: 'found',
  municipalityId: '05374020',
  districtId: null,
  city: 'Lindlar',
  state: 'DE-NW',
  authority: { name: 'Abfallbetrieb', link: 'https://abfall.example/kalender' },
  fetchedAt: berlinInstant(today, '12:00'),
  sample: false,
  missing: [],
  ...calendarOf(datesByBin),
});

export const changed = (address, changes) => applyChanges({ [address.id]: address }, changes)[address.id];

/** An address in North Rhine-Westphalia whose dates were imported and whose bins are all confirmed. */
export function addressOf(datesByBin = {}, { n = 1, label = 'Home', ...profile } = {}) {
  const location = {
    postcode: '51789',
    city: 'Lindlar',
    street: 'Rathausplatz',
    houseNumber: '1',
    state: 'DE-NW',
    municipalityId: '05374020',
  };
  const bare = { ...emptyAddress(idOf(n)), profile: { label, position: n, location, ...profile } };
  if (Object.keys(datesByBin).length === 0) return bare;
  const imported = changed(
    bare,
    planImport(bare, calendarOf(datesByBin), berlinInstant('2027-01-01', '12:00')).changes,
  );
  return changed(
    imported,
    chooseBins(bare.id, Object.fromEntries(scheduleOf(imported).bins.map(({ key }) => [key, true]))),
  );
}

/** `['2027-01-12 Papier', …]` */
export const listed = (address) =>
  scheduleOf(address).collections.map(({ date, bin }) => `${date} ${bin.name}`);

/** An iCalendar file with one all-day event for each date. */
export const icsOf = (datesByTitle) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:test',
    ...Object.entries(datesByTitle).flatMap(([title, dates]) =>
      dates.flatMap((date) => [
        'BEGIN:VEVENT',
        `UID:${date}-${title}`,
        `DTSTART;VALUE=DATE:${date.replaceAll('-', '')}`,
        `SUMMARY:${title}`,
        'END:VEVENT',
      ]),
    ),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
