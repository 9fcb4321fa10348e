import { addDays, type Day, weekdayOf, yearOf } from '@waste/core/days/day';
import { WEEKDAYS } from '@waste/core/days/format';
import { dayAndMonth, daysOf, ALL_MONTHS, type Job, pageStarter, weekdayName } from '../furniture.ts';
import { holidayName, type Round, weekNumber } from '../plan.ts';
import type { Random } from '../random.ts';
import { cutLeft, cutTop } from '../sheet.ts';

const ORDINALS = ['ersten', 'zweiten', 'dritten'];

/** A rule in words, and the days that it means. */
function ruleFor({ weekday, everyWeeks }: Round, year: number, random: Random): [string, Day[]] {
  const name = WEEKDAYS.de[weekday]!;
  const adverb = `${name.toLowerCase()}s`;
  const all = ALL_MONTHS.flatMap((month) => daysOf(year, month)).filter((day) => weekdayOf(day) === weekday);
  if (everyWeeks === 1)
    return [random.pick([`jeden ${name}`, `wöchentlich ${adverb}`, `wöchentlich am ${name}`]), all];
  if (everyWeeks === 2 && random.chance(0.65)) {
    const odd = random.whole(0, 1);
    const parity = odd ? 'ungerade' : 'gerade';
    const text = random.pick([
      `${adverb} in ${parity}n Wochen`,
      `${name}, ${parity} Kalenderwoche`,
      `14-täglich ${adverb} (${parity} KW)`,
    ]);
    return [text, all.filter((day) => weekNumber(day) % 2 === odd)];
  }
  if (everyWeeks === 4 && random.chance(0.5)) {
    const nth = random.whole(0, 2);
    const text = `jeden ${random.pick([ORDINALS[nth], `${nth + 1}.`])} ${name} im Monat`;
    return [text, all.filter((day) => Math.floor((Number(day.slice(8)) - 1) / 7) === nth)];
  }
  const first = random.whole(1, everyWeeks);
  const days = all.filter((_, index) => index >= first && (index - first) % everyWeeks === 0);
  const start = `${random.pick(['ab', 'erstmals am', 'beginnend am'])} ${dayAndMonth(days[0]!)}${year}`;
  return [`alle ${everyWeeks} Wochen ${adverb}, ${start}`, days];
}

/** Rules instead of dates, with the holidays' exceptions. This rewrites the plan's dates to what the rules say. */
export function printedRules(job: Job) {
  const { sheet, plan, random } = job;
  let room = pageStarter(job, 'portrait', false)();
  const isTable = random.chance(0.5);
  const movesListedTogether = random.chance(0.6);
  const full = (day: Day) => `${weekdayName(day)}, ${dayAndMonth(day)}${yearOf(day)}`;
  const moves = new Map<Day, Day>();

  function line(text: string, bold: boolean, size = 10) {
    const [row, rest] = cutTop(room, 1.9 * size);
    sheet.write(text, row, { size, bold });
    room = rest;
  }

  function wording(round: Round) {
    if (round.everyWeeks > 4) return round.dates.map(({ date }) => dayAndMonth(date) + plan.year).join(', ');
    const [rule, days] = ruleFor(round, plan.year, random);
    round.dates = days.map((usual) => {
      let date = usual;
      while (holidayName(date) || weekdayOf(date) === 6) date = addDays(date, 1);
      return date === usual ? { date } : { date, movedFrom: usual };
    });
    const moved = round.dates.filter(({ movedFrom }) => movedFrom);
    for (const { date, movedFrom } of moved) moves.set(movedFrom!, date);
    if (movesListedTogether || moved.length === 0) return rule;
    return `${rule}. Ausnahmen: ${moved.map(({ date, movedFrom }) => `${dayAndMonth(date)} statt ${dayAndMonth(movedFrom!)}`).join(', ')}`;
  }

  for (const [area, rounds] of Map.groupBy(plan.rounds, (round) => round.area)) {
    if (plan.areas.length > 0) line(area ? `${plan.areaWord} ${area}` : 'Für alle', true, 13);
    for (const round of rounds) {
      const [name, text] = cutLeft(room, isTable ? 125 : 0);
      if (isTable) sheet.write(round.bin.name, { ...name, height: 12 }, { size: 10, bold: true });
      const rest = sheet.paragraph((isTable ? '' : `${round.bin.name}: `) + wording(round), text, 10);
      room = cutTop(room, rest.y - room.y + 3)[1];
    }
  }
  if (!movesListedTogether || moves.size === 0) return;
  line('Verschiebungen wegen Feiertagen', true, 13);
  const phrase = random.pick([
    (usual: Day, date: Day) => `statt ${full(usual)} am ${full(date)}`,
    (usual: Day, date: Day) => `Die Abfuhr vom ${full(usual)} wird auf ${full(date)} verlegt.`,
    (usual: Day, date: Day) => `${holidayName(usual)} (${dayAndMonth(usual)}): verschoben auf ${full(date)}`,
  ]);
  for (const [usual, date] of [...moves].sort()) line(phrase(usual, date), false);
}
