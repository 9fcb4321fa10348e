import type { Purchase } from '@waste/core/api/imports';
import type { Generated } from 'kysely';
import { asRole, createRole, forceRowSecurity, scopeValue } from '../database/roles.ts';

export interface PurchaseTables {
  purchases: {
    id: Generated<string>;
    /** Forgotten once the purchase is consumed and its job has ended. */
    device: string | null;
    product_id: string;
    price_cents: number;
    state: Purchase['state'];
    /** The open import job that holds it. */
    job_id: string | null;
  };
}

export const purchasesMigration = [
  createRole('waste_device'),
  createRole('waste_importer'),
  `create table purchases (
    id uuid primary key default gen_random_uuid(),
    device text,
    product_id text not null,
    price_cents integer not null,
    state text not null check (state in ('pending', 'paid', 'consumed', 'refunded')),
    job_id uuid unique,
    bought_on date not null default current_date
  )`,
  'create index on purchases (device) where device is not null',
  forceRowSecurity('purchases'),
  `create policy own on purchases to waste_device using (device = ${scopeValue('device')})`,
  'create policy every on purchases to waste_importer using (true)',
  'grant select, insert, update, delete on purchases to waste_device',
  'grant select, update on purchases to waste_importer',
];

export const asBuyer = asRole<PurchaseTables>('waste_device');
