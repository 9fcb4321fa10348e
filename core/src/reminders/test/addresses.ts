import { DEFAULT_REMINDER, emptyAddress } from '../../address/household.ts';
import type { Address, Household, ReminderSetting, SourcePickup } from '../../address/records.ts';
import { CATEGORY_COLOURS } from '../../bins/category.ts';
import { categoryOf } from '../../bins/names.ts';
import { addDays, type Day } from '../../days/day.ts';

export type Dates = Record<string, (Day | SourcePickup)[]>;

export const every = (days: number, from: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(from, index * days));

/** An address in Cologne with reminders on. A bin's name is also its key, and the label is the id. */
export function addressWith(
  dates: Dates,
  reminder: Partial<ReminderSetting> = {},
  label = 'Zuhause',
): Address {
  const bins = Object.entries(dates).map(([name, pickups]) => ({
    key: name,
    sourceId: name,
    name,
    category: categoryOf(name),
    colour: CATEGORY_COLOURS[categoryOf(name)],
    pickups: pickups.map((pickup) => (typeof pickup === 'string' ? { date: pickup } : pickup)),
  }));
  return {
    ...emptyAddress(label),
    profile: {
      label,
      location: {
        postcode: '50667',
        city: 'Köln',
        street: 'Ring',
        houseNumber: '1',
        state: 'DE-NW',
        municipalityId: null,
      },
      reminder: { ...DEFAULT_REMINDER, enabled: true, ...reminder },
    },
    sources: { import: { bins, updatedAt: 0 } },
  };
}

export const householdOf = (...addresses: Address[]): Household =>
  Object.fromEntries(addresses.map((address) => [address.id, address]));
