// The syntax of RFC 5545, read leniently: strict parsers give up a whole file at its first bad line.
import { ICalendarRefusal } from './refusal.ts';

export interface Property {
  /** As written, with a semicolon before each. */
  parameters: string;
  value: string;
}

export interface Component {
  name: string;
  properties: Map<string, Property[]>;
  children: Component[];
}

const CONTENT_LINE = /^([\w-]+)[ \t]*(;(?:"[^"]*"|[^:"])*)?:/;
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

function unfoldedLines(text: string): string[] {
  // Templates indent whole files, which is not folding.
  const isIndented = !/^BEGIN: ?VEVENT/im.test(text) && /^[ \t]+BEGIN:VEVENT/im.test(text);
  const lines: string[] = [];
  for (const line of text.split(/[\r\n]+/)) {
    if (isIndented) lines.push(line.trim());
    else if (line[0] !== ' ' && line[0] !== '\t') lines.push(line);
    else lines.push((lines.pop() ?? '') + line.slice(1));
  }
  return lines;
}

/** The events and time zones of all calendars in a text. */
export function componentsOf(text: string): Component[] {
  const start = text.search(/BEGIN: ?VCALENDAR/i);
  if (start < 0) throw new ICalendarRefusal(text.trim() ? 'not-a-calendar' : 'empty');

  const components: Component[] = [];
  let top: Component | undefined;
  let current: Component | undefined;
  let isComplete = false;
  for (const line of unfoldedLines(text.slice(start))) {
    const match = CONTENT_LINE.exec(line);
    if (!match) continue;
    const name = (match[1] ?? '').toUpperCase();
    const value = line.slice(match[0].length);
    if (name === 'BEGIN') {
      current = { name: value.trim().toUpperCase(), properties: new Map(), children: [] };
      if (TOP_LEVEL.includes(current.name)) components.push((top = current));
      else top?.children.push(current);
      isComplete = false;
    } else if (name === 'END') {
      if (current === top) top = undefined;
      current = top;
      isComplete = /^\s*VCALENDAR/i.test(value);
    } else if (current) {
      const property = { parameters: match[2] ?? '', value };
      const earlier = current.properties.get(name);
      if (earlier) earlier.push(property);
      else current.properties.set(name, [property]);
    }
  }
  if (!isComplete) throw new ICalendarRefusal('cut-off');
  return components;
}

export const propertyOf = (component: Component, name: string): Property | undefined =>
  component.properties.get(name)?.[0];

/** The first value of a property, unescaped, or the empty text. */
export function textOf(component: Component, name: string): string {
  const value = propertyOf(component, name)?.value.trim() ?? '';
  if (!value.includes('\\')) return value;
  return value.replace(/\\(.)/g, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped));
}
