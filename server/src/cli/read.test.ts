import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { calendar, event, on, TODAY } from '@waste/core/ical/test/files';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'read-'));
afterAll(() => rmSync(folder, { recursive: true }));

const FILES = {
  'spring.ics': calendar(
    on('2026-01-12', 'Bio Bezirk 1'),
    on('2027-01-12', 'Bio Bezirk 1'),
    on('2027-01-13', 'Bio Bezirk 2'),
    event('DTSTART:20270630T220000Z', 'SUMMARY:Papier statt 02.07.'),
  ),
  'autumn.ics': calendar(on('2027-07-01', 'Papier'), on('2027-09-01', 'Glas')),
  'nothing.ics': calendar(),
  'page.ics': '<html>Service unavailable</html>',
  'huge.ics': calendar(),
  'huge.pdf': '%PDF-1.7',
  'photo.png': Buffer.from('\x89PNG', 'latin1'),
};
for (const [name, content] of Object.entries(FILES)) writeFileSync(join(folder, name), content);
for (const name of ['huge.ics', 'huge.pdf']) truncateSync(join(folder, name), 3e9);

function run(args: string[], TZ = 'Europe/Berlin') {
  const env = { ...process.env, WASTE_TODAY: TODAY, TZ };
  return spawnSync(process.execPath, [MAIN, 'read', ...args], { cwd: folder, env, encoding: 'utf8' });
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'joins several files for one district in %s',
  (zone) => {
    const { stdout, status } = run(['spring.ics', 'autumn.ics', '--district', 'bezirk 1', '--json'], zone);
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      events: [
        { date: '2027-01-12', bin: 'Bio', category: 'organic', confidence: 1, district: 'Bezirk 1' },
        { date: '2027-07-01', bin: 'Papier', category: 'paper', confidence: 1, shiftedFrom: '2027-07-02' },
        { date: '2027-09-01', bin: 'Glas', category: 'glass', confidence: 1 },
      ],
      districts: ['Bezirk 1', 'Bezirk 2'],
      skipped: 1,
    });
  },
);

test('prints a table, and what is left to choose', () => {
  const { stdout } = run(['spring.ics']);
  expect(stdout).toMatch(/2027-01-13 +│ Bio +│ organic +│ Bezirk 2/);
  expect(stdout).toContain('moved from 2027-07-02');
  expect(stdout).toContain('3 dates found.\n1 entry skipped');
  expect(stdout).toContain('--district: Bezirk 1 | Bezirk 2');
});

test('no dates is no error', () => {
  expect(run(['nothing.ics'])).toMatchObject({ status: 0, stdout: 'No dates found.\n' });
});

test.each([
  [['missing.ics'], 'missing.ics: There is no such file.'],
  [['.'], 'This is a folder'],
  [['autumn.ics', 'page.ics'], 'page.ics: This is not an iCalendar'],
  [['huge.ics'], 'may have 1 MB'],
  [['huge.pdf'], 'larger than 15 MB'],
  [['autumn.ics', 'photo.png'], 'apart from PDFs and photos'],
  [['spring.ics', '--district', 'Bezirk 7'], 'The calendar has "Bezirk 1", "Bezirk 2".'],
])('refuses %j', (args, message) => {
  const { stdout, status } = run([...args, '--json']);
  expect(status).toBe(1);
  expect(JSON.parse(stdout)).toEqual({ error: expect.stringContaining(message) });
});
