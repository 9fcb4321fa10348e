import {
  addDays,
  dayFromParts,
  dayOfMonth,
  daysBetween,
  monthOf,
  weekdayOf,
  type Day,
} from '@waste/core/days/day';
import { weekNumberOf } from '../grids/week-numbers.ts';
import { range } from '../statistics.ts';
import { monthNamed, plain, weekdayNamed } from '../text/calendar-words.ts';
import { datesIn, type WrittenDate } from './written-dates.ts';

const WEEKDAY =
  /\b(?:(?:mon|diens|donners|frei|sams)tag|mittwoch|sonnabend)s?\b|\b(?:mo|di|mi|do|fr|sa)\b(?=\W*(?:un)?g)/g;
const EXCEPTIONS =
  /\b(?:ausf[aä]lle?|au(?:ß|ss|B)er|ausgenommen|ausnahmen?|nicht am|entf[aä]llt|keine (?:abfuhr|leerung|sammlung))/i;
const REPLACEMENT =
  /(?:ersatz\w*|daf[uü]r|stattdessen|verlegt auf|verschoben auf|nachgeholt|vorgezogen auf|→|->)[^;]{0,22}$/i;
const ORDINALS = ['erste', 'zweite', 'dritte', 'vierte'];
const NUMBERS: Record<string, number> = { zwei: 2, drei: 3, vier: 4, sechs: 6, acht: 8 };

export const namesWeekday = (text: string): boolean => plain(text).search(WEEKDAY) >= 0;

const dayOf = ({ year, month, day }: WrittenDate, usualYear: number): Day | null =>
  dayFromParts(year ?? usualYear, month, day);

/** The days of a year that a rule such as "dienstags in geraden Wochen" names, or none if it leaves them open. */
export function daysOfRule(printed: string, label: string, year: number): Day[] {
  const exceptionsAt = printed.search(EXCEPTIONS);
  const rule = exceptionsAt < 0 ? printed : printed.slice(0, exceptionsAt);
  const text = plain(rule);
  if (/tags? ?(?:bis|-|–) ?\w+tag/.test(text)) return [];
  const weekdays = (text.match(WEEKDAY) ?? []).map(weekdayNamed);
  const start = datesIn(rule).map((date) => dayOf(date, year))[0] ?? null;
  const isDue = frequencyOf(text, start) ?? frequencyOf(plain(label), start);
  if (!isDue) return [];
  const isInSeason = seasonOf(rule, year);
  const days = range(0, 365)
    .map((later) => addDays(`${year}-01-01`, later))
    .filter(
      (day) =>
        day.startsWith(String(year)) && weekdays.includes(weekdayOf(day)) && isInSeason(day) && isDue(day),
    );
  return exceptionsAt < 0 ? days : withExceptions(days, printed.slice(exceptionsAt), year);
}

function frequencyOf(text: string, start: Day | null): ((day: Day) => boolean) | null {
  const parity = /\b(un)?gerade/.exec(text);
  if (parity && /woche|kw/.test(text)) return (day) => weekNumberOf(day) % 2 === (parity[1] ? 1 : 0);
  if (/\bmonat/.test(text)) {
    const places = [...text.matchAll(/\b([1-4])\.(?!\d)|(erste|zweite|dritte|vierte)/g)].map(
      ([, digit, word]) => (word ? ORDINALS.indexOf(word) + 1 : Number(digit)),
    );
    return (day) =>
      places.includes(Math.ceil(dayOfMonth(day) / 7)) ||
      (/letzte/.test(text) && monthOf(addDays(day, 7)) !== monthOf(day));
  }
  const count =
    /(\d|zwei|drei|vier|sechs|acht)(?:ten)?[ .-]*(?:woch|(?<=jede[nr]? \w+[ .]+)\w+(?:tag|woch))/.exec(
      text,
    )?.[1];
  const weeks = /(?:14|vierzehn)[ -]*tag/.test(text) ? 2 : count && (NUMBERS[count] ?? Number(count));
  if (weeks) return (day) => start !== null && daysBetween(start, day) % (7 * weeks) === 0;
  return /\bjede|wochentlich|\bimmer|jeweils|tags\b|wochs\b/.test(text) ? () => true : null;
}

/** "von April bis Oktober", "ab 11.01." or "vom 1.3. bis 30.11." */
function seasonOf(rule: string, year: number): (day: Day) => boolean {
  const [from, until] = datesIn(rule).map((date) => dayOf(date, year));
  if (from && until)
    return (day) => (from < until ? day >= from && day <= until : day >= from || day <= until);
  if (from) return (day) => day >= from;
  const months = /(\p{L}+)\.? ?(?:bis(?: Ende)?|[-–]) ?(\p{L}+)/u.exec(rule)?.slice(1).map(monthNamed);
  const [first, last] = months ?? [];
  return (day) => !first || !last || (Number(day.slice(5, 7)) - first + 12) % 12 <= (last - first + 12) % 12;
}

function withExceptions(days: Day[], text: string, year: number): Day[] {
  const kept = new Set(days);
  let previousEnd = 0;
  for (const date of datesIn(text, true)) {
    const day = dayOf(date, year);
    const isReplacement =
      REPLACEMENT.test(text.slice(previousEnd, date.start)) ||
      /^\W*(?:an)?statt\b/.test(text.slice(date.end));
    if (day && isReplacement) kept.add(day);
    else if (day) kept.delete(day);
    previousEnd = date.end;
  }
  return [...kept].sort();
}

const FARTHEST_SHIFT = 6;

/** The moves in a line such as "Fr 26.03. → Sa 27.03." or "27.03. statt 26.03.", as pairs of from and to. */
export function shiftsIn(line: string, year: number): [Day, Day][] {
  const dates = datesIn(line);
  return dates.flatMap((first, i): [Day, Day][] => {
    const second = dates[i + 1];
    const [a, b] = [dayOf(first, year), second && dayOf(second, year)];
    if (i % 2 === 1 || !second || !a || !b || Math.abs(daysBetween(a, b)) > FARTHEST_SHIFT) return [];
    return [
      /statt\b|anstelle|f[uü]r\b(?<!daf.r)/i.test(line.slice(first.end, second.start)) ? [b, a] : [a, b],
    ];
  });
}
