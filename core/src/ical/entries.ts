// From a file's events, with their series and exceptions, to one entry for each day.
import { MINUTE_MS, type Time } from '../days/berlin.ts';
import { addDays, daysBetween, type Day, type DayRange } from '../days/day.ts';
import { importWindow } from '../import/window.ts';
import { textOf, type Component, type PropertyName } from './components.ts';
import {
  DAY_MINUTES,
  inBerlin,
  minutesOfDay,
  momentOf,
  zonesOf,
  type Moment,
  type Zones,
} from './moments.ts';
import { daysOfRule, parseRule, type Rule } from './recurrence.ts';
import { ICalendarRefusal, MOST_DATES } from './refusal.ts';

/** One event on one day, by Berlin's clock. */
export interface Entry {
  day: Day;
  /** Missing for a whole day. */
  time?: Time;
  minutes: number;
  summary: string;
  categories: string;
  description: string;
  location: string;
  isTentative: boolean;
  rule?: Rule;
  /** The day of the series that this entry stands in for. */
  replaces?: Day;
}

interface Context {
  window: DayRange;
  zones: Zones;
  spend: (days: number) => void;
}

const MOST_DAYS_TRIED = 500_000;
const LONGEST_TEXT = 1000;

const WITHIN_A_DAY = /FREQ=(?:SECOND|MINUTE|HOUR)LY/i;

const repeats = ({ properties }: Component): boolean => Boolean(properties.RRULE ?? properties.RDATE);
const isCancelled = (event: Component): boolean => /^CANCEL/i.test(textOf(event, 'STATUS'));

function firstMoment({ properties }: Component, name: PropertyName, zones: Zones): Moment | null {
  const property = properties[name]?.[0];
  return property ? momentOf(property, zones) : null;
}

/** Every readable value of a property. Of a period, that is its start. */
function momentsOf(event: Component, name: PropertyName, zones: Zones): Moment[] {
  const moments: Moment[] = [];
  for (const { parameters, value } of event.properties[name] ?? []) {
    for (const one of value.split(',')) {
      const moment = momentOf({ parameters, value: one.split('/', 1)[0] ?? '' }, zones);
      if (moment) moments.push(moment);
    }
  }
  return moments;
}

function minutesOf(event: Component, start: Moment, zones: Zones): number {
  const end = firstMoment(event, 'DTEND', zones);
  if (end) return (end.clock - start.clock) / MINUTE_MS;
  if (!event.properties.DURATION) return 0;
  const [, weeks = 0, days = 0, hours = 0, minutes = 0] =
    /^P(?:(\d{1,3})W)?(?:(\d{1,3})D)?T?(?:(\d{1,3})H)?(?:(\d{1,5})M)?/i.exec(textOf(event, 'DURATION')) ?? [];
  return (Number(weeks) * 7 + Number(days)) * DAY_MINUTES + Number(hours) * 60 + Number(minutes);
}

/** An exception takes from its series what it does not say itself. */
function entryOf(event: Component, start: Moment, zones: Zones, series = event): Entry {
  const text = (name: PropertyName): string =>
    textOf(event.properties[name]?.[0]?.value ? event : series, name).slice(0, LONGEST_TEXT);
  const local = inBerlin(start);
  return {
    day: local.day,
    time: local.time,
    minutes: minutesOf(event, start, zones),
    summary: text('SUMMARY'),
    categories: text('CATEGORIES'),
    description: text('DESCRIPTION'),
    location: text('LOCATION'),
    isTentative: /^TENTATIVE/i.test(textOf(event, 'STATUS')),
  };
}

/** The last day that UNTIL allows a series which starts at this time. */
function lastDay(until: Moment, { time }: Entry): Day {
  const end = inBerlin(until);
  // For whole days, 23:59 UTC means the end of that day, and only Berlin's midnight the start of the next.
  if (!time) return end.time === '00:00' ? end.day : until.day;
  // Writers disagree by an hour about summer time, so only a clearly earlier time ends the series the day before.
  const isTooEarly = end.time && minutesOfDay(end.time) + 120 <= minutesOfDay(time);
  return isTooEarly && until.offset === 0 ? addDays(end.day, -1) : end.day;
}

/** The days of a series by its rule, or null if the rule cannot be read. */
function daysOfSeries(rule: Rule, start: Moment, first: Entry, { window, spend }: Context): Day[] | null {
  const until = momentOf({ parameters: '', value: rule.until || window.until });
  if (!until) return null;
  const shift = daysBetween(start.day, first.day);
  const last =
    until.time === start.time && until.offset === start.offset
      ? addDays(until.day, shift)
      : lastDay(until, first);
  const range = {
    from: addDays(window.from, -shift),
    until: addDays(last < window.until ? last : window.until, -shift),
  };
  const days = daysOfRule(rule, start.day, range, spend);
  return shift ? days.map((day) => addDays(day, shift)) : days;
}

/** None if the event's dates cannot be read. */
function entriesOfEvent(event: Component, exceptions: Component[], context: Context): Entry[] {
  const { zones, window } = context;
  const start = firstMoment(event, 'DTSTART', zones);
  if (!start) return [];
  const first = entryOf(event, start, zones);
  if (!repeats(event)) return [first];

  const ruleText = textOf(event, 'RRULE');
  const rule = ruleText ? parseRule(ruleText) : undefined;
  const byRule = rule && daysOfSeries(rule, start, first, context);
  if (rule === null || byRule === null) return [];

  // A series that starts at Berlin's midnight, written as 22:00 UTC, stays on its weekday in winter too.
  const dayOf = (moment: Moment): Day =>
    moment.time === start.time && moment.offset === start.offset
      ? addDays(moment.day, daysBetween(start.day, first.day))
      : inBerlin(moment).day;
  const daysIn = (component: Component, name: PropertyName): Day[] =>
    momentsOf(component, name, zones).map(dayOf);

  const days = new Map<Day, Entry>();
  const firstDays = rule && first.day < window.from ? [] : [first.day];
  for (const day of [...firstDays, ...(byRule ?? []), ...daysIn(event, 'RDATE')])
    days.set(day, { ...first, day, rule });
  for (const day of daysIn(event, 'EXDATE')) days.delete(day);

  for (const exception of exceptions) {
    const [replaces] = daysIn(exception, 'RECURRENCE-ID');
    const moved = firstMoment(exception, 'DTSTART', zones);
    if (!replaces) continue;
    if (isCancelled(exception)) days.delete(replaces);
    else if (moved) {
      const standIn = { ...entryOf(exception, moved, zones, event), rule };
      const movesLaterOnes = /THISANDFUTURE/i.test(
        exception.properties['RECURRENCE-ID']?.[0]?.parameters ?? '',
      );
      context.spend(movesLaterOnes ? days.size : 0);
      for (const day of movesLaterOnes ? days.keys() : []) {
        if (day > replaces)
          days.set(day, { ...standIn, day: addDays(day, daysBetween(replaces, standIn.day)) });
      }
      days.set(replaces, { ...standIn, replaces });
    }
  }
  return [...days.values()];
}

/** Each event with the exceptions to its series. An exception whose series is missing stands for itself. */
function withExceptions(events: Component[]): Map<Component, Component[]> {
  const isException = (event: Component): boolean => event.properties['RECURRENCE-ID'] !== undefined;
  const all = new Map(
    events.filter((event) => !isException(event)).map((event) => [event, [] as Component[]]),
  );
  const series = [...all.keys()].filter(repeats);
  const byUid = new Map(series.map((event) => [textOf(event, 'UID'), all.get(event)]));
  const revision = (event: Component): number => Number(textOf(event, 'SEQUENCE')) || 0;
  for (const exception of events.filter(isException).sort((a, b) => revision(a) - revision(b))) {
    const ofItsSeries = byUid.get(textOf(exception, 'UID'));
    if (ofItsSeries) ofItsSeries.push(exception);
    else all.set(exception, []);
  }
  return all;
}

/** Series are followed through the import window and no further. */
export function entriesOf(components: Component[], today: Day): { entries: Entry[]; unusable: number } {
  let tried = 0;
  const spend = (days: number): void => {
    tried += days;
    if (tried > MOST_DAYS_TRIED) throw new ICalendarRefusal('too-many-dates');
  };
  const context = { window: importWindow(today), spend, zones: zonesOf(components, today, spend) };
  const events = components.filter(({ name }) => name === 'VEVENT');

  const entries: Entry[] = [];
  let unusable = 0;
  for (const [event, exceptions] of withExceptions(events)) {
    if (isCancelled(event)) continue;
    const found = entriesOfEvent(event, exceptions, context);
    if (found.length === 0) unusable++;
    if (entries.length + found.length > MOST_DATES) throw new ICalendarRefusal('too-many-dates');
    entries.push(...found);
  }
  if (entries.length === 0 && events.some((event) => WITHIN_A_DAY.test(textOf(event, 'RRULE')))) {
    throw new ICalendarRefusal('too-many-dates');
  }
  return { entries, unusable };
}
