import type { Category } from '@waste/core/bins/category';
import type { CalendarEvent } from '@waste/core/calendar/calendar';
import type { Day } from '@waste/core/days/day';
import type { Connector, Visit } from '../connector/connector.ts';

/**
 * `recorded`: the platform's connector passes a real recording from address to dates.
 * `documented`: built from open clients' behaviour. `none`: a link only.
 */
export type Evidence = 'recorded' | 'documented' | 'none';

interface Facts {
  /** Unique in the catalogue. Operators name it in settings. */
  id: string;
  name: string;
  /** Official district (5 digits) or municipality (8 digits) keys. */
  areas: string[];
  link: string;
  /** A public building: "Borromäusstraße 1, 51789 Lindlar". */
  sample?: string;
  /** Terms or robots rules that speak against automated use. A public server leaves such an authority off. */
  restrictions?: string;
  /** Bins that another company collects. */
  missing?: Category[];
  /** Marks such a company: its dates for these bins are added to another authority's. */
  supplies?: Category[];
}

export interface Authority extends Facts {
  platform: string;
  evidence: Evidence;
  /** The date of the newest source behind the entry. */
  asOf: Day;
  /** For a platform that bans busy callers: how many lookups an hour all its authorities may get together. */
  lookupsPerHour?: number;
  connect?: (visit: Omit<Visit<never>, 'tenant'>) => Promise<CalendarEvent[]>;
}

type Line<Tenant> = Facts & { sample: string; asOf?: Day } & (undefined extends Tenant
    ? { tenant?: Tenant }
    : { tenant: Tenant });

interface Platform<Tenant> extends Pick<Authority, 'platform' | 'asOf' | 'restrictions' | 'lookupsPerHour'> {
  evidence: Exclude<Evidence, 'none'>;
  /** Imports the connector, so that a lookup loads only the one that it needs. */
  load: () => Promise<{ connector: Connector<Tenant> }>;
}

/** A platform's authorities. What a line does not say, it takes from the platform. */
export const onPlatform = <Tenant>(
  { load, ...platform }: Platform<Tenant>,
  lines: NoInfer<Line<Tenant>>[],
): Authority[] =>
  lines.map(({ tenant, ...line }: Facts & { tenant?: unknown }) => ({
    ...platform,
    ...line,
    connect: async (visit) => (await load()).connector({ ...visit, tenant: tenant as Tenant }),
  }));
