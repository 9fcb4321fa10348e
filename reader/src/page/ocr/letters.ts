import { BoxIndex } from '../box-index.ts';
import { type Box, grown, heightOf, widthOf } from '../box.ts';
import { brightnessOf, type Picture } from '../picture.ts';
import { type Blob, blobsAt } from './blobs.ts';

const LEVELS = [50, 75, 100, 125, 150, 175, 200, 225];
const [LOWEST, HIGHEST] = [9, 110];
const LEAST_CONTRAST = 22;

const areaOf = (box: Box): number => widthOf(box) * heightOf(box);
const fillOf = (blob: Blob): number => blob.pixels / areaOf(blob);

/** A stroke alone: an I or an l, but as likely a short rule between two cells. */
export const isBar = (blob: Blob): boolean => widthOf(blob) < 0.3 * heightOf(blob) && fillOf(blob) > 0.7;

/**
 * Shapes that look like letters, dark on light or light on dark. The detector is made for words and
 * misses half of the lone digits in a grid, or takes a column of them for one line.
 */
export function lettersOn(picture: Picture): Blob[] {
  const grey = brightnessOf(picture);
  const shapes = LEVELS.flatMap((level) =>
    blobsAt(grey, picture, level, LOWEST).filter(
      (blob) => hasLetterShape(blob) && standsOut(blob, level, grey, picture.width),
    ),
  );
  const index = new BoxIndex(shapes);
  const inside = (outer: Blob): Blob[] =>
    index.within(outer).filter((inner) => inner !== outer && encloses(grown(outer, 1), inner));

  // A tile holds a letter as a letter holds its counter, but a counter is small or plump.
  const isTile = (outer: Blob): boolean =>
    fillOf(outer) > 0.5 &&
    inside(outer).some(
      (inner) =>
        inner.isDark !== outer.isDark && heightOf(inner) > 0.4 * heightOf(outer) && fillOf(inner) < 0.62,
    );
  const candidates = shapes.filter((shape) => !isTile(shape)).sort((a, b) => areaOf(b) - areaOf(a));
  const covered = new Set<Blob>();
  return candidates.filter((letter) => {
    if (covered.has(letter)) return false;
    for (const inner of inside(letter)) covered.add(inner);
    return true;
  });
}

function hasLetterShape(blob: Blob): boolean {
  const [width, height, fill] = [widthOf(blob), heightOf(blob), fillOf(blob)];
  if (height > HIGHEST || width > 4 * height || width < 0.08 * height || fill < 0.18) return false;
  return fill < 0.78 || width < 0.3 * height;
}

/** Whether the box's rim and its ink both keep clear of the level, which noise and gradients do not. */
function standsOut(blob: Blob, level: number, grey: Uint8Array, width: number): boolean {
  const sign = blob.isDark ? 1 : -1;
  let deepest = 0;
  for (let y = blob.top; y < blob.bottom; y += 2) {
    for (let x = blob.left; x < blob.right; x++)
      deepest = Math.max(deepest, sign * (level - grey[y * width + x]!));
  }
  let rim = 0;
  for (let x = blob.left; x < blob.right; x++) {
    rim += (grey[(blob.top - 2) * width + x] ?? level) + (grey[(blob.bottom + 1) * width + x] ?? level);
  }
  const clearance = sign * (rim / (2 * widthOf(blob)) - level);
  return (
    deepest >= LEAST_CONTRAST / 2 &&
    clearance >= LEAST_CONTRAST / 2 &&
    deepest + clearance >= 2 * LEAST_CONTRAST
  );
}

const encloses = (outer: Box, inner: Box): boolean =>
  inner.left >= outer.left &&
  inner.right <= outer.right &&
  inner.top >= outer.top &&
  inner.bottom <= outer.bottom;
