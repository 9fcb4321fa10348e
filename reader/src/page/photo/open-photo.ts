import sharp from 'sharp';
import { MOST_PIXELS, ReaderRefusal } from '../../refusal.ts';
import type { PageSource } from '../page.ts';
import { fromSharp, sizeWithArea } from '../picture.ts';
import { isTooBlurred } from './blur.ts';
import { readPhoto } from './read-photo.ts';

const DECODED_AREA = 13_000_000;
/** Sharp knows more formats, such as SVG, which nobody's calendar is and which can load other files. */
const SIGNATURES = /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP|II\*\0|MM\0\*)/s;

const refuseAsBroken = (cause: unknown): never => {
  throw new ReaderRefusal('broken', { cause });
};

export async function openPhoto(bytes: Uint8Array): Promise<PageSource> {
  if (!SIGNATURES.test(String.fromCharCode(...bytes.subarray(0, 12))))
    throw new ReaderRefusal('unsupported-type');
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { autoOrient: size } = await image.metadata().catch(refuseAsBroken);
  const area = size.width * size.height;
  if (area > MOST_PIXELS) throw new ReaderRefusal('too-many-pixels');
  return {
    text: () => '',
    async read() {
      const { width, height } = area > DECODED_AREA ? sizeWithArea(size, DECODED_AREA) : size;
      const decoded = image
        .resize(width, height, { fit: 'fill' })
        .flatten({ background: 'white' })
        .toColourspace('srgb');
      const photo = await fromSharp(decoded).catch(refuseAsBroken);
      const page = await readPhoto(photo);
      if (isTooBlurred(photo, page.words)) throw new ReaderRefusal('blurred');
      return page;
    },
  };
}
