import { MOST_FILE_BYTES, MOST_PAGES_READ, type ImportState } from '@waste/core/api/imports';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import PQueue from 'p-queue';
import { object, string } from 'yup';
import type { Database } from '../database/database.ts';
import { ApiError, notFound } from '../http/api-error.ts';
import type { Api } from '../http/api.ts';
import { deviceOf, security } from '../purchases/device.ts';
import { ImportFailure, type CalendarReader } from './calendar-reader.ts';
import { changeJob, lockJob, viewOf } from './jobs.ts';
import { asDevice, asImporter, type Imports, type JobRow } from './tables.ts';

export interface Storage {
  database: Database;
  reader: CalendarReader;
  pageSeconds: number;
  /** For the files of all jobs together. */
  mostStoredBytes: number;
}

/** An upload is held in memory. One sender cannot take every place. */
const MOST_UPLOADS_AT_ONCE = 12;
const MOST_UPLOADS_OF_A_SENDER = 3;
/** In review, photos can be taken again or added at no cost. */
export const OPEN_FOR_FILES: ImportState[] = ['uploading', 'review'];

export const busy = (): ApiError =>
  new ApiError(503, 'busy', 'The server is reading many calendars. Try again in a few minutes.');

const fileParams = object({
  id: string().uuid().required(),
  number: string()
    .matches(/^\d{1,2}$/)
    .required(),
});

/** Refuses an upload before its body is received. */
function uploadGate(): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const senders: string[] = [];
  return async ({ clientHash }, reply) => {
    const own = senders.filter((sender) => sender === clientHash).length;
    if (senders.length >= MOST_UPLOADS_AT_ONCE || own >= MOST_UPLOADS_OF_A_SENDER) throw busy();
    if (reply.raw.closed) return;
    senders.push(clientHash);
    reply.raw.once('close', () => senders.splice(senders.indexOf(clientHash), 1));
  };
}

async function storedBytes(imports: Imports): Promise<number> {
  const { total } = await imports
    .selectFrom('import_files')
    .select(sql<number>`coalesce(sum(octet_length(bytes)), 0)`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

async function countPages({ reader, pageSeconds }: Storage, bytes: Uint8Array): Promise<number> {
  const signal = AbortSignal.timeout(pageSeconds * 1000);
  try {
    return await reader.countPages(bytes, signal);
  } catch (error) {
    if (error instanceof ImportFailure) throw new ApiError(422, error.fault, error.message);
    if (signal.aborted)
      throw new ApiError(422, 'timeout', 'Opening the file took too long. Try again later.');
    throw error;
  }
}

async function storeUpload(
  storage: Storage,
  device: string,
  id: string,
  number: number,
  bytes: Uint8Array,
): Promise<JobRow> {
  const { database, mostStoredBytes } = storage;
  const { file_kind } = await asDevice(database, { device }, (imports) =>
    lockJob(imports, id, OPEN_FOR_FILES),
  );
  if (number >= (file_kind === 'pdf' ? 1 : MOST_PAGES_READ)) {
    throw new ApiError(400, 'too-many-files', `A job takes one PDF or up to ${MOST_PAGES_READ} photos.`);
  }
  if ((await asImporter(database, {}, storedBytes)) + bytes.length > mostStoredBytes) throw busy();
  const pageCount = await countPages(storage, bytes);
  return asDevice(database, { device }, async (imports) => {
    const job = await lockJob(imports, id, OPEN_FOR_FILES);
    await imports
      .insertInto('import_files')
      .values({ job_id: id, kind: 'upload', number, bytes })
      .onConflict((conflict) =>
        conflict
          .columns(['job_id', 'kind', 'number'])
          .doUpdateSet((eb) => ({ bytes: eb.ref('excluded.bytes') })),
      )
      .execute();
    return number === 0 ? changeJob(imports, id, { page_count: pageCount }) : job;
  });
}

const findPreview = (
  imports: Imports,
  id: string,
  page: number,
): Promise<{ bytes: Uint8Array } | undefined> =>
  imports
    .selectFrom('import_files')
    .select('bytes')
    .where((eb) => eb.and({ job_id: id, kind: 'preview', number: page }))
    .executeTakeFirst();

/** Needs a Fastify scope of its own, in which every body is a file. */
export function fileRoutes(api: Api, storage: Storage): void {
  const storing = new PQueue({ concurrency: 2 });
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.put(
    '/api/imports/:id/files/:number',
    {
      schema: {
        summary: 'Upload the PDF or a photo as the body. Files count from 0',
        security,
        params: fileParams,
      },
      bodyLimit: MOST_FILE_BYTES,
      config: { rateLimit: { max: 100, timeWindow: '1 hour' } },
      onRequest: uploadGate(),
    },
    async (request) => {
      const { id, number } = request.params;
      const device = deviceOf(request);
      const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
      // A sender who hangs up frees a place at the gate, while the file still waits here.
      if (storing.size >= MOST_UPLOADS_AT_ONCE) throw busy();
      return viewOf(await storing.add(() => storeUpload(storage, device, id, Number(number), bytes)));
    },
  );

  api.get(
    '/api/imports/:id/pages/:number',
    { schema: { summary: 'A page that was read, as a JPEG', security, params: fileParams } },
    async (request, reply) => {
      const { id, number } = request.params;
      const preview = await asDevice(storage.database, { device: deviceOf(request) }, (imports) =>
        findPreview(imports, id, Number(number)),
      );
      if (!preview) throw notFound();
      return reply.type('image/jpeg').send(preview.bytes);
    },
  );
}
