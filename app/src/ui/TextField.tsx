import type { ComponentProps, ReactNode } from 'react';
import { TextInput } from 'react-native';
import { Field, useInputStyle, type FieldProps } from './Field';
import { useTheme } from './theme';

export type TextFieldProps = FieldProps & ComponentProps<typeof TextInput>;

export function TextField({ label, error, hint, ...input }: TextFieldProps): ReactNode {
  const style = useInputStyle(error);
  const theme = useTheme();
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.muted}
        autoCorrect={false}
        {...input}
        style={style}
      />
    </Field>
  );
}
