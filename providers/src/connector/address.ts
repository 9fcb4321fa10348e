import type { Wanted } from '../matching/entry.ts';
import { numberKey, parseHouseNumber } from '../matching/house-numbers.ts';
import { samePlace } from '../matching/match-place.ts';
import { sameName } from '../matching/names.ts';
import { incomplete, notFound, StreetsListed, Unavailable } from './stops.ts';

export interface Request extends Wanted {
  /** The official municipality key. */
  municipalityId: string;
  street?: string;
  /** The id of an earlier choice. */
  choice?: string;
  /** Only street names are wanted, and `street` is what has been typed so far. */
  suggesting?: boolean;
}

/** The address as the resident gave it. Reading a part that is missing asks for it. */
export class TypedAddress {
  readonly postcode: string;
  readonly municipalityId: string;
  /** The municipality's official name, such as "Frankenthal (Pfalz)". */
  readonly town: string;
  /** The typed place, if it is not the town itself. */
  readonly village: string | undefined;
  /** Whether the provider's replies so far depend on the street. */
  searched = false;
  readonly #request: Request;

  constructor(request: Request) {
    this.postcode = request.postcode;
    this.municipalityId = request.municipalityId;
    this.town = request.town;
    this.village = request.village;
    this.#request = request;
  }

  /** For a service that takes the street unchecked. Such a service has no suggestions. */
  street(): string {
    if (this.#request.suggesting) throw new StreetsListed([]);
    return this.searchText();
  }

  /** For a street search: the street, or as much of it as has been typed. */
  searchText(): string {
    if (!this.#request.street) throw incomplete('street');
    this.searched = true;
    return this.#request.street;
  }

  /** As typed. While suggesting it is 1, for searches that want a number. */
  number(): string {
    if (this.#request.suggesting) return '1';
    if (!this.#request.number) throw incomplete('number');
    return this.#request.number;
  }

  /** "12 a" as `{ digits: '12', suffix: 'a' }`, and "29-33" as `{ digits: '29', suffix: '-33' }`. */
  numberParts(): { digits: string; suffix: string } {
    const house = parseHouseNumber(this.number());
    if (!house) throw notFound('number');
    return { digits: String(house.number), suffix: numberKey(this.number()).replace(/^\D*\d+_?/, '') };
  }
}

/** Words that make another street of a name: "Alte Mühlenstraße" is not "Mühlenstraße". */
const STREET_PREFIX =
  /\b((?:alte|neue|obere|untere|mittlere|hintere|vordere|kleine|gro(?:ß|ss)e|(?:äu|aeu)(?:ß|ss)ere|innere)[rs]?|am|im|zu[mr]|(?:an|auf|hinter|vor|in) de[mr])\s+/gi;
const LONGEST_NAME_IN_WORDS = 8;

/** Every run of neighbouring words. */
function phrasesOf(text: string): string[] {
  const words = text.split(/[\s,;:()]+|(?<=\.)(?=\d)/);
  return words.flatMap((_, from) =>
    words
      .slice(from, from + LONGEST_NAME_IN_WORDS)
      .map((_, more) => words.slice(from, from + more + 1).join(' ')),
  );
}

/**
 * Refuses a reply that names another address than the one asked for, as services do that fall back
 * on their first or nearest street. `printed` is the address in the reply, in any order and spelling.
 */
export function confirmAddress(
  printed: string | undefined,
  { place, street, number }: { place?: string; street?: string; number?: string },
): void {
  const text = printed?.trim().slice(0, 500);
  if (!text) throw new Unavailable('the reply does not name its address');
  const wholeStreets = phrasesOf(text.replace(STREET_PREFIX, (prefix) => prefix.replace(/\s+/g, '-')));
  // "12 a" must not pass for 12.
  const wholeNumbers = phrasesOf(text.replace(/(\d)\s+([a-z])(?![\p{L}.])/giu, '$1$2'));

  if (place && !phrasesOf(text).some((phrase) => samePlace(phrase, place))) throw notFound('place');
  if (street && !wholeStreets.some((phrase) => sameName(phrase, street))) throw notFound('street');
  if (number && !wholeNumbers.some((phrase) => numberKey(phrase) === numberKey(number)))
    throw notFound('number');
}
