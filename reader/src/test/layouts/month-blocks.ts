import { dayOfMonth, weekdayOf } from '@waste/core/days/day';
import { WEEKDAYS } from '@waste/core/days/format';
import { daysOf, isDayOff, type Job, monthName, pageStarter } from '../furniture.ts';
import { roundsOn, weekNumber } from '../plan.ts';
import { type Area, columnsOf, cutLeft, cutTop, inkOn, rowsOf } from '../sheet.ts';

/** Each month as a block of weeks, like a wall calendar. */
export function monthBlocks(job: Job) {
  const { sheet, plan, marker, random } = job;
  const [across, down] =
    marker.style === 'words'
      ? [1, 2]
      : random.pick([
          [3, 4],
          [4, 3],
          [2, 3],
        ]);
  const perPage = across! * down!;
  const startPage = pageStarter(job, across! > down! ? 'landscape' : 'portrait', true);
  const [withWeeks, withYear, isRuled] = [0.5, 0.4, 0.7].map(random.chance);
  const size = perPage === 12 ? 7 : 9;
  const behindNumber = marker.style === 'colours' && plan.areas.length === 0;

  function drawMonth(month: number, block: Area) {
    const [head, below] = cutTop(block, 2 * size);
    sheet.head(withYear ? `${monthName(month)} ${plan.year}` : monthName(month), head, size + 2);
    const [weekColumn, days] = cutLeft(below, withWeeks ? 2.2 * size : 0);
    const [names, body] = cutTop(days, 1.6 * size);
    columnsOf(names, 7).forEach((cell, index) =>
      sheet.write(WEEKDAYS.de[index]!.slice(0, 2), cell, { size, bold: true, align: 'centre' }),
    );
    const weekStyle = { size: 0.85 * size, colour: '#777777', align: 'centre' } as const;
    if (withWeeks) sheet.write('KW', { ...weekColumn, height: names.height }, weekStyle);
    const dates = daysOf(plan.year, month);
    dates.forEach((day, index) => {
      const week = rowsOf(body, 6)[Math.floor((index + weekdayOf(dates[0]!)) / 7)]!;
      const cell = columnsOf(week, 7)[weekdayOf(day)]!;
      if (withWeeks && (index === 0 || weekdayOf(day) === 0))
        sheet.write(`${weekNumber(day)}`, { ...week, x: weekColumn.x, width: weekColumn.width }, weekStyle);
      if (isDayOff(day)) sheet.fill(cell, sheet.tint);
      const rounds = roundsOn(plan, day);
      const [label, room] = behindNumber ? [cell, cell] : cutTop(cell, 1.3 * size);
      marker.draw(rounds, room, size);
      const colour = behindNumber && rounds[0] ? inkOn(rounds[0].bin.colour) : '#000000';
      sheet.write(`${dayOfMonth(day)}`, label, {
        size,
        colour,
        align: behindNumber || !isRuled ? 'centre' : 'left',
      });
      if (isRuled) sheet.frame(cell);
    });
  }

  for (let first = 1; first <= 12; first += perPage) {
    const blocks = rowsOf(startPage(), down!, 8).flatMap((row) => columnsOf(row, across!, 12));
    blocks.forEach((block, index) => drawMonth(first + index, block));
  }
}
