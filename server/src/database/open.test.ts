import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { migrations } from '../migrations.ts';
import { createTestDatabase, openTestDatabase, queryOnce, TEST_DATABASE_URL } from '../test/test-database.ts';
import { migrate } from './migrate.ts';
import { openDatabase } from './open.ts';
import { asRole, createRole, forceRowSecurity, scopeValue } from './roles.ts';
import type { Database } from './database.ts';

const asWriter = asRole<{ notes: { owner: string } }>('waste_test_writer');
const withNotes = {
  ...migrations,
  '999-notes': [
    createRole('waste_test_writer'),
    'create table notes (owner text not null)',
    forceRowSecurity('notes'),
    `create policy own on notes to waste_test_writer using (owner = ${scopeValue('owner')})`,
    'grant select, insert on notes to waste_test_writer',
  ],
};

async function expectRowsKeptApart(database: Database) {
  const write = (as: string, owner: string) =>
    asWriter(database, { owner: as }, (notes) => notes.insertInto('notes').values({ owner }).execute());
  const read = (scope: Record<string, string>) =>
    asWriter(database, scope, (notes) => notes.selectFrom('notes').selectAll().execute());
  await Promise.all([write('a', 'a'), write('b', 'b'), write('', '').catch(() => {})]);
  await expect(write('a', 'b')).rejects.toThrow('row-level security');
  expect(await read({ owner: 'a' })).toEqual([{ owner: 'a' }]);
  expect(await read({})).toEqual([]);
  await expect(asWriter(database, {}, (notes) => sql`select from purchases`.execute(notes))).rejects.toThrow(
    'permission denied',
  );
  expect((await sql`select current_user = session_user as reset`.execute(database)).rows).toEqual([
    { reset: true },
  ]);
}

describe('a migrated database', () => {
  let opened: Awaited<ReturnType<typeof openTestDatabase>>;
  beforeAll(async () => {
    opened = await openTestDatabase();
  });
  afterAll(() => opened.stop());

  test('gives days, counts and bytes in one form on both drivers', async () => {
    const { rows } =
      await sql`select date '2027-03-28' as day, count(*), ${Buffer.from([0, 255])}::bytea as bytes`.execute(
        opened.database,
      );
    expect(JSON.stringify(rows)).toBe(
      JSON.stringify([{ day: '2027-03-28', count: 1, bytes: Buffer.from([0, 255]) }]),
    );
  });

  test('keeps rows apart by role and scope, neither of which outlives its transaction', async () => {
    await migrate(opened.database, withNotes);
    await expectRowsKeptApart(opened.database);
  });

  test('undoes the whole of a migration that fails', async () => {
    const failing = { ...withNotes, '9999-bad': ['create table half (a int)', 'nonsense'] };
    await expect(migrate(opened.database, failing)).rejects.toThrow('syntax error');
    await expect(sql`select from half`.execute(opened.database)).rejects.toThrow('does not exist');
  });
});

(TEST_DATABASE_URL ? test : test.skip)('an ordinary owner with CREATEROLE is enough', async () => {
  const { environment, drop } = await createTestDatabase();
  const url = new URL(environment.DATABASE_URL!);
  const owner = `waste_test_${randomUUID().slice(0, 8)}`;
  const asSuperuser = (text: string) => queryOnce(TEST_DATABASE_URL!, text);
  await asSuperuser(`create role ${owner} login createrole password 'secret'`);
  await asSuperuser(`alter database ${url.pathname.slice(1)} owner to ${owner}`);
  // From Postgres 16 on, CREATEROLE gives no say over roles that other tests have made.
  const { rows } = await asSuperuser(
    "select rolname from pg_roles where rolname like 'waste\\_%' and not rolcanlogin",
  );
  for (const { rolname } of rows) await asSuperuser(`grant ${rolname} to ${owner} with admin option`);
  Object.assign(url, { username: owner, password: 'secret' });
  try {
    const { database, close } = await openDatabase({ ...environment, DATABASE_URL: url.href }, withNotes);
    await expectRowsKeptApart(database).finally(close);
  } finally {
    await drop();
    await asSuperuser(`drop role ${owner}`);
  }
});
