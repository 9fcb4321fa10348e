import type { WasteItem } from '@waste/core/api/waste-items';
import { formatDay, relativeDay } from '@waste/core/days/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { BinBadge } from '@/ui/BinBadge';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useAdvice } from './use-advice';

/** The item's note, what the resident's own bins change about it, and their next collection. */
export function Explanation({ item }: { item: WasteItem }): ReactNode {
  const t = useT();
  const today = useToday();
  const { rule, next } = useAdvice(item);
  return (
    <View style={styles.explanation}>
      <Text>{rule ? t(`sorting.because.${rule}`) : item.note[t.language]}</Text>
      {next && (
        <View style={styles.line}>
          <Icon glyph={CalendarDays} colour="muted" />
          <View style={styles.texts}>
            <Text variant="strong">
              {t(next.place ? 'sorting.nextStop' : 'sorting.next', { day: formatDay(next.date, t) })}
            </Text>
            <Text variant="small" colour="muted">
              {[next.bin.name, relativeDay(next.date, today, t), next.place].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

export function Answer({ item, title }: { item: WasteItem; title?: string }): ReactNode {
  const t = useT();
  const { place, look } = useAdvice(item);
  return (
    <Group padded title={title} note={t('sorting.localRules')}>
      <View role="status" style={styles.line}>
        <BinBadge bin={look} size={56} />
        <View style={styles.texts}>
          <Text colour="muted">{item.name[t.language]}</Text>
          <Text variant="heading" level={2}>
            {t(`sorting.to.${place}`)}
          </Text>
        </View>
      </View>
      <Explanation item={item} />
    </Group>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
