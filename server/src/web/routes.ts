import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '../http/api-error.ts';
import type { Api } from '../http/api.ts';
import type { Settings } from '../settings.ts';

const SERVER_PATHS = /^\/(api|feed|_expo|assets)\//;
const HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build, and its page for every path that the app routes itself. */
export async function webRoutes(api: Api, { WASTE_WEB_DIR: root, WASTE_TODAY }: Settings): Promise<void> {
  if (!root || !existsSync(join(root, 'index.html'))) return;
  const movedDate = WASTE_TODAY ? `<meta name="waste-today" content="${WASTE_TODAY}">` : '';
  const page = readFileSync(join(root, 'index.html'), 'utf8').replace('</head>', `${movedDate}</head>`);

  await api.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    globIgnore: ['index.html', '**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  api.get('/*', (request, reply) => {
    if (SERVER_PATHS.test(request.url)) throw notFound();
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
  });
}
