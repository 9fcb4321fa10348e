import { rhythmOf } from '@waste/core/bins/rhythm';
import { byDate } from '@waste/core/days/day';
import type { ReadEvent, UnknownMark } from '@waste/core/import/reading';
import { hexOf } from '../marks/colour.ts';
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

/** The marks to ask about, and the dates that their colours suggest until the resident has answered. */
export function questionsOf(unexplained: UnexplainedMark[]): { marks: UnknownMark[]; guesses: ReadEvent[] } {
  const groups = unknownMarks(unexplained).map((group, i) => ({
    example: group[0].mark,
    question: questionOf(group, `mark-${i + 1}`),
  }));
  const regular = groups.filter(({ example, question }) => {
    const rhythm = rhythmOf([...new Set(question.dates.map(({ date }) => date))]) ?? Infinity;
    return example.figure?.isFilled && !question.text && rhythm >= 7 && rhythm <= LONGEST_HOUSEHOLD_RHYTHM;
  });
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
