import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { startTestServer } from '../test/test-server.ts';
import { createApi } from './api.ts';
import { todaysHashKey } from './hash-key.ts';

const folder = mkdtempSync(join(tmpdir(), 'waste-web-'));
writeFileSync(join(folder, 'index.html'), '<html><head></head></html>');
writeFileSync(join(folder, 'imprint.txt'), 'Abfallkalender e. V.\n');
const { api, database, stop } = await startTestServer({
  WASTE_WEB_DIR: folder,
  WASTE_IMPRINT_FILE: join(folder, 'imprint.txt'),
  PUBLIC_URL: 'http://192.168.0.2:8080',
  SMTP_URL: 'smtp://127.0.0.1:9',
  WASTE_RATE_LIMITS: 'on',
  WASTE_TRUST_PROXY: 'loopback',
});
afterAll(async () => {
  await stop();
  rmSync(folder, { recursive: true });
});

const headers = { 'content-type': 'application/json', 'x-device-key': 'a'.repeat(64) };
const JOB = '/api/imports/6f1c2a52-7d0e-4b6b-9d55-0a4a3c1f7e21';
const put = (payload: string, sender = '192.0.2.1', remoteAddress = '127.0.0.1') =>
  api.inject({
    method: 'PUT',
    url: JOB,
    headers: { ...headers, 'x-forwarded-for': sender },
    payload,
    remoteAddress,
  });

test('pages carry a policy that also works over plain http, and answers of the API are not cached', async () => {
  const page = (await api.inject('/settings')).headers;
  expect(page['content-security-policy']).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
  expect(JSON.stringify(page)).not.toMatch(/upgrade-insecure|strict-transport|unsafe-eval/);
  expect((await api.inject('/health')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });

  const behindTls = createApi({ PUBLIC_URL: 'https://example.org' });
  behindTls.get('/', (_request, reply) => reply.type('text/html').send(''));
  expect((await behindTls.inject('/')).headers).toHaveProperty('strict-transport-security');
});

test.each([
  ['oversized', JSON.stringify({ fileKind: 'x'.repeat(70_000) }), 413, /too large/],
  ['deeply nested', `{"fileKind":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 400, /nested more than 32/],
  ['cut-off', '{"fileKind":', 400, /JSON/],
  ['mistyped', '{"fileKind":["Musterweg 3"]}', 400, /^fileKind: wrong type$/],
])('a request that is %s is refused with its cause', async (_, payload, status, message) => {
  const answer = await put(payload);
  expect(answer.statusCode).toBe(status);
  expect(answer.json().message).toMatch(message);
});

test('unknown and malformed paths get the same kind of answer as other refusals', async () => {
  expect((await api.inject('/api/nothing')).json().error).toBe('not-found');
  expect((await api.inject({ method: 'POST', url: '/nothing' })).json().error).toBe('not-found');
  expect((await api.inject('/api/imports/%zz')).json().error).toBe('invalid-request');
});

test('no JSON value makes a route of the import fail on the server', async () => {
  const fields = fc.dictionary(
    fc.constantFrom('fileKind', 'priceCents', 'files', 'pages', 'year'),
    fc.jsonValue(),
  );
  const route = fc.constantFrom(['PUT', ''], ['POST', '/purchase'], ['POST', '/extract-calendar']);
  await fc.assert(
    fc.asyncProperty(
      route,
      fc.oneof(fc.jsonValue(), fields),
      fc.ipV4(),
      async ([method, path], body, sender) => {
        const request = {
          method,
          url: JOB + path,
          headers,
          payload: JSON.stringify(body),
          remoteAddress: sender,
        };
        expect((await api.inject(request)).statusCode).toBeLessThan(500);
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});

test('a sender is limited by address or IPv6 network, and only a trusted proxy can name the sender', async () => {
  const statuses = async (request: (count: number) => ReturnType<typeof put>) => {
    const seen = [];
    for (let count = 0; count < 61; count++) seen.push((await request(count)).statusCode);
    return [seen.at(-2), seen.at(-1)];
  };
  expect(await statuses((count) => put('{}', `2001:db8::${count}`))).toEqual([400, 429]);
  expect(await statuses((count) => put('{}', `198.51.100.${count}`))).toEqual([400, 400]);
  expect(await statuses((count) => put('{}', `198.51.100.${count}`, '203.0.113.9'))).toEqual([400, 429]);
  const refused = await put('{}', '2001:db8::ffff');
  expect(refused.json().error).toBe('too-many-requests');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
});

test("the hash key is shared, and yesterday's is deleted", async () => {
  const key = await todaysHashKey(database);
  expect(await todaysHashKey(database)).toBe(key);
  await sql`update hash_keys set day = day - 1`.execute(database);
  const next = await todaysHashKey(database);
  expect(next).not.toBe(key);
  expect((await sql`select key from hash_keys`.execute(database)).rows).toEqual([{ key: next }]);
});

test('a fault is logged by route and kind, without anything of the request', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failing = createApi().get('/feed/:token', (request) => {
    throw new TypeError(`Cannot serve ${request.url}\n    at ${request.ip}`);
  });
  const answer = await failing.inject({ url: '/feed/secret', remoteAddress: '192.0.2.7' });
  expect(answer.json().error).toBe('server-error');
  expect(log.mock.calls.join()).toContain('GET /feed/:token: TypeError');
  expect(log.mock.calls.join() + answer.body).not.toMatch(/secret|192\.0\.2\.7/);
  log.mockRestore();
});

test('the OpenAPI description has the rules of the yup schemas', async () => {
  const { paths } = (await api.inject('/api/openapi.json')).json();
  expect(
    paths['/api/imports/{id}/extract-calendar'].post.requestBody.content['application/json'].schema,
  ).toMatchObject({
    required: ['files'],
    properties: { month: { minimum: 1, maximum: 12 } },
  });
});

test("the operator's legal texts are served where they are set", async () => {
  expect((await api.inject('/api/legal')).json()).toEqual({ privacy: null, imprint: 'Abfallkalender e. V.' });
});
