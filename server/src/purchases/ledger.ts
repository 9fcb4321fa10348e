// A purchase goes from pending to paid, and then to consumed or refunded. Each step is one guarded update.
import type { Purchase } from '@waste/core/api/imports';
import type { Kysely } from 'kysely';
import type { PurchaseTables } from './tables.ts';

export type Ledger = Kysely<PurchaseTables>;

const PRODUCT_ID = 'calendar-reading';
const COLUMNS = ['id', 'product_id as productId', 'price_cents as priceCents', 'state'] as const;

export const purchaseOfJob = (ledger: Ledger, jobId: string): Promise<Purchase | undefined> =>
  ledger.selectFrom('purchases').select(COLUMNS).where('job_id', '=', jobId).executeTakeFirst();

export const findPurchase = (ledger: Ledger, id: string): Promise<Purchase | undefined> =>
  ledger.selectFrom('purchases').select(COLUMNS).where('id', '=', id).executeTakeFirst();

export const unusedPurchases = (ledger: Ledger): Promise<(Purchase & { jobId: string | null })[]> =>
  ledger
    .selectFrom('purchases')
    .select([...COLUMNS, 'job_id as jobId'])
    .where('state', '=', 'paid')
    .execute();

/** Gives a job a paid purchase that no job holds, or else one whose payment of this price was cut short. */
export async function reusePurchase(
  ledger: Ledger,
  jobId: string,
  priceCents: number,
): Promise<Purchase | undefined> {
  const free = await ledger
    .selectFrom('purchases')
    .select(COLUMNS)
    .where('job_id', 'is', null)
    .where((eb) => eb('state', '=', 'paid').or(eb.and({ state: 'pending', price_cents: priceCents })))
    .orderBy('state')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
  if (free) await ledger.updateTable('purchases').set({ job_id: jobId }).where('id', '=', free.id).execute();
  return free;
}

export const openPurchase = (
  ledger: Ledger,
  device: string,
  jobId: string,
  priceCents: number,
): Promise<Purchase> =>
  ledger
    .insertInto('purchases')
    .values({ device, job_id: jobId, product_id: PRODUCT_ID, price_cents: priceCents, state: 'pending' })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();

export async function dropDeclinedPurchase(ledger: Ledger, id: string): Promise<void> {
  await ledger.deleteFrom('purchases').where('id', '=', id).where('state', '=', 'pending').execute();
}

export async function movePurchase(
  ledger: Ledger,
  id: string,
  from: Purchase['state'],
  to: Purchase['state'],
): Promise<void> {
  await ledger
    .updateTable('purchases')
    .set({ state: to })
    .where('id', '=', id)
    .where('state', '=', from)
    .execute();
}

/** Whether the job is paid for. Its further readings find the purchase consumed, and are covered by it. */
export async function consumePurchase(ledger: Ledger, jobId: string): Promise<boolean> {
  const { numUpdatedRows } = await ledger
    .updateTable('purchases')
    .set({ state: 'consumed' })
    .where('job_id', '=', jobId)
    .where('state', 'in', ['paid', 'consumed'])
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** For a job that has ended. An unconsumed purchase is then free for the next one. */
export async function releasePurchase(ledger: Ledger, jobId: string): Promise<void> {
  await ledger.updateTable('purchases').set({ job_id: null }).where('job_id', '=', jobId).execute();
}

export async function forgetBuyers(ledger: Ledger): Promise<void> {
  await ledger
    .updateTable('purchases')
    .set({ device: null })
    .where('device', 'is not', null)
    .where('job_id', 'is', null)
    .where('state', '=', 'consumed')
    .execute();
}
