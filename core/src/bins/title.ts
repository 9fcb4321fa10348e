import { plainText } from '../text/plain.ts';
import type { Category } from './category.ts';
import { DISTRICT, isDetail, spelledWell, tidy, withoutBoilerplate } from './details.ts';
import { isCalledOff, isNotice, isNoticeAboutBin } from './notices.ts';
import { partsOf, type Part } from './title-parts.ts';
import { categoryOfKind, LONGEST_TITLE } from './vocabulary.ts';

export interface TitleBin {
  /** With its size and rhythm, without its district. */
  name: string;
  category: Category;
  /** Where the title calls it one: "Bezirk 2". */
  district?: string;
}

export interface Title {
  bins: TitleBin[];
  /** The words that belong to no bin, such as an address or the authority's name. */
  rest: string;
}

const LONGEST_NAME = 80;

/** Whether a part says more about the bin before it, rather than naming another. */
function continues(bin: Part, { meaning, text }: Part): boolean {
  if (!meaning || !bin.meaning) return isDetail(text);
  // "Papier, Pappe" is one bin, and "Restmüll / Restmüll 50%" are two.
  if (meaning.kind === bin.meaning.kind) return meaning.byColour || meaning.word !== bin.meaning.word;
  // "Sperrmüll- und Wertstoffsammlung" is one round.
  return bin.meaning.kind === 'bulky' && meaning.word === 'wertstoffsammlung';
}

/** In "Grau - Restmüll" and "Papier / grüne Tonne" the colour describes the material beside it. */
function describes(colour: Part, material: Part | undefined, separator = ''): boolean {
  if (!colour.meaning?.byColour || material?.meaning?.byColour !== false) return false;
  const isGreen = colour.meaning.word.startsWith('gruen');
  if (separator.includes(':') || (isGreen && separator.includes('/') && material.meaning.kind === 'paper')) {
    return true;
  }
  const isBinOfItsOwn =
    /tonne/i.test(colour.text) && !isGreen && colour.meaning.kind !== material.meaning.kind;
  return /^ [-–—|]/.test(separator) && !isBinOfItsOwn;
}

function joined(bin: Part, { text, meaning, separator, district }: Part): Part {
  const between = meaning || !/[,:]| - /.test(separator) ? separator : ' ';
  return { ...bin, text: bin.text + between + text, district: bin.district ?? district };
}

function sortParts(parts: Part[]): { bins: Part[]; others: Part[] } {
  const bins: Part[] = [];
  const others: Part[] = [];
  for (const [i, part] of parts.entries()) {
    const [last, next] = [bins[bins.length - 1], parts[i + 1]];
    if (isCalledOff(part.text)) {
      // Without a bin of its own it is said of the bin before it or, at the start, of all.
      if (!part.meaning && !bins.pop()) return { bins: [], others: parts };
    } else if (isNoticeAboutBin(part.text)) {
      if (!part.meaning && i === 0 && next?.separator.includes(':')) return { bins: [], others: parts };
    } else if (describes(part, parts[i - 1], part.separator) || describes(part, next, next?.separator)) {
      others.push(part);
    } else if (last && continues(last, part)) bins[bins.length - 1] = joined(last, part);
    else if (part.meaning) bins.push(part);
    else if (last && part.district) last.district ??= part.district;
    else others.push(part);
  }
  return { bins, others };
}

const nameOf = (text: string): string => spelledWell(tidy(text)).slice(0, LONGEST_NAME).trimEnd();

/** The bins in a calendar entry's title. A title that names no known waste, and is no notice, is a bin of its own. */
export function readTitle(written: string): Title {
  const title = plainText(written.slice(0, LONGEST_TITLE))
    .replace(/_/g, ' ')
    .replace(/\[([^[\]]*)]/g, '($1)');
  const parts = partsOf(title);
  const districts = parts.flatMap(({ district }) => district ?? []);

  if (!parts.some(({ meaning }) => meaning)) {
    if (isNotice(title) || !/\p{L}/u.test(title)) return { bins: [], rest: '' };
    const name = nameOf(withoutBoilerplate(title.replace(DISTRICT, ''))) || nameOf(title);
    return { bins: [{ name, category: 'other', district: districts[0] }], rest: '' };
  }
  const { bins, others } = sortParts(parts);
  const rest = [...parts.flatMap(({ asides }) => asides), ...others.map(({ text }) => text)];
  return {
    bins: bins.map(({ text, meaning, district }) => ({
      name: nameOf(text),
      category: categoryOfKind(meaning?.kind ?? 'other'),
      district: districts.length === 1 ? districts[0] : district,
    })),
    rest: rest.filter(Boolean).join(', '),
  };
}

/** "Restmüll (Bezirk 2)" */
export const nameWith = (name: string, detail: string): string =>
  `${name.slice(0, Math.max(20, LONGEST_NAME - detail.length - 3))} (${detail.slice(0, LONGEST_NAME - 23)})`;
