import { calendarFromEvents } from '@waste/core/calendar/calendar';
import { changed, series } from '@waste/core/test/addresses';
import { emptyAddress } from '@waste/core/address/household';
import { planImport } from '@waste/core/sources/import';
import { addDays, dayFromParts, weekdayOf } from '@waste/core/days/day';
import { chooseDistricts, districtQuestions } from '@waste/core/import/districts';
import { nameMark } from '@waste/core/import/marks';
import { FLAGGED_BELOW } from '@waste/core/import/reading';

import { range } from './statistics.ts';
import { generateCalendar, LAYOUT_NAMES } from './test/generate.ts';
import { asPhotos } from './test/pictures.ts';
import { randomFrom } from './test/random.ts';
import { startReader } from './test/reader-thread.ts';
import { scoreOf } from './test/score.ts';
import { Sheet } from './test/sheet.ts';

const today = '2027-01-06';
const MONTHS = 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(
  ' ',
);
const WEEKDAYS = ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'];

const every = (days: number, from: string, count: number) => series(from, days, count);
const short = (day: string) => `${day.slice(8)}.${day.slice(5, 7)}.`;
const datesOf = ({ events }, category: string) =>
  events.filter((event) => event.category === category).map(({ date }) => date);

/** A PDF with one page for each drawing. */
function pdfOf(...drawings) {
  const sheet = new Sheet(randomFrom(1));
  const write = (text, x, y, size = 9) => sheet.write(text, { x, y, width: 520, height: 14 }, { size });
  for (const draw of drawings) {
    sheet.addPage('portrait');
    draw(write, sheet);
  }
  return sheet.bytes();
}

const table =
  (title: string, rows: string[][], columnWidth = 120) =>
  (write) => {
    write(title, 40, 30, 16);
    rows.forEach((row, y) =>
      row.forEach((text, x) => text && write(text, 40 + columnWidth * x, 70 + 15 * y)),
    );
  };

/** Six months as columns. `mark` draws into a day's cell. */
const halfYear =
  ({ title = 'Abfuhrkalender 2027', firstMonth = 1, hasMonths = true, hasWeekdays = true }, mark) =>
  (write, sheet) => {
    write(title, 30, 30, 16);
    for (const column of range(0, 5)) {
      const x = 25 + 92 * column;
      if (hasMonths) write(MONTHS[firstMonth - 1 + column], x + 20, 62);
      for (const day of range(1, 31)) {
        const [date, y] = [dayFromParts(2027, firstMonth + column, day), 64 + 16 * day];
        if (!date) continue;
        write(String(day), x, y);
        if (hasWeekdays) write(WEEKDAYS[weekdayOf(date)], x + 14, y);
        mark(date, { x: x + 34, y, width: 14, height: 14 }, write, sheet);
      }
    }
  };

const PAPER = every(14, '2027-01-05', 13);
const paperInWords = (date, { x, y }, write) => PAPER.includes(date) && write('Papier', x, y);
const reader = startReader();
afterAll(reader.stop);

const read = async (pdf, options = {}) => reader.read([await pdf], { today, ...options });

describe('generated calendars', () => {
  test.each(
    LAYOUT_NAMES.flatMap(
      (layout) =>
        [
          [layout, 2],
          [layout, 9],
        ] as const,
    ),
  )('%s, seed %i', async (layout, seed) => {
    const calendar = await generateCalendar(seed, { layout });
    const { f1, unflaggedWrong } = scoreOf(await read(calendar.pdf, { today: calendar.today }), calendar);
    expect(f1).toBeGreaterThan(0.97);
    expect(unflaggedWrong).toBe(0);
  });

  test('photos of a grid with coloured tiles', async () => {
    const calendar = await generateCalendar(6, { layout: 'month-columns', marks: 'tiles', areas: 0 });
    const reading = await reader.read(await asPhotos(calendar.pdf, 6), { today: calendar.today });
    expect(scoreOf(reading, calendar).f1).toBeGreaterThan(0.9);
  });
});

describe('what a page leaves open', () => {
  test('the year is asked for, unless weekdays show it', async () => {
    const bare = await pdfOf(halfYear({ title: 'Abfuhrkalender', hasWeekdays: false }, paperInWords));
    expect(await read(bare)).toMatchObject({ events: [], missing: ['year'] });
    expect(datesOf(await read(bare, { year: 2027 }), 'paper')).toEqual(PAPER);
    expect(datesOf(await read(pdfOf(halfYear({ title: 'Abfuhrkalender' }, paperInWords))), 'paper')).toEqual(
      PAPER,
    );
  });

  test('the first month is asked for', async () => {
    const pdf = await pdfOf(halfYear({ hasMonths: false }, paperInWords));
    expect(await read(pdf)).toMatchObject({ events: [], missing: ['month'] });
    expect(datesOf(await read(pdf, { month: 1 }), 'paper')).toEqual(PAPER);
  });

  test('a colour without a legend is asked about, and the answer gives its dates', async () => {
    const reading = await read(
      pdfOf(halfYear({}, (date, area, _, sheet) => PAPER.includes(date) && sheet.fill(area, '#aa33aa'))),
    );
    expect(reading).toMatchObject({ events: [], unknownMarks: [{ colour: '#aa33aa' }] });
    const { id } = reading.unknownMarks[0];
    expect(datesOf(nameMark(reading, id, { name: 'Papier', category: 'paper' }), 'paper')).toEqual(PAPER);
    expect(nameMark(reading, id, null)).toMatchObject({ events: [], unknownMarks: [] });
  });

  test('usual colours without a legend are flagged guesses, which an answer replaces', async () => {
    const colourOf = (date) =>
      PAPER.includes(date) ? '#2277dd' : PAPER.includes(addDays(date, -1)) && '#ffe000';
    const reading = await read(
      pdfOf(halfYear({}, (date, area, _, sheet) => colourOf(date) && sheet.fill(area, colourOf(date)))),
    );
    expect(datesOf(reading, 'paper')).toEqual(PAPER);
    expect(reading.events.filter(({ confidence }) => confidence >= FLAGGED_BELOW)).toEqual([]);
    const blue = reading.unknownMarks.find(({ colour }) => colour === '#2277dd');
    const named = nameMark(reading, blue.id, { name: 'Restmüll', category: 'residual' });
    expect([datesOf(named, 'paper'), datesOf(named, 'residual')]).toEqual([[], PAPER]);
  });
});

test('a date that breaks the rhythm is flagged, and stays where it is printed', async () => {
  const dates = PAPER.map((date) => (date === '2027-02-16' ? '2027-02-18' : date));
  const { events } = await read(
    pdfOf(halfYear({}, (date, { x, y }, write) => dates.includes(date) && write('Papier', x, y))),
  );
  expect(events.map(({ date }) => date)).toEqual(dates);
  expect(events.filter(({ confidence }) => confidence < FLAGGED_BELOW).map(({ date }) => date)).toEqual([
    '2027-02-18',
  ]);
});

describe('districts', () => {
  const villages = { Oberdorf: '2027-01-04', Niederau: '2027-01-05', Waldheim: '2027-01-06' };

  test('asks for the village, and imports only that one', async () => {
    const rows = range(0, 11).map((i) =>
      Object.values(villages).map((first) => short(addDays(first, 28 * i))),
    );
    const reading = await read(pdfOf(table('Restmüll 2027', [Object.keys(villages), ...rows])));
    expect(districtQuestions(reading)).toEqual([
      { bin: null, districts: ['Niederau', 'Oberdorf', 'Waldheim'] },
    ]);
    expect(datesOf(chooseDistricts(reading, ['Niederau']), 'residual')).toEqual(
      every(28, villages.Niederau, 12),
    );
  });

  test('a page for each village', async () => {
    const pageOf = ([name, first]) =>
      halfYear(
        { title: `Abfuhrkalender 2027 ${name}` },
        (date, { x, y }, write) => every(14, first, 12).includes(date) && write('Bio', x, y),
      );
    const reading = await read(pdfOf(...Object.entries(villages).map(pageOf)));
    expect(datesOf(chooseDistricts(reading, ['Waldheim']), 'organic')).toEqual(
      every(14, villages.Waldheim, 12),
    );
  });

  test('two half-year files with three districts give the whole year, and one of them again nothing new', async () => {
    const districtOn = (date) =>
      Object.values(villages).findIndex((first) => every(14, first, 26).includes(date)) + 1;
    const mark = (date, { x, y }, write) => districtOn(date) && write(`Restmüll ${districtOn(date)}`, x, y);
    let address = emptyAddress('home');
    const added = [];
    for (const firstMonth of [1, 7, 7]) {
      const { events } = chooseDistricts(await read(pdfOf(halfYear({ firstMonth }, mark))), ['Bezirk 2']);
      const plan = planImport(address, calendarFromEvents(events), 0);
      address = changed(address, plan.changes);
      added.push(plan.added.length);
    }
    expect(added).toEqual([13, 13, 0]);
    expect(address.sources.import.bins.flatMap(({ pickups }) => pickups.map(({ date }) => date))).toEqual(
      every(14, villages.Niederau, 26),
    );
  });
});

describe('agendas', () => {
  const days = every(7, '2027-01-05', 20);
  const [odd, even] = [0, 1].map((rest) => days.filter((_, i) => i % 2 === rest));
  const binOn = (day) => (odd.includes(day) ? 'Restmüll' : 'Gelber Sack');
  const expectBoth = (reading) =>
    expect([datesOf(reading, 'residual'), datesOf(reading, 'packaging')]).toEqual([odd, even]);

  test('a date and its bin on each line', async () => {
    expectBoth(
      await read(
        pdfOf(
          table(
            'Abfuhrtermine',
            days.map((day) => ['Dienstag', `${short(day)}2027`, binOn(day)]),
          ),
        ),
      ),
    );
  });

  test('the bin before its date', async () => {
    expectBoth(
      await read(
        pdfOf(
          table(
            'Abfuhrtermine 2027',
            days.map((day) => [binOn(day), short(day)]),
          ),
        ),
      ),
    );
  });

  test('crosses under the bins', async () => {
    const rows = days.map((day) => [short(day), odd.includes(day) ? 'x' : '', odd.includes(day) ? '' : 'x']);
    expectBoth(
      await read(pdfOf(table('Abfuhrtermine 2027', [['Datum', 'Restmüll', 'Gelber Sack'], ...rows]))),
    );
  });

  test('days under the names of their months', async () => {
    const byMonth = Map.groupBy(days, (day) => Number(day.slice(5, 7)));
    const rows = [...byMonth].flatMap(([month, own]) => [
      [MONTHS[month - 1]],
      ...own.map((day) => [`Di ${day.slice(8)}`, binOn(day)]),
    ]);
    expectBoth(await read(pdfOf(table('Abfuhrtermine 2027', rows, 50))));
  });
});

describe('brochures and leaflets', () => {
  const advice = table('Richtig trennen', [
    ['Die Gebühren für die Restmülltonne sind am 15.02., 15.05. und 15.08.2027 zu zahlen.'],
    ['Die Biotonne gibt es bei uns schon seit dem 01.04.2015 für alle Haushalte.'],
    ['Papier nimmt der Wertstoffhof jeden Samstag von 9 bis 12 Uhr an.'],
  ]);

  test('a leaflet that mentions dates gives none', async () => {
    expect(await read(pdfOf(advice))).toMatchObject({ events: [], missing: [] });
  });

  test('the calendar is found among 30 pages, and reported with its picture', async () => {
    const pages = range(0, 29).map((page) => (page === 22 ? halfYear({}, paperInWords) : advice));

    const reading = await read(pdfOf(...pages));
    expect(datesOf(reading, 'paper')).toEqual(PAPER);
    expect(reading).toMatchObject({ pageCount: 30, events: PAPER.map(() => ({ area: { page: 22 } })) });
    expect(reading.progress.length).toBeLessThanOrEqual(10);
    expect(reading.progress.find(({ page }) => page === 22).previewBytes).toBeGreaterThan(1000);
  });
});
