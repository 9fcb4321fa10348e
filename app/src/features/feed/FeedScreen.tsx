import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { confirm } from '@/device/confirm';
import { accountFailureText } from '@/features/account/failures';
import { useSync } from '@/features/account/session';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { OfflineBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Loading, Message } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { FeedChoices } from './FeedChoices';
import { FeedHelp } from './FeedHelp';
import { FeedLink } from './FeedLink';
import { useFeed } from './use-feed';

function OwnFeed({ accountId }: { accountId: string }): ReactNode {
  const t = useT();
  const online = useOnline();
  const { feed, failure, isSaving, reload, renew, choose, revoke } = useFeed(accountId);

  if (feed === undefined) {
    if (!failure) return <Loading />;
    return (
      <Message
        icon={online ? CloudOff : WifiOff}
        title={t(online ? 'feed.notLoaded' : 'common.offline')}
        text={t(online ? accountFailureText(failure) : 'feed.needsNetwork')}
      >
        <Button label={t('common.retry')} onPress={reload} disabled={!online} />
      </Message>
    );
  }
  const offline = !online && <OfflineBanner text={t('feed.needsNetwork')} />;
  if (feed === null) {
    return (
      <>
        {offline}
        <Message icon={CalendarSync} title={t('feed.intro.title')} text={t('feed.intro.text')}>
          <Button
            label={t('feed.create')}
            onPress={() => renew({ addressIds: null, alarm: false })}
            busy={isSaving}
            disabled={!online}
          />
        </Message>
      </>
    );
  }

  const isLocked = !online || isSaving;
  async function ifConfirmed(action: 'regenerate' | 'revoke', act: () => void): Promise<void> {
    if (await confirm(t(`feed.${action}Question`), t(`feed.${action}`), t('common.cancel'))) act();
  }
  return (
    <>
      {offline}
      <FeedLink token={feed.token} disabled={isLocked} />
      <FeedChoices options={feed} disabled={isLocked} onChange={choose} />
      <FeedHelp />
      <Group note={t('feed.secretNote')}>
        <Row
          tone="accent"
          title={t('feed.regenerate')}
          disabled={isLocked}
          onPress={() => ifConfirmed('regenerate', () => renew(feed))}
        />
        <Row
          tone="danger"
          title={t('feed.revoke')}
          disabled={isLocked}
          onPress={() => ifConfirmed('revoke', revoke)}
        />
      </Group>
    </>
  );
}

export function FeedScreen(): ReactNode {
  const t = useT();
  const sync = useSync();
  return (
    <Screen title={t('feed.title')}>
      {sync?.session === 'active' ? (
        <OwnFeed accountId={sync.accountId} />
      ) : (
        <Message
          icon={CalendarSync}
          title={t('feed.intro.title')}
          text={`${t('feed.intro.text')} ${t('feed.needsAccount')}`}
        >
          <Button label={t('account.signIn')} onPress={() => router.push('/sign-in')} />
        </Message>
      )}
    </Screen>
  );
}
