import { accountsMigration } from './accounts/migration.ts';
import type { Migrations } from './database/migrate.ts';
import { feedsMigration } from './feeds/migration.ts';
import { hashKeyMigration } from './http/hash-key.ts';
import { importsMigration } from './imports/tables.ts';
import { mailMigration } from './mail/migration.ts';
import { purchasesMigration } from './purchases/tables.ts';
import { wasteItemsMigration } from './waste-items/corrections.ts';
import { refreshMigration } from './refresh/migration.ts';
import { syncMigration } from './sync/migration.ts';

/** Each feature keeps its statements in its own folder. A released migration never changes: add another. */
export const migrations: Migrations = {
  '000-hash-keys': hashKeyMigration,
  '001-imports': [...purchasesMigration, ...importsMigration],
  '002-accounts': [
    ...accountsMigration,
    ...syncMigration,
    ...feedsMigration,
    ...mailMigration,
    ...refreshMigration,
  ],
  '003-sorting': wasteItemsMigration,
};
