import { OWNER, ownRowsOnly } from '../accounts/migration.ts';
import { createRole, scopeValue } from '../database/roles.ts';

export const feedsMigration = [
  createRole('waste_feed'),
  `create table feed_tokens (
    token text primary key,
    ${OWNER},
    address_ids uuid[],
    alarm boolean not null,
    created_at bigint not null,
    revoked boolean not null default false,
    etag text,
    body bytea
  )`,
  // Kept in the row, so that one read finds it.
  'alter table feed_tokens alter body set storage main',
  'create index on feed_tokens (account_id)',
  ...ownRowsOnly('feed_tokens'),
  'grant select (token, etag, body) on feed_tokens to waste_feed',
  `create policy presented on feed_tokens for select to waste_feed
    using (not revoked and token = any (string_to_array(${scopeValue('tokens')}, ',')))`,
];
