import type { ImportJob } from '@waste/core/api/imports';
import { yearOf } from '@waste/core/days/day';
import { MONTHS } from '@waste/core/days/format';
import { importWindow } from '@waste/core/import/window';
import { useState, type ReactNode } from 'react';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { Button } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { DiscardButton } from './DiscardButton';
import type { Answers } from './scan';

interface Props {
  missing: ImportJob['missing'];
  onAnswer: (answers: Answers) => unknown;
}

/** Nothing is chosen beforehand: a wrong year would move every date. */
export function MissingStep({ missing, onAnswer }: Props): ReactNode {
  const t = useT();
  const { from, until } = importWindow(useToday());
  const [answers, setAnswers] = useState<Answers>({});
  const years = Array.from({ length: yearOf(until) - yearOf(from) + 1 }, (_, later) => yearOf(from) + later);
  const choices = {
    year: years.map((value) => ({ value, label: String(value) })),
    month: MONTHS[t.language].map((label, at) => ({ value: at + 1, label })),
  };
  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          <Button
            label={t('common.continue')}
            disabled={!missing.every((question) => answers[question])}
            onPress={() => onAnswer(answers)}
          />
          <DiscardButton />
        </>
      }
    >
      {missing.flatMap((question, at) => [
        <Question
          key={question}
          title={t(question === 'year' ? 'scan.whichYear' : 'scan.whichMonth')}
          text={at === 0 ? t('scan.notPrinted') : undefined}
        />,
        <Group key={`${question} choices`}>
          {choices[question].map(({ value, label }) => (
            <ChoiceRow
              key={value}
              kind="radio"
              title={label}
              checked={answers[question] === value}
              onChange={() => setAnswers({ ...answers, [question]: value })}
            />
          ))}
        </Group>,
      ])}
    </Screen>
  );
}
