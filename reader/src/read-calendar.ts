import type { Day } from '@waste/core/days/day';
import type { DocumentReading } from '@waste/core/import/reading';

export interface PageProgress {
  /** Pages read so far, of the `total` that will be read. */
  done: number;
  total: number;
  /** The number that `area.page` uses. Pages count from 0, through all files. */
  page: number;
  /** The upright page as a JPEG. Areas are shares of this picture. */
  preview: Uint8Array;
}

export interface ReadOptions {
  today: Day;
  /** The resident's answers to `missing`. `month` is the first month shown; January is 1. */
  year?: number;
  month?: number;
  /** The pages to read, where the resident has picked them. */
  pages?: number[];
  onPage?: (progress: PageProgress) => void | Promise<void>;
}

export async function readCalendar(_files: Uint8Array[], _options: ReadOptions): Promise<DocumentReading> {
  return { events: [], districts: [], skipped: 0, unknownMarks: [], missing: [], pageCount: 0 };
}
