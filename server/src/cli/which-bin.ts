import { CATALOGUE } from '@waste/core/sorting/catalogue/all';
import { DESTINATIONS } from '@waste/core/sorting/destinations';
import { createIdentifier } from '@waste/core/sorting/identify';
import { sorting } from '@waste/core/texts/sorting';
import { table, type Outcome } from './output.ts';

export function whichBin(queries: string[]): Outcome {
  const identify = createIdentifier(CATALOGUE);
  const answers = queries.map((query) => {
    const item = identify(query)?.item;
    return {
      query,
      item: item?.name.de ?? null,
      category: item ? DESTINATIONS[item.destination] : null,
      destination: item?.destination ?? null,
      note: item?.note.en ?? sorting.en.notSure,
    };
  });
  const rows = answers.map(({ query, item, destination, note }) => [
    query,
    item ?? '',
    destination ? sorting.en.to[destination] : '',
    note,
  ]);
  return { json: answers, text: () => table(['Query', 'Item', 'Goes to', 'Note'], rows) };
}
