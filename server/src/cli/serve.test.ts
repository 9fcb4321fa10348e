import { deviceAt } from '../imports/test/device.ts';
import { spawnServer } from '../test/server-process.ts';
import { createTestDatabase } from '../test/test-database.ts';

test('the embedded database refuses a second server, and keeps its data through kill -9', async () => {
  const { environment, drop } = await createTestDatabase('');
  let server = await spawnServer(environment);
  try {
    await expect(spawnServer(environment)).rejects.toThrow('Another server is using');
    const device = deviceAt(server.url);
    const job = device.job();
    await job.create();
    await job.pay();
    await server.stop('SIGKILL');

    server = await spawnServer(environment);
    expect((await deviceAt(server.url, device.key).offer()).unused).toHaveLength(1);
    expect(await server.stop()).toBe(0);
  } finally {
    await server.stop('SIGKILL');
    await drop();
  }
}, 120_000);

test('a database that is not there ends the start with the cause, and without the password', async () => {
  const failure = await spawnServer({ DATABASE_URL: 'postgres://waste:hunter2@127.0.0.1:9/waste' }).catch(
    String,
  );
  expect(failure).toContain('DATABASE_URL');
  expect(failure).not.toContain('hunter2');
});
