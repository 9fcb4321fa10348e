import { BoxIndex } from './box-index.ts';
import type { Blob } from './ocr/blobs.ts';
import { lettersOn } from './ocr/letters.ts';
import { readBoxes } from './ocr/read-text.ts';
import type { Page, Word } from './page.ts';
import type { Picture } from './picture.ts';

/** A page with these words. `withOcr` is for a page that has more to find. */
export function pageOf(picture: Picture, words: Word[], withOcr?: () => Promise<Page>): Page {
  let letters: BoxIndex<Blob> | undefined;
  const page: Page = {
    picture,
    words,
    withOcr: withOcr ?? (async () => page),
    async readBoxes(boxes, characters) {
      if (boxes.length === 0) return [];
      return readBoxes(picture, (letters ??= new BoxIndex(lettersOn(picture))), boxes, characters);
    },
  };
  return page;
}
