import type { PgBoss } from 'pg-boss';
import { repeatJob } from '../jobs/jobs.ts';
import { logFault } from '../log.ts';
import { ImportFailure } from './calendar-reader.ts';
import { tidyUp } from './jobs.ts';
import { runReading, type Readers } from './run-reading.ts';
import { asImporter } from './tables.ts';

const QUEUE = 'extract-calendar';

export interface ReadingQueue {
  /** Adding a run twice queues it once. */
  add: (runId: string) => Promise<void>;
  /** Fails the reading in hand, and leaves the waiting ones to another copy or the next start. */
  stop: () => Promise<void>;
}

/** Each copy reads one calendar at a time, since a reading takes a core or two and up to a gigabyte. */
export async function startReadingQueue(jobs: PgBoss, readers: Readers): Promise<ReadingQueue> {
  const shutdown = new AbortController();
  await jobs.createQueue(QUEUE, { retryLimit: 0, expireInSeconds: 3600, deleteAfterSeconds: 3600 });
  const worker = await jobs.work(QUEUE, async (entries) => {
    for (const { id } of entries) {
      await runReading(readers, id, shutdown.signal).catch((error: unknown) => logFault(QUEUE, error));
    }
    jobs.notifyWorker(worker);
  });
  await repeatJob(jobs, 'tidy-imports', '*/5 * * * *', () => asImporter(readers.database, {}, tidyUp));
  return {
    async add(runId) {
      await jobs.send(QUEUE, null, { id: runId });
      jobs.notifyWorker(worker);
    },
    async stop() {
      await jobs.offWork(QUEUE, { wait: false });
      shutdown.abort(new ImportFailure('interrupted'));
    },
  };
}
