import { MOST_PAGES, ReaderRefusal } from '../../refusal.ts';
import type { PageSource } from '../page.ts';
import { plainTextOf } from './glyphs.ts';
import { type PageLoader, startPdfium } from './pdfium.ts';
import { readPdfPage } from './read-pdf-page.ts';

const WRONG_PASSWORD = 4;
const UNKNOWN_ENCRYPTION = 5;

export async function openPdf(bytes: Uint8Array): Promise<PageSource[]> {
  return (await loadPdf(bytes)).map((load) => ({
    text() {
      using page = load();
      return plainTextOf(page);
    },
    read: () => readPdfPage(load),
  }));
}

export async function loadPdf(bytes: Uint8Array): Promise<PageLoader[]> {
  const pdfium = await startPdfium();
  const buffer = pdfium.pdfium.wasmExports.malloc(bytes.length);
  pdfium.heap().set(bytes, buffer);
  const document = pdfium.FPDF_LoadMemDocument(buffer, bytes.length, '');
  if (!document) {
    const isEncrypted = [WRONG_PASSWORD, UNKNOWN_ENCRYPTION].includes(pdfium.FPDF_GetLastError());
    throw new ReaderRefusal(isEncrypted ? 'encrypted' : 'broken');
  }
  const count = pdfium.FPDF_GetPageCount(document);
  if (count > MOST_PAGES) throw new ReaderRefusal('too-many-pages');
  if (count === 0) throw new ReaderRefusal('empty');

  return Array.from({ length: count }, (_, index) => () => {
    const handle = pdfium.FPDF_LoadPage(document, index);
    if (!handle) throw new ReaderRefusal('broken');
    return { pdfium, handle, [Symbol.dispose]: () => pdfium.FPDF_ClosePage(handle) };
  });
}
