import { readTurned } from '../ocr/read-text.ts';
import { pageOf } from '../page-of.ts';
import type { Page } from '../page.ts';
import type { Picture } from '../picture.ts';
import { evenlyLit } from './even-light.ts';
import { straightened } from './straighten.ts';

/** Reads a photo, scan or screenshot. */
export async function readPhoto(photo: Picture): Promise<Page> {
  const { picture, words } = await readTurned(await straightened(await evenlyLit(photo)));
  return pageOf(picture, words);
}
