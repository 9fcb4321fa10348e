// When and where to bring waste that is not collected at the kerb.
import { tidy } from '../bins/details.ts';
import type { Title } from '../bins/title.ts';
import type { Pickup } from '../calendar/calendar.ts';
import { plainText } from '../text/plain.ts';
import type { Entry } from './entries.ts';
import { minutesOfDay } from './moments.ts';

export type Stop = Pick<Pickup, 'time' | 'place' | 'note'>;

/** What the file's kerbside collections carry: the resident's address, and the hour at which rounds begin. */
export interface Kerbside {
  locations: Set<string>;
  times: Set<string | undefined>;
}

const LONGEST_PLACE = 120;
const LONGEST_NOTE = 500;
const LONGEST_ROUND = 3000;
const LONGEST_STOP_MINUTES = 10 * 60;

const BROUGHT = /mobil(?!i)|annahme|abgabe|anlieferung|sammel(?:stelle|platz|punkt)|bring|drop-?off/i;
const CLOCK = '([01]?\\d|2[0-3])(?:[:.]([0-5]\\d))?';
const HOURS = new RegExp(
  `(?:\\b(?:jeweils|von|um|zwischen) ){0,2}(?<![\\d.:/-])${CLOCK}( ?Uhr)? ?(?:[-–]|bis|und) ?${CLOCK}(?!\\d|\\.\\d|\\. ?\\d)( ?Uhr| ?h\\b)?`,
  'gi',
);
const NOT_A_PLACE = /^.*?\d\.\d{2,4}\s|nicht vergessen!?|\b(?:Uhrzeit|Zeit|Hinweis|Stand(?:ort|platz)|Ort):/g;
const LABELLED_PLACE = /^ ?(?:Stand(?:ort|platz)|Ort|Haltestelle|Sammelstelle|Wo): *(.+)/im;

export const isBrought = ({ bins }: Title, summary: string): boolean =>
  bins.every(({ category }) => category === 'hazardous') || (bins.length === 1 && BROUGHT.test(summary));

const clock = (hours: string | number, minutes: string | number = 0): string =>
  `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;

/** A line such as "Marktplatz, 9 bis 11 Uhr". */
function stopIn(line: string, { bins }: Title): { time: string; place: string }[] {
  const match = [...line.matchAll(HOURS)].find(([, , a, uhr, , b, lastUhr]) => uhr ?? lastUhr ?? (a && b));
  if (!match) return [];
  const [whole, fromHours = '', fromMinutes, , untilHours = '', untilMinutes] = match;
  const name = bins[0]?.name ?? '';
  const around = line.replace(whole, ' ').replace(NOT_A_PLACE, ' ').trim();
  const afterName = around.includes(name) ? around.slice(around.indexOf(name) + name.length) : around;
  const place = tidy(tidy(afterName).replace(/^\((.*)\)$/, '$1')).replace(/^in /, '');
  return [{ time: `${clock(fromHours, fromMinutes)}–${clock(untilHours, untilMinutes)}`, place }];
}

function ownHours({ time, minutes }: Entry, kerbside: Kerbside): string | undefined {
  if (!time || time < '07:00' || kerbside.times.has(time) || minutes > LONGEST_STOP_MINUTES) return undefined;
  const end = minutesOfDay(time) + Math.round(minutes);
  return minutes > 0 ? `${time}–${clock(Math.floor(end / 60) % 24, end % 60)}` : time;
}

function ownLocation({ location }: Entry, hasHours: boolean, { locations }: Kerbside): string {
  // With nothing to compare it to, a bare street and number is most likely the resident's own.
  const isHome = locations.has(location) || (locations.size === 0 && !hasHours && /\d/.test(location));
  return isHome || /\bsiehe\b/.test(location) ? '' : plainText(location).replaceAll('\n', ', ');
}

/** The stop of one entry. Further stops that its description lists become the note. */
export function stopOfEntry(entry: Entry, title: Title, kerbside: Kerbside): Stop {
  const text = plainText(`${entry.summary}\n${entry.description}`);
  const listed = text.split('\n').flatMap((line) => stopIn(line, title));
  const [first, ...further] = listed.sort((a, b) => minutesOfDay(a.time) - minutesOfDay(b.time));
  const time = first?.time ?? ownHours(entry, kerbside);
  const others = further
    .filter((stop) => stop.time !== time)
    .map((stop) => tidy(`${stop.time} ${stop.place}`));
  const location = ownLocation(entry, time !== undefined, kerbside);
  const places =
    others.length > 0 ? [first?.place, location] : [LABELLED_PLACE.exec(text)?.[1], location, first?.place];
  const place = places.find(Boolean) ?? (time && title.rest);
  return {
    ...(time && { time }),
    ...(place && { place: tidy(place.slice(0, LONGEST_PLACE)) }),
    ...(others.length > 0 && { note: [...new Set(others)].join('; ').slice(0, LONGEST_NOTE) }),
  };
}

/** Entries that differ only in their descriptions are one round, with all its stops in one description. */
export function joinRounds(entries: Entry[]): Entry[] {
  const rounds = new Map<string, Entry>();
  for (const entry of entries) {
    const key = [entry.day, entry.time, entry.summary, entry.location].join('\n');
    const earlier = rounds.get(key)?.description;
    const description = earlier
      ? `${earlier}\n${entry.description}`.slice(0, LONGEST_ROUND)
      : entry.description;
    rounds.set(key, { ...entry, description });
  }
  return [...rounds.values()];
}
