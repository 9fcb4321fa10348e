import type { ImportFault, ReadRequest } from '@waste/core/api/imports';
import { isWithin, type Day } from '@waste/core/days/day';
import type { DocumentReading } from '@waste/core/import/reading';
import { importWindow } from '@waste/core/import/window';
import { consumePurchase } from '../purchases/ledger.ts';
import { changeJob, failReading } from './jobs.ts';
import { ledgerOf, type Imports, type JobRow } from './tables.ts';

/** JPEGs by page number. */
export type Previews = Map<number, Uint8Array>;

export type Outcome =
  | { fault: ImportFault }
  | { missing: DocumentReading['missing'] }
  | { reading: DocumentReading; previews: Previews };

/** Only a reading with a date that the resident can use is worth the fee. */
export function outcomeOf(
  reading: DocumentReading,
  previews: Previews,
  request: ReadRequest,
  today: Day,
): Outcome {
  const missing = reading.missing.filter((question) => request[question] === undefined);
  if (missing.length > 0) return { missing };
  const found = [...reading.events, ...reading.unknownMarks.flatMap(({ dates }) => dates)];
  if (found.length === 0) return { fault: 'no-dates' };
  const window = importWindow(today);
  return found.some(({ date }) => isWithin(date, window))
    ? { reading, previews }
    : { fault: 'outside-window' };
}

/** The only place where a purchase is consumed: in the transaction that stores the review. */
export async function storeOutcome(imports: Imports, job: JobRow, outcome: Outcome): Promise<JobRow> {
  if ('fault' in outcome) return failReading(imports, job, outcome.fault);
  if ('missing' in outcome) {
    const state = job.reading ? 'review' : 'uploading';
    return changeJob(imports, job.id, { state, missing: JSON.stringify(outcome.missing) });
  }
  if (!(await consumePurchase(ledgerOf(imports), job.id))) return failReading(imports, job, 'unpaid');
  await imports
    .deleteFrom('import_files')
    .where((eb) => eb.and({ job_id: job.id, kind: 'preview' }))
    .execute();
  for (const [number, bytes] of outcome.previews) {
    await imports
      .insertInto('import_files')
      .values({ job_id: job.id, kind: 'preview', number, bytes })
      .execute();
  }
  return changeJob(imports, job.id, { state: 'review', reading: JSON.stringify(outcome.reading) });
}
