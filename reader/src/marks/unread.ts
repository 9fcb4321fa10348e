import { grown, heightOf, widthOf, type Box } from '../page/box.ts';
import type { Page } from '../page/page.ts';
import { clusters, shareOf } from '../statistics.ts';
import { weekdayNamed } from '../text/calendar-words.ts';
import { CROSS } from './codes.ts';
import { difference, SAME_INK } from './colour.ts';
import { likeness } from './figures.ts';
import type { LegendEntry } from './legend.ts';
import type { Mark, MarkedDay } from './mark.ts';

const WELL_READ = 0.9;
const LEGIBLE = 0.5;
const SAME_ICON = { likeness: 0.85, difference: 12 };
const SHARE_WORTH_OCR = 0.2;
/** What OCR makes of lone digits. It also knows text on its side, where a 2 is an N. */
const LOOKALIKES: Record<string, string> = { N: '2', Z: '2', I: '1', l: '1', O: '0' };
const LONGEST_CODE = 4;
/** In text heights. */
const ONE_LINE = 2.5;
/** Where this share of the codes of one colour use one alphabet, the others do too. */
const SHARE_OF_ALPHABET = 0.7;
const ALPHABETS = ['0123456789/+,- ', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ/+, '];

/** Reads marks one by one where the page's text has missed or garbled them. */
export async function readUnreadMarks(
  days: MarkedDay[],
  legend: LegendEntry[],
  page: Page,
  textHeight: number,
): Promise<void> {
  const marks = days.flatMap(({ marks }) => marks).filter((mark) => !mark.isOnLabel);
  const read = async (unread: Mark[], alphabet?: string): Promise<void> => {
    if (unread.length === 0) return;
    const boxes = unread.map((mark) => linesToRead(mark, textHeight));
    const readings = await page.readBoxes(boxes.flat(), alphabet);
    for (const [i, mark] of unread.entries()) {
      const words = readings
        .splice(0, boxes[i]!.length)
        .flat()
        .filter(({ text, confidence }) => confidence >= LEGIBLE && weekdayNamed(text) === null);
      const confidence = Math.min(...words.map(({ confidence }) => confidence));
      const isBetter = words.length > 0 && (alphabet || !mark.text || confidence >= mark.confidence);
      if (isBetter) Object.assign(mark, { text: words.map(({ text }) => text).join(' '), confidence });
    }
  };
  const unread = marks.filter((mark) => isUnread(mark, legend) && widthOf(mark) > 0.25 * textHeight);
  // On a page of real text, a few drawings are not worth the second that it takes to start OCR.
  const isText = page.words.every(({ confidence }) => confidence === 1);
  if (isText && unread.length < SHARE_WORTH_OCR * marks.length) return;
  await read(unread);

  const codes = marks.filter(({ text, confidence }) => confidence < 1 && text && text.length <= LONGEST_CODE);
  // OCR cannot tell a lone "c" from a "C".
  for (const code of codes) if (code.text.length === 1) code.text = code.text.toUpperCase();
  const colours = clusters(codes, (a, b) => difference(a.colour, b.colour) < 2 * SAME_INK);
  for (const alphabet of ALPHABETS) {
    const fits = ({ text }: Mark): boolean => [...text].every((character) => alphabet.includes(character));
    const misfits = colours
      .filter((alike) => shareOf(alike, fits) > SHARE_OF_ALPHABET)
      .flatMap((alike) => alike.filter((mark) => !fits(mark)));
    for (const mark of misfits)
      mark.text = [...mark.text]
        .map((letter) => (alphabet.includes('0') && LOOKALIKES[letter]) || letter)
        .join('');
    const garbled = misfits.filter(
      (mark) => !fits(mark) && !CROSS.test(mark.text) && !legend.some(({ code }) => code === mark.text),
    );
    await read(garbled, alphabet);
    // A lone character that still does not fit is better unread than wrong.
    for (const mark of garbled) if (!fits(mark) && mark.text.length === 1) mark.text = '';
  }
}

function linesToRead(mark: Mark, textHeight: number): Box[] {
  const { figure } = mark;
  if (!figure?.isFilled) return heightOf(mark) < ONE_LINE * textHeight ? [grown(mark, 0.2 * textHeight)] : [];
  if (figure.lines.length < 2 && heightOf(mark) < ONE_LINE * textHeight) return [mark];
  return figure.lines.map((line) => ({
    ...grown(line, 0.4 * heightOf(line)),
    left: mark.left,
    right: mark.right,
  }));
}

/** There is something on it or to it, and the legend does not show that as an icon. */
function isUnread({ figure, text, confidence }: Mark, legend: LegendEntry[]): boolean {
  if (!figure || (figure.isFilled && !figure.hasInk) || (text && confidence >= WELL_READ)) return false;
  return !legend.some(
    ({ figure: icon }) =>
      icon &&
      (icon.hasInk || !icon.isFilled) &&
      difference(icon.colour, figure.colour) < SAME_ICON.difference &&
      likeness(icon, figure) > SAME_ICON.likeness,
  );
}
