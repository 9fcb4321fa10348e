import type { Address } from '@waste/core/address/records';
import { berlinDay } from '@waste/core/days/berlin';
import { formatDate } from '@waste/core/days/format';
import { SOURCE_KINDS } from '@waste/core/schedule/schedule';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { refreshAndTell } from '@/features/refresh/refresh-and-tell';
import { editWithUndo } from '@/store/edit';
import { useT } from '@/store/language';
import { IconButton } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';

export function SourcesGroup({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { id, sources } = address;
  return (
    <Group title={t('addresses.sources')}>
      {SOURCE_KINDS.map((kind) => {
        const source = sources[kind];
        if (!source) return null;
        const name = 'authority' in source ? source.authority.name : t(`collection.origin.${kind}`);
        const remove = (): unknown =>
          editWithUndo(
            address,
            [{ addressId: id, table: 'sources', key: kind, value: null }],
            t('addresses.sourceRemoved'),
          );
        return (
          <Row
            key={kind}
            title={name}
            detail={t('addresses.fetchedOn', { date: formatDate(berlinDay(source.updatedAt), t) })}
            trailing={
              <IconButton
                icon={Trash2}
                label={t('addresses.removeSource', { source: name })}
                onPress={remove}
              />
            }
          />
        );
      })}
      {(sources.provider ?? sources.link) && (
        <Row
          icon={RefreshCw}
          tone="accent"
          title={t('addresses.refresh')}
          onPress={() => refreshAndTell(address)}
        />
      )}
      {!sources.provider && (
        <Row
          icon={RefreshCw}
          title={t('lookup.search')}
          onPress={() => router.push({ pathname: '/add-address', params: { address: id } })}
        />
      )}
      <Row
        icon={FileUp}
        title={t('importing.title')}
        onPress={() => router.push({ pathname: '/import', params: { address: id } })}
      />
    </Group>
  );
}
