import { useState, type ReactNode } from 'react';
import { useT } from '@/store/language';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';

const CALENDARS = [
  { value: 'apple', label: 'Apple' },
  { value: 'google', label: 'Google' },
  { value: 'outlook', label: 'Outlook' },
] as const;

export function FeedHelp(): ReactNode {
  const t = useT();
  const [calendar, setCalendar] = useState<(typeof CALENDARS)[number]['value']>('apple');
  return (
    <Group title={t('feed.help.title')} note={t('feed.help.note')} padded>
      <Segmented
        label={t('feed.help.title')}
        options={[...CALENDARS]}
        value={calendar}
        onChange={setCalendar}
      />
      <Text variant="small">{t(`feed.help.${calendar}`)}</Text>
    </Group>
  );
}
