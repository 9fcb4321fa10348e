import type { Direction, Page } from '../page.ts';
import { glyphsOf, type View } from './glyphs.ts';
import type { PdfPage } from './pdfium.ts';
import { render } from './render.ts';
import { wordsFrom } from './words.ts';

const LONG_SIDE = 2400;

export async function readPdfPage(page: PdfPage): Promise<Page> {
  let view = viewOf(page, 0);
  let glyphs = glyphsOf(page, view);
  const byDirection = [...Map.groupBy(glyphs, ({ direction }) => direction)];
  const usual = byDirection.sort((a, b) => b[1].length - a[1].length)[0]?.[0];
  if (usual) {
    view = viewOf(page, (360 - usual) as Direction);
    glyphs = glyphsOf(page, view);
  }
  const read: Page = {
    words: wordsFrom(glyphs),
    picture: render(page, view),
    withOcr: async () => read,
    readBoxes: async (boxes) => boxes.map(() => []),
  };
  return read;
}

function viewOf({ pdfium, handle }: PdfPage, turn: Direction): View {
  const sides = [pdfium.FPDF_GetPageWidthF(handle), pdfium.FPDF_GetPageHeightF(handle)];
  const pixels = sides.map((side) => Math.max(1, Math.round((side / Math.max(...sides)) * LONG_SIDE)));
  const [width = 1, height = 1] = turn % 180 === 0 ? pixels : pixels.reverse();
  return { width, height, turn };
}
