import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Message } from '@/ui/Message';
import { Screen } from '@/ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <Screen kind="bare">
      <Message icon={TriangleAlert} title={t('settings.crashTitle')} text={t('settings.crashText')}>
        <Button label={t('common.retry')} onPress={retry} />
      </Message>
    </Screen>
  );
}
