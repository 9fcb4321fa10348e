// From a file's events, with their series and exceptions, to one entry for each day.
import { MINUTE_MS, type Time } from '../days/berlin.ts';
import { addDays, DAY_MS, daysBetween, type Day } from '../days/day.ts';
import { importWindow } from '../import/window.ts';
import { propertyOf, textOf, type Component } from './components.ts';
import { inBerlin, later, momentOf, zonesOf, type Moment, type Zones } from './moments.ts';
import { daysOfRule, parseRule, type Rule } from './recurrence.ts';
import { ICalendarRefusal } from './refusal.ts';

/** One event on one day, by Berlin's clock. */
export interface Entry {
  day: Day;
  /** Missing for a whole day. */
  time?: Time;
  minutes: number;
  summary: string;
  description: string;
  location: string;
  isTentative: boolean;
  rule?: Rule;
  /** The day of the series that this entry stands in for. */
  replaces?: Day;
}

interface Context {
  today: Day;
  zones: Zones;
  spend: (days: number) => void;
}

export const MOST_DATES = 20_000;
const MOST_DAYS_TRIED = 500_000;
const LONGEST_TEXT = 1000;

const isCancelled = (event: Component): boolean => /^CANCEL/i.test(textOf(event, 'STATUS'));

/** Every readable value of a property. Of a period, that is its start. */
function momentsOf(event: Component, name: string, zones: Zones): Moment[] {
  const moments: Moment[] = [];
  for (const { parameters, value } of event.properties.get(name) ?? []) {
    for (const one of value.split(',')) {
      const moment = momentOf({ parameters, value: one.split('/', 1)[0] ?? '' }, zones);
      if (moment) moments.push(moment);
    }
  }
  return moments;
}

function minutesOf(event: Component, start: Moment, zones: Zones): number {
  const [end] = momentsOf(event, 'DTEND', zones);
  if (end) return (later(inBerlin(end), 0) - later(start, 0)) / MINUTE_MS;
  const [, weeks = 0, days = 0, hours = 0, minutes = 0] =
    /^P(?:(\d{1,3})W)?(?:(\d{1,3})D)?T?(?:(\d{1,3})H)?(?:(\d{1,5})M)?/i.exec(textOf(event, 'DURATION')) ?? [];
  return ((Number(weeks) * 7 + Number(days)) * DAY_MS) / MINUTE_MS + Number(hours) * 60 + Number(minutes);
}

/** An exception takes from its series what it does not say itself. */
function entryOf(event: Component, start: Moment, zones: Zones, series = event): Entry {
  const text = (name: string): string => (textOf(event, name) || textOf(series, name)).slice(0, LONGEST_TEXT);
  const local = inBerlin(start);
  return {
    day: local.day,
    time: local.time,
    minutes: minutesOf(event, local, zones),
    summary: text('SUMMARY') || text('CATEGORIES') || text('DESCRIPTION'),
    description: text('DESCRIPTION'),
    location: text('LOCATION'),
    isTentative: /^TENTATIVE/i.test(textOf(event, 'STATUS')),
  };
}

/** The entries of an event and its exceptions, or null if its dates cannot be read. */
function entriesOfSeries(event: Component, exceptions: Component[], context: Context): Entry[] | null {
  const { today, zones, spend } = context;
  const [start] = momentsOf(event, 'DTSTART', zones);
  if (!start) return null;
  const first = entryOf(event, start, zones);
  const repeats = ['RRULE', 'RDATE', 'EXDATE'].some((name) => event.properties.has(name));
  if (!repeats && exceptions.length === 0) return [first];

  // A series that starts at Berlin's midnight, written as 22:00 UTC, stays on its weekday in winter too.
  const shift = daysBetween(start.day, first.day);
  const dayOf = (moment: Moment): Day =>
    moment.time && moment.time === start.time && moment.offset === start.offset
      ? addDays(moment.day, shift)
      : inBerlin(moment).day;
  const daysIn = (component: Component, name: string): Day[] => momentsOf(component, name, zones).map(dayOf);

  const ruleText = textOf(event, 'RRULE');
  const rule = ruleText ? parseRule(ruleText) : undefined;
  if (rule === null) return null;
  const days = new Set([first.day, ...daysIn(event, 'RDATE')]);
  if (rule) {
    const window = importWindow(today);
    const end = rule.until ? momentOf({ parameters: '', value: rule.until }) : { day: window.until };
    if (!end) return null;
    const endsBeforeStartTime = end.offset === 0 && (inBerlin(end).time ?? '') < (first.time ?? '');
    const last = addDays(dayOf(end), endsBeforeStartTime && end.time !== start.time ? -1 : 0);
    const until = addDays(last < window.until ? last : window.until, -shift);
    const range = { from: addDays(window.from, -shift), until };
    for (const day of daysOfRule(rule, start.day, range, spend)) days.add(addDays(day, shift));
  }
  for (const day of daysIn(event, 'EXDATE')) days.delete(day);

  const standIns = new Map<Day, Entry>();
  for (const exception of exceptions) {
    const [replaces] = daysIn(exception, 'RECURRENCE-ID');
    const [moved] = momentsOf(exception, 'DTSTART', zones);
    if (!replaces) continue;
    if (moved || isCancelled(exception)) days.delete(replaces);
    if (moved && !isCancelled(exception)) {
      standIns.set(replaces, { ...entryOf(exception, moved, zones, event), rule, replaces });
    }
  }
  return [...[...days].map((day) => ({ ...first, day, rule })), ...standIns.values()];
}

/** Series are followed through the import window and no further. */
export function entriesOf(components: Component[], today: Day): { entries: Entry[]; unreadable: number } {
  let tried = 0;
  const spend = (days: number): void => {
    tried += days;
    if (tried > MOST_DAYS_TRIED) throw new ICalendarRefusal('too-many-dates');
  };
  const context = { today, spend, zones: zonesOf(components, today, spend) };

  const events = components.filter(({ name }) => name === 'VEVENT');
  const isException = (event: Component): boolean => propertyOf(event, 'RECURRENCE-ID') !== undefined;
  const exceptions = new Map<string, Component[]>();
  for (const event of events)
    if ((!isException(event) && event.properties.has('RRULE')) || event.properties.has('RDATE'))
      exceptions.set(textOf(event, 'UID'), []);
  const series = events.filter(
    (event) => !(isException(event) && exceptions.get(textOf(event, 'UID'))?.push(event)),
  );

  const entries: Entry[] = [];
  let unreadable = 0;
  for (const event of series) {
    if (isCancelled(event)) continue;
    const found = entriesOfSeries(event, exceptions.get(textOf(event, 'UID')) ?? [], context);
    if (!found) unreadable++;
    else if (entries.length + found.length > MOST_DATES) throw new ICalendarRefusal('too-many-dates');
    else entries.push(...found);
  }
  return { entries, unreadable };
}
