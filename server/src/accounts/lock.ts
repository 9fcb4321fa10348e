import type { Selectable } from 'kysely';
import { signedOut } from './sessions.ts';
import type { AccountTables, AccountTransaction } from './tables.ts';

export type LockedAccount = Selectable<AccountTables['accounts']>;

/** Every write to an account starts here, so that its writes happen one after the other on all copies. */
export const lockAccount = (transaction: AccountTransaction): Promise<LockedAccount> =>
  transaction.selectFrom('accounts').selectAll().forUpdate().executeTakeFirstOrThrow(signedOut);
