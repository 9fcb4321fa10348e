import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

type Pdfium = WrappedPdfiumModule & {
  /** Calls a function that answers through pointers, and gives the numbers that it wrote. */
  numbersFrom(
    type: 'float' | 'i32',
    count: number,
    call: (at: (index: number) => number) => unknown,
  ): number[];
  heap(): Uint8Array;
};

/** A PDF page that PDFium has loaded. */
export interface PdfPage {
  pdfium: Pdfium;
  handle: number;
}

/** Loads a page anew for each use, because a loaded page holds on to its unpacked pictures. */
export type PageLoader = () => PdfPage & Disposable;

/** Each document gets an instance of its own, whose memory goes when the document is dropped. */
export async function startPdfium(): Promise<Pdfium> {
  const wasm = await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
  const library = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  library.PDFiumExt_Init();
  const scratch = library.pdfium.wasmExports.malloc(64);
  const at = (index: number): number => scratch + 4 * index;
  return {
    ...library,
    numbersFrom(type, count, call) {
      call(at);
      const numbers = [];
      for (let index = 0; index < count; index++) numbers.push(library.pdfium.getValue(at(index), type));
      return numbers;
    },
    heap: () => (library.pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8,
  };
}
