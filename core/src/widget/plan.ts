import { labelOf } from '../address/household.ts';
import type { Address } from '../address/records.ts';
import { berlinDay, berlinInstant, type Instant } from '../days/berlin.ts';
import { addDays, type Day } from '../days/day.ts';
import { capitalise, formatShortDay, relativeDay } from '../days/format.ts';
import { pathToDay } from '../reminders/notification.ts';
import { binNames, isSample, stopOf } from '../reminders/words.ts';
import { collectionDays, scheduleOf, type CollectionDay } from '../schedule/schedule.ts';
import type { Translator } from '../texts/translate.ts';

export interface WidgetDay {
  /** "Morgen" */
  relative: string;
  /** "Di 12.1.", which stays true when the system redraws late. */
  date: string;
  bins: { name: string; colour: string }[];
  /** "Papier, Bio" */
  summary: string;
  /** Where to bring it, or why the date may be wrong. Mostly empty. */
  remark: string;
}

/** Everything that a widget shows, in final words. It holds no null, which iOS's shared storage refuses. */
export interface WidgetView {
  heading: string;
  /** The next collection day and the following ones. Empty if there is a message instead. */
  days: WidgetDay[];
  message: string;
  hint: string;
  /** The route that a tap opens. */
  path: string;
}

export interface WidgetEntry {
  at: Instant;
  view: WidgetView;
}

const DAYS_SHOWN = 4;
/** iOS draws a whole timeline at once, within 30 MB. Every replanning starts it afresh. */
const TIMELINE_DAYS = 180;

function remarkOf(address: Address, { date, collections }: CollectionDay, t: Translator): string {
  const stops = collections.filter(({ place }) => place).map(stopOf);
  return [
    isSample(address, collections) && t('common.sampleData'),
    collections.some(({ holiday }) => holiday) && t('widget.mayMove'),
    collections.some(({ uncertain, unconfirmed }) => uncertain || unconfirmed) && t('widget.unsure'),
    collections.some(({ shiftedFrom }) => shiftedFrom) && t('widget.moved'),
    address.done[date] && t('widget.done'),
    stops.length > 0 && t('widget.bring', { stops: stops.join('; ') }),
  ]
    .filter(Boolean)
    .join(' · ');
}

const messageView = (
  heading: string,
  state: 'noAddress' | 'noDates' | 'stale',
  t: Translator,
): WidgetView => ({
  heading,
  days: [],
  message: t(`widget.${state}.message`),
  hint: t(`widget.${state}.hint`),
  path: '/',
});

function viewOf(address: Address, upcoming: CollectionDay[], today: Day, t: Translator): WidgetView {
  const days = upcoming.slice(0, DAYS_SHOWN);
  if (!days[0]) return messageView(labelOf(address), 'noDates', t);
  return {
    heading: labelOf(address),
    days: days.map((day) => ({
      relative: capitalise(relativeDay(day.date, today, t)),
      date: formatShortDay(day.date, t),
      bins: [...new Set(day.collections.map(({ bin }) => bin))].map(({ name, colour }) => ({ name, colour })),
      summary: binNames(day.collections),
      remark: remarkOf(address, day, t),
    })),
    message: '',
    hint: '',
    path: pathToDay(address.id, days[0].date),
  };
}

/** What the widget shows on a day. */
export const widgetView = (address: Address | undefined, today: Day, t: Translator): WidgetView =>
  address
    ? viewOf(address, collectionDays(scheduleOf(address).collections, today), today, t)
    : messageView(t('common.appName'), 'noAddress', t);

/** A view for now and one for each Berlin midnight. The last stays on screen, so it never names a date. */
export function widgetTimeline(address: Address | undefined, now: Instant, t: Translator): WidgetEntry[] {
  const today = berlinDay(now);
  const entries = [{ at: now, view: widgetView(address, today, t) }];
  if (!address) return entries;
  const upcoming = collectionDays(scheduleOf(address).collections, today);
  for (let offset = 1; upcoming.length > 0; offset++) {
    const day = addDays(today, offset);
    const at = berlinInstant(day, '00:00');
    if (offset > TIMELINE_DAYS) return [...entries, { at, view: messageView(labelOf(address), 'stale', t) }];
    if (upcoming[0] && upcoming[0].date < day) upcoming.shift();
    entries.push({ at, view: viewOf(address, upcoming, day, t) });
  }
  return entries;
}
