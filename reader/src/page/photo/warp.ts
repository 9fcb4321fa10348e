import type { Size } from '../box.ts';
import type { Picture } from '../picture.ts';

export type Point = [x: number, y: number];

export const MESH_STEP = 48;

/** A new picture. The mesh says, for every `MESH_STEP` pixels of it, where in the source they come from. */
export function warped(source: Picture, mesh: Point[][], { width, height }: Size): Picture {
  const data = new Uint8Array(3 * width * height).fill(255);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / MESH_STEP);
    const down = y / MESH_STEP - row;
    const line = mesh[row]!.map(([aboveX, aboveY], column): Point => {
      const [belowX, belowY] = mesh[row + 1]![column]!;
      return [aboveX + (belowX - aboveX) * down, aboveY + (belowY - aboveY) * down];
    });
    for (let x = 0, column = 0; x < width; x += MESH_STEP, column++) {
      const run = data.subarray(3 * (y * width + x), 3 * (y * width + Math.min(width, x + MESH_STEP)));
      copyRun(source, line[column]!, line[column + 1]!, run);
    }
  }
  return { width, height, data };
}

function copyRun({ data, width, height }: Picture, from: Point, to: Point, run: Uint8Array): void {
  const [stepX, stepY] = [(to[0] - from[0]) / MESH_STEP, (to[1] - from[1]) / MESH_STEP];
  const stride = 3 * width;
  for (let out = 0, x = from[0], y = from[1]; out < run.length; out += 3, x += stepX, y += stepY) {
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
    const right = (x * 256) & 255;
    const down = (y * 256) & 255;
    for (let channel = 0, at = (y | 0) * stride + 3 * (x | 0); channel < 3; channel++, at++) {
      const above = data[at]! * (256 - right) + data[at + 3]! * right;
      const below = data[at + stride]! * (256 - right) + data[at + stride + 3]! * right;
      run[out + channel] = (above * (256 - down) + below * down + 32768) >> 16;
    }
  }
}
