import * as fs from 'node:fs';
import { jest } from '@jest/globals';
import { deviceAt } from '../imports/test/device.ts';
import { eventually } from '../test/eventually.ts';

let freeMegabytes = 1000;
jest.unstable_mockModule('node:fs', () => ({
  ...fs,
  statfsSync: () => ({ bavail: freeMegabytes, bsize: 1024 * 1024 }),
}));
const { createTestDatabase } = await import('../test/test-database.ts');
const { startTestServer } = await import('../test/test-server.ts');

test('on a nearly full disk the embedded database refuses writes, still reads, and recovers by itself', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { environment, drop } = await createTestDatabase('');
  const server = await startTestServer(environment);
  try {
    const device = deviceAt(server.url);
    const job = device.job();
    await job.create();
    await job.pay();

    freeMegabytes = 20;
    await eventually(async () =>
      expect(await device.job().create()).toMatchObject({ status: 507, body: { error: 'storage-full' } }),
    );
    expect((await device.offer()).unused).toHaveLength(1);

    freeMegabytes = 1000;
    await eventually(async () => expect((await job.get()).body.state).toBe('uploading'));
  } finally {
    await server.stop();
    await drop();
  }
});
