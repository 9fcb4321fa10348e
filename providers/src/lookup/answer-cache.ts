import type { LookupResult } from '@waste/core/api/lookup';
import { HOUR_MS, MINUTE_MS, type Clock, type Instant } from '@waste/core/days/berlin';
import { LRUCache } from 'lru-cache';

/** After this an address is gone from memory, even as the last good answer. */
const KEPT_MS = 24 * HOUR_MS;
/** Counted in dates and choices, at roughly 200 bytes each. */
const MOST_ROWS = 250_000;

const freshFor = ({ status }: LookupResult): number =>
  status === 'found' ? 6 * HOUR_MS : status === 'unavailable' ? 15_000 : 15 * MINUTE_MS;

const rowsOf = (result: LookupResult): number =>
  10 +
  (result.status === 'found'
    ? result.collections.length
    : result.status === 'choose'
      ? result.choices.length
      : 0);

/** Remembers answers, merges identical lookups under way, and falls back on the last good answer. */
export class AnswerCache {
  readonly #clock: Clock;
  readonly #underWay = new Map<string, Promise<LookupResult>>();
  readonly #answers = new LRUCache<string, { result: LookupResult; freshUntil: Instant }>({
    maxSize: MOST_ROWS,
    sizeCalculation: ({ result }) => rowsOf(result),
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  answer(key: string, lookUp: () => Promise<LookupResult>): LookupResult | Promise<LookupResult> {
    const known = this.#answers.get(key);
    if (known && this.#clock() < known.freshUntil) return known.result;
    const pending =
      this.#underWay.get(key) ?? this.#renew(key, lookUp).finally(() => this.#underWay.delete(key));
    this.#underWay.set(key, pending);
    return pending;
  }

  async #renew(key: string, lookUp: () => Promise<LookupResult>): Promise<LookupResult> {
    const latest = await lookUp();
    const now = this.#clock();
    const last = this.#answers.get(key)?.result;
    const fallBack =
      latest.status === 'unavailable' && last?.status === 'found' && now - last.fetchedAt < KEPT_MS;
    const result = fallBack ? last : latest;
    this.#answers.set(key, { result, freshUntil: now + freshFor(latest) }, { noUpdateTTL: fallBack });
    return result;
  }
}
