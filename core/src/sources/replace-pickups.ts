import type { SourceBin, SourcePickup } from '../address/records.ts';
import { rhythmOf } from '../bins/rhythm.ts';
import { collectionKey } from '../calendar/calendar.ts';
import { byDate, daysBetween, type Day, type DayRange } from '../days/day.ts';

const LONGEST_HOLIDAY_SHIFT_DAYS = 3;

export interface Replacement {
  pickups: SourcePickup[];
  added: SourcePickup[];
  removed: SourcePickup[];
}

/** From the first to the last date of any bin. */
export function rangeOf(bins: SourceBin[]): DayRange {
  const dates = bins.flatMap(({ pickups }) => pickups.map(({ date }) => date)).sort();
  return { from: dates[0] ?? '', until: dates[dates.length - 1] ?? '' };
}

/** One bin's dates after its source has spoken again, about the days that it `covers`. */
export function replacePickups(
  old: SourcePickup[],
  fresh: SourcePickup[],
  covers: (day: Day) => boolean,
): Replacement {
  const keyOf = (pickup: SourcePickup): string => collectionKey('', pickup);
  const oldKeys = new Set(old.map(keyOf));
  const freshKeys = new Set(fresh.map(keyOf));
  const added = fresh.filter((pickup) => !oldKeys.has(keyOf(pickup)));

  // A date just outside the range can have been moved into it, and must not stay beside its replacement.
  const rhythm = rhythmOf(fresh.map(({ date }) => date)) ?? 0;
  const longestShift = Math.min(LONGEST_HOLIDAY_SHIFT_DAYS, Math.floor((rhythm - 1) / 2));
  const wasMoved = (day: Day): boolean =>
    added.some(
      ({ date, shiftedFrom }) => shiftedFrom === day || Math.abs(daysBetween(day, date)) <= longestShift,
    );

  const unlisted = old.filter((pickup) => !freshKeys.has(keyOf(pickup)));
  const removed = new Set(unlisted.filter(({ date }) => covers(date) || wasMoved(date)));
  const kept = unlisted.filter((pickup) => !removed.has(pickup));
  return { pickups: [...kept, ...fresh].sort(byDate), added, removed: [...removed] };
}
