import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DEVICE_KEY_HEADER, type Offer } from '@waste/core/api/imports';
import { callApi } from '@/api/client';
import { queries } from '@/api/queries';
import { readStored, updateStored } from '@/device/storage';
import { newSecret } from '@/features/account/secret';

const KEY = 'device-key';

/** Made on first use, and sent with imports and purchases only. */
export async function deviceHeaders(): Promise<Record<string, string>> {
  let key = await readStored(KEY);
  if (!key) await updateStored(KEY, (stored) => (key = stored ?? newSecret()));
  return { [DEVICE_KEY_HEADER]: key ?? '' };
}

export const callAsDevice: typeof callApi = async (path, options) =>
  callApi(path, { ...options, headers: await deviceHeaders() });

/** Asked anew for each screen, since nobody may agree to an old price. */
export const useOffer = (): UseQueryResult<Offer> =>
  useQuery(
    { queryKey: ['offer'], queryFn: () => callAsDevice<Offer>('purchases'), staleTime: 0, gcTime: 0 },
    queries,
  );
