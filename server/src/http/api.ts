import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyTypeProvider } from 'fastify';
import type { InferType, ISchema, Schema } from 'yup';
import type { Settings } from '../settings.ts';
import { answerError, notFound } from './api-error.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { validate } from './validate.ts';

interface YupTypes extends FastifyTypeProvider {
  validator: this['schema'] extends ISchema<unknown> ? InferType<this['schema']> : unknown;
}

/** Fastify, where a route's `schema` holds yup schemas and types its request. */
export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, YupTypes>;

const BODY_LIMIT_BYTES = 64 * 1024;
/** Enough for the largest upload on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 300_000;

/** Requests are not logged: their addresses and bodies are the resident's. */
export function createApi(settings: Partial<Settings> = {}): Api {
  const api = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.WASTE_TRUST_PROXY ?? false,
    frameworkErrors: answerError,
  }).withTypeProvider<YupTypes>();
  api.setValidatorCompiler<Schema>(
    ({ schema }) =>
      (data: unknown) =>
        validate(schema, data),
  );
  api.setErrorHandler(answerError);
  api.setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));
  addSecurityHeaders(api, settings.PUBLIC_URL);
  return api;
}
