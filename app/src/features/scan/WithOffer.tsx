import type { Offer } from '@waste/core/api/imports';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { failureText } from '@/api/client';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { Button } from '@/ui/Button';
import { Loading, Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { useOffer } from './api';

interface Props {
  title: string;
  children: (offer: Offer, refresh: () => Promise<unknown>) => ReactNode;
}

/** Stands in for a screen until the server has named its price. */
export function WithOffer({ title, children }: Props): ReactNode {
  const t = useT();
  const online = useOnline();
  const { data: offer, error, isFetching, refetch } = useOffer();
  if (offer) return children(offer, refetch);
  return (
    <Screen title={title}>
      {isFetching ? (
        <Loading />
      ) : (
        <Message icon={WifiOff} title={t(online ? failureText(error) : 'common.offline')}>
          <Button label={t('common.retry')} onPress={refetch} />
        </Message>
      )}
    </Screen>
  );
}
