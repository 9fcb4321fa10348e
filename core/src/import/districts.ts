import { slug } from '../text/fold.ts';
import type { Reading } from './reading.ts';

/** One choice the resident has to make: among all districts, or among one bin's tours. */
export interface DistrictQuestion {
  bin: string | null;
  districts: string[];
}

export const districtQuestions = ({ districts }: Reading): DistrictQuestion[] =>
  districts.length > 1 ? [{ bin: null, districts }] : [];

/** Keeps the events of the chosen districts and those for everyone. */
export function chooseDistricts<R extends Reading>(reading: R, chosen: string[]): R {
  if (chosen.length === 0) return reading;
  const wanted = new Set(chosen.map(slug));
  return {
    ...reading,
    events: reading.events.filter(({ district }) => !district || wanted.has(slug(district))),
  };
}
