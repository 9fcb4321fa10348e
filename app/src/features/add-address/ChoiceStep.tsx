import type { LookupResult } from '@waste/core/api/lookup';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

interface Props {
  result: Extract<LookupResult, { status: 'choose' }>;
  onChoose: (id: string) => void;
  onNone: () => void;
}

export function ChoiceStep({ result: { about, choices }, onChoose, onNone }: Props): ReactNode {
  const t = useT();
  return (
    <Screen
      title={t('lookup.title')}
      footer={<Button kind="plain" label={t('lookup.noneOfThese')} onPress={onNone} />}
    >
      <Question title={t(`lookup.choose.${about}`)} />
      <Group>
        {choices.map(({ id, label }) => (
          <Row key={id} title={label} onPress={() => onChoose(id)} />
        ))}
      </Group>
    </Screen>
  );
}
