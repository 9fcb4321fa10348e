import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

/** SQL statements, one to a string, by the migration's name. They run in the order of the names. */
export type Migrations = Record<string, string[]>;

const asMigration = (statements: string[]): Migration => ({
  async up(database) {
    for (const statement of statements) await sql.raw(statement).execute(database);
  },
});

/** Copies that start at once wait for each other on Kysely's lock. */
export async function migrate(database: Database, migrations: Migrations): Promise<void> {
  const named = Object.entries(migrations).map(([name, statements]) => [name, asMigration(statements)]);
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => Object.fromEntries(named) },
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw error;
}
