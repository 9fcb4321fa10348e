import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Api } from './api.ts';

export function healthRoute(api: Api, database: Database): void {
  api.get('/health', { schema: { summary: 'Whether this copy and its database answer' } }, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
}
