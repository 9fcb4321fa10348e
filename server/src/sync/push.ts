import type { PushNotice } from '@waste/core/api/sync';
import { sql } from 'kysely';
import { inAccount, type AccountTransaction } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';

/** Tells an account's devices something. Reminders never depend on it. */
export interface PushSender {
  send(accountId: string, notice: PushNotice): Promise<void>;
}

/** Needs no device token and no push service: each device picks the notice up with its next sync. */
export const queuedPushSender = (database: Database): PushSender => ({
  send: (accountId, { kind, addressId }) =>
    inAccount(database, accountId, async (transaction) => {
      const account = await transaction
        .updateTable('accounts')
        .set({ version: sql`version + 1` })
        .returning('version')
        .executeTakeFirst();
      if (!account) return;
      await transaction
        .insertInto('push_notices')
        .values({ account_id: accountId, address_id: addressId, kind, ...account })
        .onConflict((conflict) => conflict.columns(['account_id', 'address_id', 'kind']).doUpdateSet(account))
        .execute();
    }),
});

export const noticesSince = (transaction: AccountTransaction, cursor: number): Promise<PushNotice[]> =>
  transaction
    .selectFrom('push_notices')
    .select(['kind', 'address_id as addressId'])
    .where('version', '>', cursor)
    .execute();
