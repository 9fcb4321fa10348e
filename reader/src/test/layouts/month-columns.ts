import { type Day, dayOfMonth, weekdayOf } from '@waste/core/days/day';
import {
  ALL_MONTHS,
  daysOf,
  isDayOff,
  type Job,
  monthName,
  pageStarter,
  twoDigits,
  weekdayName,
} from '../furniture.ts';
import { holidayName, roundsOn, weekNumber } from '../plan.ts';
import { type Area, columnsOf, cutLeft, cutTop, rowsOf } from '../sheet.ts';

/** The commonest calendar: a column for each month and a row for each day. */
export function monthColumns(job: Job) {
  const { sheet, plan, marker, random } = job;
  const needsRoom = marker.style === 'words' || marker.style === 'crosses' || plan.areas.length > 0;
  const perPage = random.pick(needsRoom ? [6, 6, 4] : [6, 6, 12]);
  const startPage = pageStarter(job, perPage === 4 ? 'portrait' : 'landscape', true);
  const [weekdayFirst, padded, upperCase, withWeeks] = [0.25, 0.4, 0.25, 0.5].map(random.chance);
  const gap = random.pick([0, 0, 4]);
  const size = perPage === 12 ? 6.5 : random.between(7, 8.5);
  const cased = (text: string) => (upperCase ? text.toUpperCase() : text);

  function drawDay(day: Day, row: Area) {
    if (isDayOff(day)) sheet.fill(row, sheet.tint);
    const [label, rest] = cutLeft(row, 3.6 * size);
    const parts = [
      padded ? twoDigits(dayOfMonth(day)) : `${dayOfMonth(day)}`,
      cased(weekdayName(day).slice(0, 2)),
    ];
    if (weekdayFirst) parts.reverse();
    columnsOf(label, 2).forEach((part, index) => {
      const align = /\d/.test(parts[index]!) ? 'right' : 'left';
      sheet.write(parts[index]!, part, { size, bold: isDayOff(day), align });
    });
    const [cell, corner] = cutLeft(rest, rest.width - (withWeeks ? 1.3 * size : 0));
    const holiday = holidayName(day);
    if (holiday) sheet.write(holiday, cell, { size: 0.8 * size });
    else marker.draw(roundsOn(plan, day), cell, size);
    if (withWeeks && weekdayOf(day) === 0)
      sheet.write(`${weekNumber(day)}`, corner, { size: 0.7 * size, colour: '#666666', align: 'right' });
    sheet.frame(row);
  }

  function drawBinHeads(area: Area) {
    const heads = columnsOf(
      { ...area, x: area.x + 3.6 * size, width: area.width - (withWeeks ? 4.9 : 3.6) * size },
      plan.bins.length,
    );
    plan.bins.forEach((bin, index) => {
      sheet.frame(heads[index]!);
      sheet.writeUpwards(bin.name, heads[index]!, { size: 7 });
    });
  }

  for (let first = 0; first < 12; first += perPage) {
    columnsOf(startPage(), perPage, gap).forEach((column, index) => {
      const month = ALL_MONTHS[first + index]!;
      const [head, below] = cutTop(column, 17);
      sheet.head(cased(monthName(month)), head, 10);
      const [binHeads, body] = cutTop(below, marker.style === 'crosses' ? 62 : 0);
      if (marker.style === 'crosses') drawBinHeads(binHeads);
      const rows = rowsOf(body, 31);
      daysOf(plan.year, month).forEach((day, row) => drawDay(day, rows[row]!));
    });
  }
}
