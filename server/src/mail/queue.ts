// The workers' side of the table mail_reminders.
import type { Address } from '@waste/core/address/records';
import { MINUTE_MS, type Instant } from '@waste/core/days/berlin';
import type { Language } from '@waste/core/texts/bilingual';
import { sql } from 'kysely';
import type { AccountTables } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { asRole } from '../database/roles.ts';
import type { SentMarks } from './plan.ts';

/** After this long, another worker takes over from one that has crashed. */
export const CLAIM_MS = 3 * MINUTE_MS;

/** What a worker writes back when it lets go of an address. */
export interface Outcome {
  account_id: string;
  address_id: string;
  address_version: number;
  due_at: Instant | null;
  deadline: Instant | null;
  sent: SentMarks;
}

export interface Claim extends Outcome {
  unsubscribe_token: string;
  email: string;
  language: Language;
  address: Address;
}

const asWorker = asRole<AccountTables>('waste_mail');

export const claimDue = (database: Database, most: number, now: Instant): Promise<Claim[]> =>
  asWorker(database, {}, async (transaction) => {
    const { rows } = await sql<Claim>`
      with due as materialized (
        select account_id, address_id from mail_reminders where due_at <= ${now} and claimed_until <= ${now}
        order by due_at limit ${most} for update skip locked
      ), claimed as (
        update mail_reminders as reminder set claimed_until = ${now + CLAIM_MS} from due
        where (reminder.account_id, reminder.address_id) = (due.account_id, due.address_id)
        returning reminder.*
      )
      select claimed.*, email, language, records as address
      from claimed
      join accounts using (account_id)
      join addresses on (addresses.account_id, addresses.id) = (claimed.account_id, claimed.address_id)`.execute(
      transaction,
    );
    return rows;
  });

/** What was sent always counts. The rest is out of date if the address has changed meanwhile. */
export const release = (database: Database, outcomes: Outcome[]): Promise<unknown> =>
  asWorker(database, {}, (transaction) => {
    const rows = outcomes.map((outcome) => ({ ...outcome, sent: JSON.stringify(outcome.sent) }));
    const isCurrent = sql`reminder.address_version = outcome.address_version`;
    return sql`
      update mail_reminders as reminder set
        claimed_until = 0,
        sent = outcome.sent::json,
        due_at = case when ${isCurrent} then outcome.due_at else reminder.due_at end,
        deadline = case when ${isCurrent} then outcome.deadline end
      from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as outcome(account_id uuid, address_id uuid, address_version integer, due_at bigint, deadline bigint, sent text)
      where (reminder.account_id, reminder.address_id) = (outcome.account_id, outcome.address_id)`.execute(
      transaction,
    );
  });
