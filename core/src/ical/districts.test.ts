import { addDays } from '../days/day.ts';
import { chooseDistricts } from '../import/districts.ts';
import type { Reading } from '../import/reading.ts';
import { on, read } from './test/files.ts';

/** Six dates, so many days apart. */
const series = (first: string, gap: number, summary: string, ...lines: string[]) =>
  [0, 1, 2, 3, 4, 5].map((i) => on(addDays(first, i * gap), summary, ...lines));

const binsOf = ({ events }: Reading) => [...new Set(events.map(({ bin }) => bin))].sort();

describe('districts', () => {
  test.each([
    ['Bezirk', (n: number) => [`Papier Bezirk ${n}`]],
    ['Tour', (n: number) => [`Tour ${n}: Papier`]],
    ['Papier', (n: number) => [`Papier ${n}`]],
    ['Dorf', (n: number) => [`Papier (Dorf ${n})`]],
    ['Dorf', (n: number) => ['Papier', `DESCRIPTION:Ortsteil: Dorf ${n}`]],
    ['Dorf', (n: number) => ['Papier', `LOCATION:Dorf ${n}`]],
  ])('%s (%#)', (word, linesOf) => {
    const reading = read(
      [1, 2, 10].flatMap((n) => series(addDays('2027-02-01', n), 28, ...(linesOf(n) as [string]))),
      on('2027-01-09', 'Christbäume'),
    );
    expect(reading.districts).toEqual([`${word} 1`, `${word} 2`, `${word} 10`]);
    expect(binsOf(reading)).toEqual(['Christbäume', 'Papier']);
    const { events } = chooseDistricts(reading, [`${word} 2`]);
    expect(events.map(({ date }) => date.slice(5)).join(' ')).toBe(
      '01-09 02-03 03-03 03-31 04-28 05-26 06-23',
    );
  });

  test('a date for several districts is in each, and one for all is in none', () => {
    const { events } = read(
      on('2027-02-01', 'Bio Bezirk 1 und 2'),
      on('2027-02-02', 'Bio Bezirk 3'),
      on('2027-02-03', 'Glas Bezirk 1-3'),
      on('2027-02-04', 'Papier Bezirk 2'),
    );
    expect(events.map(({ district }) => district)).toEqual([
      'Bezirk 1',
      'Bezirk 2',
      'Bezirk 3',
      undefined,
      'Bezirk 2',
    ]);
  });

  test.each([
    [
      'one tour for each bin',
      [series('2027-02-01', 14, 'Bio Tour 1'), series('2027-02-02', 14, 'Papier Tour 4')],
    ],
    [
      'sizes',
      [
        series('2027-02-01', 14, 'Papier 60'),
        series('2027-02-02', 14, 'Papier 240 l'),
        series('2027-02-03', 14, 'Papier 80'),
      ],
    ],
    ['rhythms', [series('2027-02-01', 14, 'Restmüll 2'), series('2027-02-01', 28, 'Restmüll 4')]],
    ['a remark on some dates', [series('2027-02-01', 14, 'Bio'), [on('2027-03-02', 'Bio (Ostern)')]]],
    [
      'a location that changes with the year',
      [
        series('2027-02-01', 14, 'Bio', 'LOCATION:Plan A'),
        series('2028-02-01', 14, 'Bio', 'LOCATION:Plan B'),
      ],
    ],
  ])('none for %s', (_, events) => {
    expect(read(...events).districts).toEqual([]);
  });
});

describe('bins of one name', () => {
  const repeating = (first: string, weeks: number, until: string) =>
    on(first, 'Restabfall', `RRULE:FREQ=WEEKLY;INTERVAL=${weeks};UNTIL=${until}`);

  test('are told apart by their rules', () => {
    const reading = read([1, 2, 4].map((weeks) => repeating('2027-01-11', weeks, '20271231')));
    expect(binsOf(reading)).toEqual([
      'Restabfall (2-wöchentlich)',
      'Restabfall (4-wöchentlich)',
      'Restabfall (wöchentlich)',
    ]);
    expect(reading.events.filter(({ bin }) => bin.includes('4'))).toHaveLength(13);
  });

  test('are told apart by their descriptions', () => {
    const reading = read(
      series('2027-02-01', 7, 'Papier', 'DESCRIPTION:Behälter 1100 l'),
      series('2027-02-01', 28, 'Papier', 'DESCRIPTION:Behälter 240 l'),
    );
    expect(binsOf(reading)).toEqual(['Papier (1100 l)', 'Papier (240 l)']);
  });

  test('are told apart by an addition that keeps a rhythm of its own', () => {
    const reading = read(series('2027-02-01', 14, 'Bio'), series('2027-02-03', 28, 'Bio (Außenhöfe)'));
    expect(binsOf(reading)).toEqual(['Bio', 'Bio (Außenhöfe)']);
  });

  test('stay one bin where a summer rhythm follows a winter rhythm', () => {
    const reading = read(repeating('2027-01-11', 2, '20270430'), repeating('2027-05-03', 1, '20271031'));
    expect(binsOf(reading)).toEqual(['Restabfall']);
  });
});
