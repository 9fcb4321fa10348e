import { buildServer } from '../server.ts';
import type { Settings } from '../settings.ts';
import type { Outcome } from './output.ts';

export async function serve(settings: Settings): Promise<Outcome> {
  const { api: server } = await buildServer(settings);
  const url = await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(async (error: unknown) => {
      await server.close();
      throw error;
    });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
  return {
    json: { url },
    text: () => `Waste Collection Calendar is running at ${settings.PUBLIC_URL ?? url}`,
  };
}
