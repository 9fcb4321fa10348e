import * as fc from 'fast-check';
import { berlinDay, berlinInstant, berlinTime, clockMovedTo } from './berlin.ts';
import { addDays, addMonths, daysBetween, isDay, weekdayOf } from './day.ts';

const intl = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});
const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

test("Berlin's day and time agree with the time zone database", () => {
  fc.assert(
    fc.property(
      instants,
      (instant) => `${berlinDay(instant)} ${berlinTime(instant)}` === intl.format(instant),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['2027-03-27', '18:00', '2027-03-27T17:00:00Z'],
  ['2027-03-28', '01:59', '2027-03-28T00:59:00Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['2027-03-28', '03:00', '2027-03-28T01:00:00Z'],
  ['2027-03-28', '18:00', '2027-03-28T16:00:00Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
  ['2027-10-31', '03:00', '2027-10-31T02:00:00Z'],
  ['2027-10-31', '18:00', '2027-10-31T17:00:00Z'],
])('%s at %s in Berlin is %s', (day, time, utc) => {
  expect(berlinInstant(day, time)).toBe(Date.parse(utc));
});

test('a moved clock starts on its day and keeps running', () => {
  let now = Date.parse('2027-01-06T22:30:00Z');
  const clock = clockMovedTo('2026-06-21', () => now);
  expect([berlinDay(clock()), berlinTime(clock())]).toEqual(['2026-06-21', '23:30']);
  now += 3_600_000;
  expect(berlinDay(clock())).toBe('2026-06-22');
});

test('day arithmetic is reversible and keeps the weekday over whole weeks', () => {
  fc.assert(
    fc.property(instants, fc.integer({ min: -100, max: 100 }), (instant, weeks) => {
      const day = berlinDay(instant);
      const later = addDays(day, weeks * 7);
      return daysBetween(day, later) === weeks * 7 && weekdayOf(later) === weekdayOf(day);
    }),
    { seed: 2 },
  );
  expect(weekdayOf('2027-01-04')).toBe(0);
});

test('months end where the calendar says', () => {
  expect(addMonths('2026-08-31', 18)).toBe('2028-02-29');
  expect(['2027-02-29', '2027-13-01', '27-01-01'].map(isDay)).toEqual([false, false, false]);
});
