import type { Address } from '@waste/core/address/records';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { BinBadge } from '@/ui/BinBadge';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { BinChoice } from './BinChoice';

export function BinsScreen({ address }: { address: Address }): ReactNode {
  const t = useT();
  const used = scheduleOf(address).bins.filter((bin) => bin.used);
  return (
    <BinChoice address={address} submitLabel={t('common.save')} onSaved={router.back}>
      {used.length > 0 && (
        <Group title={t('bins.looks')}>
          {used.map((bin) => (
            <Row
              key={bin.key}
              leading={<BinBadge bin={bin} size={28} />}
              title={bin.name}
              onPress={() =>
                router.push({ pathname: '/address/[id]/bin', params: { id: address.id, bin: bin.key } })
              }
            />
          ))}
        </Group>
      )}
    </BinChoice>
  );
}
