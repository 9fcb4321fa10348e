import type { AddressQuery } from '@waste/core/api/lookup';

/** Reads an authority's "Markt 1, 12345 Town". The number, or the street too, may be left out. */
export function parseSampleAddress(text: string): AddressQuery {
  const [, street, number, postcode = '', place] =
    /^(?:(.+?)(?: (\d[\da-z/-]*))?, )?(\d{5}) (.+)$/i.exec(text) ?? [];
  return { postcode, place, street, number };
}
