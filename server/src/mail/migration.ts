import { OWNER, ownRowsOnly } from '../accounts/migration.ts';
import { createRole, scopeValue } from '../database/roles.ts';

export const mailMigration = [
  createRole('waste_mail'),
  createRole('waste_unsubscribe'),
  `create table mail_reminders (
    ${OWNER},
    address_id uuid not null,
    unsubscribe_token text not null unique,
    due_at bigint,
    deadline bigint,
    claimed_until bigint not null default 0,
    address_version integer not null,
    sent json not null default '{}',
    primary key (account_id, address_id)
  ) with (fillfactor = 50)`,
  'create index on mail_reminders (due_at) where due_at is not null',
  ...ownRowsOnly('mail_reminders'),

  // A worker reads only addresses that remind by e-mail, and writes only its own notes.
  'grant select, update (due_at, deadline, claimed_until, sent) on mail_reminders to waste_mail',
  'create policy worker on mail_reminders to waste_mail using (true)',
  'grant select (account_id, id, records) on addresses to waste_mail',
  `create policy reminded on addresses for select to waste_mail using ((
    select due_at is not null from mail_reminders where account_id = addresses.account_id and address_id = addresses.id
  ))`,
  'grant select (account_id, email, language) on accounts to waste_mail',
  `create policy reminded on accounts for select to waste_mail using ((
    select bool_or(due_at is not null) from mail_reminders where account_id = accounts.account_id
  ))`,

  'grant select (account_id, address_id) on mail_reminders to waste_unsubscribe',
  `create policy presented on mail_reminders for select to waste_unsubscribe
    using (unsubscribe_token = ${scopeValue('token')})`,
];
