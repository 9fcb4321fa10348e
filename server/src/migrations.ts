import type { Migrations } from './database/migrate.ts';
import { hashKeyMigration } from './http/hash-key.ts';
import { importsMigration } from './imports/tables.ts';
import { purchasesMigration } from './purchases/tables.ts';

/** Each feature keeps its statements in its own folder. A released migration never changes: add another. */
export const migrations: Migrations = {
  '000-hash-keys': hashKeyMigration,
  '001-imports': [...purchasesMigration, ...importsMigration],
};
