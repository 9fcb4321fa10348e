import { categoryOf } from '../bins/names.ts';
import { chooseDistricts, districtQuestions, unmatchedDistricts } from './districts.ts';

/** Each event is a day of January, a bin and perhaps a district. */
function readingOf(...rows: [number, string, string?][]) {
  const events = rows.map(([day, bin, district]) => ({
    date: `2027-01-${day}`,
    bin,
    category: categoryOf(bin),
    confidence: 1,
    district,
  }));
  return { events, districts: [...new Set(events.flatMap(({ district }) => district ?? []))], skipped: 0 };
}

const daysFor = (reading, ...chosen: string[]) =>
  chooseDistricts(reading, chosen).events.map(({ date }) => Number(date.slice(8)));

const shared = readingOf(
  [11, 'Restmüll', 'Tour 1'],
  [12, 'Restmüll', 'Tour 2'],
  [13, 'Restmüll', 'Tour 11'],
  [14, 'Papier', 'Tour 1'],
  [15, 'Papier', 'Tour 2'],
  [16, 'Schadstoffmobil'],
);
const perBin = readingOf(
  [11, 'Restmüll', 'Restmüll 1'],
  [12, 'Restmüll', 'Restmüll 2'],
  [14, 'Biotonne', 'Biotonne 1'],
  [15, 'Biotonne', 'Biotonne 2'],
);

test.each(['Tour 1', 'tour1', '1', '01', 'Bezirk I', ' TOUR  1 '])(
  '"%s" chooses tour 1 and what is for everyone',
  (choice) => {
    expect(daysFor(shared, choice)).toEqual([11, 14, 16]);
  },
);

test('without a choice, all events stay', () => {
  expect(chooseDistricts(shared, [])).toBe(shared);
});

test('a tour can be chosen for each bin, under any of its names', () => {
  expect(daysFor(perBin, 'Restmüll 2', 'Bioabfall 1')).toEqual([12, 14]);
  expect(daysFor(shared, 'Restabfall 2', 'Altpapier 1')).toEqual([12, 14, 16]);
});

test('a village is found with or without its umlaut', () => {
  const villages = readingOf([11, 'Papier', 'Grunau'], [12, 'Papier', 'Oberdorf']);
  expect(daysFor(villages, 'Grünau')).toEqual([11]);
});

test('a date that two chosen districts share comes once', () => {
  expect(daysFor(readingOf([11, 'Papier', 'A'], [11, 'Papier', 'B']), 'A', 'B')).toEqual([11]);
});

test('asks once for shared districts, and once for each bin with its own tours', () => {
  expect(districtQuestions(shared)).toEqual([{ bin: null, districts: ['Tour 1', 'Tour 2', 'Tour 11'] }]);
  expect(districtQuestions(perBin).map(({ bin }) => bin)).toEqual(['Restmüll', 'Biotonne']);
  expect(districtQuestions(readingOf([11, 'Papier', 'Tour 1']))).toEqual([]);
});

test('names the choices that match nothing', () => {
  expect(unmatchedDistricts(perBin, ['Restmüll 1', 'Restmüll 3', 'Papier 1'])).toEqual([
    'Restmüll 3',
    'Papier 1',
  ]);
});
