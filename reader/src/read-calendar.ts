import type { Day } from '@waste/core/days/day';
import { FLAGGED_BELOW, type DocumentReading } from '@waste/core/import/reading';
import { readingOf, type NumberedFindings } from './dates/reading.ts';
import { openPages } from './page/open-pages.ts';
import type { PageSource } from './page/page.ts';
import { previewOf } from './page/preview.ts';
import { likelyPages, MOST_PAGES_READ, pagesWorthOcr } from './pick-pages.ts';
import { readPage } from './read-page.ts';
import { yearsIn } from './text/calendar-words.ts';
import { commonest } from './statistics.ts';

export interface PageProgress {
  /** Pages read so far, of the `total` planned. The total grows if a PDF's own text proves not to be enough. */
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

/** With fewer sure dates than these, a PDF's text has missed its calendar. */
const FEWEST_SURE_DATES = 10;

/** Reads a PDF, or the photos of one calendar. Throws a `ReaderRefusal` if a file is at fault. */
export async function readCalendar(files: Uint8Array[], options: ReadOptions): Promise<DocumentReading> {
  const sources: PageSource[] = [];
  for (const file of files) sources.push(...(await openPages(file)));
  const texts = sources.map((source) => source.text());
  const picked = options.pages?.filter((page) => sources[page]).slice(0, MOST_PAGES_READ);
  const findings = new Map<number, NumberedFindings>();
  const recognised = new Set<number>();
  const documentYears = [commonest(texts.flatMap(yearsIn)) ?? []].flat();
  let done = 0;

  async function read(pages: number[], needsOcr: boolean): Promise<DocumentReading> {
    const total = done + pages.length;
    for (const number of pages) {
      const own = await sources[number]!.read();
      const page = needsOcr ? await own.withOcr() : own;
      if (page.words.some(({ confidence }) => confidence < 1)) recognised.add(number);
      const earlier = [...findings.values()];
      const years = [...earlier.flatMap((other) => other.years.slice(0, 1)), ...documentYears];
      const followsMarks = earlier.some(({ days }) => days.length > 0);
      findings.set(number, { ...(await readPage(page, { ...options, years, followsMarks })), page: number });
      await options.onPage?.({ done: ++done, total, page: number, preview: await previewOf(page.picture) });
    }
    return readingOf([...findings.values()], sources.length);
  }

  const reading = await read(picked ?? likelyPages(texts), false);
  const sure = reading.events.filter(
    ({ confidence, category }) => confidence >= FLAGGED_BELOW && category !== 'hazardous',
  );
  if (sure.length >= FEWEST_SURE_DATES) return reading;
  let room = MOST_PAGES_READ - findings.size;
  const unseen = (picked ?? pagesWorthOcr(texts)).filter(
    (page) => !recognised.has(page) && (findings.has(page) || room-- > 0),
  );
  return read(unseen, true);
}
