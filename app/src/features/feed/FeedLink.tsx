import { feedPath } from '@waste/core/api/feed';
import { setStringAsync } from 'expo-clipboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Linking, Platform, Share, StyleSheet, View } from 'react-native';
import { serverUrl } from '@/api/client';
import { showToast } from '@/device/toast';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Text } from '@/ui/Text';

const canShare = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

export function FeedLink({ token, disabled }: { token: string; disabled: boolean }): ReactNode {
  const t = useT();
  const url = serverUrl() + feedPath(token);

  async function copy(): Promise<void> {
    const isCopied = await setStringAsync(url).catch(() => false);
    showToast(t(isCopied ? 'feed.copied' : 'feed.notCopied'));
  }
  const subscribe = (): Promise<void> =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => showToast(t('feed.noCalendarApp')));
  // A browser rejects when the resident closes its share sheet.
  const share = (): Promise<unknown> => Share.share({ message: url }).catch(() => {});

  return (
    <Group title={t('feed.yourLink')} padded>
      <Text variant="small" colour="muted" selectable>
        {url}
      </Text>
      <View style={styles.buttons}>
        <Button icon={Copy} label={t('feed.copy')} disabled={disabled} onPress={copy} />
        <Button
          kind="tinted"
          icon={CalendarPlus}
          label={t('feed.subscribe')}
          disabled={disabled}
          onPress={subscribe}
        />
        {canShare() && (
          <Button kind="tinted" icon={Share2} label={t('feed.share')} disabled={disabled} onPress={share} />
        )}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
