import { object, string, type InferType } from 'yup';
import type { Category } from '../bins/category.ts';
import type { Calendar } from '../calendar/calendar.ts';
import type { Instant } from '../days/berlin.ts';
import type { State } from '../holidays/states.ts';

// Each message is the key of a text, so that forms and the API share one rule.
export const postcodeSchema = string()
  .required('invalid.postcode')
  .matches(/^\d{5}$/, 'invalid.postcode');
export const streetSchema = string().max(120, 'invalid.tooLong');
export const houseNumberSchema = string().max(10, 'invalid.houseNumber');

/** `POST /api/places` */
export const placesQuerySchema = object({ postcode: postcodeSchema });

/** `POST /api/resolve-address` */
export const addressQuerySchema = placesQuerySchema.shape({
  place: string().max(120, 'invalid.tooLong'),
  street: streetSchema,
  number: houseNumberSchema,
  /** The id of a choice from an earlier answer. It holds names, not a provider's ids, and so stays valid. */
  choice: string().max(2000),
});
export type AddressQuery = InferType<typeof addressQuerySchema>;

/** `POST /api/suggest-streets`, where `street` is what has been typed so far. */
export interface StreetSuggestions {
  streets: string[];
}

export interface AuthorityLink {
  name: string;
  link: string;
}

export interface Place {
  /** The official municipality key. */
  municipalityId: string;
  name: string;
  state: State;
  /** Whether dates can be had by address. */
  supported: boolean;
  authority: AuthorityLink | null;
}

export interface Places {
  places: Place[];
}

export interface Found extends Calendar {
  status: 'found';
  municipalityId: string;
  districtId: string | null;
  city: string;
  state: State;
  authority: AuthorityLink;
  /** When the provider said this. It is older than the request if the provider is down. */
  fetchedAt: Instant;
  /** Made-up dates of the sample address. */
  sample: boolean;
  /** Bins that another company collects and this answer lacks. */
  missing: Category[];
}

export interface Choice {
  id: string;
  label: string;
}

export type AddressField = 'postcode' | 'place' | 'street' | 'number';

/** What a choice is about. */
export type Question = 'place' | 'street' | 'number' | 'district' | 'pickup-point' | 'rhythm';

export type LookupResult =
  | Found
  | { status: 'choose'; about: Question; choices: Choice[] }
  | { status: 'incomplete'; needs: AddressField }
  | { status: 'not-found'; field: AddressField }
  | { status: 'unsupported'; authority: AuthorityLink | null }
  | { status: 'unavailable'; authority: AuthorityLink | null };
