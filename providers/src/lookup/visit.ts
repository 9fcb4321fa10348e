import { calendarFromEvents, type Calendar, type CalendarEvent } from '@waste/core/calendar/calendar';
import { addDays, isDay, type Day } from '@waste/core/days/day';
import type { Authority } from '../catalogue/authority.ts';
import { TypedAddress, type Request } from '../connector/address.ts';
import { Picker } from '../connector/picker.ts';
import { Stop, StreetsListed, Unavailable } from '../connector/stops.ts';
import type { HttpClient } from '../http/client.ts';
import { Session } from '../http/session.ts';

const PAST_DAYS_KEPT = 31;
const MOST_EVENTS = 5000;

/** How a connector's run ended. */
export type Ending =
  | { status: 'dates'; calendar: Calendar; picked: string[] }
  | { status: 'streets'; names: string[]; searched: boolean }
  | { status: 'failed'; reason: string }
  | Stop['result'];

/** Some providers paint every bin grey. A colour that two kinds of waste share says nothing. */
function withTellingColours(events: CalendarEvent[]): CalendarEvent[] {
  const byColour = Map.groupBy(events, ({ colour }) => colour);
  return [...byColour.values()].flatMap((group) =>
    new Set(group.map(({ category }) => category)).size === 1
      ? group
      : group.map((event) => ({ ...event, colour: undefined })),
  );
}

function calendarOf(events: CalendarEvent[], today: Day): Calendar {
  if (!events.every(({ date }) => isDay(date))) throw new Unavailable('the reply holds an invalid date');
  const oldest = addDays(today, -PAST_DAYS_KEPT);
  const recent = events.filter(({ date }) => date >= oldest);
  if (!recent.some(({ date }) => date >= today)) throw new Unavailable('the reply holds no coming date');
  if (recent.length > MOST_EVENTS) throw new Unavailable('the reply holds too many dates for one address');
  return calendarFromEvents(withTellingColours(recent));
}

/** Runs an authority's connector once. It never throws. */
export async function visit(
  authority: Authority,
  request: Request,
  client: HttpClient,
  today: Day,
): Promise<Ending> {
  const address = new TypedAddress(request);
  const pick = new Picker(request, address);
  const http = new Session(client);
  try {
    const events = (await authority.connect?.({ address, pick, http, today })) ?? [];
    return { status: 'dates', calendar: calendarOf(events, today), picked: pick.picked };
  } catch (error) {
    if (error instanceof Stop && request.suggesting && address.searched)
      return { status: 'streets', names: [], searched: true };
    if (error instanceof Stop) return error.result;
    if (error instanceof StreetsListed)
      return { status: 'streets', names: error.names, searched: address.searched };
    http.forgetKeptReplies();
    return {
      status: 'failed',
      reason: error instanceof Unavailable ? error.message : `unexpected reply (${error})`,
    };
  }
}
