import { Socket } from 'node:net';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { PARSERS, type Driver } from './database.ts';

const CONNECT_TIMEOUT_MS = 5_000;
const SILENCE_TIMEOUT_MS = 60_000;

/** A server that vanishes without closing its connections would otherwise hold the whole pool. */
function impatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_TIMEOUT_MS, () => socket.destroy());
}

export function postgresDriver(connectionString: string): Driver {
  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    stream: impatientSocket,
  };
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
