import type { Category } from '@waste/core/bins/category';
import { addDays, byDate, type Day, daysBetween, weekdayOf, yearOf } from '@waste/core/days/day';
import { holidayOn } from '@waste/core/holidays/holidays';
import type { Random } from './random.ts';

export interface PlannedBin {
  category: Category;
  name: string;
  code: string;
  colour: string;
}

/** One lorry's round: a bin, in one district or tour or everywhere. */
export interface Round {
  bin: PlannedBin;
  /** "2" or "B", or '' for everyone. */
  area: string;
  weekday: number;
  everyWeeks: number;
  dates: { date: Day; movedFrom?: Day }[];
}

/** What a calendar says, before it has a layout. */
export interface Plan {
  town: string;
  year: number;
  bins: PlannedBin[];
  /** Whether each bin has tours of its own, or a district holds for all bins. */
  toursPerBin: boolean;
  areaWord: string;
  areas: string[];
  rounds: Round[];
}

const KINDS = [
  {
    category: 'residual',
    names: ['Restmüll', 'Restabfall', 'Restmülltonne', 'Hausmüll', 'Graue Tonne'],
    codes: ['R', 'RM', 'Rest'],
    colours: ['#3c3c3b', '#7b7b7a', '#575756', '#e8762c'],
    weeks: [2, 2, 4],
  },
  {
    category: 'organic',
    names: ['Biotonne', 'Bioabfall', 'Biomüll', 'Braune Tonne'],
    codes: ['B', 'BT', 'Bio'],
    colours: ['#8b5a2b', '#4f9d2f', '#c08a4d', '#95c11f'],
    weeks: [1, 2, 2],
  },
  {
    category: 'paper',
    names: ['Papier', 'Altpapier', 'Papiertonne', 'Blaue Tonne'],
    codes: ['P', 'PT', 'PPK'],
    colours: ['#1d71b8', '#36a9e1', '#8ec5ec', '#00786b'],
    weeks: [2, 4, 4],
  },
  {
    category: 'packaging',
    names: ['Gelber Sack', 'Gelbe Tonne', 'Wertstofftonne', 'Leichtverpackungen'],
    codes: ['G', 'GS', 'LVP'],
    colours: ['#ffde00', '#fbc02d', '#fff265'],
    weeks: [2, 2, 4],
  },
  {
    category: 'hazardous',
    names: ['Schadstoffmobil', 'Problemabfall', 'Schadstoffsammlung'],
    codes: ['S', 'SM', 'SAM'],
    colours: ['#e30613', '#d6007f'],
    weeks: [17, 26],
  },
  {
    category: 'bulky',
    names: ['Sperrmüll', 'Sperrabfall'],
    codes: ['Sp', 'SP', 'Sperr'],
    colours: ['#7b3f98', '#b58fd0'],
    weeks: [9, 13],
  },
] as const;

const TOWNS = ['Gemeinde Musterbach', 'Stadt Beispielfeld', 'Markt Probenau', 'Landkreis Musterland'];

export function planFrom(random: Random, areaCount: number, toursPerBin: boolean): Plan {
  const year = random.whole(2026, 2031);
  const lettered = !toursPerBin && random.chance(0.3);
  const areas = Array.from({ length: areaCount }, (_, index) =>
    lettered ? 'ABCDEFGH'[index]! : `${index + 1}`,
  );
  const codeLength = random.whole(0, 2);
  const kinds = KINDS.filter((_, index) => random.chance([1, 0.9, 1, 1, 0.5, 0.25][index]!));
  const rounds = kinds.flatMap(({ category, names, codes, colours, weeks }) => {
    const bin = {
      category,
      name: random.pick(names),
      code: codes[codeLength]!,
      colour: random.pick(colours),
    };
    const everyWeeks = random.pick(weeks);
    const [firstWeekday, firstWeek] = [random.whole(0, 4), random.whole(0, everyWeeks - 1)];
    return (areaCount > 0 && everyWeeks <= 4 ? areas : ['']).map((area, index) => {
      const weekday = (firstWeekday + index) % 5;
      const week = (firstWeek + Math.floor(index / 5)) % everyWeeks;
      return { bin, area, weekday, everyWeeks, dates: datesOf(year, weekday, week, everyWeeks) };
    });
  });
  const areaWord = toursPerBin ? 'Tour' : random.pick(['Bezirk', 'Tour', 'Abfuhrbezirk', 'Revier']);
  const bins = [...new Set(rounds.map(({ bin }) => bin))];
  return { town: random.pick(TOWNS), year, bins, toursPerBin, areaWord, areas, rounds };
}

export const holidayName = (day: Day) => holidayOn(day, null)?.localName;

/** After a holiday the rest of the week is collected a day later, as most authorities do it. */
function datesOf(year: number, weekday: number, firstWeek: number, everyWeeks: number) {
  const newYear = `${year}-01-01`;
  const dates: Round['dates'] = [];
  const first = addDays(newYear, ((weekday - weekdayOf(newYear) + 7) % 7) + 7 * firstWeek);
  for (let usual = first; yearOf(usual) === year; usual = addDays(usual, 7 * everyWeeks)) {
    const week = Array.from({ length: weekday + 1 }, (_, back) => addDays(usual, -back));
    let date = week.some(holidayName) ? addDays(usual, 1) : usual;
    while (holidayName(date) || weekdayOf(date) === 6) date = addDays(date, 1);
    if (yearOf(date) === year) dates.push(date === usual ? { date } : { date, movedFrom: usual });
  }
  return dates.sort(byDate);
}

export const roundsOn = ({ rounds }: Plan, day: Day) =>
  rounds.filter(({ dates }) => dates.some(({ date }) => date === day));

export function weekNumber(day: Day) {
  const thursday = addDays(day, 3 - weekdayOf(day));
  return Math.floor(daysBetween(`${yearOf(thursday)}-01-01`, thursday) / 7) + 1;
}
