import { berlinDay, HOUR_MS, type Clock, type Instant } from '@waste/core/days/berlin';
import type { Authority } from '../catalogue/authority.ts';
import type { Request } from '../connector/address.ts';
import { HttpClient, type ClientOptions } from '../http/client.ts';
import { visit, type Ending } from './visit.ts';

export type Visitor = (authority: Authority, request: Request) => Promise<Ending>;

/** Visits authorities through one shared client, within the hourly budget of platforms that have one. */
export function createVisitor(options: ClientOptions): Visitor {
  const clock: Clock = options.clock;
  const client = new HttpClient(options);
  const visitsByPlatform = new Map<string, Instant[]>();

  return async (authority, request) => {
    const { platform, lookupsPerHour } = authority;
    if (lookupsPerHour) {
      const recent = (visitsByPlatform.get(platform) ?? []).filter((at) => at > clock() - HOUR_MS);
      // Suggestions may use only half, so that typing cannot use up what lookups need.
      if (recent.length >= lookupsPerHour / (request.suggesting ? 2 : 1)) {
        return {
          status: 'failed',
          reason: `${platform} has had its ${lookupsPerHour} lookups for this hour`,
        };
      }
      visitsByPlatform.set(platform, [...recent, clock()]);
    }
    return visit(authority, request, client, berlinDay(clock()));
  };
}
