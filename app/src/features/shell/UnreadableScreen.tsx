import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { shownIfFailed } from '@/store/edit';
import { useT } from '@/store/language';
import { loadState, readStoredText, setUnreadableAside } from '@/store/store';
import { saveFile } from '@/device/files';
import { Button } from '@/ui/Button';
import { Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';

async function saveCopy(): Promise<void> {
  await saveFile('waste-calendar-data.json', 'application/json', (await readStoredText()) ?? '');
}

export function UnreadableScreen(): ReactNode {
  const t = useT();
  return (
    <Screen kind="bare">
      <Message icon={TriangleAlert} title={t('settings.unreadableTitle')} text={t('settings.unreadableText')}>
        <Button label={t('common.retry')} onPress={loadState} />
        <Button kind="tinted" label={t('settings.saveCopy')} onPress={() => shownIfFailed(saveCopy())} />
        <Button
          kind="plain"
          label={t('settings.startAfresh')}
          onPress={() => shownIfFailed(setUnreadableAside())}
        />
      </Message>
    </Screen>
  );
}
