import type { Kind } from '@waste/core/bins/vocabulary';
import { printedBin, type PrintedBin } from '../text/bins.ts';
import { toursIn } from '../text/tours.ts';

export interface CodedBins {
  bins: PrintedBin[];
  tours: string[];
}

export const CROSS = /^[xX×+]$/;

const CUSTOMARY: [codes: string, name: string, kind: Kind][] = [
  ['R RM RT RA HM', 'Restmüll', 'residual'],
  ['B BM BA', 'Bioabfall', 'organic'],
  ['P PT AP PA PP', 'Papier', 'paper'],
  ['G GS', 'Gelber Sack', 'packaging'],
  ['GT', 'Gelbe Tonne', 'packaging'],
  ['WT', 'Wertstofftonne', 'packaging'],
];

/** What a code nearly always means, for calendars without a legend. */
export function customaryBins(code: string): PrintedBin[] | undefined {
  const entry = CUSTOMARY.find(([codes]) => codes.split(' ').includes(code));
  return entry && [printedBin(entry[1], entry[2])];
}

/** Reads "R 1/2", "R2 B" or "RB" as codes with their tours. On one bin's colour, "RB" is tour B. Null for any other text. */
export function codesIn(
  text: string,
  binsOf: (code: string) => PrintedBin[] | undefined,
  isOneBin = false,
): CodedBins[] | null {
  const found: CodedBins[] = [];
  for (const token of text.match(/\p{L}+\d*(?:[-–]\d+)?|\d+(?:[-–]\d+)?/gu) ?? []) {
    const [, letters = '', digits = ''] = /^(\p{L}*)(.*)$/u.exec(token)!;
    const [whole, stem] = [binsOf(token), binsOf(letters)];
    const singles = letters.length > 1 && letters.length < 5 ? [...letters].map(binsOf) : [undefined];
    const beforeLetter = /^\p{L}+[A-H]$/u.test(token) && binsOf(token.slice(0, -1));
    const tours = toursIn(token);
    if (whole) found.push({ bins: whole, tours: [] });
    else if (stem) found.push({ bins: stem, tours: toursIn(digits) ?? [] });
    else if (singles.every(Boolean) && !isOneBin)
      found.push(...singles.map((bins) => ({ bins: bins!, tours: toursIn(digits) ?? [] })));
    else if (beforeLetter) found.push({ bins: beforeLetter, tours: [token.slice(-1)] });
    else if (tours && found.length > 0) found.at(-1)!.tours.push(...tours);
    else return null;
  }
  return found.length > 0 ? found : null;
}
