import type { DocumentReading } from '@waste/core/import/reading';
import { ImportFailure, type CalendarReader } from '../calendar-reader.ts';

export const TODAY = '2027-01-06';

const nothing: DocumentReading = {
  events: [],
  districts: [],
  skipped: 0,
  unknownMarks: [],
  missing: [],
  pageCount: 1,
};
const paperOn = (date: string): DocumentReading => ({
  ...nothing,
  events: [{ date, bin: 'Papier', category: 'paper', confidence: 0.9 }],
});

/** A reader whose behaviour the first file's text names. "held" waits for `release`. */
export function scriptedReader() {
  const held: (() => void)[] = [];
  const reader: CalendarReader = {
    async countPages(file) {
      if (String(file) === 'locked') throw new ImportFailure('encrypted', 'The PDF needs a password.');
      return String(file) === 'brochure' ? 40 : 1;
    },
    async read(files, { year, pages, onPage }, signal) {
      const script = String(files[0]);
      if (script === 'held') {
        await new Promise<void>((resolve) => {
          held.push(resolve);
          signal.addEventListener('abort', () => resolve());
        });
      }
      for (const [page, preview] of files.entries()) {
        await onPage?.({ done: page + 1, total: files.length, page, preview });
      }
      if (script === 'blurred') throw new ImportFailure('blurred');
      if (script === 'crash') throw new Error('Cannot read Musterweg 3');
      if (script === 'malformed') return paperOn('2027-02-30');
      if (script === 'no JSON') return '[{"date":';
      if (script === 'last year') return paperOn('2025-03-14');
      if (script === 'no year') return year ? paperOn(`${year}-03-14`) : { ...nothing, missing: ['year'] };
      if (script === 'brochure') return paperOn(`2027-03-${10 + (pages?.[0] ?? 0)}`);
      return script === 'no dates' ? nothing : paperOn('2027-03-14');
    },
  };
  return { reader, held, release: () => held.splice(0).forEach((resume) => resume()) };
}
