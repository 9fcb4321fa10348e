import { type Day, addDays, firstDayOf, lastDayOf, daysBetween, weekdayOf } from '@waste/core/days/day';
import { MONTHS, WEEKDAYS } from '@waste/core/days/format';
import type { Marker } from './marks.ts';
import { holidayName, type Plan } from './plan.ts';
import type { Random } from './random.ts';
import { type Area, cutLeft, cutTop, inset, type Sheet } from './sheet.ts';

/** What each layout draws with. */
export interface Job {
  sheet: Sheet;
  plan: Plan;
  marker: Marker;
  random: Random;
}

export const ALL_MONTHS = MONTHS.de.map((_, index) => index + 1);
export const twoDigits = (number: number) => String(number).padStart(2, '0');
export const monthName = (month: number) => MONTHS.de[month - 1]!;
export const weekdayName = (day: Day) => WEEKDAYS.de[weekdayOf(day)]!;
export const dayAndMonth = (day: Day) => `${day.slice(8)}.${day.slice(5, 7)}.`;
export const isDayOff = (day: Day) => weekdayOf(day) === 6 || holidayName(day) !== undefined;

export function daysOf(year: number, month: number) {
  const [first, last] = [firstDayOf, lastDayOf].map((dayOf) => dayOf(`${year}-${twoDigits(month)}`));
  return Array.from({ length: daysBetween(first!, last!) + 1 }, (_, index) => addDays(first!, index));
}

/** Small print with days, dates and bins in it, none of which is a collection. */
const notes = ({ year }: Plan) => [
  'Bitte stellen Sie die Behälter am Abfuhrtag bis 6.00 Uhr am Straßenrand bereit.',
  'Öffnungszeiten Wertstoffhof: Di und Do 14.00 - 18.00 Uhr, Sa 9.00 - 12.00 Uhr',
  `Die Abfallgebühren sind am 15.02., 15.05., 15.08. und 15.11.${year} fällig.`,
  `Der Wertstoffhof bleibt am 24.12. und 31.12.${year} geschlossen.`,
  'Abfallberatung: Tel. 01234 56-789, montags bis freitags von 8 bis 12 Uhr',
  `Stand: 14.11.${year - 1}. Änderungen vorbehalten.`,
  `Beispiel: Wer die Biotonne bis zum 10.03.${year} abmeldet, zahlt ab April keine Gebühr mehr.`,
  'Säcke für Restmüll erhalten Sie jeden Mittwoch im Rathaus, Zimmer 12.',
];

/** Starts pages that look alike, each with title, small print and perhaps a legend. Gives the area that is left. */
export function pageStarter(
  { sheet, plan, marker, random }: Job,
  layout: 'portrait' | 'landscape',
  withLegend: boolean,
) {
  const title = `${random.pick(['Abfallkalender', 'Abfuhrkalender', 'Abfuhrtermine', 'Müllabfuhrplan'])} ${plan.year}`;
  const isBanner = random.chance(0.5);
  const smallPrint = random.shuffled(notes(plan)).slice(0, random.whole(1, 3));
  const legendPlace = random.pick(
    layout === 'landscape' ? ['below', 'below', 'above', 'beside'] : ['below', 'above'],
  );
  if (withLegend && plan.areas.length > 0) {
    smallPrint.unshift(
      `Die Angaben ${plan.areas.join(', ')} im Kalender nennen ${plan.toursPerBin ? 'die Tour der jeweiligen Tonne' : `${plan.areaWord} ${plan.areas[0]} bis ${plan.areaWord} ${plan.areas.at(-1)}`}.`,
    );
  }

  return (subtitle = ''): Area => {
    const [top, rest] = cutTop(sheet.addPage(layout), 30);
    const heading = `${title}   ${plan.town}   ${subtitle}`.trim();
    if (isBanner) sheet.head(heading, top, 17);
    else sheet.write(heading, top, { size: 19, bold: true });
    const [body, foot] = cutTop(cutTop(rest, 8)[1], rest.height - 14 - 11 * smallPrint.length);
    smallPrint.forEach((note, index) =>
      sheet.write(note, { ...foot, y: foot.y + 6 + 11 * index, height: 11 }, { size: 7.5 }),
    );
    if (!withLegend) return body;
    const [first, second] =
      legendPlace === 'beside'
        ? cutLeft(body, body.width - 115)
        : cutTop(body, legendPlace === 'above' ? 26 : body.height - 26);
    marker.legend(inset(legendPlace === 'above' ? first : second, 5));
    return legendPlace === 'above' ? second : first;
  };
}
