import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { eventually } from '../test/eventually.ts';
import { createTestDatabase, TEST_DATABASE_URL } from '../test/test-database.ts';
import { startTestServer } from '../test/test-server.ts';
import type { CalendarReader } from './calendar-reader.ts';
import { inSeconds } from './jobs.ts';
import { localReader } from './local-reader.ts';
import { asImporter } from './tables.ts';
import { deviceAt } from './test/device.ts';
import { scriptedReader, TODAY } from './test/scripted-reader.ts';

jest.spyOn(console, 'error').mockImplementation(() => {});
const cleanUps: (() => Promise<unknown>)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function start(reader: CalendarReader, environment = {}) {
  const server = await startTestServer({ WASTE_TODAY: TODAY, ...environment }, { reader });
  cleanUps.push(server.stop);
  return server;
}

async function sharedDatabase() {
  const { environment, drop } = await createTestDatabase();
  cleanUps.push(drop);
  return environment;
}

test('a stuck process is killed and a dying one is noticed, with the purchase kept', async () => {
  const stuck = localReader(join(import.meta.dirname, 'test/stuck-process.ts'));
  const server = await start(stuck, { WASTE_PAGE_SECONDS: '5' });
  const device = deviceAt(server.url);
  const pidFile = join(server.settings.WASTE_DATA_DIR, 'pid');

  expect(await (await device.reading(pidFile)).settled()).toMatchObject({
    state: 'failed',
    error: 'timeout',
  });
  await eventually(() =>
    expect(() => process.kill(Number(readFileSync(pidFile, 'utf8')), 0)).toThrow('ESRCH'),
  );
  expect(await (await device.reading('die')).settled()).toMatchObject({
    state: 'failed',
    error: 'unreadable',
  });
  expect((await device.offer()).unused).toHaveLength(1);
});

test('the time limit is for each page, not for the whole calendar', async () => {
  const { reader } = scriptedReader();
  const read: CalendarReader['read'] = async (files, options, signal) => {
    for (let page = 0; page < 8; page++) {
      await sleep(500);
      await options.onPage?.({ done: page + 1, total: 8, page, preview: Buffer.from('page') });
    }
    return reader.read(files, options, signal);
  };
  const server = await start({ ...reader, read }, { WASTE_PAGE_SECONDS: '3' });
  expect((await (await deviceAt(server.url).reading('calendar')).settled()).state).toBe('review');
});

test('a restart fails the job in hand with its purchase kept, and reads the waiting one', async () => {
  const environment = await sharedDatabase();
  const { reader, held } = scriptedReader();
  const before = await start(reader, environment);
  const [first, second] = [deviceAt(before.url), deviceAt(before.url)];
  const inHand = await first.reading('held');
  await eventually(() => expect(held).toHaveLength(1));
  const waiting = await second.reading('calendar');
  await before.stop();

  const { url } = await start(reader, environment);
  expect((await deviceAt(url, first.key).job(inHand.id).get()).body).toMatchObject({
    state: 'failed',
    error: 'interrupted',
  });
  expect((await deviceAt(url, first.key).offer()).prepaid).toBe(true);
  expect((await deviceAt(url, second.key).job(waiting.id).settled()).state).toBe('review');
});

test('a job whose server has gone silent fails, and a late result consumes nothing', async () => {
  const { reader, held, release } = scriptedReader();
  const server = await start(reader);
  const device = deviceAt(server.url);
  const job = await device.reading('held');
  await eventually(() => expect(held).toHaveLength(1));
  await asImporter(server.database, {}, (imports) =>
    imports
      .updateTable('import_jobs')
      .set({ deadline: inSeconds(-1) })
      .execute(),
  );
  expect((await job.get()).body).toMatchObject({ state: 'failed', error: 'interrupted' });
  release();
  await (await deviceAt(server.url).reading('calendar')).settled();
  expect((await device.offer()).prepaid).toBe(true);
});

(TEST_DATABASE_URL ? test : test.skip)(
  'copies start at once, and a free one reads for a busy one',
  async () => {
    const environment = await sharedDatabase();
    const { reader, held, release } = scriptedReader();
    const [one, other] = await Promise.all([start(reader, environment), start(reader, environment)]);
    const slow = await deviceAt(one.url).reading('held');
    await eventually(() => expect(held).toHaveLength(1));
    const device = deviceAt(one.url);
    const { id } = await device.reading('calendar');
    expect((await deviceAt(other.url, device.key).job(id).settled()).state).toBe('review');
    release();
    expect((await slow.settled()).state).toBe('review');
  },
);
