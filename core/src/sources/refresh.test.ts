import { berlinInstant } from '../days/berlin.ts';
import { parseState, withLocalChanges, FIRST_STATE } from '../device/state.ts';
import { changesToCopy } from '../address/household.ts';
import { binOffers, firstAnswers } from '../schedule/bin-offers.ts';
import { horizonOf } from '../schedule/horizon.ts';
import { datesOfRule } from '../schedule/repeat-rule.ts';
import { scheduleOf } from '../schedule/schedule.ts';
import { chooseBins, moveCollection } from '../schedule/schedule-changes.ts';
import { addressOf, calendarOf, changed, foundOf, listed, series } from '../test/addresses.ts';
import { openNotices } from './describe-notice.ts';
import { planImport } from './import.ts';
import { isRefreshDue, providerChanges } from './refresh.ts';

const refreshed = (address, today, dates) =>
  changed(address, providerChanges(address, { postcode: '51789' }, foundOf(dates, today), today));

test("next year's plan leaves the rest of this year", () => {
  const before = refreshed(addressOf(), '2026-12-01', { Papier: ['2026-12-15', '2026-12-22', '2026-12-29'] });
  const after = refreshed(before, '2026-12-10', { Papier: series('2027-01-05', 7, 3) });
  expect(listed(after)).toEqual(series('2026-12-15', 7, 6).map((date) => `${date} Papier`));
  expect(openNotices(after, '2026-12-10')).toEqual([]);
});

test("last year's dates are refreshed at once, and an empty reply replaces nothing", () => {
  const address = refreshed(addressOf(), '2027-01-03', { Papier: ['2026-12-22', '2026-12-29'] });
  expect(isRefreshDue(address.sources.provider, berlinInstant('2027-01-04', '08:00'))).toBe(true);
  expect(refreshed(address, '2027-01-04', {})).toBe(address);
  expect(horizonOf(scheduleOf(address), '2027-01-04')).toEqual({ kind: 'ended', last: '2026-12-29' });
});

test('a date moved for a holiday is one row, and the resident is told', () => {
  const before = refreshed(addressOf(), '2027-03-01', { Bio: ['2027-03-12', '2027-03-26', '2027-04-09'] });
  expect(scheduleOf(before).collections[1].holiday.localName).toBe('Karfreitag');
  const after = refreshed(before, '2027-03-20', {
    Bio: [{ date: '2027-03-25', shiftedFrom: '2027-03-26' }, '2027-04-09'],
  });
  expect(listed(after)).toEqual(['2027-03-12 Bio', '2027-03-25 Bio', '2027-04-09 Bio']);
  expect(openNotices(after, '2027-03-20')).toEqual([
    { kind: 'moved', binKey: 'bio', date: '2027-03-26', to: '2027-03-25' },
  ]);
});

test('rhythms of one name are asked about, and the answer survives new provider ids', () => {
  const rhythms = (a, b, c) => ({
    [`Restabfall#${a}`]: series('2027-01-05', 7, 52),
    [`Restabfall#${b}`]: series('2027-01-05', 14, 26),
    [`Restabfall#${c}`]: series('2027-01-05', 28, 13),
  });
  const address = refreshed(addressOf(), '2027-01-01', rhythms(3, 4, 5));
  const answers = firstAnswers(binOffers(scheduleOf(address)));
  expect(Object.values(answers)).toEqual([false, false, false]);
  const chosen = changed(address, chooseBins(address.id, { ...answers, 'restabfall~28': true }));
  expect(listed(chosen)).toHaveLength(13);
  expect(listed(refreshed(chosen, '2027-01-02', rhythms(5, 3, 4)))).toEqual(listed(chosen));
});

test("today's collection stays when a reply starts tomorrow", () => {
  const before = refreshed(addressOf(), '2027-01-01', { Bio: series('2027-01-12', 7, 4) });
  expect(listed(refreshed(before, '2027-01-12', { Bio: series('2027-01-19', 7, 3) }))).toEqual(
    listed(before),
  );
});

test('a bin missing from a reply keeps its dates, unconfirmed', () => {
  const before = refreshed(addressOf(), '2027-01-01', { Bio: ['2027-01-12'], Gelb: ['2027-01-14'] });
  const after = refreshed(before, '2027-01-05', { Bio: ['2027-01-12'] });
  expect(scheduleOf(after).collections[1]).toMatchObject({ date: '2027-01-14', unconfirmed: true });
  expect(openNotices(after, '2027-01-05')).toEqual([
    { kind: 'unconfirmed', binKey: 'gelb', date: '2027-01-14' },
  ]);
});

test("a refresh never undoes the resident's edit", () => {
  const dates = { Bio: ['2027-01-12', '2027-01-26'] };
  const before = refreshed(addressOf(), '2027-01-01', dates);
  const edited = changed(before, moveCollection(before.id, scheduleOf(before).collections[0], '2027-01-13'));
  expect(listed(refreshed(edited, '2027-01-05', dates))).toEqual(['2027-01-13 Bio', '2027-01-26 Bio']);
});

test('two half-year files make a year, and one imported again adds nothing', () => {
  const second = calendarOf({ Papier: series('2027-07-06', 14, 13) });
  const half = addressOf({ Papier: series('2027-01-05', 14, 13) });
  const year = changed(half, planImport(half, second, 0).changes);
  expect(listed(year)).toHaveLength(26);
  expect(planImport(year, second, 0)).toMatchObject({ added: [], removed: [] });
});

test('a monthly rule keeps its weekday of the month', () => {
  expect(datesOfRule({ from: '2027-01-12', until: '2027-03-31', every: 'month' })).toEqual([
    '2027-01-12',
    '2027-02-09',
    '2027-03-09',
  ]);
});

test('a stored address reads back whole, and a later format is refused', () => {
  const address = refreshed(addressOf({ Papier: ['2027-01-12'] }), '2027-01-01', { Bio: ['2027-01-13'] });
  const state = withLocalChanges(FIRST_STATE, changesToCopy(address, address.id));
  expect(parseState(JSON.stringify(state)).household[address.id]).toEqual(address);
  expect(() => parseState(JSON.stringify({ ...state, version: 2 }))).toThrow('version');
});
