import type { TextKey } from '@waste/core/texts/translate';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import type { Schema, ValidationError } from 'yup';
import { useT } from '@/store/language';
import { Text } from './Text';
import { FONTS, useTheme } from './theme';

export interface FieldProps {
  label: string;
  /** The key of a text, as the yup schemas give it. */
  error?: string;
  hint?: string;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  const t = useT();
  if (!error) return null;
  return (
    <Text variant="small" colour="danger" role="alert">
      {t(error as TextKey)}
    </Text>
  );
}

/** The label above an input and its error below. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="small" colour="muted">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {!!hint && (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function useInputStyle(error?: string): TextStyle {
  const theme = useTheme();
  return {
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: error ? theme.danger : theme.outline,
    backgroundColor: theme.surface,
    color: theme.text,
    fontSize: FONTS.body.fontSize,
  };
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The `error` of a lone value that is not part of a form. */
export function errorOf(schema: Schema, value: unknown): string | undefined {
  try {
    schema.validateSync(value);
  } catch (error) {
    return (error as ValidationError).message;
  }
}
