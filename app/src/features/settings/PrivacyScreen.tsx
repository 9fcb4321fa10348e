import { useQuery } from '@tanstack/react-query';
import type { LegalTexts } from '@waste/core/api/legal';
import type { ReactNode } from 'react';
import { callApi } from '@/api/client';
import { queries } from '@/api/queries';
import { useT } from '@/store/language';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const TOPICS = ['onDevice', 'lookups', 'uploads', 'withAccount', 'credits'] as const;

export function PrivacyScreen(): ReactNode {
  const t = useT();
  const { data: legal } = useQuery(
    { queryKey: ['legal'], queryFn: () => callApi<LegalTexts>('legal') },
    queries,
  );
  return (
    <Screen title={t('settings.privacy')}>
      <Text variant="heading">{t('settings.promise')}</Text>
      {TOPICS.map((topic) => (
        <Group key={topic} title={t(`settings.${topic}`)} padded>
          <Text>{t(`settings.${topic}Text`)}</Text>
        </Group>
      ))}
      {[legal?.privacy, legal?.imprint].map((text) =>
        text ? (
          <Group key={text} padded>
            <Text>{text}</Text>
          </Group>
        ) : null,
      )}
    </Screen>
  );
}
