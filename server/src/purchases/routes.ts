import type { Offer, Purchase } from '@waste/core/api/imports';
import { object, string } from 'yup';
import type { Database } from '../database/database.ts';
import { ApiError, notFound } from '../http/api-error.ts';
import type { Api } from '../http/api.ts';
import { deviceOf, security } from './device.ts';
import type { PurchaseGateway } from './gateway.ts';
import { findPurchase, movePurchase, unusedPurchases } from './ledger.ts';
import { asBuyer } from './tables.ts';

export interface Shop {
  database: Database;
  gateway: PurchaseGateway;
  priceCents: number;
}

async function offerFor({ database, gateway, priceCents }: Shop, device: string): Promise<Offer> {
  const unused = await asBuyer(database, { device }, unusedPurchases);
  return {
    priceCents,
    movesMoney: gateway.movesMoney,
    unused: unused.map(({ jobId, ...purchase }) => purchase),
    prepaid: unused.some(({ jobId }) => jobId === null),
  };
}

/** Marks it first, so that no reading can consume a purchase whose money is on its way back. */
async function refund({ database, gateway }: Shop, device: string, id: string): Promise<Purchase> {
  const purchase = await asBuyer(database, { device }, async (ledger) => {
    await movePurchase(ledger, id, 'paid', 'refunded');
    return findPurchase(ledger, id);
  });
  if (!purchase) throw notFound();
  if (purchase.state !== 'refunded') {
    throw new ApiError(409, 'not-refundable', 'Only a paid and unused purchase can be refunded.');
  }
  try {
    if (purchase.priceCents > 0) await gateway.refund(purchase);
  } catch (error) {
    await asBuyer(database, { device }, (ledger) => movePurchase(ledger, id, 'refunded', 'paid'));
    throw error;
  }
  return purchase;
}

export function purchaseRoutes(api: Api, shop: Shop): void {
  api.get(
    '/api/purchases',
    { schema: { summary: "The price, and this device's unused purchases", security } },
    (request) => offerFor(shop, deviceOf(request)),
  );
  api.post(
    '/api/purchases/:id/refund',
    {
      schema: {
        summary: 'Refund an unused purchase',
        security,
        params: object({ id: string().uuid().required() }),
      },
    },
    (request) => refund(shop, deviceOf(request), request.params.id),
  );
}
