// The one place where the server's parts are chosen and put together.
import type { Clock } from '@waste/core/days/berlin';
import { createApi, type Api } from './http/api.ts';
import { clockOf, type Settings } from './settings.ts';
import { webRoutes } from './web/routes.ts';

/** What can be swapped for another implementation. */
export interface Parts {
  clock: Clock;
}

/** Closing the result closes everything that was opened for it. */
export async function buildServer(settings: Settings, parts: Partial<Parts> = {}): Promise<Api> {
  const { clock = clockOf(settings) } = parts;
  const api = createApi();

  api.get('/health', () => ({ status: 'ok', time: clock() }));
  await webRoutes(api, settings);
  return api;
}
