import { datesIn, event, on, read } from './test/files.ts';

const bio = (...lines: string[]) => event('UID:bio', 'SUMMARY:Bio', ...lines);
const MONDAYS = ['DTSTART;VALUE=DATE:20270315', 'RRULE:FREQ=WEEKLY;COUNT=4'];

const zone = (id: string, winter: string, summer: string) => [
  ...['BEGIN:VTIMEZONE', `TZID:${id}`, 'BEGIN:STANDARD', 'DTSTART:16011104T020000', `TZOFFSETTO:${winter}`],
  ...['RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11', 'END:STANDARD', 'BEGIN:DAYLIGHT', 'DTSTART:16010311T020000'],
  ...[`TZOFFSETTO:${summer}`, 'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3', 'END:DAYLIGHT', 'END:VTIMEZONE'],
];

test.each([
  ['DTSTART;VALUE=DATE:20270112', '2027-01-12'],
  ['DTSTART:2027-01-12', '2027-01-12'],
  ['DTSTART;TZID=Pacific;VALUE=DATE:20270112', '2027-01-12'],
  ['DTSTART:20270112T000000', '2027-01-12'],
  ['DTSTART:20270712T220000Z', '2027-07-13'],
  ['DTSTART:20270112T230000Z', '2027-01-13'],
  ['DTSTART:20270112T000000Z', '2027-01-12'],
  ['DTSTART:20270327T230000Z', '2027-03-28'],
  ['DTSTART:20271030T220000Z', '2027-10-31'],
  ['DTSTART;TZID=UTC:20270712T220000', '2027-07-13'],
  ['DTSTART;TZID="W. Europe Standard Time":20270112T000000', '2027-01-12'],
  ['DTSTART;TZID=Europe/Berlin:20270112T000000', '2027-01-12'],
  ['DTSTART;TZID=Pacific:20270112T150000', '2027-01-13'],
  ['DTSTART;TZID=Pacific:20270712T143000', '2027-07-12'],
  ['DTSTART;TZID=Pacific:20270712T150000', '2027-07-13'],
])('%s is %s in Berlin', (start, day) => {
  const zones = [...zone('Pacific', '-0800', '-0700'), ...zone('Europe/Berlin', '+0200', '+0300')];
  expect(datesIn(zones, bio(start))).toEqual([day]);
});

test('an exception moves its date and keeps the title of its series', () => {
  const moved = event('UID:bio', 'RECURRENCE-ID;VALUE=DATE:20270329', 'DTSTART;VALUE=DATE:20270330');
  const { events } = read(moved, bio(...MONDAYS));
  expect(events.map(({ date }) => date)).toEqual(['2027-03-15', '2027-03-22', '2027-03-30', '2027-04-05']);
  expect(events[2]).toMatchObject({ bin: 'Bio', shiftedFrom: '2027-03-29' });
});

test('the latest revision of an exception counts', () => {
  const revision = (sequence: number, day: string) =>
    bio('RECURRENCE-ID:20270329', `DTSTART:${day}`, `SEQUENCE:${sequence}`);
  expect(datesIn(bio(...MONDAYS), revision(2, '20270331'), revision(1, '20270330'))).toEqual([
    '2027-03-15',
    '2027-03-22',
    '2027-03-31',
    '2027-04-05',
  ]);
});

test('an exception can move all later dates', () => {
  expect(
    datesIn(bio(...MONDAYS), bio('RECURRENCE-ID;RANGE=THISANDFUTURE:20270329', 'DTSTART:20270331')),
  ).toEqual(['2027-03-15', '2027-03-22', '2027-03-31', '2027-04-07']);
});

test('excluded and cancelled dates go, and added ones come', () => {
  expect(
    datesIn(
      bio(...MONDAYS, 'EXDATE:20270314T230000Z,20270405', 'RDATE;VALUE=PERIOD:20270406T050000Z/PT1H'),
      bio('RECURRENCE-ID:20270329', 'STATUS:CANCELLED'),
      on('2027-05-03', 'Papier', 'STATUS:CANCELLED'),
    ),
  ).toEqual(['2027-03-22', '2027-04-06']);
});

test('events that merely share a UID are all kept', () => {
  expect(datesIn(bio('DTSTART:20270201'), bio('DTSTART:20270208'))).toHaveLength(2);
});

test('a series at midnight in UTC keeps its weekday when the clocks change', () => {
  expect(
    datesIn(bio('DTSTART:20271024T220000Z', 'RRULE:FREQ=WEEKLY;BYDAY=SU;COUNT=3', 'EXDATE:20271107T220000Z')),
  ).toEqual(['2027-10-25', '2027-11-01']);
});

test.each([
  [';VALUE=DATE:20270104', '20270118', '2027-01-18'],
  [';VALUE=DATE:20270104', '20270117T230000Z', '2027-01-18'],
  [';VALUE=DATE:20270104', '20270117T235959Z', '2027-01-11'],
  [';TZID=Europe/Berlin:20270104T060000', '20270118T050000Z', '2027-01-18'],
  [';TZID=Europe/Berlin:20270104T060000', '20270117T235959Z', '2027-01-11'],
  [':20270103T230000Z', '20270117T230000Z', '2027-01-18'],
])('a series from %s until %s ends on %s', (start, until, last) => {
  expect(datesIn(bio(`DTSTART${start}`, `RRULE:FREQ=WEEKLY;UNTIL=${until}`)).at(-1)).toBe(last);
});

test('a series without end fills the import window, however long ago it began', () => {
  const dates = datesIn(bio('DTSTART:19900101', 'RRULE:FREQ=WEEKLY'));
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2026-12-07', '2028-07-03', 83]);
});

test('a rule that no day fits leaves its first date', () => {
  expect(datesIn(bio('DTSTART:20270201', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'))).toEqual([
    '2027-02-01',
  ]);
});
