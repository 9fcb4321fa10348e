import type { DatedCell } from '../dates/grid-days.ts';
import { boxOf, onOneLine, overlapX } from '../geometry.ts';
import { boxAround, centreY, containsCentre, heightOf } from '../page/box.ts';
import { clusters, median, shareOf } from '../statistics.ts';
import type { DatedEntry } from './list-sightings.ts';

const FEWEST_ROWS = 4;
/** In text heights. */
const TALLEST_ROW = 5;

/** Each column of dates as cells that reach to its right, where an agenda says what is collected. */
export function datedRows(
  entries: DatedEntry[],
  pageWidth: number,
): { entries: DatedEntry[]; cells: DatedCell[] }[] {
  const listed = entries.filter(({ isInSentence }) => !isInSentence).sort((a, b) => a.top - b.top);
  const columns = clusters(listed, (a, b) => overlapX(a, b) > 0).filter(
    ({ length }) => length >= FEWEST_ROWS,
  );
  return columns.flatMap((column) => {
    const area = boxAround(column);
    const size = median(column.map(heightOf));
    const later = columns.filter(
      (other) =>
        other[0].left > area.right &&
        shareOf(other, (entry) => column.some((own) => onOneLine(own, entry))) > 0.2,
    );
    const right = Math.min(pageWidth, ...later.map((other) => boxAround(other).left - size / 2));
    if (right - area.right < 2 * size) return [];
    const gaps = column.slice(1).map((entry, i) => centreY(entry) - centreY(column[i]!));
    const lead = Math.min(size, ...gaps.filter((gap) => gap > size / 2).map((gap) => gap / 2));
    const cells = column.map((entry, i): DatedCell => {
      const top = centreY(entry) - lead;
      const height = gaps[i]! > size / 2 && gaps[i]! < TALLEST_ROW * size ? gaps[i]! : 2 * lead;
      const { date, day, confidence } = entry;
      return {
        date,
        day,
        confidence,
        labels: [boxOf(entry)],
        left: area.left - size / 4,
        right,
        top,
        bottom: top + height,
      };
    });
    const others = listed.filter((entry) => !column.includes(entry));
    const isTable = shareOf(cells, (cell) => others.some((other) => containsCentre(cell, other))) > 0.3;
    return isTable ? [] : [{ entries: column, cells }];
  });
}
