import { ALL_MONTHS, daysOf, isDayOff, type Job, monthName, pageStarter, weekdayName } from '../furniture.ts';
import { roundsOn } from '../plan.ts';
import { columnsOf, cutLeft, cutTop, rowsOf } from '../sheet.ts';

/** A year planner: a row for each month, with the day numbers above or in each cell. */
export function monthRows(job: Job) {
  const { sheet, plan, marker, random } = job;
  const numbersAbove = random.chance(0.6);
  const isShort = random.chance(0.4);
  const [top, body] = cutTop(pageStarter(job, 'landscape', true)(), numbersAbove ? 15 : 0);
  if (numbersAbove)
    columnsOf(cutLeft(top, 52)[1], 31).forEach((cell, index) => sheet.head(`${index + 1}`, cell, 8));
  rowsOf(body, 12).forEach((row, index) => {
    const month = ALL_MONTHS[index]!;
    const [head, days] = cutLeft(row, 52);
    sheet.head(isShort ? monthName(month).slice(0, 3) : monthName(month), head, 9);
    const cells = columnsOf(days, 31);
    daysOf(plan.year, month).forEach((day, column) => {
      const cell = cells[column]!;
      if (isDayOff(day)) sheet.fill(cell, sheet.tint);
      const [label, room] = cutTop(cell, 10);
      const weekday = weekdayName(day).slice(0, 2);
      sheet.write(numbersAbove ? weekday : `${column + 1} ${weekday}`, label, { size: 6.5, align: 'centre' });
      marker.draw(roundsOn(plan, day), room, 7);
      sheet.frame(cell);
    });
  });
}
