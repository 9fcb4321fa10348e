import { formatLocation } from '@waste/core/address/address-changes';
import { labelOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAddresses } from '@/store/addresses';
import { setPreferences } from '@/store/edit';
import { useT } from '@/store/language';
import { IconButton } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TARGET } from '@/ui/theme';

export function AddressSwitcher({ active }: { active: Address }): ReactNode {
  const t = useT();
  const addresses = useAddresses();
  const [isOpen, setOpen] = useState(false);
  const closing = (action: () => unknown) => (): void => {
    setOpen(false);
    action();
  };

  return (
    <>
      <View style={styles.bar}>
        <Pressable
          role="button"
          aria-label={t('home.switchAddress', { label: labelOf(active) })}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={({ pressed }) => [styles.switcher, pressed && styles.pressed]}
        >
          <Text variant="title" level={1}>
            {labelOf(active)}
          </Text>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} />
        </Pressable>
        <IconButton
          icon={Bell}
          label={t('addresses.reminders')}
          onPress={() => router.push(`/address/${active.id}/reminders`)}
        />
      </View>
      {isOpen && (
        <Group>
          {addresses.map((address) => (
            <ChoiceRow
              key={address.id}
              kind="radio"
              title={labelOf(address)}
              detail={address.profile.location ? formatLocation(address.profile.location) : undefined}
              checked={address.id === active.id}
              onChange={closing(() => setPreferences({ activeId: address.id }))}
            />
          ))}
          <Row
            icon={Plus}
            tone="accent"
            title={t('lookup.title')}
            onPress={closing(() => router.push('/add-address'))}
          />
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: -5 },
  switcher: { flexShrink: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  pressed: { opacity: 0.6 },
});
