import type { Day } from '@waste/core/days/day';
import type { Box } from '../page/box.ts';
import type { PrintedBin } from '../text/bins.ts';

/** A collection as one place on a page shows it. */
export interface Sighting {
  date: Day;
  bin: PrintedBin;
  /** Codes ("2") or names ("Oberdorf"). Empty means everyone, and null that they could not be read. */
  districts: string[] | null;
  confidence: number;
  box: Box;
  source: 'cell' | 'list' | 'rule' | 'sentence';
}

/** Dates that are not certain enough to pass review unflagged. */
export const DOUBTFUL = 0.5;
