import { jest } from '@jest/globals';
import * as fc from 'fast-check';
import type { PurchaseGateway } from '../purchases/gateway.ts';
import { eventually } from '../test/eventually.ts';
import { startTestServer } from '../test/test-server.ts';
import { deviceAt } from './test/device.ts';
import { scriptedReader, TODAY } from './test/scripted-reader.ts';
import { purchaseStatesOf } from './test/stored.ts';

const charge = jest.fn<PurchaseGateway['charge']>(async () => 'paid');
const refund = jest.fn<PurchaseGateway['refund']>(async () => {});
const charged = () => new Set(charge.mock.calls.map(([purchase]) => purchase.id)).size;
const { reader, held, release } = scriptedReader();
const server = await startTestServer(
  { WASTE_TODAY: TODAY, WASTE_PRICE_CENTS: '99' },
  { reader, gateway: { movesMoney: true, charge, refund } },
);
const states = (device: { key: string }) => purchaseStatesOf(server.database, device);
jest.spyOn(console, 'error').mockImplementation(() => {});
beforeEach(() => void jest.clearAllMocks());
afterAll(server.stop);

test('replayed and concurrent requests buy one purchase and consume it once', async () => {
  const device = deviceAt(server.url);
  const job = device.job();
  for (const step of [job.create, job.pay, () => job.upload('calendar'), job.read]) {
    await Promise.all([step(), step(), step()]);
  }
  expect((await job.settled()).state).toBe('review');
  await Promise.all([job.create(), job.pay(), job.read()]);
  expect((await job.settled()).state).toBe('review');
  expect(charged()).toBe(1);
  expect(await states(device)).toEqual(['consumed']);
});

test('nobody pays a price that they have not seen', async () => {
  const job = deviceAt(server.url).job();
  await job.create();
  expect((await job.pay(0)).body.error).toBe('price-changed');
  expect((await job.get()).body.state).toBe('draft');
  expect(charge).not.toHaveBeenCalled();
});

test('a declined payment leaves no purchase, and one that was cut short goes on under its id', async () => {
  const device = deviceAt(server.url);
  const job = device.job();
  await job.create();
  charge.mockResolvedValueOnce('declined');
  expect(await job.pay()).toMatchObject({ status: 402, body: { error: 'declined' } });
  expect(await states(device)).toEqual([]);

  charge.mockClear().mockRejectedValueOnce(new Error('No answer'));
  await job.pay();
  expect((await job.get()).body.state).toBe('paying');
  await job.end();
  await device.uploaded('calendar');
  expect(charged()).toBe(1);
  expect(await states(device)).toEqual(['paid']);
});

test('only its own device gets an unused purchase refunded, and a failed refund keeps it', async () => {
  const device = deviceAt(server.url);
  const job = await device.uploaded('calendar');
  const path = `/purchases/${(await device.offer()).unused[0].id}/refund`;
  expect((await deviceAt(server.url).call('POST', path)).status).toBe(404);
  refund.mockRejectedValueOnce(new Error('No answer'));
  expect((await device.call('POST', path)).status).toBe(500);
  expect(await states(device)).toEqual(['paid']);

  expect((await device.call('POST', path)).body.state).toBe('refunded');
  expect((await device.offer()).unused).toEqual([]);
  expect((await job.read()).body.error).toBe('unpaid');
});

test('a purchase is refunded or consumed, never both', async () => {
  const device = deviceAt(server.url);
  const refundPath = async () => `/purchases/${(await device.offer()).unused[0].id}/refund`;
  const first = await device.reading('held');
  await eventually(() => expect(held).toHaveLength(1));
  await device.call('POST', await refundPath());
  release();
  expect(await first.settled()).toMatchObject({ state: 'failed', error: 'unpaid', reading: null });

  const second = await device.uploaded('calendar');
  const path = await refundPath();
  await second.read();
  await second.settled();
  expect((await device.call('POST', path)).body.error).toBe('not-refundable');
  expect(await states(device)).toEqual(['consumed', 'refunded']);
});

test('however two jobs of one device race, each review has a consumed purchase of its own', async () => {
  const move = fc.record({ job: fc.nat(1), step: fc.constantFrom('pay', 'good', 'bad', 'read', 'read') });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(move, { maxLength: 4 }), { minLength: 8 }), async (rounds) => {
      const device = deviceAt(server.url);
      const jobs = [device.job(), device.job()];
      for (const job of jobs) await job.create();
      for (const round of rounds) {
        const answers = round.map(({ job, step }) => {
          const { pay, read, upload } = jobs[job]!;
          if (step === 'pay') return pay(99);
          return step === 'read' ? read() : upload(step === 'good' ? 'calendar' : 'no dates');
        });
        for (const { status } of await Promise.all(answers)) expect(status).not.toBe(500);
      }
      const ended = await Promise.all(jobs.map((job) => job.settled()));
      const consumed = (await states(device)).filter((state) => state === 'consumed');
      expect(consumed).toHaveLength(ended.filter(({ state }) => state === 'review').length);
    }),
    { seed: 3, numRuns: 15 },
  );
});
