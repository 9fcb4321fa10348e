import type { Location } from '@waste/core/address/records';
import { addressQuerySchema, type AddressQuery, type Place } from '@waste/core/api/lookup';

export const addressFormSchema = addressQuerySchema.omit(['choice']);
export type AddressForm = Omit<AddressQuery, 'choice'>;

const tidy = (text = ''): string | undefined => text.trim().replace(/\s+/g, ' ') || undefined;

/** Empty fields are left out. */
export const queryOf = ({ postcode, place, street, number }: AddressForm): AddressQuery => ({
  postcode,
  place: tidy(place),
  street: tidy(street),
  number: tidy(number),
});

export const formOf = (location?: Location | null): AddressForm => ({
  postcode: location?.postcode ?? '',
  place: '',
  street: location?.street ?? '',
  number: location?.houseNumber ?? '',
});

export const locationOf = (
  query: AddressQuery,
  place?: Pick<Place, 'name' | 'state' | 'municipalityId'>,
): Location => ({
  postcode: query.postcode,
  city: place?.name ?? '',
  street: query.street ?? '',
  houseNumber: query.number ?? '',
  state: place?.state ?? null,
  municipalityId: place?.municipalityId ?? null,
});
