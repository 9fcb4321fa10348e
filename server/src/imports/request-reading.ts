import { randomUUID } from 'node:crypto';
import type { ReadRequest } from '@waste/core/api/imports';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { purchaseOfJob } from '../purchases/ledger.ts';
import { changeJob, inSeconds, lockJob } from './jobs.ts';
import { asDevice, asImporter, ledgerOf, type Imports, type JobRow } from './tables.ts';
import { busy, OPEN_FOR_FILES } from './uploads.ts';

const MOST_RUNS = 10;
const MOST_WAITING = 30;
const LONGEST_WAIT_SECONDS = 30 * 60;

async function countProcessing(imports: Imports): Promise<number> {
  return (await imports.selectFrom('import_jobs').select('id').where('state', '=', 'processing').execute())
    .length;
}

async function checkRequest(
  imports: Imports,
  job: JobRow,
  { files, pages = [] }: ReadRequest,
): Promise<void> {
  const purchase = await purchaseOfJob(ledgerOf(imports), job.id);
  if (purchase?.state !== 'paid' && purchase?.state !== 'consumed') {
    throw new ApiError(402, 'unpaid', 'This job has no paid purchase.');
  }
  if (job.runs >= MOST_RUNS) {
    throw new ApiError(409, 'too-many-readings', `A calendar can be read ${MOST_RUNS} times.`);
  }
  const uploads = await imports
    .selectFrom('import_files')
    .select('number')
    .where((eb) => eb.and({ job_id: job.id, kind: 'upload' }))
    .where('number', '<', files)
    .execute();
  if (uploads.length < files) {
    throw new ApiError(409, 'files-missing', `Only ${uploads.length} of ${files} files have arrived.`);
  }
  const pageCount = Math.max(files, job.page_count ?? 0);
  if (pages.some((page) => page >= pageCount)) {
    throw new ApiError(400, 'invalid-request', `pages: there are ${pageCount}, counted from 0`);
  }
}

/** Makes the job ready for the queue. A job that is processing already stays as it is. */
export async function requestReading(
  database: Database,
  device: string,
  id: string,
  request: ReadRequest,
): Promise<JobRow> {
  const waiting = await asImporter(database, {}, countProcessing);
  return asDevice(database, { device }, async (imports) => {
    const job = await lockJob(imports, id, [...OPEN_FOR_FILES, 'processing']);
    if (job.state === 'processing') return job;
    await checkRequest(imports, job, request);
    if (waiting >= MOST_WAITING) throw busy();
    const { files, year, month, pages } = request;
    return changeJob(imports, id, {
      state: 'processing',
      error: null,
      progress: null,
      missing: '[]',
      request: JSON.stringify({ files, year, month, pages }),
      runs: job.runs + 1,
      run_id: randomUUID(),
      deadline: inSeconds(LONGEST_WAIT_SECONDS),
    });
  });
}
