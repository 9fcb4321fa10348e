import { type Box, clipped, grown, heightOf, widthOf } from '../box.ts';
import type { Picture } from '../picture.ts';
import { quantile } from '../quantile.ts';
import { type Character, decoderFor } from './decode.ts';
import { models } from './models.ts';

const HEIGHT = 48;
/** The model answers once for each stretch of this many pixels. */
const STRIDE = 8;
const INK_HEIGHT = 30;
const SIDE_MARGIN = 8;
const BATCH_WIDTH = 1200;
const WIDEST = 3200;

/** The characters in each box, which lies tight around one line's ink. */
export async function recognise(picture: Picture, boxes: Box[], characters?: string): Promise<Character[][]> {
  const { recognise: run, alphabet } = await models();
  const decode = decoderFor(alphabet, characters);
  const jobs = boxes.map((box, index) => {
    const scale = Math.min(INK_HEIGHT / heightOf(box), WIDEST / widthOf(box));
    return {
      box,
      index,
      scale,
      width: STRIDE * Math.ceil((widthOf(box) * scale + 2 * SIDE_MARGIN) / STRIDE),
    };
  });
  jobs.sort((a, b) => b.width - a.width);
  const results: Character[][] = [];
  while (jobs.length > 0) {
    const { width } = jobs[0]!;
    const count =
      jobs.findLastIndex((job, index) => index * width < BATCH_WIDTH && job.width > 0.85 * width) + 1;
    const batch = jobs.splice(0, count);
    const size = 3 * HEIGHT * width;
    const planes = new Float32Array(count * size);
    batch.forEach(({ box, scale }, row) =>
      draw(picture, box, scale, planes.subarray(row * size, (row + 1) * size)),
    );
    const output = await run(planes, [count, 3, HEIGHT, width]);
    const length = output.length / count;
    batch.forEach(({ box, scale, index }, row) => {
      const placeOf = (step: number): number => box.left + ((step + 0.5) * STRIDE - SIDE_MARGIN) / scale;
      results[index] = decode(output.subarray(row * length, (row + 1) * length), placeOf);
    });
  }
  return results;
}

/** Draws the box as dark ink on a plain light ground, so that neither its colours nor its neighbours matter. */
function draw(picture: Picture, box: Box, scale: number, planes: Float32Array): void {
  const area = clipped(grown(box, 0.08 * heightOf(box) + 1, 0.14 * heightOf(box) + 1), picture);
  const [columns, rows] = [widthOf(area), heightOf(area)];
  const ink = inkIn(picture, area);
  const plane = planes.length / 3;
  const width = plane / HEIGHT;
  const scaleY = INK_HEIGHT / heightOf(box);
  const inkAt = (x: number, y: number): number =>
    x >= 0 && y >= 0 && x < columns && y < rows ? ink[y * columns + x]! : 0;
  for (let row = 0; row < HEIGHT; row++) {
    const y = box.top - area.top + (row + 0.5 - (HEIGHT - INK_HEIGHT) / 2) / scaleY - 0.5;
    const top = Math.floor(y);
    for (let column = 0; column < width; column++) {
      const x = box.left - area.left + (column + 0.5 - SIDE_MARGIN) / scale - 0.5;
      const left = Math.floor(x);
      const above = inkAt(left, top) + (inkAt(left + 1, top) - inkAt(left, top)) * (x - left);
      const below = inkAt(left, top + 1) + (inkAt(left + 1, top + 1) - inkAt(left, top + 1)) * (x - left);
      planes[row * width + column] = 0.9 - 1.7 * (above + (below - above) * (y - top));
    }
  }
  planes.copyWithin(plane, 0, plane).copyWithin(2 * plane, 0, plane);
}

/** 0 for the ground, which is what the rim mostly shows, and 1 for the ink. */
function inkIn({ data, width }: Picture, area: Box): Float32Array {
  const columns = widthOf(area);
  const grey = new Float32Array(columns * heightOf(area));
  for (let y = area.top, to = 0; y < area.bottom; y++) {
    for (let x = area.left, at = 3 * (y * width + x); x < area.right; x++, at += 3) {
      grey[to++] = 0.3 * data[at]! + 0.59 * data[at + 1]! + 0.11 * data[at + 2]!;
    }
  }
  const rim = [...grey.subarray(columns, 2 * columns), ...grey.subarray(-2 * columns, -columns)];
  for (let at = 0; at < grey.length; at += columns) rim.push(grey[at]!, grey[at + columns - 1]!);
  const ground = quantile(rim, 0.5);
  const sample = grey.filter((_, at) => at % 3 === 0);
  const [darker, lighter] = [quantile(sample, 0.04) - ground, quantile(sample, 0.96) - ground];
  const contrast = -darker > lighter ? Math.min(darker, -20) : Math.max(lighter, 20);
  return grey.map((value) => Math.max(-0.06, Math.min(1.1, (value - ground) / contrast)));
}
