// Whatever puts the dates in doubt, with what to do about it.
import type { Address } from '@waste/core/address/records';
import { berlinDay } from '@waste/core/days/berlin';
import { daysBetween, yearOf, type Day } from '@waste/core/days/day';
import { formatDate } from '@waste/core/days/format';
import { horizonOf } from '@waste/core/schedule/horizon';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { clearTable } from '@waste/core/schedule/schedule-changes';
import { describeNotice, openNotices } from '@waste/core/sources/describe-notice';
import type { Translator } from '@waste/core/texts/translate';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { refreshAndTell } from '@/features/refresh/refresh-and-tell';
import { useLostAddresses } from '@/features/refresh/refresh';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { Banner, type Action } from '@/ui/Banner';

const SHOWN_NOTICES = 6;
const STALE_AFTER_DAYS = 7;

interface Props {
  address: Address;
  today: Day;
}

export const importAction = ({ id }: Address, t: Translator): Action => ({
  label: t('importing.title'),
  onPress: () => router.push({ pathname: '/import', params: { address: id } }),
});

export function ChangesBanner({ address, today }: Props): ReactNode {
  const t = useT();
  const lines = openNotices(address, today).map((notice) => describeNotice(address, notice, t));
  if (lines.length === 0) return null;
  const more =
    lines.length > SHOWN_NOTICES ? [t('home.moreChanges', { count: lines.length - SHOWN_NOTICES })] : [];
  return (
    <Banner
      tone="warning"
      title={t('home.changed')}
      text={[...lines.slice(0, SHOWN_NOTICES), ...more].join('\n')}
      actions={[{ label: t('home.understood'), onPress: () => edit(clearTable(address, 'notices')) }]}
    />
  );
}

export function NewBinsBanner({ address }: Props): ReactNode {
  const t = useT();
  const names = scheduleOf(address).bins.flatMap(({ isNew, name }) => (isNew ? name : []));
  if (names.length === 0) return null;
  const choose = { label: t('home.chooseBins'), onPress: () => router.push(`/address/${address.id}/bins`) };
  return <Banner title={t('home.newBins')} text={names.join(', ')} actions={[choose]} />;
}

export function HorizonBanner({ address, today }: Props): ReactNode {
  const t = useT();
  const horizon = horizonOf(scheduleOf(address), today);
  if (!horizon || horizon.kind === 'no-dates') return null;
  const refreshes = Boolean(address.sources.provider ?? address.sources.link);
  const date = formatDate(horizon.last, t);
  const title =
    horizon.kind === 'bin-ending'
      ? t('home.binEnding', { bin: t(`categories.${horizon.category}`), date })
      : refreshes && yearOf(horizon.last) < yearOf(today)
        ? t('home.yearMissing', { year: yearOf(today) })
        : t(`home.${horizon.kind}`, { date });
  return (
    <Banner
      tone="warning"
      title={title}
      text={t(refreshes ? 'home.comesByItself' : 'home.importNext')}
      actions={[importAction(address, t)]}
    />
  );
}

export function RefreshBanner({ address, today }: Props): ReactNode {
  const t = useT();
  const isLost = useLostAddresses((lost) => lost[address.id]);
  const { provider, link } = address.sources;
  if (provider && isLost) {
    const again = {
      label: t('home.lookUpAgain'),
      onPress: () => router.push({ pathname: '/add-address', params: { address: address.id } }),
    };
    return <Banner tone="warning" title={t('home.lostTitle')} text={t('home.lostText')} actions={[again]} />;
  }
  const [oldest] = [provider, link].flatMap((source) => (source ? berlinDay(source.updatedAt) : [])).sort();
  if (!oldest || daysBetween(oldest, today) <= STALE_AFTER_DAYS) return null;
  const refresh = { label: t('addresses.refresh'), onPress: () => refreshAndTell(address) };
  return (
    <Banner
      tone="warning"
      title={t('home.staleTitle', { date: formatDate(oldest, t) })}
      text={t('home.staleText')}
      actions={[refresh]}
    />
  );
}
