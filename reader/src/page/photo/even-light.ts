import { type Picture, resized, sizeWithArea } from '../picture.ts';
import { quantile } from '../quantile.ts';
import { flatBrightness, type Light, lightOn } from './shadows.ts';

type Gains = [red: number, green: number, blue: number];

const MEASURED_AREA = 1_000_000;
/** A stronger tint than this is the paper's own. */
const STRONGEST_CAST = 1.6;

/** The photo without shadows and with white paper, so that a cell's colour compares with the legend's. */
export async function evenlyLit(photo: Picture): Promise<Picture> {
  const small = await resized(photo, sizeWithArea(photo, MEASURED_AREA));
  const light = lightOn(small);
  // Darkened to the deepest shade, nothing clips before the paper's white is known.
  const shade = quantile(light.levels, 0.02);
  const unshaded = { ...light, levels: light.levels.map((level) => level - shade) };
  return relit(photo, unshaded, whiteningGains(relit(small, unshaded, [1, 1, 1])));
}

/** Paper is the brightest flat colour, away from the rim where the table shows. */
function whiteningGains(picture: Picture): Gains {
  const { data, width, height } = picture;
  const flat = flatBrightness(picture);
  const pixels: number[] = [];
  for (let y = Math.floor(0.1 * height); y < 0.9 * height; y += 2) {
    for (let x = Math.floor(0.1 * width); x < 0.9 * width; x += 2)
      if (flat[y * width + x]) pixels.push(y * width + x);
  }
  const paleness = (pixel: number): number =>
    Math.min(data[3 * pixel]!, data[3 * pixel + 1]!, data[3 * pixel + 2]!);
  const least = 0.96 * quantile(pixels.map(paleness), 0.985);
  const paper = pixels.filter((pixel) => paleness(pixel) >= least);
  const white = [0, 1, 2].map(
    (channel) =>
      quantile(
        paper.map((pixel) => data[3 * pixel + channel]!),
        0.5,
      ) || 255,
  );
  return white.map((value) => 255 / Math.max(value, Math.max(...white) / STRONGEST_CAST)) as Gains;
}

function relit(
  { data, width, height }: Picture,
  { columns, rows, levels }: Light,
  [red, green, blue]: Gains,
): Picture {
  const gains = levels.map((level) => Math.exp(-level));
  const lit = new Uint8ClampedArray(data.length);
  const place = (pixel: number, pixels: number, cells: number): number =>
    Math.min(cells - 1, Math.max(0, (pixel / pixels) * cells - 0.5));
  const across = Float32Array.from({ length: width }, (_, x) => place(x, width, columns));
  const line = new Float32Array(columns + 1);
  for (let y = 0, at = 0; y < height; y++) {
    const down = place(y, height, rows);
    const [above, below] = [Math.floor(down) * columns, Math.ceil(down) * columns];
    for (let column = 0; column < columns; column++) {
      line[column] = gains[above + column]! + (gains[below + column]! - gains[above + column]!) * (down % 1);
    }
    for (let x = 0; x < width; x++, at += 3) {
      const column = across[x]! | 0;
      const gain = line[column]! + (line[column + 1]! - line[column]!) * (across[x]! - column);
      lit[at] = data[at]! * gain * red;
      lit[at + 1] = data[at + 1]! * gain * green;
      lit[at + 2] = data[at + 2]! * gain * blue;
    }
  }
  return { width, height, data: new Uint8Array(lit.buffer) };
}
