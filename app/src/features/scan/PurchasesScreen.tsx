import { useMutation } from '@tanstack/react-query';
import type { Offer, Purchase } from '@waste/core/api/imports';
import Receipt from 'lucide-react-native/icons/receipt-euro';
import type { ReactNode } from 'react';
import { failureText } from '@/api/client';
import { queries } from '@/api/queries';
import { showToast } from '@/device/toast';
import { useT } from '@/store/language';
import { Group } from '@/ui/Group';
import { Message, Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { callAsDevice } from './api';
import { formatPrice } from './price';
import { WithOffer } from './WithOffer';

function Purchases({ offer, refresh }: { offer: Offer; refresh: () => Promise<unknown> }): ReactNode {
  const t = useT();
  const { mutate: refund, isPending } = useMutation(
    {
      mutationFn: ({ id }: Purchase) => callAsDevice(`purchases/${id}/refund`, { method: 'POST' }),
      onSettled: async (_, error) => {
        await refresh();
        showToast(t(error ? failureText(error) : 'purchases.refunded'));
      },
    },
    queries,
  );
  const unused = offer.unused.filter(({ priceCents }) => priceCents > 0);
  if (unused.length === 0)
    return <Message icon={Receipt} title={t('purchases.none')} text={t('purchases.noneText')} />;
  return (
    <>
      <Question title={t('purchases.unused', { count: unused.length })} text={t('purchases.unusedText')} />
      {unused.map((purchase) => (
        <Group key={purchase.id} note={offer.movesMoney ? undefined : t('scan.noMoneyText')}>
          <Row title={t('purchases.product')} value={formatPrice(purchase.priceCents, t)} />
          <Row
            tone="accent"
            title={t('purchases.refund')}
            disabled={isPending}
            onPress={() => refund(purchase)}
          />
        </Group>
      ))}
    </>
  );
}

export function PurchasesScreen(): ReactNode {
  const title = useT()('purchases.title');
  return (
    <WithOffer title={title}>
      {(offer, refresh) => (
        <Screen title={title}>
          <Purchases offer={offer} refresh={refresh} />
        </Screen>
      )}
    </WithOffer>
  );
}
