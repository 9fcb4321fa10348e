import type { Migrations } from './database/migrate.ts';

/** Each feature keeps its statements in its own folder. A released migration never changes: add another. */
export const migrations: Migrations = {};
