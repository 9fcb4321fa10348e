import type { DistrictQuestion } from '@waste/core/import/districts';
import { useState, type ReactNode } from 'react';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Screen } from '@/ui/Screen';

interface Props {
  questions: DistrictQuestion[];
  onChosen: (districts: string[]) => void;
}

export function DistrictStep({ questions, onChosen }: Props): ReactNode {
  const t = useT();
  // By question. Null is "none of these", for a bin that the resident does not have.
  const [answers, setAnswers] = useState<Record<number, string | null>>({});
  const chosen = Object.values(answers).flatMap((district) => district ?? []);
  const isComplete = chosen.length > 0 && Object.keys(answers).length === questions.length;

  return (
    <Screen
      title={t('importing.title')}
      footer={<Button label={t('common.continue')} disabled={!isComplete} onPress={() => onChosen(chosen)} />}
    >
      <Question title={t('review.whichDistrict')} text={t('review.whichDistrictText')} />
      {questions.map(({ bin, districts }, at) => (
        <Group key={at} title={bin ?? undefined}>
          {[...districts, ...(bin ? [null] : [])].map((district) => (
            <ChoiceRow
              key={district ?? ''}
              kind="radio"
              title={district ?? t('lookup.noneOfThese')}
              checked={answers[at] === district}
              onChange={() => setAnswers({ ...answers, [at]: district })}
            />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
