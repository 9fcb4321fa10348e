import type { Address } from '@waste/core/address/records';
import { daysBetween, type Day } from '@waste/core/days/day';
import { capitalise, formatDay, formatDayAndMonth, relativeDay, weekdayName } from '@waste/core/days/format';
import type { CollectionDay } from '@waste/core/schedule/schedule';
import { setDone } from '@waste/core/schedule/schedule-changes';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { collectionTags, stopOf } from '@/features/dates/collection-tags';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { BinPicture } from '@/ui/BinBadge';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Tags } from '@/ui/Tag';
import { Text } from '@/ui/Text';

interface Props {
  address: Address;
  day: CollectionDay;
  today: Day;
}

/** What goes out next, and when. */
export function NextCard({ address, day: { date, collections }, today }: Props): ReactNode {
  const t = useT();
  const daysLeft = daysBetween(today, date);
  const relative = relativeDay(date, today, t);
  const isThisWeek = daysLeft > 1 && daysLeft < 7;
  const isOut = Boolean(address.done[date]);
  const isPutOut = collections.some(({ place }) => !place);

  return (
    <Group padded>
      <View testID="next-collection" style={styles.card}>
        <View>
          <Text variant="small" colour="muted" level={2}>
            {t('home.next')}
          </Text>
          <Text variant="display" maxFontSizeMultiplier={1.25}>
            {isThisWeek ? weekdayName(date, t) : capitalise(relative)}
          </Text>
          <Text>{isThisWeek ? `${formatDayAndMonth(date, t)}, ${relative}` : formatDay(date, t)}</Text>
        </View>
        {collections.map((collection) => (
          <View key={collection.key} style={styles.bin}>
            <BinPicture bin={collection.bin} size={collections.length > 2 ? 52 : 68} />
            <View style={styles.name}>
              <Text variant="heading">{collection.bin.name}</Text>
              {!!stopOf(collection, t) && <Text variant="small">{stopOf(collection, t)}</Text>}
              <Tags tags={collectionTags(collection, t)} />
            </View>
          </View>
        ))}
      </View>
      {daysLeft <= 1 && isPutOut && (
        <Button
          kind={isOut ? 'success' : 'tinted'}
          icon={isOut ? CircleCheck : Circle}
          label={t(isOut ? 'home.isOut' : 'home.markOut')}
          onPress={() => edit(setDone(address.id, date, !isOut))}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  bin: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  name: { flex: 1 },
});
