import type { WasteItem } from '../api/waste-items.ts';
import type { Destination } from './destinations.ts';

/** Items that go to the same place with the same note. */
interface Group {
  to: Destination;
  de: string;
  en: string;
  /** One item a line: `German name, synonym, … = English name, synonym, …`. */
  items: string;
}

export type Theme = Group[];

export const itemsOf = (theme: Theme): WasteItem[] =>
  theme.flatMap(({ to, items, ...note }) =>
    items
      .trim()
      .split('\n')
      .map((line) => {
        const [german = [], english = []] = line
          .trim()
          .split(' = ')
          .map((names) => names.split(', '));
        return {
          name: { de: german[0] ?? '', en: english[0] ?? '' },
          synonyms: { de: german.slice(1), en: english.slice(1) },
          destination: to,
          note,
        };
      }),
  );
