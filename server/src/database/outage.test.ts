import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { deviceAt } from '../imports/test/device.ts';
import { scriptedReader, TODAY } from '../imports/test/scripted-reader.ts';
import { eventually } from '../test/eventually.ts';
import { createTestDatabase, TEST_DATABASE_URL } from '../test/test-database.ts';
import { startTestServer } from '../test/test-server.ts';

/** A cable to Postgres that a test can pull. */
async function cableTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const proxy = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  const plug = (port = Number(url.port)) => once(proxy.listen(port, '127.0.0.1'), 'listening');
  await plug(0);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const pull = () => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  };
  return { url: url.href, plug, pull };
}

(TEST_DATABASE_URL ? test : test.skip)(
  'the server says so while Postgres is away, and goes on when it returns',
  async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { environment, drop } = await createTestDatabase();
    const cable = await cableTo(environment.DATABASE_URL!);
    const server = await startTestServer(
      { DATABASE_URL: cable.url, WASTE_TODAY: TODAY },
      { reader: scriptedReader().reader },
    );
    const status = async (path: string) => (await fetch(server.url + path)).status;
    try {
      const job = await deviceAt(server.url).uploaded('calendar');
      const cutShort = server.database.transaction().execute(async (transaction) => {
        cable.pull();
        await sql`select 1`.execute(transaction);
      });
      await expect(cutShort).rejects.toThrow();
      expect(await job.read()).toMatchObject({ status: 503, body: { error: 'unavailable' } });
      expect([await status('/health'), await status('/api/legal')]).toEqual([503, 200]);

      await cable.plug();
      await eventually(async () => expect(await status('/health')).toBe(200));
      await job.read();
      expect((await job.settled()).state).toBe('review');
    } finally {
      await server.stop();
      cable.pull();
      await drop();
    }
  },
);
