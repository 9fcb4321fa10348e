import type { Connector } from '../../connector/connector.ts';
import { eventsTitled } from '../../connector/events.ts';
import { notFound } from '../../connector/stops.ts';
import { mentionsPlace } from '../../matching/match-place.ts';

export interface Tenant {
  host: string;
  /** The host lists villages, not municipalities. */
  villages?: boolean;
  /** On MyMüll, which lists all its customers together: this authority's places, unless they bear the town's name. */
  places?: string[];
}

interface City {
  id: string;
  name: string;
  area_id: string;
  has_streets: boolean;
}

interface Street {
  name: string;
  area_id: string;
  houseNumbers?: [number: string, areaId: string][];
}

interface Appointment {
  day: string;
  title: string;
  trash_name: string;
  description: string | null;
  color: string | null;
}

/** Most descriptions are slogans. Those with a time, a place or a move are kept. */
const WORTH_NOTING = /\d|uhr|verleg|verschob|feiertag/i;

export const connector: Connector<Tenant> = async ({ tenant, address, http, pick }) => {
  const api = `https://${tenant.host}.jumomind.com/mmapp/api.php`;

  const isOurs = ({ name }: City): boolean =>
    tenant.places?.includes(name) ?? (tenant.host !== 'mymuell' || mentionsPlace(name, address.town));
  const listed = await http.json<City[]>(api, { query: { r: 'cities_web' }, keep: true });
  const cities = listed.filter(isOurs);
  if (listed.length > 0 && cities.length === 0) throw notFound('place');
  const city = pick[tenant.villages || tenant.places ? 'village' : 'place'](cities, ({ name }) => name);

  let area = city.area_id;
  if (city.has_streets) {
    const streets = await http.json<Street[]>(api, { query: { r: 'streets', city_id: city.id }, keep: true });
    const street = pick.street(streets, ({ name, area_id, houseNumbers }) => ({
      name,
      zone: area_id,
      numbers: houseNumbers?.map(([number]) => number),
    }));
    // A street's own area is only that of its first house.
    area = street.houseNumbers?.length
      ? pick.number(street.houseNumbers, ([name, zone]) => ({ name, zone }))[1]
      : street.area_id;
  }

  const query = { r: 'dates/0', city_id: city.id, area_id: area, ws: 3 };
  return (await http.json<Appointment[]>(api, { query, keep: true })).flatMap(
    ({ day, title, trash_name, description, color }) =>
      eventsTitled(title, {
        date: day,
        binId: trash_name,
        colour: color,
        note: description && WORTH_NOTING.test(description) ? description : undefined,
      }),
  );
};
