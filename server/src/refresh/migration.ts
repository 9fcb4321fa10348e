import { createRole } from '../database/roles.ts';

/** The job's role sees which addresses are due, and nothing of them. */
export const refreshMigration = [
  createRole('waste_refresh'),
  'create index on addresses (refresh_at) where refresh_at is not null',
  'grant select (account_id, id, refresh_at), update (refresh_at) on addresses to waste_refresh',
  'create policy with_provider on addresses to waste_refresh using (refresh_at is not null)',
];
