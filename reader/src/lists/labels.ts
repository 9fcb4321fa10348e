import { onOneLine, overlapX } from '../geometry.ts';
import { boxAround, centreX, centreY, heightOf, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { leastBy, median } from '../statistics.ts';
import { mentionsIn, type BinMention } from '../text/bins.ts';
import { namesHoliday, weekdayNamed } from '../text/calendar-words.ts';
import { linesOf, phrasesOf, type Phrase } from '../text/phrases.ts';
import { districtsIn, placesIn, toursIn } from '../text/tours.ts';

export interface Label extends Phrase {
  mentions: BinMention[];
  /** It starts a district's part of the page, or the part for everyone. */
  isDistrictHeading?: boolean;
}

/** The texts of a page and the dates between them. */
export interface Sheet {
  labels: Label[];
  dates: Box[];
  /** The lines of labels without a date between them, from the bottom up. */
  headLines: Label[][];
  /** All lines of labels and dates, from the bottom up. */
  lines: (Box & { labels: Label[]; hasDates: boolean })[];
  textHeight: number;
}

/** What the texts around a date say about it. */
export interface Context {
  /** The text that names its bins. */
  label: Label;
  /** It stands on the date's line, or heads its column or block. */
  isNear: boolean;
  /** Called districts by the page. */
  districts: string[];
  /** Names that are districts if the page has several of them. */
  places: string[];
}

/** In text heights. */
const FARTHEST_HEADING = 7;
const FARTHEST_FROM_COLUMN = 5;
const MOST_WORDS_OF_A_HEADING = 8;
const FOR_EVERYONE = /\b(?:f[uü]r alle|allen? \w*(?:bezirk|tour|ortsteil|gebiet)|gesamte)/i;

export function sheetOf(words: Word[], dates: Box[]): Sheet {
  const telling = words.filter(
    ({ text }) => /[\p{L}\d]|^\)./u.test(text) && (text.length > 11 || weekdayNamed(text) === null),
  );
  const labels = phrasesOf(telling).map((phrase) => ({
    ...phrase,
    mentions: mentionsIn(phrase.text),
    isDistrictHeading:
      phrase.words.length <= MOST_WORDS_OF_A_HEADING &&
      (FOR_EVERYONE.test(phrase.text) || districtsIn(phrase.text).length > 0) &&
      !dates.some((date) => onOneLine(date, phrase)),
  }));
  const headLines = linesOf(
    labels.filter((label) => !dates.some((date) => onOneLine(date, label))),
  ).reverse();
  const lines = linesOf<Box | Label>([...labels, ...dates])
    .map((line) => {
      const own = line.filter((box) => 'mentions' in box);
      return { ...boxAround(line), labels: own, hasDates: own.length < line.length };
    })
    .reverse();
  return { labels, dates, headLines, lines, textHeight: median(dates.map(heightOf)) };
}

const namesBin = ({ mentions }: Label): boolean => mentions.length > 0;
const isHeading = (label: Label): boolean => namesBin(label) && label.words.length <= MOST_WORDS_OF_A_HEADING;
const hasDates = (line: Box, { dates }: Sheet): boolean => dates.some((date) => onOneLine(date, line));

/** The texts before a box on its line, the nearest first. */
const labelsBefore = (box: Box, { labels }: Sheet): Label[] =>
  labels.filter((label) => onOneLine(label, box) && label.left < box.left).sort((a, b) => b.left - a.left);

/** The texts over a date's column, the nearest first: of each line without dates, the one closest to it. */
function labelsOver(date: Box, { headLines, textHeight }: Sheet): Label[] {
  return headLines
    .filter(([first]) => centreY(first!) < date.top)
    .map((line) => leastBy(line, (label) => -overlapX(label, date))!)
    .filter((label) => overlapX(label, date) > -FARTHEST_FROM_COLUMN * textHeight);
}

export function contextOf(date: Box, sheet: Sheet): Context | null {
  const row = rowLabelsOf(date, sheet);
  const column = labelsOver(date, sheet).slice(0, 2);
  const isOneOfSeveral = (head: Label): boolean =>
    sheet.labels.some((other) => other !== head && isHeading(other) && onOneLine(other, head));
  const near =
    labelsBefore(date, sheet).find(namesBin) ??
    column.slice(0, 1).find((head) => isHeading(head) && isOneOfSeveral(head)) ??
    row.find(namesBin) ??
    headingOf(date, sheet) ??
    column.slice(0, 1).find((head) => isHeading(head) && overlapX(head, date) > 0);
  const label = near ?? titleOf(sheet);
  if (!label || isOtherItem(row, label, sheet)) return null;

  const before = row.filter(
    (other) => !namesBin(other) && (other.left > label.left || !onOneLine(other, label)),
  );
  const head = column.slice(0, 1).filter((other) => !namesBin(other));
  // The first row of a bin may name its own village after it.
  const isOtherRow = !row.includes(label) && hasDates(label, sheet) && before.length > 0;
  const after = isOtherRow ? '' : label.mentions.at(-1)!.after;
  const coded = [...before, ...head].flatMap(({ text }) =>
    /^\d{1,2}\.$/.test(text) ? [] : (toursIn(text) ?? districtsIn(text)),
  );
  const named = [...coded, ...districtsIn(label.text), ...(/\d\./.test(after) ? [] : (toursIn(after) ?? []))];
  const places = [...before, ...head.filter((other) => other.top > label.top), { text: after }].flatMap(
    ({ text }) => (namesHoliday(text) ? [] : placesIn(text)),
  );
  return {
    label,
    isNear: near !== undefined,
    districts: named.length > 0 ? named : districtHeading(date, sheet),
    places,
  };
}

/** The texts at the start of a date's row, which may take several lines. */
function rowLabelsOf(date: Box, sheet: Sheet): Label[] {
  const own = labelsBefore(date, sheet);
  if (own.length > 0) return own;
  const near = sheet.labels.filter(
    (label) => label.right < date.left && Math.abs(centreY(label) - centreY(date)) < 4 * sheet.textHeight,
  );
  const isBetweenLines = (label: Label): boolean =>
    !hasDates(label, sheet) && Math.abs(centreY(label) - centreY(date)) < 1.2 * sheet.textHeight;
  const label =
    near.find(isBetweenLines) ?? near.findLast((label) => label.top < date.top && hasDates(label, sheet));
  const isCutOff = label && labelsOver(date, sheet).some((head) => head.top > label.top && isHeading(head));
  return label && !isCutOff ? labelsBefore({ ...label, left: date.left }, sheet) : [];
}

/** Walks up the page, through the lines of dates, to the nearest line that names a bin. */
function headingOf(date: Box, { lines, textHeight }: Sheet): Label | undefined {
  let top = date.top;
  for (const { labels, hasDates: isRow, ...line } of lines.filter((line) => centreY(line) < date.top)) {
    if (top - line.bottom > FARTHEST_HEADING * textHeight) return undefined;
    const headings = labels.filter(
      (label) => isHeading(label) || (namesBin(label) && (isRow || label.text.endsWith(':'))),
    );
    const reachable = headings.filter((label) => !isRow || label.left < date.right);
    const heading = leastBy(reachable, (label) =>
      isRow
        ? -label.left
        : Math.max(0, -overlapX(label, date)) + Math.abs(centreX(label) - centreX(date)) / 100,
    );
    if (heading) return heading;
    if (isRow) top = line.top;
  }
  return undefined;
}

/** The one bin that the page's large type names. */
function titleOf({ labels, textHeight }: Sheet): Label | undefined {
  const titles = labels.filter((label) => namesBin(label) && heightOf(label) > 1.15 * textHeight);
  const keys = new Set(titles.flatMap(({ mentions }) => mentions.map(({ bin }) => bin.key)));
  return keys.size === 1 ? titles[0] : undefined;
}

/** A row with a name of its own, lined up under a bin's row, is not that bin's. */
function isOtherItem(row: Label[], label: Label, sheet: Sheet): boolean {
  const isLinedUp = (other: Label): boolean => Math.abs(other.left - label.left) < sheet.textHeight;
  const isName = ({ text }: Label): boolean => !toursIn(text) && districtsIn(text).length === 0;
  return (
    !row.includes(label) && hasDates(label, sheet) && row.some((other) => isLinedUp(other) && isName(other))
  );
}

/** The district under whose heading a date stands. */
export function districtHeading(date: Box, { labels }: Sheet): string[] {
  const headings = labels.filter(({ top, isDistrictHeading }) => isDistrictHeading && top < date.top);
  const lowest = headings.filter((heading) => onOneLine(heading, headings.at(-1)!));
  // Districts side by side head columns, and their table ends at the next bin's heading.
  const isPast = (label: Label): boolean =>
    isHeading(label) && label.top > lowest[0]!.bottom && label.top < date.bottom;
  if (lowest.length > 2 && labels.some(isPast)) return [];
  return districtsIn(leastBy(lowest, (heading) => -overlapX(heading, date))?.text ?? '');
}
