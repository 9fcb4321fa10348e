import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { icalOf } from '../test/fake-provider.ts';
import { DATES, lookUp, TODAY } from '../test/look-up.ts';
import { readOwnMunicipalities } from './municipalities.ts';

const rule = { bin: 'Biotonne', from: '2026-06-15', until: '2026-07-13', every: 2 };
const town = {
  name: 'Gemeinde Lindlar',
  link: 'https://example.org/',
  areas: ['05374020'],
  districts: {
    North: { files: ['north.ics'], streets: ['Amselweg', 'Talweg 1-19'] },
    South: { rules: [rule], streets: ['Talweg 21-Ende'] },
  },
  moved: { '2026-06-29': '2026-06-30', '2026-07-13': null },
};

async function read(content) {
  const folder = mkdtempSync(join(tmpdir(), 'waste-towns-'));
  writeFileSync(
    join(folder, 'lindlar.json'),
    typeof content === 'string' ? content : JSON.stringify(content),
  );
  writeFileSync(join(folder, 'north.ics'), icalOf(DATES));
  const tours = [icalOf(DATES, 'Restmüll Tour 1'), icalOf(['2026-06-11', '2026-06-25'], 'Restmüll Tour 2')];
  writeFileSync(join(folder, 'tours.ics'), tours.join('\r\n'));
  return readOwnMunicipalities(folder, TODAY).finally(() => rmSync(folder, { recursive: true }));
}

const find = async (content, address) =>
  lookUp({
    authorities: await read(content),
    address: { postcode: '51789', ...address },
    serve: () => undefined,
  });

test("a street gets its district's file or rules", async () => {
  expect((await find(town, { street: 'Talweg', number: '7' })).days).toEqual(DATES);
  expect((await find(town, { street: 'Talweg', number: '23' })).collections).toMatchObject([
    { date: '2026-06-15', shiftedFrom: null },
    { date: '2026-06-30', shiftedFrom: '2026-06-29' },
  ]);
  expect((await find(town, { street: 'Nirgendwoallee' })).status).toBe('not-found');
});

test('without a street list the resident chooses the district', async () => {
  const districts = { North: { files: ['north.ics'] }, South: { rules: [rule] } };
  expect((await find({ ...town, districts }, {})).labels).toEqual(['North', 'South']);
});

test('a district takes its own tour from a file of several', async () => {
  const districts = { North: { files: ['tours.ics'], tours: ['Tour 1'] } };
  expect((await find({ ...town, districts }, {})).days).toEqual(DATES);
});

test('a file saved with a byte-order mark reads the same', async () => {
  expect(await read(`\uFEFF${JSON.stringify(town)}`)).toMatchObject([{ id: 'own-lindlar' }]);
});

test.each([
  [{ areas: ['123'] }, '123 is no municipality key'],
  [{ colour: 'red' }, 'unknown field: colour'],
  [{ moved: { '29.06.2026': '2026-06-30' } }, 'unknown field: 29.06.2026'],
  [{ districts: {} }, 'no districts'],
  [{ districts: { A: {} } }, '"A" has no dates'],
  [{ districts: { A: { files: ['gone.ics'] } } }, 'gone.ics'],
  [{ districts: { A: { files: ['tours.ics'] } } }, 'Tour 1, Tour 2'],
  [{ districts: { A: { rules: [{ ...rule, every: 0 }] } } }, 'number of weeks'],
  [{ districts: { A: { rules: [{ ...rule, until: '13.7.2026' }] } } }, 'a date like'],
  [{ districts: { ...town.districts, C: { rules: [rule] } } }, '"C" has no streets'],
])('%j is refused, naming the file and the cause', async (change, cause) => {
  await expect(read({ ...town, ...change })).rejects.toThrow(new RegExp(`lindlar.json: .*${cause}`));
});
