import { describeContract } from '../../test/contract.ts';
import { lookUp } from '../../test/look-up.ts';
import authorities from './authorities.ts';

const house = {
  user_street_name: 'Domgasse',
  user_building_number: '1',
  street_name: 'Hofstr.',
  street_code: '42',
  building_number: '5',
  district: 'Altstadt-Nord',
  zipcode: '50667',
};

function serve({ path, fields }, dates) {
  // Like the real search, this one always has an answer.
  if (path === '/api/streets')
    return /^\d+$/.test(fields.get('building_number')) ? { data: [house] } : undefined;
  if (fields.get('street_code') !== '42' || fields.get('building_number') !== '5') return { data: [] };
  const parts = dates.map((date) => date.split('-').map(Number));
  return { data: parts.map(([year, month, day]) => ({ year, month, day, type: 'grey' })) };
}

const koeln = { authorities, serve, address: { postcode: '50667', street: 'Domgasse', number: '1' } };

describeContract(koeln);

test('offers a near miss and does not take it', async () => {
  expect(await lookUp(koeln, { street: 'Dombasse' })).toMatchObject({ about: 'street' });
  expect(await lookUp(koeln, { number: '3a' })).toMatchObject({ about: 'number', labels: ['1'] });
});
