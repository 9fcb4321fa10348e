import { translators } from '../texts/translate.ts';
import { remindersOf } from './due.ts';
import { addressWith, every } from './test/addresses.ts';
import { reminderWords } from './words.ts';

const wordsOf = (address, language = 'de', nameAddress = false) =>
  remindersOf(address, 0).map((reminder) => reminderWords(reminder, translators[language], nameAddress));

test('two bins on one day are one message', () => {
  const address = addressWith({ Papier: ['2027-01-12'], Bio: ['2027-01-12'] });
  expect(wordsOf(address)).toEqual([{ title: 'Morgen: Bio, Papier', body: 'Dienstag, 12. Januar' }]);
  expect(wordsOf(address, 'en', true)).toEqual([
    { title: 'Tomorrow: Bio, Papier', body: 'Zuhause · Tuesday, 12 January' },
  ]);
});

test('the morning repeat says "today"', () => {
  const titles = wordsOf(addressWith({ Bio: ['2027-01-12'] }, { morningTime: '06:00' })).map(
    ({ title }) => title,
  );
  expect(titles).toEqual(['Morgen: Bio', 'Heute: Bio']);
});

test.each([
  [{ date: '2027-03-25', shiftedFrom: '2027-03-26' }, 'Bio: verlegt von Freitag, 26. März'],
  [{ date: '2027-03-26' }, 'Bio: Feiertag (Karfreitag), der Termin kann sich verschieben'],
  [{ date: '2027-03-23', uncertain: true }, 'Bio: Termin unsicher, bitte prüfen'],
  [{ date: '2027-03-23', unconfirmed: true }, 'Bio: Termin nicht mehr bestätigt, bitte prüfen'],
  [{ date: '2027-03-23', time: 'ab 14:00' }, 'Bio: ab 14:00'],
])('%j is remarked on', (pickup, remark) => {
  expect(
    wordsOf(addressWith({ Bio: [pickup] }))[0]
      .body.split('\n')
      .slice(1),
  ).toEqual([remark]);
});

test('a mobile stop says "bring", with each place and time', () => {
  const stops = [
    { date: '2027-04-17', place: 'Marktplatz', time: '09:00–11:00' },
    { date: '2027-04-17', place: 'Bauhof', time: '12:00–14:00' },
  ];
  expect(wordsOf(addressWith({ Schadstoffe: stops }), 'en')).toEqual([
    {
      title: 'Tomorrow: Schadstoffe',
      body: 'Saturday, 17 April\nBring Schadstoffe to Marktplatz, 09:00–11:00\nBring Schadstoffe to Bauhof, 12:00–14:00',
    },
  ]);
});

test('the last date of a regular bin says so, even while other bins go on', () => {
  const words = wordsOf(addressWith({ Papier: every(7, '2027-01-12', 4), Sperrmüll: ['2027-06-01'] }));
  expect(words.map(({ body }) => body.includes('letzter bekannter Termin'))).toEqual([
    false,
    false,
    false,
    true,
    false,
  ]);
});

test('sample dates are marked', () => {
  const address = addressWith({ Bio: ['2027-01-12'] });
  const sample = { ...address, sources: { provider: { ...address.sources.import, sample: true } } };
  expect(wordsOf(sample)[0].body).toBe('Beispieldaten · Dienstag, 12. Januar');
});

test('a name that looks like a placeholder stays as typed', () => {
  const name = '{{detail}} $t(common.save) <b>';
  const [{ body }] = wordsOf(addressWith({ [name]: [{ date: '2027-01-12', shiftedFrom: '2027-01-11' }] }));
  expect(body).toContain(`${name}: verlegt von Montag, 11. Januar`);
});
