import { gunzipSync } from 'node:zlib';
import type { AccountTables } from '../accounts/tables.ts';
import { batched } from '../database/batched.ts';
import type { Database } from '../database/database.ts';
import { asRole } from '../database/roles.ts';
import { notFound } from '../http/api-error.ts';
import type { Api } from '../http/api.ts';

const FILE_NAME = /^([0-9a-f]{64})\.ics$/;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
/** One piece of this size is quicker to fill than zlib's several. */
const USUAL_FEED_BYTES = 48 * 1024;

interface StoredFeed {
  etag: string;
  body: Uint8Array;
}

const asFeedReader = asRole<AccountTables>('waste_feed');

/** The role's policy is the query's condition: it sees the presented tokens that are not revoked. */
const readFeeds = (database: Database, tokens: string[]): Promise<Map<string, StoredFeed>> =>
  asFeedReader(database, { tokens: tokens.join(',') }, async (transaction) => {
    const rows = await transaction
      .selectFrom('feed_tokens')
      .select(['token', 'etag', 'body'])
      .$narrowType<StoredFeed>()
      .execute();
    return new Map(rows.map((row) => [row.token, row]));
  });

/** For calendar apps. Every request asks the database, so a revoked link ends at once on every copy. */
export function serveFeeds(api: Api, database: Database): void {
  const readAlong = batched((tokens: string[]) => readFeeds(database, tokens));

  api.get<{ Params: { file: string } }>(
    '/feed/:file',
    // Google and Microsoft fetch all their users' feeds from a few addresses, and a token cannot be guessed.
    { config: { rateLimit: false }, schema: { summary: 'The calendar of a feed link, TOKEN.ics' } },
    async ({ params, headers }, reply) => {
      const token = FILE_NAME.exec(params.file)?.[1];
      const feed = token && (await readAlong(token)).get(token);
      if (!feed) throw notFound();

      void reply.headers({
        etag: `W/"${feed.etag}"`,
        'cache-control': 'private, no-cache',
        vary: 'accept-encoding',
      });
      if (headers['if-none-match']?.includes(`"${feed.etag}"`)) return reply.status(304).send();
      void reply.type('text/calendar; charset=utf-8');
      return ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '')
        ? reply.header('content-encoding', 'gzip').send(feed.body)
        : reply.send(gunzipSync(feed.body, { chunkSize: USUAL_FEED_BYTES }));
    },
  );
}
