import { brightnessOf, type Picture } from '../picture.ts';

/** The logarithm of the light that falls on each cell of a coarse grid, up to a constant. */
export interface Light {
  columns: number;
  rows: number;
  levels: Float32Array;
}

/** How much lighter one cell is than another, and how well that is known. */
interface Step {
  from: number;
  to: number;
  rise: number;
  weight: number;
}

const CELL = 20;
const DARKEST = 35;
/** How far apart the compared spots are. */
const REACH = CELL / 2;
/** A greater change between them is another ink, if an edge lies in between. */
const STEEPEST = 0.04;
const LOG = Float32Array.from({ length: 256 }, (_, value) => Math.log(value + 1));

/**
 * Light changes gently and print abruptly. So the ratio of two nearby flat spots of the same hue is the
 * light's, whatever their ink, and a large tinted area is not mistaken for shaded paper.
 */
export function lightOn(picture: Picture): Light {
  const [columns, rows] = [Math.ceil(picture.width / CELL), Math.ceil(picture.height / CELL)];
  const flat = flatBrightness(picture);
  const steps: Step[] = [];
  for (let cell = 0; cell < columns * rows; cell++) {
    const [column, row] = [cell % columns, Math.floor(cell / columns)];
    const measure = (across: number, down: number): Step => {
      const rises = risesFrom(picture, flat, column * CELL, row * CELL, across, down);
      const sorted = Float32Array.from(rises).sort();
      const scatter = (sorted[(3 * sorted.length) >> 2] ?? 0) - (sorted[sorted.length >> 2] ?? 0);
      const weight = Math.min(1, rises.length / 40) / (1 + (scatter / 0.03) ** 2);
      const rise = rises.length < 4 ? 0 : middleMean(sorted);
      return { from: cell, to: cell + across + down * columns, rise, weight: weight + 0.005 };
    };
    if (column + 1 < columns) steps.push(measure(1, 0));
    if (row + 1 < rows) steps.push(measure(0, 1));
  }
  let levels = levelsFrom(steps, new Float32Array(columns * rows));
  // A step that the others contradict compared two inks after all.
  for (let round = 0; round < 2; round++) {
    const misfit = ({ from, to, rise }: Step): number => (levels[to]! - levels[from]! - rise) / 0.01;
    levels = levelsFrom(
      steps.map((step) => ({ ...step, weight: step.weight / (1 + misfit(step) ** 2) })),
      levels,
    );
  }
  return { columns, rows, levels };
}

/** Each pixel's brightness, or 0 at an edge or in the dark. */
export function flatBrightness(picture: Picture): Uint8Array {
  const { width } = picture;
  const grey = brightnessOf(picture);
  const flat = new Uint8Array(grey.length);
  for (let at = width; at < grey.length - width; at++) {
    const value = grey[at]!;
    const change =
      Math.abs(grey[at - 1]! - value) +
      Math.abs(grey[at + 1]! - value) +
      Math.abs(grey[at - width]! - value) +
      Math.abs(grey[at + width]! - value);
    if (value > DARKEST && change < 4 + value / 20) flat[at] = value;
  }
  return flat;
}

/** Many measures of the rise from a cell's centre to that of the next one across or down. */
function risesFrom(
  picture: Picture,
  flat: Uint8Array,
  left: number,
  top: number,
  across: number,
  down: number,
): number[] {
  const { data, width, height } = picture;
  const stride = down * width + across;
  const [startX, startY] = [left + (across * REACH) / 2, top + (down * REACH) / 2];
  const rises: number[] = [];
  for (let y = startY; y < Math.min(startY + CELL, height - down * REACH); y++) {
    for (let x = startX + (y & 1); x < Math.min(startX + CELL, width - across * REACH); x += 2) {
      const a = y * width + x;
      const b = a + REACH * stride;
      if (flat[a] === 0 || flat[b] === 0) continue;
      const rise = LOG[flat[b]!]! - LOG[flat[a]!]!;
      const ratio = flat[b]! / flat[a]!;
      const hueChange =
        Math.abs(data[3 * b]! - ratio * data[3 * a]!) + Math.abs(data[3 * b + 2]! - ratio * data[3 * a + 2]!);
      if (hueChange >= 8) continue;
      let reached = a;
      if (Math.abs(rise) > STEEPEST) while (reached < b && flat[reached] !== 0) reached += stride;
      if (Math.abs(rise) <= STEEPEST || reached === b) rises.push((rise * CELL) / REACH);
    }
  }
  return rises;
}

/** Whole grey levels make a median coarse, and outliers a mean wrong. */
function middleMean(sorted: Float32Array): number {
  const middle = sorted.subarray(sorted.length >> 2, sorted.length - (sorted.length >> 2));
  return middle.reduce((sum, value) => sum + value, 0) / middle.length;
}

/** The levels that fit all steps best, by over-relaxed averaging. */
function levelsFrom(steps: Step[], start: Float32Array): Float32Array {
  const levels = start.slice();
  const around = Array.from(levels, (): Step[] => []);
  for (const step of steps) {
    around[step.to]!.push(step);
    around[step.from]!.push({ from: step.to, to: step.from, rise: -step.rise, weight: step.weight });
  }
  for (let round = 0; round < 200; round++) {
    for (let cell = 0; cell < levels.length; cell++) {
      let sum = 0;
      let weights = 1e-9;
      for (const { from, rise, weight } of around[cell]!) {
        sum += weight * (levels[from]! + rise - levels[cell]!);
        weights += weight;
      }
      levels[cell]! += (1.88 * sum) / weights;
    }
  }
  return levels;
}
