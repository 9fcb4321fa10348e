import { confirmAddress } from './address.ts';
import { Stop, Unavailable } from './stops.ts';

const asked = { place: 'Dahlem', street: 'Muehlenstraße', number: '12' };

test.each(['Mühlenstr. 12, 21368 Dahlem', 'Dahlem: Mühlenstr.12', 'Abfuhr (MUEHLENSTRASSE 12) Dahlem'])(
  '"%s" is the address',
  (printed) => expect(() => confirmAddress(printed, asked)).not.toThrow(),
);

test.each([
  'Mühlenstr. 12, 21403 Wendisch Evern',
  'Windmühlenstr. 12, Dahlem',
  'Alte Mühlenstr. 12, Dahlem',
  'Mühlenstr. 120, Dahlem',
  'Mühlenstr. 12 a, Dahlem',
])('"%s" is another address', (printed) => expect(() => confirmAddress(printed, asked)).toThrow(Stop));

test('a reply that names no address proves nothing', () => {
  expect(() => confirmAddress(undefined, asked)).toThrow(Unavailable);
});
