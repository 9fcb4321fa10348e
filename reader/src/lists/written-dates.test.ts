import * as fc from 'fast-check';
import { dayFromParts } from '@waste/core/days/day';
import { daysOfRule, shiftsIn } from './rule-text.ts';
import { datesIn } from './written-dates.ts';
import { mentionsIn } from '../text/bins.ts';
import { districtsIn } from '../text/tours.ts';

const written = (text: string) =>
  datesIn(text).map(({ day, month, year }) => [day, month, year].filter(Boolean).join('.'));

test.each([
  ['Mo, 04.01.2027', ['4.1.2027']],
  ['4.1.27', ['4.1.2027']],
  ['5., 19. Januar und 2. Feb.', ['5.1', '19.1', '2.2']],
  ['02./16./30.03.', ['2.3', '16.3', '30.3']],
  ['2027-01-04', ['4.1.2027']],
  ['7.10 Uhr bis 12.00 Uhr, 3.50 €', []],
  ['02. 11. 29.', []],
])('dates in "%s"', (text, dates) => {
  expect(written(text)).toEqual(dates);
});

test.each([
  ['dienstags in geraden Wochen', 26, '2027-01-12'],
  ['jeden Freitag', 53, '2027-01-01'],
  ['jeden Freitag (außer 1.1., Ersatz: 2.1.)', 53, '2027-01-02'],
  ['jeden 2. Mittwoch im Monat', 12, '2027-01-13'],
  ['alle 4 Wochen montags ab 11.01.', 13, '2027-01-11'],
  ['von April bis Juni jeden Montag', 13, '2027-04-05'],
  ['14-täglich montags', 0, undefined],
  ['montags bis freitags', 0, undefined],
])('the rule "%s"', (rule, count, first) => {
  const days = daysOfRule(rule, '', 2027);
  expect([days.length, days[0]]).toEqual([count, first]);
});

test.each(['26.03. → 27.03.', '27.03. statt 26.03.', 'statt Freitag, 26.03. am Samstag, 27.03.'])(
  'the shift "%s"',
  (line) => {
    expect(shiftsIn(line, 2027)).toEqual([['2027-03-26', '2027-03-27']]);
  },
);

test('any mix of calendar words gives possible dates or nothing', () => {
  const piece = fc.constantFrom(
    ...'1|02|31|99|2027|.|.|,|/|-|(|)| | |Mo|Mai|jeden |Montag|gerade KW|alle 0 Wochen|außer|statt|bis|Tour|Restmüll|Gelbe|ü'.split(
      '|',
    ),
  );
  const texts = fc.array(piece, { maxLength: 14 }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(texts, (text) => {
      for (const { day, month } of datesIn(text, true))
        expect(dayFromParts(2027, 1, day) && dayFromParts(2027, month, 1)).not.toBeNull();
      for (const day of daysOfRule(text, '', 2027)) expect(day).toMatch(/^20\d\d-\d\d-\d\d$/);
      for (const { bin } of mentionsIn(text)) expect(bin.name).not.toBe('');
      for (const district of districtsIn(text)) expect(district).toMatch(/^\S+ \S+$/);
    }),
    { seed: 1, numRuns: 10_000 },
  );
});
