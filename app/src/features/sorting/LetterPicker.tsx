import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { spaceKey } from '@/ui/keys';
import { Text } from '@/ui/Text';
import { RADIUS, TARGET, useTheme } from '@/ui/theme';

interface Props {
  letters: string[];
  chosen: string;
  onChoose: (letter: string) => void;
}

export function LetterPicker({ letters, chosen, onChoose }: Props): ReactNode {
  const t = useT();
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('sorting.byLetter')}
      style={[styles.letters, { backgroundColor: theme.surface }]}
    >
      {letters.map((letter) => (
        <Pressable
          key={letter}
          role="radio"
          aria-checked={letter === chosen}
          onPress={() => onChoose(letter)}
          {...spaceKey(() => onChoose(letter))}
          style={({ pressed }) => [
            styles.letter,
            pressed && { backgroundColor: theme.fill },
            letter === chosen && { backgroundColor: theme.accent },
          ]}
        >
          <Text variant="strong" colour={letter === chosen ? 'onAccent' : 'accent'}>
            {letter}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  letters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS,
  },
  letter: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS - 2,
  },
});
