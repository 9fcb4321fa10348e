import type { DocumentReading, PageArea } from '@waste/core/import/reading';
import { sightingsOfDays } from '../marks/day-sightings.ts';
import type { Mark } from '../marks/mark.ts';
import { meaningsOf, type Meaning } from '../marks/meaning.ts';
import type { PageFindings } from '../read-page.ts';
import { commonest } from '../statistics.ts';
import { districtsOfPages, withDistrictNames } from './districts.ts';
import { checkedEvents, pageAreaOf, perDistrict } from './events.ts';
import { questionsOf } from './questions.ts';
import { DOUBTFUL, type Sighting } from './sighting.ts';

export interface NumberedFindings extends PageFindings {
  page: number;
}

type Located = Sighting & { area: PageArea };

/** With fewer dates than these outside sentences, a document is a leaflet that mentions some. */
const FEWEST_DATES = 3;
/** Fewer dates than these beside a rule are another collection of that kind, and do not replace it. */
const FEWEST_REPLACING_A_RULE = 6;
const DOUBT_OF_ANOTHER_PAGE = 2;

/** Puts the pages of one calendar together. */
export function readingOf(pages: NumberedFindings[], pageCount: number): DocumentReading {
  const resolved = pages.map((page) => {
    const meanings = meaningsOn(page, pages);
    return {
      page,
      meanings,
      titles: page.titles,
      sightings: [...sightingsOfDays(page.days, meanings), ...page.sightings],
    };
  });
  const ofPages = districtsOfPages(resolved);
  const located = resolved.flatMap(({ page, sightings }, i) =>
    sightings.map((sighting) => ({
      ...sighting,
      districts: sighting.districts?.length === 0 ? ofPages[i]! : sighting.districts,
      area: pageAreaOf(sighting.box, page),
    })),
  );
  const read = withDistrictNames(withOneName(believed(located))).flatMap(
    ({ date, bin, districts, confidence, area }) =>
      perDistrict({ date, bin: bin.name, category: bin.category, confidence, area }, districts),
  );
  const { marks, guesses } = questionsOf(
    resolved.flatMap(({ page, meanings }, i) =>
      page.days.flatMap((day) =>
        day.marks
          .filter((mark) => !meanings.has(mark))
          .map((mark) => ({ mark, day, page, districts: ofPages[i]! })),
      ),
    ),
  );
  const isExplained = pages.some(
    ({ legend }) => legend.filter(({ bins, figure }) => figure && bins.length > 0).length > 1,
  );
  const events = checkedEvents(isExplained ? read : [...read, ...guesses]);
  const districts = [...new Set(events.flatMap(({ district }) => district ?? []))];
  return {
    events,
    districts: districts.sort((a, b) => a.localeCompare(b, 'de', { numeric: true })),
    skipped: 0,
    unknownMarks: marks,
    missing: [...new Set(pages.flatMap(({ missing }) => missing))],
    pageCount,
  };
}

function meaningsOn(page: PageFindings, pages: PageFindings[]): Map<Mark, Meaning[]> {
  const borrowed = pages
    .filter((other) => other !== page)
    .flatMap(({ legend }) =>
      legend.map((entry) => ({ ...entry, doubt: entry.doubt + DOUBT_OF_ANOTHER_PAGE })),
    );
  return meaningsOf(
    page.days.flatMap(({ marks }) => marks),
    [...page.legend, ...borrowed],
  );
}

/** For each kind of waste, cells count before lists, lists before rules, and rules before sentences. */
function believed(sightings: Located[]): Located[] {
  if (sightings.filter(({ source }) => source !== 'sentence').length < FEWEST_DATES) return [];
  const hasCells = sightings.some(({ source }) => source === 'cell');
  return [...Map.groupBy(sightings, ({ bin }) => bin.category).values()].flatMap((all) => {
    const { cell = [], list = [], rule = [], sentence = [] } = Object.groupBy(all, ({ source }) => source);
    if (cell.length > 0) return cell;
    const best = list.length >= FEWEST_REPLACING_A_RULE ? list : [...list, ...rule];
    const kept = best.length >= FEWEST_DATES ? best : [...best, ...sentence];
    // Beside a grid, other dates are notes.
    return kept.map((sighting) => ({
      ...sighting,
      confidence: Math.min(sighting.confidence, hasCells ? DOUBTFUL : 1),
    }));
  });
}

/** Calls each bin what the pages call it most often. */
const withOneName = (sightings: Located[]): Located[] =>
  [...Map.groupBy(sightings, ({ bin }) => bin.key).values()].flatMap((ofBin) => {
    const name = commonest(ofBin.map(({ bin }) => bin.name))!;
    return ofBin.map((sighting) => ({ ...sighting, bin: { ...sighting.bin, name } }));
  });
