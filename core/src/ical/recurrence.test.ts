import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { addDays } from '../days/day.ts';
import { daysOfRule, parseRule } from './recurrence.ts';

const RANGE = { from: '2027-01-01', until: '2028-06-30' };

const days = (rule: string, start: string, range = RANGE) =>
  daysOfRule(parseRule(rule)!, start, range, () => {});

test.each([
  ['FREQ=MONTHLY;BYDAY=-1FR;COUNT=2', '2027-01-29', '2027-01-29 2027-02-26'],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', '2027-01-31 2027-03-31 2027-05-31'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=2', '2027-01-29', '2027-01-29 2027-02-26'],
  ['FREQ=YEARLY;BYWEEKNO=1,10;BYDAY=MO', '2027-01-04', '2027-01-04 2027-03-08 2028-01-03 2028-03-06'],
  ['FREQ=YEARLY;BYYEARDAY=-1', '2026-12-31', '2027-12-31'],
  ['FREQ=YEARLY;BYDAY=2MO', '2027-01-11', '2027-01-11 2028-01-10'],
  ['FREQ=YEARLY', '2024-02-29', '2028-02-29'],
  ['freq=weekly;interval=2;byday=tu,su;wkst=su;count=3;', '2027-01-05', '2027-01-05 2027-01-17 2027-01-19'],
  ['FREQ=YEARLY;INTERVAL=999999999', '2027-01-05', '2027-01-05'],
])('%s from %s', (rule, start, expected) => {
  expect(days(rule, start).join(' ')).toBe(expected);
});

test.each(['', 'FREQ=HOURLY', 'FREQ=DAILY;COUNT=-1', 'FREQ=WEEKLY;BYDAY=XY', 'FREQ=MONTHLY;BYMONTHDAY=x'])(
  '"%s" is no rule',
  (rule) => {
    expect(parseRule(rule)).toBeNull();
  },
);

test('agrees with ical.js', () => {
  const weekdays = fc.subarray(['MO', 'TU', 'WE', 'TH', 'FR', 'SA'], { minLength: 1 });
  const rules = fc.oneof(
    fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'WEEKLY;BYMONTH=4,5,6,7'),
    weekdays.map((list) => `WEEKLY;BYDAY=${list}`),
    fc.tuple(fc.constantFrom(1, 2, 4, -1), weekdays).map(([nth, [day]]) => `MONTHLY;BYDAY=${nth}${day}`),
  );
  fc.assert(
    fc.property(rules, fc.integer({ min: 1, max: 4 }), fc.nat(900), (text, interval, offset) => {
      const rule = `FREQ=${text};INTERVAL=${interval}`;
      const earliest = addDays('2025-01-01', offset);
      // The standard leaves open what a start means that does not fit its rule.
      const [start = ''] = days(`FREQ=${text}`, earliest, { from: earliest, until: '2029-01-01' });
      const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString(start));
      const theirs = [];
      for (let day; (day = iterator.next().toString()) <= RANGE.until;)
        if (day >= RANGE.from) theirs.push(day);
      expect(days(rule, start)).toEqual(theirs);
    }),
    { seed: 4, numRuns: 300 },
  );
});
