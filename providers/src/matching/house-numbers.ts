import { fold } from '@waste/core/text/fold';

export interface HouseNumber {
  number: number;
  /** "a", "1/2" or nothing. */
  suffix: string;
}

interface Span {
  from: HouseNumber;
  to: HouseNumber;
  /** 1 for odd numbers only, 0 for even ones. */
  side: number | null;
  /** The side was not stated, only suggested by the span's ends. */
  sideGuessed: boolean;
}

/** `maybe` is the other side of "1-47", or 12a where only 12 is listed. */
export type Fit = 'yes' | 'maybe' | 'no';

const NUMBER = String.raw`\d{1,4}(?:\s+1/[2-9](?!\d)|\s*[a-z](?![a-z.]))?`;
const TOKEN = new RegExp(`${NUMBER}|[a-z]+\\.?|[-–]`, 'g');
const FIRST: HouseNumber = { number: 0, suffix: '' };
const LAST: HouseNumber = { number: Infinity, suffix: '' };

/** Words that may stand among house numbers without changing their meaning. */
const FILLER = /^(u\.?|und|sowie|nur|seite|(haus|hs|h)?\.?(nr|nrn|nummern?)?\.?)$/;
const SIDE = /^(un)?(ger\.?|gerade[n]?)$/;

/** Equal for "12 a", "012A" and "12a". */
export const numberKey = (text: string): string =>
  fold(text.replace('½', ' 1/2'))
    .replace(/(\d)\s+(?=\d)/g, '$1_')
    .replace(/\s+/g, '')
    .replace(/^(nr\.?)?0*(?=\d)/, '');

/** The first house number in a text. */
export function parseHouseNumber(text: string): HouseNumber | null {
  const [, digits, suffix = ''] = /(\d+)(?:_(1\/\d)|([a-z]))?/.exec(numberKey(text))?.filter(Boolean) ?? [];
  return digits ? { number: Number(digits), suffix } : null;
}

function spanOf(from: HouseNumber, to: HouseNumber): Span {
  const sides = [from, to].filter((end) => end !== FIRST && end !== LAST).map(({ number }) => number % 2);
  return { from, to, side: new Set(sides).size === 1 ? (sides[0] ?? null) : null, sideGuessed: true };
}

function spansIn(tokens: string[]): Span[] {
  const spans: Span[] = [];
  // In "ab 68 und 105" the word holds for both numbers.
  let open: string | undefined;
  for (let at = 0; at < tokens.length; at++) {
    const [token = '', dash = '', end = ''] = tokens.slice(at, at + 3);
    const number = parseHouseNumber(token);
    if (!number) {
      if (token === 'ab' || token === 'bis') open = token;
      continue;
    }
    const to = /^(-|–|bis)$/.test(dash) ? (end === 'ende' ? LAST : parseHouseNumber(end)) : null;
    if (to) {
      spans.push(spanOf(number, to));
      open = undefined;
      at += 2;
    } else {
      spans.push(spanOf(open === 'bis' ? FIRST : number, open === 'ab' ? LAST : number));
    }
  }
  return spans;
}

/** "gerade 2-20, ungerade 1-9" and "2-20 gerade, 1-9 ungerade" both give each side its spans. */
function spansBySide(tokens: string[]): Span[] {
  const marks = tokens.flatMap((token, at) => (SIDE.test(token) ? [at] : []));
  if (marks.length === 0) return spansIn(tokens);
  const leading = !tokens.slice(0, marks[0]).some((token) => /^\d/.test(token));
  const stated = marks.flatMap((at, i) => {
    const own = spansIn(leading ? tokens.slice(at, marks[i + 1]) : tokens.slice(marks[i - 1] ?? 0, at));
    const side = tokens[at]?.startsWith('un') ? 1 : 0;
    return (own.length > 0 ? own : [spanOf(FIRST, LAST)]).map((span) =>
      // "gerade 2-20 und 7" also lists a number of the other side.
      span.side === 1 - side && span.from === span.to ? span : { ...span, side, sideGuessed: false },
    );
  });
  return leading ? stated : [...stated, ...spansIn(tokens.slice(marks.at(-1)))];
}

export interface NumberPhrase {
  spans: Span[];
  /** The words that say nothing about numbers, folded. */
  otherWords: string[];
}

/** Reads "1-47b, 4-36a", "ab Haus-Nr. 68 und 105" or "gerade Nummern (Nordstadt)". */
export function parseNumberPhrase(text: string): NumberPhrase {
  const plain = fold(text.replace('½', ' 1/2')).replace(/\b(haus|hs\.?)-(?=n)/g, '');
  const tokens = (plain.match(TOKEN) ?? []).filter((token) => !FILLER.test(token));
  const isGrammar = (token: string): boolean =>
    /^(\d|[-–]|(ab|bis|von|ende)$)/.test(token) || SIDE.test(token);
  return { spans: spansBySide(tokens), otherWords: tokens.filter((token) => !isGrammar(token)) };
}

const compare = (a: HouseNumber, b: HouseNumber): number =>
  a.number - b.number || (a.suffix < b.suffix ? -1 : a.suffix > b.suffix ? 1 : 0);

function fitOfSpan({ from, to, side, sideGuessed }: Span, house: HouseNumber): Fit {
  if (house.number < from.number || house.number > to.number) return 'no';
  if (side !== null && house.number % 2 !== side) return sideGuessed ? 'maybe' : 'no';
  return compare(house, from) >= 0 && compare(house, to) <= 0 ? 'yes' : 'maybe';
}

export function fitOf(spans: Span[], house: HouseNumber): Fit {
  const fits = spans.map((span) => fitOfSpan(span, house));
  return fits.includes('yes') ? 'yes' : fits.includes('maybe') ? 'maybe' : 'no';
}
