export type Rgb = [number, number, number];

/** A colour with its CIELAB values, in which distances are close to what the eye sees. */
export interface Colour {
  rgb: Rgb;
  lightness: number;
  a: number;
  b: number;
  chroma: number;
}

const linear = (value: number): number =>
  value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
const perceived = (t: number): number => (t > 0.008856 ? Math.cbrt(t) : 7.787 * t + 16 / 116);

export function colourOf(rgb: Rgb): Colour {
  const [red, green, blue] = rgb.map(linear) as Rgb;
  const x = perceived(0.4339 * red + 0.3762 * green + 0.1899 * blue);
  const y = perceived(0.2126 * red + 0.7152 * green + 0.0722 * blue);
  const z = perceived(0.0178 * red + 0.1095 * green + 0.8727 * blue);
  const [a, b] = [500 * (x - y), 200 * (y - z)];
  return { rgb, lightness: 116 * y - 16, a, b, chroma: Math.hypot(a, b) };
}

/** Print and light change a colour's lightness more than its hue. */
const LIGHTNESS_WEIGHT = 0.7;

/** CIE94. About 2 is just visible, and 15 is another colour. */
export function difference(one: Colour, other: Colour): number {
  const chroma = Math.sqrt(one.chroma * other.chroma);
  const inChroma = one.chroma - other.chroma;
  const inHueSquared = Math.max(0, (one.a - other.a) ** 2 + (one.b - other.b) ** 2 - inChroma ** 2);
  const inLightness = LIGHTNESS_WEIGHT * (one.lightness - other.lightness);
  return Math.sqrt(
    inLightness ** 2 + (inChroma / (1 + 0.045 * chroma)) ** 2 + inHueSquared / (1 + 0.015 * chroma) ** 2,
  );
}

/** Up to this difference, two places were printed with the same ink. */
export const SAME_INK = 6;

export const isWhite = ({ lightness, chroma }: Colour): boolean => lightness > 94 && chroma < 6;
export const isGrey = ({ chroma }: Colour): boolean => chroma < 18;

export const hexOf = ({ rgb }: Colour): string =>
  `#${rgb.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
