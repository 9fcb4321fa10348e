import { labelOf } from '../address/household.ts';
import type { Address } from '../address/records.ts';
import { berlinDay } from '../days/berlin.ts';
import { capitalise, formatDay, relativeDay } from '../days/format.ts';
import { scheduleOf, type ScheduledCollection } from '../schedule/schedule.ts';
import type { Translator } from '../texts/translate.ts';
import type { Reminder } from './due.ts';

export interface Words {
  title: string;
  /** One statement a line. */
  body: string;
}

const unique = <T>(values: T[]): T[] => [...new Set(values)];

export const binNames = (collections: ScheduledCollection[]): string =>
  unique(collections.map(({ bin }) => bin.name)).join(', ');

export const isSample = (address: Address, collections: ScheduledCollection[]): boolean =>
  Boolean(address.sources.provider?.sample) && collections.some(({ origin }) => origin === 'provider');

/** "Marktplatz, 09:00–11:00", or nothing for a bin that is fetched whenever the lorry comes. */
export const stopOf = ({ place, time }: ScheduledCollection): string =>
  [place, time].filter(Boolean).join(', ');

/** A bin with fewer dates is an occasional one, whose last date is no news. */
const REGULAR_FROM = 4;
const endings = new WeakMap<Address, Set<ScheduledCollection>>();

/** The last known collection of each regular bin. */
function endingsOf(address: Address): Set<ScheduledCollection> {
  const known = endings.get(address);
  if (known) return known;
  const bins = new Map<string, { count: number; last: ScheduledCollection }>();
  for (const last of scheduleOf(address).collections) {
    if (!last.place) bins.set(last.bin.key, { count: (bins.get(last.bin.key)?.count ?? 0) + 1, last });
  }
  const regular = [...bins.values()].filter(({ count }) => count >= REGULAR_FROM);
  const found = new Set(regular.map(({ last }) => last));
  endings.set(address, found);
  return found;
}

function remarks({ address, collections }: Reminder, t: Translator): string[] {
  const lines: string[] = [];
  /** One line for all the bins that share a detail. */
  function remark(
    key: 'bring' | 'atTime' | 'moved' | 'mayMove' | 'uncertain' | 'unconfirmed' | 'lastKnown',
    detailOf: (collection: ScheduledCollection) => string | boolean | null | undefined,
  ): void {
    for (const detail of unique(collections.map(detailOf)).filter(Boolean)) {
      const bins = binNames(collections.filter((collection) => detailOf(collection) === detail));
      lines.push(t(`reminders.remark.${key}`, { bins, detail }));
    }
  }
  remark('bring', (collection) => collection.place && stopOf(collection));
  remark('atTime', ({ place, time }) => !place && time);
  remark('moved', ({ editedFrom, shiftedFrom, date }) => {
    const from = editedFrom ?? shiftedFrom;
    return from && from !== date && formatDay(from, t);
  });
  remark('mayMove', ({ holiday }) => (t.language === 'de' ? holiday?.localName : holiday?.name));
  remark('uncertain', ({ uncertain }) => uncertain);
  remark('unconfirmed', ({ unconfirmed }) => unconfirmed);
  remark('lastKnown', (collection) => endingsOf(address).has(collection));
  return lines;
}

/** "Morgen: Papier, Bio", and below it the day and whatever is unusual about it. */
export function reminderWords(reminder: Reminder, t: Translator, nameAddress: boolean): Words {
  const { address, date, at, collections } = reminder;
  const heading = [
    isSample(address, collections) && t('common.sampleData'),
    nameAddress && labelOf(address),
    formatDay(date, t),
  ];
  return {
    title: `${capitalise(relativeDay(date, berlinDay(at), t))}: ${binNames(collections)}`,
    body: [heading.filter(Boolean).join(' · '), ...remarks(reminder, t)].join('\n'),
  };
}
