import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { spaceKey } from './keys';
import { Row, type RowProps } from './Row';
import { useTheme } from './theme';

interface Props extends Omit<RowProps, 'onPress' | 'trailing' | 'role'> {
  /** One of several, any of several, or on and off. */
  kind: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

/** The whole row is the control, so its mark is only drawn. */
export function ChoiceRow({ kind, checked, onChange, ...row }: Props): ReactNode {
  const theme = useTheme();
  const tint = checked && !row.disabled ? theme.accent : theme.outline;
  const choose = (): unknown => onChange(kind === 'radio' || !checked);
  const mark =
    kind === 'switch' ? (
      <View style={[styles.track, { backgroundColor: tint }, checked && styles.on]}>
        <View style={[styles.thumb, { backgroundColor: theme.surface }]} />
      </View>
    ) : (
      <View
        style={[
          styles.box,
          kind === 'radio' && styles.round,
          { borderColor: tint },
          checked && { backgroundColor: tint },
        ]}
      >
        {checked && <Icon glyph={Check} colour="onAccent" size={16} />}
      </View>
    );
  return (
    <Row {...row} {...spaceKey(choose)} role={kind} aria-checked={checked} onPress={choose} trailing={mark} />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 12 },
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
