import { authorityWith, marked } from '../test/authority.ts';
import { withLookups } from '../test/look-up.ts';

const name = (row) => row;

/** Resolves to the mark of the dates, or else to the result. */
const ask = (walk, query = {}) =>
  withLookups(
    { authorities: [authorityWith(async (visit) => marked(await walk(visit.pick)))] },
    () => undefined,
    async (lookups) => {
      const result = await lookups.resolve({ postcode: '51789', ...query });
      return result.status === 'found' ? result.collections[0].note : result;
    },
  );
const labelsOf = ({ choices }) => choices.map(({ label }) => label);

test('a choice carries the earlier ones, by name', async () => {
  const walk = (pick) =>
    [pick.village(['Hohkeppel', 'Lindlar'], name), pick.option('rhythm', ['weekly', 'monthly'], name)].join();
  const first = await ask(walk);
  const second = await ask(walk, { choice: first.choices[1].id });
  expect(second).toMatchObject({ about: 'rhythm', choices: [{}, { id: 'place=Hohkeppel&rhythm=monthly' }] });
  expect(await ask(walk, { choice: second.choices[1].id })).toBe('Hohkeppel,monthly');
});

test('an answer survives a new spelling, and is asked again when its row has gone', async () => {
  const query = { street: 'Talstraße', choice: 'street=Talstr.+(Nord)' };
  const among = (rows) => ask((pick) => pick.street(rows, name), query);
  expect(await among(['Talstraße (Süd)', 'Talstraße (Nord)'])).toBe('Talstraße (Nord)');
  expect(labelsOf(await among(['Talstraße (Süd)']))).toEqual(['Talstraße (Süd)']);
});

test.each([
  [['Kürten', 'Gemeinde Lindlar'], 'Gemeinde Lindlar'],
  [['Kürten', 'Lindlar', 'Lindlar-Linde'], { status: 'choose' }],
  [['Engelskirchen'], { status: 'not-found', field: 'place' }],
  [[], { status: 'unavailable' }],
])('the town among %j', async (rows, expected) => {
  expect({ result: await ask((pick) => pick.place(rows, name)) }).toMatchObject({ result: expected });
});

test('a street that the town lacks leads to the villages beside it', async () => {
  const streets = { Lindlar: ['Amselweg', 'Markt'], Hohkeppel: ['Talweg', 'Kirchplatz'] };
  const walk = (pick) => pick.street(streets[pick.place(['Lindlar', 'Hohkeppel', 'Morsbach'], name)], name);
  const question = await ask(walk, { street: 'Talweg' });
  expect(labelsOf(question)).toEqual(['Lindlar', 'Hohkeppel']);
  expect(await ask(walk, { street: 'Talweg', choice: question.choices[1].id })).toBe('Talweg');
  expect(await ask(walk, { street: 'Talweg', choice: question.choices[0].id })).toMatchObject({
    field: 'street',
  });
});

test('"all other streets" is offered and not taken, unless there is nothing else', async () => {
  const among = (rows) => ask((pick) => pick.street(rows, name), { street: 'Amselweg' });
  expect(labelsOf(await among(['Talweg', 'restliche Straßen']))).toEqual(['restliche Straßen']);
  expect(await among(['alle Straßen'])).toBe('alle Straßen');
});

test('different rows under one name are a choice, and repeated ones are not', async () => {
  const among = (...ids) => {
    const rows = ids.map((id) => ({ id }));
    return ask((pick) => pick.street(rows, () => 'Talweg').id, { street: 'Talweg' });
  };
  expect(labelsOf(await among('a', 'b'))).toEqual(['Talweg (1)', 'Talweg (2)']);
  expect(await among('a', 'a')).toBe('a');
});

test('a literal search is tried with other spellings', async () => {
  const search = async (term) => ['Max-Müller-Straße'].filter((street) => street.startsWith(term));
  expect(await ask((pick) => pick.searchStreet(search, name), { street: 'Max Mueller Str.' })).toBe(
    'Max-Müller-Straße',
  );
});
