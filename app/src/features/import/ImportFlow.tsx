import type { Address } from '@waste/core/address/records';
import { calendarFromEvents } from '@waste/core/calendar/calendar';
import { chooseDistricts, districtQuestions } from '@waste/core/import/districts';
import type { ReadEvent, Reading } from '@waste/core/import/reading';
import { withinWindow } from '@waste/core/import/window';
import { planImport } from '@waste/core/sources/import';
import { linkChanges } from '@waste/core/sources/refresh';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { now } from '@/device/clock';
import { edit, setPreferences } from '@/store/edit';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { Button } from '@/ui/Button';
import { Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { DistrictStep } from './DistrictStep';
import { ReviewScreen } from './ReviewScreen';
import type { Evidence } from './ReviewRow';

interface Props {
  address: Address;
  reading: Reading;
  /** Where the reading came from, if it is to be fetched again. */
  url?: string;
  evidence?: Evidence;
  /** Further buttons above the review list. */
  actions?: ReactNode;
  /** The resident wants to try another file. */
  onRetry: () => void;
  onSaved?: () => void;
}

/** From any reading to saved dates: district, review, then the set-up questions. */
export function ImportFlow({ address, reading, url, evidence, actions, onRetry, onSaved }: Props): ReactNode {
  const t = useT();
  const today = useToday();
  const questions = useMemo(() => districtQuestions(reading), [reading]);
  const [districts, setDistricts] = useState(questions.length > 0 ? null : ([] as string[]));
  if (!districts) return <DistrictStep questions={questions} onChosen={setDistricts} />;

  const { events, skipped } = withinWindow(chooseDistricts(reading, districts), today);
  const changeDistrict = questions.length > 0 ? () => setDistricts(null) : undefined;

  async function save(confirmed: ReadEvent[]): Promise<void> {
    const calendar = calendarFromEvents(confirmed);
    const saved = await edit(({ [address.id]: latest = address }) =>
      // A new link replaces the earlier one whole.
      url
        ? linkChanges({ ...latest, sources: {} }, { url, districts: districts ?? [] }, calendar, now())
        : planImport(latest, calendar, now()).changes,
    );
    if (!saved) return;
    await setPreferences({ activeId: address.id });
    onSaved?.();
    router.replace(`/address/${address.id}/set-up`);
  }

  if (events.length === 0) {
    return (
      <Screen title={t('importing.title')}>
        <Message
          icon={SearchX}
          title={t('review.noDates')}
          text={
            skipped > 0 ? `${t('review.skipped', { count: skipped })}. ${t('review.skippedText')}` : undefined
          }
        >
          <Button label={t('common.retry')} onPress={changeDistrict ?? onRetry} />
        </Message>
      </Screen>
    );
  }
  return (
    <ReviewScreen
      address={address}
      found={events}
      skipped={skipped}
      isLink={Boolean(url)}
      evidence={evidence}
      actions={actions}
      onChangeDistrict={changeDistrict}
      onConfirm={save}
    />
  );
}
