import type { Dialect, Kysely } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';

/** Knows no tables: a feature reaches its own through a role (see roles.ts). */
export type Database = Kysely<unknown>;

/** What Kysely and pg-boss each need to reach the same Postgres. */
export interface Driver {
  dialect: Dialect;
  jobOptions: ConstructorOptions;
  close: () => Promise<void>;
}

/** Both drivers give a `date` as a `YYYY-MM-DD` string, and a `bigint` (so also `count(*)`) as a number. */
export const PARSERS: Record<number, (text: string) => unknown> = { 1082: String, 20: Number };
