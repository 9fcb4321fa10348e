import type { Box, Size } from '../box.ts';
import type { Direction } from '../page.ts';
import type { PdfPage } from './pdfium.ts';

/** How a page is drawn: turned clockwise, then scaled to this size. */
export interface View extends Size {
  turn: Direction;
}

export interface Glyph extends Box {
  text: string;
  direction: Direction;
  /** PDFium suspects a space before it that the file does not hold. */
  mayStartWord: boolean;
  /** PDFium's handles of the text object that draws it, and of its font. */
  object: number;
  font: number;
}

type Point = [x: number, y: number];
type Four = [number, number, number, number];
type Six = [...Four, number, number];

const INVISIBLE = 3;
const ASCENT = 0.82;
const DESCENT = 0.18;

/** The characters of the page's text layer in the order of writing, with its spaces. */
export function glyphsOf(page: PdfPage, view: View): Glyph[] {
  const { pdfium } = page;
  const toPixels = pageToPixels(page, view);
  const origin = toPixels(0, 0);
  const layer = pdfium.FPDFText_LoadPage(page.handle);
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const doubles = malloc(16);
  const glyphs: Glyph[] = [];
  for (let index = 0, count = pdfium.FPDFText_CountChars(layer); index < count; index++) {
    if (pdfium.FPDFText_IsGenerated(layer, index)) continue;
    const object = pdfium.FPDFText_GetTextObject(layer, index);
    // A scanner's own recognition is often worse than ours, and does not straighten the page.
    if (pdfium.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) continue;
    const [a, b, c, d] = pdfium.numbersFrom('float', 6, (at) =>
      pdfium.FPDFText_GetMatrix(layer, index, at(0)),
    ) as Six;
    const [left, top, right, bottom] = pdfium.numbersFrom('float', 4, (at) =>
      pdfium.FPDFText_GetLooseCharBox(layer, index, at(0)),
    ) as Four;
    pdfium.FPDFText_GetCharOrigin(layer, index, doubles, doubles + 8);
    const [x, y] = [pdfium.pdfium.getValue(doubles, 'double'), pdfium.pdfium.getValue(doubles + 8, 'double')];
    const size = pdfium.FPDFText_GetFontSize(layer, index);
    const [runX, runY] = toPixels(a * size, b * size);
    const direction = directionOf(runX - origin[0], runY - origin[1]);
    // Fonts overstate their ascent and descent so often that lines would overlap.
    const along = boxBetween(toPixels(left, top), toPixels(right, bottom));
    const across = boxBetween(
      toPixels(x + c * size * ASCENT, y + d * size * ASCENT),
      toPixels(x - c * size * DESCENT, y - d * size * DESCENT),
    );
    const [wide, high] = direction % 180 === 0 ? [along, across] : [across, along];
    glyphs.push({
      text: pdfium.FPDFText_IsHyphen(layer, index)
        ? '-'
        : characterOf(pdfium.FPDFText_GetUnicode(layer, index)),
      left: wide.left,
      right: wide.right,
      top: high.top,
      bottom: high.bottom,
      direction,
      mayStartWord: index > 0 && pdfium.FPDFText_IsGenerated(layer, index - 1) === 1,
      object,
      font: pdfium.FPDFTextObj_GetFont(object),
    });
  }
  free(doubles);
  pdfium.FPDFText_ClosePage(layer);
  return glyphs;
}

export function plainTextOf({ pdfium, handle }: PdfPage): string {
  const layer = pdfium.FPDFText_LoadPage(handle);
  const count = pdfium.FPDFText_CountChars(layer);
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const buffer = malloc(2 * count + 2);
  const text = pdfium.FPDFText_GetText(layer, 0, count, buffer) ? pdfium.pdfium.UTF16ToString(buffer) : '';
  free(buffer);
  pdfium.FPDFText_ClosePage(layer);
  return text;
}

const characterOf = (code: number): string =>
  code > 0 && code <= 0x10ffff ? String.fromCodePoint(code) : '\uFFFD';

const directionOf = (x: number, y: number): Direction =>
  (((Math.round(Math.atan2(y, x) / (Math.PI / 2)) + 4) % 4) * 90) as Direction;

const boxBetween = ([x1, y1]: Point, [x2, y2]: Point): Box => ({
  left: Math.min(x1, x2),
  top: Math.min(y1, y2),
  right: Math.max(x1, x2),
  bottom: Math.max(y1, y2),
});

/** PDFium maps to whole pixels, so the map is taken from three points on a much finer grid. */
function pageToPixels(
  { pdfium, handle }: PdfPage,
  { width, height, turn }: View,
): (x: number, y: number) => Point {
  const FINER = 1000;
  const STEP = 100;
  const probe = (x: number, y: number): Point =>
    pdfium
      .numbersFrom('i32', 2, (at) =>
        pdfium.FPDF_PageToDevice(handle, 0, 0, width * FINER, height * FINER, turn / 90, x, y, at(0), at(1)),
      )
      .map((value) => value / FINER) as Point;
  const [[x0, y0], [x1, y1], [x2, y2]] = [probe(0, 0), probe(STEP, 0), probe(0, STEP)];
  return (x, y) => [x0 + ((x1 - x0) * x + (x2 - x0) * y) / STEP, y0 + ((y1 - y0) * x + (y2 - y0) * y) / STEP];
}
