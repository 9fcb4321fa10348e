import { jest } from '@jest/globals';
import { eventually } from '../test/eventually.ts';
import { startTestServer } from '../test/test-server.ts';
import { inSeconds, tidyUp } from './jobs.ts';
import { asDevice, asImporter } from './tables.ts';
import { deviceAt } from './test/device.ts';
import { scriptedReader, TODAY } from './test/scripted-reader.ts';
import { filesOf, purchaseStatesOf } from './test/stored.ts';

const { reader, held, release } = scriptedReader();
const server = await startTestServer({ WASTE_TODAY: TODAY, WASTE_PRICE_CENTS: '99' }, { reader });
const { database } = server;
const log = jest.spyOn(console, 'error').mockImplementation(() => {});
afterAll(server.stop);

test('a job passes through its states, consumes its purchase at review, and leaves no file', async () => {
  const device = deviceAt(server.url);
  const job = device.job();
  expect((await job.create()).body.state).toBe('draft');
  expect((await job.upload('held')).body.error).toBe('wrong-state');
  expect((await job.pay()).body.state).toBe('uploading');
  await job.upload('held');
  expect((await job.read({ files: 2 })).body.error).toBe('files-missing');
  await job.upload('second photo', 1);
  expect((await job.read({ files: 2 })).body.state).toBe('processing');
  await eventually(() => expect(held).toHaveLength(1));
  expect(await purchaseStatesOf(database, device)).toEqual(['paid']);

  release();
  expect(await job.settled()).toMatchObject({
    state: 'review',
    progress: { done: 2, total: 2 },
    reading: { events: [{ date: '2027-03-14', bin: 'Papier' }] },
  });
  expect(await purchaseStatesOf(database, device)).toEqual(['consumed']);
  expect((await job.page(1)).body).toBe('second photo');

  expect((await job.end()).body).toMatchObject({ state: 'done', reading: null });
  expect(await filesOf(database, job.id)).toEqual([]);
});

test.each([
  ['no dates', 'no-dates'],
  ['last year', 'outside-window'],
  ['blurred', 'blurred'],
  ['malformed', 'unreadable'],
  ['no JSON', 'unreadable'],
  ['crash', 'unreadable'],
])('"%s" fails as %s, and the purchase serves the next try', async (file, error) => {
  const device = deviceAt(server.url);
  const job = await device.reading(file);
  expect(await job.settled()).toMatchObject({ state: 'failed', error, reading: null });
  expect(await filesOf(database, job.id)).toEqual([]);
  expect(await device.offer()).toMatchObject({ prepaid: true, unused: [{ state: 'paid', priceCents: 99 }] });
  expect(log.mock.calls.join()).not.toContain('Musterweg');

  expect((await (await device.reading('calendar')).settled()).state).toBe('review');
  expect(await purchaseStatesOf(database, device)).toEqual(['consumed']);
});

test('a missing year is asked for before anything is consumed', async () => {
  const device = deviceAt(server.url);
  const job = await device.reading('no year');
  expect(await job.settled()).toMatchObject({ state: 'uploading', missing: ['year'], reading: null });
  expect(await purchaseStatesOf(database, device)).toEqual(['paid']);
  await job.read({ year: 2028 });
  expect(await job.settled()).toMatchObject({ missing: [], reading: { events: [{ date: '2028-03-14' }] } });
});

test('other pages of a brochure are read at no cost, up to ten times', async () => {
  const device = deviceAt(server.url);
  const job = await device.reading('brochure', 'pdf');
  expect((await job.settled()).pageCount).toBe(40);
  expect((await job.read({ pages: [40] })).status).toBe(400);
  for (let page = 1; page < 10; page++) {
    await job.read({ pages: [page] });
    expect((await job.settled()).reading.events[0].date).toBe(`2027-03-${10 + page}`);
  }
  expect((await job.read()).body.error).toBe('too-many-readings');
  expect(await purchaseStatesOf(database, device)).toEqual(['consumed']);
});

test('a retaken photo that fails leaves the earlier review and its picture', async () => {
  const job = await deviceAt(server.url).reading('calendar');
  const { reading } = await job.settled();
  await job.upload('blurred');
  await job.read();
  expect(await job.settled()).toMatchObject({ state: 'review', error: 'blurred', reading });
  expect((await job.page(0)).body).toBe('calendar');
});

test('a job that is cancelled while it is read consumes nothing and stores nothing', async () => {
  const device = deviceAt(server.url);
  const job = await device.reading('held');
  await eventually(() => expect(held).toHaveLength(1));
  await job.end();
  release();
  await (await deviceAt(server.url).reading('calendar')).settled();
  expect((await job.get()).body.state).toBe('done');
  expect(await filesOf(database, job.id)).toEqual([]);
  expect((await device.offer()).prepaid).toBe(true);
});

test('another device gets nothing of a job, through any route or table', async () => {
  const owner = deviceAt(server.url);
  const job = await owner.reading('calendar');
  await job.settled();
  const stranger = deviceAt(server.url).job(job.id);
  const { create, get, pay, upload, read, page, end } = stranger;
  for (const answer of [create(), get(), pay(), upload('x'), read(), page(0), end()]) {
    expect((await answer).status).toBe(404);
  }
  expect((await fetch(`${server.url}/api/imports/${job.id}`)).status).toBe(400);
  for (const table of ['import_jobs', 'import_files', 'purchases'] as const) {
    for (const scope of [{ device: 'other' }, { device: owner.key }, {}] as Record<string, string>[]) {
      expect(
        await asDevice(database, scope, (imports) => imports.selectFrom(table).selectAll().execute()),
      ).toEqual([]);
    }
  }
  expect((await job.get()).body.state).toBe('review');
});

test('after a day, a job is gone, an unused purchase is free again, and a used one names no device', async () => {
  const [reviewer, leaver, newcomer] = [deviceAt(server.url), deviceAt(server.url), deviceAt(server.url)];
  const old = [await reviewer.reading('calendar'), await leaver.uploaded('calendar')];
  const fresh = await newcomer.uploaded('calendar');
  await old[0]?.settled();
  await asImporter(database, {}, async (imports) => {
    const ids = old.map(({ id }) => id);
    await imports
      .updateTable('import_jobs')
      .set({ created_at: inSeconds(-86_400) })
      .where('id', 'in', ids)
      .execute();
    await tidyUp(imports);
  });
  for (const job of old) {
    expect((await job.get()).status).toBe(404);
    expect(await filesOf(database, job.id)).toEqual([]);
  }
  expect(await filesOf(database, fresh.id)).toHaveLength(1);
  expect((await leaver.offer()).prepaid).toBe(true);
  expect(await purchaseStatesOf(database, reviewer)).toEqual([]);
});
