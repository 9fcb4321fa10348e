import { setTimeout } from 'node:timers/promises';
import { addDays } from '@waste/core/days/day';
import { setDone } from '@waste/core/schedule/schedule-changes';
import { startRelay } from '../mail/test/relay.ts';
import { LANES } from '../mail/worker.ts';
import { eventually } from '../test/eventually.ts';
import { spawnServer } from '../test/server-process.ts';
import { createTestDatabase } from '../test/test-database.ts';
import { BY_MAIL, Device } from './test/device.ts';
import { newEmail, startWorld } from './test/world.ts';

const TIMEOUT_MS = 180_000;

let cleanUps: (() => Promise<unknown>)[];
beforeEach(() => void (cleanUps = []));
afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function setUp() {
  const { environment, drop } = await createTestDatabase();
  const relay = await startRelay();
  cleanUps.push(drop, relay.stop);
  async function spawn(more = {}) {
    const server = await spawnServer({ ...environment, SMTP_URL: relay.url, ...more });
    cleanUps.push(server.stop);
    return server;
  }
  return { environment, relay, spawn };
}

test(
  'kill -9 during sync loses nothing that was acknowledged, and the rest follows',
  async () => {
    const { relay, spawn } = await setUp();
    const server = await spawn();
    const devices: Device[] = [];
    for (let n = 0; n < 3; n++) devices.push(await new Device(server.url).signIn(newEmail(), relay));
    const acknowledged = devices.map((): string[] => []);

    const editing = devices.map(async (device, index) => {
      const id = device.add();
      for (let day = '2027-01-01'; ; day = addDays(day, 1)) {
        await device.edit(setDone(id, day, true)).sync();
        acknowledged[index]!.push(day);
      }
    });
    const ended = Promise.allSettled(editing);
    await eventually(() => expect(Math.min(...acknowledged.map(({ length }) => length))).toBeGreaterThan(20));
    await server.stop('SIGKILL');
    await ended;

    const { url } = await spawn();
    for (const [index, device] of devices.entries()) {
      device.url = url;
      const stored = async () => (await device.call('GET', 'account/export')).body.addresses;
      expect(Object.keys((await stored())[0].done)).toEqual(expect.arrayContaining(acknowledged[index]!));
      expect(device.state.sync?.outbox).toHaveLength(1);
      await device.sync();
      expect(await stored()).toEqual(device.addresses);
    }
  },
  TIMEOUT_MS,
);

test.each([
  { signal: 'SIGKILL', mostRepeats: LANES },
  { signal: 'SIGTERM', mostRepeats: 0 },
] as const)(
  '$signal during the mail run loses no reminder and repeats at most $mostRepeats',
  async ({ signal, mostRepeats }) => {
    const { environment, relay, spawn } = await setUp();
    const emails = Array.from({ length: 5 * LANES }, newEmail);
    const before = await startWorld(environment);
    for (const email of emails) {
      const device = await before.signIn(email);
      // Due all day, because a spawned server keeps the real time of day.
      device.add({
        dates: { Papier: ['2027-01-12', '2027-12-28'] },
        reminder: { ...BY_MAIL, time: '00:00' },
      });
      await device.sync();
    }
    await before.stop();

    const midway = Promise.withResolvers<void>();
    const signalled = Promise.withResolvers<void>();
    relay.onMail = async () => {
      if (relay.mails.length < 2 * LANES) return;
      midway.resolve();
      await signalled.promise;
      await setTimeout(500);
    };
    const server = await spawn({ WASTE_TODAY: '2027-01-11' });
    await midway.promise;
    const stopped = server.stop(signal);
    signalled.resolve();
    await stopped;
    expect(relay.mails.length).toBeLessThan(emails.length);

    relay.onMail = async () => {};
    const after = await startWorld(environment);
    cleanUps.push(after.stop);
    after.setTime('2027-01-12 06:00');
    await after.runMail();
    const recipients = [...relay.mails, ...after.relay.mails].flatMap(({ to }) => to);
    expect(new Set(recipients)).toEqual(new Set(emails));
    expect(recipients.length - emails.length).toBeLessThanOrEqual(mostRepeats);
  },
  TIMEOUT_MS,
);
