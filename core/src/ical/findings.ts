import { withoutBoilerplate } from '../bins/details.ts';
import { readTitle, type Title } from '../bins/title.ts';
import type { Pickup } from '../calendar/calendar.ts';
import type { ReadEvent } from '../import/reading.ts';
import type { Entry } from './entries.ts';
import { pickupOfEntry } from './pickup.ts';
import { ICalendarRefusal, MOST_DATES } from './refusal.ts';
import { isBrought, joinRounds, stopOfEntry, type Kerbside } from './stops.ts';

/** One bin on one day, with what may tell it from its namesakes. */
export interface Finding {
  event: ReadEvent;
  entry: Entry;
  /** The title's district, and its words that name no bin. */
  district?: string;
  rest: string;
  isStop: boolean;
}

const MOST_TITLES = 1000;
const MOST_STOPS = 3000;
const WRITTEN_DATE = /\b\d\d?\.\d\d?\.(?:\d{4}|\d\d)\b/g;

/** Reads each title once, however many entries carry it. */
function titleReader(): (entry: Entry) => Title {
  const known = new Map<string, Title | null>();
  /** Null for a title that says nothing, such as "Abfuhrtermin". */
  function read(text: string): Title | null {
    const key = text.includes('.') ? text.replace(WRITTEN_DATE, '1.1.') : text;
    let title = known.get(key);
    if (title === undefined) {
      if (known.size >= MOST_TITLES) throw new ICalendarRefusal('too-many-dates');
      title = /\p{L}/u.test(withoutBoilerplate(key)) ? readTitle(key) : null;
      known.set(key, title);
    }
    return title;
  }
  return ({ summary, categories, description }) =>
    read(summary) ?? read(categories) ?? read(description.split('\n', 1)[0] ?? '') ?? readTitle(summary);
}

/** The collections among the entries, and the number of entries that are none. */
export function findingsOf(entries: Entry[]): { findings: Finding[]; notices: number } {
  const titleOf = titleReader();
  const findings: Finding[] = [];
  function add(entry: Entry, { bins, rest }: Title, pickup: Pickup, isStop: boolean): void {
    if (findings.length >= MOST_DATES) throw new ICalendarRefusal('too-many-dates');
    for (const { name, category, district } of bins) {
      const event = Object.assign({ date: pickup.date, bin: name, category, confidence: 1 }, pickup);
      findings.push({ event, entry, district, rest, isStop });
    }
  }

  const kerbside: Kerbside = { locations: new Set(), times: new Set() };
  const stops: Entry[] = [];
  let notices = 0;
  for (const entry of entries) {
    const title = titleOf(entry);
    if (title.bins.length === 0) notices++;
    else if (isBrought(title, entry.summary)) stops.push(entry);
    else {
      kerbside.locations.add(entry.location);
      kerbside.times.add(entry.time);
      add(entry, title, pickupOfEntry(entry, false), false);
    }
  }
  if (stops.length > MOST_STOPS) throw new ICalendarRefusal('too-many-dates');
  for (const entry of joinRounds(stops)) {
    const title = titleOf(entry);
    add(entry, title, { ...pickupOfEntry(entry, true), ...stopOfEntry(entry, title, kerbside) }, true);
  }
  return { findings, notices };
}
