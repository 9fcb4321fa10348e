// Joins an item to the bins and dates of the resident's address.
import type { Address } from '../address/records.ts';
import type { WasteItem } from '../api/waste-items.ts';
import type { Category } from '../bins/category.ts';
import type { Day } from '../days/day.ts';
import { scheduleOf, type ScheduleBin, type ScheduledCollection } from '../schedule/schedule.ts';
import { fold } from '../text/fold.ts';
import { DESTINATIONS, type Destination } from './destinations.ts';

/** Answers that hold only for some addresses. */
export type LocalRule = 'recyclingBin' | 'noOrganicBin';

export interface Advice {
  place: Destination | LocalRule;
  category: Category;
  rule?: LocalRule;
  next?: ScheduledCollection;
}

const named =
  (pattern: RegExp) =>
  ({ name }: ScheduleBin): boolean =>
    pattern.test(fold(name));

const isRecyclingBin = (bin: ScheduleBin): boolean =>
  bin.category === 'packaging' && named(/wertstoff[ -]?(tonne|behaelter)|gelbe tonne plus/)(bin);
const isTreeRound = named(/weihnacht|christ|tannen/);
const isGreenRound = named(
  /gruen(schnitt|gut|abf)|garten|strauch|baum|hecke|laub|reisig|buendel|astwerk|haecksel|garden/,
);
const isOrganicBin = (bin: ScheduleBin): boolean =>
  bin.category === 'organic' && (named(/bio/)(bin) || !(isGreenRound(bin) || isTreeRound(bin)));

/** The category "other" holds many unlike rounds, so these are told by name. */
const ROUNDS: Partial<Record<Destination, (bin: ScheduleBin) => boolean>> = {
  electrical: named(/elektr|e-schrott/),
  scrap: named(/metall|(^|[^-a-z])schrott|alteisen/),
  textiles: named(/kleider|textil/),
};

function takes(item: WasteItem, bin: ScheduleBin): boolean {
  const category = DESTINATIONS[item.destination];
  if (category === 'other') return ROUNDS[item.destination]?.(bin) ?? false;
  if (bin.category !== category) return false;
  if (item.destination === 'organic') return isOrganicBin(bin);
  if (item.destination === 'green')
    return isTreeRound(bin) ? item.name.de === 'Weihnachtsbaum' : !isOrganicBin(bin);
  return true;
}

/** A calendar may be partial. Only one with residual waste, and with no gap declared, shows that a bin is absent. */
function lacksOrganicBin(address: Address, bins: ScheduleBin[]): boolean {
  const complete =
    bins.some(({ category }) => category === 'residual') &&
    !address.sources.provider?.missing.includes('organic');
  return complete && !bins.some(isOrganicBin);
}

export function adviceFor(item: WasteItem, address: Address | undefined, today: Day): Advice {
  const usual = { place: item.destination, category: DESTINATIONS[item.destination] };
  if (!address) return usual;
  const schedule = scheduleOf(address);
  const bins = schedule.bins.filter(({ used }) => used);
  const nextOf = (wanted: (bin: ScheduleBin) => boolean): ScheduledCollection | undefined =>
    schedule.collections.find(({ date, bin }) => date >= today && wanted(bin));

  if (['plastic', 'metal'].includes(item.destination) && bins.some(isRecyclingBin)) {
    return {
      place: 'recyclingBin',
      rule: 'recyclingBin',
      category: 'packaging',
      next: nextOf(isRecyclingBin),
    };
  }
  if (item.destination === 'organic' && lacksOrganicBin(address, bins)) {
    const next = nextOf(({ category }) => category === 'residual');
    return { place: 'noOrganicBin', rule: 'noOrganicBin', category: 'residual', next };
  }
  return { ...usual, next: nextOf((bin) => takes(item, bin)) };
}
