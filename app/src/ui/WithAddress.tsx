import type { Address } from '@waste/core/address/records';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactNode } from 'react';
import { useAddress } from '@/store/addresses';
import { useT } from '@/store/language';
import { Button } from './Button';
import { Message } from './Message';
import { Screen } from './Screen';

/** Leaves a flow or an inner screen for the list of dates. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function NotFound(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('common.appName')}>
      <Message icon={SearchX} title={t('common.notFound')}>
        <Button label={t('common.toCalendar')} onPress={goHome} />
      </Message>
    </Screen>
  );
}

/** Makes a route under `/address/[id]` out of a screen that needs its address. */
export function withAddress(AddressScreen: ComponentType<{ address: Address }>): ComponentType {
  return function AddressRoute(): ReactNode {
    const address = useAddress(useLocalSearchParams<{ id: string }>().id);
    return address ? <AddressScreen address={address} /> : <NotFound />;
  };
}
