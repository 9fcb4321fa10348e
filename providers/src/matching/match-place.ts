import { fold } from '@waste/core/text/fold';
import { allAlike, inPostcode, prefer, type Entry, type Match, type Wanted } from './entry.ts';
import { nameKey } from './names.ts';

const TITLE =
  /^(stadt|gemeinde|markt|(hanse|kreis|luther|goethe)stadt|flecken|ostseebad|ot)\s+|,\s*(stadt|gemeinde|markt)$/i;
/** "am Main", "(Westf.)", "/Ruhr", "v. d. Höhe" */
const REGION = /\s*[(/].*|\s+((an|am|im|in|beim?|vor|ob|auf|unter)\s|[abiv]\.).*/;

const placeKey = (name: string): string => nameKey(name.replace(TITLE, ''));
export const shortKey = (name: string): string => placeKey(name.replace(REGION, ''));

/** Regions are abbreviated freely, so only their initials compare: "(Rhld.)" is "(Rheinland)" and not "(Harz)". */
export const regionInitial = (name: string): string | undefined =>
  fold(REGION.exec(name)?.[0] ?? '')
    .match(/[a-z]+/g)
    ?.at(-1)?.[0];

/** Whether two spellings can name one place: "Leer" and "Stadt Leer (Ostfriesland)". */
export function samePlace(a: string, b: string): boolean {
  if (shortKey(a) !== shortKey(b)) return false;
  const [regionA, regionB] = [regionInitial(a), regionInitial(b)];
  return !regionA || !regionB || regionA === regionB;
}

/** Whether a label starts or ends with a place, as "Alzenau-Hörstein" does with both. */
export function mentionsPlace(label: string, place: string): boolean {
  const words = label.replace(TITLE, '').split(/[\s,/()-]+/);
  const keys = [placeKey(place), shortKey(place)];
  return words.some((_, at) =>
    [words.slice(0, at + 1), words.slice(at)].some((part) => keys.includes(nameKey(part.join(' ')))),
  );
}

const mentions = ({ name, district }: Entry, place: string): boolean =>
  mentionsPlace(name, place) || mentionsPlace(district ?? '', place);

/** The rows of the village that the resident typed. */
export function matchVillage<E extends Entry>(entries: E[], { village, town }: Wanted): Match<E> {
  const named = village ? entries.filter((entry) => mentions(entry, village)) : [];
  const inTown = prefer(named, (entry) => mentions(entry, town));
  const whole = ({ name }: E): boolean =>
    [`${village}`, `${town} ${village}`, `${village} ${town}`].some(
      (text) => placeKey(text) === placeKey(name),
    );
  const rows = prefer(inTown, whole);
  return { entries: rows, sure: allAlike(rows) };
}

/** The rows of the resident's town: one, or one for each of its parts. */
export function matchTown<E extends Entry>(entries: E[], { town, postcode }: Wanted): Match<E> {
  const named = entries.filter((entry) => mentions(entry, town) || samePlace(entry.name, town));
  const rows = inPostcode(named, postcode);
  const isTown = rows.some(({ name }) => samePlace(name, town)) || entries.length === 1;
  return { entries: rows, sure: isTown && allAlike(rows) };
}
