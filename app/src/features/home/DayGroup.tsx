import { yearOf, type Day } from '@waste/core/days/day';
import { formatDay, formatFullDay, relativeDay } from '@waste/core/days/format';
import type { CollectionDay } from '@waste/core/schedule/schedule';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { collectionTags, stopOf } from '@/features/dates/collection-tags';
import { useT } from '@/store/language';
import { BinBadge } from '@/ui/BinBadge';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Tags } from '@/ui/Tag';
import { Text } from '@/ui/Text';

interface Props {
  addressId: string;
  day: CollectionDay;
  today: Day;
}

/** One date and its collections. */
export const DayGroup = memo(function DayGroup({
  addressId,
  day: { date, collections },
  today,
}: Props): ReactNode {
  const t = useT();
  const spelled = yearOf(date) === yearOf(today) ? formatDay(date, t) : formatFullDay(date, t);
  return (
    <View testID={`day-${date}`} style={styles.day}>
      <View style={styles.heading}>
        <Text variant="strong" level={2}>
          {spelled}
        </Text>
        <Text variant="small" colour="muted">
          {relativeDay(date, today, t)}
        </Text>
      </View>
      <Group>
        {collections.length === 0 && <Row title={t('home.nothingOnDay')} disabled />}
        {collections.map((collection) => (
          <Row
            key={collection.key}
            leading={<BinBadge bin={collection.bin} />}
            title={collection.bin.name}
            detail={stopOf(collection, t)}
            onPress={() =>
              router.push({
                pathname: '/address/[id]/collection',
                params: { id: addressId, collection: collection.key },
              })
            }
          >
            <Tags tags={collectionTags(collection, t)} />
          </Row>
        ))}
      </Group>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 16,
  },
});
