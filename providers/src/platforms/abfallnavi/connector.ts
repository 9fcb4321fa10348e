import { monthOf } from '@waste/core/days/day';
import type { Connector } from '../../connector/connector.ts';
import { eventsTitled } from '../../connector/events.ts';
import type { Picker } from '../../connector/picker.ts';
import { expected, optional } from '../../connector/stops.ts';

export interface Tenant {
  service: string;
  /** Tenants are moving from a subdomain of their own to one host for all. */
  sharedHost?: boolean;
}

interface Named {
  id: number;
  name: string;
}

interface Street extends Named {
  plz: string | null;
  ortsteilName: string | null;
  hausNrList: { id: number; nr: string }[];
}

interface Fraction extends Named {
  farbeRgb: string | null;
}

interface Appointment {
  datum: string;
  info: string | null;
  bezirk: { name: string; fraktionId: number };
}

export const connector: Connector<Tenant> = async ({ tenant, http, pick }) => {
  const shared = `https://abfallapp.regioit.de/abfall-app-${tenant.service}/rest`;
  const own = shared.replace('//', `//${tenant.service}-`);
  const atOwn = tenant.sharedHost
    ? undefined
    : await optional(http.json<Named[]>(`${own}/orte`, { keep: true }));
  const api = atOwn ? own : shared;
  const list = <T>(path: string): Promise<T> => http.json<T>(`${api}/${path}`, { keep: true });

  const town = pick.place(atOwn ?? (await list<Named[]>('orte')), ({ name }) => name);
  // Around New Year a street has one row for each year.
  const streets = pick.streetRows(await list<Street[]>(`orte/${town.id}/strassen`), (street) => ({
    name: street.name,
    district: street.ortsteilName === 'default' ? null : street.ortsteilName,
    postcode: street.plz,
    numbers: street.hausNrList?.map(({ nr }) => nr),
  }));
  const fractions = await list<Fraction[]>('fraktionen');

  const details = await Promise.all(streets.map(({ id }) => list<Street>(`strassen/${id}`)));
  const houses = details.flatMap(({ hausNrList }) => hausNrList ?? []);
  const number = houses.length > 0 && pick.number([...new Set(houses.map(({ nr }) => nr))], (nr) => nr);
  const paths = number
    ? houses.filter(({ nr }) => nr === number).map(({ id }) => `hausnummern/${id}`)
    : streets.map(({ id }) => `strassen/${id}`);

  const query = { fraktion: fractions.map(({ id }) => id) };
  const plans = await Promise.all(
    paths.map((path) => http.json<Appointment[]>(`${api}/${path}/termine`, { query, keep: true })),
  );
  return ofOneAddress(plans, pick).flatMap(({ datum, info, bezirk }) => {
    const { id, name, farbeRgb } = expected(
      fractions.find(({ id }) => id === bezirk.fraktionId),
      'name for a bin',
    );
    return eventsTitled(name, { date: datum, note: info ?? undefined, binId: id, colour: farbeRgb });
  });
};

/** Rows of one name are joined if they follow each other in time. If they disagree, they are different stretches. */
function ofOneAddress(plans: Appointment[][], pick: Picker): Appointment[] {
  const datesOf = (plan: Appointment[]): string[] =>
    plan.map(({ datum, bezirk }) => `${datum} ${bezirk.fraktionId}`);
  const distinct = [...new Map(plans.map((plan) => [datesOf(plan).sort().join(), plan])).values()];
  const months = distinct.flatMap((plan) => [
    ...new Set(plan.map(({ datum, bezirk }) => `${monthOf(datum)} ${bezirk.fraktionId}`)),
  ]);
  if (new Set(months).size === months.length) return distinct.flat();
  const districtsOf = (plan: Appointment[]): string =>
    [...new Set(plan.map(({ bezirk }) => bezirk.name))].sort().join(', ');
  return pick.option(
    'district',
    distinct.filter((plan) => plan.length > 0),
    districtsOf,
  );
}
