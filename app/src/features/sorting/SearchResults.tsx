import type { WasteItem } from '@waste/core/api/waste-items';
import type { Results } from '@waste/core/sorting/search';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useActiveAddress } from '@/store/addresses';
import { useT } from '@/store/language';
import { Banner } from '@/ui/Banner';
import { Group } from '@/ui/Group';
import { Answer } from './Answer';
import { ItemRow } from './ItemRow';

function Items({ title, items }: { title: string; items: WasteItem[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <Group title={title}>
      {items.map((item) => (
        <ItemRow key={item.name.de} item={item} />
      ))}
    </Group>
  );
}

function NotSure(): ReactNode {
  const t = useT();
  const authority = useActiveAddress()?.sources.provider?.authority;
  const actions = authority?.link
    ? [
        {
          label: t('sorting.authority', { name: authority.name }),
          onPress: () => Linking.openURL(authority.link),
        },
      ]
    : [];
  return (
    <Banner
      icon={CircleQuestionMark}
      title={t('sorting.notSure')}
      text={t('sorting.tryAgain')}
      actions={actions}
    />
  );
}

export function SearchResults({ query, results }: { query: string; results: Results }): ReactNode {
  const t = useT();
  const { match, variants, suggestions, unfinished } = results;
  return (
    <>
      {match && (
        <Answer item={match.item} title={match.listed ? undefined : t('sorting.nearest', { query })} />
      )}
      {!match && !unfinished && <NotSure />}
      <Items title={t('sorting.dependsOn')} items={variants} />
      <Items title={t(match ? 'sorting.related' : 'sorting.didYouMean')} items={suggestions} />
    </>
  );
}
