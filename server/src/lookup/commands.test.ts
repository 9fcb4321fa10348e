import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { startFakeProvider } from '@waste/providers/test/fake-provider';
import { serveLindlar } from './test/lindlar.ts';

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

async function run(command, streets = ['Borromäusstraße', 'Talweg (Nord)', 'Talweg (Süd)'], settings = {}) {
  const provider = await startFakeProvider(serveLindlar(streets));
  const env = { WASTE_UPSTREAM: provider.url, WASTE_TODAY: '2026-06-10', ...settings };
  return new Promise((resolve) =>
    execFile(process.execPath, [MAIN, ...command.split(' ')], { env }, (error, out, err) => {
      provider.stop();
      resolve({
        code: error?.code ?? 0,
        text: out + err,
        json: command.includes('--json') && JSON.parse(out),
      });
    }),
  );
}

test('lookup offers choices, and takes one', async () => {
  const lookup = 'lookup --postcode 51789 --street Talweg';
  const question = await run(lookup);
  const [, id] = /Talweg \(Süd\)\s+--choose='(.*)'/.exec(question.text);
  const answer = await run(`${lookup} --choose=${id}`);
  expect([question.code, answer.code]).toEqual([1, 0]);
  expect(answer.text).toMatch(/2026-06-12 │ Restmüll/);
});

test('lookup names a bad postcode', async () => {
  expect(await run('lookup --postcode 5066 --json')).toMatchObject({
    code: 1,
    json: { error: '--postcode must have 5 digits.' },
  });
});

test('coverage lists authorities and postcodes, and what is switched off', async () => {
  const { json } = await run('coverage --json', [], { WASTE_DISABLED_AUTHORITIES: 'awb-koeln' });
  expect(json.postcodes['50667']).toEqual(['05315000']);
  expect(json.authorities.find(({ id }) => id === 'koeln')).toMatchObject({
    areas: ['05315'],
    enabled: false,
  });
});

test('check-providers exits with 0 if all work, 1 if one is broken, and 2 if only a sample is unknown', async () => {
  expect(await run('check-providers bergischer-verband')).toMatchObject({
    code: 0,
    text: expect.stringContaining('4 bins, dates until 2027-06-07'),
  });
  expect(await run('check-providers bergischer-verband solingen --json')).toMatchObject({
    code: 1,
    json: { checks: [{ status: 'ok' }, { status: 'broken', detail: 'abfallapp.regioit.de answered 404' }] },
  });
  expect((await run('check-providers bergischer-verband', ['Amselweg', 'Talweg'])).code).toBe(2);
  expect((await run('check-providers nowhere')).text).toContain(
    'No authority or platform is called "nowhere"',
  );
});
