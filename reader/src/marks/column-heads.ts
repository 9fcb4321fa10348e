import { boxAround, centreX, centreY, heightOf, widthOf, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { monthNamed } from '../text/calendar-words.ts';
import { phrasesOf } from '../text/phrases.ts';
import { overlapX, transposed } from '../geometry.ts';
import type { MarkedDay } from './mark.ts';

/** In text heights. */
const FARTHEST_HEAD = 10;

/** Gives each mark of a month the headings that stand over its column, or before its row. */
export function addHeads(month: MarkedDay[], outside: Word[], textHeight: number): void {
  const area = boxAround(month);
  const runsDown = widthOf(area) < 1.5 * widthOf(month[0]!);
  if (!runsDown && heightOf(area) > 1.5 * heightOf(month[0]!)) return;
  const seen = <T extends Box>(box: T): T => (runsDown ? box : transposed(box));
  const strip = seen(area);
  const heads = phrasesOf(
    outside.filter(({ text }) => !monthNamed(text)),
    0.45,
  )
    .map(seen)
    .filter((head) => centreY(head) < strip.top && strip.top - head.bottom < FARTHEST_HEAD * textHeight)
    .filter((head) => overlapX(head, strip) > 0.8 * widthOf(head) && widthOf(head) < 0.6 * widthOf(strip))
    .sort((a, b) => b.bottom - a.bottom);
  // One heading over a month does not divide it into columns.
  if (!heads.some((head) => overlapX(head, heads[0]!) < 0)) return;
  for (const mark of month.flatMap(({ marks }) => marks)) {
    const x = centreX(seen(mark));
    const over = heads.filter((head) => x > head.left - textHeight / 3 && x < head.right + textHeight / 3);
    mark.heads = over.slice(0, 2).map(({ text }) => text);
  }
}
