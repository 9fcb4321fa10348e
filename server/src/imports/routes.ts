import { newImportSchema, paymentSchema, readRequestSchema, type ImportJob } from '@waste/core/api/imports';
import type { FastifyRequest } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { object, string } from 'yup';
import type { Api } from '../http/api.ts';
import { deviceOf, security } from '../purchases/device.ts';
import type { Shop } from '../purchases/routes.ts';
import { createJob, endJob, failOverdueJobs, lockJob, viewOf } from './jobs.ts';
import { payForJob } from './payment.ts';
import { startReadingQueue } from './queue.ts';
import { requestReading } from './request-reading.ts';
import type { Readers } from './run-reading.ts';
import { asDevice, type Imports, type JobRow } from './tables.ts';
import { fileRoutes, type Storage } from './uploads.ts';

const params = object({ id: string().uuid().required() });
const hourly = { rateLimit: { max: 60, timeWindow: '1 hour' } };

/** Every request may be repeated, so that a device can go on after a lost answer. */
export async function importRoutes(api: Api, jobs: PgBoss, parts: Shop & Storage & Readers): Promise<void> {
  const { database } = parts;
  const queue = await startReadingQueue(jobs, parts);
  api.addHook('preClose', queue.stop);
  await api.register(async (scope: Api) => fileRoutes(scope, parts));

  const answer = async (
    request: FastifyRequest,
    work: (imports: Imports) => Promise<JobRow>,
  ): Promise<ImportJob> => viewOf(await asDevice(database, { device: deviceOf(request) }, work));

  api.put(
    '/api/imports/:id',
    {
      schema: { summary: 'Start an import under a new id', security, params, body: newImportSchema },
      config: hourly,
    },
    (request) =>
      answer(request, (imports) =>
        createJob(imports, deviceOf(request), request.params.id, request.body.fileKind),
      ),
  );

  api.post(
    '/api/imports/:id/purchase',
    { schema: { summary: 'Pay, or use an unused purchase', security, params, body: paymentSchema } },
    async (request) =>
      viewOf(await payForJob(parts, deviceOf(request), request.params.id, request.body.priceCents)),
  );

  api.post(
    '/api/imports/:id/extract-calendar',
    {
      schema: { summary: 'Read the uploaded files', security, params, body: readRequestSchema },
      config: hourly,
    },
    async (request) => {
      const job = await requestReading(database, deviceOf(request), request.params.id, request.body);
      await queue.add(job.run_id as string);
      return viewOf(job);
    },
  );

  api.get(
    '/api/imports/:id',
    { schema: { summary: 'The state of an import, and what was read', security, params } },
    (request) =>
      answer(request, async (imports) => {
        await failOverdueJobs(imports);
        return lockJob(imports, request.params.id);
      }),
  );

  api.delete(
    '/api/imports/:id',
    { schema: { summary: 'End an import and delete its files', security, params } },
    (request) =>
      answer(request, async (imports) => {
        const job = await lockJob(imports, request.params.id);
        return job.state === 'failed' ? job : endJob(imports, job.id);
      }),
  );
}
