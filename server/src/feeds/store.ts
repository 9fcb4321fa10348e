// A feed is written when its account changes, so that serving it is one read.
import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { listAddresses } from '@waste/core/address/household';
import type { Household } from '@waste/core/address/records';
import type { Feed, FeedOptions } from '@waste/core/api/feed';
import type { Instant } from '@waste/core/days/berlin';
import { writeICalendar } from '@waste/core/ical/write';
import type { Language } from '@waste/core/texts/bilingual';
import type { AccountTransaction } from '../accounts/tables.ts';
import { ApiError } from '../http/api-error.ts';

/** Revoked tokens are remembered so that a request that arrives twice cannot bring one back. */
const REVOKED_KEPT = 100;

export async function currentFeed(transaction: AccountTransaction): Promise<Feed | null> {
  const feed = await transaction
    .selectFrom('feed_tokens')
    .select(['token', 'address_ids as addressIds', 'alarm'])
    .where('revoked', '=', false)
    .executeTakeFirst();
  return feed ?? null;
}

export async function renderFeed(
  transaction: AccountTransaction,
  household: Household,
  language: Language,
): Promise<void> {
  const feed = await currentFeed(transaction);
  if (!feed) return;
  const addresses = listAddresses(household).filter(({ id }) => feed.addressIds?.includes(id) ?? true);
  const calendar = writeICalendar(addresses, { language, alarm: feed.alarm });
  await transaction
    .updateTable('feed_tokens')
    .set({
      address_ids: feed.addressIds?.filter((id) => !household[id]?.profile.deleted) ?? null,
      etag: hash('sha1', calendar, 'base64url'),
      body: gzipSync(calendar),
    })
    .where('token', '=', feed.token)
    .execute();
}

export const revokeFeed = (transaction: AccountTransaction): Promise<unknown> =>
  transaction
    .updateTable('feed_tokens')
    .set({ revoked: true, address_ids: null, etag: null, body: null })
    .where('revoked', '=', false)
    .execute();

export async function setFeedOptions(
  transaction: AccountTransaction,
  { addressIds, alarm }: FeedOptions,
): Promise<void> {
  await transaction
    .updateTable('feed_tokens')
    .set({ address_ids: addressIds, alarm })
    .where('revoked', '=', false)
    .returning('token')
    .executeTakeFirstOrThrow(() => new ApiError(404, 'no-feed', 'The account has no feed.'));
}

export async function replaceFeed(
  transaction: AccountTransaction,
  accountId: string,
  feed: Feed,
  now: Instant,
): Promise<void> {
  if ((await currentFeed(transaction))?.token === feed.token) return;
  await revokeFeed(transaction);
  const oldest = transaction
    .selectFrom('feed_tokens')
    .select('token')
    .orderBy('created_at', 'desc')
    .offset(REVOKED_KEPT);
  await transaction.deleteFrom('feed_tokens').where('token', 'in', oldest).execute();
  await transaction
    .insertInto('feed_tokens')
    .values({
      account_id: accountId,
      token: feed.token,
      address_ids: feed.addressIds,
      alarm: feed.alarm,
      created_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('token')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'token-used', 'That token has been used before.'));
}
