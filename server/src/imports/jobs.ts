import type { FileKind, ImportFault, ImportJob, ImportState } from '@waste/core/api/imports';
import { sql, type RawBuilder, type UpdateObject } from 'kysely';
import { ApiError, notFound } from '../http/api-error.ts';
import { forgetBuyers, releasePurchase } from '../purchases/ledger.ts';
import { ledgerOf, type ImportTables, type Imports, type JobRow } from './tables.ts';

/** By the database's clock, which all copies share. */
export const inSeconds = (seconds: number): RawBuilder<Date> =>
  sql`now() + make_interval(secs => ${seconds})`;

/** Tidying up runs every five minutes, so that nothing gets a day old. */
const LIFETIME_SECONDS = 24 * 3600 - 600;

export const viewOf = (job: JobRow): ImportJob => ({
  id: job.id,
  fileKind: job.file_kind,
  state: job.state,
  error: job.error,
  progress: job.progress,
  missing: job.missing,
  readings: job.runs,
  request: job.request,
  pageCount: job.page_count,
  reading: job.state === 'review' ? job.reading : null,
});

/** Every change starts here, so that changes to one job take turns. Another device's job does not exist. */
export async function lockJob(imports: Imports, id: string, allowed?: ImportState[]): Promise<JobRow> {
  const job = await imports
    .selectFrom('import_jobs')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!job) throw notFound();
  if (allowed && !allowed.includes(job.state)) {
    throw new ApiError(409, 'wrong-state', `That is not possible for a job in the state "${job.state}".`);
  }
  return job;
}

export const changeJob = (
  imports: Imports,
  id: string,
  change: UpdateObject<ImportTables, 'import_jobs'>,
): Promise<JobRow> =>
  imports
    .updateTable('import_jobs')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function createJob(
  imports: Imports,
  device: string,
  id: string,
  fileKind: FileKind,
): Promise<JobRow> {
  await imports
    .insertInto('import_jobs')
    .values({ id, device, file_kind: fileKind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return lockJob(imports, id);
}

/** Deletes the uploads, their pictures and what was read, and frees an unconsumed purchase. */
export async function endJob(
  imports: Imports,
  id: string,
  error: ImportFault | null = null,
): Promise<JobRow> {
  const job = await changeJob(imports, id, {
    state: error ? 'failed' : 'done',
    error,
    missing: '[]',
    reading: null,
  });
  await imports.deleteFrom('import_files').where('job_id', '=', id).execute();
  await releasePurchase(ledgerOf(imports), id);
  return job;
}

/** A repeated reading that fails does not cost the review that was paid for. */
export const failReading = (imports: Imports, job: JobRow, error: ImportFault): Promise<JobRow> =>
  job.reading ? changeJob(imports, job.id, { state: 'review', error }) : endJob(imports, job.id, error);

/** Fails the jobs, among those that the role sees, whose server has stopped. */
export async function failOverdueJobs(imports: Imports): Promise<void> {
  const overdue = await imports
    .selectFrom('import_jobs')
    .selectAll()
    .where('state', '=', 'processing')
    .where('deadline', '<', inSeconds(0))
    .forUpdate()
    .execute();
  for (const job of overdue) await failReading(imports, job, 'interrupted');
}

export async function tidyUp(imports: Imports): Promise<void> {
  await failOverdueJobs(imports);
  const expired = await imports
    .deleteFrom('import_jobs')
    .where('created_at', '<', inSeconds(-LIFETIME_SECONDS))
    .returning('id')
    .execute();
  for (const { id } of expired) await releasePurchase(ledgerOf(imports), id);
  await forgetBuyers(ledgerOf(imports));
}
