import { BoxIndex } from '../box-index.ts';
import { type Box, clipped, heightOf, widthOf } from '../box.ts';
import type { Picture } from '../picture.ts';
import { glyphsOf, type View } from './glyphs.ts';
import { legibleGlyphs } from './legible.ts';
import { without } from './objects.ts';
import type { PdfPage } from './pdfium.ts';
import { render } from './render.ts';
import { type PrintedWord, wordsFrom } from './words.ts';

const FAINTEST_INK = 16;
const MOST_REDRAWN = 150;

/**
 * The words that a reader of the page sees. Publishers paint over last year's dates, and leave text
 * outside the page or white on white.
 */
export function visibleWords(
  page: PdfPage,
  view: View,
  picture: Picture,
  words: PrintedWord[],
): PrintedWord[] {
  const isInked = (word: Box): boolean => hasInk(picture, clipped(word, picture));
  const inked = words.filter(isInked);
  const index = new BoxIndex(inked);
  const overlapping = new Set(
    inked.flatMap((word) => {
      const rivals = index
        .within(word)
        .filter((other) => other !== word && heightOf(other) > 0.6 * heightOf(word));
      return rivals.length > 0 ? [word, ...rivals] : [];
    }),
  );
  const isCovered = (word: PrintedWord): boolean => {
    const area = clipped(word, picture);
    const bare = without(page, word.objects, () => render(page, view, area));
    return Buffer.compare(bare.data, render(page, view, area).data) === 0;
  };
  const covered = new Set([...overlapping].slice(0, MOST_REDRAWN).filter(isCovered));
  const shown = inked.filter((word) => !covered.has(word));
  const objectsOf = (some: Iterable<PrintedWord>): Set<number> =>
    new Set([...some].flatMap(({ objects }) => [...objects]));
  const hidden = objectsOf(covered).difference(objectsOf(shown));
  if (hidden.size === 0) return shown;
  // PDFium drops a character that repeats one beneath it, so "15." over "14." came out as "5".
  return without(page, hidden, () => wordsFrom(legibleGlyphs(glyphsOf(page, view)))).filter(
    (word) =>
      isInked(word) &&
      ![...covered].some(
        ({ text, left, top }) => text === word.text && left === word.left && top === word.top,
      ),
  );
}

/** Ink changes a pixel against the one beside it and the one below it; a rule does only one of these. */
function hasInk({ data, width }: Picture, box: Box): boolean {
  if (widthOf(box) < 2) return heightOf(box) > 0 && box.left > 0 && box.right < width;
  const differs = (a: number, b: number): boolean =>
    Math.abs(data[a]! - data[b]!) +
      Math.abs(data[a + 1]! - data[b + 1]!) +
      Math.abs(data[a + 2]! - data[b + 2]!) >
    FAINTEST_INK;
  for (let y = box.top; y < box.bottom - 1; y++) {
    for (let at = 3 * (y * width + box.left); at < 3 * (y * width + box.right - 1); at += 3) {
      if (differs(at, at + 3) && differs(at, at + 3 * width)) return true;
    }
  }
  return false;
}
