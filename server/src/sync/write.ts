// The only way that an address changes on the server. Feed, mails and refresh follow in the same transaction.
import { applyChanges, liveRecords } from '@waste/core/address/household';
import type { Address, Change, Household } from '@waste/core/address/records';
import { ACCOUNT_LIMITS } from '@waste/core/api/sync';
import type { Instant } from '@waste/core/days/berlin';
import type { LockedAccount } from '../accounts/lock.ts';
import type { AccountTransaction } from '../accounts/tables.ts';
import { renderFeed } from '../feeds/store.ts';
import { ApiError } from '../http/api-error.ts';
import { replanMails } from '../mail/replan.ts';
import { nextRefresh } from '../refresh/slots.ts';

function usageOf(household: Household): typeof ACCOUNT_LIMITS {
  const addresses = Object.values(household).filter(({ profile }) => !profile.deleted);
  return {
    addresses: addresses.length,
    repeatRules: addresses.flatMap(({ rules }) => liveRecords(rules)).length,
    characters: JSON.stringify(household).length,
  };
}

function refuseIfFull(household: Household): void {
  const usage = usageOf(household);
  for (const [what, most] of Object.entries(ACCOUNT_LIMITS)) {
    if (usage[what as keyof typeof usage] > most) {
      throw new ApiError(413, 'account-full', `An account holds at most ${most} ${what}.`);
    }
  }
}

/** Returns the account's new version. */
export async function writeChanges(
  transaction: AccountTransaction,
  account: LockedAccount,
  changes: Change[],
  now: Instant,
): Promise<number> {
  const version = account.version + 1;
  const rows = await transaction.selectFrom('addresses').selectAll().execute();
  const household = applyChanges(Object.fromEntries(rows.map(({ id, records }) => [id, records])), changes);
  refuseIfFull(household);

  for (const [id, own] of Map.groupBy(changes, ({ addressId }) => addressId)) {
    const address = household[id] as Address;
    const stored = rows.find((row) => row.id === id);
    const touched = Object.fromEntries(own.map(({ table, key }) => [`${table}/${key}`, version]));
    // Keys name bins and places, so they go with a deleted address too.
    const versions = address.profile.deleted
      ? { 'profile/deleted': version }
      : { ...stored?.record_versions, ...touched };
    const columns = {
      records: JSON.stringify(address),
      record_versions: JSON.stringify(versions),
      version,
      refresh_at: address.sources.provider ? (stored?.refresh_at ?? nextRefresh(id, now)) : null,
    };
    await transaction
      .insertInto('addresses')
      .values({ account_id: account.account_id, id, ...columns })
      .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet(columns))
      .execute();
    await replanMails(transaction, account.account_id, address, version, now);
  }
  await transaction.updateTable('accounts').set({ version }).execute();
  await renderFeed(transaction, household, account.language);
  return version;
}
