import { sql, type Transaction } from 'kysely';
import type { Database } from './database.ts';

/** For a migration. Roles belong to the whole Postgres server, so another database may have made this one. */
export const createRole = (role: string): string => `do $$ begin
  begin create role ${role} nologin; exception when duplicate_object or unique_violation then null; end;
  begin grant ${role} to current_user; exception when unique_violation then null; end;
  grant usage on schema public to ${role};
end $$`;

/** For a migration. From here on, a role sees only the rows that a policy gives it. */
export const forceRowSecurity = (table: string): string =>
  `alter table ${table} enable row level security, force row level security`;

/** For a policy: the text that a transaction was given under this name, or null. */
export const scopeValue = (name: string): string => `nullif(current_setting('waste.${name}', true), '')`;

/**
 * Runs `work` in one transaction under a narrow role. Use only `transaction` inside it: the embedded database has
 * a single connection, so the outer handle would wait for ever.
 */
export type AsRole<Tables> = <Result>(
  database: Database,
  scope: Record<string, string>,
  work: (transaction: Transaction<Tables>) => Promise<Result>,
) => Promise<Result>;

export const asRole =
  <Tables>(role: string): AsRole<Tables> =>
  (database, scope, work) =>
    database.transaction().execute(async (transaction) => {
      const values = Object.entries(scope).map(
        ([name, value]) => sql`set_config(${`waste.${name}`}, ${value}, true)`,
      );
      await sql`select ${sql.join([sql`set_config('role', ${role}, true)`, ...values])}`.execute(transaction);
      return work(transaction as Transaction<Tables>);
    });
