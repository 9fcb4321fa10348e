import type { Change, Household } from '@waste/core/address/records';
import type { AccountTransaction } from '../accounts/tables.ts';

export async function loadHousehold(transaction: AccountTransaction): Promise<Household> {
  const rows = await transaction.selectFrom('addresses').select('records').execute();
  return Object.fromEntries(rows.map(({ records }) => [records.id, records]));
}

/** The present value of every record that changed after `cursor`, tombstones too. */
export async function changesSince(transaction: AccountTransaction, cursor: number): Promise<Change[]> {
  const rows = await transaction
    .selectFrom('addresses')
    .select(['records', 'record_versions'])
    .where('version', '>', cursor)
    .execute();
  return rows.flatMap(({ records: { id, ...tables }, record_versions }) =>
    Object.entries(tables).flatMap(([table, records]) =>
      Object.entries(records)
        .filter(([key]) => (record_versions[`${table}/${key}`] ?? 0) > cursor)
        .map(([key, value]) => ({ addressId: id, table, key, value }) as Change),
    ),
  );
}
