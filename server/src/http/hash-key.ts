import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

export const hashKeyMigration = ['create table hash_keys (day date primary key, key text not null)'];

/** The key that all copies hash IP addresses with today. Deleting yesterday's makes its hashes meaningless. */
export async function todaysHashKey(database: Database): Promise<string> {
  const { rows } = await sql<{ key: string }>`
    with expired as (delete from hash_keys where day < current_date)
    insert into hash_keys values (current_date, ${randomBytes(16).toString('base64url')})
    on conflict (day) do update set key = hash_keys.key
    returning key`.execute(database);
  return rows[0]!.key;
}
