import { hash } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { Database } from '../database/database.ts';
import { logFault } from '../log.ts';
import type { Settings } from '../settings.ts';
import type { Api } from './api.ts';
import { todaysHashKey } from './hash-key.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Stands for the sender's IP address (for IPv6, its /64 network). The same on all copies, for one day. */
    readonly clientHash: string;
  }
}

const REQUESTS_PER_MINUTE = 600;
const KEY_CHECK_MS = 300_000;

/** Each copy counts in its own memory. A route can set its own `config.rateLimit`. */
export async function limitRates(api: Api, database: Database, settings: Settings): Promise<void> {
  let key = await todaysHashKey(database);
  const keyCheck = setInterval(() => {
    todaysHashKey(database).then(
      (current) => (key = current),
      (error: unknown) => logFault('hash key', error),
    );
  }, KEY_CHECK_MS).unref();
  api.addHook('onClose', async () => clearInterval(keyCheck));
  api.decorateRequest('clientHash', {
    getter(): string {
      // A socket that has closed has no address.
      return hash('sha256', key + normalizeIP(this.ip ?? ''), 'base64url');
    },
  });

  if (settings.WASTE_RATE_LIMITS === 'off') return;
  await api.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.clientHash,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
