import { HOUR_MS, MINUTE_MS } from '@waste/core/days/berlin';
import { LRUCache } from 'lru-cache';
import type { Authority } from '../catalogue/authority.ts';
import type { Request } from '../connector/address.ts';
import { indexStreets, suggestFrom, type StreetIndex } from '../matching/street-index.ts';
import type { Visitor } from './visitor.ts';

const SHORTEST_SEARCH = 3;
const MOST_NAMES = 300_000;

interface Listing {
  index: StreetIndex;
  /** The text that was searched for, if this is not the town's whole list. */
  searchedFor?: string;
}

/** Street names as they are typed. A town's list is fetched once; a search once per text. */
export class Suggestions {
  readonly #listings: LRUCache<string, Listing, [Authority, Request]>;

  constructor(visit: Visitor) {
    this.#listings = new LRUCache({
      maxSize: MOST_NAMES,
      sizeCalculation: ({ index }) => index.length + 10,
      ttl: 12 * HOUR_MS,
      ttlAutopurge: true,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: [authority, request], options }) => {
        const ending = await visit(authority, { ...request, suggesting: true });
        if (ending.status === 'failed') options.ttl = MINUTE_MS;
        if (ending.status !== 'streets') return { index: [] };
        return {
          index: indexStreets(ending.names),
          searchedFor: ending.searched ? request.street : undefined,
        };
      },
    });
  }

  async of(authority: Authority, request: Request): Promise<string[]> {
    const { municipalityId, postcode, village, choice, street = '' } = request;
    const town = JSON.stringify([authority.id, municipalityId, postcode, village, choice]);
    const listing = (key: string): Promise<Listing> =>
      this.#listings.forceFetch(key, { context: [authority, request] });
    if (street.length < SHORTEST_SEARCH && !this.#listings.has(town)) return [];
    const first = await listing(town);
    const reusable =
      first.searchedFor === undefined || first.searchedFor === street || street.length < SHORTEST_SEARCH;
    const { index } = reusable ? first : await listing(town + street.toLowerCase());
    return suggestFrom(index, street);
  }
}
