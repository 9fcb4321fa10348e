import type { Address } from '@waste/core/address/records';
import type { Instant } from '@waste/core/days/berlin';
import { remindsBy } from '@waste/core/reminders/due';
import { sql } from 'kysely';
import { newSecret } from '../accounts/secrets.ts';
import type { AccountTransaction } from '../accounts/tables.ts';

/** Several edits in a row make one mail. */
const SETTLE_MS = 30_000;

/** Has a worker look at a changed address soon. Only the worker decides what is due. */
export async function replanMails(
  transaction: AccountTransaction,
  accountId: string,
  address: Address,
  version: number,
  now: Instant,
): Promise<void> {
  if (address.profile.deleted) {
    await transaction.deleteFrom('mail_reminders').where('address_id', '=', address.id).execute();
    return;
  }
  const replanned = { address_version: version, deadline: null };
  if (!remindsBy(address, 'email')) {
    // The row stays, with what was sent and with the link in earlier mails.
    await transaction
      .updateTable('mail_reminders')
      .set({ ...replanned, due_at: null })
      .where('address_id', '=', address.id)
      .execute();
    return;
  }
  const soon = now + SETTLE_MS;
  await transaction
    .insertInto('mail_reminders')
    .values({
      account_id: accountId,
      address_id: address.id,
      unsubscribe_token: newSecret(),
      due_at: soon,
      ...replanned,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['account_id', 'address_id'])
        .doUpdateSet({ address_version: version, due_at: sql`least(mail_reminders.due_at, ${soon})` }),
    )
    .execute();
}
