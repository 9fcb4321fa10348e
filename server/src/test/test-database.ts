import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import manifest from '../../package.json' with { type: 'json' };
import { openDatabase } from '../database/open.ts';
import { migrations } from '../migrations.ts';

/** A Postgres superuser's URL. With it, tests run on that server instead of the embedded one. */
export const { TEST_DATABASE_URL } = process.env;

export async function queryOnce(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

/** Creating a cluster takes seconds and copying one does not, so a migrated one is kept between runs. */
async function embeddedTemplate() {
  const version = createHash('sha256').update(JSON.stringify([migrations, manifest.dependencies]));
  const template = join(tmpdir(), `waste-test-template-${version.digest('hex').slice(0, 16)}`);
  if (existsSync(template)) return template;
  const unfinished = mkdtempSync(`${template}-`);
  try {
    await (await openDatabase({ WASTE_DATA_DIR: unfinished }, migrations)).close();
    renameSync(unfinished, template);
  } catch (error) {
    rmSync(unfinished, { recursive: true });
    if (!existsSync(template)) throw error;
  }
  return template;
}

/** The settings of a database that nothing else uses. */
export async function createTestDatabase(server = TEST_DATABASE_URL) {
  const WASTE_DATA_DIR = mkdtempSync(join(tmpdir(), 'waste-test-'));
  const name = `waste_test_${randomUUID().replaceAll('-', '')}`;
  if (server) await queryOnce(server, `create database ${name}`);
  else cpSync(await embeddedTemplate(), WASTE_DATA_DIR, { recursive: true });
  const DATABASE_URL = server && new URL(`/${name}`, server).href;
  const drop = async () => {
    if (server) await queryOnce(server, `drop database ${name} with (force)`);
    rmSync(WASTE_DATA_DIR, { recursive: true, force: true });
  };
  return { environment: { WASTE_DATA_DIR, DATABASE_URL }, drop };
}

/** A migrated database and its job queue, without a server. */
export async function openTestDatabase() {
  const { environment, drop } = await createTestDatabase();
  const { database, jobs, close } = await openDatabase(environment, migrations);
  return { database, jobs, environment, stop: () => close().finally(drop) };
}
