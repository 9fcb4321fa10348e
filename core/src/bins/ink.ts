const linear = (channel: number): number => (channel / 255) ** 2.2;

/** Black or white, whichever reads better on a bin's `#rrggbb`. */
export function inkOn(colour: string): string {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) =>
    linear(Number.parseInt(colour.slice(at, at + 2), 16)),
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > 0.22 ? '#111114' : '#ffffff';
}
