import { describeContract } from '../../test/contract.ts';
import { DATES, lookUp } from '../../test/look-up.ts';
import authorities from './authorities.ts';

const street = (id, name, ortsteilName, numbers = []) => ({
  id,
  name,
  ortsteilName,
  plz: '51789',
  hausNrList: numbers.map((nr) => ({ id: id * 100 + nr, nr: String(nr) })),
});
const streets = [
  street(1, 'Talweg', 'Mitte', [1, 2]),
  street(2, 'Talweg', 'Höhe', [7, 9]),
  ...[3, 4].map((id) => street(id, 'Jahresweg', 'default')),
  ...[5, 6].map((id) => street(id, 'Doppelweg', 'default')),
];

function serve({ path }, dates) {
  const route = path.split('/rest/')[1];
  if (route === 'orte') return ['Kürten', 'Lindlar'].map((name, id) => ({ id, name }));
  if (route === 'orte/1/strassen') return streets;
  if (route === 'fraktionen') return [{ id: 0, name: 'Restabfall', farbeRgb: '555555' }];
  const plans = {
    'hausnummern/209': dates,
    'strassen/3': ['2026-12-22'],
    'strassen/4': ['2027-01-05'],
    'strassen/5': ['2026-06-11'],
    'strassen/6': ['2026-06-12'],
  };
  const [, owner] = /(.*)\/termine/.exec(route) ?? [];
  if (!owner) return streets.find(({ id }) => route === `strassen/${id}`);
  return plans[owner]?.map((datum) => ({ datum, bezirk: { name: `Bezirk ${owner.at(-1)}`, fraktionId: 0 } }));
}

const lindlar = { authorities, serve, address: { postcode: '51789', street: 'Talweg', number: '9' } };

describeContract(lindlar);

test('joins the rows that a street has for two years', async () => {
  expect((await lookUp(lindlar, { street: 'Jahresweg' })).days).toEqual(['2026-12-22', '2027-01-05']);
});

test('asks when rows of one name disagree', async () => {
  expect((await lookUp(lindlar, { street: 'Doppelweg' })).labels).toEqual(['Bezirk 5', 'Bezirk 6']);
});

test('follows a tenant to the shared host', async () => {
  const moved = (request, dates) =>
    request.host === 'abfallapp.regioit.de' ? serve(request, dates) : undefined;
  expect((await lookUp({ ...lindlar, serve: moved })).days).toEqual(DATES);
});
