import Constants from 'expo-constants';
import { router } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { AccountSection } from '@/features/account/AccountSection';
import { setPreferences } from '@/store/edit';
import { useT } from '@/store/language';
import { useStore } from '@/store/store';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

export function SettingsScreen(): ReactNode {
  const t = useT();
  const chosen = useStore(({ state }) => state.language);
  const languages = [
    { language: null, name: t('settings.deviceLanguage') },
    { language: 'de', name: 'Deutsch' },
    { language: 'en', name: 'English' },
  ] as const;

  return (
    <Screen kind="tab" title={t('settings.title')}>
      <AccountSection />
      <Group>
        <Row icon={Receipt} title={t('purchases.restore')} onPress={() => router.push('/purchases')} />
      </Group>
      <Group title={t('settings.language')}>
        {languages.map(({ language, name }) => (
          <ChoiceRow
            key={language ?? ''}
            kind="radio"
            title={name}
            checked={language === chosen}
            onChange={() => setPreferences({ language })}
          />
        ))}
      </Group>
      <Group
        title={t('settings.about')}
        note={`${t('common.appName')} ${Constants.expoConfig?.version ?? ''}`}
      >
        <Row
          icon={ShieldCheck}
          title={t('settings.privacy')}
          detail={t('settings.promise')}
          onPress={() => router.push('/privacy')}
        />
      </Group>
    </Screen>
  );
}
