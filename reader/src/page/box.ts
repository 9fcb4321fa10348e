export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const centreX = (box: Box): number => (box.left + box.right) / 2;
export const centreY = (box: Box): number => (box.top + box.bottom) / 2;

export const boxAround = (boxes: Box[]): Box => ({
  left: Math.min(...boxes.map(({ left }) => left)),
  top: Math.min(...boxes.map(({ top }) => top)),
  right: Math.max(...boxes.map(({ right }) => right)),
  bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
});

export const grown = (box: Box, byX: number, byY = byX): Box => ({
  left: box.left - byX,
  top: box.top - byY,
  right: box.right + byX,
  bottom: box.bottom + byY,
});

export const containsCentre = (outer: Box, inner: Box): boolean =>
  centreX(inner) >= outer.left &&
  centreX(inner) < outer.right &&
  centreY(inner) >= outer.top &&
  centreY(inner) < outer.bottom;

/** The whole pixels of the box that lie on the picture. */
export const clipped = (box: Box, { width, height }: Size): Box => ({
  left: Math.min(width, Math.max(0, Math.round(box.left))),
  top: Math.min(height, Math.max(0, Math.round(box.top))),
  right: Math.min(width, Math.max(0, Math.round(box.right))),
  bottom: Math.min(height, Math.max(0, Math.round(box.bottom))),
});
