import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../server.ts';
import { readSettings } from '../settings.ts';

/** The real server on a free port, with data of its own. Provider requests go nowhere unless a test says where. */
export async function startTestServer(environment = {}, parts = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'waste-test-'));
  const settings = readSettings({
    WASTE_DATA_DIR: dataDir,
    WASTE_UPSTREAM: 'http://127.0.0.1:9',
    ...environment,
  });
  const api = await buildServer(settings, parts);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  const stop = async () => {
    await api.close();
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { api, url, settings, stop };
}
