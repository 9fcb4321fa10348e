import { HOUR_MS, type Instant } from '@waste/core/days/berlin';
import { DAY_MS } from '@waste/core/days/day';

/** Each address has its own time of day, from its random id, so that providers see no rush. */
export function nextRefresh(addressId: string, now: Instant): Instant {
  const slot = Number.parseInt(addressId.slice(0, 8), 16) % DAY_MS;
  const earliest = now + HOUR_MS;
  return earliest + ((slot - (earliest % DAY_MS) + DAY_MS) % DAY_MS);
}
