import { randomBytes } from 'node:crypto';
import { MOST_FILE_BYTES } from '@waste/core/api/imports';
import { eventually } from '../test/eventually.ts';
import { startTestServer } from '../test/test-server.ts';
import { deviceAt } from './test/device.ts';
import { scriptedReader, TODAY } from './test/scripted-reader.ts';
import { filesOf } from './test/stored.ts';

const { reader, held, release } = scriptedReader();
const server = await startTestServer({ WASTE_TODAY: TODAY, WASTE_UPLOADS_MB: '20' }, { reader });
afterAll(server.stop);

test('a refused file names its cause, is not stored, and leaves the job open for another', async () => {
  const job = deviceAt(server.url).job();
  await job.create('pdf');
  await job.pay();
  expect(await job.upload('locked')).toEqual({
    status: 422,
    body: { error: 'encrypted', message: 'The PDF needs a password.' },
  });
  expect((await job.upload('a second PDF', 1)).body.error).toBe('too-many-files');
  expect(await filesOf(server.database, job.id)).toEqual([]);
  expect((await job.upload('calendar')).status).toBe(200);
});

test('a job takes ten photos and no more', async () => {
  const job = await deviceAt(server.url).uploaded('calendar');
  expect((await job.upload('tenth', 9)).status).toBe(200);
  expect((await job.upload('eleventh', 10)).body.error).toBe('too-many-files');
});

test('a file may have 15 MB, and all files together what the operator allows', async () => {
  const device = deviceAt(server.url);
  const job = await device.uploaded('calendar');
  const oversized = await server.api.inject({
    method: 'PUT',
    url: `/api/imports/${job.id}/files/0`,
    headers: { 'x-device-key': device.key, 'content-type': 'image/jpeg' },
    payload: Buffer.alloc(MOST_FILE_BYTES + 1),
  });
  expect(oversized.json().error).toBe('too-large');
  expect((await job.upload(Buffer.alloc(MOST_FILE_BYTES))).status).toBe(200);
  expect((await job.upload(Buffer.alloc(MOST_FILE_BYTES), 1)).body.error).toBe('busy');
  await job.end();
});

test('in a burst, each upload is stored or told to wait, and the server still answers', async () => {
  const jobs = await Promise.all(Array.from({ length: 30 }, () => deviceAt(server.url).uploaded('calendar')));
  const photo = randomBytes(300_000);
  const [health, ...answers] = await Promise.all([
    fetch(`${server.url}/health`),
    ...jobs.map((job) => job.upload(photo)),
  ]);
  expect(health.status).toBe(200);
  expect(new Set(answers.map(({ body }) => body.error ?? body.state))).toEqual(
    new Set(['uploading', 'busy']),
  );
  for (const job of jobs) expect((await job.upload('calendar')).status).toBe(200);
});

test('a full queue refuses more, and the refused job can try again', async () => {
  const waiting = [await deviceAt(server.url).reading('held')];
  await eventually(() => expect(held).toHaveLength(1));
  while (waiting.length < 30) waiting.push(await deviceAt(server.url).reading('calendar'));
  const late = await deviceAt(server.url).uploaded('calendar');
  expect(await late.read()).toMatchObject({ status: 503, body: { error: 'busy' } });

  release();
  for (const job of waiting) expect((await job.settled()).state).toBe('review');
  await late.read();
  expect((await late.settled()).state).toBe('review');
});
