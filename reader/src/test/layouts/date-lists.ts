import { type Day, dayOfMonth } from '@waste/core/days/day';
import { dayAndMonth, type Job, monthName, pageStarter, weekdayName } from '../furniture.ts';
import type { Round } from '../plan.ts';
import { type Area, columnsOf, cutLeft, cutTop, rowsOf } from '../sheet.ts';

const DATE_FORMATS = [
  (day: Day) => dayAndMonth(day),
  (day: Day) => dayAndMonth(day) + day.slice(0, 4),
  (day: Day) => dayAndMonth(day) + day.slice(2, 4),
  (day: Day) => `${weekdayName(day).slice(0, 2)} ${dayAndMonth(day)}`,
  (day: Day) => `${weekdayName(day).slice(0, 2)}., ${dayAndMonth(day)}${day.slice(0, 4)}`,
  (day: Day) => `${dayOfMonth(day)}. ${monthName(Number(day.slice(5, 7)))}`,
];

/** Dates written out: in a column or a paragraph for each bin, or as one list in order. A district has its own page. */
export function dateLists(job: Job) {
  const { sheet, plan, random } = job;
  const startPage = pageStarter(job, 'portrait', false);
  const format = random.pick(DATE_FORMATS);
  const star = random.pick(['', '*']);
  const isColoured = random.chance(0.6);
  const printed = ({ date, movedFrom }: Round['dates'][number]) => format(date) + (movedFrom ? star : '');

  function inColumns(rounds: Round[], area: Area) {
    columnsOf(area, rounds.length, 6).forEach((column, index) => {
      const { bin, dates } = rounds[index]!;
      const [head, body] = cutTop(column, 20);
      sheet.head(bin.name, head, 10, isColoured ? bin.colour : sheet.accent);
      const rows = rowsOf(body, Math.max(36, ...rounds.map((round) => round.dates.length)));
      dates.forEach((date, row) => sheet.write(printed(date), rows[row]!, { size: 9, align: 'centre' }));
    });
  }

  function inParagraphs(rounds: Round[], area: Area) {
    const separator = format('2026-01-01').includes(',') ? '; ' : ', ';
    for (const { bin, dates, everyWeeks } of rounds) {
      const [head, body] = cutTop(area, 24);
      const rhythm = { 1: ' (wöchentlich)', 2: ' (14-täglich)', 4: ' (4-wöchentlich)' }[everyWeeks] ?? '';
      sheet.write(`${bin.name}${rhythm}:`, head, { size: 12, bold: true });
      area = sheet.paragraph(dates.map(printed).join(separator), body, 10);
    }
  }

  function inOrder(rounds: Round[], area: Area) {
    const entries = rounds.flatMap(({ bin, dates }) => dates.map((date) => ({ ...date, bin })));
    const days = [...Map.groupBy(entries, ({ date }) => date)].sort(([a], [b]) => a.localeCompare(b));
    const rows = columnsOf(area, 3, 10).flatMap((column) =>
      rowsOf(column, Math.max(40, Math.ceil(days.length / 3))),
    );
    days.forEach(([, onDay], index) => {
      if (isColoured && index % 2) sheet.fill(rows[index]!, sheet.tint);
      const [date, bins] = cutLeft(rows[index]!, 66);
      sheet.write(printed(onDay[0]!), date, { size: 8 });
      sheet.write(onDay.map(({ bin }) => bin.name).join(', '), bins, { size: 8 });
    });
  }

  const draw = random.pick([inColumns, inParagraphs, inOrder]);
  for (const area of plan.areas.length > 0 ? plan.areas : ['']) {
    const page = startPage(area && `${plan.areaWord} ${area}`);
    const [body, foot] = cutTop(page, page.height - 12);
    draw(
      plan.rounds.filter((round) => !round.area || round.area === area),
      body,
    );
    if (star) sheet.write('* Verschiebung wegen eines Feiertags', foot, { size: 7.5 });
  }
}
