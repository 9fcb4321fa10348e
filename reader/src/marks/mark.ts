import type { Day } from '@waste/core/days/day';
import type { Box } from '../page/box.ts';
import type { Colour } from './colour.ts';
import type { Figure } from './figures.ts';

/** One thing that stands in a day's cell, before it is known what it means. */
export interface Mark extends Box {
  text: string;
  /** Of the text. */
  confidence: number;
  /** The fill, or else the ink. */
  colour: Colour;
  /** Null for text that stands on the cell's ground. */
  figure: Figure | null;
  /** It colours the day's own number. */
  isOnLabel: boolean;
  /** The headings of its column or row within the month, the nearest first. */
  heads: string[];
}

export interface MarkedDay extends Box {
  date: Day;
  /** How sure it is that the cell is this day. */
  confidence: number;
  /** From left to right. */
  marks: Mark[];
}
