import { type Box, clipped, grown, heightOf, widthOf } from '../box.ts';
import type { Picture } from '../picture.ts';
import { quantile } from '../quantile.ts';

export const STRIP_HEIGHT = 48;
/** The model answers once for each stretch of this many pixels. */
export const STRIDE = 8;
const INK_HEIGHT = 30;
const SIDE_MARGIN = 8;
const STRETCH = 1.2;
const WIDEST = 3200;

/** A line of text at the size that the recogniser takes. */
interface Strip {
  box: Box;
  width: number;
  /** From a place along the strip to the picture. */
  placeOf(x: number): number;
}

export function stripFor(box: Box): Strip {
  // Narrow letters that share a stride get lost, so words are drawn wider than they are.
  const stretch = widthOf(box) > 2 * heightOf(box) ? STRETCH : 1;
  const scale = Math.min((stretch * INK_HEIGHT) / heightOf(box), WIDEST / widthOf(box));
  const width = STRIDE * Math.ceil((widthOf(box) * scale + 2 * SIDE_MARGIN) / STRIDE);
  return { box, width, placeOf: (x) => box.left + (x - SIDE_MARGIN) / scale };
}

/** The strip's ink from 0 to 1, alone on a plain ground, so that neither its colours nor its neighbours matter. */
export function drawStrip(picture: Picture, { box, placeOf }: Strip, width: number): Float32Array {
  const area = clipped(grown(box, 0.08 * heightOf(box) + 1, 0.14 * heightOf(box) + 1), picture);
  const [columns, rows] = [widthOf(area), heightOf(area)];
  const ink = inkIn(picture, area);
  const inkAt = (x: number, y: number): number =>
    x >= 0 && y >= 0 && x < columns && y < rows ? ink[y * columns + x]! : 0;
  const places = Float32Array.from({ length: width }, (_, column) => placeOf(column + 0.5) - area.left - 0.5);
  const strip = new Float32Array(STRIP_HEIGHT * width);
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    const y =
      box.top - area.top + ((row + 0.5 - (STRIP_HEIGHT - INK_HEIGHT) / 2) * heightOf(box)) / INK_HEIGHT - 0.5;
    const top = Math.floor(y);
    for (let column = 0; column < width; column++) {
      const x = places[column]!;
      const left = Math.floor(x);
      const above = inkAt(left, top) + (inkAt(left + 1, top) - inkAt(left, top)) * (x - left);
      const below = inkAt(left, top + 1) + (inkAt(left + 1, top + 1) - inkAt(left, top + 1)) * (x - left);
      strip[row * width + column] = above + (below - above) * (y - top);
    }
  }
  return strip;
}

/** 0 for the ground, which is what the rim mostly shows, and 1 for the ink. */
function inkIn({ data, width }: Picture, area: Box): Float32Array {
  const [columns, rows] = [widthOf(area), heightOf(area)];
  const grey = new Float32Array(columns * rows);
  for (let y = area.top, to = 0; y < area.bottom; y++) {
    for (let x = area.left, at = 3 * (y * width + x); x < area.right; x++, at += 3) {
      grey[to++] = 0.3 * data[at]! + 0.59 * data[at + 1]! + 0.11 * data[at + 2]!;
    }
  }
  const rim = [...grey.subarray(columns, 2 * columns), ...grey.subarray(-2 * columns, -columns)];
  for (let at = 0; at < grey.length; at += columns) rim.push(grey[at]!, grey[at + columns - 1]!);
  const ground = quantile(rim, 0.5);
  const middle = grey.subarray(columns * (rows >> 2), columns * (rows - (rows >> 2))).toSorted();
  const [darker, lighter] = [0.05, 0.95].map(
    (share) => (middle[Math.floor(share * middle.length)] ?? ground) - ground,
  ) as [number, number];
  const contrast = -darker > lighter ? Math.min(darker, -20) : Math.max(lighter, 20);
  return grey.map((value) => Math.max(-0.06, Math.min(1.1, (value - ground) / contrast)));
}
