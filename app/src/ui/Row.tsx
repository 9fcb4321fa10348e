import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'aria-expanded'
> {
  title: string;
  detail?: string;
  /** A short value at the right. */
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  /** For a row that acts, in place of leading somewhere. */
  tone?: 'accent' | 'danger';
  disabled?: boolean;
  onPress?: () => unknown;
  /** Below the texts. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  tone,
  disabled,
  onPress,
  children,
  ...access
}: RowProps): ReactNode {
  const theme = useTheme();
  const chevron = onPress && !tone && <Icon glyph={ChevronRight} colour="outline" size={18} />;
  const content = (
    <>
      {icon ? <Icon glyph={icon} colour={disabled ? 'muted' : tone} /> : leading}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text colour={disabled ? 'muted' : tone}>{title}</Text>
          {!!value && <Text colour="muted">{value}</Text>}
        </View>
        {!!detail && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...access}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: theme.fill }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
