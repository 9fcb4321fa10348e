import type { Box } from '../box.ts';
import type { Picture } from '../picture.ts';
import { type Character, decoderFor } from './decode.ts';
import { models } from './models.ts';
import { drawStrip, STRIDE, STRIP_HEIGHT, stripFor } from './strip.ts';
import { liftUmlautDots, withUmlauts } from './umlauts.ts';

const BATCH_WIDTH = 1200;

/** The characters in each box, which lies tight around one line's ink. */
export async function recognise(picture: Picture, boxes: Box[], characters?: string): Promise<Character[][]> {
  const { recognise: run, alphabet } = await models();
  const decode = decoderFor(alphabet, characters);
  const strips = boxes.map((box, index) => ({ ...stripFor(box), index })).sort((a, b) => b.width - a.width);
  const results: Character[][] = [];
  while (strips.length > 0) {
    const { width } = strips[0]!;
    const count =
      strips.findLastIndex((strip, row) => row * width < BATCH_WIDTH && strip.width > 0.85 * width) + 1;
    const batch = strips.splice(0, count);
    const plane = STRIP_HEIGHT * width;
    const planes = new Float32Array(count * 3 * plane);
    const dots = batch.map((strip, row) => {
      const ink = drawStrip(picture, strip, width);
      const places = liftUmlautDots(ink, width);
      const grey = ink.map((value) => 0.9 - 1.7 * value);
      for (let channel = 0; channel < 3; channel++) planes.set(grey, (3 * row + channel) * plane);
      return places;
    });
    const output = await run(planes, [count, 3, STRIP_HEIGHT, width]);
    const length = output.length / count;
    batch.forEach(({ index, placeOf }, row) => {
      const read = decode(output.subarray(row * length, (row + 1) * length), (step) => (step + 0.5) * STRIDE);
      results[index] = withUmlauts(read, dots[row]!).map((character) => ({
        ...character,
        x: placeOf(character.x),
      }));
    });
  }
  return results;
}
