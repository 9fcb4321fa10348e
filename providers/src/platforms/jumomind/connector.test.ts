import { describeContract } from '../../test/contract.ts';
import { DATES, lookUp, suggest } from '../../test/look-up.ts';
import authorities from './authorities.ts';

const cities = [
  { id: '1', name: 'Minden', area_id: '0', has_streets: true },
  { id: '2', name: 'Bad Wünnenberg - Kernstadt', area_id: '20', has_streets: false },
  { id: '3', name: 'Bad Wünnenberg-Haaren', area_id: '12', has_streets: false },
];
// prettier-ignore
const streets = [{ name: 'Lindenstr.', area_id: '11', houseNumbers: [['1', '11'], ['6A', '12']] }];

function serve({ fields }, dates) {
  if (fields.get('r') === 'cities_web') return cities;
  if (fields.get('r') === 'streets') return streets;
  const days = fields.get('area_id') === '12' ? dates : ['2026-08-01'];
  return days.map((day) => ({
    day,
    title: 'Biotonne',
    trash_name: 'BIO',
    description: '#bio',
    color: '99999',
  }));
}

const minden = { authorities, serve, address: { postcode: '32423', street: 'Lindenstraße', number: '6 a' } };

describeContract(minden);

test("never falls back on a street's first house", async () => {
  expect(await lookUp(minden, { number: undefined })).toMatchObject({
    status: 'incomplete',
    needs: 'number',
  });
  expect(await lookUp(minden, { number: '6' })).toMatchObject({ about: 'number', labels: ['6A', '1'] });
});

test('asks for the village where there are no streets', async () => {
  const town = { authorities, serve, address: { postcode: '33181' } };
  expect((await lookUp(town)).labels).toEqual(['Bad Wünnenberg - Kernstadt', 'Bad Wünnenberg-Haaren']);
  expect((await lookUp({ ...town, choose: ['Bad Wünnenberg-Haaren'] })).days).toEqual(DATES);
  expect((await lookUp(town, { place: 'haaren' })).days).toEqual(DATES);
});

test("does not offer other customers' places on the shared host", async () => {
  expect(await lookUp(minden, { postcode: '64283' })).toMatchObject({ status: 'not-found', field: 'place' });
});

test('suggests streets', async () => {
  expect(await suggest(minden, 'lin')).toEqual(['Lindenstr.']);
});
