import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';

export interface TagProps {
  label: string;
  tone?: 'accent' | 'warning' | 'danger' | 'success';
}

export function Tags({ tags }: { tags: TagProps[] }): ReactNode {
  const theme = useTheme();
  if (tags.length === 0) return null;
  return (
    <View style={styles.tags}>
      {tags.map(({ label, tone = 'accent' }) => (
        <Text
          key={label}
          variant="caption"
          colour={tone}
          style={[styles.tag, { backgroundColor: theme[`${tone}Fill`] }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2 },
  tag: { fontWeight: '600', paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6, overflow: 'hidden' },
});
