import { useMutation, useQuery } from '@tanstack/react-query';
import type { Feed, FeedOptions, FeedReply } from '@waste/core/api/feed';
import { queries } from '@/api/queries';
import { showFailure } from '@/features/account/failures';
import { newSecret } from '@/features/account/secret';
import { callAsUser } from '@/features/account/session';
import { syncNow } from '@/features/account/sync';

export interface FeedControls {
  /** Undefined until the server has answered. */
  feed: Feed | null | undefined;
  failure: unknown;
  isSaving: boolean;
  reload: () => unknown;
  /** Makes a new link, which revokes the one before. */
  renew: (options: FeedOptions) => void;
  choose: (options: FeedOptions) => void;
  revoke: () => void;
}

export function useFeed(accountId: string): FeedControls {
  const queryKey = ['feed', accountId];
  // Never from memory: another device may have revoked the link.
  const query = useQuery({ queryKey, queryFn: () => callAsUser<FeedReply>('feed'), gcTime: 0 }, queries);
  const { mutate, isPending } = useMutation(
    {
      scope: { id: 'feed' },
      async mutationFn(request: Parameters<typeof callAsUser>) {
        await syncNow();
        return callAsUser<FeedReply>(...request);
      },
      onSuccess: (reply) => queries.setQueryData(queryKey, reply),
      onError(error) {
        showFailure(error);
        void query.refetch();
      },
    },
    queries,
  );
  return {
    feed: query.data?.feed,
    failure: query.error,
    isSaving: isPending,
    reload: query.refetch,
    renew: ({ addressIds, alarm }) =>
      mutate(['feed', { method: 'PUT', body: { addressIds, alarm, token: newSecret() } }]),
    choose: ({ addressIds, alarm }) =>
      mutate(['feed/options', { method: 'PUT', body: { addressIds, alarm } }]),
    revoke: () => mutate(['feed', { method: 'DELETE' }]),
  };
}
