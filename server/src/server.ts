// The one place where the server's parts are chosen and put together.
import type { Clock } from '@waste/core/days/berlin';
import { sql } from 'kysely';
import { openDatabase, type OpenDatabase } from './database/open.ts';
import { createApi, type Api } from './http/api.ts';
import { migrations } from './migrations.ts';
import { clockOf, type Settings } from './settings.ts';
import { webRoutes } from './web/routes.ts';

/** What can be swapped for another implementation. */
export interface Parts {
  clock: Clock;
}

export interface Server extends Omit<OpenDatabase, 'close'> {
  /** Closing it closes everything that was opened for it. */
  api: Api;
}

export async function buildServer(settings: Settings, parts: Partial<Parts> = {}): Promise<Server> {
  const { clock = clockOf(settings) } = parts;
  const { database, jobs, close } = await openDatabase(settings, migrations);
  const api = createApi();
  api.addHook('onClose', close);

  api.get('/health', async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok', time: clock() };
  });
  await webRoutes(api, settings);
  return { api, database, jobs };
}
