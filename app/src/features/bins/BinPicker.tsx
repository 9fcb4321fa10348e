import type { BinLook } from '@waste/core/address/records';
import { CATEGORIES, CATEGORY_COLOURS } from '@waste/core/bins/category';
import type { Translator } from '@waste/core/texts/translate';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useT } from '@/store/language';
import { BinBadge } from '@/ui/BinBadge';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';

export type PickableBin = BinLook & { key: string };

/** The given bins, then a plain one of each kind that they lack. */
export const pickableBins = (bins: PickableBin[], t: Translator): PickableBin[] => [
  ...bins,
  ...CATEGORIES.filter((category) => category === 'other' || !bins.some((bin) => bin.category === category))
    .map((category) => ({
      key: `own~${category}`,
      name: t(`categories.${category}`),
      category,
      colour: CATEGORY_COLOURS[category],
    }))
    .filter(({ key }) => !bins.some((bin) => bin.key === key)),
];

interface Props {
  bins: PickableBin[];
  value: PickableBin | undefined;
  onChange: (bin: PickableBin) => void;
}

/** A list of bins that folds up once one is chosen. */
export function BinPicker({ bins, value, onChange }: Props): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  function pick(bin: PickableBin): void {
    setOpen(false);
    onChange(bin);
  }
  return (
    <Group title={t('ownDates.bin')}>
      {value && !isOpen ? (
        <Row
          leading={<BinBadge bin={value} />}
          title={value.name}
          aria-expanded={false}
          trailing={<Icon glyph={ChevronDown} />}
          onPress={() => setOpen(true)}
        />
      ) : (
        bins.map((bin) => (
          <ChoiceRow
            key={bin.key}
            kind="radio"
            leading={<BinBadge bin={bin} />}
            title={bin.name}
            checked={bin.key === value?.key}
            onChange={() => pick(bin)}
          />
        ))
      )}
    </Group>
  );
}
