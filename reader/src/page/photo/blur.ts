import type { Word } from '../page.ts';
import { brightnessOf, type Picture } from '../picture.ts';
import { quantile } from '../quantile.ts';

const SPAN = 12;
/** A steady photo makes at least this share of an edge's change from one pixel to the next. */
const SOFTEST_SHARP = 0.24;
const UNSURE = 0.6;
const MOST_UNSURE = 0.2;
const FEWEST_SURE_WORDS = 15;

/** Soft edges alone do no harm to large print, and a sharp photo of something else is not worth taking again. */
export function isTooBlurred(photo: Picture, words: Word[]): boolean {
  const longer = words.filter(({ text }) => text.length > 1);
  const sure = longer.filter(({ confidence }) => confidence >= UNSURE).length;
  const readsBadly = sure < FEWEST_SURE_WORDS || sure < (1 - MOST_UNSURE) * longer.length;
  return readsBadly && sharpnessOf(photo) < SOFTEST_SHARP;
}

/** Along the worse direction, since a shaken photo is blurred along one only. */
function sharpnessOf(photo: Picture): number {
  const grey = brightnessOf(photo);
  const along = (stride: number): number => {
    const steepest: number[] = [];
    const ranges: number[] = [];
    for (let start = 0; start + SPAN * stride < grey.length; start += 53) {
      let [least, most, step] = [255, 0, 0];
      for (let at = start; at < start + SPAN * stride; at += stride) {
        least = Math.min(least, grey[at]!);
        most = Math.max(most, grey[at]!);
        step = Math.max(step, Math.abs(grey[at + stride]! - grey[at]!));
      }
      steepest.push(step);
      ranges.push(most - least);
    }
    const range = quantile(ranges, 0.995);
    return range > 0 ? quantile(steepest, 0.995) / range : 1;
  };
  return Math.min(along(1), along(photo.width));
}
