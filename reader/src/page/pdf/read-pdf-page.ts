import { BoxIndex } from '../box-index.ts';
import { lettersOn } from '../ocr/letters.ts';
import { readText } from '../ocr/read-text.ts';
import { pageOf } from '../page-of.ts';
import type { Direction, Page, Word } from '../page.ts';
import { readPhoto } from '../photo/read-photo.ts';
import { type Picture, sizeWithArea } from '../picture.ts';
import { type Glyph, glyphsOf, type View } from './glyphs.ts';
import { legibleGlyphs } from './legible.ts';
import { refuseHugePictures, without } from './objects.ts';
import type { PageLoader, PdfPage } from './pdfium.ts';
import { render } from './render.ts';
import { visibleWords } from './visible.ts';
import { type PrintedWord, withoutOverprint, wordsFrom } from './words.ts';

/** Pixels, whatever size the page claims to have. */
const AREA = 5_000_000;
const SCAN_AREA = 7_000_000;
/** A scanner's stamp or a page number. */
const NEXT_TO_NO_WORDS = 40;

export async function readPdfPage(load: PageLoader): Promise<Page> {
  using page = load();
  refuseHugePictures(page);
  const { view, glyphs, printed } = uprightText(page);
  const picture = render(page, view);
  const words = withoutOverprint(visibleWords(page, view, picture, printed)).map(
    ({ objects, ...word }) => word,
  );
  if (isScan(picture, words)) return readPhoto(render(page, viewOf(page, view.turn, SCAN_AREA)));

  let withOcr: Promise<Page> | undefined;
  const read = pageOf(picture, words, () => (withOcr ??= addOcr(load, view, read)));
  const legible = printed.reduce((sum, { text }) => sum + text.length, 0);
  const isGarbled = legible < 0.6 * glyphs.filter(({ text }) => text.trim()).length;
  return isGarbled ? read.withOcr() : read;
}

function uprightText(
  page: PdfPage,
  turn: Direction = 0,
): { view: View; glyphs: Glyph[]; printed: PrintedWord[] } {
  const view = viewOf(page, turn, AREA);
  const glyphs = glyphsOf(page, view);
  const [usual] = [...Map.groupBy(glyphs, ({ direction }) => direction)].sort(
    (a, b) => b[1].length - a[1].length,
  );
  if (turn === 0 && usual?.[0]) return uprightText(page, (360 - usual[0]) as Direction);
  return { view, glyphs, printed: wordsFrom(legibleGlyphs(glyphs)) };
}

function viewOf({ pdfium, handle }: PdfPage, turn: Direction, area: number): View {
  const [width, height] = [pdfium.FPDF_GetPageWidthF(handle), pdfium.FPDF_GetPageHeightF(handle)];
  return {
    ...sizeWithArea(turn % 180 === 0 ? { width, height } : { width: height, height: width }, area),
    turn,
  };
}

function isScan(picture: Picture, words: Word[]): boolean {
  const characters = words.reduce((sum, { text }) => sum + text.length, 0);
  return words.length < NEXT_TO_NO_WORDS && lettersOn(picture).length > 3 * characters + 10;
}

/** Recognises the page without its own text, which is known and would only take time. */
async function addOcr(load: PageLoader, view: View, { picture, words }: Page): Promise<Page> {
  using page = load();
  const known = legibleGlyphs(glyphsOf(page, view)).map(({ object }) => object);
  const found = await readText(without(page, new Set(known), () => render(page, view)));
  const index = new BoxIndex(words);
  const isNew = (word: Word): boolean => !index.within(word).some(({ text }) => text === word.text);
  return pageOf(picture, [...words, ...found.filter(isNew)]);
}
