import type { ImportJob } from '@waste/core/api/imports';
import type { NamedBin } from '@waste/core/bins/names';
import type { UnknownMark } from '@waste/core/import/reading';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PickableBin } from '@/features/bins/BinPicker';
import { useT } from '@/store/language';
import { BinBadge } from '@/ui/BinBadge';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { PagePiece } from './PagePiece';

interface Props {
  job: ImportJob;
  mark: UnknownMark;
  position: { number: number; total: number };
  bins: PickableBin[];
  /** Null for a mark that is no collection. */
  onNamed: (bin: NamedBin | null) => void;
  onBack?: () => void;
}

export function MarkStep({ job, mark, position, bins, onNamed, onBack }: Props): ReactNode {
  const t = useT();
  const days = new Set(mark.dates.map(({ date }) => date)).size;
  return (
    <Screen
      title={position.total > 1 ? t('scan.markNumber', position) : t('scan.title')}
      footer={onBack && <Button kind="plain" label={t('common.back')} onPress={onBack} />}
    >
      <Question title={t('scan.whatIsThis')} text={t('scan.markDays', { count: days })} />
      <PagePiece job={job} area={mark.area} height={140} />
      <Group>
        <Row
          leading={
            <View style={{ width: 36, alignItems: 'center' }}>
              <Icon glyph={Ban} colour="muted" />
            </View>
          }
          title={t('scan.noBin')}
          onPress={() => onNamed(null)}
        />
      </Group>
      <Group>
        {bins.map((bin) => (
          <Row key={bin.key} leading={<BinBadge bin={bin} />} title={bin.name} onPress={() => onNamed(bin)} />
        ))}
      </Group>
    </Screen>
  );
}
