import type {
  Address,
  Change,
  LinkSource,
  Notice,
  Source,
  SourceBin,
  SourcePickup,
} from '../address/records.ts';
import type { AddressQuery, Found } from '../api/lookup.ts';
import { collectionKey, type Calendar } from '../calendar/calendar.ts';
import { berlinDay, HOUR_MS, type Instant } from '../days/berlin.ts';
import {
  addDays,
  daysBetween,
  firstDayOf,
  isWithin,
  monthOf,
  yearOf,
  type Day,
  type DayRange,
} from '../days/day.ts';
import { recogniseBins } from './recognise-bins.ts';
import { rangeOf, replacePickups, type Replacement } from './replace-pickups.ts';

const REFRESH_AFTER_MS = 24 * HOUR_MS;
const KEPT_PAST_DAYS = 366;
const LONGEST_MOVE_DAYS = 6;

interface Refreshed {
  bin: SourceBin;
  notices: Notice[];
}

/** After a day, and at once when no date is left, as on the first days of January. */
export function isRefreshDue({ bins, updatedAt }: Source, now: Instant): boolean {
  return Math.abs(now - updatedAt) >= REFRESH_AFTER_MS || rangeOf(bins).until < berlinDay(now);
}

function noticesOf(old: SourceBin, { added, removed }: Replacement): Notice[] {
  const binKey = old.key;
  const unexplained = new Set(added);
  const gone = removed.map(({ date }): Notice => {
    const distance = (other: SourcePickup): number =>
      other.shiftedFrom === date ? 0 : Math.abs(daysBetween(date, other.date));
    const [nearest] = [...unexplained].sort((a, b) => distance(a) - distance(b));
    if (!nearest || distance(nearest) > LONGEST_MOVE_DAYS) return { kind: 'cancelled', binKey, date };
    unexplained.delete(nearest);
    // The same day at another stop or time.
    return nearest.date === date
      ? { kind: 'added', binKey, date }
      : { kind: 'moved', binKey, date, to: nearest.date };
  });
  // Dates past the earlier end are the calendar going on, not news.
  const extra = [...unexplained].filter(({ date }) => date < rangeOf([old]).until);
  return [...gone, ...extra.map(({ date }): Notice => ({ kind: 'added', binKey, date }))];
}

function refreshBin(old: SourceBin, fresh: SourceBin | undefined, reply: DayRange, today: Day): Refreshed {
  const isPast = ({ date }: SourcePickup): boolean => date < today;
  const listed = fresh?.pickups ?? [];
  // Providers answer by whole years or months, so a reply that starts on the 14th also speaks for the 12th.
  // One that starts after today may just have left today out.
  const range = { from: firstDayOf(monthOf(reply.from)), until: reply.until };
  const inRange = (day: Day): boolean => isWithin(day, range) && (day > today || reply.from <= today);
  const years = new Set(listed.map(({ date }) => yearOf(date)));
  const replaced = replacePickups(
    old.pickups.filter((pickup) => !isPast(pickup)),
    listed.filter((pickup) => !isPast(pickup)),
    (day) => inRange(day) && years.has(yearOf(day)),
  );

  const isUnconfirmed = (pickup: SourcePickup): boolean =>
    !listed.includes(pickup) && (!fresh || inRange(pickup.date));
  const firstInDoubt = replaced.pickups.find((pickup) => isUnconfirmed(pickup) && !pickup.unconfirmed);
  const past = old.pickups.filter(
    (pickup) => isPast(pickup) && pickup.date >= addDays(today, -KEPT_PAST_DAYS),
  );
  const coming = replaced.pickups.map((pickup) =>
    isUnconfirmed(pickup) ? { ...pickup, unconfirmed: true } : pickup,
  );
  return {
    bin: { ...(fresh ?? old), pickups: [...past, ...coming] },
    notices: [
      ...noticesOf(old, replaced),
      ...(firstInDoubt ? [{ kind: 'unconfirmed', binKey: old.key, date: firstInDoubt.date } as const] : []),
    ],
  };
}

/** The bins after a reply, and the notices of what it changed. Null for a reply that must replace nothing. */
function refreshBins(
  address: Address,
  known: SourceBin[],
  calendar: Calendar,
  today: Day,
): { bins: SourceBin[]; notices: Change[] } | null {
  const incoming = recogniseBins(calendar, known);
  const reply = rangeOf(incoming);
  if (incoming.length === 0 || (known.length > 0 && reply.until < today)) return null;
  const refreshed = known.map((old) =>
    refreshBin(
      old,
      incoming.find(({ key }) => key === old.key),
      reply,
      today,
    ),
  );
  const newBins = incoming.filter(({ key }) => !known.some((old) => old.key === key));
  return {
    bins: [...refreshed.map(({ bin }) => bin), ...newBins].filter(({ pickups }) => pickups.length > 0),
    notices: refreshed
      .flatMap(({ notices }) => notices)
      .filter(({ binKey }) => address.binUse[binKey] !== false)
      .map((notice) => ({
        addressId: address.id,
        table: 'notices',
        key: collectionKey(notice.binKey, notice),
        value: notice,
      })),
  };
}

/** Stores a provider's answer, first or later. Changes to the table `notices` say what moved. */
export function providerChanges(address: Address, query: AddressQuery, found: Found, today: Day): Change[] {
  const result = refreshBins(address, address.sources.provider?.bins ?? [], found, today);
  if (!result) return [];
  const { authority, sample, missing, fetchedAt } = found;
  const value = { bins: result.bins, updatedAt: fetchedAt, query, authority, sample, missing };
  return [{ addressId: address.id, table: 'sources', key: 'provider', value }, ...result.notices];
}

/** The same for a calendar link. */
export function linkChanges(
  address: Address,
  link: Pick<LinkSource, 'url' | 'districts'>,
  calendar: Calendar,
  now: Instant,
): Change[] {
  const result = refreshBins(address, address.sources.link?.bins ?? [], calendar, berlinDay(now));
  if (!result) return [];
  const value = { bins: result.bins, updatedAt: now, url: link.url, districts: link.districts };
  return [{ addressId: address.id, table: 'sources', key: 'link', value }, ...result.notices];
}
