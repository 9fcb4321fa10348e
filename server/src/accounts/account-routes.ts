import { listAddresses } from '@waste/core/address/household';
import type { Database } from '../database/database.ts';
import { currentFeed } from '../feeds/store.ts';
import type { Api } from '../http/api.ts';
import { loadHousehold } from '../sync/addresses.ts';
import { forgetCodesOf } from './codes.ts';
import { closeSession, signedOut } from './sessions.ts';
import { inAccount, type AccountTransaction } from './tables.ts';

async function exportAccount(transaction: AccountTransaction): Promise<object> {
  const account = await transaction.selectFrom('accounts').selectAll().executeTakeFirstOrThrow(signedOut);
  const sessions = await transaction.selectFrom('sessions').select('expires_at').execute();
  return {
    email: account.email,
    language: account.language,
    createdAt: new Date(account.created_at),
    sessions: sessions.map(({ expires_at }) => ({ expiresAt: new Date(expires_at) })),
    feed: await currentFeed(transaction),
    addresses: listAddresses(await loadHousehold(transaction)),
  };
}

export function accountRoutes(api: Api, database: Database): void {
  api.post('/api/sign-out', { schema: { summary: 'End this session' } }, async ({ session }, reply) => {
    await closeSession(database, session);
    return reply.status(204).send();
  });

  api.get('/api/account/export', { schema: { summary: "The account's data" } }, ({ session }) =>
    inAccount(database, session.accountId, exportAccount),
  );

  api.delete(
    '/api/account',
    { schema: { summary: 'Delete the account with its addresses, sessions and feeds' } },
    async ({ session }, reply) => {
      const { email } = await inAccount(database, session.accountId, (transaction) =>
        transaction.deleteFrom('accounts').returning('email').executeTakeFirstOrThrow(signedOut),
      );
      await forgetCodesOf(database, email);
      return reply.status(204).send();
    },
  );
}
