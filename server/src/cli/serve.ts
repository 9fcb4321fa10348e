import { buildServer } from '../server.ts';
import type { Settings } from '../settings.ts';
import type { Outcome } from './output.ts';

/** How long a shutdown waits for open requests. */
const GRACE_MS = 10_000;

export async function serve(settings: Settings): Promise<Outcome> {
  const { api } = await buildServer(settings);
  const url = await api.listen({ host: settings.HOST, port: settings.PORT }).catch(async (error: unknown) => {
    await api.close();
    throw error;
  });
  const shutDown = (): void => {
    setTimeout(() => api.server.closeAllConnections(), GRACE_MS).unref();
    void api.close();
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  return {
    json: { url },
    text: () => `Waste Collection Calendar is running at ${settings.PUBLIC_URL ?? url}`,
  };
}
