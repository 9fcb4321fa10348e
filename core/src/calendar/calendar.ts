import { CATEGORY_COLOURS, type Category } from '../bins/category.ts';
import { byDate, type Day } from '../days/day.ts';
import { slug } from '../text/fold.ts';

/** What a source says about one collection. */
export interface Pickup {
  date: Day;
  /** The regular day, where the source says that the collection was moved. */
  shiftedFrom?: Day | null;
  /** When and where to bring the waste, for mobile stops: "09:00–11:00", "Marktplatz". */
  time?: string;
  place?: string;
  note?: string;
  /** The source itself is not sure of the day. */
  uncertain?: boolean;
}

export interface Bin {
  id: string;
  name: string;
  /** `#rrggbb` */
  colour: string;
  category: Category;
}

export interface Collection extends Pickup {
  binId: string;
  shiftedFrom: Day | null;
}

/** One answer of a source: a provider, a link or an import. */
export interface Calendar {
  bins: Bin[];
  collections: Collection[];
}

/** A collection that carries its bin with it, as files and most providers give them. */
export interface CalendarEvent extends Pickup {
  bin: string;
  category: Category;
  /** The source's own id, which tells apart bins of one name. */
  binId?: string;
  colour?: string;
}

/** Names a collection within its address. Edits, notifications and feed UIDs all rest on it. */
export const collectionKey = (binKey: string, { date, place, time }: Pickup): string =>
  place ? `${binKey}/${date}/${slug(`${place} ${time ?? ''}`)}` : `${binKey}/${date}`;

/** Only the fields of a pickup that say something. */
export function pickupOf({ date, shiftedFrom, time, place, note, uncertain }: Pickup): Pickup {
  return {
    date,
    ...(shiftedFrom && { shiftedFrom }),
    ...(time && { time }),
    ...(place && { place }),
    ...(note && { note }),
    ...(uncertain && { uncertain }),
  };
}

/** Sorts events and drops repeated ones. */
export function calendarFromEvents(events: CalendarEvent[]): Calendar {
  const bins = new Map<string, Bin>();
  const collections = new Map<string, Collection>();
  for (const event of events) {
    const { bin: name, category, colour = CATEGORY_COLOURS[category] } = event;
    const id = event.binId ?? (slug(name) || category);
    if (!bins.has(id)) bins.set(id, { id, name, colour, category });
    const key = collectionKey(id, event);
    collections.set(key, { binId: id, shiftedFrom: null, ...collections.get(key), ...pickupOf(event) });
  }
  return { bins: [...bins.values()], collections: [...collections.values()].sort(byDate) };
}
