import { dayFromParts, weekdayOf, type Day } from '@waste/core/days/day';
import { DOUBTFUL, type Sighting } from '../dates/sighting.ts';
import { yearOfDates, yearsLater, type YearHints } from '../dates/years.ts';
import { boxOf } from '../geometry.ts';
import { grown, heightOf } from '../page/box.ts';
import { yearsIn } from '../text/calendar-words.ts';
import { contextOf, type Context, type Sheet } from './labels.ts';
import type { Entry } from './written-dates.ts';

export interface DatedEntry extends Entry {
  date: Day;
}

const CONFIDENCE = { listed: 0.9, underTitle: 0.8, wrongWeekday: 0.3 };
const SHAKY_TEXT = 0.8;
const FEWEST_DATES_OF_A_PLACE = 2;

/** Gives the entries their years. Null if the year has to be asked for. */
export function withYears(entries: Entry[], { labels }: Sheet, hints: YearHints): DatedEntry[] | null {
  const yearHeads = labels.filter(({ text, words }) => words.length <= 3 && yearsIn(text).length === 1);
  const hasSeveralYears = new Set(yearHeads.flatMap(({ text }) => yearsIn(text))).size > 1;
  const open = entries.map((entry) => {
    const head = hasSeveralYears ? yearHeads.findLast(({ top }) => top < entry.top) : undefined;
    return { ...entry, year: entry.year ?? yearsIn(head?.text ?? '')[0] ?? null, yearsLater: 0 };
  });
  const undated = open.filter(({ year }) => year === null);
  const years = [...hints.years, ...open.flatMap(({ year }) => year ?? [])];
  const mainYear = yearOfDates(undated, { ...hints, years });
  if (undated.length > 0 && mainYear === null) return null;
  return open.flatMap((entry) => {
    const dateIn = (year: number): Day | null => dayFromParts(year, entry.month, entry.day);
    // A list may run on into January or start in December, which only the weekday shows.
    const neighbour =
      entry.year === null && entry.month % 11 === 1 && dateIn(mainYear! + (entry.month === 1 ? 1 : -1));
    const date =
      neighbour && weekdayOf(neighbour) === entry.weekday ? neighbour : dateIn(entry.year ?? mainYear!);
    if (!date) return [];
    const agrees = entry.weekday === null || weekdayOf(date) === entry.weekday;
    const legible = entry.confidence < SHAKY_TEXT ? DOUBTFUL : 1;
    return [{ ...entry, date, confidence: agrees ? legible : CONFIDENCE.wrongWeekday }];
  });
}

/** The districts of each context. A name counts where its bin has several, each with several dates. */
export function districtsOfContexts(contexts: Context[], fewestDates = FEWEST_DATES_OF_A_PLACE): string[][] {
  const placesOfBin = Map.groupBy(contexts, ({ label }) => label.mentions[0]!.bin.key);
  const places = new Set(
    [...placesOfBin.values()].flatMap((ofBin) => {
      const rows = [...Map.groupBy(ofBin, ({ places }) => places.join()).values()].filter(
        ({ length }) => length >= fewestDates,
      );
      const areStops = ofBin[0]!.label.mentions[0]!.bin.category === 'hazardous';
      return rows.length > 1 && !areStops ? rows.flatMap((row) => row[0]!.places) : [];
    }),
  );
  return contexts.map((context) => [
    ...context.districts,
    ...context.places.filter((place) => places.has(place)),
  ]);
}

/** The collections that dates stand for under their headings or after their rows' labels. */
export function listSightings(entries: DatedEntry[], sheet: Sheet): Sighting[] {
  const labelled = entries.flatMap((entry) => {
    const context = contextOf(entry, sheet);
    return context && (context.isNear || !entry.isInSentence) ? [{ entry, context }] : [];
  });
  const districts = districtsOfContexts(labelled.map(({ context }) => context));
  const series = Map.groupBy(
    labelled.entries(),
    ([i, { context }]) => `${context.label.top} ${context.label.left} ${districts[i]!.join()}`,
  );
  return [...series.values()].flatMap((members) => {
    const dates = acrossNewYear(members.map(([, { entry }]) => entry));
    return members.flatMap(([i, { entry, context }], place) => {
      const found = entry.isInSentence
        ? DOUBTFUL
        : context.isNear
          ? CONFIDENCE.listed
          : CONFIDENCE.underTitle;
      return context.label.mentions.map(({ bin }): Sighting => ({
        date: dates[place]!,
        bin,
        districts: districts[i]!,
        confidence: Math.min(found, entry.confidence),
        box: grown(boxOf(entry), heightOf(entry) / 2),
        source: entry.isInSentence ? 'sentence' : 'list',
      }));
    });
  });
}

/** Where a series passes from December to January once, its shorter end lies in another year. */
function acrossNewYear(series: DatedEntry[]): Day[] {
  const later = yearsLater(series.map(({ month }) => month));
  const turnsOnce = later.at(-1)! - later[0]! === 1;
  return series.map(({ date, year, weekday, month, day }, i) => {
    const isOpen = turnsOnce && year === null && weekday === null;
    return (isOpen && dayFromParts(Number(date.slice(0, 4)) + later[i]!, month, day)) || date;
  });
}
