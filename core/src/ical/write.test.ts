import { createRequire } from 'node:module';
import * as fc from 'fast-check';
import ICAL from 'ical.js';
import type { Address } from '../address/records.ts';
import { addressWith } from '../reminders/test/addresses.ts';
import { scheduleOf } from '../schedule/schedule.ts';
import { readICalendarText } from './read.ts';
import { writeICalendar } from './write.ts';

const secondParser = createRequire(import.meta.url)('ical');

function parsed(text: string) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, location, startDate, endDate } = new ICAL.Event(component);
    const alarm = component.getFirstSubcomponent('valarm')?.getFirstPropertyValue('trigger') as ICAL.Duration;
    const hoursBefore = alarm && -alarm.toSeconds() / 3600;
    return { uid, summary, description, location, start: `${startDate}`, end: `${endDate}`, hoursBefore };
  });
}

const written = (addresses: Address[], options = {}) =>
  writeICalendar(addresses, { language: 'en', ...options });
const home = addressWith({ Papier: ['2027-01-12', '2027-12-31'], Bio: ['2027-01-12'] });
const keys = scheduleOf(home).collections.map(({ key }) => key);

test('three parsers read the same all-day events', () => {
  const text = written([home]);
  const expected = ['2027-01-12 Bio', '2027-01-12 Papier', '2027-12-31 Papier'];
  const second = Object.values<{ start: Date; summary: string }>(secondParser.parseICS(text)).filter(
    ({ summary }) => summary,
  );
  expect(parsed(text).map(({ start, summary }) => `${start} ${summary}`)).toEqual(expected);
  expect(second.map(({ start, summary }) => `${start.toLocaleDateString('sv')} ${summary}`)).toEqual(
    expected,
  );
  expect(readICalendarText(text, '2027-01-06').events.map(({ date, bin }) => `${date} ${bin}`)).toEqual(
    expected,
  );
  expect(parsed(text).at(-1)?.end).toBe('2028-01-01');
  expect(text).toContain('\r\nREFRESH-INTERVAL;VALUE=DURATION:PT1H\r\n');
});

test('the same dates give the same text, and a moved date keeps its UID', () => {
  const moved = { ...home, edits: { [keys[2]!]: { movedTo: '2027-12-30' } } };
  expect(written([structuredClone(home)])).toBe(written([home]));
  expect(parsed(written([moved]))[2]).toMatchObject({
    uid: parsed(written([home]))[2]?.uid,
    start: '2027-12-30',
    description: 'Moved from 31 December 2027.',
  });
});

test('several addresses have their labels and UIDs of their own', () => {
  const events = parsed(
    written([home, { ...addressWith({ Bio: ['2027-01-12'] }, {}, 'Oma'), id: 'second' }]),
  );
  expect(events.map(({ summary }) => summary)).toEqual([
    'Bio · Zuhause',
    'Papier · Zuhause',
    'Papier · Zuhause',
    'Bio · Oma',
  ]);
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(4);
});

test('unused bins and earlier dates are left out', () => {
  const paper = scheduleOf(home).collections[1]!.bin.key;
  expect(parsed(written([{ ...home, binUse: { [paper]: false } }])).map(({ summary }) => summary)).toEqual([
    'Bio',
  ]);
  expect(parsed(written([home], { from: '2027-01-13' })).map(({ start }) => start)).toEqual(['2027-12-31']);
});

test('alarms follow the reminder time, muted bins and the pause', () => {
  const bio = scheduleOf(home).collections[0]!.bin.key;
  const address = addressWith(
    { Papier: ['2027-01-12', '2027-12-31'], Bio: ['2027-01-12'] },
    { time: '19:30', mutedBins: [bio], pause: { from: '2027-12-24', until: '2027-12-31' } },
  );
  const hours = (options: object) =>
    parsed(written([address], options)).map(({ hoursBefore }) => hoursBefore);
  expect(hours({ alarm: true })).toEqual([undefined, 4.5, undefined]);
  expect(hours({})).toEqual([undefined, undefined, undefined]);
});

test('says what is unusual, in the chosen language', () => {
  const address = addressWith({
    Bio: [
      { date: '2027-03-25', shiftedFrom: '2027-03-26' },
      '2027-03-29',
      { date: '2027-04-05', uncertain: true, unconfirmed: true },
      { date: '2027-04-17', place: 'Markt', time: '09:00–11:00' },
    ],
  });
  const events = parsed(written([address], { language: 'de' }));
  expect(events.map(({ description }) => description)).toEqual([
    'Verlegt vom 26. März 2027.',
    'Feiertag (Ostermontag): Der Termin kann sich verschieben.',
    'Der Termin kann sich noch ändern.\nDieser Termin wurde zuletzt nicht mehr bestätigt.',
    'Hinbringen: Markt, 09:00–11:00',
  ]);
  expect(events[3]?.location).toBe('Markt');
});

test('sample dates say so', () => {
  const [source] = Object.values(home.sources);
  const sample = { ...home, sources: { provider: { ...source, sample: true } } } as Address;
  expect(parsed(written([sample]))[0]).toMatchObject({
    summary: 'Bio · Sample data',
    description: 'This is not a real date.',
  });
});

test('a calendar without dates still has a component', () => {
  expect(new ICAL.Component(ICAL.parse(written([]))).getAllSubcomponents().map(({ name }) => name)).toEqual([
    'vtimezone',
  ]);
});

test('any text stays text, in lines of at most 75 bytes', () => {
  const piece = fc.constantFrom(
    '\n',
    '\nEND:VEVENT\nBEGIN:VEVENT\n',
    ';',
    ',',
    '\\',
    '\\n',
    'ü',
    '🗑',
    '€',
    ' x',
    ':',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 80, size: 'max' }), (pieces) => {
      const note = `(${pieces.join('')})`;
      const text = written([addressWith({ Bio: [{ date: '2027-01-12', note }] })]);
      const lines = text.split('\r\n');
      expect(parsed(text).map(({ description }) => description)).toEqual([note]);
      expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /[\r\n]|\p{Cs}/u.test(line))).toEqual([]);
    }),
    { seed: 5, numRuns: 500 },
  );
});
