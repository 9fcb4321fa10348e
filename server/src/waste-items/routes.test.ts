import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { wasteItemsSchema, type WasteItems } from '@waste/core/api/waste-items';
import { CATALOGUE } from '@waste/core/sorting/catalogue/all';
import { sql } from 'kysely';
import { startTestServer } from '../test/test-server.ts';
import { asPublic } from './corrections.ts';

let server: Awaited<ReturnType<typeof startTestServer>>;
beforeAll(async () => void (server = await startTestServer()), 120_000);
afterEach(() => run('delete from waste_items'));
afterAll(() => server.stop());

const run = async (statement: string) => void (await sql.raw(statement).execute(server.database));
const get = (headers = {}) => fetch(`${server.url}/api/waste-items`, { headers });
const download = async () => (await (await get()).json()) as WasteItems;
const named = ({ items }: WasteItems, name: string) => items.find((item) => item.name.de === name);

test('anyone gets the whole catalogue, compressed or not', async () => {
  const response = await get();
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(wasteItemsSchema.validateSync(await response.json(), { strict: true }).items).toEqual(CATALOGUE);
  const plain = await get({ 'accept-encoding': 'identity' });
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(await plain.json()).toEqual(await download());
});

test('a known version is not sent again until something is corrected', async () => {
  const known = { 'if-none-match': `"${(await download()).version}"` };
  expect((await get(known)).status).toBe(304);
  await run(`insert into waste_items (name_de, destination) values ('Knochen', 'residual')`);
  expect((await get(known)).status).toBe(200);
});

test('rows change, add and hide items, and keep what they leave null', async () => {
  await run(`insert into waste_items (name_de, name_en, destination, note_de, note_en, hidden) values
    ('Knochen', null, 'residual', null, null, false),
    ('Zauberstab', 'Wand', 'centre', 'Entladen.', 'Discharge it.', false),
    ('Lametta', null, null, null, null, true)`);
  const corrected = await download();
  const shipped = CATALOGUE.find(({ name }) => name.de === 'Knochen');
  expect(named(corrected, 'Knochen')).toEqual({ ...shipped, destination: 'residual' });
  expect(named(corrected, 'Zauberstab')?.note.en).toBe('Discharge it.');
  expect(named(corrected, 'Lametta')).toBeUndefined();
});

test('an invalid row is logged and changes nothing', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const before = await download();
  await run(`insert into waste_items (name_de, destination) values ('Knochen', 'moon')`);
  expect(await download()).toEqual(before);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('Knochen'));
  log.mockRestore();
});

test('the public role cannot write', async () => {
  const writing = asPublic(server.database, {}, (trx) =>
    trx.insertInto('waste_items').values({ name_de: 'X', hidden: true }).execute(),
  );
  await expect(writing).rejects.toThrow(/permission denied/);
});
