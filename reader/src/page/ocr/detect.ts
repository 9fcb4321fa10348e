import { type Box, grown, heightOf, widthOf } from '../box.ts';
import { type Picture, resized, sizeWithArea } from '../picture.ts';
import { blobsAt } from './blobs.ts';
import { models } from './models.ts';

/** The whole page at once would take 700 MB, and longer. */
const LONGEST_TILE = 832;
const OVERLAP = 32;
const LEAST_LIKELIHOOD = 0.3;

/** Boxes around the lines of text, found on a copy with at most this many pixels. */
export async function detectLines(picture: Picture, area: number): Promise<Box[]> {
  const copy = await resized(picture, sizeWithArea(picture, Math.min(area, picture.width * picture.height)));
  const mask = new Uint8Array(copy.width * copy.height);
  const [columns, rows] = [tiling(copy.width), tiling(copy.height)];
  for (const [top, bottom] of rows) {
    for (const [left, right] of columns) await markText(copy, { left, top, right, bottom }, mask);
  }
  const scale = picture.width / copy.width;
  return blobsAt(mask, copy, 1, 3)
    .filter(({ isDark, pixels }) => !isDark && pixels >= 12)
    .map((core) => {
      // The model marks only the core of a line; this is the inverse of how its training shrank them.
      const [width, height] = [widthOf(core), heightOf(core)];
      const { left, top, right, bottom } = grown(core, (1.5 * core.pixels) / (2 * (width + height)));
      return { left: left * scale, top: top * scale, right: right * scale, bottom: bottom * scale };
    });
}

/** Stretches of equal length, in the steps of 32 that the model needs, which overlap. */
function tiling(length: number): [from: number, to: number][] {
  const count = Math.max(1, Math.ceil((length - OVERLAP) / (LONGEST_TILE - OVERLAP)));
  const tile = 32 * Math.ceil((length + (count - 1) * OVERLAP) / count / 32);
  return Array.from({ length: count }, (_, index) => [
    index * (tile - OVERLAP),
    index * (tile - OVERLAP) + tile,
  ]);
}

async function markText({ data, width, height }: Picture, tile: Box, mask: Uint8Array): Promise<void> {
  const [columns, rows] = [widthOf(tile), heightOf(tile)];
  const [right, bottom] = [Math.min(tile.right, width), Math.min(tile.bottom, height)];
  const plane = columns * rows;
  const planes = new Float32Array(3 * plane).fill(1);
  for (let y = tile.top; y < bottom; y++) {
    for (let x = tile.left, to = (y - tile.top) * columns; x < right; x++, to++) {
      const from = 3 * (y * width + x);
      planes[to] = data[from + 2]! / 127.5 - 1;
      planes[to + plane] = data[from + 1]! / 127.5 - 1;
      planes[to + 2 * plane] = data[from]! / 127.5 - 1;
    }
  }
  const likelihoods = await (await models()).detect(planes, [1, 3, rows, columns]);
  // Each tile overwrites the far half of what it shares with the one before.
  for (let y = tile.top && tile.top + OVERLAP / 2; y < bottom; y++) {
    for (let x = tile.left && tile.left + OVERLAP / 2; x < right; x++) {
      mask[y * width + x] = Number(likelihoods[(y - tile.top) * columns + x - tile.left]! > LEAST_LIKELIHOOD);
    }
  }
}
