import { addressWith, every } from '../reminders/test/addresses.ts';
import { translators } from '../texts/translate.ts';
import { widgetTimeline, widgetView } from './plan.ts';

const { de, en } = translators;

test('it shows every used bin of the next day, then the following days', () => {
  const address = addressWith({
    Papier: ['2027-01-12'],
    'Papier 1100 l': ['2027-01-11'],
    Bio: every(7, '2027-01-05', 9),
  });
  const view = widgetView({ ...address, binUse: { 'Papier 1100 l': false } }, '2027-01-11', de);
  expect(view.days[0]).toMatchObject({
    relative: 'Morgen',
    date: 'Di 12.1.',
    bins: [
      { name: 'Bio', colour: '#8a5a2b' },
      { name: 'Papier', colour: '#1f6fd0' },
    ],
  });
  expect(view.days.map(({ relative }) => relative)).toEqual([
    'Morgen',
    'In 8 Tagen',
    'In 15 Tagen',
    'In 22 Tagen',
  ]);
  expect(view.path).toBe('/?address=Zuhause&day=2027-01-12');
});

test.each([
  [{ date: '2027-03-26' }, 'Holiday, may move'],
  [{ date: '2027-03-25', shiftedFrom: '2027-03-26' }, 'Moved'],
  [{ date: '2027-03-23', unconfirmed: true }, 'Not confirmed'],
  [{ date: '2027-04-17', place: 'Bauhof', time: '12:00–14:00' }, 'Bring to Bauhof, 12:00–14:00'],
])('%j is remarked on', (pickup, remark) => {
  expect(widgetView(addressWith({ Bio: [pickup] }), '2027-03-01', en).days[0].remark).toBe(remark);
});

test('without an address it asks for one', () => {
  expect(widgetTimeline(undefined, 0, en)).toMatchObject([{ view: { message: 'Add an address', days: [] } }]);
});

test('the timeline moves on at each Berlin midnight, through a clock change, until the dates run out', () => {
  const timeline = widgetTimeline(
    addressWith({ Bio: ['2027-03-27', '2027-03-30'] }),
    Date.parse('2027-03-27T13:00Z'),
    en,
  );
  expect(
    timeline.map(({ at, view }) => [
      new Date(at).toISOString().slice(0, 16),
      view.days[0]?.relative ?? view.message,
    ]),
  ).toEqual([
    ['2027-03-27T13:00', 'Today'],
    ['2027-03-27T23:00', 'In 2 days'],
    ['2027-03-28T22:00', 'Tomorrow'],
    ['2027-03-29T22:00', 'Today'],
    ['2027-03-30T22:00', 'Dates have run out'],
  ]);
});

test('a long timeline ends by asking for the app, not on a date that would go stale', () => {
  const timeline = widgetTimeline(
    addressWith({ Bio: every(7, '2027-01-12', 78) }),
    Date.parse('2027-01-06T09:00Z'),
    en,
  );
  expect(timeline).toHaveLength(182);
  expect(timeline.at(-1).view).toMatchObject({ days: [], message: 'Please open the app' });
  expect(JSON.stringify(timeline)).not.toContain('null');
});
