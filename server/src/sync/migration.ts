import { OWNER, ownRowsOnly } from '../accounts/migration.ts';

export const syncMigration = [
  // json, not jsonb: it is only ever read whole, and jsonb refuses some texts that a device accepts.
  `create table addresses (
    ${OWNER},
    id uuid not null,
    records json not null,
    record_versions json not null,
    version integer not null,
    refresh_at bigint,
    primary key (account_id, id)
  )`,
  ...ownRowsOnly('addresses'),

  `create table push_notices (
    ${OWNER},
    address_id uuid not null,
    kind text not null,
    version integer not null,
    primary key (account_id, address_id, kind)
  )`,
  ...ownRowsOnly('push_notices'),
];
