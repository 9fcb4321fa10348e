// Dates and times as a file writes them, and as Berlin's clocks show them.
import { berlinDay, berlinTime, MINUTE_MS, type Time } from '../days/berlin.ts';
import { addMonths, dayNumber, isDay, type Day } from '../days/day.ts';
import { textOf, type Component, type Property } from './components.ts';
import { daysOfRule, parseRule } from './recurrence.ts';

export interface Moment {
  day: Day;
  /** What its own clock shows, in milliseconds since 1970, for differences. */
  clock: number;
  /** Missing for a whole day. */
  time?: Time;
  /** Minutes ahead of UTC. Missing where the time is Berlin's already. */
  offset?: number;
}

/** A zone's minutes ahead of UTC on a day, or undefined if it keeps Berlin's time or is unknown. */
export type Zones = (id: string, day: Day) => number | undefined;

const MOMENT =
  /^\s*(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)?|T)?(Z|[+-]\d\d:?\d\d)?\s*$/i;
/** Spares most dates the slower check. */
const ALWAYS_A_DAY = /^2...-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])/;
const UTC = /^(?:Etc\/)?(?:UTC|GMT|Z|Zulu|Universal)$/i;

function minutesOf(offset: string): number {
  if (offset === 'Z') return 0;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(offset) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function momentOf({ parameters, value }: Property, zones?: Zones): Moment | null {
  const match = MOMENT.exec(value);
  if (!match) return null;
  const [, year, month, dayOfMonth, hours, minutes, suffix] = match;
  const day = `${year}-${month}-${dayOfMonth}`;
  if (!(ALWAYS_A_DAY.test(day) || isDay(day)) || Number(hours) > 24 || Number(minutes) > 59) return null;
  const midnight = Date.UTC(Number(year), Number(month) - 1, Number(dayOfMonth));
  if (!hours || (!suffix && /VALUE=DATE(?!-)/i.test(parameters))) return { day, clock: midnight };
  const time = `${hours}:${minutes}`;
  const zone = /TZID="?([^";]+)/i.exec(parameters)?.[1];
  const offset = suffix ? minutesOf(suffix) : zone ? (UTC.test(zone) ? 0 : zones?.(zone, day)) : undefined;
  return { day, clock: midnight + minutesOfDay(time) * MINUTE_MS, time, offset };
}

export const DAY_MINUTES = 24 * 60;

export const minutesOfDay = (time: Time): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export function inBerlin(moment: Moment): Pick<Moment, 'day' | 'time'> {
  if (moment.offset === undefined) return moment;
  const instant = moment.clock - moment.offset * MINUTE_MS;
  return { day: berlinDay(instant), time: berlinTime(instant) };
}

interface ClockChange {
  day: Day;
  offset: number;
}

function clockChanges(zone: Component, today: Day, spend: (days: number) => void): ClockChange[] {
  const years = { from: addMonths(today, -24), until: addMonths(today, 24) };
  const changes = zone.children.flatMap((observance) => {
    const start = observance.properties.DTSTART?.[0];
    const first = start && momentOf(start)?.day;
    if (!first) return [];
    const rule = parseRule(textOf(observance, 'RRULE'));
    const end = momentOf({ parameters: '', value: rule?.until ?? '' })?.day ?? years.until;
    const range = { ...years, until: end < years.until ? end : years.until };
    const days = rule?.frequency === 'YEARLY' ? daysOfRule(rule, first, range, spend) : [];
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
