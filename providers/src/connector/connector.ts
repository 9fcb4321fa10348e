import type { CalendarEvent } from '@waste/core/calendar/calendar';
import type { Day } from '@waste/core/days/day';
import type { Session } from '../http/session.ts';
import type { TypedAddress } from './address.ts';
import type { Picker } from './picker.ts';

/** Everything a connector works with during one lookup. */
export interface Visit<Tenant> {
  tenant: Tenant;
  address: TypedAddress;
  http: Session;
  pick: Picker;
  today: Day;
}

/**
 * Walks a platform from an address to its dates. `pick` and `address` end the walk by throwing
 * when the resident has to be asked, and the next lookup walks again with the answer.
 */
export type Connector<Tenant = undefined> = (visit: Visit<Tenant>) => Promise<CalendarEvent[]>;
