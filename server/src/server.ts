// The one place where the server's parts are chosen and put together.
import type { Clock } from '@waste/core/days/berlin';
import { startAccounts } from './accounts/start.ts';
import { openDatabase, type OpenDatabase } from './database/open.ts';
import { createApi, type Api } from './http/api.ts';
import { healthRoute } from './http/health.ts';
import { openApiRoute } from './http/openapi.ts';
import { limitRates } from './http/rate-limit.ts';
import type { CalendarReader } from './imports/calendar-reader.ts';
import { localReader } from './imports/local-reader.ts';
import { importRoutes } from './imports/routes.ts';
import { openLookups } from './lookup/open-lookups.ts';
import { lookupRoutes } from './lookup/routes.ts';
import { migrations } from './migrations.ts';
import { localGateway, type PurchaseGateway } from './purchases/gateway.ts';
import { purchaseRoutes } from './purchases/routes.ts';
import { clockOf, type Settings } from './settings.ts';
import { queuedPushSender, type PushSender } from './sync/push.ts';
import { wasteItemRoutes } from './waste-items/routes.ts';
import { legalRoute } from './web/legal.ts';
import { webRoutes } from './web/routes.ts';

/** What can be swapped for another implementation. */
export interface Parts {
  clock: Clock;
  reader: CalendarReader;
  gateway: PurchaseGateway;
  pushSender: PushSender;
}

export interface Server extends Omit<OpenDatabase, 'close'> {
  /** Closing it closes everything that was opened for it. */
  api: Api;
}

async function addFeatures(
  { api, database, jobs }: Server,
  settings: Settings,
  parts: Partial<Parts>,
): Promise<void> {
  const {
    clock = clockOf(settings),
    reader = localReader(),
    gateway = localGateway,
    pushSender = queuedPushSender(database),
  } = parts;

  // The web app's files come first, which leaves them without a rate limit.
  await webRoutes(api, settings);
  await limitRates(api, database, settings);
  await openApiRoute(api);
  healthRoute(api, database);
  legalRoute(api, settings);
  wasteItemRoutes(api, database);

  const lookups = await openLookups(settings, clock, 'server');
  lookupRoutes(api, lookups);

  const shop = { database, gateway, priceCents: settings.WASTE_PRICE_CENTS };
  purchaseRoutes(api, shop);
  await importRoutes(api, jobs, {
    ...shop,
    reader,
    clock,
    pageSeconds: settings.WASTE_PAGE_SECONDS,
    mostStoredBytes: settings.WASTE_UPLOADS_MB * 1024 * 1024,
  });

  await startAccounts(api, jobs, settings, {
    database,
    clock,
    pushSender,
    lookup: (query) => lookups.resolve(query),
  });
}

export async function buildServer(settings: Settings, parts: Partial<Parts> = {}): Promise<Server> {
  const api = createApi(settings);
  const { database, jobs, close } = await openDatabase(settings, migrations);
  api.addHook('onClose', close);
  const server = { api, database, jobs };
  try {
    await addFeatures(server, settings, parts);
  } catch (error) {
    await close();
    throw error;
  }
  return server;
}
