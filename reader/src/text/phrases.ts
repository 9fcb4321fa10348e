import { onOneLine } from '../geometry.ts';
import { boxAround, centreY, heightOf, widthOf, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';

/** Words that follow each other on a line with no more than a space between them. */
export interface Phrase extends Box {
  text: string;
  words: Word[];
  confidence: number;
}

/** In text heights. */
const WIDEST_SPACE = 0.75;

export const phraseOf = (words: Word[]): Phrase => ({
  ...boxAround(words),
  text: words.map(({ text }) => text).join(' '),
  words,
  confidence: Math.min(...words.map(({ confidence }) => confidence)),
});

/** The phrases from top to bottom. */
export function phrasesOf(words: Word[], widestSpace = WIDEST_SPACE): Phrase[] {
  const runs: Word[][] = [];
  for (const word of words.toSorted((a, b) => a.left - b.left)) {
    const run = runs.findLast((run) => follows(run.at(-1)!, word, widestSpace));
    if (run) run.push(word);
    else runs.push([word]);
  }
  return runs.map(phraseOf).sort((a, b) => centreY(a) - centreY(b));
}

function follows(previous: Word, next: Word, widestSpace: number): boolean {
  const [low, high] = [
    Math.min(heightOf(previous), heightOf(next)),
    Math.max(heightOf(previous), heightOf(next)),
  ];
  const isNear = next.left - previous.right < widestSpace * high;
  return isNear && onOneLine(previous, next) && high < 2.2 * low && !previous.direction && !next.direction;
}

/** Groups boxes into lines from top to bottom, each from left to right. */
export function linesOf<T extends Box>(boxes: T[]): T[][] {
  const lines: T[][] = [];
  for (const box of boxes.toSorted((a, b) => centreY(a) - centreY(b))) {
    const line = lines.at(-1);
    if (line && onOneLine(line[0]!, box)) line.push(box);
    else lines.push([box]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

/** The characters of a word from `start` up to `end`, at their likely place. */
export function partOf(word: Word, start: number, end: number): Word {
  const at = (index: number): number => word.left + (widthOf(word) * index) / word.text.length;
  return { ...word, text: word.text.slice(start, end), left: at(start), right: at(end) };
}

/** The pieces of a phrase's words that hold the characters of its text from `start` up to `end`. */
export function wordsBetween({ words }: Phrase, start: number, end: number): Word[] {
  let offset = 0;
  return words.flatMap((word) => {
    const [from, to] = [Math.max(0, start - offset), Math.min(word.text.length, end - offset)];
    offset += word.text.length + 1;
    return from < to ? [partOf(word, from, to)] : [];
  });
}
