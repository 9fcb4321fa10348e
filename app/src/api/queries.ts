import { QueryClient } from '@tanstack/react-query';
import { HOUR_MS } from '@waste/core/days/berlin';

/** Pass it to `useQuery` and `useMutation`. A provider at the root would load the library at every start. */
export const queries = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', staleTime: HOUR_MS },
    mutations: { networkMode: 'always' },
  },
});
