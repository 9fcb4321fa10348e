import { hash } from 'node:crypto';
import type { Database } from '../../database/database.ts';
import { asDevice, asImporter } from '../tables.ts';

export const filesOf = (database: Database, jobId: string) =>
  asImporter(database, {}, (imports) =>
    imports.selectFrom('import_files').select(['kind', 'number']).where('job_id', '=', jobId).execute(),
  );

export async function purchaseStatesOf(database: Database, { key }: { key: string }) {
  const purchases = await asDevice(database, { device: hash('sha256', key) }, (imports) =>
    imports.selectFrom('purchases').select('state').orderBy('state').execute(),
  );
  return purchases.map(({ state }) => state);
}
