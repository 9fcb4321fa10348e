import { isDetail, rhythmIn, sizeIn } from '@waste/core/bins/details';
import type { NamedBin } from '@waste/core/bins/names';
import { isCalledOff, isNoticeAboutBin } from '@waste/core/bins/notices';
import { categoryOfKind, meaningOf, type Kind } from '@waste/core/bins/vocabulary';
import { plain } from './calendar-words.ts';
import { intendedName, withUmlauts } from './spelling.ts';

export interface PrintedBin extends NamedBin {
  /** The same for all spellings of one bin. */
  key: string;
}

/** A bin's name within a text, and what stands between it and the next one. */
export interface BinMention {
  bin: PrintedBin;
  after: string;
}

/** One household has one bin of each of these kinds, whatever a calendar calls it in different places. */
const SINGLE_KINDS: Kind[] = ['residual', 'organic', 'paper', 'packaging', 'glass', 'bulky', 'hazardous'];

/** Services and places that take waste, where no bin is emptied. */
const NO_BIN = /inert|bauschutt|anliefer|annahme|abgabe|sammelstelle|platz|hacksel(?:dienst|aktion|service)/;
const INCLUDED = /\(\s*(?:inkl|incl|mit|ohne|kein|auch|z\. ?B)[^)]*\)?|\b(?:inkl|incl|ohne|keine?)\b.*/gi;
const WORD = /\p{Lu}\.\p{L}+|\p{L}+(?:-\p{Ll}+)?/gu;
const SYLLABLE = /\p{Lu}{2,}(?!\p{Ll})|\p{L}\p{Ll}*/gu;

const kinds = new Map<string, ReturnType<typeof meaningOf>>();

/** Pages repeat the same few words hundreds of times. */
function meaningOfWord(word: string): ReturnType<typeof meaningOf> {
  if (!kinds.has(word)) kinds.set(word, meaningOf(word) ?? meaningOf(intendedName(word) ?? ''));
  return kinds.get(word) ?? null;
}

/** The bins that a text names, in order. */
export function mentionsIn(printed: string): BinMention[] {
  if (isCalledOff(printed) || isNoticeAboutBin(printed)) return [];
  const text = withUmlauts(printed).replace(INCLUDED, ' ');
  const names = namesIn(text);
  return names.flatMap(({ name, kind }, i) => {
    // "Papier, Pappe" is one bin, but "Papier 1 Papier 2" names two tours.
    const repeats = (later: number): boolean => {
      const first = names.slice(0, later).findLast((earlier) => earlier.kind === names[later]!.kind);
      return first !== undefined && !/\d/.test(text.slice(first.end, names[later]!.start));
    };
    if (repeats(i)) return [];
    const next = names.find((_, later) => later > i && !repeats(later));
    const synonym = names.findLast((other) => other.kind === kind && other.end <= (next?.start ?? Infinity))!;
    const tail = text.slice(synonym.end, next?.start);
    const [own = ''] = tail.split(/(?<!\d)[/+;]/);
    const details = [sizeIn(own), rhythmIn(own)].flatMap((detail) => detail ?? []);
    const isService = kind !== 'hazardous' && NO_BIN.test(plain(text));
    const bin = isService
      ? printedBin(text.replace(/(?<=.) *[\d(].*/, ''), 'other')
      : printedBin(name, kind, details);
    return [{ bin, after: details.reduce((rest, detail) => rest.replace(detail, ' '), tail) }];
  });
}

export const binsIn = (text: string): PrintedBin[] => mentionsIn(text).map(({ bin }) => bin);

export function printedBin(name: string, kind: Kind, details: string[] = []): PrintedBin {
  const stem = SINGLE_KINDS.includes(kind) ? kind : plain(name).slice(0, 6);
  const key = [stem, ...details.map((detail) => /\d+/.exec(detail)?.[0] ?? plain(detail).slice(0, 4))].join(
    ' ',
  );
  return {
    name: [stem === kind ? name.replace(/(?<=.{5})abfuhr$/, '') : name, ...details].join(' '),
    category: categoryOfKind(kind),
    key,
  };
}

function namesIn(text: string): { name: string; kind: Kind; start: number; end: number }[] {
  const words = [...text.matchAll(WORD)].flatMap(({ 0: whole, index }) => {
    // OCR drops the space in "RestmüllBio".
    const parts = [...whole.matchAll(SYLLABLE)].map((part) => ({ word: part[0], start: index + part.index }));
    const isGlued = parts.some(({ word }) => meaningOfWord(word)?.byColour === false) && !whole.includes('-');
    return (isGlued ? parts : [{ word: whole, start: index }]).map((part) => ({
      ...part,
      end: part.start + part.word.length,
    }));
  });
  return words.flatMap(({ word, start, end }, i) => {
    const [before, next] = [words[i - 1], words[i + 1]];
    const meaning = meaningOfWord(word);
    if (meaning && !meaning.byColour) {
      return [{ name: meaningOf(word) ? word : intendedName(word)!, kind: meaning.kind, start, end }];
    }
    // "Gelber Sack" is a bin, but the colour in "grüne Papiertonne" or "Restmüll (blau)" is not.
    const isPair = next && next.start - end < 3 && isDetail(next.word) && !meaningOfWord(next.word);
    const pair = isPair && meaningOfWord(`${text.slice(start, next.start)}${next.word}`);
    const explains = before && meaningOfWord(before.word) && /[(:]/.test(text.slice(before.end, start));
    if (pair && !explains) return [{ name: `${word} ${next.word}`, kind: pair.kind, start, end: next.end }];
    const standsAlone = words.every((other) => other.word.length < 3 || meaningOfWord(other.word)?.byColour);
    return meaning && !explains && (standsAlone || /^gelb$/i.test(word))
      ? [{ name: word, kind: meaning.kind, start, end }]
      : [];
  });
}
