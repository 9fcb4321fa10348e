import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { DEVICE_KEY_HEADER } from '@waste/core/api/imports';
import { isSchema, type AnySchema } from 'yup';
import manifest from '../../package.json' with { type: 'json' };
import type { Api } from './api.ts';

/** Describes every route added after it, from the yup schemas that check its requests. */
export async function openApiRoute(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Waste Collection Calendar', version: manifest.version },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer' },
          device: { type: 'apiKey', in: 'header', name: DEVICE_KEY_HEADER },
        },
      },
    },
    transform: ({ schema = {}, url }) => {
      const parts = Object.entries(schema).map(([name, part]) => [
        name,
        isSchema(part) ? convertSchema(part as AnySchema) : part,
      ]);
      return { schema: Object.fromEntries(parts), url };
    },
  });
  api.get('/api/openapi.json', { schema: { summary: 'This description of the API' } }, () => api.swagger());
}
