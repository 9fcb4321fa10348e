import { createRole, forceRowSecurity, scopeValue } from '../database/roles.ts';

/** For a migration: a signed-in request reaches its own account's rows of this table, and no others. */
export const ownRowsOnly = (table: string): string[] => [
  forceRowSecurity(table),
  `grant select, insert, update, delete on ${table} to waste_user`,
  `create policy own_rows on ${table} to waste_user using (account_id = ${scopeValue('account')}::uuid)`,
];

export const OWNER = 'account_id uuid not null references accounts on delete cascade';

export const accountsMigration = [
  createRole('waste_user'),
  createRole('waste_sign_in'),

  `create table accounts (
    account_id uuid primary key default gen_random_uuid(),
    email text not null unique,
    language text not null,
    version integer not null default 0,
    created_at bigint not null
  )`,
  ...ownRowsOnly('accounts'),
  'grant select (account_id, email), insert on accounts to waste_sign_in',
  `create policy confirmed_email on accounts to waste_sign_in using (email = ${scopeValue('email')})`,

  `create table sessions (
    token_hash text primary key,
    ${OWNER},
    expires_at bigint not null,
    language text not null,
    acknowledged integer not null default 0,
    pushed_version integer not null default 0,
    served_version integer
  )`,
  'create index on sessions (account_id)',
  ...ownRowsOnly('sessions'),
  'grant select (token_hash, account_id, expires_at), insert, delete on sessions to waste_sign_in',
  `create policy presented_or_expired on sessions to waste_sign_in
    using (token_hash = ${scopeValue('session')} or expires_at < ${scopeValue('now')}::bigint)`,

  `create table sign_in_codes (
    id uuid primary key,
    attempt_hash text not null,
    code_hash text,
    mailbox_hash text not null,
    client_hash text not null,
    tries integer not null default 0,
    sent_at bigint not null
  )`,
  'create index on sign_in_codes (attempt_hash)',
  'create index on sign_in_codes (mailbox_hash)',
  'create index on sign_in_codes (client_hash)',
  forceRowSecurity('sign_in_codes'),
  'grant select, insert, update, delete on sign_in_codes to waste_sign_in',
  'create policy hashes_only on sign_in_codes to waste_sign_in using (true)',
];
