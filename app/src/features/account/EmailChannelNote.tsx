import { reminderEmail } from '@waste/core/sync/state';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { Banner } from '@/ui/Banner';
import { useSync } from './session';
import { useSyncTrouble } from './sync';
import { SyncProblem } from './SyncBanners';

/** For an address that reminds by e-mail: where the mails go, or why they do not yet. */
export function EmailChannelNote(): ReactNode {
  const t = useT();
  const sync = useSync();
  const trouble = useSyncTrouble();
  const online = useOnline();
  const email = reminderEmail(sync);
  if (!sync || !email) {
    const signIn = { label: t('account.signIn'), onPress: () => router.push('/sign-in') };
    return (
      <Banner
        tone="warning"
        title={t('account.mails.signIn')}
        text={t('account.mails.signInText')}
        actions={[signIn]}
      />
    );
  }
  if (sync.session === 'expired' || trouble === 'full') return <SyncProblem />;
  if (sync.outbox.length > 0 && (trouble || !online)) {
    return <Banner tone="warning" title={t('account.mails.waiting')} text={t('account.mails.waitingText')} />;
  }
  return <Banner icon={Mail} title={t('account.mails.goTo')} text={email} />;
}
