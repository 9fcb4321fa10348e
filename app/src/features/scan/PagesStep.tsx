import { MOST_PAGES_READ } from '@waste/core/api/imports';
import { useState, type ReactNode } from 'react';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Screen } from '@/ui/Screen';

interface Props {
  pageCount: number;
  onPicked: (pages: number[]) => void;
  onBack: () => void;
}

export function PagesStep({ pageCount, onPicked, onBack }: Props): ReactNode {
  const t = useT();
  const [picked, setPicked] = useState<number[]>([]);
  const pages = Array.from({ length: pageCount }, (_, page) => page);
  const change = (page: number, checked: boolean): void =>
    setPicked(pages.filter((other) => (other === page ? checked : picked.includes(other))));
  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          <Button
            label={t('common.continue')}
            disabled={picked.length === 0}
            onPress={() => onPicked(picked)}
          />
          <Button kind="plain" label={t('common.back')} onPress={onBack} />
        </>
      }
    >
      <Question title={t('scan.whichPages')} text={t('scan.whichPagesText', { most: MOST_PAGES_READ })} />
      <Group>
        {pages.map((page) => (
          <ChoiceRow
            key={page}
            kind="checkbox"
            title={t('scan.page', { number: page + 1 })}
            checked={picked.includes(page)}
            disabled={picked.length === MOST_PAGES_READ && !picked.includes(page)}
            onChange={(checked) => change(page, checked)}
          />
        ))}
      </Group>
    </Screen>
  );
}
