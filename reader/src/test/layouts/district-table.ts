import { dayOfMonth } from '@waste/core/days/day';
import { ALL_MONTHS, type Job, monthName, pageStarter, twoDigits } from '../furniture.ts';
import type { Round } from '../plan.ts';
import { type Area, columnsOf, cutLeft, cutTop, rowsOf } from '../sheet.ts';

/** Tables with the days of a month in each cell: of districts for each bin, or of bins if there are no districts. */
export function districtTable(job: Job) {
  const { sheet, plan, random } = job;
  const monthsAcross = random.chance(0.6);
  const startPage = pageStarter(job, monthsAcross ? 'landscape' : 'portrait', false);
  const [padded, isShort, isStriped] = [0.6, 0.4, 0.5].map(random.chance);
  const [dot, separator] = random.pick([
    ['.', '/'],
    ['.', ' '],
    ['.', ', '],
    ['', ', '],
    ['.', ' / '],
  ]);

  const daysIn = ({ dates }: Round, month: number) =>
    dates
      .filter(({ date }) => Number(date.slice(5, 7)) === month)
      .map(({ date }) => (padded ? twoDigits(dayOfMonth(date)) : `${dayOfMonth(date)}`) + dot)
      .join(separator);

  function drawTable(rounds: Round[], nameOf: (round: Round) => string, area: Area) {
    const byRound = [
      ['', ...ALL_MONTHS.map((month) => (isShort ? monthName(month).slice(0, 3) : monthName(month)))],
      ...rounds.map((round) => [nameOf(round), ...ALL_MONTHS.map((month) => daysIn(round, month))]),
    ];
    const texts = monthsAcross ? byRound : byRound[0]!.map((_, month) => byRound.map((line) => line[month]!));
    const [table, rest] = cutTop(area, 16 * texts.length);
    rowsOf(table, texts.length).forEach((row, y) => {
      if (isStriped && y % 2 === 0) sheet.fill(row, sheet.tint);
      const [first, others] = cutLeft(row, 78);
      [first, ...columnsOf(others, texts[y]!.length - 1)].forEach((cell, x) => {
        if (y === 0) sheet.head(texts[y]![x]!, cell, 8.5);
        else sheet.write(texts[y]![x]!, cell, { size: 8, bold: x === 0, align: x === 0 ? 'left' : 'centre' });
        if (!isStriped) sheet.frame(cell);
      });
    });
    return rest;
  }

  let room = startPage();
  const tables =
    plan.areas.length > 0
      ? [...Map.groupBy(plan.rounds, ({ bin, area }) => (area ? bin.name : ''))]
      : [['', plan.rounds] as const];
  for (const [title, rounds] of tables) {
    if (room.height < 26 + 16 * (monthsAcross ? rounds.length + 1 : 13)) room = startPage();
    const [head, below] = cutTop(room, 26);
    sheet.write(title || (plan.areas.length > 0 ? 'Weitere Termine für alle' : ''), head, {
      size: 12,
      bold: true,
    });
    room = drawTable(rounds, ({ bin, area }) => (area ? `${plan.areaWord} ${area}` : bin.name), below);
  }
}
