import { daySchema } from '@waste/core/address/forms';
import type { Address } from '@waste/core/address/records';
import { capitalise, formatFullDay, relativeDay } from '@waste/core/days/format';
import { scheduleOf, type ScheduledCollection } from '@waste/core/schedule/schedule';
import { moveCollection, removeCollection, setRule } from '@waste/core/schedule/schedule-changes';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { editWithUndo } from '@/store/edit';
import { useT } from '@/store/language';
import { useToday } from '@/store/today';
import { Banner } from '@/ui/Banner';
import { BinPicture } from '@/ui/BinBadge';
import { Button } from '@/ui/Button';
import { errorOf } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { PickerField } from '@/ui/PickerField';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Tags } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { NotFound } from '@/ui/WithAddress';
import { collectionTags, stopOf } from './collection-tags';

interface Props {
  address: Address;
  collection: ScheduledCollection;
}

function DateEditor({ address, collection }: Props): ReactNode {
  const t = useT();
  const [date, setDate] = useState(collection.date);
  const error = errorOf(daySchema(useToday()), date);
  const save = async (): Promise<unknown> =>
    (await editWithUndo(
      address,
      moveCollection(address.id, collection, date),
      t('collection.dateChanged'),
    )) && router.back();
  return (
    <Group padded>
      <PickerField mode="date" label={t('collection.date')} value={date} error={error} onChange={setDate} />
      <Button label={t('common.save')} disabled={Boolean(error)} onPress={save} />
    </Group>
  );
}

function Detail({ address, collection }: Props): ReactNode {
  const t = useT();
  const today = useToday();
  const [isEditing, setEditing] = useState(false);
  const { id, sources } = address;
  const { bin, date, origin, holiday, ruleId, note } = collection;
  const provider = origin === 'provider' ? sources.provider : null;
  const source = provider?.sample
    ? t('common.sampleData')
    : (provider?.authority.name ?? t(`collection.origin.${origin}`));
  const remove = (changes: Parameters<typeof editWithUndo>[1], message: string) => (): void => {
    router.back();
    void editWithUndo(address, changes, message);
  };

  return (
    <Screen title={t('collection.title')}>
      <View style={{ alignItems: 'center', gap: 4 }}>
        <BinPicture bin={bin} />
        <Text variant="title" level={2} centred style={{ marginTop: 8 }}>
          {bin.name}
        </Text>
        <Text centred>{formatFullDay(date, t)}</Text>
        <Text colour="muted">{capitalise(relativeDay(date, today, t))}</Text>
        <Tags tags={collectionTags(collection, t)} />
      </View>
      {holiday && (
        <Banner
          tone="warning"
          title={t.language === 'de' ? holiday.localName : holiday.name}
          text={t('collection.holidayText')}
        />
      )}
      {collection.uncertain && <Banner tone="warning" title={t('collection.uncertainText')} />}
      {collection.unconfirmed && <Banner tone="warning" title={t('collection.unconfirmedText')} />}
      <Group>
        {[stopOf(collection, t), note].map((line) => (line ? <Row key={line} title={line} /> : null))}
        <Row title={t('collection.source')} value={source} />
      </Group>
      {isEditing && <DateEditor address={address} collection={collection} />}
      <Group>
        {!isEditing && (
          <Row
            icon={CalendarDays}
            tone="accent"
            title={t('collection.changeDate')}
            onPress={() => setEditing(true)}
          />
        )}
        <Row
          icon={Plus}
          title={t('home.addDate')}
          onPress={() => router.push({ pathname: '/address/[id]/add-date', params: { id, bin: bin.key } })}
        />
        <Row
          icon={Palette}
          title={t('collection.editBin')}
          onPress={() => router.push({ pathname: '/address/[id]/bin', params: { id, bin: bin.key } })}
        />
      </Group>
      <Group>
        <Row
          icon={Trash2}
          tone="danger"
          title={t('collection.delete')}
          onPress={remove(removeCollection(id, collection), t('collection.deleted'))}
        />
        {ruleId && (
          <Row
            icon={Trash2}
            tone="danger"
            title={t('collection.deleteRule')}
            onPress={remove(setRule(id, ruleId, null), t('collection.ruleDeleted'))}
          />
        )}
      </Group>
    </Screen>
  );
}

export function CollectionScreen({ address }: { address: Address }): ReactNode {
  const params = useLocalSearchParams<{ collection: string }>();
  const collection = scheduleOf(address).collections.find(({ key }) => key === params.collection);
  return collection ? <Detail address={address} collection={collection} /> : <NotFound />;
}
