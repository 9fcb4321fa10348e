import type { AddressQuery, LookupResult, Place } from '@waste/core/api/lookup';
import type { Catalogue } from '../catalogue/catalogue.ts';
import type { ClientOptions } from '../http/client.ts';
import { municipalitiesOf } from '../places/places.ts';
import { AnswerCache } from './answer-cache.ts';
import { locate } from './locate.ts';
import { resolve, responsibleFor, sourcesOf, type Means } from './resolve.ts';
import { Suggestions } from './suggestions.ts';
import { createVisitor } from './visitor.ts';

/** From an address to its dates. One instance serves a whole process, so that its caches and limits hold. */
export class Lookups {
  readonly #means: Means;
  readonly #answers: AnswerCache;
  readonly #suggestions: Suggestions;

  constructor(catalogue: Catalogue, options: ClientOptions) {
    this.#means = { catalogue, visit: createVisitor(options), clock: options.clock };
    this.#answers = new AnswerCache(options.clock);
    this.#suggestions = new Suggestions(this.#means.visit);
  }

  places(postcode: string): Place[] {
    const { catalogue } = this.#means;
    return municipalitiesOf(postcode).map(({ id, name, state }) => ({
      municipalityId: id,
      name,
      state,
      supported: sourcesOf(catalogue, id).length > 0,
      authority: responsibleFor(catalogue, id),
    }));
  }

  /** A provider's failure is a result, never an exception. The result is shared: do not change it. */
  async resolve(query: AddressQuery): Promise<LookupResult> {
    const { postcode, place = '', street = '', number = '', choice = '' } = query;
    const key = JSON.stringify([postcode, place, street, number, choice]);
    return this.#answers.answer(key, async () => {
      const located = locate(query);
      return 'status' in located ? located : resolve(located, this.#means);
    });
  }

  async suggestStreets(query: AddressQuery): Promise<string[]> {
    const located = locate(query);
    if ('status' in located || !located.request.street) return [];
    for (const source of sourcesOf(this.#means.catalogue, located.municipality.id)) {
      const streets = await this.#suggestions.of(source, located.request);
      if (streets.length > 0) return streets;
    }
    return [];
  }
}
