import type { DatedCell } from '../dates/grid-days.ts';
import { areaOf, boxOf, overlapX, overlapY, sharedArea } from '../geometry.ts';
import { weekNumbersAmong } from '../grids/week-numbers.ts';
import { BoxIndex } from '../page/box-index.ts';
import { containsCentre, grown, heightOf, widthOf, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import type { Picture } from '../page/picture.ts';
import { leastBy, sum } from '../statistics.ts';
import { linesOf, phrasesOf } from '../text/phrases.ts';
import { colourOf, difference } from './colour.ts';
import { drawnFigures, filledFigures, inkColour, type Figure } from './figures.ts';
import type { Mark, MarkedDay } from './mark.ts';
import { patchesOf, type Patch } from './patches.ts';
import { Samples } from './samples.ts';
import { shadingOf, type PaintedCell } from './shading.ts';

/** In text heights. It keeps a cell's rules and its neighbours' colours out. */
const MARGIN = 0.1;
const BLURRED_INK = 28;
const WHITE = colourOf([255, 255, 255]);

/** Symbols such as ● are looked at, not read. */
export const isText = ({ text }: Word): boolean => /[\p{L}\p{N}=/+,&-]/u.test(text);

/** Finds what stands in each cell: fills, icons and words. */
export function markedDays(
  cells: DatedCell[],
  words: Word[],
  picture: Picture,
  textHeight: number,
): MarkedDay[] {
  const weekNumbers = weekNumbersAmong(words, cells);
  const painted = cells.map((cell) => {
    const samples = new Samples(picture, grown(cell, -MARGIN * textHeight), textHeight);
    const ownWeekNumbers = weekNumbers.filter((number) => sharedArea(number, cell) > 0);
    return { ...cell, samples, weekNumbers: ownWeekNumbers, patches: patchesOf(samples, textHeight) };
  });
  const shading = shadingOf(painted);
  const texts = new BoxIndex(words.filter((word) => isText(word) && !weekNumbers.includes(word)));
  const symbols = new BoxIndex(words.filter(({ text }) => /^[•●·✓✔]$/.test(text)));
  return painted.map((cell) => {
    const own = texts
      .within(cell)
      .filter((word) => !isOnLabel(cell, word) && heightOf(word) < 1.2 * heightOf(cell));
    const found = marksOf(cell, own, shading, textHeight);
    // A dot too small to be seen as a figure still ticks its column.
    const ticks = symbols
      .within(cell)
      .filter((symbol) => !found.some((mark) => sharedArea(mark, symbol) > 0))
      .map((symbol) => ({ ...symbol, text: 'x' }));
    const marks = (ticks.length > 0 ? marksOf(cell, [...own, ...ticks], shading, textHeight) : found).sort(
      (a, b) => a.left - b.left,
    );
    return { ...boxOf(cell), date: cell.date, confidence: cell.confidence, marks };
  });
}

/** A short word that reaches into a label is that label, misread. */
const isOnLabel = ({ labels }: DatedCell, word: Word): boolean =>
  sum(labels.map((label) => sharedArea(label, word))) > (word.text.length <= 4 ? 0.3 : 0.5) * areaOf(word);

function marksOf(
  cell: PaintedCell & { samples: Samples; weekNumbers: Word[] },
  words: Word[],
  shading: Set<Patch>,
  textHeight: number,
): Mark[] {
  const { samples, patches, labels, weekNumbers } = cell;
  const grounds = patches.filter((patch) => shading.has(patch)).map(({ colour }) => colour);
  const isStroke = (patch: Patch): boolean =>
    [...words, ...labels].some(
      (word) => sharedArea(word, patch) > 0.9 * areaOf(patch) && patch.area < 0.4 * areaOf(word),
    );
  const coloured = patches.filter((patch) => !shading.has(patch) && !isStroke(patch));
  // Blur turns small letters on a fill into a darker patch.
  const isBlurredText = (patch: Patch): boolean =>
    heightOf(patch) < textHeight &&
    coloured.some(
      (fill) =>
        fill.area > 3 * patch.area &&
        containsCentre(fill, patch) &&
        fill.colour.lightness > patch.colour.lightness &&
        difference(fill.colour, patch.colour) < BLURRED_INK,
    );
  const fills = coloured.filter((patch) => !isBlurredText(patch));
  const filled = filledFigures(samples, fills, textHeight);
  // Unexplained, a week number's ink would count as a drawing and be read as a tour.
  const explained = [...filled, ...words, ...labels, ...weekNumbers].map((box) =>
    grown(box, 1.5 * samples.step),
  );
  const drawn = grounds.length > 0 ? drawnFigures(samples, grounds, explained, textHeight) : [];

  const fillUnder = (word: Word): Figure | undefined =>
    leastBy(
      filled.filter(
        (figure) =>
          containsCentre(figure, word) ||
          (word.text.length < 3 &&
            overlapX(figure, word) > 0.8 * widthOf(word) &&
            overlapY(figure, word) > 0.25 * heightOf(word)),
      ),
      areaOf,
    );
  const wordsOn = Map.groupBy(words, fillUnder);
  const markOf = (box: Box, own: Word[]): Omit<Mark, 'colour' | 'figure'> => ({
    ...boxOf(box),
    text: linesOf(own)
      .flatMap((line) => line.map(({ text }) => text))
      .join(' '),
    confidence: Math.min(1, ...own.map(({ confidence }) => confidence)),
    isOnLabel: labels.some((label) => containsCentre(box, label)),
    heads: [],
  });
  return [
    ...[...filled, ...drawn].map((figure) => ({
      ...markOf(figure, wordsOn.get(figure) ?? []),
      colour: figure.colour,
      figure,
    })),
    ...phrasesOf(wordsOn.get(undefined) ?? [], 0.5).map((phrase) => ({
      ...markOf(phrase, phrase.words),
      colour: inkColour(samples, samples.within(phrase), grounds[0] ?? WHITE),
      figure: null,
    })),
  ];
}
