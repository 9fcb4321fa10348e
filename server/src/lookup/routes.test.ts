import { startFakeProvider } from '@waste/providers/test/fake-provider';
import { startTestServer } from '../test/test-server.ts';
import { LINDLAR, serveLindlar } from './test/lindlar.ts';

let provider, server;
beforeAll(async () => {
  provider = await startFakeProvider(serveLindlar(['Talweg', 'Tannenweg', 'Amselweg']));
  server = await startTestServer({
    WASTE_UPSTREAM: provider.url,
    WASTE_TODAY: '2026-06-10',
    PUBLIC_URL: 'https://bins.example',
    WASTE_PERMITTED_AUTHORITIES: 'ingolstadt, barnim',
    WASTE_DISABLED_AUTHORITIES: 'solingen',
  });
});
afterAll(async () => {
  provider.stop();
  await server.stop();
});

const post = async (path, payload) =>
  (await server.api.inject({ method: 'POST', url: `/api/${path}`, payload })).json();

test('1,000 concurrent lookups of one street cause one chain of requests', async () => {
  const spellings = ['Talweg', 'talweg', 'Tal-Weg'];
  const answers = await Promise.all(
    Array.from({ length: 1000 }, (_, i) =>
      post('resolve-address', { ...LINDLAR, street: spellings[i % 3], number: `${1 + (i % 50)}` }),
    ),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set(['found']));
  expect(provider.requests.map(({ path }) => path.split('/rest/')[1])).toEqual([
    'orte',
    'orte/1/strassen',
    'fraktionen',
    'strassen/0',
    'strassen/0/termine',
  ]);
});

test('from a postcode through suggestions to dates', async () => {
  expect((await post('places', LINDLAR)).places).toMatchObject([
    { name: 'Lindlar', state: 'DE-NW', supported: true },
  ]);
  expect(await post('suggest-streets', { ...LINDLAR, street: 'tan' })).toEqual({ streets: ['Tannenweg'] });
  expect(await post('resolve-address', LINDLAR)).toEqual({ status: 'incomplete', needs: 'street' });
  const found = await post('resolve-address', { ...LINDLAR, street: 'Tannenweg' });
  expect(found).toMatchObject({ status: 'found', municipalityId: '05374020', sample: false });
  expect(found.collections[0]).toEqual({ binId: found.bins[0].id, date: '2026-06-12', shiftedFrom: null });
});

test('a public server asks a restricted authority only if permitted, and a disabled one never', async () => {
  const [minden, ingolstadt, solingen] = ['32423', '85049', '42651'].map((postcode) => ({
    postcode,
    street: 'Weg',
  }));
  const before = provider.requests.length;
  expect(await post('resolve-address', minden)).toMatchObject({
    status: 'unsupported',
    authority: { link: 'https://www.minden.de/' },
  });
  expect((await post('resolve-address', solingen)).status).toBe('unsupported');
  expect(await post('suggest-streets', minden)).toEqual({ streets: [] });
  expect(provider.requests).toHaveLength(before);
  expect((await post('places', ingolstadt)).places[0].supported).toBe(true);
});

test.each([{}, { postcode: '5066' }, { postcode: 50667 }, { ...LINDLAR, street: 'x'.repeat(121) }])(
  'refuses %j',
  async (query) => expect((await post('resolve-address', query)).error).toBe('invalid-request'),
);
