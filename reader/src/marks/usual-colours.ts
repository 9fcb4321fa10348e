import type { NamedBin } from '@waste/core/bins/names';
import { isGrey, type Colour } from './colour.ts';

const RESIDUAL: NamedBin = { name: 'Restmüll', category: 'residual' };
const ORGANIC: NamedBin = { name: 'Bioabfall', category: 'organic' };

/** CIELAB hue angles, in degrees. */
const BINS_BY_HUE: { from: number; until: number; bin: NamedBin }[] = [
  { from: 84, until: 109, bin: { name: 'Gelbe Tonne', category: 'packaging' } },
  { from: 109, until: 165, bin: ORGANIC },
  { from: 220, until: 300, bin: { name: 'Papier', category: 'paper' } },
];
const BROWN = { from: 45, until: 84, lightest: 68 };

function usualBinOf(colour: Colour): NamedBin | undefined {
  if (isGrey(colour) && colour.chroma < 10) return RESIDUAL;
  const hue = ((Math.atan2(colour.b, colour.a) * 180) / Math.PI + 360) % 360;
  if (hue >= BROWN.from && hue < BROWN.until && colour.lightness < BROWN.lightest) return ORGANIC;
  return BINS_BY_HUE.find(({ from, until }) => hue >= from && hue < until)?.bin;
}

/** The bins that the colours of regular marks usually stand for, provided that they make up a household's set. */
export function usualBinsOf(colours: Colour[]): (NamedBin | undefined)[] {
  const bins = colours.map(usualBinOf);
  const known = bins.filter((bin) => bin !== undefined);
  if (new Set(known).size < Math.max(2, known.length)) return [];
  // Every household has residual waste, so one mark that is left over is that.
  const isLeftOver = bins.length === known.length + 1 && !known.includes(RESIDUAL);
  return bins.map((bin) => bin ?? (isLeftOver ? RESIDUAL : undefined));
}
