import type { Address } from '@waste/core/address/records';
import { monthOf, shiftMonth, type Day } from '@waste/core/days/day';
import { formatMonth } from '@waste/core/days/format';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '@/store/language';
import { Button, IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { RADIUS, useTheme } from '@/ui/theme';
import { DayGroup } from './DayGroup';
import { MonthGrid } from './MonthGrid';

/** Below this, seven 44-point days need the screen's margins too. */
const NARROW_WIDTH = 350;

interface Props {
  address: Address;
  today: Day;
  /** The day to open on. Otherwise it is the next collection. */
  day?: Day;
}

export function MonthView({ address, today, day }: Props): ReactNode {
  const t = useT();
  const theme = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const { collections } = scheduleOf(address);
  const [first, last] = [monthOf(collections[0]?.date ?? today), monthOf(collections.at(-1)?.date ?? today)];
  const [wantedMonth, setMonth] = useState(monthOf(day ?? today));
  const [tapped, setTapped] = useState(day);

  const month = wantedMonth < first ? first : wantedMonth > last ? last : wantedMonth;
  const ofMonth = collections.filter(({ date }) => monthOf(date) === month);
  const selected =
    tapped && monthOf(tapped) === month
      ? tapped
      : (ofMonth.find(({ date }) => date >= today) ?? ofMonth[0])?.date;

  return (
    <>
      <View style={[styles.card, { backgroundColor: theme.surface }, isNarrow && styles.narrow]}>
        <View style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            label={t('home.previousMonth')}
            disabled={month <= first}
            onPress={() => setMonth(shiftMonth(month, -1))}
          />
          <Text variant="heading" level={2} centred aria-live="polite">
            {formatMonth(month, t)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('home.nextMonth')}
            disabled={month >= last}
            onPress={() => setMonth(shiftMonth(month, 1))}
          />
        </View>
        <MonthGrid
          month={month}
          collections={ofMonth}
          today={today}
          selected={selected}
          onSelect={setTapped}
        />
      </View>
      {selected && (
        <DayGroup
          addressId={address.id}
          today={today}
          day={{ date: selected, collections: ofMonth.filter(({ date }) => date === selected) }}
        />
      )}
      <Button
        kind="plain"
        icon={Plus}
        label={t('home.addDate')}
        onPress={() =>
          router.push({ pathname: '/address/[id]/add-date', params: { id: address.id, date: selected } })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4, borderRadius: RADIUS },
  narrow: { marginHorizontal: -16, borderRadius: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingVertical: 4 },
});
