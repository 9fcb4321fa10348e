import type { Box } from './box.ts';
import type { Picture } from './picture.ts';

/** Clockwise degrees. Text at 90 runs down the page. */
export type Direction = 0 | 90 | 180 | 270;

/** Text between spaces or wide gaps. Its box is about one font size high, whatever its letters. */
export interface Word extends Box {
  text: string;
  /** 0 to 1. A PDF's own text has 1. */
  confidence: number;
  direction: Direction;
}

/** A page, turned and straightened so that most of its text is upright. Boxes are in the picture's pixels. */
export interface Page {
  words: Word[];
  picture: Picture;
  /** The page with the words added that a PDF holds only as outlines or pictures. That takes seconds. */
  withOcr(): Promise<Page>;
  /** Reads each box as one upright line, of these characters only if given. A blank box gives no words. */
  readBoxes(boxes: Box[], characters?: string): Promise<Word[][]>;
}

/** A page that has not been drawn or recognised yet. */
export interface PageSource {
  /** A PDF's own text, which is cheap. It is empty for pictures and scans. */
  text(): string;
  read(): Promise<Page>;
}
