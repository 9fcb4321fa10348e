import type { AddressQuery } from '@waste/core/api/lookup';
import { clockMovedTo } from '@waste/core/days/berlin';
import type { Authority } from '../catalogue/authority.ts';
import { Catalogue } from '../catalogue/catalogue.ts';
import { Lookups } from '../lookup/lookups.ts';
import { startFakeProvider, type FakeRequest, type Serve } from './fake-provider.ts';

export const TODAY = '2026-06-10';
export const DATES = ['2026-06-12', '2026-06-26', '2026-07-10'];

export interface Scenario {
  authorities: Authority[];
  address: AddressQuery;
  /** The labels to choose, in order, when the lookup asks. */
  choose?: string[];
  /** The fake provider. It gives `dates` to `address`, in whatever bins it likes. */
  serve: (request: FakeRequest, dates: string[]) => unknown;
  today?: string;
  dates?: string[];
}

export async function withLookups<T>(
  { authorities, today = TODAY }: Pick<Scenario, 'authorities' | 'today'>,
  serve: Serve,
  use: (lookups: Lookups, requests: FakeRequest[]) => Promise<T>,
) {
  const fake = await startFakeProvider(serve);
  const clock = clockMovedTo(today, Date.now);
  try {
    return await use(new Lookups(new Catalogue(authorities), { clock, upstream: fake.url }), fake.requests);
  } finally {
    fake.stop();
  }
}

/** Looks the scenario's address up, changed by `address`, through real HTTP. `days` is the distinct dates found. */
export const lookUp = (scenario: Scenario, address: Partial<AddressQuery> = {}) =>
  withLookups(
    scenario,
    (request) => scenario.serve(request, scenario.dates ?? DATES),
    async (lookups, requests) => {
      const query = { ...scenario.address, ...address };
      let result = await lookups.resolve(query);
      for (const label of scenario.choose ?? []) {
        const choice = result.status === 'choose' && result.choices.find((one) => one.label === label);
        if (choice) result = await lookups.resolve({ ...query, choice: choice.id });
      }
      const days = result.status === 'found' ? [...new Set(result.collections.map(({ date }) => date))] : [];
      const labels = result.status === 'choose' ? result.choices.map(({ label }) => label) : [];
      return { ...result, days, labels, requests };
    },
  );

export const suggest = (scenario: Scenario, street: string) =>
  withLookups(
    scenario,
    (request) => scenario.serve(request, DATES),
    (lookups) => lookups.suggestStreets({ ...scenario.address, street, number: undefined }),
  );
