import type { ErrorBody } from '@waste/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDiskFull, isOutage } from '../database/faults.ts';
import { logFault } from '../log.ts';

/** A refusal that a route answers with. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly error: string;

  constructor(statusCode: number, error: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.error = error;
  }
}

export const notFound = (): ApiError => new ApiError(404, 'not-found', 'There is nothing at this path.');

const CODES: Record<number, string> = { 404: 'not-found', 413: 'too-large', 429: 'too-many-requests' };

function refusalFor(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500 } = error;
  if (statusCode < 500)
    return new ApiError(statusCode, CODES[statusCode] ?? 'invalid-request', error.message);
  // The URL may hold a token; the route's pattern does not.
  logFault(`${request.method} ${request.routeOptions.url}`, error);
  if (isDiskFull(error))
    return new ApiError(507, 'storage-full', "The server's disk is full. Nothing was saved.");
  if (isOutage(error))
    return new ApiError(503, 'unavailable', 'The database cannot be reached. Try again later.');
  return new ApiError(500, 'server-error', 'Something went wrong on the server.');
}

export function answerError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = error instanceof ApiError ? error : refusalFor(error, request);
  const body: ErrorBody = { error: refusal.error, message: refusal.message };
  void reply.status(refusal.statusCode).type('application/json').send(body);
}
