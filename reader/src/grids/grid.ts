import type { Box } from '../page/box.ts';
import type { MonthHead } from '../text/month-heads.ts';

/** The place of one day. */
export interface DayCell extends Box {
  day: number;
  /** Where its number and weekday stand, if they are inside it. */
  labels: Box[];
}

/** The days of one month, however they are arranged. */
export interface MonthGrid {
  /** From its heading. January is 1. */
  month: number | null;
  year: number | null;
  /** The weekday of the 1st, where the grid shows it. Monday is 0. */
  firstWeekday: number | null;
  cells: DayCell[];
  /** Of its day numbers. */
  textHeight: number;
}

export interface DayNumber extends Box {
  day: number;
}

export interface WeekdayName extends Box {
  weekday: number;
}

export const LONGEST_MONTH = 31;

/** The words from which grids are fitted. */
export interface GridParts {
  numbers: DayNumber[];
  weekdays: WeekdayName[];
  heads: MonthHead[];
  /** Of the day numbers. */
  textHeight: number;
  /** They are a PDF's own text, so no number is missing by chance. */
  areExact: boolean;
}
