import { weekdayOf } from '@waste/core/days/day';
import { clusters, shareOf } from '../statistics.ts';
import { namesHoliday, plain, SUNDAY } from '../text/calendar-words.ts';
import { toursIn } from '../text/tours.ts';
import { difference, isGrey, SAME_INK } from './colour.ts';
import { likeness } from './figures.ts';
import type { Mark, MarkedDay } from './mark.ts';

export interface MarkOnDay {
  mark: Mark;
  day: MarkedDay;
}

const FEWEST_DAYS = 3;
const MOST_DAYS_OF_AN_ICON = 130;
const LEGIBLE = 0.85;
const MOST_QUESTIONS = 10;

/** The letters of a mark without its tours. */
export const lettersOf = ({ text, confidence }: Mark): string =>
  confidence < LEGIBLE || /^[\d\W]*$/.test(text) ? '' : text.replace(/[\d\s/,+-]+$/, '');

function areAlike(a: Mark, b: Mark): boolean {
  if (plain(lettersOf(a)) !== plain(lettersOf(b))) return false;
  if (lettersOf(a).length > 1) return true;
  if (Boolean(a.figure?.isFilled) !== Boolean(b.figure?.isFilled)) return false;
  const areDrawings = a.figure && b.figure && !a.figure.isFilled && !b.figure.isFilled;
  return (
    difference(a.colour, b.colour) < 2 * SAME_INK && (!areDrawings || likeness(a.figure!, b.figure!) > 0.6)
  );
}

/** The recurring marks that nothing explains, the commonest first. */
export function unknownMarks<T extends MarkOnDay>(unexplained: T[]): [T, ...T[]][] {
  const open = new Set(unexplained.map(({ mark }) => mark));
  const known = ({ marks }: MarkedDay): Mark[] => marks.filter((mark) => !open.has(mark) || mark.text);
  const candidates = unexplained.filter(({ mark, day }) => {
    const isLooseCode = !mark.figure?.isFilled && mark.text !== '' && toursIn(mark.text);
    const isOfKnownMark = known(day).some(
      (other) => other.figure?.isFilled && !mark.text && difference(other.colour, mark.colour) < SAME_INK,
    );
    const isRemark =
      !mark.figure && lettersOf(mark).length > 3 && day.marks.some((other) => !open.has(other));
    return !isRemark && !isLooseCode && !isOfKnownMark && !day.marks.some(({ text }) => namesHoliday(text));
  });
  // Illegible grey strokes on so many days are weekdays or numbers that were not read.
  const isScrawl = ({ mark }: T): boolean =>
    !mark.figure?.isFilled && !lettersOf(mark) && isGrey(mark.colour);
  const isLittered =
    new Set(candidates.filter(isScrawl).map(({ day }) => day.date)).size > MOST_DAYS_OF_AN_ICON;
  return clusters(candidates, (a, b) => areAlike(a.mark, b.mark))
    .filter((group) => new Set(group.map(({ day }) => day.date)).size >= FEWEST_DAYS)
    .filter((group) => shareOf(group, ({ day }) => weekdayOf(day.date) === SUNDAY) < 0.08)
    .filter(([first]) => !isScrawl(first) || !isLittered)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_QUESTIONS);
}
