import { BoxIndex } from '../box-index.ts';
import { type Box, clipped, containsCentre, grown, heightOf, widthOf } from '../box.ts';
import type { Direction, Word } from '../page.ts';
import { fromSharp, type Picture, toSharp, turned } from '../picture.ts';
import { quantile } from '../quantile.ts';
import type { Blob } from './blobs.ts';
import { detectLines } from './detect.ts';
import { lettersOn } from './letters.ts';
import { bandOf, type Line, linesFrom } from './lines.ts';
import { phrasesOf } from './phrases.ts';
import { recognise } from './recognise.ts';
import { wordsOf } from './words.ts';

const DETECTED_AREA = 3_500_000;
const PROBED_LINES = 10;

/** All words of a picture, after turning it so that most of them are upright. */
export async function readTurned(picture: Picture): Promise<{ picture: Picture; words: Word[] }> {
  const detected = await detectLines(picture, DETECTED_AREA);
  const turn = await turnFor(picture, detected);
  if (turn === 0) return { picture, words: await readDetected(picture, detected) };
  const upright = await turned(picture, turn);
  return { picture: upright, words: await readText(upright) };
}

export const readText = async (picture: Picture): Promise<Word[]> =>
  readDetected(picture, await detectLines(picture, DETECTED_AREA));

async function readDetected(picture: Picture, detected: Box[]): Promise<Word[]> {
  const sideways = await readSideways(picture, detected.filter(isUpended));
  const letters = lettersOn(picture);
  const index = new BoxIndex(letters);
  const taken = new Set(sideways.flatMap((word) => index.within(word)));
  // What is much larger than the page's text and no part of a detected line is a cell or an icon.
  const highest = 2.5 * quantile(letters.map(heightOf), 0.5);
  const isHeading = (letter: Blob): boolean =>
    detected.some(
      (box) => containsCentre(box, letter) && heightOf(box) > 0.8 * heightOf(letter) && !isUpended(box),
    );
  const free = letters.filter(
    (letter) => !taken.has(letter) && (heightOf(letter) < highest || isHeading(letter)),
  );
  const upright = await readLines(picture, linesFrom(detected, free));
  return [...upright.flat().filter(isPlausible), ...sideways];
}

const isPlausible = ({ text, confidence }: Word): boolean => confidence > (text.length > 2 ? 0.05 : 0.3);

async function readLines(picture: Picture, lines: Line[], characters?: string): Promise<Word[][]> {
  const phrases = lines.map((line) => phrasesOf(picture, line));
  const read = (await recognise(picture, phrases.flat(), characters)).values();
  return phrases.map((ofLine) => ofLine.flatMap((phrase) => wordsOf(phrase, read.next().value!)));
}

/** Reads each box as one line. */
export function readBoxes(
  picture: Picture,
  letters: BoxIndex<Blob>,
  boxes: Box[],
  characters?: string,
): Promise<Word[][]> {
  const lines = boxes.map((box) => {
    const inside = letters.within(box).filter((letter) => heightOf(letter) < 1.2 * heightOf(box));
    const margin = 0.18 * Math.min(heightOf(box), widthOf(box));
    return {
      ...(inside.length > 0 ? bandOf(inside) : grown(box, -margin, -0.18 * heightOf(box))),
      letters: inside,
    };
  });
  return readLines(picture, lines, characters);
}

const isUpended = (box: Box): boolean => heightOf(box) > 2 * widthOf(box);
const lengthOf = (box: Box): number => Math.max(widthOf(box), heightOf(box));
const sureLetters = (words: Word[]): number =>
  words.reduce(
    (sum, { text, confidence }) => sum + (confidence > 0.7 && text.length > 2 ? text.length : 0),
    0,
  );

/** The turn after which a sample of the lines reads best. */
async function turnFor(picture: Picture, detected: Box[]): Promise<Direction> {
  const long = detected.filter((box) => lengthOf(box) > 2.5 * Math.min(widthOf(box), heightOf(box)));
  const sample = long.filter((_, index) => index % Math.ceil(long.length / PROBED_LINES) === 0);
  const scores = new Map<Direction, number>([[0, 1]]);
  for (const box of sample) {
    const most = 8 * Math.min(widthOf(box), heightOf(box));
    const start = {
      ...box,
      right: Math.min(box.right, box.left + most),
      bottom: Math.min(box.bottom, box.top + most),
    };
    for (const turn of isUpended(box) ? ([90, 270] as const) : ([0, 180] as const)) {
      const score = Math.min(6, sureLetters(await readCutOut(picture, start, turn)));
      scores.set(turn, (scores.get(turn) ?? 0) + score);
    }
  }
  return [...scores].sort((a, b) => b[1] - a[1])[0]![0];
}

const isProse = (text: string): boolean =>
  /[aeiouäöü]/i.test(text) && new Set(text.match(/\p{L}/gu)).size >= 3;

/** Column heads and month names that run up or down the page. Turned, a column of twos reads as NNN. */
async function readSideways(picture: Picture, boxes: Box[]): Promise<Word[]> {
  const words: Word[] = [];
  for (const box of boxes) {
    const [up, down] = [await readCutOut(picture, box, 90), await readCutOut(picture, box, 270)];
    const best = sureLetters(up) >= sureLetters(down) ? up : down;
    if (best.some(({ text, confidence }) => confidence > 0.7 && isProse(text))) words.push(...best);
  }
  return words;
}

/** The words of one detected box after this turn, in the picture's own positions. */
async function readCutOut(picture: Picture, box: Box, turn: Direction): Promise<Word[]> {
  const area = clipped(box, picture);
  const region = { left: area.left, top: area.top, width: widthOf(area), height: heightOf(area) };
  const cut = await fromSharp(toSharp(picture).extract(region).rotate(turn));
  const whole = { left: 0, top: 0, right: cut.width, bottom: cut.height };
  const [words = []] = await readLines(cut, [{ ...grown(whole, 0, -0.16 * cut.height), letters: [] }]);
  return words.map((word) => ({
    ...word,
    ...area,
    ...(turn === 90 && { top: area.bottom - word.right, bottom: area.bottom - word.left }),
    ...(turn === 270 && { top: area.top + word.left, bottom: area.top + word.right }),
    direction: ((360 - turn) % 360) as Direction,
  }));
}
