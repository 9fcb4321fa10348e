import { readAreas, type Point } from './sources.ts';

const WIDTH = 600;
const HEIGHT = 800;
/** Points closer than this many pixels to the last one are dropped. */
const DETAIL = 2;
const RENUMBERED: Record<string, string> = { '03152': '03159', '03156': '03159', '16056': '16063' };

export interface Shade {
  label: string;
  colour: string;
}

const project = ([longitude, latitude]: Point): Point => [
  Math.round((longitude - 5.7) * 62),
  Math.round((55.15 - latitude) * 99),
];

function outline(ring: Point[]): string {
  const kept: Point[] = [];
  for (const [x, y] of ring.map(project)) {
    const [lastX, lastY] = kept.at(-1) ?? [Infinity, Infinity];
    if (Math.hypot(x - lastX, y - lastY) >= DETAIL) kept.push([x, y]);
  }
  const steps = kept.slice(1).map(([x, y], at) => `${x - (kept[at]?.[0] ?? 0)} ${y - (kept[at]?.[1] ?? 0)}`);
  return kept.length < 4 ? '' : `M${kept[0]?.join(' ')}l${steps.join(' ').replaceAll(' -', '-')}z`;
}

/** Germany's districts as an SVG picture, with a legend below. */
export function districtMap(shadeOf: (district: string) => Shade, legend: Shade[]): string {
  // Cities that lie inside a district are drawn over it.
  const isCity = (kind: string): number => Number(/stadt/i.test(kind));
  const districts = readAreas('kreise')
    .sort((a, b) => isCity(a.kind) - isCity(b.kind) || a.key.localeCompare(b.key))
    .map(({ key, name, rings }) => {
      const { colour, label } = shadeOf(RENUMBERED[key] ?? key);
      return `<path fill="${colour}" d="${rings.map(outline).join('')}"><title>${name}: ${label}</title></path>`;
    });
  const keys = legend.map(({ colour, label }, at) => {
    const [x, y] = [20 + (at % 2) * 290, HEIGHT + Math.floor(at / 2) * 24];
    return `<rect x="${x}" y="${y}" width="16" height="16" fill="${colour}"/><text x="${x + 24}" y="${y + 13}">${label}</text>`;
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT + 100}" font-family="sans-serif" font-size="14">`,
    '<rect width="100%" height="100%" fill="#fff"/>',
    '<g stroke="#fff" stroke-width="0.6" stroke-linejoin="round">',
    ...districts,
    '</g>',
    ...keys,
    `<text x="20" y="${HEIGHT + 90}" font-size="11" fill="#555">Borders: © GeoBasis-DE / BKG 2017, simplified</text>`,
    '</svg>\n',
  ].join('\n');
}
