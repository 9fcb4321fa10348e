import { daySchema } from '@waste/core/address/forms';
import type { Address, Change, RepeatRule } from '@waste/core/address/records';
import { addDays, addMonths, isDay, yearOf } from '@waste/core/days/day';
import { datesOfRule, describeRule } from '@waste/core/schedule/repeat-rule';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { addDate, chooseBins, setBinLook, setRule } from '@waste/core/schedule/schedule-changes';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BinPicker, pickableBins, type PickableBin } from '@/features/bins/BinPicker';
import { editWithUndo } from '@/store/edit';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { Button } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { errorOf } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { PickerField } from '@/ui/PickerField';
import { Screen } from '@/ui/Screen';

const REPEATS = [null, 1, 2, 3, 4, 6, 8, 'month'] as const;

export function AddDateScreen({ address }: { address: Address }): ReactNode {
  const t = useT();
  const today = useToday();
  const params = useLocalSearchParams<{ bin?: string; date?: string }>();
  const schedule = scheduleOf(address);
  const bins = pickableBins(
    schedule.bins.filter(({ used }) => used),
    t,
  );
  const [bin, setBin] = useState(bins.find(({ key }) => key === params.bin));
  const [from, setFrom] = useState(params.date && isDay(params.date) ? params.date : addDays(today, 1));
  const [every, setEvery] = useState<RepeatRule['every'] | null>(null);
  const [until, setUntil] = useState(`${yearOf(addMonths(today, 2))}-12-31`);

  const fromError = errorOf(daySchema(today), from);
  const untilError = every
    ? (errorOf(daySchema(today), until) ?? (until < from ? 'invalid.endBeforeStart' : undefined))
    : undefined;
  const isValid = !fromError && !untilError;
  const count = every && isValid ? datesOfRule({ from, until, every }).length : 1;

  async function save({ key, ...look }: PickableBin): Promise<void> {
    const changes: Change[] = [
      // With a look of its own, the bin and these dates outlive the source that it came from.
      ...setBinLook(address.id, key, look),
      ...chooseBins(address.id, { [key]: true }),
      ...(every
        ? setRule(address.id, randomUUID(), { binKey: key, from, until, every })
        : addDate(address, key, { date: from })),
    ];
    if (!(await editWithUndo(address, changes, t('ownDates.saved', { count })))) return;
    if (schedule.offered.length > 0) router.back();
    else router.replace(`/address/${address.id}/set-up`);
  }

  return (
    <Screen
      title={t('ownDates.title')}
      footer={
        <Button
          label={t('ownDates.save', { count })}
          disabled={!bin || !isValid}
          onPress={() => bin && save(bin)}
        />
      }
    >
      <BinPicker bins={bins} value={bin} onChange={setBin} />
      <PickerField
        mode="date"
        label={t(every ? 'ownDates.first' : 'collection.date')}
        value={from}
        error={fromError}
        onChange={setFrom}
      />
      <Group title={t('ownDates.repeat')} note={every ? t('ownDates.holidayNote') : undefined}>
        {REPEATS.map((repeat) => (
          <ChoiceRow
            key={repeat ?? 0}
            kind="radio"
            title={repeat ? describeRule({ from, every: repeat }, t) : t('ownDates.never')}
            checked={repeat === every}
            onChange={() => setEvery(repeat)}
          />
        ))}
      </Group>
      {every && (
        <PickerField
          mode="date"
          label={t('ownDates.until')}
          value={until}
          error={untilError}
          onChange={setUntil}
        />
      )}
    </Screen>
  );
}
