import { DOUBTFUL, type Sighting } from '../dates/sighting.ts';
import { boxOf } from '../geometry.ts';
import { frequent, shareOf } from '../statistics.ts';
import { districtsIn, placesIn, toursIn } from '../text/tours.ts';
import type { Mark, MarkedDay } from './mark.ts';
import type { Meaning } from './meaning.ts';

/** A name has to come back this often beside a bin to count as a district. */
const FEWEST_DATES_OF_A_PLACE = 3;
/** Fewer codes than this beside a bin are misread icons, not tours. */
const SHARE_WITH_TOURS = 0.3;
/** Below this, OCR has more likely misread a text than not. */
const SHAKY_TEXT = 0.7;

/** A meaning with the codes that stand loose in its cell. */
interface Placed extends Meaning {
  mark: Mark;
  /** A code before all marks, which holds for the whole day. */
  zones: string[];
  /** Codes right after the mark. */
  following: string[];
}

/** The collections in the cells, each with the districts that its cell gives it. */
export function sightingsOfDays(days: MarkedDay[], meanings: Map<Mark, Meaning[]>): Sighting[] {
  const placed = days.flatMap((day) => placedIn(day, meanings).map((meaning) => ({ ...meaning, day })));
  // Loose codes count only where the calendar uses them throughout.
  const usesZones = shareOf(placed, ({ zones }) => zones.length) > 0.5;
  const allTours = frequent(placed.flatMap(({ tours }) => tours ?? []));
  return [...Map.groupBy(placed, ({ bin }) => bin.key).values()].flatMap((ofBin) => {
    const usesFollowing = shareOf(ofBin, ({ following }) => following.length) > 0.5;
    const places = recurringPlaces(ofBin);
    const toursOf = ({ tours, following, rest = '', mark }: Placed): string[] | null => {
      const named = [
        ...(usesFollowing ? following : []),
        ...placesIn(rest).filter((place) => places.has(place)),
        ...mark.heads.flatMap(districtsIn),
      ];
      return named.length > 0 ? [...(tours ?? []), ...named] : tours;
    };
    const hasTours = shareOf(ofBin, (meaning) => toursOf(meaning)?.length) > SHARE_WITH_TOURS;
    return ofBin.map((meaning): Sighting => {
      const { bin, day, mark, zones } = meaning;
      const read = toursOf(meaning);
      const isLost =
        hasTours && !read?.length && (read === null || mark.confidence < 1 || mark.figure !== null);
      const tours = hasTours ? (read ?? []) : [];
      const districts = usesZones && zones.length > 0 ? inZones(zones, hasTours ? tours : allTours) : tours;
      const lacksZone = usesZones && hasTours && zones.length === 0;
      const lacksTour = hasTours && tours.length === 0;
      const confidence = Math.min(
        lacksTour ? DOUBTFUL : 1,
        meaning.confidence,
        day.confidence,
        hasTours && mark.confidence < SHAKY_TEXT ? mark.confidence * 0.8 : 1,
      );
      return {
        date: day.date,
        bin,
        districts: isLost || lacksZone ? null : districts,
        confidence,
        box: boxOf(day),
        source: 'cell',
      };
    });
  });
}

const inZones = (zones: string[], tours: string[]): string[] =>
  tours.length === 0 ? zones : zones.flatMap((zone) => tours.map((tour) => zone + tour));

function placedIn({ marks }: MarkedDay, meanings: Map<Mark, Meaning[]>): Placed[] {
  const looseCodes = (mark: Mark | undefined): string[] =>
    mark && !meanings.has(mark) ? (toursIn(mark.text) ?? []) : [];
  const first = marks.findIndex((mark) => meanings.get(mark)?.length && !mark.isOnLabel);
  const zones = marks
    .slice(0, Math.max(0, first))
    .flatMap((mark) => (mark.isOnLabel ? (toursIn(mark.text) ?? []) : looseCodes(mark)));
  return marks.flatMap((mark, i) =>
    (meanings.get(mark) ?? []).map((meaning) => ({
      ...meaning,
      mark,
      zones,
      following: i < first ? [] : looseCodes(marks[i + 1]),
    })),
  );
}

/** Names that take turns beside one bin. A name that is always there, such as a translation, is no district. */
function recurringPlaces(ofBin: Placed[]): Set<string> {
  const mentions = Map.groupBy(
    ofBin.flatMap(({ rest = '' }) => placesIn(rest)),
    (place) => place,
  );
  const places = [...mentions].filter(
    ([, { length }]) => length >= FEWEST_DATES_OF_A_PLACE && length < 0.7 * ofBin.length,
  );
  return new Set(places.length > 1 ? places.map(([place]) => place) : []);
}
