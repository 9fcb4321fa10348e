import type { WasteItem } from '@waste/core/api/waste-items';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { BinBadge } from '@/ui/BinBadge';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Explanation } from './Answer';
import { useAdvice } from './use-advice';

/** Opens in place, so that a long list keeps its position. */
export function ItemRow({ item }: { item: WasteItem }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { place, look } = useAdvice(item);
  return (
    <View>
      <Row
        title={item.name[t.language]}
        detail={t(`sorting.to.${place}`)}
        leading={<BinBadge bin={look} />}
        trailing={<Icon glyph={open ? ChevronUp : ChevronDown} colour="outline" size={18} />}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.opened}>
          <Explanation item={item} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ opened: { paddingHorizontal: 16, paddingBottom: 16 } });
