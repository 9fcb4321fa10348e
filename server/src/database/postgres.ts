import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { PARSERS, type Driver } from './database.ts';

const CONNECT_TIMEOUT_MS = 5_000;

export function postgresDriver(connectionString: string): Driver {
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool({
    ...connection,
    max: 10,
    types: { getTypeParser: (type: number) => PARSERS[type] ?? pg.types.getTypeParser(type) },
  });
  // A lost connection also fails its query, and the pool replaces it. Unheard, these events end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return {
    dialect: new PostgresDialect({ pool }),
    jobOptions: { ...connection, max: 3 },
    close: () => pool.end(),
  };
}
