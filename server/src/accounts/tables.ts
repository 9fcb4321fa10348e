// The tables of signed-in residents. Each is created by the migration in its feature's folder.
import type { Address } from '@waste/core/address/records';
import type { PushNotice } from '@waste/core/api/sync';
import type { Instant } from '@waste/core/days/berlin';
import type { Language } from '@waste/core/texts/bilingual';
import type { ColumnType, Generated, Transaction } from 'kysely';
import type { Database } from '../database/database.ts';
import { asRole } from '../database/roles.ts';

/** Written as JSON text, read parsed. */
type Json<Value, Inserted = string> = ColumnType<Value, Inserted, string>;

interface Owned {
  account_id: string;
}

export interface AccountTables {
  accounts: {
    account_id: Generated<string>;
    email: string;
    language: Language;
    /** Counts up with each write. It is the order in which changes happened. */
    version: Generated<number>;
    created_at: Instant;
  };
  /** A session is one device. */
  sessions: Owned & {
    token_hash: string;
    expires_at: Instant;
    language: Language;
    /** The highest sequence number taken from the device. */
    acknowledged: Generated<number>;
    /** The device was up to date when it wrote this version, whether or not the reply reached it. */
    pushed_version: Generated<number>;
    /** The highest cursor that the device was given. */
    served_version: number | null;
  };
  sign_in_codes: {
    id: string;
    attempt_hash: string;
    /** Null once used. The row stays for a day, to count towards the limits. */
    code_hash: string | null;
    mailbox_hash: string;
    client_hash: string;
    tries: Generated<number>;
    sent_at: Instant;
  };
  addresses: Owned & {
    id: string;
    records: Json<Address>;
    /** By `table/key`: the account's version when the record last changed. */
    record_versions: Json<Record<string, number>>;
    version: number;
    /** Null without a provider. */
    refresh_at: Instant | null;
  };
  push_notices: Owned & { address_id: string; kind: PushNotice['kind']; version: number };
  feed_tokens: Owned & {
    token: string;
    address_ids: string[] | null;
    alarm: boolean;
    created_at: Instant;
    revoked: Generated<boolean>;
    etag: string | null;
    /** The calendar, gzipped. */
    body: Uint8Array | null;
  };
  /** One for each address that has ever reminded by e-mail. */
  mail_reminders: Owned & {
    address_id: string;
    unsubscribe_token: string;
    /** When a worker next looks at the address. */
    due_at: Instant | null;
    /** When the next reminder stops being useful. */
    deadline: Instant | null;
    claimed_until: Generated<Instant>;
    address_version: number;
    sent: Json<Record<string, Instant>, string | undefined>;
  };
}

export type AccountTransaction = Transaction<AccountTables>;

const asUser = asRole<AccountTables>('waste_user');

/** Row-level security confines `work` to one account, so its queries need not name it. */
export const inAccount = <Result>(
  database: Database,
  accountId: string,
  work: (transaction: AccountTransaction) => Promise<Result>,
): Promise<Result> => asUser(database, { account: accountId }, work);

export const asSignIn = asRole<AccountTables>('waste_sign_in');
