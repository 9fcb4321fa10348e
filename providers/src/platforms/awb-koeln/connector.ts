import { addMonths, dayFromParts, yearOf } from '@waste/core/days/day';
import type { Connector } from '../../connector/connector.ts';
import { eventsTitled } from '../../connector/events.ts';
import { expected } from '../../connector/stops.ts';

const API = 'https://www.awbkoeln.de/api';

const BINS: Record<string, string> = {
  grey: 'Restmülltonne',
  blue: 'Papiertonne',
  brown: 'Biotonne',
  wertstoff: 'Wertstofftonne',
  red: 'Restmüllcontainer',
};

/** `user_…` is the household; the other fields say where its bins stand, which is what the calendar wants. */
interface Building {
  street_name: string;
  street_code: string;
  building_number: string;
  user_street_name?: string;
  user_building_number?: string;
  district: string;
  zipcode: string;
}

interface Appointment {
  day: number;
  month: number;
  year: number;
  type: string;
}

const streetOf = (row: Building): string => row.user_street_name ?? row.street_name;

export const connector: Connector = async ({ address, http, pick, today }) => {
  // The search refuses "12a", and answers with a near miss rather than with nothing.
  const number = address.numberParts().digits;
  const buildings: Building[] = [];
  const street = await pick.searchStreet(
    async (term) => {
      const query = { street_name: term, building_number: number, form: 'json' };
      const { data } = await http.json<{ data: Building[] }>(`${API}/streets`, { query, keep: true });
      buildings.push(...data);
      return data.map((row) => ({ name: streetOf(row), district: row.district, postcode: row.zipcode }));
    },
    (entry) => entry,
  );
  const building = pick.number(
    buildings.filter((row) => streetOf(row) === street.name && row.district === street.district),
    (row) => ({
      name: row.user_building_number ?? row.building_number,
      zone: `${row.street_code} ${row.building_number}`,
    }),
  );

  const end = addMonths(today, 12);
  const query = {
    street_code: building.street_code,
    building_number: building.building_number,
    start_year: yearOf(today),
    start_month: Number(today.slice(5, 7)),
    end_year: yearOf(end),
    end_month: Number(end.slice(5, 7)),
  };
  const { data } = await http.json<{ data: Appointment[] }>(`${API}/calendar`, { query, keep: true });
  return data.flatMap(({ year, month, day, type }) =>
    eventsTitled(BINS[type] ?? type, {
      date: expected(dayFromParts(year, month, day), 'valid date'),
      binId: type,
    }),
  );
};
