import { areaOf, onOneLine, overlapX, sharedArea } from '../geometry.ts';
import { containsCentre, grown, heightOf, widthOf, type Box } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import type { Picture } from '../page/picture.ts';
import { leastBy } from '../statistics.ts';
import { binsIn, type PrintedBin } from '../text/bins.ts';
import { phraseOf, phrasesOf, type Phrase } from '../text/phrases.ts';
import { districtsIn } from '../text/tours.ts';
import { isText } from './cell-marks.ts';
import { difference, isGrey, isWhite, SAME_INK, type Colour } from './colour.ts';
import { drawnFigures, filledFigures, inkColour, type Figure } from './figures.ts';
import { patchesOf } from './patches.ts';
import { Samples } from './samples.ts';

/** What the page says that a code, colour or icon means. */
export interface LegendEntry {
  label: string;
  /** None for an entry such as "Feiertag". */
  bins: PrintedBin[];
  districts: string[];
  code?: string;
  colour?: Colour;
  figure?: Figure;
  /** Added to the difference in colour: a swatch counts for more than a coloured heading. */
  doubt: number;
}

const DOUBT = { swatch: 0, swatchOfNoBin: 2, ground: 4, ink: 8 };
/** In text heights. */
const FARTHEST_SWATCH = 3;
const SURROUNDINGS = { x: 9, y: 2.5 };

const MOST_WORDS = 5;

const CODE = '[A-ZÄÖÜ][A-ZÄÖÜa-z]?[A-Z]?\\d?|[a-z]';
const STARTS_WITH_CODE = new RegExp(`^(${CODE})[:=]?$`);
const BRACKETED_CODE = new RegExp(`\\((${CODE})\\)`);
const EQUATION = /(?:^|[,;|]? )([^\s=]{1,6}) ?= ?(.+?)(?=[,;|]? [^\s=]{1,6} ?=|$)/g;

type Side = 'left' | 'right' | 'above';

interface Caption extends Phrase {
  code?: string;
  swatches: Partial<Record<Side, Figure>>;
  /** The colour of a box that holds little but the caption. */
  ground?: Colour;
  ink: Colour;
}

/** Reads the legend from the words outside the days' cells. */
export function legendOf(words: Word[], picture: Picture, cells: Box[]): LegendEntry[] {
  const phrases = phrasesOf(words.filter(isText)).filter(({ text }) => /\p{L}{3}/u.test(text));
  const captions = phrases
    .filter(couldBeCaption)
    .flatMap((phrase) => captionOf(phrase, words, picture, cells) ?? []);
  const ofBins = captions.filter(({ text }) => binsIn(text).length > 0);
  // A swatch between two captions belongs to the side on which the whole legend has them.
  const side = leastBy<Side>(
    ['left', 'right', 'above'],
    (side) => -ofBins.filter(({ swatches }) => swatches[side]).length,
  )!;
  return [...phrases.flatMap(equationsIn), ...captions.flatMap((caption) => entriesOf(caption, side))];
}

/** A sentence is no caption, unless it starts with its bin. */
const couldBeCaption = ({ words }: Phrase): boolean =>
  words.length <= MOST_WORDS ||
  binsIn(phraseOf(words.slice(0, 3)).text).length > 0 ||
  words[0]!.text.endsWith('!');

const meaningOf = (label: string): Pick<LegendEntry, 'label' | 'bins' | 'districts'> => ({
  label,
  bins: binsIn(label),
  districts: districtsIn(label),
});

function equationsIn({ text }: Phrase): LegendEntry[] {
  return [...text.matchAll(EQUATION)].map(([, code, label]) => ({
    ...meaningOf(label!),
    code,
    doubt: DOUBT.ink,
  }));
}

function entriesOf({ text, words, code, swatches, ground, ink }: Caption, side: Side): LegendEntry[] {
  const meaning = meaningOf(text);
  const namesBin = meaning.bins.length > 0;
  const figure = swatches[side];
  const entry = { ...meaning, code: code ?? BRACKETED_CODE.exec(text)?.[1] };

  if (figure)
    return [
      { ...entry, figure, colour: figure.colour, doubt: namesBin ? DOUBT.swatch : DOUBT.swatchOfNoBin },
    ];
  const isHeading = words.length <= MOST_WORDS || entry.code;
  if (!namesBin || !isHeading) return [];
  if (ground) return [{ ...entry, colour: ground, doubt: DOUBT.ground }];
  if (!isGrey(ink)) return [{ ...entry, colour: ink, doubt: DOUBT.ink }];
  return entry.code ? [{ ...entry, doubt: DOUBT.ink }] : [];
}

function captionOf(phrase: Phrase, words: Word[], picture: Picture, cells: Box[]): Caption | null {
  const hasCode = phrase.words.length > 1 && STARTS_WITH_CODE.test(phrase.words[0]!.text);
  const own = phrase.words.slice(hasCode ? 1 : 0);
  const start = own.findIndex(({ text }) => /[\p{L}\d]/u.test(text));
  if (start < 0) return null;
  const label = phraseOf(own.slice(start));
  const size = heightOf(label.words[0]!);
  const surroundings = grown(label, SURROUNDINGS.x * size, SURROUNDINGS.y * size);
  const samples = new Samples(picture, surroundings, size);
  const patches = patchesOf(samples, size);
  const ground = leastBy(
    patches.filter((patch) => sharedArea(patch, label) > 0.7 * areaOf(label)),
    areaOf,
  );
  if (!ground) return null;

  const isBounded = (box: Box): boolean =>
    box.top > surroundings.top + size / 4 && box.bottom < surroundings.bottom - size / 4;
  const fills = patches.filter(
    (patch) =>
      isBounded(patch) && !isWhite(patch.colour) && difference(patch.colour, ground.colour) > SAME_INK,
  );
  const filled = filledFigures(samples, fills, size);
  const texts = words.filter((word) => isText(word) && sharedArea(word, surroundings) > 0);
  const namesBin = binsIn(label.text).length > 0;
  const explained = [...texts, ...filled].map((box) => grown(box, 1.5 * samples.step));
  const hasSwatch = filled.some(
    (figure) => onOneLine(figure, label) && Math.abs(label.left - figure.right) < FARTHEST_SWATCH * size,
  );
  const drawn =
    namesBin && !hasSwatch ? drawnFigures(samples, [ground.colour], explained, size).filter(isBounded) : [];
  const figures = [...filled, ...drawn].filter(
    (figure) =>
      widthOf(figure) < 8 * size &&
      figure.left > surroundings.left + size / 2 &&
      !isWhite(figure.colour) &&
      !cells.some((cell) => containsCentre(cell, figure)) &&
      !texts.some(
        (word) => word.text.length > 4 && (containsCentre(word, figure) || containsCentre(figure, word)),
      ),
  );
  const swatches = swatchesOf(label, figures, size);
  const before = texts.filter(
    (word) =>
      onOneLine(word, label) &&
      word.right <= label.left + 1 &&
      word.right > label.left - FARTHEST_SWATCH * size &&
      word.text !== '=',
  );
  const nearest = leastBy(before, ({ right }) => -right);
  const code = STARTS_WITH_CODE.exec(hasCode ? phrase.words[0]!.text : (nearest?.text ?? ''))?.[1];
  const isBoxed = isBounded(ground) && !isWhite(ground.colour);
  const inked = code && nearest ? nearest : label;
  const ink = inkColour(samples, samples.within(inked), ground.colour);
  return { ...label, code, swatches, ground: isBoxed ? ground.colour : undefined, ink };
}

function swatchesOf(label: Box, figures: Figure[], size: number): Caption['swatches'] {
  const nearest = (
    isOnSide: (figure: Figure) => boolean,
    gapOf: (figure: Figure) => number,
  ): Figure | undefined =>
    leastBy(
      figures.filter(
        (figure) => isOnSide(figure) && gapOf(figure) > -0.6 * size && gapOf(figure) < FARTHEST_SWATCH * size,
      ),
      (figure) => gapOf(figure) - (figure.isFilled ? size : 0),
    );
  const isBeside = (figure: Figure): boolean => onOneLine(figure, label);
  return {
    left: nearest(isBeside, ({ right }) => label.left - right),
    right: nearest(isBeside, ({ left }) => left - label.right),
    above: nearest(
      (figure) => overlapX(figure, label) > 0.8 * widthOf(figure),
      ({ bottom }) => 3 * (label.top - bottom),
    ),
  };
}
