import type { Address } from '@waste/core/address/records';
import { isDay, type Day } from '@waste/core/days/day';
import { collectionDays, scheduleOf } from '@waste/core/schedule/schedule';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { SyncBanners } from '@/features/account/SyncBanners';
import { ProblemBanner } from '@/features/reminders/ProblemBanner';
import { ResumeScan } from '@/features/scan/ResumeScan';
import { useActiveAddress } from '@/store/addresses';
import { setPreferences } from '@/store/edit';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { Banner } from '@/ui/Banner';
import { ListScreen, Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { AddressSwitcher } from './AddressSwitcher';
import { DayGroup } from './DayGroup';
import { NoAddress, NoDates } from './EmptyStates';
import { MonthView } from './MonthView';
import { NextCard } from './NextCard';
import { ChangesBanner, HorizonBanner, NewBinsBanner, RefreshBanner } from './ScheduleBanners';
import { MissingBinsBanner, NowSupportedBanner } from './SourceBanners';

/** Those that can change what the card says stand above it. */
const ABOVE_THE_CARD = [ChangesBanner, RefreshBanner];
const BELOW_THE_CARD = [NewBinsBanner, HorizonBanner, MissingBinsBanner, NowSupportedBanner];

function Dates({ address, openedDay }: { address: Address; openedDay?: Day }): ReactNode {
  const t = useT();
  const today = useToday();
  const { collections } = scheduleOf(address);
  const days = useMemo(() => collectionDays(collections, today), [collections, today]);
  const [chosenView, setView] = useState<'list' | 'month'>();
  const view = chosenView ?? (openedDay && openedDay !== days[0]?.date ? 'month' : 'list');
  const banners = (list: typeof ABOVE_THE_CARD): ReactNode =>
    list.map((Shown, i) => <Shown key={`${address.id}/${i}`} address={address} today={today} />);

  return (
    <ListScreen
      kind="tab"
      data={view === 'list' ? days : []}
      initialNumToRender={4}
      keyExtractor={(_, i) => String(i)}
      renderItem={({ item }) => <DayGroup addressId={address.id} day={item} today={today} />}
    >
      <AddressSwitcher active={address} />
      {address.sources.provider?.sample && (
        <Banner title={t('common.sampleData')} text={t('home.sampleText')} />
      )}
      {banners(ABOVE_THE_CARD)}
      {collections.length > 0 && (
        <Segmented
          label={t('home.view')}
          value={view}
          onChange={setView}
          options={[
            { value: 'list', label: t('home.list') },
            { value: 'month', label: t('home.month') },
          ]}
        />
      )}
      {view === 'list' && days[0] && <NextCard address={address} day={days[0]} today={today} />}
      <ResumeScan />
      <ProblemBanner />
      <SyncBanners />
      {banners(BELOW_THE_CARD)}
      {collections.length === 0 ? (
        <NoDates address={address} />
      ) : (
        view === 'month' && <MonthView address={address} today={today} day={openedDay} />
      )}
    </ListScreen>
  );
}

/** A notification or widget opens `/?address=ID&day=DAY`. */
export function HomeScreen(): ReactNode {
  const opened = useLocalSearchParams<{ address?: string; day?: string }>();
  const address = useActiveAddress();
  const day = opened.day && isDay(opened.day) ? opened.day : undefined;

  useEffect(() => {
    if (!opened.address) return;
    // Cleared, so that a second tap on the same reminder switches again.
    void setPreferences({ activeId: opened.address }).then(() => router.setParams({ address: undefined }));
  }, [opened.address]);

  if (address) return <Dates key={day} address={address} openedDay={day} />;
  return (
    <Screen kind="tab">
      <SyncBanners />
      <NoAddress />
    </Screen>
  );
}
