import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, useTheme } from './theme';

interface Props {
  title?: string;
  note?: string;
  /** For free content, such as fields, in place of rows. */
  padded?: boolean;
  children: ReactNode;
}

/** A block of rows with lines between them. */
export function Group({ title, note, padded, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.group}>
      {title && (
        <Text variant="small" colour="muted" level={2} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.block, { backgroundColor: theme.surface }, padded && styles.padded]}>
        {Children.toArray(children).map((child, i) => (
          <Fragment key={isValidElement(child) ? child.key : i}>
            {i > 0 && !padded && <View style={[styles.line, { backgroundColor: theme.line }]} />}
            {child}
          </Fragment>
        ))}
      </View>
      {note && (
        <Text variant="caption" colour="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { paddingHorizontal: 16, fontWeight: '600' },
  note: { paddingHorizontal: 16 },
  block: { borderRadius: RADIUS, overflow: 'hidden' },
  padded: { padding: 16, gap: 16 },
  line: { height: StyleSheet.hairlineWidth, marginLeft: 16 },
});
