import type { State } from '@waste/core/holidays/states';
import table from './postcodes.json' with { type: 'json' };

export interface Municipality {
  /** The official key: 8 digits, of which the first 5 are the district and the first 2 the state. */
  id: string;
  name: string;
  state: State;
}

const STATE_CODES = 'SH HH NI HB NW HE RP BW BY SL BE BB MV SN ST TH'.split(' ');

export const POSTCODES: Record<string, string[]> = table.postcodes;
export const MUNICIPALITY_NAMES: Record<string, string> = table.municipalities;

const municipalityOf = (id: string): Municipality => ({
  id,
  name: MUNICIPALITY_NAMES[id] ?? id,
  state: `DE-${STATE_CODES[Number(id.slice(0, 2)) - 1]}` as State,
});

export const municipalitiesOf = (postcode: string): Municipality[] =>
  (POSTCODES[postcode] ?? []).map(municipalityOf);

const keysByDistrict = Map.groupBy(Object.keys(MUNICIPALITY_NAMES), (id) => id.slice(0, 5));

/** All municipalities of one's district, itself included. */
export const districtAround = (municipalityId: string): Municipality[] =>
  (keysByDistrict.get(municipalityId.slice(0, 5)) ?? []).map(municipalityOf);
