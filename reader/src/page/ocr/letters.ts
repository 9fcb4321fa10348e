import { BoxIndex } from '../box-index.ts';
import { type Box, grown, heightOf, widthOf } from '../box.ts';
import { brightnessOf, type Picture } from '../picture.ts';
import { type Blob, blobsAt } from './blobs.ts';

const LEVELS = [50, 75, 100, 125, 150, 175, 200, 225];
const [LOWEST, HIGHEST] = [9, 110];
const LEAST_CONTRAST = 22;

const areaOf = (box: Box): number => widthOf(box) * heightOf(box);
const fillOf = (blob: Blob): number => blob.pixels / areaOf(blob);

/** How thick its strokes are, as a share of its height. */
const strokeOf = (blob: Blob): number => blob.pixels / blob.runs / heightOf(blob);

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

  const candidates = shapes
    .filter((shape) => !inside(shape).some((inner) => isTileAround(shape, inner)))
    .sort((a, b) => areaOf(b) - areaOf(a));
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
  // A bar may be an I or an l, but is as likely a short rule between two cells.
  return fill < (width < 0.3 * height ? 0.7 : 0.8) && strokeOf(blob) < 0.62;
}

/** A tile or a cell holds a letter as a letter holds its counter, but a counter is small or plump. */
function isTileAround(outer: Blob, inner: Blob): boolean {
  const share = heightOf(inner) / heightOf(outer);
  if (share < 0.36) return false;
  if (inner.isDark === outer.isDark) {
    const margin = Math.min(inner.top - outer.top, outer.bottom - inner.bottom);
    return fillOf(outer) > 0.45 && margin > 0.1 * heightOf(outer);
  }
  if (widthOf(outer) < 0.74 * heightOf(outer)) return false;
  return (
    fillOf(outer) > 0.3 &&
    (fillOf(inner) < 0.6 || inner.runs > 1.25 * heightOf(inner) || strokeOf(outer) > 0.42)
  );
}

/** Whether it has a plain ground above and below it, well clear of its ink. Noise and crossing rules have not. */
function standsOut(blob: Blob, level: number, grey: Uint8Array, width: number): boolean {
  const sign = blob.isDark ? 1 : -1;
  let deepest = 0;
  for (let y = blob.top; y < blob.bottom; y += 2) {
    for (let x = blob.left; x < blob.right; x++)
      deepest = Math.max(deepest, sign * (level - grey[y * width + x]!));
  }
  const clearanceAt = (y: number): number => {
    let least = 255;
    for (let x = blob.left; x < blob.right; x++)
      least = Math.min(least, sign * ((grey[y * width + x] ?? level) - level));
    return least;
  };
  const above = Math.max(clearanceAt(blob.top - 2), clearanceAt(blob.top - 4));
  const below = Math.max(clearanceAt(blob.bottom + 1), clearanceAt(blob.bottom + 3));
  const clearance = Math.min(above, below);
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
