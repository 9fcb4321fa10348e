import { hash } from 'node:crypto';
import { DEVICE_KEY_HEADER } from '@waste/core/api/imports';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error.ts';

/** For the OpenAPI description of a route that calls `deviceOf`. */
export const security = [{ device: [] }];

/** The owner of purchases and import jobs: the hash of a device's key, so that the database holds no usable key. */
export function deviceOf({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const key = headers[DEVICE_KEY_HEADER];
  if (typeof key !== 'string' || !/^[0-9a-f]{64}$/.test(key)) {
    throw new ApiError(400, 'invalid-request', `${DEVICE_KEY_HEADER}: send 32 random bytes in hex`);
  }
  return hash('sha256', key);
}
