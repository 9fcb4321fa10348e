import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyTypeProvider } from 'fastify';
import { ValidationError, type InferType, type ISchema, type Schema } from 'yup';
import { answerError } from './api-error.ts';

interface YupTypes extends FastifyTypeProvider {
  validator: this['schema'] extends ISchema<unknown> ? InferType<this['schema']> : unknown;
}

/** Fastify, where a route's `schema` holds yup schemas and types its request. */
export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, YupTypes>;

const BODY_LIMIT_BYTES = 64 * 1024;

/** Requests are not logged: their addresses and bodies are the resident's. */
export function createApi(): Api {
  const api = Fastify({ bodyLimit: BODY_LIMIT_BYTES }).withTypeProvider<YupTypes>();
  api.setValidatorCompiler<Schema>(({ schema }) => (data: unknown) => {
    try {
      return { value: schema.validateSync(data, { strict: true }) };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      // yup's own message for a wrong type repeats the whole value.
      const cause = error.type === 'typeError' ? 'wrong type' : error.message;
      return { error: new Error(`${error.path || 'request'}: ${cause}`) };
    }
  });
  api.setErrorHandler(answerError);
  return api;
}
