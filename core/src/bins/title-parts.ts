// Cuts a title at its separators, and each part down to the words that matter.
import { DISTRICT, isDetail, tidy, withoutBoilerplate } from './details.ts';
import { isCalledOff } from './notices.ts';
import { meaningOf, type Meaning } from './vocabulary.ts';

export interface Part {
  /** What stands between the part before and this one. */
  separator: string;
  text: string;
  meaning: Meaning | null;
  district?: string;
  /** Bracketed or attached words that say nothing about waste, such as an address. */
  asides: string[];
}

const SEPARATOR = new RegExp(
  `(${[
    '\\s[-–—]+\\s',
    '\\s?(?:\\|+|//|[:;\\n+&•·])\\s?',
    '\\s(?:und|u\\.|oder|sowie|and|et)\\s-?',
    // Not in "1,1 m³", "120/240 l" and "Gelbe/r".
    '\\s?(?:(?<!\\d)[,/]|[,/](?!\\d))(?![rn]\\b)\\s?-?',
    // "Restmüll Biotonne"
    '(?<=\\b(?:rest|bio|(?:alt)?papier)(?:m(?:ü|ue)ll|abfall)?(?:tonne)?|gelber sack)\\s(?=rest|bio|(?:alt)?papier|gelber sack)',
  ].join('|')})(?![^(]*\\))`,
  'i',
);

/** "in Musterdorf", "AWB Köln", "Hauptstraße 3" */
const TRAILING_PLACE =
  /\s(?:(?:in|im|für) (?=\p{Lu})|\p{Lu}{3,4} (?=\p{Lu}\p{Ll})|(?=\p{Lu}[\p{L}-]*(?:[Ss]tra(?:ß|ss)e|[Ss]tr\.|[Ww]eg|[Aa]llee|[Gg]asse)(?: |$)))[^(]*/u;
const LEADING_INITIALS = /^\p{Lu}{2,4} (?=\p{L}\p{Ll})/u;
const DISTRICTS = new RegExp(DISTRICT, 'g');
const DISTRICT_MARKER = '§';

function partOf(separator: string, written: string, district?: string): Part {
  const asides: string[] = [];
  const keepIfTelling = (found: string): string => {
    if (meaningOf(found) || isDetail(found) || isCalledOff(found)) return found;
    asides.push(tidy(found.replace(/[()]|^ in /g, '')));
    return ' ';
  };
  const whole = tidy(written.replace(/\([^()]*\)/g, keepIfTelling));
  const meaning = meaningOf(whole);
  const text =
    meaning || isDetail(whole)
      ? tidy(whole.replace(TRAILING_PLACE, keepIfTelling).replace(LEADING_INITIALS, keepIfTelling))
      : whole;
  return { separator, text, meaning, district, asides };
}

/** In "Bio- und Restmüll" and "Gelbe und Blaue Tonne" the first part borrows its ending from the second. */
function completed(part: Part, next: Part | undefined, title: string): Part {
  if (!next) return part;
  if (part.meaning?.byColour && /^\S+e$/.test(part.text) && / Tonne/.test(next.text)) {
    return { ...part, text: `${part.text} Tonne` };
  }
  if (!part.text || !title.includes(`${part.text}-${next.separator}`)) return part;
  const ending = /(?:m(?:ü|ue)ll|abf(?:a|ä|ae)lle?|tonnen?|schnitt|glas)\b/i.exec(next.text)?.[0] ?? '';
  const meaning = meaningOf(part.text + ending) ?? part.meaning;
  return { ...part, meaning, text: part.text + (meaning?.kind === next.meaning?.kind ? '-' : ending) };
}

export function partsOf(title: string): Part[] {
  const districts: string[] = [];
  // A marker keeps each district's place, since "Bezirk: 1, 2" holds separators of its own.
  const marked = title.replaceAll(DISTRICT_MARKER, ' ').replace(DISTRICTS, (district) => {
    districts.push(district.replace(':', ''));
    const [word = ''] = district.split(/[ :\d]/);
    return meaningOf(word) ? `${word} ${DISTRICT_MARKER}` : DISTRICT_MARKER;
  });
  const pieces = ['', ...withoutBoilerplate(marked).split(SEPARATOR)];
  const parts: Part[] = [];
  for (let i = 0; i < pieces.length; i += 2) {
    const aroundMarkers = (pieces[i + 1] ?? '').split(DISTRICT_MARKER);
    const [district] = districts.splice(0, aroundMarkers.length - 1);
    parts.push(partOf(pieces[i] ?? '', aroundMarkers.join(' '), district));
  }
  return parts.map((part, i) => completed(part, parts[i + 1], title));
}
