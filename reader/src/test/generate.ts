import { byDate } from '@waste/core/days/day';
import { dateLists } from './layouts/date-lists.ts';
import { districtTable } from './layouts/district-table.ts';
import { monthBlocks } from './layouts/month-blocks.ts';
import { monthColumns } from './layouts/month-columns.ts';
import { monthRows } from './layouts/month-rows.ts';
import { printedRules } from './layouts/printed-rules.ts';
import { MARK_STYLES, markerFor, type MarkStyle } from './marks.ts';
import { type Plan, planFrom } from './plan.ts';
import { type Random, randomFrom } from './random.ts';
import { Sheet } from './sheet.ts';

const LAYOUTS = {
  'month-columns': { draw: monthColumns, marks: MARK_STYLES, areas: [0, 0, 2, 3] },
  'month-rows': { draw: monthRows, marks: ['codes', 'tiles', 'colours', 'icons'], areas: [0, 0, 0, 2] },
  'month-blocks': {
    draw: monthBlocks,
    marks: ['words', 'codes', 'tiles', 'colours', 'icons'],
    areas: [0, 0, 0, 2],
  },
  'date-lists': { draw: dateLists, marks: ['words'], areas: [0, 0, 2] },
  'district-table': { draw: districtTable, marks: ['words'], areas: [0, 3, 4, 6] },
  'printed-rules': { draw: printedRules, marks: ['words'], areas: [0, 0, 2] },
} as const;

export type Layout = keyof typeof LAYOUTS;
export const LAYOUT_NAMES = Object.keys(LAYOUTS) as Layout[];

interface Wishes {
  layout?: Layout;
  marks?: MarkStyle;
  /** How many districts or tours. 0 is a calendar for everyone. */
  areas?: number;
}

/** A made-up calendar as a PDF, with the right answer for one resident. The seed decides what is not wished for. */
export async function generateCalendar(seed: number, wishes: Wishes = {}) {
  const random = randomFrom(seed);
  const layout = wishes.layout ?? LAYOUT_NAMES[seed % LAYOUT_NAMES.length]!;
  const marks = wishes.marks ?? random.pick(LAYOUTS[layout].marks);
  const areas = wishes.areas ?? (marks === 'icons' ? 0 : random.pick(LAYOUTS[layout].areas));
  const toursPerBin = areas > 0 && layout.startsWith('month') && random.chance(0.4);
  const plan = planFrom(random, areas, toursPerBin);
  const sheet = new Sheet(random);
  LAYOUTS[layout].draw({ sheet, plan, random, marker: markerFor(sheet, plan, marks, random) });
  return {
    description: `${layout}, ${marks}, ${areas} ${toursPerBin ? 'tours per bin' : 'districts'}`,
    pdf: await sheet.bytes(),
    today: `${plan.year}-01-01`,
    ...residentOf(plan, random),
  };
}

/** The districts as a resident would type them, and that resident's collections. */
function residentOf({ bins, areas, areaWord, toursPerBin, rounds }: Plan, random: Random) {
  const district = random.pick(areas);
  const areaOf = new Map(bins.map((bin) => [bin, toursPerBin ? random.pick(areas) : district]));
  const own = rounds.filter(({ bin, area }) => !area || area === areaOf.get(bin));
  const districts = own
    .filter(({ area }) => area)
    .map(({ bin, area }) => `${toursPerBin ? bin.name : areaWord} ${area}`);
  const events = own.flatMap(({ bin, dates }) =>
    dates.map(({ date }) => ({ date, bin: bin.name, category: bin.category })),
  );
  return { districts: [...new Set(districts)], events: events.sort(byDate) };
}
