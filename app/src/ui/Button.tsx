import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { RADIUS, TARGET, useTheme, type Colour } from './theme';

const KINDS = {
  filled: { ink: 'onAccent', ground: 'accent' },
  tinted: { ink: 'accent', ground: 'accentFill' },
  plain: { ink: 'accent', ground: null },
  danger: { ink: 'danger', ground: 'dangerFill' },
  success: { ink: 'success', ground: 'successFill' },
} satisfies Record<string, { ink: Colour; ground: Colour | null }>;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'filled', icon, disabled, busy }: Props): ReactNode {
  const theme = useTheme();
  const { ink, ground } = disabled
    ? ({ ink: 'muted', ground: KINDS[kind].ground && 'fill' } as const)
    : KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        ground && { backgroundColor: theme[ground] },
        pressed && styles.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        icon && <Icon glyph={icon} colour={ink} size={20} />
      )}
      <Text variant="strong" colour={ink} centred>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  disabled,
}: Omit<Props, 'kind' | 'busy'> & { icon: Glyph }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, pressed && styles.pressed]}
    >
      <Icon glyph={icon} colour={disabled ? 'line' : 'accent'} size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  iconButton: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
