import { chooseDistricts } from '@waste/core/import/districts';
import { FLAGGED_BELOW, type Reading } from '@waste/core/import/reading';
import type { generateCalendar } from './generate.ts';

type Calendar = Awaited<ReturnType<typeof generateCalendar>>;

const keyOf = ({ date, category }: { date: string; category: string }) => `${date} ${category}`;

/** Compares a reading with a generated calendar's answer, by date and category. */
export function scoreOf(reading: Reading, { districts, events }: Calendar) {
  const wanted = new Set(events.map(keyOf));
  const read = chooseDistricts(reading, districts).events;
  const found = new Set(read.map(keyOf));
  const unflagged = new Set(read.filter(({ confidence }) => confidence >= FLAGGED_BELOW).map(keyOf));
  return {
    f1: (2 * found.intersection(wanted).size) / (found.size + wanted.size),
    missed: [...wanted.difference(found)],
    wrong: [...found.difference(wanted)],
    unflagged: unflagged.size,
    unflaggedWrong: unflagged.difference(wanted).size,
  };
}
