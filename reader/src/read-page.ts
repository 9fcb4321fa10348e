import { monthOf } from '@waste/core/days/day';
import { datedCells, type DatedCell } from './dates/grid-days.ts';
import type { Sighting } from './dates/sighting.ts';
import { printedYears, type YearHints } from './dates/years.ts';
import { withInitials, withLabelsApart } from './grids/day-labels.ts';
import { findGrids } from './grids/find-grids.ts';
import { datedRows } from './lists/dated-rows.ts';
import { listSightings } from './lists/list-sightings.ts';
import { listsOf } from './lists/read-lists.ts';
import { markedDays } from './marks/cell-marks.ts';
import { addHeads } from './marks/column-heads.ts';
import { legendOf, type LegendEntry } from './marks/legend.ts';
import type { MarkedDay } from './marks/mark.ts';
import { meaningsOf } from './marks/meaning.ts';
import { readUnreadMarks } from './marks/unread.ts';
import { containsCentre, heightOf, type Box, type Size } from './page/box.ts';
import type { Page, Word } from './page/page.ts';
import { median, shareOf } from './statistics.ts';
import { phrasesOf } from './text/phrases.ts';

/** What one page holds. It has no pixels, so a whole document's pages fit into memory. */
export interface PageFindings extends Size {
  /** Their marks are resolved later, since the legend may be on another page. */
  days: MarkedDay[];
  legend: LegendEntry[];
  sightings: Sighting[];
  /** The lines in large type, the largest first. */
  titles: string[];
  years: number[];
  missing: ('year' | 'month')[];
}

export interface PageHints extends YearHints {
  /** The resident's answers. */
  year?: number;
  month?: number;
  /** An earlier page has marks, so this one may have their legend. */
  followsMarks: boolean;
}

const MOST_TITLES = 5;
/** Dates in a column are an agenda if this share of them is followed by a bin. */
const SHARE_OF_AGENDA_ROWS = 0.6;

const outsideOf = (cells: Box[], words: Word[]): Word[] =>
  words.filter((word) => !cells.some((cell) => containsCentre(cell, word)));

export async function readPage(page: Page, known: PageHints): Promise<PageFindings> {
  const { picture } = page;
  const words = withLabelsApart(page.words);
  const years = printedYears(words);
  const hints = { today: known.today, years: known.year ? [known.year] : [...years, ...known.years] };
  const grids = findGrids(words, picture);
  const { cells, missing } =
    grids.length > 0 ? datedCells(grids, hints, known.month) : { cells: [], missing: [] };
  const outside = outsideOf(
    grids.flatMap((grid) => grid.cells),
    words,
  );
  const { ruled, entries, sheet } = listsOf(outside, hints, grids.length > 0);
  const columns = cells.length > 0 ? [] : datedRows(entries ?? [], picture.width);
  const rows = columns.flatMap((column) => column.cells);

  const hasMarks = cells.length + rows.length > 0;
  const legend = hasMarks || known.followsMarks ? legendOf(outsideOf(rows, outside), picture, cells) : [];
  const textHeight = median(grids.map((grid) => grid.textHeight)) || sheet.textHeight;
  const daysOf = (own: DatedCell[], stripOf: (day: MarkedDay) => string): MarkedDay[] => {
    const days = markedDays(own, words, picture, textHeight);
    const around = outsideOf(own, outside);
    for (const strip of Map.groupBy(days, stripOf).values()) addHeads(strip, around, textHeight);
    return days;
  };
  const days = daysOf(withInitials(cells, words), ({ date }) => monthOf(date));
  let listed = entries ?? [];
  for (const column of columns) {
    const agenda = daysOf(column.cells, () => 'all');
    if (!isAgenda(agenda, legend)) continue;
    days.push(...agenda);
    listed = listed.filter((entry) => !column.entries.includes(entry));
  }
  await readUnreadMarks(days, legend, page, textHeight);
  return {
    width: picture.width,
    height: picture.height,
    days,
    legend,
    sightings: [...ruled, ...listSightings(listed, sheet)],
    titles: titlesOf(outside),
    years,
    missing: entries ? missing : [...missing, 'year'],
  };
}

function isAgenda(days: MarkedDay[], legend: LegendEntry[]): boolean {
  // A fill behind a date is more likely its list's colour than a mark.
  const beside = days.flatMap(({ marks }) => marks.filter(({ isOnLabel, text }) => text || !isOnLabel));
  const meanings = meaningsOf(beside, legend);
  return (
    shareOf(days, ({ marks }) => marks.some((mark) => meanings.get(mark)?.length)) >= SHARE_OF_AGENDA_ROWS
  );
}

const titlesOf = (words: Word[]): string[] =>
  phrasesOf(words.filter(({ direction }) => !direction))
    .sort((a, b) => heightOf(b) - heightOf(a))
    .slice(0, MOST_TITLES)
    .map(({ text }) => text);
