import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const TOPICS = ['onDevice', 'lookups', 'uploads', 'withAccount', 'credits'] as const;

export function PrivacyScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('settings.privacy')}>
      <Text variant="heading">{t('settings.promise')}</Text>
      {TOPICS.map((topic) => (
        <Group key={topic} title={t(`settings.${topic}`)} padded>
          <Text>{t(`settings.${topic}Text`)}</Text>
        </Group>
      ))}
    </Screen>
  );
}
