import type { AddressQuery, LookupResult, Place, Places, StreetSuggestions } from '@waste/core/api/lookup';
import { callApi } from './client';

export const findPlaces = async (postcode: string): Promise<Place[]> =>
  (await callApi<Places>('places', { body: { postcode } })).places;

export const suggestStreets = async (query: AddressQuery): Promise<string[]> =>
  (await callApi<StreetSuggestions>('suggest-streets', { body: query })).streets;

export const resolveAddress = (query: AddressQuery): Promise<LookupResult> =>
  callApi('resolve-address', { body: query });
