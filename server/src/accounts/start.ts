// Puts together everything that needs an account: sign-in, sync, feeds, mails and the daily refresh.
import { setTimeout } from 'node:timers/promises';
import type { PgBoss } from 'pg-boss';
import { feedRoutes } from '../feeds/routes.ts';
import { serveFeeds } from '../feeds/serve.ts';
import type { Api } from '../http/api.ts';
import { repeatJob } from '../jobs/jobs.ts';
import { createMailer } from '../mail/mailer.ts';
import { unsubscribeRoutes } from '../mail/unsubscribe.ts';
import { sendDueMails, type Mailing } from '../mail/worker.ts';
import { refreshDueAddresses, type Refreshing } from '../refresh/refresh.ts';
import type { Settings } from '../settings.ts';
import { syncRoutes } from '../sync/routes.ts';
import { accountRoutes } from './account-routes.ts';
import { sweepCodes } from './codes.ts';
import { requireSession, sweepSessions } from './sessions.ts';
import { signInRoutes } from './sign-in-routes.ts';

const MAIL_PAUSE_MS = 5_000;

/** On every copy, unlike a queued job, so that all of them share the rush at 18:00. */
async function keepMailing(mailing: Mailing, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await sendDueMails(mailing, signal);
    await setTimeout(MAIL_PAUSE_MS, null, { signal }).catch(() => {});
  }
}

export async function startAccounts(
  api: Api,
  jobs: PgBoss,
  settings: Settings,
  parts: Refreshing,
): Promise<void> {
  const { database, clock } = parts;
  const mailer = createMailer(settings);

  signInRoutes(api, database, mailer, clock);
  serveFeeds(api, database);
  await api.register(async (forms: Api) => unsubscribeRoutes(forms, database, clock));
  await api.register(async (signedIn: Api) => {
    signedIn.addHook(
      'onRoute',
      (route) => void (route.schema = { ...route.schema, security: [{ session: [] }] }),
    );
    signedIn.addHook('onRequest', requireSession(database, clock));
    accountRoutes(signedIn, database);
    syncRoutes(signedIn, database, clock);
    feedRoutes(signedIn, database, clock);
  });

  const closing = new AbortController();
  await repeatJob(jobs, 'refresh-addresses', '* * * * *', () => refreshDueAddresses(parts, closing.signal));
  await repeatJob(jobs, 'sweep-sign-ins', '17 * * * *', async () => {
    await sweepCodes(database, clock());
    await sweepSessions(database, clock());
  });

  let mailing: Promise<void> | undefined;
  api.addHook('onListen', async () => {
    const origin = new URL(settings.PUBLIC_URL ?? api.listeningOrigin).origin;
    if (mailer) mailing = keepMailing({ ...parts, mailer, origin }, closing.signal);
  });
  api.addHook('preClose', async () => closing.abort());
  api.addHook('onClose', async () => {
    await mailing;
    mailer?.close();
  });
}
