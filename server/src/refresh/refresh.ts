// Asks the providers again, so that feed and mails follow a moved date while the phone stays shut.
import type { ProviderSource } from '@waste/core/address/records';
import type { AddressQuery, Found, LookupResult } from '@waste/core/api/lookup';
import { berlinDay, HOUR_MS, type Clock, type Instant } from '@waste/core/days/berlin';
import { providerChanges } from '@waste/core/sources/refresh';
import { sql } from 'kysely';
import { lockAccount } from '../accounts/lock.ts';
import { inAccount, type AccountTables, type AccountTransaction } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { asRole } from '../database/roles.ts';
import { logFault } from '../log.ts';
import { loadHousehold } from '../sync/addresses.ts';
import type { PushSender } from '../sync/push.ts';
import { writeChanges } from '../sync/write.ts';
import { nextRefresh } from './slots.ts';

const AT_ONCE = 4;
const RETRY_MS = 3 * HOUR_MS;

export interface Refreshing {
  database: Database;
  clock: Clock;
  lookup: (query: AddressQuery) => Promise<LookupResult>;
  pushSender: PushSender;
}

interface DueAddress {
  account_id: string;
  id: string;
}

const asRefresher = asRole<AccountTables>('waste_refresh');

/** Puts the address off first, so that after a failure or a crash it is simply due again. */
const claimAddress = ({ database, clock }: Refreshing): Promise<DueAddress | undefined> =>
  asRefresher(database, {}, async (transaction) => {
    const { rows } = await sql<DueAddress>`
      update addresses set refresh_at = ${clock() + RETRY_MS}
      where (account_id, id) = (
        select account_id, id from addresses where refresh_at <= ${clock()}
        order by refresh_at limit 1 for update skip locked
      )
      returning account_id, id`.execute(transaction);
    return rows[0];
  });

/** Returns whether a date changed. */
async function storeAnswer(
  transaction: AccountTransaction,
  id: string,
  { query }: ProviderSource,
  found: Found,
  now: Instant,
): Promise<boolean> {
  const account = await lockAccount(transaction);
  const address = (await loadHousehold(transaction))[id];
  const source = address?.sources.provider;
  // While the provider was asked, a device may have changed the address or stored a later answer.
  if (
    !source ||
    JSON.stringify(source.query) !== JSON.stringify(query) ||
    source.updatedAt >= found.fetchedAt
  )
    return false;
  const changes = providerChanges(address, query, found, berlinDay(now));
  if (changes.length > 0) await writeChanges(transaction, account, changes, now);
  return changes.some(({ table }) => table === 'notices');
}

async function refreshAddress(
  { database, clock, lookup, pushSender }: Refreshing,
  { account_id, id }: DueAddress,
): Promise<void> {
  const source = (await inAccount(database, account_id, loadHousehold))[id]?.sources.provider;
  if (!source) return;
  const result = await lookup(source.query);
  if (result.status === 'unavailable') return;

  const hasChanged = await inAccount(database, account_id, async (transaction) => {
    const changed =
      result.status === 'found' && (await storeAnswer(transaction, id, source, result, clock()));
    await transaction
      .updateTable('addresses')
      .set({ refresh_at: nextRefresh(id, clock()) })
      .where('id', '=', id)
      .where('refresh_at', 'is not', null)
      .execute();
    return changed;
  });
  if (hasChanged) await pushSender.send(account_id, { kind: 'schedule-changed', addressId: id });
}

/** Safe to run on several copies at once. */
export async function refreshDueAddresses(refreshing: Refreshing, signal?: AbortSignal): Promise<void> {
  async function work(): Promise<void> {
    while (!signal?.aborted) {
      const due = await claimAddress(refreshing);
      if (!due) return;
      await refreshAddress(refreshing, due).catch((error: unknown) => logFault('refresh', error));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}
