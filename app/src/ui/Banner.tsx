import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { RADIUS, TARGET, useTheme } from './theme';

const ICONS = { accent: Info, warning: TriangleAlert, danger: CircleAlert, success: CircleCheck };

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props {
  title: string;
  text?: string;
  tone?: keyof typeof ICONS;
  icon?: Glyph;
  actions?: Action[];
}

/** Says what is the matter and what to do about it. */
export function Banner({ title, text, tone = 'accent', icon = ICONS[tone], actions = [] }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.banner,
        { backgroundColor: theme[`${tone}Fill`] },
        actions.length > 0 && styles.withActions,
      ]}
    >
      <Icon glyph={icon} colour={tone} />
      <View style={styles.body}>
        <Text variant="strong">{title}</Text>
        {!!text && <Text variant="small">{text}</Text>}
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => onPress()}
              style={({ pressed }) => [styles.action, pressed && styles.pressed]}
            >
              <Text variant="strong" colour={tone}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}

export function OfflineBanner({ text }: { text?: string }): ReactNode {
  const t = useT();
  return <Banner tone="warning" icon={WifiOff} title={t('common.offline')} text={text} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, padding: 16, borderRadius: RADIUS },
  withActions: { paddingBottom: 4 },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
  action: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
