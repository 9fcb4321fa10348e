import { withoutAddresses } from '@waste/core/sync/membership';
import type { SyncState } from '@waste/core/sync/state';
import type { TextKey } from '@waste/core/texts/translate';
import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { confirm } from '@/device/confirm';
import { saveFile } from '@/device/files';
import { showToast } from '@/device/toast';
import { useAddresses } from '@/store/addresses';
import { shownIfFailed } from '@/store/edit';
import { currentT, useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { updateState } from '@/store/store';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { showFailure } from './failures';
import { callAsUser, deleteAccount, signOut, useSync } from './session';
import { syncNow, useSyncTrouble } from './sync';
import { SyncProblem } from './SyncBanners';

async function exportData(): Promise<void> {
  await syncNow();
  const data = await callAsUser('account/export');
  await saveFile('abfallkalender-konto.json', 'application/json', JSON.stringify(data, null, 2));
}

async function askAndDelete(): Promise<void> {
  const t = currentT();
  if (!(await confirm(t('account.deleteQuestion'), t('account.delete'), t('common.cancel')))) return;
  await deleteAccount();
  showToast(t('account.deleted'));
}

async function askAndRemove(): Promise<void> {
  const t = currentT();
  if (await confirm(t('account.removeQuestion'), t('common.delete'), t('common.cancel'))) {
    await shownIfFailed(updateState(withoutAddresses));
  }
}

function useStatus({ session, outbox }: SyncState): TextKey {
  const online = useOnline();
  const trouble = useSyncTrouble();
  if (session !== 'active' || trouble === 'full') return 'account.status.paused';
  if (!online || trouble) return outbox.length > 0 ? 'account.status.waiting' : 'account.status.unreachable';
  return outbox.length > 0 ? 'account.status.syncing' : 'account.status.synced';
}

function FeedRow(): ReactNode {
  const t = useT();
  return (
    <Row
      icon={CalendarSync}
      title={t('feed.title')}
      detail={t('feed.summary')}
      onPress={() => router.push('/feed')}
    />
  );
}

function SignedIn({ sync }: { sync: SyncState }): ReactNode {
  const t = useT();
  const status = useStatus(sync);
  const disabled = !useOnline() || sync.session !== 'active';
  return (
    <>
      <SyncProblem />
      <Group title={t('account.title')} note={t('account.signedInNote')}>
        <Row icon={CircleUser} title={sync.email} detail={t(status)} />
        <FeedRow />
        <Row
          icon={Download}
          tone="accent"
          title={t('account.export')}
          disabled={disabled}
          onPress={() => exportData().catch(showFailure)}
        />
        <Row
          icon={LogOut}
          tone="accent"
          title={t('account.signOut')}
          onPress={() => shownIfFailed(signOut())}
        />
        <Row
          icon={UserX}
          tone="danger"
          title={t('account.delete')}
          disabled={disabled}
          onPress={() => askAndDelete().catch(showFailure)}
        />
      </Group>
    </>
  );
}

/** For Settings. */
export function AccountSection(): ReactNode {
  const t = useT();
  const sync = useSync();
  const hasAddresses = useAddresses().length > 0;
  if (sync && sync.session !== 'ended') return <SignedIn sync={sync} />;
  return (
    <Group title={t('account.title')}>
      <Row
        icon={CircleUser}
        title={t('account.signIn')}
        detail={t('account.why')}
        onPress={() => router.push('/sign-in')}
      />
      <FeedRow />
      {sync && hasAddresses && (
        <Row icon={Eraser} tone="danger" title={t('account.remove')} onPress={askAndRemove} />
      )}
    </Group>
  );
}
