import DateTimePicker from '@react-native-community/datetimepicker';
import { formatFullDay } from '@waste/core/days/format';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import { useT } from '@/store/language';
import { Field, useInputStyle, type FieldProps } from './Field';
import { Text } from './Text';

export interface PickerFieldProps extends FieldProps {
  /** A `Day` or a `Time`. */
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => unknown;
}

/** The system's date or time picker. It runs in UTC, so that the phone's time zone cannot shift the value. */
export function PickerField({ label, error, mode, value, onChange }: PickerFieldProps): ReactNode {
  const t = useT();
  const style = useInputStyle(error);
  const [isOpen, setOpen] = useState(false);
  const shown = mode === 'date' ? formatFullDay(value, t) : value;

  function pick(_event: unknown, picked: Date): void {
    // Android's picker is a dialog, which has closed by now; that of iOS stays in the page.
    if (Platform.OS === 'android') setOpen(false);
    onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
  }

  return (
    <Field label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[style, { justifyContent: 'center' }]}
      >
        <Text>{shown}</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
          timeZoneName="UTC"
          locale={t.language === 'de' ? 'de-DE' : 'en-GB'}
          display={Platform.OS === 'android' ? 'default' : mode === 'date' ? 'inline' : 'spinner'}
          is24Hour
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
