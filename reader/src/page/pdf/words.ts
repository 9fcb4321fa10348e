import { type Box, boxAround } from '../box.ts';
import type { Direction, Word } from '../page.ts';
import type { Glyph } from './glyphs.ts';

/** In font sizes. A narrow font's space is about 0.2. */
const WIDEST_GAP = 0.17;
const DEEPEST_OVERLAP = 0.6;

export interface PrintedWord extends Word {
  /** The text objects that draw it. */
  objects: Set<number>;
}

export function wordsFrom(glyphs: Glyph[]): PrintedWord[] {
  const runs: Glyph[][] = [];
  let previous: Glyph | undefined;
  for (const glyph of glyphs) {
    if (/\s/.test(glyph.text)) {
      previous = undefined;
      continue;
    }
    if (previous && continues(previous, glyph)) runs.at(-1)!.push(glyph);
    else runs.push([glyph]);
    previous = glyph;
  }
  return runs.map((run) => ({
    ...boxAround(run),
    text: run
      .map(({ text }) => text)
      .join('')
      .normalize('NFC')
      .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC')),
    confidence: 1,
    direction: run[0]!.direction,
    objects: new Set(run.map(({ object }) => object)),
  }));
}

function continues(previous: Glyph, next: Glyph): boolean {
  if (previous.direction !== next.direction) return false;
  const [a, b] = [asRead(previous, previous.direction), asRead(next, next.direction)];
  const size = a.bottom - a.top;
  const isLigature = b.left === a.left && b.right === a.right;
  const gap = isLigature ? 0 : (b.left - a.right) / size;
  const sameLine = Math.abs(a.bottom - b.bottom) < 0.2 * size && Math.abs(a.top - b.top) < 0.3 * size;
  return sameLine && gap < (next.mayStartWord ? WIDEST_GAP / 2 : WIDEST_GAP) && gap > -DEEPEST_OVERLAP;
}

/** The box on a page that is turned so that text of this direction runs left to right. */
function asRead({ left, top, right, bottom }: Box, direction: Direction): Box {
  if (direction === 90) return { left: top, right: bottom, top: -right, bottom: -left };
  if (direction === 180) return { left: -right, right: -left, top: -bottom, bottom: -top };
  if (direction === 270) return { left: -bottom, right: -top, top: left, bottom: right };
  return { left, top, right, bottom };
}

/** Shadows, outlines and fake bold print a word twice. */
export function withoutOverprint(words: PrintedWord[]): PrintedWord[] {
  const alike = Map.groupBy(words, ({ text }) => text);
  return words.filter((word) => {
    const near = 0.25 * Math.min(word.right - word.left, word.bottom - word.top);
    const isNear = ({ left, top }: Word): boolean => Math.hypot(left - word.left, top - word.top) <= near;
    return alike.get(word.text)!.find(isNear) === word;
  });
}
