import { areaOf, overlapX, overlapY, sharedArea } from '../geometry.ts';
import { boxAround, grown, heightOf, widthOf, type Box } from '../page/box.ts';
import { range, shareOf, sum } from '../statistics.ts';
import { colourOf, type Colour } from './colour.ts';
import type { Patch } from './patches.ts';
import type { Samples } from './samples.ts';

/** Something drawn: a patch, an icon or letters that have not been read. */
export interface Figure extends Box {
  colour: Colour;
  isFilled: boolean;
  /** A filled figure with letters or a drawing on it. */
  hasInk: boolean;
  /** The lines of that ink, from top to bottom. */
  lines: Box[];
  /** A tiny picture of where it differs from its own colour. */
  look: number[];
}

const LOOK_SIZE = 8;
/** In steps of red, green or blue. */
const INK_CONTRAST = 55;
/** In text heights. */
const LOWEST_DRAWING = 0.45;
const THICKEST_RULE = 0.3;
const WIDEST_LETTER_GAP = 0.3;
const LARGEST_ICON = 2.5;

function lookOf(samples: Samples, box: Box, { rgb }: Colour): number[] {
  const [width, height] = [widthOf(box) / LOOK_SIZE, heightOf(box) / LOOK_SIZE];
  return range(0, LOOK_SIZE ** 2 - 1).map((i) => {
    const [left, top] = [box.left + (i % LOOK_SIZE) * width, box.top + Math.floor(i / LOOK_SIZE) * height];
    const indices = samples.within(
      grown({ left, top, right: left + width, bottom: top + height }, samples.step / 2),
    );
    return sum(indices.map((index) => samples.gap(index, rgb))) / (indices.length || 1);
  });
}

/** The correlation of two looks: 1 for the same drawing, and about 0 for unrelated ones. */
export function likeness(one: Figure, other: Figure): number {
  const centred = (look: number[]): number[] => {
    const mean = sum(look) / look.length;
    return look.map((value) => value - mean);
  };
  const [a, b] = [centred(one.look), centred(other.look)];
  return sum(a.map((value, i) => value * b[i]!)) / (Math.hypot(...a) * Math.hypot(...b) || 1);
}

/** The patches as figures. A small one with another on top, such as a bin and its lid, is one icon. */
export function filledFigures(samples: Samples, patches: Patch[], textHeight: number): Figure[] {
  const icons: Patch[] = [];
  for (const patch of patches) {
    const body = icons.find((icon) => {
      const both = boxAround([icon, patch]);
      const isSmall = Math.max(widthOf(both), heightOf(both)) < LARGEST_ICON * textHeight;
      const isStacked =
        overlapX(icon, patch) > 0.7 * widthOf(patch) && overlapY(icon, patch) > -0.2 * textHeight;
      return isSmall && isStacked && patch.area < 0.5 * icon.area;
    });
    if (!body) icons.push({ ...patch });
    else
      Object.assign(
        body,
        boxAround([body, patch]),
        patch.colour.chroma > body.colour.chroma + 15 && { colour: patch.colour },
      );
  }
  return icons.map(({ area: _area, ...icon }) => {
    const middle = samples.within(grown(icon, -0.2 * Math.min(widthOf(icon), heightOf(icon))));
    const inked = middle.filter((index) => samples.gap(index, icon.colour.rgb) > INK_CONTRAST);
    const hasInk = inked.length * samples.step ** 2 > 0.04 * textHeight ** 2;
    const lines = hasInk ? inkLinesOf(samples, icon, textHeight) : [];
    return { ...icon, isFilled: true, hasInk, lines, look: lookOf(samples, icon, icon.colour) };
  });
}

function inkLinesOf(samples: Samples, { colour, ...box }: Omit<Patch, 'area'>, textHeight: number): Box[] {
  const inked = samples
    .within(grown(box, -samples.step, 0))
    .filter((index) => samples.gap(index, colour.rgb) > INK_CONTRAST);
  const lines: Box[] = [];
  for (const row of Map.groupBy(inked, (index) => Math.floor(index / samples.width)).values()) {
    const [own, last] = [samples.boxOf(row), lines.at(-1)];
    if (last && own.top - last.bottom < samples.step / 2) Object.assign(last, boxAround([last, own]));
    else lines.push(own);
  }
  return lines.filter((line) => heightOf(line) > 0.3 * textHeight);
}

/** The colour of the strokes within a box, which are the samples farthest from the ground. */
export function inkColour(samples: Samples, indices: number[], ground: Colour): Colour {
  const strongest = indices.toSorted((a, b) => samples.gap(b, ground.rgb) - samples.gap(a, ground.rgb));
  return colourOf(samples.mean(strongest.slice(0, Math.ceil(indices.length / 8))));
}

/** Line drawings, rings and unread letters on the ground, outside the boxes that are already explained. */
export function drawnFigures(
  samples: Samples,
  grounds: Colour[],
  explained: Box[],
  textHeight: number,
): Figure[] {
  const isInk = (index: number): boolean =>
    grounds.every(({ rgb }) => samples.gap(index, rgb) > INK_CONTRAST);
  const taken = new Uint8Array(samples.count);
  for (const index of [...rulesOf(samples, isInk), ...explained.flatMap((box) => samples.within(box))])
    taken[index] = 1;
  const strokes: (Box & { indices: number[] })[] = [];
  for (let index = 0; index < samples.count; index++) {
    if (taken[index] || !isInk(index)) continue;
    const indices = samples.flood(index, taken, isInk);
    const box = samples.boxOf(indices);
    const isRule =
      Math.min(widthOf(box), heightOf(box)) < THICKEST_RULE * textHeight &&
      Math.max(widthOf(box), heightOf(box)) > 1.1 * textHeight;
    if (!isRule && indices.length > 2) strokes.push({ ...box, indices });
  }
  const drawings: typeof strokes = [];
  for (const stroke of strokes.sort((a, b) => a.left - b.left)) {
    const near = drawings.find(
      (drawing) => sharedArea(grown(drawing, WIDEST_LETTER_GAP * textHeight), stroke) > 0,
    );
    if (near)
      Object.assign(near, boxAround([near, stroke]), { indices: [...near.indices, ...stroke.indices] });
    else drawings.push(stroke);
  }
  return drawings
    .filter(
      (drawing) =>
        heightOf(drawing) >= LOWEST_DRAWING * textHeight && areaOf(drawing) > 0.1 * textHeight ** 2,
    )
    .map(({ indices, ...box }) => {
      const colour = inkColour(samples, indices, grounds[0]!);
      return {
        ...box,
        colour,
        isFilled: false,
        hasInk: false,
        lines: [],
        look: lookOf(samples, box, colour),
      };
    });
}

/** The samples of each row or column that a line runs along. */
function rulesOf({ width, height }: Samples, isInk: (index: number) => boolean): number[] {
  const along = (first: number, step: number, count: number, share: number): number[] => {
    if (!isInk(first + step * (count >> 1))) return [];
    const line = range(0, count - 1).map((i) => first + i * step);
    return shareOf(line, isInk) > share ? line : [];
  };
  return [
    ...range(0, height - 1).flatMap((y) => along(y * width, 1, width, 0.7)),
    ...range(0, width - 1).flatMap((x) => along(x, width, height, 0.9)),
  ];
}
