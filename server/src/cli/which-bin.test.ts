import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@jest/globals';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));
const whichBin = (...words: string[]) =>
  execFileSync(process.execPath, [MAIN, 'which-bin', ...words], { encoding: 'utf8' });

test('it answers in order, with no category when not sure', () => {
  expect(JSON.parse(whichBin('eggshells', 'xyzzy', '--json'))).toMatchObject([
    {
      query: 'eggshells',
      item: 'Eierschalen',
      category: 'organic',
      note: expect.stringContaining('organic bin'),
    },
    { query: 'xyzzy', item: null, category: null, note: "Not sure – check your municipality's rules" },
  ]);
}, 60_000);

test('people get a table that names the place', () => {
  expect(whichBin('Batterien')).toMatch(/Batterien.*Battery return in shops/);
}, 60_000);
