import { DOUBTFUL } from '../dates/sighting.ts';
import { commonest, leastBy, shareOf } from '../statistics.ts';
import { binsIn, mentionsIn, type PrintedBin } from '../text/bins.ts';
import { namesHoliday } from '../text/calendar-words.ts';
import { districtsIn, toursIn } from '../text/tours.ts';
import { codesIn, CROSS, customaryBins, type CodedBins } from './codes.ts';
import { difference, isGrey, SAME_INK } from './colour.ts';
import { likeness } from './figures.ts';
import type { LegendEntry } from './legend.ts';
import type { Mark } from './mark.ts';

/** One bin that a mark stands for. */
export interface Meaning {
  bin: PrintedBin;
  /** Null where something stands on the mark that could not be read. */
  tours: string[] | null;
  confidence: number;
  /** Other words with it, which may be a village's name. */
  rest?: string;
}

const CONFIDENCE = { word: 0.95, code: 0.9, head: 0.9, colour: 0.85, likeOthers: 0.75, customaryCode: 0.7 };
/** Differences in colour. Print makes a swatch and its marks differ by more than the eye notices. */
const NEAREST_OTHER_COLOUR = 17;
const CLEAR_LEAD = 3;
const SURELY_READ = 0.8;
const WEIGHT_OF_LOOK = 8;

const fromCodes = (codes: CodedBins[], confidence: number): Meaning[] =>
  codes.flatMap(({ bins, tours }) => bins.map((bin) => ({ bin, tours, confidence })));

/** What each mark stands for. A mark that the page explains as no collection has an empty list. */
export function meaningsOf(marks: Mark[], legend: LegendEntry[]): Map<Mark, Meaning[]> {
  const meanings = new Map<Mark, Meaning[]>();
  const hasLegend = legend.filter(({ bins, doubt }) => bins.length > 0 && doubt === 0).length > 1;
  for (const mark of marks) {
    const found =
      byCode(mark, legend) ??
      byWords(mark, legend) ??
      byColour(mark, legend) ??
      byHead(mark, legend) ??
      byCustom(mark, hasLegend);
    if (found) meanings.set(mark, found);
  }
  // Where tours are printed in their bins' colours, those in black or grey are the grey bin's.
  const looseTours = marks.filter(({ figure, text }) => !figure && /^\d/.test(text) && toursIn(text));
  const greyBins = legend.find(
    ({ bins, figure }) => figure && isGrey(figure.colour) && bins.length > 0,
  )?.bins;
  if (greyBins && shareOf(looseTours, (mark) => meanings.has(mark) && !isGrey(mark.colour)) > 0.4) {
    for (const mark of looseTours.filter((mark) => !meanings.has(mark) && isGrey(mark.colour))) {
      meanings.set(mark, fromCodes([{ bins: greyBins, tours: toursIn(mark.text)! }], CONFIDENCE.likeOthers));
    }
  }
  const examples = [...meanings].filter(
    ([{ figure, text }, found]) => figure?.isFilled && text && found.length > 0,
  );
  for (const mark of marks) {
    const found = meanings.has(mark) ? null : byExamples(mark, examples);
    if (found) meanings.set(mark, found);
  }
  return meanings;
}

function byWords({ text }: Mark, legend: LegendEntry[]): Meaning[] | null {
  const mentions = mentionsIn(text);
  if (mentions.length === 0) return namesHoliday(text) ? [] : null;
  const binsOf = (code: string): PrintedBin[] | undefined =>
    code.length > 1 ? (legend.find((entry) => entry.code === code)?.bins ?? customaryBins(code)) : undefined;
  const lastTours = toursIn(mentions.at(-1)!.after) ?? [];
  return mentions.flatMap(({ bin, after }) => {
    // In "Rest + Bio 2" the tour is that of both.
    const tours = /^\W*[+/&]\W*$/.test(after) ? lastTours : toursIn(after);
    // Codes may follow the name and its own tours: "Rest 2 GS 1".
    const codes = tours ? null : codesIn(`Own ${after}`, (code) => (code === 'Own' ? [bin] : binsOf(code)));
    if (codes) return fromCodes(codes, CONFIDENCE.code);
    return [
      {
        bin,
        tours: tours ?? districtsIn(after),
        confidence: CONFIDENCE.word,
        rest: tours ? undefined : after,
      },
    ];
  });
}

function byCode(mark: Mark, legend: LegendEntry[]): Meaning[] | null {
  const fill = mark.figure?.isFilled ? nearestEntries(mark, legend)[0] : undefined;
  const codes = codesIn(
    mark.text,
    (code) => {
      const entry = leastBy(
        legend.filter((entry) => entry.code === code),
        (entry) => costOf(mark, entry) + (entry.bins.length > 0 ? 0 : CLEAR_LEAD),
      );
      // On another bin's colour, the same letter is a tour.
      const isOverruled = entry?.figure && fill && costOf(mark, entry) > NEAREST_OTHER_COLOUR;
      return isOverruled ? undefined : entry?.bins;
    },
    fill !== undefined,
  );
  return codes && fromCodes(codes, CONFIDENCE.code);
}

function byHead({ text, heads, isOnLabel }: Mark, legend: LegendEntry[]): Meaning[] | null {
  const tours = CROSS.test(text) ? [] : toursIn(text);
  const named = heads.map(
    (head) => legend.find(({ code }) => code === head)?.bins ?? customaryBins(head) ?? binsIn(head),
  );
  const bins = named.find(({ length }) => length > 0);
  return bins && tours && !isOnLabel ? fromCodes([{ bins, tours }], CONFIDENCE.head) : null;
}

function costOf({ colour, figure }: Mark, entry: LegendEntry): number {
  if (!entry.colour) return NEAREST_OTHER_COLOUR;
  const isDrawing = entry.figure && (entry.figure.hasInk || !entry.figure.isFilled);
  const unlike = figure && entry.figure && isDrawing ? 1 - Math.max(0, likeness(figure, entry.figure)) : 0.3;
  return difference(colour, entry.colour) + entry.doubt + WEIGHT_OF_LOOK * unlike - 0.3 * WEIGHT_OF_LOOK;
}

const nearestEntries = (mark: Mark, legend: LegendEntry[]): LegendEntry[] =>
  legend
    .filter((entry) => costOf(mark, entry) < NEAREST_OTHER_COLOUR - (entry.figure ? 0 : entry.doubt))
    .sort((a, b) => costOf(mark, a) - costOf(mark, b));

function byColour(mark: Mark, legend: LegendEntry[]): Meaning[] | null {
  const { figure, text } = mark;
  const [best, ...others] = nearestEntries(mark, legend);
  if (!best) return null;
  // Black or grey strokes are ordinary print, unless they look like the legend's drawing.
  const isIcon = figure && best.figure && likeness(figure, best.figure) > 0.6;
  if (!figure?.isFilled && isGrey(mark.colour) && !isIcon) return null;
  const tours = CROSS.test(text) ? [] : toursIn(text);
  if (figure ? !figure.isFilled && best.doubt >= CLEAR_LEAD * 2 : !tours) return null;
  const rival = others.find(({ bins }) => bins[0]?.category !== best.bins[0]?.category);
  const isFirm = figure?.isFilled || !figure || isIcon || mark.isOnLabel;
  const isClear = !rival || costOf(mark, rival) - costOf(mark, best) > CLEAR_LEAD;
  const isUnread = figure?.hasInk && !mark.isOnLabel && !best.figure?.hasInk && !tours?.length;
  return best.bins.map((bin) => ({
    bin,
    tours:
      isUnread && text.length < 5
        ? null
        : [
            ...best.districts,
            ...(tours ?? []).flatMap((tour) =>
              best.figure?.hasInk || /\d/.test(tour) ? withoutInitial(tour, bin) || [] : tour,
            ),
          ],
    confidence: isClear && isFirm ? CONFIDENCE.colour : DOUBTFUL,
    rest: tours ? undefined : text,
  }));
}

/** "R2" on the colour of Restmüll is its tour 2, and "R" alone is no tour. */
const withoutInitial = (tour: string, { name }: PrintedBin): string =>
  tour[0] === name[0] && /^.\d*$/.test(tour) ? tour.slice(1) : tour;

function byCustom({ text, confidence }: Mark, hasLegend: boolean): Meaning[] | null {
  if (confidence < SURELY_READ) return null;
  const codes = codesIn(text, (code) => (hasLegend && code.length < 2 ? undefined : customaryBins(code)));
  return codes && fromCodes(codes, /\p{L}{2}/u.test(text) ? CONFIDENCE.customaryCode : DOUBTFUL);
}

/** A fill whose text is missing or garbled means what the legible fills of its colour agree on. */
function byExamples(
  { figure, colour, text, confidence }: Mark,
  examples: [Mark, Meaning[]][],
): Meaning[] | null {
  if (!figure?.isFilled || (confidence === 1 && /\p{L}{2}/u.test(text))) return null;
  const alike = examples
    .filter(([example]) => difference(example.colour, colour) < 1.5 * SAME_INK)
    .map(([, found]) => found);
  const keyOf = (found: Meaning[]): string => found.map(({ bin }) => bin.key).join();
  const usual = commonest(alike.map(keyOf));
  const agreeing = alike.filter((found) => keyOf(found) === usual);
  if (agreeing.length < 2 || agreeing.length < 0.8 * alike.length) return null;
  const hasTours = shareOf(agreeing, ([first]) => first!.tours?.length) > 0.5;
  return agreeing[0]!.map((meaning) => ({
    bin: meaning.bin,
    tours: hasTours ? null : [],
    confidence: Math.min(meaning.confidence, CONFIDENCE.likeOthers),
  }));
}
