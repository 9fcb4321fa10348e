import { grown, heightOf, widthOf } from '../page/box.ts';
import type { Page } from '../page/page.ts';
import { difference } from './colour.ts';
import { likeness } from './figures.ts';
import type { LegendEntry } from './legend.ts';
import type { Mark, MarkedDay } from './mark.ts';

const WELL_READ = 0.9;
const LEGIBLE = 0.5;
const SAME_ICON = { likeness: 0.85, difference: 12 };

/** Reads tiles and strokes one by one where the page's text has missed them, unless the legend shows them as icons. */
export async function readUnreadMarks(
  days: MarkedDay[],
  legend: LegendEntry[],
  page: Page,
  textHeight: number,
): Promise<void> {
  const icons = legend.flatMap(({ figure }) =>
    figure && (figure.hasInk || !figure.isFilled) ? [figure] : [],
  );
  const isUnread = ({ figure, text, confidence, isOnLabel }: Mark): boolean => {
    if (!figure || isOnLabel || (figure.isFilled && !figure.hasInk) || (text && confidence >= WELL_READ))
      return false;
    const isOneLine = heightOf(figure) < 2.5 * textHeight;
    const isIcon = icons.some(
      (icon) =>
        difference(icon.colour, figure.colour) < SAME_ICON.difference &&
        likeness(icon, figure) > SAME_ICON.likeness,
    );
    return isOneLine && !isIcon && widthOf(figure) > 0.25 * textHeight;
  };
  const unread = days.flatMap(({ marks }) => marks).filter(isUnread);
  if (unread.length === 0) return;
  const readings = await page.readBoxes(
    unread.map((mark) => (mark.figure?.isFilled ? mark : grown(mark, 0.2 * textHeight))),
  );
  for (const [i, mark] of unread.entries()) {
    const words = readings[i] ?? [];
    const confidence = Math.min(...words.map(({ confidence }) => confidence));
    if (words.length === 0 || confidence < (mark.text ? mark.confidence : LEGIBLE)) continue;
    Object.assign(mark, { text: words.map(({ text }) => text).join(' '), confidence });
  }
}
