import { byDate } from '@waste/core/days/day';
import type { DocumentReading, PageArea, ReadEvent, UnknownMark } from '@waste/core/import/reading';
import { hexOf } from '../marks/colour.ts';
import { sightingsOfDays } from '../marks/day-sightings.ts';
import { meaningsOf } from '../marks/meaning.ts';
import { lettersOf, unknownMarks, type MarkOnDay } from '../marks/unknown.ts';
import { clipped, grown, heightOf, widthOf, type Box } from '../page/box.ts';
import type { PageFindings } from '../read-page.ts';
import { commonest } from '../statistics.ts';
import { toursIn } from '../text/tours.ts';
import { districtsOfPages, withDistrictNames } from './districts.ts';
import { breaksOf } from './rhythm.ts';
import { DOUBTFUL, type Sighting } from './sighting.ts';

export interface NumberedFindings extends PageFindings {
  page: number;
}

type Located = Sighting & { area: PageArea };

/** With fewer dates than these outside sentences, a document is a leaflet that mentions some. */
const FEWEST_DATES = 3;
const NAMED_MARK_CONFIDENCE = 0.8;
/** Where several sources give a bin's dates, the first of these is believed. */
const SOURCES: Sighting['source'][][] = [['cell'], ['list', 'sentence'], ['rule']];

function areaOf(box: Box, { page, width, height }: NumberedFindings): PageArea {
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

/** Puts the pages of one calendar together. */
export function readingOf(pages: NumberedFindings[], pageCount: number): DocumentReading {
  const resolved = pages.map((page) => {
    const borrowed = pages.flatMap((other) =>
      other === page ? [] : other.legend.map((entry) => ({ ...entry, doubt: entry.doubt + 2 })),
    );
    const meanings = meaningsOf(
      page.days.flatMap(({ marks }) => marks),
      [...page.legend, ...borrowed],
    );
    const unexplained = page.days.flatMap((day) =>
      day.marks.filter((mark) => !meanings.has(mark)).map((mark) => ({ mark, day, page })),
    );
    return {
      page,
      titles: page.titles,
      unexplained,
      sightings: [...sightingsOfDays(page.days, meanings), ...page.sightings],
    };
  });
  const ofPages = districtsOfPages(resolved);
  const located = resolved.flatMap(({ page, sightings }, i) =>
    sightings.map((sighting) => ({
      ...sighting,
      districts: sighting.districts?.length === 0 ? ofPages[i]! : sighting.districts,
      area: areaOf(sighting.box, page),
    })),
  );
  const events = eventsOf(withDistrictNames(withOneName(believed(located))));
  const districts = [...new Set(events.flatMap(({ district }) => district ?? []))];
  return {
    events,
    districts: districts.sort((a, b) => a.localeCompare(b, 'de', { numeric: true })),
    skipped: 0,
    unknownMarks: unknownMarks(resolved.flatMap(({ unexplained }) => unexplained)).map((group, i) =>
      unknownMarkOf(group, i, (page) => ofPages[pages.indexOf(page)]!),
    ),
    missing: [...new Set(pages.flatMap(({ missing }) => missing))],
    pageCount,
  };
}

function believed(sightings: Located[]): Located[] {
  if (sightings.filter(({ source }) => source !== 'sentence').length < FEWEST_DATES) return [];
  const hasCells = sightings.some(({ source }) => source === 'cell');
  return [...Map.groupBy(sightings, ({ bin }) => bin.category).values()].flatMap((all) => {
    const ranked = SOURCES.map((sources) => all.filter(({ source }) => sources.includes(source)));
    const ruled = ranked.at(-1)!;
    const best = ranked.find(({ length }) => length > 0)!;
    // A few dates beside a rule are its exceptions or another collection, not its replacement.
    if (best !== ruled && best.length < 6 && ruled.length > 0)
      return [...ruled, ...best.filter(({ source }) => source !== 'sentence')];
    const listed = best.filter(({ source }) => source !== 'sentence');
    const kept = listed.length >= FEWEST_DATES ? listed : best;
    // Beside a grid, other dates are notes.
    return kept.map((sighting) =>
      hasCells && sighting.source !== 'cell'
        ? { ...sighting, confidence: Math.min(sighting.confidence, DOUBTFUL) }
        : sighting,
    );
  });
}

/** Calls each bin what the pages call it most often. */
const withOneName = (sightings: Located[]): Located[] =>
  [...Map.groupBy(sightings, ({ bin }) => bin.key).values()].flatMap((ofBin) => {
    const name = commonest(ofBin.map(({ bin }) => bin.name))!;
    return ofBin.map((sighting) => ({ ...sighting, bin: { ...sighting.bin, name } }));
  });

const perDistrict = <T extends object>(event: T, districts: string[]): (T & { district?: string })[] =>
  districts.length > 0 ? districts.map((district) => ({ ...event, district })) : [event];

function eventsOf(sightings: (Located & { districts: string[] })[]): ReadEvent[] {
  const events = sightings.flatMap(({ date, bin, districts, confidence, area }) =>
    perDistrict({ date, bin: bin.name, category: bin.category, confidence, area }, districts),
  );
  const series = Map.groupBy(events, ({ bin, district }) => `${bin}\n${district}`);
  return [...series.values()]
    .flatMap((all) => {
      const surest = new Map(
        all.sort((a, b) => a.confidence - b.confidence).map((event) => [event.date, event]),
      );
      const breaks = breaksOf([...surest.keys()].sort());
      return [...surest.values()].map((event) => ({
        ...event,
        confidence: Number(Math.min(event.confidence, breaks.has(event.date) ? DOUBTFUL : 1).toFixed(2)),
      }));
    })
    .sort(byDate);
}

function unknownMarkOf(
  group: (MarkOnDay & { page: NumberedFindings })[],
  index: number,
  districtsOf: (page: NumberedFindings) => string[],
): UnknownMark {
  const { mark, page } = group[0]!;
  const dates = group.flatMap(({ mark, day, page }) => {
    const tours = toursIn(mark.text.slice(lettersOf(mark).length)) ?? [];
    const districts = tours.length > 0 ? tours : districtsOf(page);
    const date = {
      date: day.date,
      confidence: Math.min(day.confidence, NAMED_MARK_CONFIDENCE),
      area: areaOf(day, page),
    };
    return perDistrict(date, districts);
  });
  return {
    id: `mark-${index + 1}`,
    text: lettersOf(mark),
    colour: hexOf(mark.colour),
    area: areaOf(grown(mark, heightOf(mark) / 4), page),
    dates: [...new Map(dates.map((date) => [`${date.date} ${date.district}`, date])).values()].sort(byDate),
  };
}
