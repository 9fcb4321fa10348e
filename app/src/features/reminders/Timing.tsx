import { reminderOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { addDays, type Day } from '@waste/core/days/day';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { PickerField } from '@/ui/PickerField';
import { saveReminder } from './setting';

const FIRST_MORNING_TIME = '06:00';
const FIRST_PAUSE_DAYS = 7;

export function Times({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { time, morningTime } = reminderOf(address);
  return (
    <Group title={t('reminders.when')} note={t('reminders.berlinTime')}>
      <View style={styles.fields}>
        <PickerField
          mode="time"
          label={t('reminders.time')}
          value={time}
          onChange={(time) => saveReminder(address.id, { time })}
        />
      </View>
      <ChoiceRow
        kind="switch"
        title={t('reminders.morning')}
        detail={t('reminders.morningText')}
        checked={morningTime !== null}
        onChange={(on) => saveReminder(address.id, { morningTime: on ? FIRST_MORNING_TIME : null })}
      />
      {morningTime && (
        <View style={styles.fields}>
          <PickerField
            mode="time"
            label={t('reminders.morningTime')}
            value={morningTime}
            onChange={(morningTime) => saveReminder(address.id, { morningTime })}
          />
        </View>
      )}
    </Group>
  );
}

export function Pause({ address }: { address: Address }): ReactNode {
  const t = useT();
  const today = useToday();
  const [error, setError] = useState<string>();
  const stored = reminderOf(address).pause;
  const pause = stored && stored.until >= today ? stored : null;

  function save(from: Day, until: Day): void {
    const fault = until < from ? 'invalid.endBeforeStart' : until < today ? 'reminders.pauseOver' : undefined;
    setError(fault);
    if (!fault) void saveReminder(address.id, { pause: { from, until } });
  }

  return (
    <Group note={pause ? t('reminders.pauseNote') : undefined}>
      <ChoiceRow
        kind="switch"
        title={t('reminders.pause')}
        detail={t('reminders.pauseText')}
        checked={pause !== null}
        onChange={(on) =>
          on ? save(today, addDays(today, FIRST_PAUSE_DAYS)) : saveReminder(address.id, { pause: null })
        }
      />
      {pause && (
        <View style={styles.fields}>
          <PickerField
            mode="date"
            label={t('reminders.pauseFrom')}
            value={pause.from}
            onChange={(from) => save(from, from > pause.until ? from : pause.until)}
          />
          <PickerField
            mode="date"
            label={t('reminders.pauseUntil')}
            value={pause.until}
            error={error}
            onChange={(until) => save(pause.from, until)}
          />
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ fields: { padding: 16, gap: 16 } });
