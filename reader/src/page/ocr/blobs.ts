import type { Box, Size } from '../box.ts';

/** A connected patch of pixels that are all below a level, or all above it. */
export interface Blob extends Box {
  isDark: boolean;
  pixels: number;
  /** How many level stretches it is made of. */
  runs: number;
}

/** The patches on either side of the level that are at least this high. */
export function blobsAt(values: Uint8Array, { width, height }: Size, level: number, lowest: number): Blob[] {
  const { starts, rowStarts } = runsAt(values, width, level);
  const parents = new Int32Array(starts.length).map((_, run) => run);
  const rootOf = (run: number): number => {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]!]!;
    return run;
  };
  const isDark = (run: number): boolean => values[starts[run]!]! < level;

  for (let y = 1; y < height; y++) {
    for (let above = rowStarts[y - 1]!, run = rowStarts[y]!; run < rowStarts[y + 1]!;) {
      if (isDark(above) === isDark(run)) {
        const a = rootOf(above);
        const b = rootOf(run);
        parents[Math.max(a, b)] = Math.min(a, b);
      }
      const lead = starts[above + 1]! + width - starts[run + 1]!;
      if (lead <= 0) above++;
      if (lead >= 0) run++;
    }
  }

  // A root is its blob's first run, so going up meets each blob's bottom first.
  const bottoms = new Int32Array(starts.length);
  const blobs = new Map<number, Blob>();
  for (let y = height - 1; y >= 0; y--) {
    for (let run = rowStarts[y]!; run < rowStarts[y + 1]!; run++) {
      const root = rootOf(run);
      const top = (starts[root]! / width) | 0;
      const bottom = (bottoms[root] ||= y + 1);
      if (bottom - top < lowest) continue;
      const left = starts[run]! - y * width;
      const right = starts[run + 1]! - y * width;
      let blob = blobs.get(root);
      if (!blob)
        blobs.set(root, (blob = { left, top, right, bottom, isDark: isDark(run), pixels: 0, runs: 0 }));
      if (left < blob.left) blob.left = left;
      if (right > blob.right) blob.right = right;
      blob.pixels += right - left;
      blob.runs++;
    }
  }
  return [...blobs.values()];
}

/** Where each stretch on one side of the level starts, and which stretch starts each row. Both end with a stop. */
function runsAt(values: Uint8Array, width: number, level: number): { starts: number[]; rowStarts: number[] } {
  const starts: number[] = [];
  const rowStarts: number[] = [];
  for (let at = 0; at < values.length;) {
    rowStarts.push(starts.length);
    for (const end = at + width; at < end;) {
      starts.push(at);
      if (values[at]! < level) while (at < end && values[at]! < level) at++;
      else while (at < end && values[at]! >= level) at++;
    }
  }
  rowStarts.push(starts.length);
  starts.push(values.length);
  return { starts, rowStarts };
}
