import { formatLocation, moveAddress } from '@waste/core/address/address-changes';
import { labelOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NoAddress } from '@/features/home/EmptyStates';
import { useActiveAddress, useAddresses } from '@/store/addresses';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { Button, IconButton } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Tags, type TagProps } from '@/ui/Tag';

export function AddressesScreen(): ReactNode {
  const t = useT();
  const addresses = useAddresses();
  const active = useActiveAddress();
  const [isReordering, setReordering] = useState(false);

  const arrows = (address: Address, at: number): ReactNode => {
    const move = (step: -1 | 1) => () => edit((household) => moveAddress(household, address.id, step));
    const label = labelOf(address);
    return (
      <View style={{ flexDirection: 'row' }}>
        <IconButton
          icon={ArrowUp}
          label={t('addresses.moveUp', { label })}
          disabled={at === 0}
          onPress={move(-1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('addresses.moveDown', { label })}
          disabled={at === addresses.length - 1}
          onPress={move(1)}
        />
      </View>
    );
  };
  const tagsOf = (address: Address): TagProps[] => [
    ...(address === active && addresses.length > 1
      ? [{ label: t('addresses.active'), tone: 'success' } as const]
      : []),
    ...(address.sources.provider?.sample ? [{ label: t('common.sampleData') }] : []),
  ];

  return (
    <Screen kind="tab" title={t('tabs.addresses')}>
      {addresses.length === 0 ? (
        <NoAddress />
      ) : (
        <>
          <Group>
            {addresses.map((address, at) => (
              <Row
                key={address.id}
                title={labelOf(address)}
                detail={address.profile.location ? formatLocation(address.profile.location) : undefined}
                {...(isReordering
                  ? { trailing: arrows(address, at) }
                  : { onPress: () => router.push(`/address/${address.id}`) })}
              >
                <Tags tags={tagsOf(address)} />
              </Row>
            ))}
          </Group>
          <Button icon={Plus} label={t('lookup.title')} onPress={() => router.push('/add-address')} />
          {(addresses.length > 1 || isReordering) && (
            <Button
              kind="plain"
              label={t(isReordering ? 'addresses.done' : 'addresses.reorder')}
              onPress={() => setReordering(!isReordering)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
