import { type Box, centreX, clipped, grown, heightOf } from '../box.ts';
import type { Picture } from '../picture.ts';
import { bandOf, type Line } from './lines.ts';

export interface Span {
  left: number;
  right: number;
}

/** What is recognised in one go: text on one ground, without a rule or a wide gap in it. */
export interface Phrase extends Box {
  /** The stretches with ink, from left to right. */
  inks: Span[];
}

const FAINTEST_INK = 28;
/** In line heights. */
const WIDEST_GAP = 0.85;
const ANOTHER_GROUND = 60;

export function phrasesOf(picture: Picture, line: Line): Phrase[] {
  const height = heightOf(line);
  // A full stop or a dash at either end is no letter, and may be outside the line.
  const area = clipped(grown(line, 0.45 * height, Math.max(1, 0.1 * height)), picture);
  const inks = inksIn(picture, area);
  const groups: Span[][] = [];
  for (const ink of inks) {
    const previous = groups.at(-1)?.at(-1);
    const continues =
      previous &&
      ink.left - previous.right < WIDEST_GAP * height &&
      hasOneGround(picture, area, previous, ink);
    if (continues) groups.at(-1)!.push(ink);
    else groups.push([ink]);
  }
  return groups.flatMap((group) => {
    const own = group.filter(
      ({ left, right }) =>
        (left > area.left || right > line.left) && (right < area.right || left < line.right),
    );
    if (!own.some(({ left, right }) => right > line.left && left < line.right)) return [];
    const [left, right] = [own[0]!.left, own.at(-1)!.right];
    const letters = line.letters.filter((letter) => centreX(letter) > left && centreX(letter) < right);
    if (letters.length === 0 && right - left < 0.3 * height) return [];
    const band = letters.length > 0 ? bandOf(letters) : line;
    const { top, bottom } = heightOf(band) > 0.7 * height ? band : line;
    return [{ left, right, top, bottom, inks: own }];
  });
}

/** A column of pixels has ink if it varies. So neither an upright rule nor a change of ground counts. */
function inksIn({ data, width }: Picture, area: Box): Span[] {
  const greyAt = (x: number, y: number): number => {
    const at = 3 * (y * width + Math.max(0, Math.min(width - 1, x)));
    return (data[at]! + 2 * data[at + 1]! + data[at + 2]!) >> 2;
  };
  const aside = 2 + (heightOf(area) >> 3);
  const isRuleAt = (x: number, y: number): boolean =>
    greyAt(x, y) < Math.min(greyAt(x - aside, y), greyAt(x + aside, y)) - FAINTEST_INK;
  const ranges: number[] = [];
  for (let x = area.left; x < area.right; x++) {
    let [least, most] = [255, 0];
    for (let y = area.top; y < area.bottom; y++) {
      const grey = greyAt(x, y);
      least = Math.min(least, grey);
      most = Math.max(most, grey);
    }
    ranges.push(isRuleAt(x, area.top) && isRuleAt(x, area.bottom - 1) ? 0 : most - least);
  }
  const reach = heightOf(area) >> 1;
  const inks: Span[] = [];
  ranges.forEach((range, index) => {
    if (range < FAINTEST_INK) return;
    if (range < 0.42 * Math.max(...ranges.slice(Math.max(0, index - reach), index + reach))) return;
    const x = area.left + index;
    if (inks.at(-1)?.right === x) inks.at(-1)!.right++;
    else inks.push({ left: x, right: x + 1 });
  });
  return inks;
}

/** A rule or another tile shows both above and below the letters. */
function hasOneGround({ data, width }: Picture, area: Box, before: Span, after: Span): boolean {
  const changeAlong = (y: number): number => {
    let change = 0;
    for (let channel = 0; channel < 3; channel++) {
      let [least, most] = [255, 0];
      for (let x = Math.max(area.left, before.right - 3); x < Math.min(area.right, after.left + 3); x++) {
        const value = data[3 * (y * width + x) + channel]!;
        least = Math.min(least, value);
        most = Math.max(most, value);
      }
      change = Math.max(change, most - least);
    }
    return change;
  };
  return Math.min(changeAlong(area.top), changeAlong(area.bottom - 1)) < ANOTHER_GROUND;
}
