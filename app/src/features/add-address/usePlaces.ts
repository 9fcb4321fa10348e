import { useQuery } from '@tanstack/react-query';
import { postcodeSchema, type Place } from '@waste/core/api/lookup';
import { findPlaces } from '@/api/lookup';
import { queries } from '@/api/queries';
import { useOnline } from '@/store/online';
import type { AddressForm } from './address-form';
import type { NoDates } from './NoDatesBanner';

interface Places {
  places: Place[];
  /** The chosen place, or the only one. */
  place: Place | undefined;
  /** What the postcode alone already tells. */
  noDates: NoDates | undefined;
}

export function usePlaces({ postcode, place: chosen }: AddressForm): Places {
  const enabled = useOnline() && postcodeSchema.isValidSync(postcode);
  const { data } = useQuery(
    { queryKey: ['places', postcode], queryFn: () => findPlaces(postcode), enabled },
    queries,
  );
  const place = data?.length === 1 ? data[0] : data?.find(({ name }) => name === chosen);
  const noDates: NoDates | undefined =
    data?.length === 0
      ? { status: 'not-found', field: 'postcode' }
      : place?.supported === false
        ? { status: 'unsupported', authority: place.authority }
        : undefined;
  return { places: data ?? [], place, noDates };
}
