import { byDate } from '@waste/core/days/day';
import type { PageArea, ReadEvent } from '@waste/core/import/reading';
import { clipped, heightOf, widthOf, type Box, type Size } from '../page/box.ts';
import { breaksOf } from './rhythm.ts';
import { DOUBTFUL } from './sighting.ts';

export function pageAreaOf(box: Box, { page, width, height }: Size & { page: number }): PageArea {
  const inside = clipped(box, { width, height });
  const share = (pixels: number, whole: number): number => Number((pixels / whole).toFixed(4));
  return {
    page,
    left: share(inside.left, width),
    top: share(inside.top, height),
    width: share(widthOf(inside), width),
    height: share(heightOf(inside), height),
  };
}

export const perDistrict = <T extends object>(
  event: T,
  districts: string[],
): (T & { district?: string })[] =>
  districts.length > 0 ? districts.map((district) => ({ ...event, district })) : [event];

/** Sorts the events, keeps the surest of repeated ones, and flags those that break their bin's rhythm. */
export function checkedEvents(events: ReadEvent[]): ReadEvent[] {
  const series = Map.groupBy(events, ({ bin, district }) => `${bin}\n${district}`);
  return [...series.values()]
    .flatMap((all) => {
      const surest = new Map(
        all.sort((a, b) => a.confidence - b.confidence).map((event) => [event.date, event]),
      );
      const breaks = breaksOf([...surest.keys()].sort());
      return [...surest.values()].map((event) => {
        const confidence = Math.min(event.confidence, breaks.has(event.date) ? DOUBTFUL : 1);
        return { ...event, confidence: Number(confidence.toFixed(2)) };
      });
    })
    .sort(byDate);
}
