// Dates and times as a file writes them, and as Berlin's clocks show them.
import { berlinDay, berlinTime, MINUTE_MS, type Time } from '../days/berlin.ts';
import { addMonths, DAY_MS, dayNumber, isDay, type Day } from '../days/day.ts';
import { propertyOf, textOf, type Component, type Property } from './components.ts';
import { daysOfRule, parseRule } from './recurrence.ts';

export interface Moment {
  day: Day;
  /** Missing for a whole day. */
  time?: Time;
  /** Minutes ahead of UTC. Missing where the time is Berlin's already. */
  offset?: number;
}

/** A zone's minutes ahead of UTC on a day, or undefined if it keeps Berlin's time or is unknown. */
export type Zones = (id: string, day: Day) => number | undefined;

const MOMENT =
  /^\s*(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)?|T)?(Z|[+-]\d\d:?\d\d)?\s*$/i;
const UTC = /^(?:Etc\/)?(?:UTC|GMT|Z|Zulu|Universal)$/i;

function minutesOf(offset: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(offset) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function momentOf({ parameters, value }: Property, zones?: Zones): Moment | null {
  const match = MOMENT.exec(value);
  if (!match) return null;
  const [, year, month, dayOfMonth, hours, minutes, suffix] = match;
  const day = `${year}-${month}-${dayOfMonth}`;
  if (!isDay(day) || Number(hours) > 24 || Number(minutes) > 59) return null;
  if (!hours) return { day };
  const time = `${hours}:${minutes}`;
  if (suffix) return { day, time, offset: minutesOf(suffix) };
  if (/VALUE=DATE(?!-)/i.test(parameters)) return { day };
  const zone = /TZID="?([^";]+)/i.exec(parameters)?.[1];
  return { day, time, offset: zone ? (UTC.test(zone) ? 0 : zones?.(zone, day)) : undefined };
}

/** The milliseconds that a moment's own clock shows, for differences. */
export const wallClock = ({ day, time }: Moment): number =>
  dayNumber(day) * DAY_MS + (time ? minutesOfDay(time) * MINUTE_MS : 0);

export const DAY_MINUTES = 24 * 60;

export const minutesOfDay = (time: Time): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export function inBerlin(moment: Moment): Moment {
  if (moment.offset === undefined) return moment;
  const instant = wallClock(moment) - moment.offset * MINUTE_MS;
  return { day: berlinDay(instant), time: berlinTime(instant) };
}

interface ClockChange {
  day: Day;
  offset: number;
}

function clockChanges(zone: Component, today: Day, spend: (days: number) => void): ClockChange[] {
  const changes = zone.children.flatMap((observance) => {
    const start = propertyOf(observance, 'DTSTART');
    const first = start && momentOf(start)?.day;
    if (!first) return [];
    const rule = parseRule(textOf(observance, 'RRULE'));
    const until = momentOf({ parameters: '', value: rule?.until ?? '' })?.day ?? addMonths(today, 24);
    const days = rule ? daysOfRule(rule, first, { from: addMonths(today, -24), until }, spend) : [];
    const offset = minutesOf(textOf(observance, 'TZOFFSETTO'));
    return [first, ...days].map((day) => ({ day, offset }));
  });
  return changes.sort((a, b) => dayNumber(b.day) - dayNumber(a.day));
}

/** Publishers often describe Berlin's zone wrongly, so only other zones are taken from the file. */
function isCentralEuropean(zone: Component): boolean {
  const offsets = zone.children.map((observance) => minutesOf(textOf(observance, 'TZOFFSETTO')));
  return (
    /berlin|^CES?T$/i.test(textOf(zone, 'TZID')) || offsets.every((offset) => offset === 60 || offset === 120)
  );
}

export function zonesOf(components: Component[], today: Day, spend: (days: number) => void): Zones {
  const foreign = components.filter((zone) => zone.name === 'VTIMEZONE' && !isCentralEuropean(zone));
  const zones = new Map(foreign.map((zone) => [textOf(zone, 'TZID'), clockChanges(zone, today, spend)]));
  return (id, day) => zones.get(id)?.find((change) => change.day <= day)?.offset;
}
