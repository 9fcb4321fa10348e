import { plainText } from '../text/plain.ts';
import type { Category } from './category.ts';
import { DISTRICT, isDetail, tidy, withoutBoilerplate } from './details.ts';
import { isCalledOff, isNotice, isNoticeAboutBin } from './notices.ts';
import { categoryOfKind, meaningOf, namesVessel, type Meaning } from './vocabulary.ts';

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

/** The text between two separators. */
interface Part {
  separator: string;
  text: string;
  meaning: Meaning | null;
  district?: string;
}

const LONGEST_TITLE = 300;
const LONGEST_NAME = 80;

/** Not within brackets, nor between digits as in "1,1 m³" and "120/240 l", nor in "Gelbe/r". */
const SEPARATOR =
  /(\s[-–—]+\s|\s?(?:\|+|\/\/|[:;\n+&•·]|(?<!\d)[,/](?![rn]\b)|[,/](?![\drn])|\s(?:und|u\.|oder|sowie|and|et)\s)\s?)(?![^(]*\))/i;
const EXPLAINS = /[-–—:|]/;

/** "in Musterdorf", "AWB Köln", "Hauptstraße 3" */
const TRAILING_PLACE =
  /\s(?:(?:in|im|für) (?=\p{Lu})|\p{Lu}{3,4} (?=\p{Lu}\p{Ll})|(?=\p{Lu}[\p{L}-]*(?:[Ss]tra(?:ß|ss)e|[Ss]tr\.|[Ww]eg|[Aa]llee|[Gg]asse)(?: |$)))[^(]*/u;
const LEADING_INITIALS = /^\p{Lu}{2,4} (?=\p{L}\p{Ll})/u;

function partsOf(title: string, rest: string[]): Part[] {
  const districts: string[] = [];
  // A marker keeps each district's place, since "Bezirk: 1, 2" holds separators of its own.
  const marked = title.replace(new RegExp(DISTRICT, 'g'), (district) => {
    const [word = ''] = district.split(/[ :\d]/);
    districts.push(district.replace(':', ''));
    return meaningOf(word) ? `${word} §` : '§';
  });
  const pieces = ['', ...withoutBoilerplate(marked).split(SEPARATOR)];
  const parts: Part[] = [];
  for (let i = 0; i < pieces.length; i += 2) {
    const [piece = '', ...afterMarkers] = (pieces[i + 1] ?? '').split('§');
    const text = trimmed([piece, ...afterMarkers].join(' '), rest);
    const [district] = districts.splice(0, afterMarkers.length);
    parts.push({ separator: pieces[i] ?? '', text, meaning: meaningOf(text), district });
  }
  return parts;
}

/** Moves what is neither waste nor a detail of it from a part to the rest. */
function trimmed(part: string, rest: string[]): string {
  const keepIfTelling = (found: string): string => {
    if (meaningOf(found) || isDetail(found) || isCalledOff(found)) return found;
    rest.push(tidy(found.replace(/[()]/g, '')));
    return '';
  };
  const text = tidy(part.replace(/\([^()]*\)/g, keepIfTelling));
  if (!meaningOf(text)) return text;
  return tidy(text.replace(TRAILING_PLACE, keepIfTelling).replace(LEADING_INITIALS, keepIfTelling));
}

/** "Bio- und Restmüll": the first part borrows its ending from the second. */
function completed(part: Part, next: Part | undefined, title: string): Part {
  if (!next || !title.includes(`${part.text}-${next.separator}`)) return part;
  const ending = /(?:m(?:ü|ue)ll|abf(?:a|ä|ae)lle?|tonnen?|schnitt|sammlung)\b/i.exec(next.text)?.[0] ?? '';
  const text = part.text + ending;
  return part.meaning && /sammlung$/i.test(text) ? part : { ...part, text, meaning: meaningOf(text) };
}

/** Whether a part says more about the bin before it, rather than naming another. */
function continues(bin: Part, { meaning, text, separator }: Part): boolean {
  if (!meaning || !bin.meaning) return isDetail(text);
  // "Papier, Pappe" is one bin, and "Restmüll / Restmüll 50%" are two.
  if (meaning.kind === bin.meaning.kind) return meaning.byColour || meaning.word !== bin.meaning.word;
  // "Sperrmüll- und Wertstoffsammlung" is one round.
  if (bin.meaning.kind === 'bulky' && /^wertstoffs/.test(meaning.word)) return true;
  return bin.meaning.kind === 'paper' && meaning.word.startsWith('gruene') && separator.includes('/');
}

/** In "Grau - Restmüll" and "Papier: grüne Tonne" the colour explains the material beside it. */
function isColourOfNeighbour(parts: Part[], i: number): boolean {
  const [before, part, after] = [parts[i - 1], parts[i], parts[i + 1]];
  if (!part?.meaning?.byColour || (part.meaning.kind === 'paper' && namesVessel(part.text))) return false;
  return (
    (before?.meaning?.byColour === false && EXPLAINS.test(part.separator)) ||
    (after?.meaning?.byColour === false && EXPLAINS.test(after.separator))
  );
}

function binsOf(parts: Part[], rest: string[]): Part[] {
  const bins: Part[] = [];
  let calledOff: Part | undefined;
  for (const [i, part] of parts.entries()) {
    const last = bins[bins.length - 1];
    if (isCalledOff(part.text)) {
      if (!part.meaning && !bins.pop()) calledOff = part;
    } else if (isNoticeAboutBin(part.text) || isColourOfNeighbour(parts, i)) continue;
    else if (last && continues(last, part)) {
      last.text += (part.meaning || !isDetail(part.text) ? part.separator : ' ') + part.text;
      last.district ??= part.district;
    } else if (part.meaning) bins.push({ ...part });
    else if (last && part.district) last.district ??= part.district;
    else rest.push(part.text);
  }
  return calledOff ? [] : bins;
}

/** The bins in a calendar entry's title. A title that names no known waste is a bin of its own. */
export function readTitle(written: string): Title {
  const title = plainText(written.slice(0, LONGEST_TITLE))
    .replace(/[_§]/g, ' ')
    .replace(/\[/g, '(')
    .replace(/]/g, ')');
  const rest: string[] = [];
  const parts = partsOf(title, rest).map((part, i, all) => completed(part, all[i + 1], title));
  const districts = parts.flatMap(({ district }) => district ?? []);
  const toBin = ({ text, meaning, district }: Part): TitleBin => ({
    name: tidy(text.slice(0, LONGEST_NAME))
      .replace(/^gelben/i, 'Gelbe')
      .replace(/^./, (first) => first.toUpperCase()),
    category: categoryOfKind(meaning?.kind ?? 'other'),
    district: districts.length === 1 ? districts[0] : district,
  });

  if (parts.some(({ meaning }) => meaning)) {
    return { bins: binsOf(parts, rest).map(toBin), rest: rest.filter(Boolean).join(', ') };
  }
  if (isNotice(title) || !/\p{L}/u.test(title)) return { bins: [], rest: title };
  const text = tidy(withoutBoilerplate(title.replace(DISTRICT, ''))) || title;
  return { bins: [toBin({ separator: '', text, meaning: null })], rest: '' };
}
