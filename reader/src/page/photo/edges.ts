import { brightnessOf, type Picture } from '../picture.ts';
import { quantile } from '../quantile.ts';

/** A pixel where brightness changes, measured from the picture's centre, and the change along x and y. */
export interface Edge {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

const FAINTEST = 40;

export function edgesOf(picture: Picture): Edge[] {
  const { width, height } = picture;
  const grey = brightnessOf(picture);
  const edges: Edge[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const falling = grey[at + width + 1]! - grey[at - width - 1]!;
      const rising = grey[at - width + 1]! - grey[at + width - 1]!;
      const dx = falling + rising + 2 * (grey[at + 1]! - grey[at - 1]!);
      const dy = falling - rising + 2 * (grey[at + width]! - grey[at - width]!);
      if (dx * dx + dy * dy < FAINTEST ** 2) continue;
      edges.push({ x: x + 0.5 - width / 2, y: y + 0.5 - height / 2, dx, dy });
    }
  }
  return edges;
}

const strengthOf = ({ dx, dy }: Edge): number => Math.sqrt(dx * dx + dy * dy);

/** Print and the sheet's rim, without the grain of the table. */
export function strongEdges(edges: Edge[]): Edge[] {
  const sample = edges.filter((_, index) => index % 7 === 0);
  const least = 0.3 * quantile(sample.map(strengthOf), 0.95);
  return edges.filter((edge) => strengthOf(edge) >= least);
}

/** The angle, within 45° of level, that most edges follow or cross squarely. */
export function mainAngle(edges: Edge[]): number {
  let [sumX, sumY] = [0, 0];
  for (const { dx, dy } of edges) {
    // Four times the angle makes the four sides of a rectangle agree.
    const square = dx * dx + dy * dy;
    const [cos2, sin2] = [(dx * dx - dy * dy) / square, (2 * dx * dy) / square];
    sumX += square * (cos2 * cos2 - sin2 * sin2);
    sumY += square * 2 * cos2 * sin2;
  }
  return Math.atan2(sumY, sumX) / 4;
}

export function rotatedEdges(edges: Edge[], angle: number): Edge[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return edges.map(({ x, y, dx, dy }) => ({
    x: x * cos - y * sin,
    y: x * sin + y * cos,
    dx: dx * cos - dy * sin,
    dy: dx * sin + dy * cos,
  }));
}

/** Swaps x and y, so that what finds rows finds columns. */
export const transposedEdges = (edges: Edge[]): Edge[] =>
  edges.map(({ x, y, dx, dy }) => ({ x: y, y: x, dx: dy, dy: dx }));
