import { boxAround, centreX, clipped, grown, heightOf, widthOf, type Box } from '../box.ts';
import { blobsAt } from './blobs.ts';
import type { Character } from './decode.ts';
import { STRIP_HEIGHT } from './strip.ts';

const LEVELS = [35, 55, 75];
const UMLAUTS: Record<string, string> = { a: 'ä', o: 'ö', u: 'ü', A: 'Ä', O: 'Ö', U: 'Ü' };

/** The model hardly knows umlauts and reads "Restmill". This erases their dots from a strip and gives their places. */
export function liftUmlautDots(ink: Float32Array, width: number): number[] {
  const size = { width, height: STRIP_HEIGHT };
  if (width < 1.5 * STRIP_HEIGHT) return [];
  const levels = Uint8Array.from(ink, (value) => Math.max(0, 100 * value));
  const found: Box[] = [];
  for (const level of LEVELS) {
    const dots = blobsAt(levels, size, level, 2)
      .filter(
        (blob) => !blob.isDark && blob.top > 4 && blob.bottom < 0.4 * STRIP_HEIGHT && widthOf(blob) < 22,
      )
      .sort((a, b) => a.left - b.left);
    dots.forEach((dot, index) => {
      const next = dots[index + 1];
      const isPair = next && next.left - dot.right < 8 && Math.abs(next.top - dot.top) < 3;
      // At a higher level, the bar of a seven comes loose and looks the same.
      const hasRunTogether = level === LEVELS[0] && widthOf(dot) > 10 && widthOf(dot) > 1.9 * heightOf(dot);
      const both = isPair ? boxAround([dot, next]) : dot;
      const isNew = found.every(({ left, right }) => right < both.left || left > both.right);
      if ((isPair || hasRunTogether) && isNew) found.push(both);
    });
  }
  for (const dots of found) {
    const { left, right, bottom } = clipped(grown(dots, 2, 1), size);
    for (let y = 0; y < bottom; y++) ink.fill(0, y * width + left, y * width + right);
  }
  return found.map(centreX);
}

export const withUmlauts = (characters: Character[], dots: number[]): Character[] =>
  characters.map((character) => {
    const hasDots = dots.some((x) => Math.abs(x - character.x) < 12);
    return { ...character, text: (hasDots && UMLAUTS[character.text]) || character.text };
  });
