import * as fc from 'fast-check';
import { isDay } from '../days/day.ts';
import { readICalendar, readICalendarText } from './read.ts';
import { ICalendarRefusal, MAX_ICALENDAR_BYTES } from './refusal.ts';
import { calendar, datesIn, event, on, read, TODAY } from './test/files.ts';

const TEXT = calendar(
  on('2027-01-12', 'Restmüll', 'LOCATION:Mühlenstraße 7'),
  on('2027-01-19', 'Grünabfälle\\, Gelbe Säcke', 'BEGIN:VALARM', 'SUMMARY:Papier', 'END:VALARM'),
);
const EXPECTED = {
  events: [
    { date: '2027-01-12', bin: 'Restmüll', category: 'residual', confidence: 1 },
    { date: '2027-01-19', bin: 'Grünabfälle', category: 'organic', confidence: 1 },
    { date: '2027-01-19', bin: 'Gelbe Säcke', category: 'packaging', confidence: 1 },
  ],
  districts: [],
  skipped: 0,
};

function refusalOf(file: string | Uint8Array) {
  try {
    readICalendar(Buffer.from(file), TODAY);
    return null;
  } catch (error) {
    if (error instanceof ICalendarRefusal) return error.code;
    throw error;
  }
}

test.each<[string, string | Buffer]>([
  ['UTF-8', TEXT],
  ['UTF-8 with a byte-order mark', `\ufeff${TEXT}`],
  ['Latin-1', Buffer.from(TEXT, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['decomposed umlauts', TEXT.normalize('NFD')],
  ['LF', TEXT.replaceAll('\r\n', '\n')],
  ['CR', TEXT.replaceAll('\r\n', '\r')],
  ['CR CR LF', TEXT.replaceAll('\r\n', '\r\r\n')],
  ['blank lines', TEXT.replaceAll('\r\n', '\n\n')],
  ['indented lines', TEXT.replaceAll('\r\n', '\n    ')],
  ['spaces at line ends', TEXT.replaceAll('\r\n', ' \r\n')],
  ['folded lines', TEXT.replace('Rest', 'Re\r\n\tst')],
  [
    'a fold within a character',
    Buffer.from(Buffer.from(TEXT).toString('latin1').replaceAll('\xc3', '\xc3\r\n '), 'latin1'),
  ],
  ['lower-case names', TEXT.replace(/^(?:BEGIN|END).*|^[A-Z;=]+:/gm, (name) => name.toLowerCase())],
  ['text around the calendar', `<b>Warning</b>: deprecated\n${TEXT}<!-- 0.2 s -->`],
  ['a colon in a quoted parameter', TEXT.replace('SUMMARY:R', 'SUMMARY;ALTREP="http://a.example":R')],
  ['two calendars', TEXT.replace('END:VEVENT\r\n', '$&END:VCALENDAR\r\nBEGIN:VCALENDAR\r\n')],
  ['the same calendar twice', TEXT + TEXT],
  ['an event that is never ended', TEXT.replace('END:VEVENT\r\n', '')],
])('reads %s', (_, file) => {
  expect(readICalendar(Buffer.from(file), TODAY)).toEqual(EXPECTED);
});

test.each(['Restmüll', 'Grünschnitt', 'Gelbe Säcke', 'Restmüll 1,1 m³', 'Weiße Ware'])(
  'reads %s from a Latin-1 file with nothing else in it',
  (name) => {
    const { events } = readICalendar(Buffer.from(calendar(on('2027-01-12', name)), 'latin1'), TODAY);
    expect(events.map(({ bin }) => bin)).toEqual([name]);
  },
);

test.each<[string, string | Buffer]>([
  ['empty', ''],
  ['empty', '\ufeff \r\n'],
  ['not-a-calendar', '<!DOCTYPE html><title>404 Not Found</title>'],
  ['not-a-calendar', 'BEGIN:VCARD\r\nFN:Restmüll\r\nEND:VCARD'],
  ['not-a-calendar', Buffer.from('\xff\xfe\0\0B\0\0\0E\0\0\0G\0\0\0I\0\0\0N\0\0\0', 'latin1')],
  ['too-large', TEXT.padEnd(MAX_ICALENDAR_BYTES + 1)],
  ['cut-off', TEXT + TEXT.slice(0, 60)],
  ['too-many-dates', calendar(on('2027-01-12', 'Bio', 'RRULE:FREQ=SECONDLY'))],
  ['too-many-dates', calendar(Array(40).fill(on('2027-01-01', 'Bio', 'RRULE:FREQ=DAILY')))],
  ['too-many-dates', calendar(Array(9).fill(on('1601-01-01', 'Bio', 'RRULE:FREQ=DAILY;COUNT=999999')))],
])('refuses as %s (%#)', (code, file) => {
  expect(refusalOf(file)).toBe(code);
});

test('refuses the file wherever it is cut', () => {
  const cuts = Array.from({ length: TEXT.trimEnd().length - 15 }, (_, i) => TEXT.slice(0, 15 + i));
  expect(new Set(cuts.map(refusalOf))).toEqual(new Set(['cut-off']));
});

test('a calendar without events has no dates', () => {
  expect(read()).toEqual({ events: [], districts: [], skipped: 0 });
});

test('a bad duration loses no date', () => {
  const days = Array.from({ length: 12 }, (_, i) => `2027-02-${10 + i}`);
  expect(datesIn(days.map((day) => on(day, 'Bio', 'DURATION:5')))).toEqual(days);
});

test('bad events and notices are counted, and the others kept', () => {
  const { events, skipped } = read(
    on('2027-02-30', 'Bio'),
    event('SUMMARY:Bio'),
    on('2027-02-01', ''),
    on('2027-02-02', 'Bio', 'RRULE:FREQ=MINUTELY'),
    on('2027-02-03', 'Bio', 'RRULE:FREQ=WEEKLY;INTERVAL=0'),
    on('2027-02-04', 'Gebühren fällig'),
    on('2027-02-05', 'Papier', 'a line that is no property'),
  );
  expect(events.map(({ date }) => date)).toEqual(['2027-02-05']);
  expect(skipped).toBe(6);
});

test('a title that says nothing gives way to the categories or the description', () => {
  const { events } = read(
    on('2027-02-01', 'Abfuhrtermin', 'CATEGORIES:Biotonne'),
    on('2027-02-02', 'Müllabfuhr', 'DESCRIPTION:Papier\\nKein Restmüll'),
    on('2027-02-03', 'Korken', 'DESCRIPTION:Nicht in den Restmüll'),
  );
  expect(events.map(({ category }) => category)).toEqual(['organic', 'paper', 'other']);
});

describe('fuzzing', () => {
  const isSound = (readFile: () => ReturnType<typeof read>) => {
    try {
      const { events, districts } = readFile();
      return events.every(
        ({ date, bin, district, shiftedFrom }) =>
          isDay(date) &&
          isDay(shiftedFrom ?? date) &&
          bin !== '' &&
          (!district || districts.includes(district)),
      );
    } catch (error) {
      if (error instanceof ICalendarRefusal) return true;
      throw error;
    }
  };

  test('damaged text gives sound events or a refusal', () => {
    const whole = calendar(
      ['BEGIN:VTIMEZONE', 'TZID:X', 'BEGIN:STANDARD', 'DTSTART:19701101T020000', 'TZOFFSETTO:-0800'],
      ['RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU', 'END:STANDARD', 'END:VTIMEZONE'],
      event(
        'UID:a',
        'DTSTART;TZID=X:20270104T150000',
        'SUMMARY:Bio Bezirk 1',
        'RRULE:FREQ=WEEKLY;COUNT=4',
        'EXDATE:20270111',
      ),
      event('UID:a', 'RECURRENCE-ID:20270118T230000Z', 'DTSTART:20270119', 'DURATION:P1D'),
      on(
        '2027-01-07',
        'Papier / Bio Bezirk 2-3',
        'DESCRIPTION:verlegt auf 08.01.',
        'RDATE:20270301,20270401',
      ),
      on('2027-01-09', 'Giftmobil', 'DESCRIPTION:9:00-11:00 Markt', 'LOCATION:Markt'),
    );
    const insertion = fc.oneof(
      fc.constantFrom(...'09:;,=-\\\n "(Z', '9999', '0000'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const damage = fc.tuple(fc.nat(whole.length - 16), fc.nat(6), insertion);
    fc.assert(
      fc.property(fc.array(damage, { maxLength: 5 }), (damages) => {
        const text = damages.reduce(
          (so, [at, cut, put]) => so.slice(0, at) + put + so.slice(at + cut),
          whole,
        );
        return isSound(() => readICalendarText(text, TODAY));
      }),
      { seed: 2, numRuns: 10_000 },
    );
  });

  test('arbitrary bytes give sound events or a refusal', () => {
    const [before = '', after = ''] = calendar(on('2027-01-12', '|')).split('|');
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 60, size: 'max' }), fc.boolean(), (bytes, isWrapped) => {
        const file = isWrapped ? Buffer.concat([Buffer.from(before), bytes, Buffer.from(after)]) : bytes;
        return isSound(() => readICalendar(file, TODAY));
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});
