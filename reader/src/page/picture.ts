import type { Size } from './box.ts';

export interface Picture extends Size {
  /** Red, green and blue of each pixel, row by row. */
  data: Uint8Array;
}
