import type { Purchase } from '@waste/core/api/imports';
import { ApiError } from '../http/api-error.ts';
import {
  dropDeclinedPurchase,
  movePurchase,
  openPurchase,
  purchaseOfJob,
  reusePurchase,
} from '../purchases/ledger.ts';
import type { Shop } from '../purchases/routes.ts';
import { changeJob, lockJob } from './jobs.ts';
import { asDevice, ledgerOf, type Imports, type JobRow } from './tables.ts';

async function reservePurchase(
  imports: Imports,
  job: JobRow,
  price: number,
  agreed: number,
): Promise<Purchase> {
  const ledger = ledgerOf(imports);
  const earlier = (await purchaseOfJob(ledger, job.id)) ?? (await reusePurchase(ledger, job.id, agreed));
  if (earlier) return earlier;
  if (agreed !== price) throw new ApiError(409, 'price-changed', `The price is ${price} cents.`);
  return openPurchase(ledger, job.device, job.id, price);
}

/** Takes a job from draft to uploading, with an unused purchase if there is one. Repeating it buys nothing more. */
export async function payForJob(
  { database, gateway, priceCents }: Shop,
  device: string,
  id: string,
  agreedCents: number,
): Promise<JobRow> {
  const purchase = await asDevice(database, { device }, async (imports) => {
    const job = await lockJob(imports, id);
    if (job.state !== 'draft' && job.state !== 'paying') return undefined;
    await changeJob(imports, id, { state: 'paying' });
    return reservePurchase(imports, job, priceCents, agreedCents);
  });
  // Outside a transaction, since a gateway may take long.
  const declined =
    purchase?.state === 'pending' &&
    purchase.priceCents > 0 &&
    (await gateway.charge(purchase)) === 'declined';
  const job = await asDevice(database, { device }, async (imports) => {
    const current = await lockJob(imports, id);
    if (!purchase) return current;
    if (declined) await dropDeclinedPurchase(ledgerOf(imports), purchase.id);
    else await movePurchase(ledgerOf(imports), purchase.id, 'pending', 'paid');
    if (current.state !== 'paying') return current;
    return changeJob(imports, id, { state: declined ? 'draft' : 'uploading' });
  });
  if (declined) throw new ApiError(402, 'declined', 'The payment was declined.');
  return job;
}
