import { centreY, heightOf, widthOf, type Box } from '../page/box.ts';
import type { Picture } from '../page/picture.ts';
import { median, range } from '../statistics.ts';

/** The picture as the grid's code sees it: with its axes swapped where days run across the page. */
export interface View {
  picture: Picture;
  isTransposed: boolean;
}

const SAMPLES = 16;
const MOST_SAMPLES_WITHOUT_EDGE = 2;
/** Summed over red, green and blue. */
const FAINTEST_EDGE = 30;
const EDGE_WIDTH = 3;
const FEWEST_EDGES = 4;

function hasEdge({ picture, isTransposed }: View, x: number, y: number): boolean {
  const { data, width } = picture;
  const at = (down: number): number => 3 * (isTransposed ? x * width + down : down * width + x);
  const step = (a: number, b: number): number =>
    Math.abs(data[a]! - data[b]!) +
    Math.abs(data[a + 1]! - data[b + 1]!) +
    Math.abs(data[a + 2]! - data[b + 2]!);
  return range(1, EDGE_WIDTH).some((by) => step(at(y + 1), at(y - by)) > FAINTEST_EDGE);
}

/** The lowest rule or change of colour that crosses the whole of this area. */
export function dividerIn(view: View, area: Box): number | null {
  const xs = range(1, SAMPLES).map((i) => Math.round(area.left + (widthOf(area) * i) / (SAMPLES + 1)));
  for (let y = Math.floor(area.bottom); y > area.top; y--) {
    let misses = 0;
    if (xs.every((x) => hasEdge(view, x, y) || ++misses <= MOST_SAMPLES_WITHOUT_EDGE)) return y - 1;
  }
  return null;
}

/**
 * How far above their labels' centres the cells begin, or null if no rules show it.
 * Each box has the height of a label and the width of its cell.
 */
export function leadOf(view: View, labels: Box[], pitch: number): number | null {
  const leads = labels.flatMap((label) => {
    const divider = dividerIn(view, {
      ...label,
      top: label.bottom - pitch,
      bottom: label.top + 0.1 * heightOf(label),
    });
    return divider === null ? [] : [centreY(label) - divider];
  });
  const lead = median(leads);
  // Without rules, the edges of a few coloured days still show it.
  const agreeing = leads.filter((other) => Math.abs(other - lead) < 0.08 * pitch).length;
  return leads.length > 0.4 * labels.length || agreeing >= Math.max(FEWEST_EDGES, 0.7 * leads.length)
    ? lead
    : null;
}

export const turned = (view: View): View => ({ ...view, isTransposed: !view.isTransposed });
