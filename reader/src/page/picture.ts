import sharp, { type Sharp } from 'sharp';
import type { Size } from './box.ts';
import type { Direction } from './page.ts';

export interface Picture extends Size {
  /** Red, green and blue of each pixel, row by row. */
  data: Uint8Array;
}

export const toSharp = ({ data, width, height }: Picture): Sharp =>
  sharp(data, { raw: { width, height, channels: 3 } });

export async function fromSharp(image: Sharp): Promise<Picture> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The size of the same shape with about this many pixels. */
export function sizeWithArea({ width, height }: Size, area: number): Size {
  const scale = Math.sqrt(area / (width * height));
  const side = (length: number): number => Math.max(1, Math.min(Math.round(length * scale), area / 256));
  return { width: Math.floor(side(width)), height: Math.floor(side(height)) };
}

export const resized = (picture: Picture, { width, height }: Size): Promise<Picture> =>
  fromSharp(toSharp(picture).resize(width, height, { fit: 'fill' }));

export const turned = (picture: Picture, turn: Direction): Promise<Picture> =>
  fromSharp(toSharp(picture).rotate(turn));

export function brightnessOf({ data, width, height }: Picture): Uint8Array {
  const brightness = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < brightness.length; pixel++, at += 3) {
    brightness[pixel] = (77 * data[at]! + 150 * data[at + 1]! + 29 * data[at + 2]!) >> 8;
  }
  return brightness;
}
