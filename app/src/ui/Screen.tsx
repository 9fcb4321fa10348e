import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafe } from './KeyboardSafe';
import { Text } from './Text';
import { CONTENT_WIDTH, useTheme } from './theme';

interface Props {
  /** In the header bar, or as a large title on a tab. */
  title?: string;
  /** A screen without a header bar: it keeps clear of the status bar itself. */
  kind?: 'tab' | 'bare';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Frame({ title, kind, footer, children }: Props): ReactNode {
  const theme = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const edges = {
    paddingTop: kind ? top : 0,
    paddingBottom: kind === 'tab' ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" style={[styles.frame, edges, { backgroundColor: theme.ground }]}>
      {!kind && <Stack.Screen options={{ title }} />}
      <KeyboardSafe>
        {children}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardSafe>
    </View>
  );
}

function LargeTitle({ title, kind }: Props): ReactNode {
  if (!kind || !title) return null;
  return (
    <Text variant="title" level={1}>
      {title}
    </Text>
  );
}

/** A scrolling page whose children stand in one spaced column. */
export function Screen({ children, ...frame }: Props): ReactNode {
  return (
    <Frame {...frame}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.content]}>
        <LargeTitle {...frame} />
        {children}
      </ScrollView>
    </Frame>
  );
}

type ListProps<Item> = Props &
  Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'initialNumToRender'> & { gap?: number };

/** The same for a long list, which is drawn as it scrolls. The children stand above it. */
export function ListScreen<Item>({
  title,
  kind,
  footer,
  children,
  gap = 20,
  ...list
}: ListProps<Item>): ReactNode {
  const header = (
    <View style={[styles.header, { marginBottom: 20 - gap }]}>
      <LargeTitle title={title} kind={kind} />
      {children}
    </View>
  );
  return (
    <Frame title={title} kind={kind} footer={footer}>
      <FlatList
        {...list}
        windowSize={5}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, { gap }]}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: 16 },
  content: { flexGrow: 1, gap: 20, paddingTop: 16, paddingBottom: 24 },
  header: { gap: 20 },
  footer: { gap: 4, paddingVertical: 12 },
});
