import type { Address } from '@waste/core/address/records';
import { calendarFromEvents } from '@waste/core/calendar/calendar';
import { byDate } from '@waste/core/days/day';
import { formatShortDay } from '@waste/core/days/format';
import type { ReadEvent } from '@waste/core/import/reading';
import { planImport, type ImportPlan } from '@waste/core/sources/import';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { pickableBins, type PickableBin } from '@/features/bins/BinPicker';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Question } from '@/ui/Message';
import { ListScreen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { useLeaveGuard } from '@/ui/useLeaveGuard';
import { binOfEvent, isFlagged, ReviewEditor, ReviewRow, type Evidence } from './ReviewRow';

interface Props {
  address: Address;
  found: ReadEvent[];
  skipped: number;
  /** A link's dates are edited after saving, since its next fetch would undo edits made here. */
  isLink: boolean;
  evidence?: Evidence;
  actions?: ReactNode;
  onChangeDistrict?: () => void;
  onConfirm: (events: ReadEvent[]) => Promise<void>;
}

const flaggedFirst = (a: ReadEvent, b: ReadEvent): number =>
  Number(isFlagged(b)) - Number(isFlagged(a)) || byDate(a, b);

function Difference({ plan: { added, removed } }: { plan: ImportPlan }): ReactNode {
  const t = useT();
  if (added.length + removed.length === 0)
    return <Banner tone="success" title={t('review.nothingNew')} text={t('review.nothingNewText')} />;
  const lines = removed.map(({ bin, date }) =>
    t('review.goes', { bin: bin.name, date: formatShortDay(date, t) }),
  );
  return (
    <Banner
      tone={removed.length > 0 ? 'warning' : 'accent'}
      title={t('review.difference', { added: added.length, removed: removed.length })}
      text={lines.join('\n')}
    />
  );
}

export function ReviewScreen({
  address,
  found,
  skipped,
  isLink,
  evidence,
  actions,
  onChangeDistrict,
  onConfirm,
}: Props): ReactNode {
  const t = useT();
  const today = useToday();
  const [edited, setEdited] = useState<ReadEvent[]>();
  const [open, setOpen] = useState<ReadEvent>();
  // The address as it was, so that saving does not turn the summary into "nothing new".
  const [before] = useState(address);
  const events = useMemo(() => [...(edited ?? found)].sort(flaggedFirst), [edited, found]);
  const plan = useMemo(
    () => (before.sources.import && !isLink ? planImport(before, calendarFromEvents(events), 0) : null),
    [before, events, isLink],
  );
  const added = new Set(plan?.added.map(({ bin, date }) => `${bin.name} ${date}`));
  const flagged = events.filter(isFlagged).length;
  const bins = pickableBins([...new Map(found.map(binOfEvent).map((bin) => [bin.key, bin])).values()], t);
  useLeaveGuard(Boolean(edited));

  function replaceOpen(...replacement: ReadEvent[]): void {
    setEdited([...events.filter((event) => event !== open), ...replacement]);
    setOpen(undefined);
  }
  function change(date: string, { key, name, category, colour }: PickableBin): void {
    const binId = found.find((event) => event.binId === key)?.binId;
    // What the resident has looked at is certain.
    replaceOpen({ ...open, date, bin: name, binId, category, colour, confidence: 1 });
  }
  const add = (): void =>
    found[0] &&
    setOpen({
      date: today,
      bin: found[0].bin,
      binId: found[0].binId,
      category: found[0].category,
      confidence: 1,
    });

  return (
    <ListScreen
      title={t('review.title')}
      gap={8}
      data={events}
      initialNumToRender={12}
      keyExtractor={(_, i) => String(i)}
      renderItem={({ item }) => (
        <ReviewRow
          event={item}
          isAdded={added.has(`${item.bin} ${item.date}`)}
          evidence={evidence}
          onPress={isLink ? undefined : () => setOpen(item)}
        />
      )}
      footer={
        <Button
          label={t('ownDates.save', { count: events.length })}
          disabled={events.length === 0}
          onPress={() => onConfirm(events)}
        />
      }
    >
      <Question
        title={t('review.found', { count: events.length })}
        text={isLink ? undefined : t('review.tapToEdit')}
      />
      {flagged > 0 && (
        <Banner
          tone="warning"
          title={t('review.flagged', { count: flagged })}
          text={t('review.flaggedText')}
        />
      )}
      {plan && <Difference plan={plan} />}
      {skipped > 0 && (
        <Banner title={t('review.skipped', { count: skipped })} text={t('review.skippedText')} />
      )}
      {onChangeDistrict && !edited && (
        <Button kind="tinted" label={t('review.otherDistrict')} onPress={onChangeDistrict} />
      )}
      {!edited && actions}
      {!isLink && <Button kind="tinted" icon={Plus} label={t('home.addDate')} onPress={add} />}
      {open && (
        <Sheet title={t('collection.title')} onClose={() => setOpen(undefined)}>
          <ReviewEditor event={open} bins={bins} evidence={evidence} onDone={change} onRemove={replaceOpen} />
        </Sheet>
      )}
    </ListScreen>
  );
}
