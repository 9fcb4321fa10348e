// The facts behind "Which bins do you have?".
import type { Category } from '../bins/category.ts';
import { rhythmOf } from '../bins/rhythm.ts';
import type { Day } from '../days/day.ts';
import { formatShortDay } from '../days/format.ts';
import type { Translator } from '../texts/translate.ts';
import type { Schedule, ScheduleBin } from './schedule.ts';

/** Everyone has one of each, though authorities list every size and rhythm. */
const ONE_PER_HOUSEHOLD: Category[] = ['residual', 'paper', 'packaging'];

export interface BinOffer {
  bin: ScheduleBin;
  dates: Day[];
  rhythm: number | null;
  /** One of several regular bins of its kind, of which only the resident knows theirs. */
  isVariant: boolean;
}

export function binOffers({ bins, offered }: Schedule): BinOffer[] {
  const offers = bins.map((bin) => {
    const dates = [
      ...new Set(offered.filter((collection) => collection.bin === bin).map(({ date }) => date)),
    ];
    return { bin, dates, rhythm: rhythmOf(dates) };
  });
  const regular = offers.filter(({ bin, rhythm }) => rhythm && ONE_PER_HOUSEHOLD.includes(bin.category));
  return offers
    .filter(({ dates }) => dates.length > 0)
    .map((offer) => ({
      ...offer,
      isVariant:
        regular.includes(offer) &&
        regular.some((other) => other !== offer && other.bin.category === offer.bin.category),
    }));
}

/** Earlier answers stand. A new variant starts unticked, because ticking them all would show wrong dates. */
export const firstAnswers = (offers: BinOffer[]): Record<string, boolean> =>
  Object.fromEntries(offers.map(({ bin, isVariant }) => [bin.key, bin.isNew ? !isVariant : bin.used]));

/** A kind of bin with new variants, of which nothing is ticked. */
export const unansweredCategory = (
  offers: BinOffer[],
  answers: Record<string, boolean>,
): Category | undefined =>
  offers
    .filter(({ bin, isVariant }) => isVariant && bin.isNew)
    .map(({ bin }) => bin.category)
    .find((category) => !offers.some(({ bin }) => bin.category === category && answers[bin.key]));

function describeRhythm({ rhythm, dates }: BinOffer, t: Translator): string {
  if (!rhythm)
    return dates.length === 1 ? t('dates.onceOnly') : t('dates.irregular', { count: dates.length });
  if (rhythm < 7) return t(rhythm === 1 ? 'dates.daily' : 'dates.severalTimesAWeek');
  return t('dates.everyWeeks', { count: rhythm / 7 });
}

/** "alle 2 Wochen, wieder Di 12.1." */
export function describeOffer(offer: BinOffer, today: Day, t: Translator): string {
  const next = offer.dates.find((date) => date >= today);
  return (
    describeRhythm(offer, t) + (next ? `, ${t('bins.nextDate', { date: formatShortDay(next, t) })}` : '')
  );
}
