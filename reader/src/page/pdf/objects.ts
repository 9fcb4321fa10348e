import { MOST_PIXELS, ReaderRefusal } from '../../refusal.ts';
import type { PdfPage } from './pdfium.ts';

const IMAGE = 3;
const FORM = 5;

/** A few kilobytes of PDF can unpack into gigabytes of picture. */
export function refuseHugePictures({ pdfium, handle }: PdfPage): void {
  const pending = Array.from({ length: pdfium.FPDFPage_CountObjects(handle) }, (_, index) =>
    pdfium.FPDFPage_GetObject(handle, index),
  );
  for (const object of pending) {
    const type = pdfium.FPDFPageObj_GetType(object);
    const parts = type === FORM ? pdfium.FPDFFormObj_CountObjects(object) : 0;
    for (let index = 0; index < parts; index++) pending.push(pdfium.FPDFFormObj_GetObject(object, index));
    if (type !== IMAGE) continue;
    const [width = 0, height = 0] = pdfium.numbersFrom('i32', 2, (at) =>
      pdfium.FPDFImageObj_GetImagePixelSize(object, at(0), at(1)),
    );
    if (width * height > MOST_PIXELS) throw new ReaderRefusal('too-many-pixels');
  }
}

/** Runs `draw` while the page lacks these objects. */
export function without<Result>({ pdfium }: PdfPage, objects: Iterable<number>, draw: () => Result): Result {
  for (const object of objects) pdfium.FPDFPageObj_SetIsActive(object, false);
  const result = draw();
  for (const object of objects) pdfium.FPDFPageObj_SetIsActive(object, true);
  return result;
}
