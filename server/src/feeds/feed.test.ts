import { setProfile } from '@waste/core/address/address-changes';
import { chooseBins } from '@waste/core/schedule/schedule-changes';
import ical from 'ical';
import ICAL from 'ical.js';
import { newSecret } from '../accounts/secrets.ts';
import { newEmail, startWorld, type World } from '../accounts/test/world.ts';
import { TEST_DATABASE_URL } from '../test/test-database.ts';
import { startTestServer } from '../test/test-server.ts';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.stop());

const textAt = async (url: string) => (await fetch(url)).text();
const statusAt = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;

const eventsIn = (text: string) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, startDate } = new ICAL.Event(component);
    return { uid, summary, date: startDate.toString() };
  });

const datesAt = async (url: string) =>
  eventsIn(await textAt(url))
    .map(({ date }) => date)
    .sort();

async function resident() {
  const device = await world.signIn(newEmail());
  const home = device.add({ dates: { Papier: ['2027-01-12'], Bio: ['2027-01-14'] } });
  return { device, home, link: await device.makeFeed() };
}

test('two independent parsers read the same all-day events', async () => {
  const device = await world.signIn(newEmail());
  const name = `Restmüll, 2-wöchentlich; ${'größte Tonne '.repeat(5)}🗑`;
  device.add({ dates: { [name]: ['2027-03-28', '2027-10-31'], Bio: ['2027-12-31'] } });
  const response = await fetch(await device.makeFeed({ alarm: true }));
  const text = await response.text();

  const second = Object.values(
    ical.parseICS(text) as Record<string, { type: string; uid: string; summary: string; start: Date }>,
  )
    .filter(({ type }) => type === 'VEVENT')
    .map(({ uid, summary, start }) => ({ uid, summary, date: start.toLocaleDateString('sv') }));
  expect(eventsIn(text)).toEqual(second);
  expect(second).toMatchObject([
    { date: '2027-03-28', summary: name },
    { date: '2027-10-31', summary: name },
    { date: '2027-12-31', summary: 'Bio' },
  ]);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(text).toContain('REFRESH-INTERVAL;VALUE=DURATION:PT1H');
});

test('regenerating ends the old link, and no repeated request brings it back', async () => {
  const { device, link } = await resident();
  const old = (await device.call('GET', 'feed')).body.feed;
  expect((await device.call('PUT', 'feed', old)).status).toBe(200);
  const renewed = await device.makeFeed();
  expect((await device.call('PUT', 'feed', old)).body.error).toBe('token-used');
  expect(await statusAt(link)).toBe(404);
  expect(await datesAt(renewed)).toEqual(['2027-01-12', '2027-01-14']);

  await device.call('DELETE', 'feed');
  expect(await statusAt(renewed)).toBe(404);
});

// The embedded database takes one server only.
(TEST_DATABASE_URL ? test : test.skip)('revoking takes effect at once on another copy', async () => {
  const copy = await startTestServer({ DATABASE_URL: world.settings.DATABASE_URL }, { clock: world.clock });
  const { device, link } = await resident();
  const onCopy = link.replace(world.url, copy.url);
  const before = await statusAt(onCopy);
  await device.makeFeed();
  expect([before, await statusAt(onCopy).finally(copy.stop)]).toEqual([200, 404]);
});

test.each(['abc', 'A'.repeat(64), '01'.repeat(32), `${newSecret()}0`])(
  'the token %s is refused',
  async (token) => {
    const { device, link } = await resident();
    expect((await device.call('PUT', 'feed', { token, addressIds: null, alarm: false })).status).toBe(400);
    expect(await statusAt(`${world.url}/feed/${token}.ics`)).toBe(404);
    expect(await statusAt(link)).toBe(200);
  },
);

test('the feed follows edits under the same UIDs, and its ETag changes only with it', async () => {
  const { device, home, link } = await resident();
  const first = await fetch(link);
  const ifChanged = () => fetch(link, { headers: { 'if-none-match': first.headers.get('etag')! } });
  await device.edit(setProfile(home, 'position', 5)).sync();
  expect((await ifChanged()).status).toBe(304);

  device.edit({
    addressId: home,
    table: 'edits',
    key: 'Papier/2027-01-12',
    value: { movedTo: '2027-01-13' },
  });
  await device.edit(chooseBins(home, { Bio: false })).sync();
  const [paper] = eventsIn(await first.text());
  expect(eventsIn(await (await ifChanged()).text())).toEqual([{ ...paper, date: '2027-01-13' }]);
});

test('it holds all addresses or the chosen ones, and a deleted one leaves it', async () => {
  const { device, home, link } = await resident();
  const second = device.add({ label: 'Oma', street: 'Allee', dates: { Glas: ['2027-02-02'] } });
  await device.sync();
  expect(await datesAt(link)).toHaveLength(3);
  await device.call('PUT', 'feed/options', { addressIds: [second], alarm: false });
  expect(await datesAt(link)).toEqual(['2027-02-02']);

  await device.call('PUT', 'feed/options', { addressIds: [home, second], alarm: false });
  await device.edit(setProfile(second, 'deleted', true)).sync();
  expect(await datesAt(link)).toEqual(['2027-01-12', '2027-01-14']);
  expect((await device.call('GET', 'feed')).body.feed.addressIds).toEqual([home]);
});

test('the alarm is optional', async () => {
  const { device, link } = await resident();
  expect(await textAt(link)).not.toContain('VALARM');
  await device.call('PUT', 'feed/options', { addressIds: null, alarm: true });
  expect(await textAt(link)).toContain('BEGIN:VALARM');
});

test('a change of language reaches the feed, and the other device does not change it back', async () => {
  const { device, link } = await resident();
  const partner = await world.signIn(device.state.sync!.email);
  await partner.sync();
  await Object.assign(device, { language: 'en' }).sync();
  await partner.sync();
  expect(await textAt(link)).toMatch(/X-WR-CALNAME:.*Waste/);
});

test.each([
  ['gzip, br', 'gzip'],
  ['identity', null],
  ['gzip;q=0, identity', null],
])('a client that accepts %s gets the encoding %s', async (accepted, encoding) => {
  const { link } = await resident();
  const response = await fetch(link, { headers: { 'accept-encoding': accepted } });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(eventsIn(await response.text())).toHaveLength(2);
});

test('requests at the same moment each get their own feed', async () => {
  const links = [];
  for (const day of ['2027-02-01', '2027-02-02', '2027-02-03']) {
    const device = await world.signIn(newEmail());
    device.add({ dates: { Papier: [day] } });
    links.push({ day, link: await device.makeFeed() });
  }
  const many = [...links, ...links, ...links];
  expect(await Promise.all(many.map(({ link }) => datesAt(link)))).toEqual(many.map(({ day }) => [day]));
});
