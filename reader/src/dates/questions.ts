import { rhythmOf } from '@waste/core/bins/rhythm';
import { byDate, daysBetween } from '@waste/core/days/day';
import type { ReadEvent, UnknownMark } from '@waste/core/import/reading';
import { clusters, shareOf } from '../statistics.ts';
import { difference, hexOf } from '../marks/colour.ts';
import { lettersOf, unknownMarks, type MarkOnDay } from '../marks/unknown.ts';
import { usualBinsOf } from '../marks/usual-colours.ts';
import { grown, heightOf, type Size } from '../page/box.ts';
import { toursIn } from '../text/tours.ts';
import { pageAreaOf, perDistrict } from './events.ts';

export interface UnexplainedMark extends MarkOnDay {
  page: Size & { page: number };
  /** Those of its whole page. */
  districts: string[];
}

const CONFIDENCE = { named: 0.8, guessed: 0.4 };
const LONGEST_HOUSEHOLD_RHYTHM = 28;
const SHADES = 28;

const sharesDates = (a: UnknownMark, b: UnknownMark): boolean =>
  shareOf(b.dates, ({ date }) => a.dates.some((other) => other.date === date)) > 0.8;

/** The marks to ask about, and the dates that their colours suggest until the resident has answered. */
export function questionsOf(unexplained: UnexplainedMark[]): { marks: UnknownMark[]; guesses: ReadEvent[] } {
  const groups = unknownMarks(unexplained).map((group, i) => ({
    example: group[0].mark,
    question: questionOf(group, `mark-${i + 1}`),
  }));
  const rhythmic = groups.filter(({ example, question }) => {
    const dates = [...new Set(question.dates.map(({ date }) => date))];
    const rhythm = rhythmOf(dates) ?? Infinity;
    const isThroughout = dates.length * rhythm > 0.6 * daysBetween(dates[0]!, dates.at(-1)!);
    return (
      example.figure?.isFilled &&
      !question.text &&
      isThroughout &&
      rhythm >= 7 &&
      rhythm <= LONGEST_HOUSEHOLD_RHYTHM
    );
  });
  // A darker band within a fill is the same mark again.
  const regular = clusters(
    rhythmic,
    (a, b) => difference(a.example.colour, b.example.colour) < SHADES && sharesDates(a.question, b.question),
  ).map(([first]) => first);
  const bins = usualBinsOf(regular.map(({ example }) => example.colour));
  const guesses = regular.flatMap(({ question: { id, dates } }, i) => {
    const bin = bins[i];
    return bin
      ? dates.map((date) => ({
          ...date,
          bin: bin.name,
          category: bin.category,
          confidence: CONFIDENCE.guessed,
          markId: id,
        }))
      : [];
  });
  return { marks: groups.map(({ question }) => question), guesses };
}

function questionOf(group: [UnexplainedMark, ...UnexplainedMark[]], id: string): UnknownMark {
  const dates = group.flatMap(({ mark, day, page, districts }) => {
    const tours =
      lettersOf(mark) || mark.confidence > 0.95
        ? (toursIn(mark.text.slice(lettersOf(mark).length)) ?? [])
        : [];
    const date = {
      date: day.date,
      confidence: Math.min(day.confidence, CONFIDENCE.named),
      area: pageAreaOf(day, page),
    };
    return perDistrict(date, tours.length > 0 ? tours : districts);
  });
  const [{ mark, page }] = group;
  return {
    id,
    text: lettersOf(mark),
    colour: hexOf(mark.colour),
    area: pageAreaOf(grown(mark, heightOf(mark) / 4), page),
    dates: [...new Map(dates.map((date) => [`${date.date} ${date.district}`, date])).values()].sort(byDate),
  };
}
