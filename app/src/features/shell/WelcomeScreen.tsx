import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { setPreferences } from '@/store/edit';
import { useT } from '@/store/language';
import { BinsAtTheKerb } from '@/ui/BinsAtTheKerb';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

async function begin(path: '/add-address' | '/settings'): Promise<void> {
  if (!(await setPreferences({ onboarded: true }))) return;
  router.dismissTo('/');
  router.navigate(path);
}

export function WelcomeScreen(): ReactNode {
  const t = useT();
  return (
    <Screen kind="bare" footer={<Button label={t('welcome.start')} onPress={() => begin('/add-address')} />}>
      <View style={{ flexGrow: 1, justifyContent: 'center', gap: 24 }}>
        <BinsAtTheKerb />
        <Text variant="title" level={1} centred>
          {t('welcome.title')}
        </Text>
        <Group>
          <Row icon={MapPin} title={t('welcome.address')} detail={t('welcome.addressText')} />
          <Row icon={Bell} title={t('welcome.reminder')} detail={t('welcome.reminderText')} />
          <Row icon={ShieldCheck} title={t('welcome.free')} detail={t('settings.promise')} />
        </Group>
        <Button kind="plain" label={t('welcome.haveData')} onPress={() => begin('/settings')} />
      </View>
    </Screen>
  );
}
