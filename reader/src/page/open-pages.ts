import { MOST_BYTES, ReaderRefusal } from '../refusal.ts';
import type { PageSource } from './page.ts';

/** The pages of a PDF, or the one page of a picture. Throws a `ReaderRefusal` before any costly work. */
export async function openPages(bytes: Uint8Array): Promise<PageSource[]> {
  if (bytes.length === 0) throw new ReaderRefusal('empty');
  if (bytes.length > MOST_BYTES) throw new ReaderRefusal('too-large');
  // Each kind of file loads only the libraries that it needs.
  if (Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-')) {
    const { openPdf } = await import('./pdf/open-pdf.ts');
    return openPdf(bytes);
  }
  const { openPhoto } = await import('./photo/open-photo.ts');
  return [await openPhoto(bytes)];
}
