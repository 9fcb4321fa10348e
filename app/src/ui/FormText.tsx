import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'error' | 'value'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  /** Drops what cannot be meant, such as spaces in a postcode. */
  clean?: (text: string) => string;
}

/** A text field of a react-hook-form form. */
export function FormText<Values extends FieldValues>({
  control,
  name,
  clean,
  onChangeText,
  ...input
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const change = (text: string): void => {
    onChange(clean ? clean(text) : text);
    onChangeText?.(text);
  };
  return (
    <TextField
      {...input}
      ref={ref}
      value={value ?? ''}
      error={error?.message}
      onChangeText={change}
      onBlur={onBlur}
    />
  );
}
