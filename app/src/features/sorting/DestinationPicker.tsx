import { DESTINATION_NAMES, DESTINATIONS, type Destination } from '@waste/core/sorting/destinations';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useT } from '@/store/language';
import { BinBadge } from '@/ui/BinBadge';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { usualLook } from './use-advice';

interface Props {
  chosen: Destination | undefined;
  countOf: (destination: Destination) => number;
  onChoose: (destination: Destination | undefined) => void;
}

/** Every bin and collection point, or only the chosen one until it is pressed again. */
export function DestinationPicker({ chosen, countOf, onChoose }: Props): ReactNode {
  const t = useT();
  return (
    <Group>
      {(chosen ? [chosen] : DESTINATION_NAMES).map((destination) => (
        <Row
          key={destination}
          title={t(`sorting.to.${destination}`)}
          detail={t('sorting.entries', { count: countOf(destination) })}
          leading={<BinBadge bin={usualLook(DESTINATIONS[destination])} />}
          trailing={chosen && <Icon glyph={X} />}
          aria-expanded={!!chosen}
          onPress={() => onChoose(chosen ? undefined : destination)}
        />
      ))}
    </Group>
  );
}
