import { buildServer, type Parts } from '../server.ts';
import { readSettings } from '../settings.ts';
import { createTestDatabase } from './test-database.ts';

/**
 * The real server on a free port. Provider requests go nowhere unless a test says where. It has a database of its
 * own, unless `environment` names one, as for a restart or a second copy.
 */
export async function startTestServer(environment: NodeJS.ProcessEnv = {}, parts: Partial<Parts> = {}) {
  const own = environment.DATABASE_URL || environment.WASTE_DATA_DIR ? undefined : await createTestDatabase();
  const settings = readSettings({
    WASTE_UPSTREAM: 'http://127.0.0.1:9',
    WASTE_RATE_LIMITS: 'off',
    ...environment,
    ...own?.environment,
  });
  const { api, database, jobs } = await buildServer(settings, parts);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  const stop = async () => {
    await api.close();
    await own?.drop();
  };
  return { api, database, jobs, url, settings, stop };
}
