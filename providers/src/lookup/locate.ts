import type { AddressQuery } from '@waste/core/api/lookup';
import type { Request } from '../connector/address.ts';
import type { Stop } from '../connector/stops.ts';
import { prefer, tidy } from '../matching/entry.ts';
import { mentionsPlace, samePlace } from '../matching/match-place.ts';
import { sameName } from '../matching/names.ts';
import { districtAround, municipalitiesOf, type Municipality } from '../places/places.ts';

export interface Located {
  municipality: Municipality;
  request: Request;
}

const given = (text: string | undefined): string | undefined =>
  tidy(text?.normalize('NFC') ?? '') || undefined;

/** The postcode's municipalities that fit the place. If the place is a town next door, that is offered too. */
function townsFor(postcode: string, place: string | undefined): Municipality[] {
  const towns = municipalitiesOf(postcode);
  if (!place || !towns[0]) return towns;
  const fitting = [sameName, samePlace, mentionsPlace]
    .map((fits) => towns.filter(({ name }) => fits(place, name)))
    .find((some) => some.length > 0);
  return fitting ?? [...towns, ...districtAround(towns[0].id).filter(({ name }) => samePlace(name, place))];
}

/** Finds a query's municipality, or says what to ask. A place that is no municipality counts as a village. */
export function locate(query: AddressQuery): Located | Stop['result'] {
  const { postcode, choice } = query;
  const place = given(query.place);
  const chosen = new URLSearchParams(choice).get('town');
  const towns = prefer(townsFor(postcode, place), ({ name }) => name === chosen);
  const [municipality] = towns;
  if (!municipality) return { status: 'not-found', field: 'postcode' };
  if (towns.length > 1) {
    const choices = towns.map(({ name }) => ({
      id: new URLSearchParams({ town: name }).toString(),
      label: name,
    }));
    return { status: 'choose', about: 'place', choices };
  }
  const request = {
    postcode,
    municipalityId: municipality.id,
    town: municipality.name,
    village: place && !samePlace(place, municipality.name) ? place : undefined,
    street: given(query.street),
    number: given(query.number),
    choice,
  };
  return { municipality, request };
}
