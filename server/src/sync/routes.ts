import { syncRequestSchema, type SyncReply, type SyncRequest } from '@waste/core/api/sync';
import type { Clock, Instant } from '@waste/core/days/berlin';
import { lockAccount } from '../accounts/lock.ts';
import { signedOut } from '../accounts/sessions.ts';
import { inAccount, type AccountTransaction } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { renderFeed } from '../feeds/store.ts';
import { ApiError } from '../http/api-error.ts';
import type { Api } from '../http/api.ts';
import { changesSince, loadHousehold } from './addresses.ts';
import { noticesSince } from './push.ts';
import { writeChanges } from './write.ts';

const BODY_LIMIT_BYTES = 4 * 1024 * 1024;

/** Null if the device has seen versions that this database has lost, as after restoring a backup. */
async function exchange(
  transaction: AccountTransaction,
  tokenHash: string,
  { cursor, outbox, language }: SyncRequest,
  now: Instant,
): Promise<SyncReply | null> {
  const account = await lockAccount(transaction);
  const session = await transaction
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow(signedOut);
  const updateSession = transaction.updateTable('sessions').where('token_hash', '=', tokenHash);
  if (cursor > (session.served_version ?? account.version)) {
    await updateSession.set({ pushed_version: 0, served_version: 0 }).execute();
    return null;
  }

  // Only a new device or a change of language counts, so that two devices do not take turns.
  const hasChosen = language !== session.language || session.served_version === null;
  if (hasChosen && language !== account.language) {
    account.language = language;
    await transaction.updateTable('accounts').set({ language }).execute();
    await renderFeed(transaction, await loadHousehold(transaction), language);
  }

  const changes = await changesSince(transaction, Math.max(cursor, session.pushed_version));
  const taken = changes.length > 0 ? [] : outbox.filter(({ sequence }) => sequence > session.acknowledged);
  const acknowledged = Math.max(session.acknowledged, ...taken.map(({ sequence }) => sequence));
  let { version } = account;
  if (taken.length > 0) {
    version = await writeChanges(
      transaction,
      account,
      taken.map(({ change }) => change),
      now,
    );
    await updateSession.set({ acknowledged, pushed_version: version }).execute();
  }
  if (hasChosen || version !== session.served_version) {
    await updateSession.set({ language, served_version: version }).execute();
  }
  const notices = cursor > 0 ? await noticesSince(transaction, cursor) : [];
  return { cursor: version, acknowledged, changes, notices };
}

export function syncRoutes(api: Api, database: Database, clock: Clock): void {
  api.post(
    '/api/sync',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: { summary: "Send a device's changes, or get those of the others", body: syncRequestSchema },
    },
    async ({ session, body }) => {
      const reply = await inAccount(database, session.accountId, (transaction) =>
        exchange(transaction, session.tokenHash, body, clock()),
      );
      if (!reply)
        throw new ApiError(409, 'server-behind', 'The server lacks changes that this device has seen.');
      return reply;
    },
  );
}
