import type { ErrorBody } from '@waste/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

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

const CODES: Record<number, string> = { 404: 'not-found', 413: 'too-large', 429: 'too-many-requests' };

export function answerError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorBody {
  const status = error.statusCode ?? 500;
  void reply.status(status);
  if (error instanceof ApiError) return { error: error.error, message: error.message };
  if (status < 500) return { error: CODES[status] ?? 'invalid-request', message: error.message };
  // A message or URL may hold an address or a token; the route's pattern and the stack frames do not.
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
  console.error(
    [`${request.method} ${request.routeOptions.url}: ${error.name} ${error.code ?? ''}`, ...frames].join(
      '\n',
    ),
  );
  return { error: 'server-error', message: 'Something went wrong on the server.' };
}
