import { type Box, heightOf, widthOf } from '../box.ts';
import type { Picture } from '../picture.ts';
import type { View } from './glyphs.ts';
import type { PdfPage } from './pdfium.ts';

const BGR = 2;
const WITH_ANNOTATIONS = 0x01;
const AS_RGB = 0x10;
const SMALL_IMAGE_CACHE = 0x200;
const WHITE = 0xffffffff;

/** Draws the page, or the given part of it. */
export function render({ pdfium, handle }: PdfPage, view: View, part?: Box): Picture {
  const area = part ?? { left: 0, top: 0, right: view.width, bottom: view.height };
  const [width, height] = [widthOf(area), heightOf(area)];
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const bytes = 3 * width * height;
  const buffer = malloc(bytes);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, BGR, buffer, 3 * width);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const flags = WITH_ANNOTATIONS | AS_RGB | SMALL_IMAGE_CACHE;
  pdfium.FPDF_RenderPageBitmap(
    bitmap,
    handle,
    -area.left,
    -area.top,
    view.width,
    view.height,
    view.turn / 90,
    flags,
  );
  const data = pdfium.heap().slice(buffer, buffer + bytes);
  pdfium.FPDFBitmap_Destroy(bitmap);
  free(buffer);
  return { width, height, data };
}
