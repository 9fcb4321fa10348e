// Sends what is due. A lane starts its next mail only when the last is on record, so a crash repeats at most one
// mail for each lane.
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, type Clock } from '@waste/core/days/berlin';
import { batched } from '../database/batched.ts';
import type { Database } from '../database/database.ts';
import { logFault } from '../log.ts';
import type { PushSender } from '../sync/push.ts';
import { CONNECTIONS, isRefusal, type Mailer } from './mailer.ts';
import { reminderMail } from './messages.ts';
import { planMail } from './plan.ts';
import { claimDue, CLAIM_MS, release, type Claim, type Outcome } from './queue.ts';
import { unsubscribePath } from './unsubscribe.ts';

/** More than connections, so that those stay busy while lanes wait for the database. */
export const LANES = 3 * CONNECTIONS;
const CLAIMED_AT_ONCE = 200;
/** A mail that starts later might outlast its claim, and be sent by another worker too. */
const START_WITHIN_MS = CLAIM_MS / 6;
const RETRY_REFUSED_MS = 10 * MINUTE_MS;
const RECORD_TRIES = 10;
const RECORD_PAUSE_MS = 1_000;

export interface Mailing {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  /** Where residents reach the server. */
  origin: string;
}

const unchanged = ({ account_id, address_id, address_version, due_at, deadline, sent }: Claim): Outcome => ({
  account_id,
  address_id,
  address_version,
  due_at,
  deadline,
  sent,
});

/** Giving up means that mails repeat, so a short loss of the database is waited out. */
async function record(database: Database, outcomes: Outcome[]): Promise<unknown> {
  for (let tries = 1; tries < RECORD_TRIES; tries++) {
    try {
      return await release(database, outcomes);
    } catch {
      await setTimeout(RECORD_PAUSE_MS);
    }
  }
  return release(database, outcomes);
}

async function serve(
  claim: Claim,
  { clock, mailer, pushSender, origin }: Mailing,
  onOutage: (error: unknown) => void,
): Promise<Outcome> {
  const now = clock();
  if (claim.deadline !== null && claim.deadline <= now) {
    await pushSender.send(claim.account_id, { kind: 'mail-missed', addressId: claim.address_id });
  }
  const { due, dueDeadline, sent, next } = planMail(claim.address, claim.sent, now);
  if (due) {
    const recipient = { ...claim, unsubscribeUrl: origin + unsubscribePath(claim.unsubscribe_token) };
    try {
      await mailer.send(reminderMail(due, recipient, now));
    } catch (error) {
      if (isRefusal(error)) logFault('reminder mail', error);
      else onOutage(error);
      // Behind the others in any case, so that a mail that always fails holds nobody up.
      return {
        ...unchanged(claim),
        deadline: dueDeadline,
        due_at: isRefusal(error) ? now + RETRY_REFUSED_MS : now,
      };
    }
  }
  return { ...unchanged(claim), sent, due_at: next?.at ?? null, deadline: next?.deadline ?? null };
}

async function* dueClaims({ database, clock }: Mailing, mayGoOn: () => boolean): AsyncGenerator<Claim> {
  while (mayGoOn()) {
    const claimedAt = clock();
    const claims = await claimDue(database, CLAIMED_AT_ONCE, claimedAt);
    if (claims.length === 0) return;
    while (claims.length > 0 && mayGoOn() && clock() < claimedAt + START_WITHIN_MS) yield claims.shift()!;
    if (claims.length > 0) await release(database, claims.map(unchanged));
  }
}

/** Returns when nothing is due or the relay is away. Safe to run on several copies at once. */
export async function sendDueMails(mailing: Mailing, signal?: AbortSignal): Promise<void> {
  const recordAlong = batched((outcomes: Outcome[]) => record(mailing.database, outcomes));
  let isRelayAway = false;
  const claims = dueClaims(mailing, () => !isRelayAway && !signal?.aborted);

  function onOutage(error: unknown): void {
    if (!isRelayAway) logFault('mail relay', error);
    isRelayAway = true;
  }

  async function lane(): Promise<void> {
    for await (const claim of claims) {
      // The claim of an address that cannot be served runs out, and it is tried again then.
      await serve(claim, mailing, onOutage)
        .then(recordAlong)
        .catch((error: unknown) => logFault('reminder', error));
    }
  }
  // Every lane ends first, also when claiming fails.
  await Promise.all(
    Array.from({ length: LANES }, () =>
      lane().catch((error: unknown) => logFault('send-email-reminders', error)),
    ),
  );
}
