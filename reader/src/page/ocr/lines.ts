import { BoxIndex } from '../box-index.ts';
import { type Box, boxAround, centreY, grown, heightOf, widthOf } from '../box.ts';
import { quantile } from '../quantile.ts';
import type { Blob } from './blobs.ts';

/** A row of text, from the top of its ink to the bottom. */
export interface Line extends Box {
  letters: Blob[];
}

/** The detector's boxes are this much higher than their ink. */
const MARGIN = 0.16;

/** Joins the detector's boxes and the letters into lines: the first know words, the second exact places. */
export function linesFrom(detected: Box[], letters: Blob[]): Line[] {
  const index = new BoxIndex(letters);
  const taken = new Set<Blob>();
  const parts: Line[] = [];
  for (const box of detected) {
    const inside = index.within(box);
    const line = lineIn(box, inside);
    if (!line) continue;
    parts.push(line);
    for (const letter of line.letters) taken.add(letter);
  }
  for (const letter of letters) if (!taken.has(letter)) parts.push({ ...letter, letters: [letter] });
  const lines = joined(parts);
  // A dot, a counter or a broken-off piece lies within its line.
  const all = new BoxIndex(lines);
  const pieces = new Set(
    lines.flatMap((line) =>
      all
        .within(grown(line, 0, 0.1 * heightOf(line)))
        .filter(
          (other) =>
            widthOf(other) < widthOf(line) &&
            heightOf(other) < 1.2 * heightOf(line) &&
            other.letters.length < 2,
        ),
    ),
  );
  return lines.filter((line) => !pieces.has(line));
}

function lineIn(box: Box, inside: Blob[]): Line | undefined {
  const height = heightOf(box);
  const isStacked = inside.some((a) =>
    inside.some((b) => a.bottom <= b.top && heightOf(a) + heightOf(b) > 0.4 * height),
  );
  if (height > 1.6 * widthOf(box) || (isStacked && widthOf(box) < 4 * height)) return undefined;
  // Around a lone digit the box is often too small.
  if (inside.length > 0 && widthOf(box) < 1.3 * height) return undefined;
  const letters = inside.filter(
    (letter) => heightOf(letter) > 0.3 * height && heightOf(letter) < 1.5 * height,
  );
  const covered = letters.reduce((sum, letter) => sum + widthOf(letter), 0);
  if (covered < 0.3 * widthOf(box)) {
    const isIconAndNumber = inside.length > letters.length && widthOf(box) < 2 * height;
    return isIconAndNumber ? undefined : { ...grown(box, 0, -MARGIN * height), letters };
  }
  const { left, right } = boxAround([box, ...letters]);
  return { ...bandOf(letters), left, right, letters };
}

/** The box around letters, which one stray shape among many does not stretch. */
export function bandOf(letters: Blob[]): Box {
  const tops = letters.map(({ top }) => -top);
  const bottoms = letters.map(({ bottom }) => bottom);
  return { ...boxAround(letters), top: -quantile(tops, 0.92), bottom: quantile(bottoms, 0.96) };
}

function joined(parts: Line[]): Line[] {
  const lines: Line[] = [];
  let open: { line: Line; last: Line }[] = [];
  for (const part of parts.toSorted((a, b) => a.left - b.left)) {
    open = open.filter(({ line }) => part.left - line.right < heightOf(line));
    const before = open.find(({ line, last }) => follows(line, last, part));
    if (before) {
      Object.assign(before.line, boxAround([before.line, part]));
      before.line.letters.push(...part.letters);
      before.last = part;
    } else {
      const line = { ...part, letters: [...part.letters] };
      lines.push(line);
      open.push({ line, last: part });
    }
  }
  return lines;
}

function follows(line: Line, last: Line, part: Line): boolean {
  const [low, high] = [Math.min(heightOf(line), heightOf(part)), Math.max(heightOf(line), heightOf(part))];
  const together = Math.max(line.bottom, part.bottom) - Math.min(line.top, part.top);
  const isLevel = Math.abs(centreY(last) - centreY(part)) < 0.35 * high && together < 1.3 * high;
  return isLevel && low > 0.5 * high && part.left - line.right < 0.7 * high;
}
