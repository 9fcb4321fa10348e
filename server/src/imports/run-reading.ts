import type { ImportProgress, ReadRequest } from '@waste/core/api/imports';
import { berlinDay, type Clock } from '@waste/core/days/berlin';
import type { PageProgress } from '@waste/reader/read-calendar';
import type { Database } from '../database/database.ts';
import { logFault } from '../log.ts';
import { ImportFailure, type CalendarReader } from './calendar-reader.ts';
import { changeJob, inSeconds } from './jobs.ts';
import { outcomeOf, storeOutcome, type Outcome, type Previews } from './outcome.ts';
import { checkedReading } from './reading-schema.ts';
import { asImporter, type Imports, type JobRow } from './tables.ts';

export interface Readers {
  database: Database;
  reader: CalendarReader;
  clock: Clock;
  pageSeconds: number;
}

/** Time to store a result before other copies take this one for dead. */
const SLACK_SECONDS = 10;

/** Does nothing if the job has moved on since, as when the resident has cancelled it. */
const whileCurrent = <Result>(
  database: Database,
  runId: string,
  work: (imports: Imports, job: JobRow) => Promise<Result>,
): Promise<Result | undefined> =>
  asImporter(database, {}, async (imports) => {
    const job = await imports
      .selectFrom('import_jobs')
      .selectAll()
      .where((eb) => eb.and({ run_id: runId, state: 'processing' }))
      .forUpdate()
      .executeTakeFirst();
    return job && work(imports, job);
  });

const noteProgress = (
  { database, pageSeconds }: Readers,
  runId: string,
  progress: ImportProgress,
): Promise<JobRow | undefined> =>
  whileCurrent(database, runId, (imports, { id }) =>
    changeJob(imports, id, {
      progress: JSON.stringify(progress),
      deadline: inSeconds(pageSeconds + SLACK_SECONDS),
    }),
  );

async function loadUploads(imports: Imports, id: string, count: number): Promise<Uint8Array[]> {
  const files: Uint8Array[] = [];
  // One by one, since a driver holds each result in memory several times over.
  for (let number = 0; number < count; number++) {
    const upload = await imports
      .selectFrom('import_files')
      .select('bytes')
      .where((eb) => eb.and({ job_id: id, kind: 'upload', number }))
      .executeTakeFirst();
    // Postgres empties this table after a crash.
    if (!upload) throw new ImportFailure('interrupted');
    files.push(upload.bytes);
  }
  return files;
}

async function read(readers: Readers, runId: string, job: JobRow, shutdown: AbortSignal): Promise<Outcome> {
  const { database, reader, clock, pageSeconds } = readers;
  const request = job.request as ReadRequest;
  const { files: count, ...answers } = request;
  const files = await asImporter(database, {}, (imports) => loadUploads(imports, job.id, count));
  shutdown.throwIfAborted();

  const stop = new AbortController();
  const signal = AbortSignal.any([stop.signal, shutdown]);
  // A reader that ignores the signal must not hold up the queue.
  const stopped = new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  const timer = setTimeout(() => stop.abort(new ImportFailure('timeout')), pageSeconds * 1000);
  const previews: Previews = new Map();
  const onPage = async ({ done, total, page, preview }: PageProgress): Promise<void> => {
    timer.refresh();
    previews.set(page, preview);
    if (!(await noteProgress(readers, runId, { done, total }))) stop.abort(new ImportFailure('interrupted'));
  };
  const today = berlinDay(clock());
  try {
    const output = await Promise.race([stopped, reader.read(files, { ...answers, today, onPage }, signal)]);
    return outcomeOf(checkedReading(output), previews, request, today);
  } finally {
    clearTimeout(timer);
    stop.abort();
  }
}

function failureOf(error: unknown): Outcome {
  if (error instanceof ImportFailure) return { fault: error.fault };
  logFault('reader', error);
  return { fault: 'unreadable' };
}

/** Takes one entry of the queue to its outcome. `shutdown` aborts with an `ImportFailure`. */
export async function runReading(readers: Readers, runId: string, shutdown: AbortSignal): Promise<void> {
  const job = await noteProgress(readers, runId, { done: 0, total: null });
  if (!job) return;
  const outcome = await read(readers, runId, job, shutdown).catch(failureOf);
  await whileCurrent(readers.database, runId, (imports, current) => storeOutcome(imports, current, outcome));
}
