import { areaOf } from '../geometry.ts';
import { clipped, heightOf, widthOf, type Box } from '../page/box.ts';
import type { Picture } from '../page/picture.ts';
import type { Rgb } from './colour.ts';

const SAMPLES_PER_TEXT_HEIGHT = 11;
const MOST_SAMPLES = 12_000;

/** A part of the page at so low a resolution that the strokes of letters have no inside. */
export class Samples {
  readonly width: number;
  readonly height: number;
  /** Page pixels per sample. */
  readonly step: number;
  private readonly area: Box;
  private readonly data: Uint8Array;

  constructor(picture: Picture, box: Box, textHeight: number) {
    this.area = clipped(box, picture);
    this.step = Math.max(
      1,
      textHeight / SAMPLES_PER_TEXT_HEIGHT,
      Math.sqrt(areaOf(this.area) / MOST_SAMPLES),
    );
    this.width = Math.max(0, Math.floor(widthOf(this.area) / this.step));
    this.height = Math.max(0, Math.floor(heightOf(this.area) / this.step));
    this.data = new Uint8Array(3 * this.count);
    const { data, width } = picture;
    const reach = Math.floor(this.step / 2);
    for (let y = 0, to = 0; y < this.height; y++) {
      const row = Math.floor(this.area.top + y * this.step) * width;
      for (let x = 0; x < this.width; x++) {
        const upper = 3 * (row + Math.floor(this.area.left + x * this.step));
        const lower = upper + 3 * reach * width;
        for (let c = 0; c < 3; c++) {
          const right = c + 3 * reach;
          this.data[to++] =
            (data[upper + c]! + data[upper + right]! + data[lower + c]! + data[lower + right]!) >> 2;
        }
      }
    }
  }

  get count(): number {
    return this.width * this.height;
  }

  rgb(index: number): Rgb {
    return [this.data[3 * index]!, this.data[3 * index + 1]!, this.data[3 * index + 2]!];
  }

  /** The largest difference in red, green or blue. */
  gap(index: number, rgb: Rgb): number {
    const { data } = this;
    const at = 3 * index;
    return Math.max(
      Math.abs(data[at]! - rgb[0]),
      Math.abs(data[at + 1]! - rgb[1]),
      Math.abs(data[at + 2]! - rgb[2]),
    );
  }

  mean(indices: number[]): Rgb {
    const total: Rgb = [0, 0, 0];
    for (const index of indices)
      for (let c = 0; c < 3; c++) total[c]! += this.data[3 * index + c]! / indices.length;
    return total;
  }

  /** The page's box around these samples. */
  boxOf(indices: number[]): Box {
    let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
    for (const index of indices) {
      const x = index % this.width;
      const y = (index - x) / this.width;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
    }
    const { area, step } = this;
    return {
      left: area.left + left * step,
      top: area.top + top * step,
      right: area.left + right * step,
      bottom: area.top + bottom * step,
    };
  }

  /** The samples within a box of the page. */
  within(box: Box): number[] {
    const place = (pixel: number, start: number, limit: number): number =>
      Math.min(limit, Math.max(0, Math.round((pixel - start) / this.step)));
    const [left, right] = [
      place(box.left, this.area.left, this.width),
      place(box.right, this.area.left, this.width),
    ];
    const bottom = place(box.bottom, this.area.top, this.height);
    const indices: number[] = [];
    for (let y = place(box.top, this.area.top, this.height); y < bottom; y++) {
      for (let x = left; x < right; x++) indices.push(y * this.width + x);
    }
    return indices;
  }

  /** The samples connected to the first that pass the test. Each is marked as taken. */
  flood(first: number, taken: Uint8Array, belongs: (index: number) => boolean): number[] {
    const found = [first];
    const visit = (index: number): void => {
      if (taken[index] !== 0 || !belongs(index)) return;
      taken[index] = 1;
      found.push(index);
    };
    taken[first] = 1;
    for (const index of found) {
      const x = index % this.width;
      if (x > 0) visit(index - 1);
      if (x < this.width - 1) visit(index + 1);
      visit(index - this.width);
      visit(index + this.width);
    }
    return found;
  }
}
