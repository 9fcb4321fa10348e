import { isDay } from '@waste/core/days/day';
import { weekdayName } from '@waste/core/days/format';
import { useState, type ReactNode } from 'react';
import { useT } from '@/store/language';
import { Field, useInputStyle } from './Field';
import type { PickerFieldProps } from './PickerField';

export function PickerField({ label, error, mode, value, onChange }: PickerFieldProps): ReactNode {
  const t = useT();
  const { paddingHorizontal, ...style } = useInputStyle(error);
  // A half-typed value reads as empty. It stays in the input, and only a whole one is passed on.
  const [typed, setTyped] = useState<string | null>(null);

  function type(text: string): void {
    setTyped(text);
    if (mode === 'date' ? isDay(text) : text !== '') onChange(text);
  }

  return (
    <Field label={label} error={error} hint={mode === 'date' ? weekdayName(value, t) : undefined}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={typed ?? value}
        onChange={({ target }) => type(target.value)}
        onBlur={() => setTyped(null)}
        style={{
          ...(style as object),
          paddingInline: paddingHorizontal as number,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          fontFamily: 'system-ui, sans-serif',
        }}
      />
    </Field>
  );
}
