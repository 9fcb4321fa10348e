// Berlin's clock from the EU summer-time rule, because Intl's time zones are not dependable on Hermes.
import { DAY_MS, dayFromNumber, dayNumber, type Day } from './day.ts';

/** Milliseconds since 1970. */
export type Instant = number;
/** `HH:mm` in Berlin. */
export type Time = string;
export type Clock = () => Instant;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Clocks change at 01:00 UTC on the last Sunday of March and October. */
function clockChange(year: number, monthIndex: number): Instant {
  const lastOfMonth = Date.UTC(year, monthIndex, 31, 1);
  return lastOfMonth - new Date(lastOfMonth).getUTCDay() * DAY_MS;
}

function offsetAt(instant: Instant): number {
  const year = new Date(instant).getUTCFullYear();
  return instant >= clockChange(year, 2) && instant < clockChange(year, 9) ? 2 * HOUR_MS : HOUR_MS;
}

export const berlinDay = (instant: Instant): Day =>
  dayFromNumber(Math.floor((instant + offsetAt(instant)) / DAY_MS));

export const berlinTime = (instant: Instant): Time =>
  new Date(instant + offsetAt(instant)).toISOString().slice(11, 16);

/** A time that spring skips comes an hour later; one that autumn repeats is its first occurrence. */
export function berlinInstant(day: Day, time: Time): Instant {
  const wall =
    dayNumber(day) * DAY_MS + Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3, 5)) * MINUTE_MS;
  return wall - offsetAt(wall - 2 * HOUR_MS);
}

/** A running clock that starts on `day`, at the present time of day. For replaying recordings. */
export function clockMovedTo(day: Day, clock: Clock): Clock {
  const start = clock();
  const shift = berlinInstant(day, berlinTime(start)) - (start - (start % MINUTE_MS));
  return () => clock() + shift;
}
