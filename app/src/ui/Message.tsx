import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

interface Props {
  title: string;
  text?: string;
  icon?: Glyph;
  picture?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state that fills the screen. */
export function Message({ title, text, icon, picture, children }: Props): ReactNode {
  return (
    <View style={styles.message}>
      <View style={styles.words}>
        {icon ? <Icon glyph={icon} size={48} /> : picture}
        <Text variant="heading" level={2} centred style={styles.title}>
          {title}
        </Text>
        {!!text && (
          <Text colour="muted" centred>
            {text}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export function Loading({ text }: { text?: string }): ReactNode {
  const t = useT();
  const theme = useTheme();
  return (
    <View role="status" style={[styles.message, styles.words]}>
      <ActivityIndicator aria-hidden size="large" color={theme.accent} />
      <Text colour="muted" centred>
        {text ?? t('common.loading')}
      </Text>
    </View>
  );
}

/** The question at the top of a step. */
export function Question({ title, text }: Pick<Props, 'title' | 'text'>): ReactNode {
  return (
    <View style={styles.buttons}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      {!!text && <Text colour="muted">{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: 24, paddingVertical: 32 },
  words: { alignItems: 'center', gap: 8 },
  title: { marginTop: 8 },
  buttons: { gap: 8 },
});
