import { randomUUID } from 'node:crypto';
import { setProfile } from '@waste/core/address/address-changes';
import type { Found, LookupResult } from '@waste/core/api/lookup';
import { calendarFromEvents } from '@waste/core/calendar/calendar';
import { HOUR_MS } from '@waste/core/days/berlin';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { providerChanges } from '@waste/core/sources/refresh';
import { BY_MAIL } from '../accounts/test/device.ts';
import { newEmail, rowsOf, startWorld, type World } from '../accounts/test/world.ts';
import { eventually } from '../test/eventually.ts';
import { refreshDueAddresses } from './refresh.ts';
import { nextRefresh } from './slots.ts';

let world: World;
beforeAll(async () => {
  world = await startWorld();
  // The tests run the job themselves, with a provider of their own.
  await world.jobs.unschedule('refresh-addresses');
  await world.jobs.deleteAllJobs('refresh-addresses');
});
afterAll(() => world.stop());
beforeEach(async () => {
  await rowsOf(world.database, 'delete from accounts');
  world.setTime('2027-01-06 10:00');
});

const SAMPLE = { postcode: '50667', street: 'Musterweg', number: '3' };

const answer = (...dates: string[]): Found => ({
  ...calendarFromEvents([...dates, '2027-12-28'].map((date) => ({ date, bin: 'Papier', category: 'paper' }))),
  status: 'found',
  municipalityId: '05315000',
  districtId: null,
  city: 'Köln',
  state: 'DE-NW',
  authority: { name: 'Stadt', link: 'https://example.org/' },
  fetchedAt: world.clock(),
  sample: false,
  missing: [],
});

async function resident() {
  const email = newEmail();
  const device = await world.signIn(email);
  const id = device.add({ reminder: BY_MAIL });
  const refresh = (found: Found) =>
    device.edit(providerChanges(device.address(id), SAMPLE, found, '2027-01-06'));
  const feed = await refresh(answer('2027-01-12')).makeFeed();
  const nextDate = () => scheduleOf(device.address(id)).collections[0]?.date;
  return { email, device, id, feed, refresh, nextDate };
}

/** Returns how often the provider was asked. */
async function refreshAt(time: string, reply: () => LookupResult | Promise<LookupResult>) {
  world.setTime(`2027-${time}`);
  let asked = 0;
  const refreshing = { ...world.mailing, lookup: async () => (asked++, reply()) };
  await Promise.all([refreshDueAddresses(refreshing), refreshDueAddresses(refreshing)]);
  return asked;
}

test('feed and mail follow a moved date while the phone stays shut, and it is told at its next sync', async () => {
  const { email, device, id, feed, nextDate } = await resident();
  expect(await refreshAt('01-07 12:00', () => answer('2027-01-13'))).toBe(1);
  expect(await (await fetch(feed)).text()).toContain('DTSTART;VALUE=DATE:20270113');
  for (const [time, count] of [
    ['01-11 18:00', 0],
    ['01-12 18:00', 1],
  ] as const) {
    world.setTime(`2027-${time}`);
    await world.runMail();
    expect(world.relay.remindersTo(email)).toHaveLength(count);
  }

  await device.sync();
  expect(nextDate()).toBe('2027-01-13');
  expect(device.state.sync?.notices).toEqual([{ kind: 'schedule-changed', addressId: id }]);
  expect(Object.values(device.address(id).notices)).toMatchObject([{ kind: 'moved', to: '2027-01-13' }]);
});

test('an unchanged answer tells nobody, and is not asked for again at once', async () => {
  const { device } = await resident();
  expect(await refreshAt('01-07 12:00', () => answer('2027-01-12'))).toBe(1);
  expect(await refreshAt('01-07 12:59', () => answer('2027-01-12'))).toBe(0);
  await device.sync();
  expect(device.state.sync?.notices).toEqual([]);
});

test('a provider that is down replaces nothing, and is asked again three hours later', async () => {
  const { feed } = await resident();
  await refreshAt('01-07 12:00', () => ({ status: 'unavailable', authority: null }));
  expect(await (await fetch(feed)).text()).toContain('DTSTART;VALUE=DATE:20270112');
  expect(await refreshAt('01-07 14:59', () => answer())).toBe(0);
  expect(await refreshAt('01-07 15:00', () => answer('2027-01-12'))).toBe(1);
});

test("a phone's older answer does not bring the old date back", async () => {
  const { device, refresh, nextDate } = await resident();
  world.setTime('2027-01-07 08:00');
  refresh(answer('2027-01-12'));
  await refreshAt('01-07 12:00', () => answer('2027-01-13'));
  await device.sync();
  expect(nextDate()).toBe('2027-01-13');
});

test('an address deleted while the provider answers stays deleted', async () => {
  const { device, id } = await resident();
  await refreshAt('01-07 12:00', async () => {
    await device.edit(setProfile(id, 'deleted', true)).sync();
    return answer('2027-01-13');
  });
  expect((await device.call('GET', 'account/export')).body.addresses).toEqual([]);
  expect(await refreshAt('01-09 12:00', () => answer())).toBe(0);
});

test('each address comes up once a day, and they spread over all its hours', () => {
  const now = world.clock();
  const ids = Array.from({ length: 2400 }, () => randomUUID());
  const hours = Map.groupBy(ids, (id) => Math.floor((nextRefresh(id, now) - now) / HOUR_MS));
  expect(hours.size).toBe(24);
  expect(Math.max(...[...hours.values()].map(({ length }) => length))).toBeLessThan(200);
  const first = nextRefresh(ids[0]!, now);
  expect(nextRefresh(ids[0]!, first + 60_000) - first).toBe(24 * HOUR_MS);
});

test("the server's own job asks the real lookup", async () => {
  const { feed } = await resident();
  world.setTime('2027-01-07 12:00');
  await world.jobs.send('refresh-addresses');
  await eventually(async () => expect(await (await fetch(feed)).text()).toContain('Biotonne'));
});
