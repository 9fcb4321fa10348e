import { frequent, shareOf } from '../statistics.ts';
import { binsIn } from '../text/bins.ts';
import { monthNamed, plain } from '../text/calendar-words.ts';
import { districtsIn } from '../text/tours.ts';
import { fillsGap } from './rhythm.ts';
import { DOUBTFUL, type Sighting } from './sighting.ts';

/** The districts that whole pages are for. */
export function districtsOfPages(pages: { titles: string[]; sightings: Sighting[] }[]): string[][] {
  const keysOf = pages.map(
    ({ sightings }) => new Set(sightings.map(({ date, bin }) => `${date} ${bin.key}`)),
  );
  const monthsOf = pages.map(
    ({ sightings }) => new Set(sightings.map(({ date, bin }) => `${date.slice(0, 7)} ${bin.key}`)),
  );
  return pages.map(({ titles, sightings }, i) => {
    if (new Set(sightings.flatMap(({ districts }) => districts ?? [])).size > 1) return [];
    const named = titles.map(districtsIn).find(({ length }) => length > 0);
    if (named) return named;
    // Pages that give the same bins other days in the same months are for different places.
    const rivals = pages.filter(
      (_, j) =>
        shareOf([...monthsOf[i]!], (key) => monthsOf[j]!.has(key)) > 0.6 &&
        shareOf([...keysOf[i]!], (key) => keysOf[j]!.has(key)) < 0.7,
    );
    const isOwn = (title: string): boolean =>
      rivals.every((rival) => !rival.titles.map(plain).includes(plain(title)));
    const title =
      rivals.length > 0 &&
      titles.find((title) => isOwn(title) && !monthNamed(title) && binsIn(title).length === 0);
    const shared = new Set(rivals.flatMap((rival) => rival.titles.flatMap((title) => title.split(' '))));
    const name = title
      ? title
          .split(' ')
          .filter((word) => !shared.has(word))
          .join(' ')
      : '';
    return name ? [name] : [];
  });
}

const FEWEST_DATES_OF_A_REGULAR_BIN = 12;
const SHARE_OF_SAME_TOURS = 0.85;

const isCode = (district: string): boolean => district.length <= 3;

/** Gives a mark whose tour could not be read to the districts that lack a date there, as doubtful. */
function withLostDistricts<T extends Sighting>(ofBin: T[]): (T & { districts: string[] })[] {
  const read = ofBin.filter(
    (sighting): sighting is T & { districts: string[] } => sighting.districts !== null,
  );
  const all = [...new Set(read.flatMap(({ districts }) => districts))];
  const datesOf = (district: string): string[] =>
    [...new Set(read.filter(({ districts }) => districts.includes(district)).map(({ date }) => date))].sort();
  const guessed = ofBin
    .filter(({ districts }) => districts === null)
    .map((lost) => ({
      ...lost,
      confidence: DOUBTFUL,
      districts: all.filter((district) => fillsGap(datesOf(district), lost.date)),
    }));
  return [...read, ...guessed.filter(({ districts }) => districts.length > 0)];
}

/** A code that stands once among codes that stand often was misread. */
function withoutStrays<T extends Sighting>(ofBin: T[]): T[] {
  const counts = Map.groupBy(
    ofBin.flatMap(({ districts }) => districts ?? []),
    (district) => district,
  );
  const most = Math.max(...[...counts.values()].map(({ length }) => length));
  return ofBin.map((sighting) => {
    const kept = sighting.districts?.filter(
      (district) => !isCode(district) || most < 5 || counts.get(district)!.length > 1,
    );
    return sighting.districts?.length ? { ...sighting, districts: kept?.length ? kept : null } : sighting;
  });
}

/** Names the districts for the resident. Where bins have different tours, each tour carries its bin's name. */
export function withDistrictNames<T extends Sighting>(sightings: T[]): (T & { districts: string[] })[] {
  const bins = [...Map.groupBy(sightings, ({ bin }) => bin.key).values()].map((ofBin) =>
    withLostDistricts(withoutStrays(ofBin)),
  );
  const regular = bins
    .map((ofBin) => new Set(frequent(ofBin.flatMap(({ districts }) => districts.filter(isCode)))))
    .filter((codes, i) => codes.size > 0 && bins[i]!.length >= FEWEST_DATES_OF_A_REGULAR_BIN);
  const arePerBin = regular.some(
    (codes) => codes.intersection(regular[0]!).size < SHARE_OF_SAME_TOURS * codes.union(regular[0]!).size,
  );
  return bins.flat().map((sighting) => ({
    ...sighting,
    districts: sighting.districts.map((district) =>
      arePerBin && isCode(district) ? `${sighting.bin.name} ${district}` : district,
    ),
  }));
}
