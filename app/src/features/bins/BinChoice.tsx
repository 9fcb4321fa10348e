import type { Address } from '@waste/core/address/records';
import { binOffers, describeOffer, firstAnswers, unansweredCategory } from '@waste/core/schedule/bin-offers';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { chooseBins } from '@waste/core/schedule/schedule-changes';
import { useMemo, useState, type ReactNode } from 'react';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { BinBadge } from '@/ui/BinBadge';
import { Button } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Screen } from '@/ui/Screen';
import { Tags } from '@/ui/Tag';
import { Text } from '@/ui/Text';

interface Props {
  address: Address;
  submitLabel: string;
  onSaved: () => void;
  children?: ReactNode;
}

/** "Which bins do you have?" */
export function BinChoice({ address, submitLabel, onSaved, children }: Props): ReactNode {
  const t = useT();
  const today = useToday();
  const schedule = scheduleOf(address);
  const offers = useMemo(() => binOffers(schedule), [schedule]);
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const answers = { ...firstAnswers(offers), ...ticked };
  const unanswered = unansweredCategory(offers, answers);
  const withVariants = [...new Set(offers.flatMap(({ bin, isVariant }) => (isVariant ? bin.category : [])))];

  const rowsOf = (shown: typeof offers): ReactNode =>
    shown.map((offer) => (
      <ChoiceRow
        key={offer.bin.key}
        kind="checkbox"
        leading={<BinBadge bin={offer.bin} />}
        title={offer.bin.name}
        detail={describeOffer(offer, today, t)}
        checked={answers[offer.bin.key] ?? false}
        onChange={(checked) => setTicked({ ...ticked, [offer.bin.key]: checked })}
      />
    ));
  const others = offers.filter(({ bin }) => !withVariants.includes(bin.category));

  const footer = (
    <>
      {unanswered && (
        <Text variant="small" colour="muted" centred>
          {t('bins.chooseVariant', { bin: t(`categories.${unanswered}`) })}
        </Text>
      )}
      <Button
        label={submitLabel}
        disabled={Boolean(unanswered)}
        onPress={async () => (await edit(chooseBins(address.id, answers))) && onSaved()}
      />
    </>
  );

  return (
    <Screen title={t('bins.title')} footer={footer}>
      <Question title={t('bins.question')} text={t('bins.questionText')} />
      {address.sources.provider?.sample && <Tags tags={[{ label: t('common.sampleData') }]} />}
      {withVariants.map((category) => (
        <Group key={category} title={t(`categories.${category}`)} note={t('bins.variants')}>
          {rowsOf(offers.filter(({ bin }) => bin.category === category))}
        </Group>
      ))}
      {others.length > 0 && <Group>{rowsOf(others)}</Group>}
      {children}
    </Screen>
  );
}
