import type { Offer } from '@waste/core/api/imports';
import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { formatPrice } from './price';
import { WithOffer } from './WithOffer';

interface Props {
  /** The job before this one will hand over its purchase. */
  holdsPurchase: boolean;
  onAgree: (priceCents: number) => void;
  onBack: () => void;
}

function Fee({ offer, holdsPurchase, onAgree, onBack }: Props & { offer: Offer }): ReactNode {
  const t = useT();
  const isFree = offer.priceCents === 0;
  const isPaid = offer.prepaid || (holdsPurchase && offer.unused.length > 0);
  const due = isPaid ? 0 : offer.priceCents;
  const price = formatPrice(due, t);
  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          <Button label={due > 0 ? t('scan.buy', { price }) : t('scan.read')} onPress={() => onAgree(due)} />
          <Button kind="plain" label={t('common.back')} onPress={onBack} />
        </>
      }
    >
      <Question title={due > 0 ? price : t(isFree ? 'scan.free' : 'scan.prepaid')} />
      <Group>
        {!isFree && (
          <Row icon={CalendarCheck} title={t('scan.oneCalendar')} detail={t('scan.oneCalendarText')} />
        )}
        {!isFree && (
          <Row icon={CircleCheck} title={t('scan.onlyOnSuccess')} detail={t('scan.onlyOnSuccessText')} />
        )}
        {!isFree && !offer.movesMoney && (
          <Row icon={BadgeEuro} title={t('scan.noMoney')} detail={t('scan.noMoneyText')} />
        )}
        <Row icon={ShieldCheck} title={t('scan.yourFile')} detail={t('scan.yourFileText')} />
      </Group>
    </Screen>
  );
}

export function FeeStep(props: Props): ReactNode {
  const t = useT();
  return <WithOffer title={t('scan.title')}>{(offer) => <Fee {...props} offer={offer} />}</WithOffer>;
}
