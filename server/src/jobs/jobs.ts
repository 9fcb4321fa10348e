import { PgBoss, type ConstructorOptions } from 'pg-boss';
import { logFault } from '../log.ts';

export async function startJobs(connection: ConstructorOptions): Promise<PgBoss> {
  const jobs = new PgBoss({ ...connection, registerInstance: false, openTelemetry: { enabled: false } });
  jobs.on('error', (error) => logFault('jobs', error));
  try {
    return await jobs.start();
  } catch (error) {
    await jobs.stop({ graceful: false });
    throw error;
  }
}

/**
 * Runs `work` on one of the server's copies whenever `cron` is due (Berlin time). pg-boss would store a thrown
 * error's message, so a fault is logged instead, and the next run makes up for it.
 */
export async function repeatJob(
  jobs: PgBoss,
  name: string,
  cron: string,
  work: () => Promise<unknown>,
): Promise<void> {
  await jobs.createQueue(name, { policy: 'short', retryLimit: 0, deleteAfterSeconds: 3600 });
  await jobs.schedule(name, cron, null, { tz: 'Europe/Berlin' });
  await jobs.work(name, async () => {
    await work().catch((error: unknown) => logFault(name, error));
  });
}
