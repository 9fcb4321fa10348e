import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Random } from './random.ts';

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextStyle {
  size: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'centre' | 'right';
}

const FONTS = ['arimo', 'fira-sans', 'roboto-condensed', 'source-sans-3', 'tinos'];
const THEMES = [
  { accent: '#00457c', tint: '#dce6f1' },
  { accent: '#2e6b30', tint: '#e2eed5' },
  { accent: '#9b1b30', tint: '#f6dcdc' },
  { accent: '#444444', tint: '#d9d9d9' },
  { accent: '#cfe3f3', tint: '#ececec' },
];
const MARGIN = 26;

export const columnsOf = (area: Area, count: number, gap = 0): Area[] =>
  Array.from({ length: count }, (_, index) => {
    const width = (area.width - gap * (count - 1)) / count;
    return { ...area, x: area.x + index * (width + gap), width };
  });

export const rowsOf = (area: Area, count: number, gap = 0): Area[] =>
  Array.from({ length: count }, (_, index) => {
    const height = (area.height - gap * (count - 1)) / count;
    return { ...area, y: area.y + index * (height + gap), height };
  });

export const cutTop = (area: Area, height: number): [Area, Area] => [
  { ...area, height },
  { ...area, y: area.y + height, height: area.height - height },
];

export const cutLeft = (area: Area, width: number): [Area, Area] => [
  { ...area, width },
  { ...area, x: area.x + width, width: area.width - width },
];

export const inset = ({ x, y, width, height }: Area, by: number): Area => ({
  x: x + by,
  y: y + by,
  width: width - 2 * by,
  height: height - 2 * by,
});

export function inkOn(colour: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  return 0.3 * red! + 0.59 * green! + 0.11 * blue! > 135 ? '#000000' : '#ffffff';
}

/** A PDF in one seeded font and theme. Lengths are in points. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  readonly accent: string;
  readonly tint: string;
  readonly rule: string;

  constructor(random: Random, options: PDFKit.PDFDocumentOptions = {}) {
    this.pdf = new PDFDocument({ autoFirstPage: false, info: { CreationDate: new Date(0) }, ...options });
    const font = random.pick(FONTS);
    const file = (weight: number) =>
      createRequire(import.meta.url).resolve(`@fontsource/${font}/files/${font}-latin-${weight}-normal.woff`);
    this.pdf.registerFont('regular', file(400)).registerFont('bold', file(700));
    ({ accent: this.accent, tint: this.tint } = random.pick(THEMES));
    this.rule = random.pick(['#000000', '#777777', '#b5b5b5']);
  }

  /** Starts a page and gives the area within its margins. */
  addPage(layout: 'portrait' | 'landscape', size: string | number[] = 'A4'): Area {
    const { width, height } = this.pdf.addPage({ size, layout, margin: 0 }).page;
    return inset({ x: 0, y: 0, width, height }, MARGIN);
  }

  fill({ x, y, width, height }: Area, colour: string) {
    this.pdf.rect(x, y, width, height).fill(colour);
  }

  frame({ x, y, width, height }: Area) {
    this.pdf.rect(x, y, width, height).lineWidth(0.4).stroke(this.rule);
  }

  widthOf(text: string, size: number, bold = false) {
    return this.pdf
      .font(bold ? 'bold' : 'regular')
      .fontSize(size)
      .widthOfString(text);
  }

  /** One line in the middle of the area's height, made smaller if it would not fit. */
  write(text: string, area: Area, { size, bold, colour = '#000000', align = 'left' }: TextStyle) {
    const padding = Math.min(2, area.width / 12);
    const room = area.width - 2 * padding;
    const fitting = Math.min(size, (size * room) / this.widthOf(text, size, bold));
    const spare = room - this.widthOf(text, fitting, bold);
    const x = area.x + padding + spare * { left: 0, centre: 0.5, right: 1 }[align];
    const baseline = area.y + area.height / 2 + 0.35 * fitting;
    this.pdf.fillColor(colour).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  /** Text that runs up the page. */
  writeUpwards(text: string, { x, y, width, height }: Area, style: TextStyle) {
    this.pdf
      .save()
      .translate(x, y + height)
      .rotate(-90);
    this.write(text, { x: 0, y: 0, width: height, height: width }, style);
    this.pdf.restore();
  }

  /** Bold text on a colour. */
  head(text: string, area: Area, size: number, colour = this.accent) {
    this.fill(area, colour);
    this.write(text, area, { size, bold: true, colour: inkOn(colour), align: 'centre' });
  }

  /** Wrapped text. Gives what is left of the area. */
  paragraph(text: string, area: Area, size: number): Area {
    this.pdf
      .font('regular')
      .fontSize(size)
      .fillColor('#000000')
      .text(text, area.x + 2, area.y, { width: area.width - 4 });
    return cutTop(area, this.pdf.y - area.y + size / 2)[1];
  }

  bytes(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
