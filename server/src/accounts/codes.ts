// One-time codes. Nothing here looks at accounts, so no answer can depend on whether one exists.
import { randomInt, randomUUID } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES, type CodeRequest, type SignInRequest } from '@waste/core/api/account';
import { HOUR_MS, MINUTE_MS, type Instant } from '@waste/core/days/berlin';
import { DAY_MS } from '@waste/core/days/day';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { todaysHashKey } from '../http/hash-key.ts';
import { hashOf } from './secrets.ts';
import { asSignIn } from './tables.ts';

const TRIES_PER_CODE = 5;
const SEND_LIMITS = [
  { column: 'mailbox_hash', within: HOUR_MS, most: 5 },
  { column: 'mailbox_hash', within: DAY_MS, most: 10 },
  { column: 'client_hash', within: HOUR_MS, most: 30 },
] as const;

/** "a.b+x@host" and "ab@host" often reach one person, so they share one limit. */
async function mailboxHash(database: Database, email: string): Promise<string> {
  const mailbox = email.replace(/\+[^@]*/, '').replaceAll('.', '');
  return hashOf(await todaysHashKey(database), mailbox);
}

interface IssuedCode {
  code: string;
  /** For a code that could not be sent, so that it does not count. */
  withdraw: () => Promise<unknown>;
}

export async function issueCode(
  database: Database,
  { email, attempt }: CodeRequest,
  clientHash: string,
  now: Instant,
): Promise<IssuedCode> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const row = {
    id: randomUUID(),
    attempt_hash: hashOf(attempt),
    code_hash: hashOf(attempt, email, code),
    mailbox_hash: await mailboxHash(database, email),
    client_hash: clientHash,
    sent_at: now,
  };
  await asSignIn(database, {}, async (transaction) => {
    for (const { column, within, most } of SEND_LIMITS) {
      // Requests at the same moment, also on other copies, count one after the other.
      await sql`select pg_advisory_xact_lock(hashtextextended(${row[column]}, 0))`.execute(transaction);
      const sent = await transaction
        .selectFrom('sign_in_codes')
        .select('id')
        .where(column, '=', row[column])
        .where('sent_at', '>', now - within)
        .execute();
      if (sent.length >= most)
        throw new ApiError(429, 'too-many-codes', 'Too many codes were asked for. Try again later.');
    }
    await transaction.insertInto('sign_in_codes').values(row).execute();
  });
  return {
    code,
    withdraw: () =>
      asSignIn(database, {}, (transaction) =>
        transaction.deleteFrom('sign_in_codes').where('id', '=', row.id).execute(),
      ),
  };
}

/** Uses up a try, and if the code is right, every code of the attempt. */
export const redeemCode = (
  database: Database,
  { attempt, email, code }: SignInRequest,
  now: Instant,
): Promise<boolean> =>
  asSignIn(database, {}, async (transaction) => {
    const ofAttempt = transaction.updateTable('sign_in_codes').where('attempt_hash', '=', hashOf(attempt));
    const open = await ofAttempt
      .set({ tries: sql`tries + 1` })
      .where('tries', '<', TRIES_PER_CODE)
      .where('sent_at', '>', now - CODE_MINUTES * MINUTE_MS)
      .returning('code_hash')
      .execute();
    const isRight = open.some(({ code_hash }) => code_hash === hashOf(attempt, email, code));
    if (isRight) await ofAttempt.set({ code_hash: null }).execute();
    return isRight;
  });

export async function forgetCodesOf(database: Database, email: string): Promise<void> {
  const mailbox = await mailboxHash(database, email);
  await asSignIn(database, {}, (transaction) =>
    transaction.deleteFrom('sign_in_codes').where('mailbox_hash', '=', mailbox).execute(),
  );
}

export const sweepCodes = (database: Database, now: Instant): Promise<unknown> =>
  asSignIn(database, {}, (transaction) =>
    transaction
      .deleteFrom('sign_in_codes')
      .where('sent_at', '<', now - DAY_MS)
      .execute(),
  );
