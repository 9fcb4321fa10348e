import { randomUUID } from 'node:crypto';
import { setProfile } from '@waste/core/address/address-changes';
import { labelOf, reminderOf } from '@waste/core/address/household';
import type { Address, Change } from '@waste/core/address/records';
import { every } from '@waste/core/reminders/test/addresses';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { addDate, setDone, setRule } from '@waste/core/schedule/schedule-changes';
import { holdsAnothersData, withoutAddresses } from '@waste/core/sync/membership';
import { BY_MAIL, homeChanges, type Device } from '../accounts/test/device.ts';
import { newEmail, rowsOf, startWorld, type World } from '../accounts/test/world.ts';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.stop());

const datesOf = (address?: Address) =>
  scheduleOf(address!).collections.map(({ date, bin }) => `${date} ${bin.name}`);
const importOf = (id: string, dates: string[]) =>
  homeChanges({ id, dates: { Papier: dates } }).filter(({ table }) => table === 'sources');

async function inTurn(...devices: Device[]) {
  for (const device of devices) await device.sync();
}

/** Two devices that share one address. */
async function pair() {
  const email = newEmail();
  const [a, b] = [await world.signIn(email), await world.signIn(email)];
  const id = a.add({ dates: { Papier: ['2027-01-12', '2027-01-14'] } });
  await inTurn(a, b);
  return { a, b, id, email };
}

test('"It\'s out" reaches the partner and leaves other days alone; the active address stays each one\'s own', async () => {
  const { a, b, id } = await pair();
  a.state = { ...a.state, activeId: a.add({ label: 'Oma', street: 'Allee' }) };
  await inTurn(a.edit(setDone(id, '2027-01-12', true)), b);
  expect(b.address(id).done).toEqual({ '2027-01-12': true });
  expect(b.state.activeId).toBeNull();
});

describe('the first sign-in', () => {
  test('makes one address of the same home, with the dates and reminders of both', async () => {
    const email = newEmail();
    const a = await world.signIn(email);
    const id = a.add({
      street: 'Hauptstraße',
      houseNumber: '12a',
      dates: { Papier: ['2027-01-12', '2027-02-09'] },
    });
    await a.sync();
    const b = world.device();
    const own = b.add({
      label: 'Daheim',
      street: 'hauptstr.',
      houseNumber: '12 A',
      dates: { Papier: ['2027-02-09', '2027-03-09'] },
      reminder: BY_MAIL,
    });
    b.edit(addDate(b.address(own), 'Papier', { date: '2027-04-01' }));
    b.state = { ...b.state, activeId: own };

    await inTurn(await world.signIn(email, b), a);
    expect(b.addresses).toEqual(a.addresses);
    expect(b.addresses.map(labelOf)).toEqual(['Zuhause']);
    expect(datesOf(a.address(id))).toEqual(
      ['01-12', '02-09', '03-09', '04-01'].map((day) => `2027-${day} Papier`),
    );
    expect(reminderOf(a.address(id))).toMatchObject(BY_MAIL);
    expect(b.state.activeId).toBe(id);
  });

  test('keeps different homes apart, and numbers a label that both use', async () => {
    const { a, email } = await pair();
    const c = world.device();
    c.add({ street: 'Allee' });
    await inTurn(await world.signIn(email, c), a);
    expect(a.addresses.map(labelOf).sort()).toEqual(['Zuhause', 'Zuhause 2']);
  });

  test('pairs two flats at one house number by their labels', async () => {
    const email = newEmail();
    const [a, b] = [world.device(), world.device()];
    for (const label of ['Oben', 'Unten']) a.add({ label });
    for (const label of ['Unten', 'Oben']) b.add({ label, dates: { [label]: ['2027-01-12'] } });
    await inTurn(await world.signIn(email, a), await world.signIn(email, b));
    expect(b.addresses.map((address) => [labelOf(address), ...datesOf(address)]).sort()).toEqual([
      ['Oben', '2027-01-12 Oben'],
      ['Unten', '2027-01-12 Unten'],
    ]);
  });
});

describe('edits made apart', () => {
  test('of one record: the later to reach the server wins, whatever the clocks say', async () => {
    const { a, b, id } = await pair();
    const link = (url: string, updatedAt: number): Change => ({
      addressId: id,
      table: 'sources',
      key: 'link',
      value: { url, updatedAt, bins: [], districts: [] },
    });
    await inTurn(
      a.edit(link('https://a.example', Date.UTC(2099, 0))),
      b.edit(link('https://b.example', 0)),
      a,
    );
    expect(a.address(id).sources.link?.url).toBe('https://b.example');
  });

  test('of two half-years make a whole year', async () => {
    const { a, b, id } = await pair();
    await inTurn(a.edit(importOf(id, ['2027-01-12', '2027-06-01'])), b.edit(importOf(id, ['2027-07-06'])), a);
    expect(datesOf(a.address(id))).toEqual(['2027-01-12 Papier', '2027-06-01 Papier', '2027-07-06 Papier']);
  });

  test.each(['first', 'last'])('do not undo deletions that arrive %s', async (order) => {
    const { a, b, id } = await pair();
    const rule = { binKey: 'Papier', from: '2027-03-01', until: '2027-03-08', every: 1 };
    const other = a.add({ label: 'Oma', street: 'Allee' });
    await inTurn(a.edit(setRule(id, 'rule', rule)), b);
    const collection = { addressId: id, table: 'edits', key: 'Papier/2027-01-12' } as const;
    a.edit(
      setRule(id, 'rule', null),
      { ...collection, value: { removed: true } },
      setProfile(other, 'deleted', true),
    );
    b.edit(
      setRule(id, 'rule', { ...rule, every: 2 }),
      { ...collection, value: { movedTo: '2027-01-13' } },
      setProfile(other, 'label', 'Opa'),
    );

    await inTurn(...(order === 'first' ? [a, b, a] : [b, a, b]));
    for (const device of [a, b]) expect(device.addresses.map(datesOf)).toEqual([['2027-01-14 Papier']]);
  });
});

describe('a reply that is lost', () => {
  const syncUnheard = (device: Device) =>
    expect(
      device.sync((request) => device.send(request).then(() => Promise.reject(new Error('lost')))),
    ).rejects.toThrow('lost');

  test('does not make its change win a second time', async () => {
    const { a, b, id } = await pair();
    await syncUnheard(a.edit(setProfile(id, 'label', 'Alt')));
    await b.sync();
    await inTurn(b.edit(setProfile(id, 'label', 'Neu')), a, b);
    expect([a, b].map((device) => labelOf(device.address(id)))).toEqual(['Neu', 'Neu']);
  });

  test("does not stop the undo of the device's own deletion", async () => {
    const { a, b, id } = await pair();
    const collection = { addressId: id, table: 'edits', key: 'Papier/2027-01-12' } as const;
    await syncUnheard(a.edit({ ...collection, value: { removed: true } }));
    await inTurn(a.edit({ ...collection, value: null }), b);
    expect(datesOf(b.address(id))).toHaveLength(2);
  });
});

test('a 401 loses nothing', async () => {
  const { a, b, id, email } = await pair();
  await a.call('POST', 'sign-out');
  await a.edit(setProfile(id, 'label', 'Neu')).sync();
  expect(a.state.sync?.session).toBe('expired');
  await inTurn(await world.signIn(email, a.edit(setDone(id, '2027-01-12', true))), b);
  expect(b.address(id)).toMatchObject({ profile: { label: 'Neu' }, done: { '2027-01-12': true } });
});

test("the next user is asked about the earlier one's addresses, and removing them deletes nothing", async () => {
  const { a, b, email } = await pair();
  expect(holdsAnothersData(a.state, { email, accountId: a.state.sync!.accountId })).toBe(false);
  expect(holdsAnothersData(a.state, { email, accountId: randomUUID() })).toBe(true);
  a.state = withoutAddresses(a.state);
  await inTurn(await world.signIn(newEmail(), a), b);
  expect((await a.call('GET', 'account/export')).body.addresses).toEqual([]);
  expect(b.addresses).toHaveLength(1);
});

test('after the server is restored from a backup, the devices bring back what it lost', async () => {
  const { a, b, id, email } = await pair();
  const tables = ['accounts', 'sessions', 'addresses'];
  const own = `where account_id = '${a.state.sync!.accountId}'`;
  for (const table of tables)
    await rowsOf(world.database, `create table old_${table} as select * from ${table} ${own}`);
  await a.edit(setDone(id, '2027-01-12', true)).sync();
  await rowsOf(world.database, `delete from accounts ${own}`);
  for (const table of tables) await rowsOf(world.database, `insert into ${table} select * from old_${table}`);
  // The other device takes the version past the one that the first has seen.
  for (const day of ['2027-01-13', '2027-01-14']) await b.edit(setDone(id, day, true)).sync();

  const c = await world.signIn(email);
  await inTurn(a, b, c);
  for (const device of [a, b, c])
    expect(Object.keys(device.address(id).done).sort()).toEqual(every(1, '2027-01-12', 3));
});

test('a large household goes in several requests, and odd texts arrive as they were', async () => {
  const { a, b, id } = await pair();
  a.edit(...every(1, '2027-01-01', 2100).map((day) => setDone(id, day, true)));
  a.edit(setProfile(id, 'label', "\u0000\ud800'; --🗑"), {
    addressId: id,
    table: 'binUse',
    key: '__proto__',
    value: false,
  });
  await inTurn(a, b);
  expect(JSON.stringify(b.address(id))).toBe(JSON.stringify(a.address(id)));
});

test('a full account refuses the change, keeps it on the device, and takes it once there is room', async () => {
  const { a, b, id } = await pair();
  for (let n = 0; n < 50; n++) a.add({ label: `Haus ${n}`, street: `Weg ${n}` });
  await expect(a.sync()).rejects.toThrow('account-full');
  await inTurn(a.edit(setProfile(id, 'deleted', true)), b);
  expect(b.addresses).toHaveLength(50);
});

test.each([
  { table: 'profile', key: 'label', value: '' },
  { table: 'profile', key: 'reminder', value: { enabled: true } },
  { table: 'constructor', key: 'x', value: true },
  { table: 'done', key: '2027-01-12', value: true, addressId: '__proto__' },
])('%j is refused, with the rest of its request', async (bad) => {
  const { a, b, id } = await pair();
  const outbox = [...setDone(id, '2027-01-12', true), { addressId: id, ...bad }].map((change, n) => ({
    sequence: 100 + n,
    change,
  }));
  const { status } = await a.call('POST', 'sync', { cursor: a.state.sync!.cursor, outbox, language: 'de' });
  await b.sync();
  expect([status, b.address(id).done]).toEqual([400, {}]);
});
