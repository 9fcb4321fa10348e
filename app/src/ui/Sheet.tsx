import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { IconButton } from './Button';
import { Screen } from './Screen';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short task on top of a screen, which keeps its place meanwhile. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const t = useT();
  return (
    <Modal aria-label={title} presentationStyle="pageSheet" animationType="slide" onRequestClose={onClose}>
      <Screen kind="bare">
        <View style={styles.bar}>
          <Text variant="heading" level={1}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
