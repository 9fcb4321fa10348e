import { labelOf, liveRecords } from '@waste/core/address/household';
import { ACCOUNT_LIMITS, type PushNotice } from '@waste/core/api/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useActiveAddress, useAddress } from '@/store/addresses';
import { setPreferences, shownIfFailed } from '@/store/edit';
import { useT } from '@/store/language';
import { updateState } from '@/store/store';
import { Banner } from '@/ui/Banner';
import { useSync } from './session';
import { useSyncTrouble } from './sync';

const dismiss = ({ kind, addressId }: PushNotice): Promise<boolean> =>
  shownIfFailed(
    updateState(({ sync, ...state }) => ({
      ...state,
      sync: sync && {
        ...sync,
        notices: sync.notices.filter((other) => other.kind !== kind || other.addressId !== addressId),
      },
    })),
  );

function NoticeBanner({ notice }: { notice: PushNotice }): ReactNode {
  const t = useT();
  const address = useAddress(notice.addressId);
  const active = useActiveAddress();
  if (!address) return null;
  const label = labelOf(address);
  if (notice.kind === 'mail-missed') {
    const close = { label: t('common.close'), onPress: () => dismiss(notice) };
    return (
      <Banner
        tone="warning"
        title={t('account.mailMissed.title')}
        text={t('account.mailMissed.text', { label })}
        actions={[close]}
      />
    );
  }
  // The active address shows what moved by itself.
  if (address === active || liveRecords(address.notices).length === 0) return null;
  const show = {
    label: t('account.scheduleChanged.show'),
    onPress: () => setPreferences({ activeId: address.id }),
  };
  return <Banner tone="warning" title={t('account.scheduleChanged.title', { label })} actions={[show]} />;
}

/** What keeps this device from syncing and needs the resident, if anything. */
export function SyncProblem(): ReactNode {
  const t = useT();
  const session = useSync()?.session;
  const trouble = useSyncTrouble();
  if (session === 'expired') {
    const signIn = { label: t('account.signIn'), onPress: () => router.push('/sign-in') };
    return (
      <Banner
        tone="warning"
        title={t('account.expired.title')}
        text={t('account.expired.text')}
        actions={[signIn]}
      />
    );
  }
  if (session !== 'active' || trouble !== 'full') return null;
  return (
    <Banner tone="danger" title={t('account.full.title')} text={t('account.full.text', ACCOUNT_LIMITS)} />
  );
}

/** For the top of Home. Usually nothing. */
export function SyncBanners(): ReactNode {
  const notices = useSync()?.notices ?? [];
  return (
    <>
      <SyncProblem />
      {notices.map((notice) => (
        <NoticeBanner key={notice.kind + notice.addressId} notice={notice} />
      ))}
    </>
  );
}
