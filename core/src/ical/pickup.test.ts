import { pickupOf } from '../calendar/calendar.ts';
import { event, on, read } from './test/files.ts';

const pickups = (...events: string[]) => read(events).events.map(pickupOf);
const at = (start: string, summary: string, ...lines: string[]) =>
  event(`DTSTART:${start}`, `SUMMARY:${summary}`, ...lines);

describe('moved dates', () => {
  test.each([
    ['2027-03-25', 'Bio (verlegt vom 26.03.2027)', ''],
    ['2027-03-25', 'Bio statt Fr. 26.3.', ''],
    ['2027-03-25', 'Bio', 'Wegen Karfreitag am Donnerstag statt Freitag'],
    ['2027-03-25', 'Bio', 'Ersatztermin für den 26.03.'],
    ['2027-03-26', 'Bio - verschoben auf 25.03.', ''],
    ['2027-03-26', 'Bio', 'Die Abfuhr vom 26.03. wird auf den 25.03. vorgezogen'],
  ])('%s %s %s', (day, summary, description) => {
    expect(read(on(day, summary, `DESCRIPTION:${description}`)).events).toEqual([
      { date: '2027-03-25', shiftedFrom: '2027-03-26', bin: 'Bio', category: 'organic', confidence: 1 },
    ]);
  });

  test.each([
    'Die Abfuhr vom 26.03. wird auf den 25.03. vorgezogen',
    'Die Sammlung findet vom 16.03. an statt',
    'Abholung von Montag bis Freitag. Termine können sich durch Feiertage verschieben.',
  ])('"%s" moves no other date', (description) => {
    expect(pickups(on('2027-03-19', 'Bio', `DESCRIPTION:${description}`))).toEqual([{ date: '2027-03-19' }]);
  });

  test('a move without its origin becomes a note', () => {
    expect(pickups(on('2027-03-25', 'Bio (verschoben)'))).toEqual([
      { date: '2027-03-25', note: 'verschoben' },
    ]);
  });
});

test.each([
  on('2027-01-11', 'Morgen: Papier'),
  on('2027-01-11', 'Papier am 12.01.2027'),
  at('20270111T190000', 'Papier rausstellen'),
  at('20270111T180000', 'Papier', 'DESCRIPTION:Wird morgen abgeholt'),
  at('20270111T180000', 'Papier', 'DTEND:20270112T060000'),
  on('2027-01-12', 'Erinnerung: Papier', 'DESCRIPTION:Bitte am Vorabend oder am Morgen bereitstellen'),
  at('20270112T060000', 'Papier rausstellen', 'DURATION:P1D'),
])('a reminder gives the day of the collection (%#)', (entry) => {
  expect(pickups(entry)).toEqual([{ date: '2027-01-12' }]);
});

test.each([
  on('2027-01-12', 'Achtung: Papier'),
  on('2027-01-12', 'Papier', 'STATUS:TENTATIVE'),
  on('2027-01-12', 'Christbäume', 'DTEND;VALUE=DATE:20270116'),
  at('20270112T190000', 'Papier'),
])('a doubtful day is marked (%#)', (entry) => {
  expect(pickups(entry)).toEqual([{ date: '2027-01-12', uncertain: true }]);
});

describe('mobile stops', () => {
  const HOME = 'LOCATION:Lindenweg 3';
  const kerbside = at('20270419T070000', 'Restmüll', 'DTEND:20270419T160000', HOME);
  const date = '2027-04-17';

  test('two stops on a day are both kept', () => {
    expect(
      pickups(
        at('20270417T070000Z', 'Schadstoffmobil', 'DTEND:20270417T090000Z', 'LOCATION:Marktplatz'),
        at('20270417T120000', 'Schadstoffmobil', 'DURATION:PT2H', 'LOCATION:Bauhof'),
      ),
    ).toEqual([
      { date, time: '09:00–11:00', place: 'Marktplatz' },
      { date, time: '12:00–14:00', place: 'Bauhof' },
    ]);
  });

  test("the resident's address and the start of the round are no stop", () => {
    expect(pickups(kerbside, at('20270417T070000', 'Schadstoffe', 'DTEND:20270417T160000', HOME))).toEqual([
      { date },
      { date: '2027-04-19' },
    ]);
  });

  test.each([
    ['Giftmobil (Marktplatz\\, 9-11 Uhr)', ''],
    ['Giftmobil', 'Marktplatz 09.00 bis 11.00 Uhr\\nTelefon 0123 12-14'],
    ['Giftmobil', 'Standort: Marktplatz\\nZeit: 9:00 - 11:00'],
    ['Grüngutannahme', 'von 9 bis 11 Uhr\\, Marktplatz'],
  ])('time and place from "%s" and "%s"', (summary, description) => {
    const [stop] = pickups(kerbside, on(date, summary, `DESCRIPTION:${description}`, HOME));
    expect(stop).toEqual({ date, time: '09:00–11:00', place: 'Marktplatz' });
  });

  test('stops that only descriptions tell apart are one round', () => {
    const stops = ['12:00-14:00 Bauhof', '09:00-11:00 Markt'].map((text) =>
      on(date, 'Giftmobil', `DESCRIPTION:${text}`, HOME),
    );
    expect(pickups(kerbside, ...stops)[0]).toEqual({
      date,
      time: '09:00–11:00',
      place: 'Markt',
      note: '12:00–14:00 Bauhof',
    });
  });
});
