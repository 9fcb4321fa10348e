import sharp from 'sharp';
import type { Picture } from './picture.ts';

/** The page as a JPEG, sharp enough for review to show single cells. */
export const previewOf = ({ data, width, height }: Picture): Promise<Buffer> =>
  sharp(data, { raw: { width, height, channels: 3 } })
    .resize(2000, 2000, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
