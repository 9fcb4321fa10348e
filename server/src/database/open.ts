import { Kysely } from 'kysely';
import type { PgBoss } from 'pg-boss';
import { startJobs } from '../jobs/jobs.ts';
import type { Settings } from '../settings.ts';
import type { Database } from './database.ts';
import { isOutage } from './faults.ts';
import { migrate, type Migrations } from './migrate.ts';

export interface OpenDatabase {
  database: Database;
  jobs: PgBoss;
  close: () => Promise<void>;
}

export async function openDatabase(
  { DATABASE_URL, WASTE_DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'WASTE_DATA_DIR'>,
  migrations: Migrations,
): Promise<OpenDatabase> {
  const driver = DATABASE_URL
    ? (await import('./postgres.ts')).postgresDriver(DATABASE_URL)
    : await (await import('./embedded.ts')).embeddedDriver(WASTE_DATA_DIR);
  try {
    const database: Database = new Kysely({ dialect: driver.dialect });
    await migrate(database, migrations);
    const jobs = await startJobs(driver.jobOptions);
    return { database, jobs, close: () => jobs.stop({ timeout: 10_000 }).finally(driver.close) };
  } catch (error) {
    await driver.close();
    if (!isOutage(error as Error)) throw error;
    throw new Error(`The database at DATABASE_URL cannot be reached. ${(error as Error).message}`, {
      cause: error,
    });
  }
}
