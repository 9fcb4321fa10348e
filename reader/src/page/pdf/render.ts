import type { Picture } from '../picture.ts';
import type { View } from './glyphs.ts';
import type { PdfPage } from './pdfium.ts';

const BGR = 2;
const WITH_ANNOTATIONS = 0x01;
const AS_RGB = 0x10;
const WHITE = 0xffffffff;

export function render({ pdfium, handle }: PdfPage, { width, height, turn }: View): Picture {
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const bytes = 3 * width * height;
  const buffer = malloc(bytes);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, BGR, buffer, 3 * width);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  pdfium.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, turn / 90, WITH_ANNOTATIONS | AS_RGB);
  const data = pdfium.heap().slice(buffer, buffer + bytes);
  pdfium.FPDFBitmap_Destroy(bitmap);
  free(buffer);
  return { width, height, data };
}
