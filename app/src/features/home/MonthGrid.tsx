import { dayOfMonth, type Day, type Month } from '@waste/core/days/day';
import { formatDay, SHORT_WEEKDAYS } from '@waste/core/days/format';
import { weeksOf } from '@waste/core/days/month-grid';
import type { ScheduledCollection } from '@waste/core/schedule/schedule';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

interface Props {
  month: Month;
  collections: ScheduledCollection[];
  today: Day;
  selected: Day | undefined;
  onSelect: (day: Day) => void;
}

export function MonthGrid({ month, collections, today, selected, onSelect }: Props): ReactNode {
  const t = useT();
  const theme = useTheme();

  function cell(day: Day): ReactNode {
    const own = collections.filter(({ date }) => date === day);
    return (
      <Pressable
        key={day}
        role="button"
        aria-label={[formatDay(day, t), ...own.map(({ bin }) => bin.name)].join(', ')}
        onPress={() => onSelect(day)}
        style={({ pressed }) => [
          styles.cell,
          styles.day,
          (day === selected || pressed) && { backgroundColor: theme.accentFill, borderColor: theme.accent },
        ]}
      >
        <Text
          variant={day === today || own.length > 0 ? 'strong' : 'body'}
          colour={day === today ? 'accent' : day < today ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={day === today && styles.today}
        >
          {dayOfMonth(day)}
        </Text>
        <View style={styles.dots}>
          {own.map(({ key, bin }) => (
            <View
              key={key}
              testID={`dot-${day}`}
              style={[styles.dot, { backgroundColor: bin.colour, borderColor: theme.outline }]}
            />
          ))}
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {SHORT_WEEKDAYS[t.language].map((name) => (
          <Text
            key={name}
            variant="caption"
            colour="muted"
            centred
            maxFontSizeMultiplier={1.5}
            style={styles.cell}
          >
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (day ? cell(day) : <View key={column} style={styles.cell} />))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { width: `${100 / 7}%`, paddingVertical: 4 },
  day: {
    minHeight: 52,
    alignItems: 'center',
    gap: 2,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { textDecorationLine: 'underline' },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2, maxWidth: 38 },
  dot: { width: 11, height: 11, borderRadius: 6, borderWidth: StyleSheet.hairlineWidth },
});
