import { labelOf } from '@waste/core/address/household';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddresses } from '@/store/addresses';
import { useT } from '@/store/language';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ImportScreen } from './ImportScreen';

/** A file opened from another app arrives as `?file=URI`, with no address yet. */
export function ImportRoute(): ReactNode {
  const t = useT();
  const { address: id, file } = useLocalSearchParams<{ address?: string; file?: string }>();
  const addresses = useAddresses();
  const address = addresses.length === 1 ? addresses[0] : addresses.find((other) => other.id === id);

  if (address) return <ImportScreen key={file} address={address} fileUri={file} />;
  if (addresses.length === 0) return <Redirect href={{ pathname: '/add-address', params: { file } }} />;
  return (
    <Screen title={t('importing.title')}>
      <Question title={t('importing.forWhich')} />
      <Group>
        {addresses.map((other) => (
          <Row
            key={other.id}
            title={labelOf(other)}
            onPress={() => router.setParams({ address: other.id })}
          />
        ))}
      </Group>
    </Screen>
  );
}
