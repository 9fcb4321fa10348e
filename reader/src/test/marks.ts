import type { Plan, PlannedBin, Round } from './plan.ts';
import type { Random } from './random.ts';
import { type Area, columnsOf, cutLeft, inkOn, inset, rowsOf, type Sheet } from './sheet.ts';

export const MARK_STYLES = ['words', 'codes', 'tiles', 'colours', 'icons', 'crosses'] as const;
export type MarkStyle = (typeof MARK_STYLES)[number];

/** Outlines in a square from 0 to 10: a wheelie bin, a leaf, a sheet, a sack, a warning sign and an armchair. */
const ICONS: Record<string, string> = {
  residual: 'M1.5 1H8.5V2.2H1.5Z M2 2.7H8L7.2 10H2.8Z',
  organic: 'M1 9.5C0 3 4 1 9.5 0.5C10 6 7 10 1 9.5Z',
  paper: 'M1.5 0.5H6L8.5 3V9.5H1.5Z',
  packaging: 'M3.5 0.5H6.5L5.7 2.5C10 4 10 9.5 8 9.5H2C0 9.5 0 4 4.3 2.5Z',
  hazardous: 'M5 0.5L10 9.5H0Z',
  bulky: 'M2 1.5H8V5H10V9H0V5H2Z',
};

export type Marker = ReturnType<typeof markerFor>;

/** Draws the collections of a day in one style, and the legend that explains it. */
export function markerFor(sheet: Sheet, plan: Plan, style: MarkStyle, random: Random) {
  const isTinted = random.chance(0.6);
  const isRound = random.chance(0.35);
  const sameIcon = random.chance(0.4);
  const cross = random.pick(['x', 'X', '•']);
  const gap = random.pick(['', ' ']);

  function symbol(bin: PlannedBin, text: string, area: Area) {
    const side = Math.min(area.width, area.height);
    const lettering = { size: 0.72 * side, bold: true, colour: inkOn(bin.colour), align: 'centre' } as const;
    if (style === 'icons') {
      sheet.pdf
        .save()
        .translate(area.x + (area.width - side) / 2, area.y + (area.height - side) / 2)
        .scale(side / 10);
      sheet.pdf
        .path(ICONS[sameIcon ? 'residual' : bin.category]!)
        .fill(bin.colour)
        .restore();
    } else if (isRound && style === 'tiles') {
      sheet.pdf.roundedRect(area.x, area.y, area.width, area.height, side / 2).fill(bin.colour);
    } else sheet.fill(area, bin.colour);
    if (text) sheet.write(text, area, lettering);
  }

  function labels(rounds: Round[], area: Area, size: number, isStacked: boolean) {
    const texts = rounds.map(({ bin, area: tour }) =>
      style === 'words' ? `${bin.name} ${tour}`.trim() : bin.code + (tour && gap + tour),
    );
    if (!isTinted && !isStacked)
      return sheet.write(texts.join(style === 'words' ? ', ' : ' '), area, { size });
    (isStacked ? rowsOf : columnsOf)(area, rounds.length).forEach((part, index) => {
      const { colour } = rounds[index]!.bin;
      if (isTinted) sheet.fill(part, colour);
      const ink = isTinted ? inkOn(colour) : '#000000';
      sheet.write(texts[index]!, part, {
        size: Math.min(size, 0.8 * part.height),
        colour: ink,
        align: 'centre',
      });
    });
  }

  function draw(rounds: Round[], area: Area, size: number) {
    const isStacked = area.width < (style === 'words' ? 4 : 1) * area.height;
    if (style === 'crosses') {
      return columnsOf(area, plan.bins.length).forEach((column, index) => {
        sheet.frame(column);
        const round = rounds.find(({ bin }) => bin === plan.bins[index]);
        if (round) sheet.write(round.area || cross, column, { size, bold: true, align: 'centre' });
      });
    }
    if (rounds.length === 0) return;
    if (style === 'words' || style === 'codes') return labels(rounds, area, size, isStacked);
    const parts = (isStacked ? rowsOf : columnsOf)(area, rounds.length);
    rounds.forEach(({ bin, area: tour }, index) => {
      const part = parts[index]!;
      if (style === 'colours') return symbol(bin, tour, part);
      const text = style === 'tiles' ? tour || bin.code : '';
      const height = Math.min(part.height, 1.8 * size);
      const width = Math.min(part.width, height * Math.max(1, 0.5 * text.length));
      const place = isStacked
        ? { x: area.x + (area.width - width) / 2, y: area.y + index * height }
        : { x: area.x + index * Math.min(part.width, 1.6 * height), y: area.y + (area.height - height) / 2 };
      symbol(bin, text, inset({ ...place, width, height }, 0.8));
    });
  }

  function legend(area: Area) {
    if (style === 'crosses' || (style === 'words' && !isTinted)) return;
    const entries =
      area.width > area.height
        ? columnsOf(area, plan.bins.length)
        : rowsOf({ ...area, height: 20 * plan.bins.length }, plan.bins.length);
    plan.bins.forEach((bin, index) => {
      const entry = entries[index]!;
      if (style === 'codes' && !isTinted)
        return sheet.write(`${bin.code} = ${bin.name}`, entry, { size: 8.5 });
      const hasTours = plan.rounds.some((round) => round.bin === bin && round.area);
      const code = style === 'codes' || (style === 'tiles' && !hasTours) ? bin.code : '';
      const [swatch, name] = cutLeft(
        { ...entry, y: entry.y + entry.height / 2 - 6, height: 12 },
        Math.max(12, 7 * code.length),
      );
      symbol(bin, code, swatch);
      sheet.write(bin.name, cutLeft(name, 2)[1], { size: 8.5 });
    });
  }

  return { style, draw, legend };
}
