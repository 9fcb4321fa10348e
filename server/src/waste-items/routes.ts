import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { WasteItems } from '@waste/core/api/waste-items';
import { CATALOGUE } from '@waste/core/sorting/catalogue/all';
import type { Database } from '../database/database.ts';
import type { Api } from '../http/api.ts';
import { applyCorrections, readCorrections, type Correction } from './corrections.ts';

interface Download {
  etag: string;
  plain: string;
  gzipped: Buffer;
}

function downloadOf(corrections: Correction[]): Download {
  const items = applyCorrections(CATALOGUE, corrections);
  const version = createHash('sha256').update(JSON.stringify(items)).digest('hex').slice(0, 16);
  const plain = JSON.stringify({ version, items } satisfies WasteItems);
  return { etag: `"${version}"`, plain, gzipped: gzipSync(plain) };
}

/** Only the whole catalogue can be had, so the server never learns what anyone searched. */
export function wasteItemRoutes(api: Api, database: Database): void {
  let latest: { from: string; download: Download } | undefined;

  api.get(
    '/api/waste-items',
    { schema: { summary: 'The whole waste A–Z, with its version as ETag' } },
    async ({ headers }, reply) => {
      const corrections = await readCorrections(database);
      const from = JSON.stringify(corrections);
      if (latest?.from !== from) latest = { from, download: downloadOf(corrections) };
      const { etag, plain, gzipped } = latest.download;

      reply.headers({ etag: `W/${etag}`, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      return headers['accept-encoding']?.includes('gzip')
        ? reply.header('content-encoding', 'gzip').send(gzipped)
        : reply.send(plain);
    },
  );
}
