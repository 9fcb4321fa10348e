import type { WasteItem } from '@waste/core/api/waste-items';
import { byLetter } from '@waste/core/sorting/browse';
import type { Destination } from '@waste/core/sorting/destinations';
import { LONGEST_QUERY } from '@waste/core/sorting/identify';
import { createSearch } from '@waste/core/sorting/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/store/language';
import { IconButton } from '@/ui/Button';
import { ListScreen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { TextField } from '@/ui/TextField';
import { RADIUS, useTheme } from '@/ui/theme';
import { useCatalogue } from './catalogue';
import { DestinationPicker } from './DestinationPicker';
import { ItemRow } from './ItemRow';
import { LetterPicker } from './LetterPicker';
import { SearchResults } from './SearchResults';

const ORDERS = ['byLetter', 'byBin'] as const;

export function SortingScreen(): ReactNode {
  const t = useT();
  const theme = useTheme();
  const items = useCatalogue();
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byLetter');
  const [letter, setLetter] = useState('A');
  const [destination, setDestination] = useState<Destination>();

  const query = useDeferredValue(typed.trim());
  const search = useMemo(() => createSearch(items), [items]);
  const results = useMemo(() => (query ? search(query) : undefined), [search, query]);
  const letters = useMemo(() => byLetter(items, t.language), [items, t.language]);
  const goingTo = (wanted?: Destination): WasteItem[] =>
    [...letters.values()].flat().filter((item) => item.destination === wanted);
  const listed = results ? [] : order === 'byLetter' ? (letters.get(letter) ?? []) : goingTo(destination);

  return (
    <ListScreen
      kind="tab"
      title={t('sorting.title')}
      data={listed}
      gap={StyleSheet.hairlineWidth}
      keyExtractor={({ name }) => name.de}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: theme.surface },
            index === 0 && styles.first,
            index === listed.length - 1 && styles.last,
          ]}
        >
          <ItemRow item={item} />
        </View>
      )}
    >
      <View style={styles.search}>
        <View style={styles.field}>
          <TextField
            label={t('sorting.search')}
            placeholder={t('sorting.example')}
            value={typed}
            onChangeText={setTyped}
            maxLength={LONGEST_QUERY}
            enterKeyHint="search"
            autoComplete="off"
          />
        </View>
        {!!typed && <IconButton label={t('sorting.clear')} icon={X} onPress={() => setTyped('')} />}
      </View>
      {results ? (
        <SearchResults query={query} results={results} />
      ) : (
        <>
          <Segmented
            label={t('sorting.browse')}
            options={ORDERS.map((value) => ({ value, label: t(`sorting.${value}`) }))}
            value={order}
            onChange={setOrder}
          />
          {order === 'byLetter' ? (
            <LetterPicker letters={[...letters.keys()]} chosen={letter} onChoose={setLetter} />
          ) : (
            <DestinationPicker
              chosen={destination}
              countOf={(wanted) => goingTo(wanted).length}
              onChoose={setDestination}
            />
          )}
        </>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
