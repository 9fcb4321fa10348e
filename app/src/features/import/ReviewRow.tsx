import { daySchema } from '@waste/core/address/forms';
import { CATEGORY_COLOURS } from '@waste/core/bins/category';
import { formatFullDay } from '@waste/core/days/format';
import { FLAGGED_BELOW, type ReadEvent } from '@waste/core/import/reading';
import { useState, type ReactNode } from 'react';
import { BinPicker, type PickableBin } from '@/features/bins/BinPicker';
import { stopOf } from '@/features/dates/collection-tags';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { BinBadge } from '@/ui/BinBadge';
import { Button } from '@/ui/Button';
import { errorOf } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { PickerField } from '@/ui/PickerField';
import { Row } from '@/ui/Row';
import { Tags } from '@/ui/Tag';

/** Draws the piece of the page that a date came from. */
export type Evidence = (event: ReadEvent) => ReactNode;

export const isFlagged = ({ confidence }: ReadEvent): boolean => confidence < FLAGGED_BELOW;

export const binOfEvent = ({ bin, binId, category, colour }: ReadEvent): PickableBin => ({
  key: binId ?? bin,
  name: bin,
  category,
  colour: colour ?? CATEGORY_COLOURS[category],
});

interface RowProps {
  event: ReadEvent;
  isAdded: boolean;
  evidence?: Evidence;
  onPress?: () => void;
}

export function ReviewRow({ event, isAdded, evidence, onPress }: RowProps): ReactNode {
  const t = useT();
  return (
    <Group>
      <Row
        leading={<BinBadge bin={binOfEvent(event)} />}
        title={formatFullDay(event.date, t)}
        detail={[event.bin, stopOf(event, t)].filter(Boolean).join('\n')}
        onPress={onPress}
      >
        <Tags
          tags={[
            ...(isFlagged(event) ? [{ label: t('review.check'), tone: 'warning' } as const] : []),
            ...(isAdded ? [{ label: t('review.new'), tone: 'success' } as const] : []),
          ]}
        />
        {evidence?.(event)}
      </Row>
    </Group>
  );
}

interface EditorProps {
  event: ReadEvent;
  bins: PickableBin[];
  evidence?: Evidence;
  onDone: (date: string, bin: PickableBin) => void;
  onRemove: () => void;
}

export function ReviewEditor({ event, bins, evidence, onDone, onRemove }: EditorProps): ReactNode {
  const t = useT();
  const [date, setDate] = useState(event.date);
  const [bin, setBin] = useState(binOfEvent(event));
  const error = errorOf(daySchema(useToday()), date);
  return (
    <>
      {evidence?.(event)}
      <PickerField mode="date" label={t('collection.date')} value={date} error={error} onChange={setDate} />
      <BinPicker bins={bins} value={bin} onChange={setBin} />
      <Button label={t('review.done')} disabled={Boolean(error)} onPress={() => onDone(date, bin)} />
      <Button kind="danger" label={t('review.remove')} onPress={onRemove} />
    </>
  );
}
