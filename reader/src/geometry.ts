import { heightOf, widthOf, type Box } from './page/box.ts';

/** How far two boxes overlap from left to right. A gap between them is negative. */
export const overlapX = (a: Box, b: Box): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Box, b: Box): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const areaOf = (box: Box): number => widthOf(box) * heightOf(box);
export const sharedArea = (a: Box, b: Box): number =>
  Math.max(0, overlapX(a, b)) * Math.max(0, overlapY(a, b));

export const onOneLine = (a: Box, b: Box): boolean =>
  overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

export const boxOf = ({ left, top, right, bottom }: Box): Box => ({ left, top, right, bottom });

export const moved = ({ left, top, right, bottom }: Box, byX: number, byY: number): Box => ({
  left: left + byX,
  top: top + byY,
  right: right + byX,
  bottom: bottom + byY,
});

/** Swaps the axes, so that code written for columns also reads rows. Doing it twice undoes it. */
export const transposed = <T extends Box>(box: T): T => ({
  ...box,
  left: box.top,
  top: box.left,
  right: box.bottom,
  bottom: box.right,
});
