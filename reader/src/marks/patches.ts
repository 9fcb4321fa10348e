import { areaOf, overlapX, overlapY } from '../geometry.ts';
import { boxAround, heightOf, widthOf, type Box } from '../page/box.ts';
import { colourOf, difference, SAME_INK, type Colour } from './colour.ts';
import type { Samples } from './samples.ts';

/** An area of one colour: a fill, a tile, a dot or the body of an icon. */
export interface Patch extends Box {
  colour: Colour;
  /** In square pixels, without the text on it. */
  area: number;
}

/** In steps of red, green or blue. */
const FLAT_WITHIN = 12;
const SAME_FILL_WITHIN = 20;
/** In text heights. */
const THINNEST = 0.36;
const SMALLEST_AREA = 0.15;

/** The patches, largest first. */
export function patchesOf(samples: Samples, textHeight: number): Patch[] {
  const { width, height } = samples;
  const isFlat = (index: number): boolean => {
    const rgb = samples.rgb(index);
    return [-1, 1, -width, width].every((step) => samples.gap(index + step, rgb) <= FLAT_WITHIN);
  };
  const taken = new Uint8Array(samples.count);
  const pieces: Patch[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      if (taken[index] || !isFlat(index)) continue;
      const rgb = samples.rgb(index);
      const indices = samples.flood(index, taken, (other) => samples.gap(other, rgb) <= SAME_FILL_WITHIN);
      const area = indices.length * samples.step ** 2;
      pieces.push({ ...samples.boxOf(indices), colour: colourOf(samples.mean(indices)), area });
    }
  }
  return joined(pieces, textHeight).filter(
    (patch) =>
      Math.min(widthOf(patch), heightOf(patch)) >= THINNEST * textHeight &&
      patch.area >= Math.max(SMALLEST_AREA * textHeight ** 2, 0.25 * areaOf(patch)),
  );
}

/** Joins the pieces into which text or uneven print has cut a fill. */
function joined(pieces: Patch[], textHeight: number): Patch[] {
  const patches: Patch[] = [];
  for (const piece of pieces.sort((a, b) => b.area - a.area)) {
    const whole = patches.find((patch) => {
      const isOverOrUnder =
        overlapX(patch, piece) > 0.6 * Math.max(widthOf(piece), widthOf(patch)) &&
        overlapY(patch, piece) > -textHeight;
      const touches = overlapX(patch, piece) >= 0 && overlapY(patch, piece) >= 0;
      return (isOverOrUnder || touches) && difference(patch.colour, piece.colour) < SAME_INK;
    });
    if (whole) Object.assign(whole, boxAround([whole, piece]), { area: whole.area + piece.area });
    else patches.push(piece);
  }
  return patches;
}
