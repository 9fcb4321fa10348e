import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { spaceKey } from './keys';
import { Text } from './Text';
import { RADIUS, TARGET, useTheme } from './theme';

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A choice among a few short options, which wrap if they must. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: theme.fill }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const choose = (): unknown => onChange(option.value);
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={choose}
            {...spaceKey(choose)}
            style={({ pressed }) => [
              styles.option,
              { borderColor: theme.fill },
              (chosen || pressed) && { backgroundColor: theme.surface },
            ]}
          >
            <Text variant="small" colour={chosen ? 'accent' : 'text'} centred style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  option: {
    flexGrow: 1,
    minWidth: 96,
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS,
    borderWidth: 3,
  },
  label: { fontWeight: '600' },
});
