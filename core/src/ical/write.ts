import { labelOf, reminderOf } from '../address/household.ts';
import type { Address } from '../address/records.ts';
import { addDays, isWithin, type Day } from '../days/day.ts';
import { formatDate } from '../days/format.ts';
import { isSample, stopOf } from '../reminders/words.ts';
import { scheduleOf, type ScheduledCollection } from '../schedule/schedule.ts';
import type { Language } from '../texts/bilingual.ts';
import { translators, type Translator } from '../texts/translate.ts';
import { DAY_MINUTES, minutesOfDay } from './moments.ts';

export interface WriteOptions {
  language: Language;
  /** At each address's reminder time on the day before, except for its muted bins and its pause. */
  alarm?: boolean;
  /** Earlier dates are left out. */
  from?: Day;
}

const LINE_BYTES = 75;
/** Required on every event. A fixed one keeps the file, and so its ETag, the same while the dates are. */
const STAMP = 'DTSTAMP:20250101T000000Z';
/** A calendar must hold at least one component. */
const FILLER = [
  ...['BEGIN:VTIMEZONE', 'TZID:UTC', 'BEGIN:STANDARD', 'DTSTART:19700101T000000'],
  ...['TZOFFSETFROM:+0000', 'TZOFFSETTO:+0000', 'END:STANDARD', 'END:VTIMEZONE'],
];

const escaped = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

/** Breaks a line after 75 bytes of UTF-8, never within a character. */
function folded(line: string): string {
  if (line.length * 3 <= LINE_BYTES) return line;
  const pieces: string[] = [];
  let [start, bytes] = [0, 0];
  for (let i = 0; i < line.length; i++) {
    const code = line.codePointAt(i) ?? 0;
    const size = code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
    if (bytes + size > LINE_BYTES) {
      pieces.push(line.slice(start, i));
      [start, bytes] = [i, 1];
    }
    bytes += size;
    if (size === 4) i++;
  }
  return [...pieces, line.slice(start)].join('\r\n ');
}

const dateValue = (day: Day): string => day.replaceAll('-', '');

function remarks(address: Address, collection: ScheduledCollection, t: Translator): string {
  const { date, place, time, holiday, uncertain, unconfirmed, note } = collection;
  const movedFrom = collection.editedFrom ?? collection.shiftedFrom;
  const lines = [
    isSample(address, [collection]) && t('ical.sample'),
    place ? t('ical.bring', { stop: stopOf(collection) }) : time && t('ical.time', { time }),
    movedFrom && movedFrom !== date && t('ical.moved', { date: formatDate(movedFrom, t) }),
    holiday && t('ical.holiday', { holiday: t.language === 'de' ? holiday.localName : holiday.name }),
    uncertain && t('ical.uncertain'),
    unconfirmed && t('ical.unconfirmed'),
    note,
  ];
  return lines.filter(Boolean).join('\n');
}

function alarmLines(
  address: Address,
  { bin, date }: ScheduledCollection,
  title: string,
  t: Translator,
): string[] {
  const { time, mutedBins, pause } = reminderOf(address);
  if (mutedBins.includes(bin.key) || (pause && isWithin(date, pause))) return [];
  return [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escaped(t('ical.alarm', { title }))}`,
    `TRIGGER:-PT${DAY_MINUTES - minutesOfDay(time)}M`,
    'END:VALARM',
  ];
}

/** The addresses' collections as all-day events. The same addresses always give the same text. */
export function writeICalendar(addresses: Address[], { language, alarm, from = '' }: WriteOptions): string {
  const t = translators[language];

  function eventLines(address: Address, collection: ScheduledCollection): string[] {
    const { key, date, bin, place } = collection;
    const title = [
      bin.name,
      addresses.length > 1 && labelOf(address),
      isSample(address, [collection]) && t('common.sampleData'),
    ]
      .filter(Boolean)
      .join(' · ');
    const description = remarks(address, collection, t);
    return [
      'BEGIN:VEVENT',
      `UID:${escaped(`${address.id}/${key}`)}@waste-calendar`,
      STAMP,
      `DTSTART;VALUE=DATE:${dateValue(date)}`,
      `DTEND;VALUE=DATE:${dateValue(addDays(date, 1))}`,
      `SUMMARY:${escaped(title)}`,
      ...(place ? [`LOCATION:${escaped(place)}`] : []),
      ...(description ? [`DESCRIPTION:${escaped(description)}`] : []),
      'TRANSP:TRANSPARENT',
      ...(alarm ? alarmLines(address, collection, title, t) : []),
      'END:VEVENT',
    ];
  }

  const events = addresses.flatMap((address) =>
    scheduleOf(address)
      .collections.filter(({ date }) => date >= from)
      .map((collection) => eventLines(address, collection).map(folded).join('\r\n')),
  );
  const name = escaped(
    [t('common.appName'), ...(addresses.length === 1 ? addresses.map(labelOf) : [])].join(' · '),
  );
  const head = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Waste Collection Calendar//EN',
    `NAME:${name}`,
    `X-WR-CALNAME:${name}`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
  ];
  return [...head.map(folded), ...(events.length > 0 ? events : FILLER), 'END:VCALENDAR', ''].join('\r\n');
}
