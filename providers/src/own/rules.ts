import type { RepeatRule } from '@waste/core/address/records';
import type { CalendarEvent } from '@waste/core/calendar/calendar';
import type { Day } from '@waste/core/days/day';
import { datesOfRule } from '@waste/core/schedule/repeat-rule';
import { eventsTitled } from '../connector/events.ts';

export interface BinRule extends Omit<RepeatRule, 'binKey'> {
  bin: string;
}

/** `moved` maps a regular day to the day that replaces it, or to null if the collection is dropped. */
export const eventsOfRules = (rules: BinRule[], moved: Record<Day, Day | null> = {}): CalendarEvent[] =>
  rules.flatMap((rule) =>
    datesOfRule(rule).flatMap((regular) => {
      const date = moved[regular];
      if (date === null) return [];
      return eventsTitled(rule.bin, date ? { date, shiftedFrom: regular } : { date: regular });
    }),
  );
