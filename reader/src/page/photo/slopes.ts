import type { Edge } from './edges.ts';

/** How steeply the rules and lines of text run at one place. */
export interface Slope {
  x: number;
  y: number;
  slope: number;
  /** 0 to 1: how clearly this slope beats its neighbours. */
  weight: number;
}

export const TILE = 110;
const STEP = 0.01;
const STEPS_EACH_WAY = 28;
const BINS_PER_PIXEL = 4;
const FEWEST_EDGES = 120;

/** One slope for each tile that holds roughly level edges. */
export function slopesOf(edges: Edge[]): Slope[] {
  const level = edges.filter(({ dx, dy }) => Math.abs(dy) > 1.5 * Math.abs(dx));
  const tiles = Map.groupBy(level, ({ x, y }) => Math.floor(x / TILE) * 1000 + Math.floor(y / TILE));
  return [...tiles.values()].filter((tile) => tile.length >= FEWEST_EDGES).flatMap(slopeOfTile);
}

function slopeOfTile(tile: Edge[]): Slope[] {
  const x = tile.reduce((sum, edge) => sum + edge.x, 0) / tile.length;
  const y = tile.reduce((sum, edge) => sum + edge.y, 0) / tile.length;
  const points = new Float32Array(3 * tile.length);
  tile.forEach((edge, index) => points.set([edge.x - x, edge.y - y, edge.dy], 3 * index));
  const scores = Array.from({ length: 2 * STEPS_EACH_WAY + 1 }, (_, step) =>
    alignment(points, (step - STEPS_EACH_WAY) * STEP),
  );
  const best = scores.indexOf(Math.max(...scores));
  const [farBefore, before, peak, after, farAfter] = [-3, -1, 0, 1, 3].map((offset) => scores[best + offset]);
  if (!farBefore || !before || !peak || !after || !farAfter) return [];
  const between = (0.5 * (before - after)) / (before - 2 * peak + after) || 0;
  const weight = 1 - (farBefore + farAfter) / (2 * peak);
  return [{ x, y, slope: (best + between - STEPS_EACH_WAY) * STEP, weight }];
}

const profile = new Float32Array(3 * TILE * BINS_PER_PIXEL);

/** Seen along their own slope, the edges of a line pile up in one place. */
function alignment(points: Float32Array, slope: number): number {
  profile.fill(0);
  for (let at = 0; at < points.length; at += 3) {
    const bin = (points[at + 1]! - slope * points[at]!) * BINS_PER_PIXEL + profile.length / 2;
    profile[bin | 0]! += points[at + 2]!;
  }
  let [score, pixel] = [0, 0];
  for (let bin = BINS_PER_PIXEL; bin < profile.length; bin++) {
    pixel += profile[bin]! - profile[bin - BINS_PER_PIXEL]!;
    score += pixel * pixel;
  }
  return score;
}
