import type { SignedIn } from '@waste/core/api/account';
import type { Clock, Instant } from '@waste/core/days/berlin';
import { DAY_MS } from '@waste/core/days/day';
import type { Language } from '@waste/core/texts/bilingual';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { hashOf, newSecret } from './secrets.ts';
import { asSignIn, inAccount } from './tables.ts';

/** Counted from the last use. */
const SESSION_MS = 180 * DAY_MS;

export interface Session {
  accountId: string;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Only on routes behind `requireSession`. */
    session: Session;
  }
}

export const signedOut = (): ApiError => new ApiError(401, 'signed-out', 'Sign in first.');

/** For an e-mail address that was just confirmed. The first sign-in makes the account. */
export function openSession(
  database: Database,
  email: string,
  language: Language,
  now: Instant,
): Promise<SignedIn> {
  const token = newSecret();
  const tokenHash = hashOf(token);
  return asSignIn(database, { email, session: tokenHash }, async (transaction) => {
    await transaction
      .insertInto('accounts')
      .values({ email, language, created_at: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { account_id } = await transaction
      .selectFrom('accounts')
      .select('account_id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('sessions')
      .values({ token_hash: tokenHash, account_id, language, expires_at: now + SESSION_MS })
      .execute();
    return { accountId: account_id, email, token };
  });
}

/** An `onRequest` hook, so that a stranger's body is never read. */
export const requireSession =
  (database: Database, clock: Clock) =>
  async (request: FastifyRequest): Promise<void> => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signedOut();
    const [tokenHash, now] = [hashOf(token), clock()];
    const row = await asSignIn(database, { session: tokenHash }, (transaction) =>
      transaction
        .selectFrom('sessions')
        .select(['account_id', 'expires_at'])
        .where('token_hash', '=', tokenHash)
        .executeTakeFirst(),
    );
    if (!row || row.expires_at <= now) throw signedOut();
    request.session = { accountId: row.account_id, tokenHash };

    if (row.expires_at > now + SESSION_MS - DAY_MS) return;
    await inAccount(database, row.account_id, (transaction) =>
      transaction
        .updateTable('sessions')
        .set({ expires_at: now + SESSION_MS })
        .where('token_hash', '=', tokenHash)
        .execute(),
    );
  };

export const closeSession = (database: Database, { accountId, tokenHash }: Session): Promise<unknown> =>
  inAccount(database, accountId, (transaction) =>
    transaction.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute(),
  );

export const sweepSessions = (database: Database, now: Instant): Promise<unknown> =>
  asSignIn(database, { now: String(now) }, (transaction) =>
    transaction.deleteFrom('sessions').where('expires_at', '<', now).execute(),
  );
