// The syntax of RFC 5545, read leniently: strict parsers give up a whole file at its first bad line.
import { ICalendarRefusal } from './refusal.ts';

export interface Property {
  /** As written, with a semicolon before each. */
  parameters: string;
  value: string;
}

const NAMES = [
  'DTSTART',
  'DTEND',
  'DURATION',
  'RRULE',
  'RDATE',
  'EXDATE',
  'UID',
  'RECURRENCE-ID',
  'SEQUENCE',
  'SUMMARY',
  'DESCRIPTION',
  'LOCATION',
  'CATEGORIES',
  'STATUS',
  'TZID',
  'TZOFFSETTO',
] as const;

export type PropertyName = (typeof NAMES)[number];

export interface Component {
  name: string;
  properties: Partial<Record<PropertyName, Property[]>>;
  children: Component[];
}

const FOLD = /(?:\r{0,2}\n|\r)[ \t]/g;
/** Most lines of a file are of no interest, and cost least if nothing matches them. */
const WANTED_LINE = new RegExp(
  `[\\r\\n](BEGIN|END|${NAMES.join('|')}) ?(;(?:"[^"\\r\\n]*"|[^:"\\r\\n])*)?:([^\\r\\n]*)`,
  'gi',
);
const TOP_LEVEL = ['VEVENT', 'VTODO', 'VTIMEZONE'];

const isLineEnd = (byte?: number): boolean => byte === 0x0a || byte === 0x0d;

/** Many writers fold after 75 bytes, even within a UTF-8 character. Such folds must go before decoding. */
export function mendSplitCharacters(file: Uint8Array): Uint8Array {
  const mended = new Uint8Array(file.length);
  let length = 0;
  for (let i = 0; i < file.length; i++) {
    const byte = file[i] ?? 0;
    if (byte >> 6 === 0b10 && (file[i - 1] === 0x20 || file[i - 1] === 0x09) && isLineEnd(file[i - 2])) {
      length--;
      while (isLineEnd(mended[length - 1])) length--;
    }
    mended[length++] = byte;
  }
  return mended.subarray(0, length);
}

function unfolded(text: string): string {
  // Templates indent whole files, which is not folding.
  const isIndented = !/^BEGIN: ?VEVENT/im.test(text) && /^[ \t]+BEGIN:VEVENT/im.test(text);
  return isIndented ? text.replace(/^[ \t]+/gm, '') : text.replace(FOLD, '');
}

/** The events and time zones of all calendars in a text. */
export function componentsOf(text: string): Component[] {
  const start = text.search(/BEGIN: ?VCALENDAR/i);
  if (start < 0) throw new ICalendarRefusal(text.trim() ? 'not-a-calendar' : 'empty');

  const lines = unfolded(text.slice(start));
  const components: Component[] = [];
  let top: Component | undefined;
  let current: Component | undefined;
  let isComplete = false;
  for (let line; (line = WANTED_LINE.exec(lines));) {
    const name = (line[1] ?? '').toUpperCase() as PropertyName | 'BEGIN' | 'END';
    const value = line[3] ?? '';
    if (name === 'BEGIN') {
      current = { name: value.trim().toUpperCase(), properties: {}, children: [] };
      if (TOP_LEVEL.includes(current.name)) components.push((top = current));
      else top?.children.push(current);
      isComplete = false;
    } else if (name === 'END') {
      if (current === top) top = undefined;
      current = top;
      isComplete = /^\s*VCALENDAR/i.test(value);
    } else if (current) {
      const property = { parameters: line[2] ?? '', value };
      const earlier = current.properties[name];
      if (earlier) earlier.push(property);
      else current.properties[name] = [property];
    }
  }
  if (!isComplete) throw new ICalendarRefusal('cut-off');
  return components;
}

/** The first value of a property, unescaped, or the empty text. */
export function textOf({ properties }: Component, name: PropertyName): string {
  const value = properties[name]?.[0]?.value.trim() ?? '';
  if (!value.includes('\\')) return value;
  return value.replace(/\\./g, (pair) => (pair === '\\n' || pair === '\\N' ? '\n' : pair.slice(1)));
}
