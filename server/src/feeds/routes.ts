import { feedOptionsSchema, feedSchema, type FeedReply } from '@waste/core/api/feed';
import type { Clock } from '@waste/core/days/berlin';
import { lockAccount } from '../accounts/lock.ts';
import type { Session } from '../accounts/sessions.ts';
import { inAccount, type AccountTransaction } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import type { Api } from '../http/api.ts';
import { loadHousehold } from '../sync/addresses.ts';
import { currentFeed, renderFeed, replaceFeed, revokeFeed, setFeedOptions } from './store.ts';

/** For the owner of a feed. */
export function feedRoutes(api: Api, database: Database, clock: Clock): void {
  const changeFeed = (
    { accountId }: Session,
    change: (transaction: AccountTransaction) => Promise<unknown>,
  ): Promise<FeedReply> =>
    inAccount(database, accountId, async (transaction) => {
      const { language } = await lockAccount(transaction);
      await change(transaction);
      await renderFeed(transaction, await loadHousehold(transaction), language);
      return { feed: await currentFeed(transaction) };
    });

  api.get(
    '/api/feed',
    { schema: { summary: "The account's feed" } },
    async ({ session }): Promise<FeedReply> => ({
      feed: await inAccount(database, session.accountId, currentFeed),
    }),
  );

  api.put(
    '/api/feed',
    { schema: { summary: 'Make a feed link and revoke the one before', body: feedSchema } },
    ({ session, body }) =>
      changeFeed(session, (transaction) => replaceFeed(transaction, session.accountId, body, clock())),
  );

  api.put(
    '/api/feed/options',
    { schema: { summary: "Choose the feed's addresses and alarm", body: feedOptionsSchema } },
    ({ session, body }) => changeFeed(session, (transaction) => setFeedOptions(transaction, body)),
  );

  api.delete('/api/feed', { schema: { summary: 'Revoke the feed link' } }, ({ session }) =>
    changeFeed(session, revokeFeed),
  );
}
