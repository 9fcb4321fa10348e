import { jest } from '@jest/globals';
import { createMailer } from '../mail/mailer.ts';
import { readSettings } from '../settings.ts';
import { TEST_DATABASE_URL } from '../test/test-database.ts';
import { startTestServer } from '../test/test-server.ts';
import { sweepCodes } from './codes.ts';
import { newSecret } from './secrets.ts';
import { sweepSessions } from './sessions.ts';
import { Device } from './test/device.ts';
import { dump, newEmail, rowsOf, startWorld, type World } from './test/world.ts';

let world: World;
let year = 2027;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.stop());
// A year apart, so that no test uses up another's limits.
beforeEach(() => world.setTime(`${++year}-01-06 10:00`));
afterEach(() => jest.restoreAllMocks());

const at = (time: string) => world.setTime(`${year}-${time}`);

function attemptFor(email: string, device = world.device()) {
  const request = { email, attempt: newSecret(), language: 'en' };
  return {
    ask: () => device.call('POST', 'sign-in/code', request),
    enter: (code: string, other = {}) => device.call('POST', 'sign-in', { ...request, code, ...other }),
  };
}

const wrong = (code: string) => String((Number(code) + 1) % 1e8).padStart(8, '0');

test('a mailed code signs in once, and neither it nor the session is stored', async () => {
  const email = newEmail();
  const { ask, enter } = attemptFor(email);
  expect((await ask()).status).toBe(204);
  const code = world.relay.codeFor(email);
  expect(world.relay.mailsTo(email)[0]?.text).toContain(`Your sign-in code: ${code}`);
  expect(await dump(world.database)).not.toContain(email);

  const { body } = await enter(code);
  expect(body).toMatchObject({ email });
  expect((await enter(code)).body.error).toBe('wrong-code');
  expect(await dump(world.database)).not.toMatch(new RegExp(`${body.token}|\\b${code}\\b`));
});

test('spellings of one mailbox share an account', async () => {
  const first = await world.signIn('erika@xn--mll-hoa.example');
  const { ask, enter } = attemptFor('Erika@MÜLL.example');
  await ask();
  const { body } = await enter(world.relay.mails.at(-1)!.subject.slice(0, 8));
  expect(body.accountId).toBe(first.state.sync?.accountId);
});

test('a code is worthless for another attempt or address, and after 15 minutes', async () => {
  const email = newEmail();
  const { ask, enter } = attemptFor(email);
  await ask();
  const code = world.relay.codeFor(email);
  expect((await enter(code, { attempt: newSecret() })).status).toBe(400);
  expect((await enter(code, { email: newEmail() })).status).toBe(400);
  at('01-06 10:15');
  expect((await enter(code)).status).toBe(400);
});

test('the first code still works after a second was asked for', async () => {
  const email = newEmail();
  const { ask, enter } = attemptFor(email);
  await ask();
  const first = world.relay.codeFor(email);
  await ask();
  expect((await enter(first)).status).toBe(200);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
  const email = newEmail();
  const { ask, enter } = attemptFor(email);
  await ask();
  const code = world.relay.codeFor(email);
  await Promise.all(Array.from({ length: tries }, () => enter(wrong(code))));
  expect((await enter(code)).status).toBe(status);
});

test('a mailbox gets five codes an hour and ten a day, however it is spelled', async () => {
  const burst = async () => {
    const spellings = Array.from(
      { length: 8 },
      (_, n) => `${n % 2 ? 'max.muster' : 'MaxMuster'}+${n}@example.org`,
    );
    const answers = await Promise.all(spellings.map((email) => attemptFor(email).ask()));
    return answers.filter(({ status }) => status === 204).length;
  };
  expect(await burst()).toBe(5);
  at('01-06 11:01');
  expect(await burst()).toBe(5);
  at('01-06 12:02');
  expect(await burst()).toBe(0);
});

// The embedded database takes one server only.
(TEST_DATABASE_URL ? test : test.skip)('two copies share the limit', async () => {
  const { DATABASE_URL, SMTP_URL } = world.settings;
  const copy = await startTestServer({ DATABASE_URL, SMTP_URL }, { clock: world.clock });
  const email = newEmail();
  const urls = Array.from({ length: 10 }, (_, n) => (n % 2 ? copy.url : world.url));
  await Promise.all(urls.map((url) => attemptFor(email, new Device(url)).ask())).finally(copy.stop);
  expect(world.relay.mailsTo(email)).toHaveLength(5);
});

test('one sender gets thirty codes an hour', async () => {
  const answers = await Promise.all(Array.from({ length: 32 }, () => attemptFor(newEmail()).ask()));
  expect(answers.filter(({ body }) => body?.error === 'too-many-codes')).toHaveLength(2);
});

test('answers and mails are alike with and without an account', async () => {
  const [known, unknown] = [newEmail(), newEmail()];
  await world.signIn(known);
  async function seenBy(email: string) {
    const { ask, enter } = attemptFor(email);
    const asked = await ask();
    const code = world.relay.codeFor(email);
    return [asked, await enter(wrong(code)), world.relay.mailsTo(email)[0]?.text.replace(code, '')];
  }
  expect(await seenBy(known)).toEqual(await seenBy(unknown));
});

test.each([
  'a@example.org, b@example.org',
  '"Buy now" <a@example.org>',
  'a@example.org\r\nBcc: b@example.org',
  'a@example.org (buy now)',
  'a@[127.0.0.1]',
  'a@localhost',
  `${'a'.repeat(250)}@example.org`,
])('%j is refused, and no mail leaves', async (email) => {
  const before = world.relay.mails.length;
  expect((await attemptFor(email).ask()).status).toBe(400);
  expect(world.relay.mails).toHaveLength(before);
});

test('while the relay is away the resident is told, and loses none of their codes', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const email = newEmail();
  const { ask, enter } = attemptFor(email);
  await world.relay.stop();
  for (let n = 0; n < 6; n++) expect((await ask()).body.error).toBe('mail-failed');
  await world.relay.start();
  await ask();
  expect((await enter(world.relay.codeFor(email))).status).toBe(200);
  expect(log.mock.calls.join()).not.toContain(email);
});

test('signing out ends that session only', async () => {
  const email = newEmail();
  const [phone, tablet] = [await world.signIn(email), await world.signIn(email)];
  await phone.call('POST', 'sign-out');
  expect((await phone.call('GET', 'feed')).status).toBe(401);
  expect((await tablet.call('GET', 'feed')).status).toBe(200);
});

test('a session runs out 180 days after its last use, and is then swept away with old codes', async () => {
  const [used, unused] = [
    await world.device().signIn(newEmail(), world.relay),
    await world.signIn(newEmail()),
  ];
  at('06-01 10:00');
  await used.sync();
  at('08-01 10:00');
  expect((await unused.call('GET', 'feed')).status).toBe(401);
  await sweepSessions(world.database, world.clock());
  await sweepCodes(world.database, world.clock());
  expect((await used.call('GET', 'feed')).status).toBe(200);
  expect(
    await rowsOf(world.database, 'select from sessions union all select from sign_in_codes'),
  ).toHaveLength(1);
});

describe('without a relay', () => {
  test('a server that only its own machine reaches prints the code', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    const server = await startTestServer();
    const { ask, enter } = attemptFor(newEmail(), new Device(server.url));
    await ask();
    const { status } = await enter(/\d{8}(?= is your code)/.exec(log.mock.calls.join())![0]).finally(
      server.stop,
    );
    expect(status).toBe(200);
  });

  test('a public server switches sign-in off and says why', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    const server = await startTestServer({ PUBLIC_URL: 'https://abfall.example' });
    const device = new Device(server.url);
    const answers = [await device.call('GET', 'sign-in'), await attemptFor(newEmail(), device).ask()];
    await server.stop();
    expect(answers).toMatchObject([
      { body: { delivery: 'off' } },
      { status: 503, body: { error: 'sign-in-off' } },
    ]);
    expect(log).toHaveBeenCalledWith(expect.stringContaining('needs SMTP_URL'));
  });

  test.each([
    { HOST: '0.0.0.0' },
    { WASTE_TRUST_PROXY: '127.0.0.1' },
    { HOST: '::', SMTP_URL: 'smtp://127.0.0.1:9' },
  ])('%j counts as public', (environment) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    expect(createMailer(readSettings(environment))).toBeNull();
  });
});
