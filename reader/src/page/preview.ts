import { type Picture, toSharp } from './picture.ts';

/** The page as a JPEG, sharp enough for review to show single cells. */
export const previewOf = (picture: Picture): Promise<Buffer> =>
  toSharp(picture)
    .resize(2000, 2000, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
