import { categoryOf } from '../bins/names.ts';
import { fold } from '../text/fold.ts';
import type { ReadEvent, Reading } from './reading.ts';

/** One choice the resident has to make: among all districts, or among one bin's tours. */
export interface DistrictQuestion {
  bin: string | null;
  districts: string[];
}

/** A word that only says "district", as in "Tour 1" and "Abfuhrbezirk Nord". */
export const DISTRICT_WORD =
  /^(?:(?:abfuhr|abhol|sammel|entsorgungs|m(?:ue|u)ll)?(?:bezirk|gebiet|tour|revier|zone|bereich|route)(?:e|en|nummer|nr)?|ortsteile?|stadtteile?|rayon|sprengel|district|bez|ot|nr)$/;

const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

/** The runs of letters and of digits that tell a district from others. */
function partsOf(text: string): string[] {
  const parts = fold(text).match(/\p{L}+|\d+/gu) ?? [];
  return parts
    .filter((part) => !DISTRICT_WORD.test(part))
    .map((part) => (ROMAN.includes(part) ? String(ROMAN.indexOf(part) + 1) : part.replace(/^0+(?=\d)/, '')));
}

/** Scanned text loses the dots of umlauts, so "ue" and "u" count as the same. */
const keyOf = (parts: string[]): string => parts.join(' ').replace(/([aou])e/g, '$1');

/** Splits "Gelber Sack 2" into the bin's name, which may be empty, and the tour's code. */
function tourOf(text: string): { bin: string; code: string } {
  const parts = partsOf(text);
  const codeAt = parts.findIndex((part) => /^(\d+|..?)$/.test(part));
  if (codeAt < 0) return { bin: '', code: keyOf(parts) };
  return { bin: parts.slice(0, codeAt).join(' '), code: keyOf(parts.slice(codeAt)) };
}

/** The events that a chosen text stands for, by the strictest reading of it that finds any. */
function eventsOf(events: ReadEvent[], choice: string): ReadEvent[] {
  const districts = [...new Set(events.flatMap(({ district }) => district ?? []))];
  const within = (fits: (district: string) => boolean): ReadEvent[] => {
    const fitting = new Set(districts.filter(fits));
    return events.filter(({ district }) => district !== undefined && fitting.has(district));
  };
  const key = keyOf(partsOf(choice));
  const { bin, code } = tourOf(choice);
  const readings = [
    within((district) => district === choice),
    within((district) => keyOf(partsOf(district)) === key),
    within((district) => tourOf(district).code === code).filter(
      ({ category }) => bin === '' || category === categoryOf(bin),
    ),
  ];
  return readings.find((found) => found.length > 0) ?? [];
}

/** Bins that share a district are asked about together. */
function districtGroups({ events, districts }: Reading): { bins: string[]; districts: string[] }[] {
  const districtsOfBin = new Map<string, Set<string>>();
  for (const { bin, district } of events) {
    if (district) districtsOfBin.set(bin, (districtsOfBin.get(bin) ?? new Set<string>()).add(district));
  }
  let groups: { bins: string[]; districts: string[] }[] = [];
  for (const [bin, own] of districtsOfBin) {
    const joined = groups.filter((group) => group.districts.some((district) => own.has(district)));
    const all = new Set([...own, ...joined.flatMap((group) => group.districts)]);
    groups = groups.filter((group) => !joined.includes(group));
    groups.push({
      bins: [...joined.flatMap((group) => group.bins), bin],
      districts: districts.filter((district) => all.has(district)),
    });
  }
  return groups;
}

export function districtQuestions(reading: Reading): DistrictQuestion[] {
  const groups = districtGroups(reading);
  // Villages that each have one bin of their own are still one choice, not a choice per bin.
  if (groups.every(({ districts }) => districts.length < 2)) {
    return reading.districts.length > 1 ? [{ bin: null, districts: reading.districts }] : [];
  }
  return groups.map(({ bins, districts }) => ({
    bin: groups.length > 1 ? bins.join(', ') : null,
    districts,
  }));
}

/** The chosen texts that name none of the reading's districts. */
export const unmatchedDistricts = ({ events }: Reading, chosen: string[]): string[] =>
  chosen.filter((choice) => eventsOf(events, choice).length === 0);

/** Keeps the events of the chosen districts and those for everyone, each once. */
export function chooseDistricts<R extends Reading>(reading: R, chosen: string[]): R {
  if (chosen.length === 0) return reading;
  const wanted = new Set(chosen.flatMap((choice) => eventsOf(reading.events, choice)));
  const kept = new Map<string, ReadEvent>();
  for (const event of reading.events) {
    const key = [event.date, event.binId, event.bin, event.place, event.time].join('\n');
    if ((!event.district || wanted.has(event)) && !kept.has(key)) kept.set(key, event);
  }
  return { ...reading, events: [...kept.values()] };
}
