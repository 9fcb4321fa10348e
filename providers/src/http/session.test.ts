import { jest } from '@jest/globals';
import { RAW, redirectTo, startFakeProvider } from '../test/fake-provider.ts';
import { HttpClient } from './client.ts';
import { isLocalHost, lookupPublic } from './public-address.ts';
import { Session } from './session.ts';

const SITE = 'https://waste.example';
const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

async function start(serve, options = {}) {
  const { url, requests, stop } = await startFakeProvider(serve);
  stops.push(stop);
  const time = { now: Date.UTC(2027, 0, 6) };
  const client = new HttpClient({ clock: () => time.now, upstream: url, ...options });
  return {
    url,
    requests,
    time,
    client,
    get: (address = SITE, more = {}) => new Session(client).fetch(address, more),
  };
}

test('names itself, whatever a connector asks for', async () => {
  const { get, requests } = await start(() => 'ok');
  await get(SITE, { headers: { 'User-Agent': 'Mozilla/5.0' } });
  expect(requests[0].headers['user-agent']).toMatch(/^waste-calendar\//);
});

test('cookies follow redirects, and stay with their chain and their host', async () => {
  const { client, get, requests } = await start(({ path }) =>
    path === '/login'
      ? redirectTo('/next', 302, { 'set-cookie': 'id=1; Secure; Domain=waste.example' })
      : 'ok',
  );
  const session = new Session(client);
  expect((await session.fetch(`${SITE}/login`, { form: { a: 1 } })).url).toBe(`${SITE}/next`);
  await session.fetch('https://other.example');
  await get();
  expect(requests.map(({ method, headers }) => [method, headers.cookie])).toEqual([
    ['POST', undefined],
    ['GET', 'id=1'],
    ['GET', undefined],
    ['GET', undefined],
  ]);
});

test("a resident's text stays one field", async () => {
  const { get, requests } = await start(() => 'ok');
  const street = 'Mühle&id=2\r\n';
  await get(SITE, { query: { street }, form: { list: [1, 2], none: undefined } });
  await get(SITE, { form: { street }, latin1: true });
  await get(SITE, { multipart: { street } });
  expect(`${requests[0].fields}`).toBe('street=M%C3%BChle%26id%3D2%0D%0A&list=1&list=2');
  expect(requests[1].body).toBe('street=M%FChle%26id%3D2%0D%0A');
  expect([...requests[2].fields]).toEqual([['street', 'Mühle&id=2  ']]);
});

test('reads the charset that a reply declares', async () => {
  const headers = { 'content-type': 'text/html; charset=ISO-8859-1' };
  const { get } = await start(() => new Response(Buffer.from('Müll', 'latin1'), { headers }));
  expect((await get()).text()).toBe('Müll');
});

describe('gives up on a provider that', () => {
  test('hangs', async () => {
    const { get } = await start(() => RAW, { timeoutMs: 100 });
    await expect(get()).rejects.toThrow('no answer in time');
  });

  test('drips', async () => {
    const drip = (_, raw) => {
      const timer = setInterval(() => raw.write('.'), 5);
      raw.on('close', () => clearInterval(timer));
      return RAW;
    };
    await expect((await start(drip, { timeoutMs: 200 })).get()).rejects.toThrow('no answer in time');
  });

  test('never ends', async () => {
    const flood = (_, raw) => {
      const more = () => raw.write(Buffer.alloc(1 << 20));
      raw.on('drain', more);
      more();
      return RAW;
    };
    await expect((await start(flood)).get()).rejects.toThrow(/sent over/);
  });

  test('breaks off', async () => {
    const cut = (_, raw) => {
      raw.writeHead(200, { 'content-length': 100 }).write('[', () => raw.destroy());
      return RAW;
    };
    await expect((await start(cut)).get()).rejects.toThrow('ECONNRESET');
  });

  test('redirects in a loop', async () => {
    const { get, requests } = await start(() => redirectTo('/again'));
    await expect(get()).rejects.toThrow('redirects without end');
    expect(requests).toHaveLength(6);
  });
});

describe('stays out of private networks', () => {
  test('a redirect to a local address is not followed', async () => {
    const { get, requests, url } = await start(() => redirectTo(`${url}/secret`));
    await expect(get()).rejects.toThrow('refused to follow');
    expect(requests).toHaveLength(1);
  });

  test('a name that resolves to a local address gets no socket', async () => {
    const error = await new Promise((resolve) => lookupPublic('localhost', { all: true }, resolve));
    expect(error.message).toBe('localhost is a private address');
  });

  test('which hosts are local', () => {
    const local = [
      'localhost',
      'db',
      'nas.local',
      '10.1.2.3',
      '192.168.0.7',
      '[::1]',
      '[::ffff:7f00:1]',
      '[fd00::1]',
    ];
    expect([...local, 'waste.example', '203.0.113.5'].filter(isLocalHost)).toEqual(local);
  });
});

describe('is a good guest', () => {
  test.each([['120'], ['Wed, 06 Jan 2027 00:02:00 GMT']])('honours Retry-After: %s', async (wait) => {
    const { get, requests, time } = await start(
      () => new Response('', { status: 429, headers: { 'retry-after': wait } }),
    );
    await expect(get()).rejects.toThrow('answered 429');
    time.now += 119_000;
    await expect(get()).rejects.toThrow('left alone');
    time.now += 2000;
    await expect(get()).rejects.toThrow('answered 429');
    expect(requests).toHaveLength(2);
  });

  test('backs off from a failing host for longer each time, and from that host only', async () => {
    const { get, time } = await start(
      ({ host }) => new Response('', { status: host === 'waste.example' ? 503 : 200 }),
    );
    for (let i = 0; i < 3; i++) await expect(get()).rejects.toThrow('answered 503');
    await expect(get()).rejects.toThrow('left alone');
    expect((await get('https://other.example')).status).toBe(200);
    time.now += 31_000;
    await expect(get()).rejects.toThrow('answered 503');
    time.now += 31_000;
    await expect(get()).rejects.toThrow('left alone');
  });

  test('holds back what exceeds a burst, and refuses what would queue for long', async () => {
    const { client } = await start(() => 'ok');
    jest.useFakeTimers();
    const states = { sent: 0, refused: 0 };
    for (let i = 0; i < 70; i++) {
      client
        .gate('waste.example')
        .enter()
        .then(
          () => states.sent++,
          () => states.refused++,
        );
    }
    const after = (ms) => jest.advanceTimersByTimeAsync(ms).then(() => ({ ...states }));
    const seen = [await after(0), await after(1000), await after(9000)];
    jest.useRealTimers();
    expect(seen).toEqual([20, 24, 60].map((sent) => ({ sent, refused: 10 })));
  });

  test('shares a kept reply for an hour, but not a failure', async () => {
    let status = 500;
    const { get, requests, time } = await start(() => new Response('list', { status }));
    const list = () => get(SITE, { keep: true });
    await expect(list()).rejects.toThrow('answered 500');
    status = 200;
    await Promise.all([list(), list()]);
    await list();
    expect(requests).toHaveLength(2);
    time.now += 3_600_001;
    await list();
    expect(requests).toHaveLength(3);
  });
});
