import { jest } from '@jest/globals';
import { setProfile } from '@waste/core/address/address-changes';
import { sql } from 'kysely';
import { asRole } from '../database/roles.ts';
import { newSecret } from './secrets.ts';
import { BY_MAIL, type Device } from './test/device.ts';
import { dump, rowsOf, startWorld, type World } from './test/world.ts';

const ERIKA = 'erika.geheim@example.org';
const HERS = /erika|geheim|Verborgenweg|Datscha/i;
const USER_TABLES = ['accounts', 'addresses', 'feed_tokens', 'mail_reminders', 'push_notices', 'sessions'];

let world: World;
let erika: Device;
let max: Device;
let herAddress: string;
let herFeed: string;
const logged: unknown[] = [];

beforeAll(async () => {
  for (const level of ['log', 'info', 'warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => void logged.push(...words));
  }
  world = await startWorld();
});
afterAll(() => world.stop());

const idOf = (device: Device) => device.state.sync!.accountId;

const runAs = (role: string, scope: Record<string, string>, query: string) =>
  asRole(role)(
    world.database,
    scope,
    async (transaction) => (await sql.raw(query).execute(transaction)).rows,
  );

test('anonymous use, and a code that is never entered, leave no address or e-mail', async () => {
  const stranger = world.device();
  const found = await stranger.call('POST', 'resolve-address', {
    postcode: '50667',
    street: 'Musterweg',
    number: '3',
  });
  expect(found.body.status).toBe('found');
  await stranger.call('POST', 'resolve-address', { postcode: '50667', street: 'Verborgenweg', number: '7' });
  await stranger.call('POST', 'sign-in/code', { email: ERIKA, attempt: newSecret(), language: 'de' });
  expect(world.relay.mailsTo(ERIKA)).toHaveLength(1);

  const traces = (await dump(world.database)) + logged.join();
  expect(traces).not.toMatch(HERS);
  expect(traces).not.toMatch(/Musterweg|127\.0\.0\.1/);
});

describe('with two accounts', () => {
  beforeAll(async () => {
    erika = await world.device().signIn(ERIKA, world.relay);
    herAddress = erika.add({
      label: 'Datscha',
      street: 'Verborgenweg',
      dates: { Papier: ['2027-01-12', '2027-06-01'] },
      reminder: BY_MAIL,
    });
    herFeed = await erika.makeFeed();
    await world.mailing.pushSender.send(idOf(erika), { kind: 'schedule-changed', addressId: herAddress });
    max = await world.signIn('max@example.org');
  });

  test('no route gives the second anything of the first, or lets him change it', async () => {
    const token = herFeed.slice(-68, -4);
    const feed = await max.makeFeed({ addressIds: [herAddress] });
    expect(await (await fetch(feed)).text()).not.toContain('VEVENT');
    expect((await max.call('PUT', 'feed', { token, addressIds: null, alarm: false })).status).toBe(409);
    await max.edit(setProfile(herAddress, 'deleted', true)).sync();
    const answers = [
      await max.call('POST', 'sync', { cursor: 0, outbox: [], language: 'de' }),
      await max.call('GET', 'account/export'),
      await max.call('GET', 'feed'),
      await max.call('DELETE', 'feed'),
    ];
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(JSON.stringify(answers)).not.toMatch(HERS);
    expect(JSON.stringify(answers)).not.toContain(token);

    await erika.sync();
    expect(erika.addresses).toHaveLength(1);
    expect(await (await fetch(herFeed)).text()).toContain('Papier');
  });

  test.each([
    ['POST', 'sync'],
    ['GET', 'feed'],
    ['PUT', 'feed'],
    ['PUT', 'feed/options'],
    ['DELETE', 'feed'],
    ['GET', 'account/export'],
    ['DELETE', 'account'],
    ['POST', 'sign-out'],
  ])('%s /api/%s needs a session, and a feed token is none', async (method, path) => {
    const stranger = Object.assign(world.device(), { token: herFeed.slice(-68, -4) });
    expect((await stranger.call(method, path)).status).toBe(401);
  });

  test('every table with an owner has forced row-level security, and no role can bypass it', async () => {
    const tables = await rowsOf(
      world.database,
      `select relname, relrowsecurity and relforcerowsecurity as forced from pg_class join pg_attribute on attrelid = pg_class.oid
       where attname = 'account_id' and relkind = 'r' order by relname`,
    );
    expect(tables).toEqual(USER_TABLES.map((relname) => ({ relname, forced: true })));
    const mighty = `select from pg_roles where rolname like 'waste\\_%' and not rolcanlogin and (rolsuper or rolbypassrls)`;
    expect(await rowsOf(world.database, mighty)).toEqual([]);
  });

  test.each(USER_TABLES)('in %s, a query that forgets its condition reaches no one else', async (table) => {
    const hers = `${table} where account_id = '${idOf(erika)}'`;
    expect(await runAs('waste_user', { account: idOf(erika) }, `select from ${hers}`)).toHaveLength(1);
    expect(await runAs('waste_user', { account: idOf(max) }, `select from ${hers}`)).toEqual([]);
    expect(await runAs('waste_user', { account: idOf(max) }, `delete from ${hers} returning 1`)).toEqual([]);
    expect(await runAs('waste_user', {}, `select from ${table}`)).toEqual([]);
  });

  test("a row cannot be written into another's account", async () => {
    const insert = `insert into push_notices values ('${idOf(erika)}', gen_random_uuid(), 'mail-missed', 1)`;
    await expect(runAs('waste_user', { account: idOf(max) }, insert)).rejects.toThrow('row-level security');
  });

  test.each([
    ['waste_feed', 'select records from addresses'],
    ['waste_feed', 'select account_id from feed_tokens'],
    ['waste_sign_in', 'select records from addresses'],
    ['waste_refresh', 'select records from addresses'],
    ['waste_refresh', 'select email from accounts'],
    ['waste_mail', 'select token from feed_tokens'],
    ['waste_mail', 'select token_hash from sessions'],
    ['waste_unsubscribe', 'select email from accounts'],
    ['waste_user', 'select id from sign_in_codes'],
  ])('%s may not %s', async (role, query) => {
    await expect(runAs(role, {}, query)).rejects.toThrow('permission denied');
  });

  test('the narrow roles see only what they were shown, and the mail role only who wants mails', async () => {
    expect(await runAs('waste_feed', {}, 'select token from feed_tokens')).toEqual([]);
    expect(await runAs('waste_sign_in', {}, 'select email from accounts')).toEqual([]);
    expect(await runAs('waste_sign_in', {}, 'select token_hash from sessions')).toEqual([]);
    expect(await runAs('waste_unsubscribe', {}, 'select account_id from mail_reminders')).toEqual([]);
    expect(await runAs('waste_mail', {}, 'select email from accounts')).toEqual([{ email: ERIKA }]);
    expect(await runAs('waste_mail', {}, 'select id from addresses')).toEqual([{ id: herAddress }]);
  });

  test('a deleted address leaves nothing but its id', async () => {
    const id = max.add({
      label: 'Laube',
      street: 'Flüchtigweg',
      dates: { Laubsack: ['2027-01-12'] },
      reminder: BY_MAIL,
    });
    await max.edit({ addressId: id, table: 'binUse', key: 'Laubsack', value: true }).sync();
    expect(await dump(world.database)).toMatch(/Flüchtigweg/);
    await max.edit(setProfile(id, 'deleted', true)).sync();
    expect(await dump(world.database)).not.toMatch(/Laub|Flüchtigweg/);
  });

  test('the export has her data, and after deleting the account neither database nor log has', async () => {
    const { body } = await erika.call('GET', 'account/export');
    expect(body).toMatchObject({ email: ERIKA, addresses: erika.addresses, feed: { alarm: false } });
    // A refusal that names her must not reach the log either.
    world.relay.refused.add(ERIKA);
    world.setTime('2027-01-11 18:00');
    await world.runMail();
    expect(logged.join()).toContain('EENVELOPE');

    expect((await erika.call('DELETE', 'account')).status).toBe(204);
    const traces = (await dump(world.database)) + logged.join();
    expect(traces).not.toMatch(HERS);
    for (const secret of [idOf(erika), herFeed.slice(-68, -4), erika.token])
      expect(traces).not.toContain(secret);
    expect(traces).not.toContain('sign_in_codes');
    expect(traces).toContain('max@example.org');
    expect((await fetch(herFeed)).status).toBe(404);
    expect((await erika.call('GET', 'feed')).status).toBe(401);
  });
});
