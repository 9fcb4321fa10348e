import {
  addressQuerySchema,
  placesQuerySchema,
  type LookupResult,
  type Places,
  type StreetSuggestions,
} from '@waste/core/api/lookup';
import type { Lookups } from '@waste/providers/lookup/lookups';
import type { Api } from '../http/api.ts';

/** Each may cost a provider several requests, and one sender must not use up what all share. */
const LOOKUPS_PER_SENDER = { max: 60, timeWindow: 60_000 };

/** Addresses travel in POST bodies, which keeps them out of a proxy's access log. */
export function lookupRoutes(api: Api, lookups: Lookups): void {
  // A cached answer is the same object each time, so it is serialised once.
  const bodies = new WeakMap<LookupResult, Buffer>();

  api.post(
    '/api/places',
    { schema: { summary: "A postcode's municipalities", body: placesQuerySchema } },
    ({ body }): Places => ({ places: lookups.places(body.postcode) }),
  );

  api.post(
    '/api/suggest-streets',
    { schema: { summary: 'Streets that fit what has been typed', body: addressQuerySchema } },
    async ({ body }): Promise<StreetSuggestions> => ({ streets: await lookups.suggestStreets(body) }),
  );

  api.post(
    '/api/resolve-address',
    {
      config: { rateLimit: LOOKUPS_PER_SENDER },
      schema: { summary: "An address's collection dates, or the next question", body: addressQuerySchema },
    },
    async ({ body }, reply) => {
      const result = await lookups.resolve(body);
      if (!bodies.has(result)) bodies.set(result, Buffer.from(JSON.stringify(result)));
      return reply.type('application/json; charset=utf-8').send(bodies.get(result));
    },
  );
}
