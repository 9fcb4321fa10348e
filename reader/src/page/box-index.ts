import { type Box, centreX, centreY, containsCentre } from './box.ts';

const CELL = 64;
const cellOf = (position: number): number => Math.floor(position / CELL);

/** Finds the boxes whose centres lie in an area, without looking at the others. */
export class BoxIndex<Item extends Box> {
  readonly #cells = new Map<number, Item[]>();

  constructor(items: Item[] = []) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    const key = cellOf(centreY(item)) * 4096 + cellOf(centreX(item));
    if (!this.#cells.get(key)?.push(item)) this.#cells.set(key, [item]);
  }

  within(area: Box): Item[] {
    const found: Item[] = [];
    for (let row = cellOf(area.top); row <= cellOf(area.bottom); row++) {
      for (let column = cellOf(area.left); column <= cellOf(area.right); column++) {
        for (const item of this.#cells.get(row * 4096 + column) ?? [])
          if (containsCentre(area, item)) found.push(item);
      }
    }
    return found;
  }
}
