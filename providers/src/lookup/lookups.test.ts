import { HOUR_MS } from '@waste/core/days/berlin';
import { addDays } from '@waste/core/days/day';
import { Catalogue } from '../catalogue/catalogue.ts';
import { eventsTitled } from '../connector/events.ts';
import { notFound } from '../connector/stops.ts';
import { authorityWith, marked } from '../test/authority.ts';
import { Lookups } from './lookups.ts';

const LINDLAR = { postcode: '51789', street: 'Talweg' };
const working = (note, more = {}) =>
  authorityWith(async () => marked(note), { id: note, name: note, ...more });
const failing = (error, more = {}) => authorityWith(() => Promise.reject(error), { id: 'failing', ...more });

function open(authorities, rules = {}) {
  const time = { now: Date.UTC(2026, 5, 10, 10) };
  const options = { clock: () => time.now, upstream: 'http://127.0.0.1:9' };
  return { time, lookups: new Lookups(new Catalogue(authorities, rules), options) };
}
const resolve = (authorities, query = LINDLAR) => open(authorities).lookups.resolve(query);

describe('the sample', () => {
  const koeln = working('real', { areas: ['05315'] });

  test('has collections on most days of the week, which stay where they are', async () => {
    const { lookups, time } = open([koeln]);
    const query = { postcode: '50667', street: 'musterweg', number: '3' };
    const week = ({ collections }) =>
      collections.filter(({ date }) => date >= '2026-06-20' && date < addDays('2026-06-20', 7));
    const first = await lookups.resolve(query);
    time.now += 9 * 24 * HOUR_MS;
    expect(first).toMatchObject({ sample: true, city: 'Köln', state: 'DE-NW' });
    expect(new Set(week(first).map(({ date }) => date)).size).toBeGreaterThanOrEqual(4);
    expect(week(await lookups.resolve(query))).toEqual(week(first));
  });

  test('is for that one address', async () => {
    const query = { postcode: '50667', street: 'Musterweg', number: '5' };
    expect(await resolve([koeln], query)).toMatchObject({ sample: false, authority: { name: 'real' } });
  });
});

describe('places', () => {
  const towns = [working('a', { areas: ['07340'] })];

  test('a postcode of several municipalities is a choice', async () => {
    const { about, choices } = await resolve(towns, { postcode: '76891' });
    const { id } = choices.find(({ label }) => label === 'Bundenthal');
    expect(about).toBe('place');
    expect(await resolve(towns, { postcode: '76891', choice: id })).toMatchObject({ city: 'Bundenthal' });
    expect(await resolve(towns, { postcode: '76891', place: 'BUNDENTHAL ' })).toMatchObject({
      city: 'Bundenthal',
    });
  });

  test('a town that contradicts the postcode is a choice', async () => {
    const list = authorityWith(async ({ pick }) => marked(pick.place(['Lindlar', 'Morsbach'], String)), {
      areas: ['05374'],
    });
    const query = { postcode: '51789', place: 'Morsbach' };
    const { choices } = await resolve([list], query);
    const answers = await Promise.all(choices.map(({ id }) => resolve([list], { ...query, choice: id })));
    expect(answers.map(({ city, collections }) => [city, collections[0].note])).toEqual([
      ['Lindlar', 'Lindlar'],
      ['Morsbach', 'Morsbach'],
    ]);
  });

  test('an unknown postcode and a town without a connector are different answers', async () => {
    const linked = [authorityWith(undefined, { evidence: 'none' })];
    expect(await resolve(linked, { postcode: '00000' })).toEqual({ status: 'not-found', field: 'postcode' });
    expect(await resolve(linked)).toEqual({
      status: 'unsupported',
      authority: { name: 'Test', link: 'https://example.org/' },
    });
  });
});

describe('several sources', () => {
  test("a town's own comes before its district's, and a failing one gives way", async () => {
    const district = working('district', { areas: ['05374'] });
    expect((await resolve([district, working('town')])).authority.name).toBe('town');
    expect((await resolve([district, failing(new Error())])).authority.name).toBe('district');
  });

  test('while one is down, the address is not declared unknown', async () => {
    expect((await resolve([failing(notFound('street')), failing(new Error())])).status).toBe('unavailable');
  });

  test("a second company's bin is merged in, or else named as missing", async () => {
    const city = working('city', { missing: ['paper'] });
    const paper = authorityWith(async () => [...marked('', 'Altpapier'), ...marked('', 'Glas')], {
      supplies: ['paper'],
    });
    const merged = await resolve([paper, city]);
    expect(merged).toMatchObject({ missing: [], bins: [{ category: 'residual' }, { category: 'paper' }] });
    expect(merged.collections.map(({ binId }) => binId)).toEqual(merged.bins.map(({ id }) => id));
    expect(await resolve([city, failing(new Error(), { supplies: ['paper'] })])).toMatchObject({
      missing: ['paper'],
    });
  });
});

describe('switching off', () => {
  const supported = (more, rules) => open([working('a', more)], rules).lookups.places('51789')[0].supported;

  test('by id or platform', () => {
    expect([[], ['a'], ['test']].map((disabled) => supported({}, { disabled }))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('a restricted authority needs permission on a public server', () => {
    const restricted = (permitted) => supported({ restrictions: 'robots' }, { permitted });
    expect([undefined, [], ['a']].map(restricted)).toEqual([true, false, true]);
  });

  test('a misspelt name is an error', () => {
    expect(() => supported({}, { disabled: ['b'] })).toThrow('No authority or platform is called "b"');
  });
});

describe('caching', () => {
  test('serves the last good answer with its age, for a day', async () => {
    let visits = 0;
    const { lookups, time } = open([authorityWith(async () => (visits++ === 0 ? marked('') : []))]);
    const first = await lookups.resolve(LINDLAR);
    time.now += 5 * HOUR_MS;
    expect([await lookups.resolve(LINDLAR), visits]).toEqual([first, 1]);
    time.now += 2 * HOUR_MS;
    expect([await lookups.resolve(LINDLAR), visits]).toEqual([first, 2]);
    time.now += 18 * HOUR_MS;
    expect((await lookups.resolve(LINDLAR)).status).toBe('unavailable');
  });

  test('a slow provider does not delay another', async () => {
    const stuck = authorityWith(() => new Promise(() => {}), { areas: ['05315'] });
    const { lookups } = open([stuck, working('quick')]);
    for (let number = 0; number < 100; number++)
      void lookups.resolve({ postcode: '50667', number: `${number}` });
    expect((await lookups.resolve(LINDLAR)).status).toBe('found');
  });

  test('a platform that bans busy callers gets only its hourly share', async () => {
    const { lookups, time } = open([working('a', { lookupsPerHour: 2 })]);
    const status = async (number) => (await lookups.resolve({ ...LINDLAR, number })).status;
    expect([await status('1'), await status('2'), await status('3')]).toEqual([
      'found',
      'found',
      'unavailable',
    ]);
    time.now += HOUR_MS;
    expect(await status('3')).toBe('found');
  });
});

describe('suggestions', () => {
  const STREETS = ['Talweg', 'Tannenweg'];

  async function type(step, ...texts) {
    let visits = 0;
    const { lookups } = open([authorityWith(async ({ pick }) => marked(await step(pick, visits++)))]);
    const found = [];
    for (const street of texts)
      found.push((await lookups.suggestStreets({ postcode: '51789', street })).join());
    return { found, visits };
  }

  test("a town's list is fetched once", async () => {
    const typed = await type((pick) => pick.street(STREETS, String), 'ta', 'tal', 'tann', 'ta');
    expect(typed).toEqual({ found: ['', 'Talweg', 'Tannenweg', 'Talweg,Tannenweg'], visits: 1 });
  });

  test('a search is asked once per text, and a miss does not end suggestions', async () => {
    const search = async (term) => {
      if (term === 'Xyz') throw notFound('street');
      return STREETS.filter((street) => street.startsWith(term));
    };
    const typed = await type((pick) => pick.searchStreet(search, String), 'Xyz', 'Tal', 'Tan', 'Tal');
    expect(typed).toEqual({ found: ['', 'Talweg', 'Tannenweg', 'Talweg'], visits: 3 });
  });
});

test('a colour that two kinds of waste share is dropped', async () => {
  const colours = { Restmüll: 'C0C0C0', Biotonne: 'C0C0C0', Altpapier: '00AA00' };
  const events = Object.entries(colours).flatMap(([title, colour]) =>
    eventsTitled(title, { date: '2026-06-12', colour }),
  );
  const { bins } = await resolve([authorityWith(async () => events)]);
  expect(bins.map(({ colour }) => colour)).toEqual(['#4a4f55', '#8a5a2b', '#00aa00']);
});
