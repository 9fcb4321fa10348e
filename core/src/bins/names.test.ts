import * as fc from 'fast-check';
import { CATEGORIES } from './category.ts';
import { binsInTitle, categoryOf } from './names.ts';

const NAMES = {
  residual:
    'Restmüll|RESTMUELL|Restmull|Restabfallgroßbehälter|Hausmüll|H.müll|Haushaltsmüll|Graue Tonne|Schwarz|Mülltonne|Kehricht|Restm&uuml;ll|⬛ Rest|RM 14-tägig|Windeltonne|General waste|Grey bin|Ordures ménagères|Restmüll gelber Deckel|Gelbe Restmülltonne|Restmüll (blaue Tonne)|Restmüll in Glashütte',
  organic:
    'Biotonne|Bio|BIOGUT|Bio-Abfall|Braune Tonne|Komposttonne|Grüne Tonne|Grüngut|Grünabfuhr|Grunschnitt|Gartenabfälle|Laubsack|Baum- und Strauchschnitt|Christbäume|Weihnachtsbaum-Sammlung|Tannenbäume|Speisereste|Biogene Abfälle|Food waste|Garden waste|Déchets verts|Biodéchets|Saisonbiotonne|Bioenergietonne',
  paper:
    'Papier|Altpapier|PPK|Blaue Tonne|Pappe|Kartonagen|Karton|Papiersammlung|Papierbündel|Grüne Papiertonne|Grüne Tonne (Papier)|Paper|Papier-Tonne 240 l|Bac bleu|Vereinssammlung Papier',
  packaging:
    'Gelber Sack|Gelbe Säcke|Gelb. Sack|GelbeTonne|Gelbsack|Gelb|LVP|DSD|Wertstofftonne|Wertstoffe|Leichtfraktion|Verkaufsverpackungen|Valorlux|PMC|Kunststoff|Recycling|Plastic|Emballages|Orange Tonne',
  glass: 'Glas|Altglas|Glastonne|Grünglas|Glaskorb|Glasbox|Blaue Glastonne|Verre|Glass',
  bulky: 'Sperrmüll|Sperrgut|Sperrabfall|Grobmüll|Altholz|Sperrmüll auf Abruf|Bulky waste|Encombrants',
  hazardous:
    'Schadstoffmobil|Sondermüll|Sonderabfälle|Problemstoffsammlung|Problemabfälle|Giftmobil|Umweltmobil|SuperDrecksKëscht|SDK|Gefährliche Abfälle|Hazardous waste',
  other:
    'Altkleider|Elektroschrott|E-Schrott|Altmetall|Kühlgeräte|Altreifen|Gründonnerstag|Grünberg|Glashütten|Biberach|Holzen|Lauben|Restaurant|Papiermühlenweg 4|Grüne Wiese|Wertstoffhof|Häckseldienst',
};

const named = (title: string) => binsInTitle(title).map(({ name, category }) => `${name}=${category}`);

test.each(Object.entries(NAMES))('names for %s', (category, names) => {
  expect(names.split('|').filter((name) => categoryOf(name) !== category)).toEqual([]);
});

test.each([
  ['Leerung der gelben Säcke', 'Gelbe Säcke'],
  ['Abholung: Restmuell 4-woechentlich', 'Restmüll 4-wöchentlich'],
  ['🟦 Papier 1.100 l (wöchentlich) am 04.02.2027', 'Papier 1.100 l (wöchentlich)'],
  ['Biotonne, Glasbläserstraße 12', 'Biotonne'],
  ['Grüner Weg 4 - Restmüll', 'Restmüll'],
  ['Papier, Am Grünen Hang 3', 'Papier'],
  ['Restmüll - Holzen', 'Restmüll'],
  ['Gelber Sack/Tonne in Lauben', 'Gelber Sack/Tonne'],
  ['Restabfall, 120/240 l', 'Restabfall 120/240 l'],
  ['Restmüll, gelber Deckel', 'Restmüll gelber Deckel'],
  ['XYZ Abfuhr Braun - Bioabfall', 'Bioabfall'],
  ['Altpapier - grüne Tonne', 'Altpapier'],
  ['Grüne Tonne / Papier', 'Papier'],
  ['Papier, Pappe & Karton', 'Papier, Pappe & Karton'],
  ['Hecken- und Baumschnitt', 'Hecken- und Baumschnitt'],
  ['Morgen: Biotonne rausstellen!', 'Biotonne'],
  ['Restmüll (verlegt wegen Feiertag)', 'Restmüll'],
  ['Restmüll (Feiertagsverschiebung)', 'Restmüll'],
  ['Biotonne mit Reinigung', 'Biotonne mit Reinigung'],
  ['Sperrmüll (gebührenpflichtig)', 'Sperrmüll'],
  ['Restm.', 'Restmüll'],
  ['<b>Gr&#252;nschnitt</b>', 'Grünschnitt'],
  ['Papier Bezirk 2', 'Papier (Bezirk 2)'],
  ['Tour A: Gelbe Tonne', 'Gelbe Tonne (Tour A)'],
  ['Abholung Korken', 'Korken'],
])('%s is called %s', (title, name) => {
  expect(binsInTitle(title).map((bin) => bin.name)).toEqual([name]);
});

test.each([
  ['Rest- und Biomüll', ['Restmüll=residual', 'Biomüll=organic']],
  ['Gelbe und Blaue Tonne', ['Gelbe Tonne=packaging', 'Blaue Tonne=paper']],
  ['Rest+Gelb+Glas', ['Rest=residual', 'Gelb=packaging', 'Glas=glass']],
  ['Restmüll Biotonne', ['Restmüll=residual', 'Biotonne=organic']],
  ['Restmüll - Braune Tonne', ['Restmüll=residual', 'Braune Tonne=organic']],
  ['Restmüll (2-wö.), Restmüll (4-wö.)', ['Restmüll (2-wö.)=residual', 'Restmüll (4-wö.)=residual']],
  ['Bio; Christbäume', ['Bio=organic', 'Christbäume=organic']],
  ['Papier, Bio entfällt', ['Papier=paper']],
  ['Biotonne + Reinigung', ['Biotonne=organic']],
])('%s names its bins one by one', (title, bins) => {
  expect(named(title)).toEqual(bins);
});

test.each([
  'Abfallgebühren fällig',
  'Neuer Abfallkalender verfügbar',
  'Recyclinghof geöffnet',
  'Wertstoffhof geschlossen',
  'Grüngutplatz 9-12 Uhr',
  'Biotonnenreinigung',
  'Anmeldeschluss Sperrmüll',
  'Anmeldeschluss: Sperrmüll',
  'Verteilung Gelbe Säcke',
  'Restmüll - entfällt',
  'Restmüll (fällt aus)',
  'Keine Abfuhr: Biotonne',
  'Ostermontag',
  '',
])('"%s" is no collection', (title) => {
  expect(binsInTitle(title)).toEqual([]);
});

test('any mix of words gives tidy names and known categories', () => {
  const words = [
    ...Object.values(NAMES).join('|').split('|'),
    ...'( ) , / - : & und Bezirk 1 A 240 l * § am 1.2. entfällt'.split(' '),
  ];
  const title = fc.array(fc.oneof(fc.constantFrom(...words), fc.string({ maxLength: 3 })), { maxLength: 8 });
  fc.assert(
    fc.property(title, (parts) =>
      binsInTitle(parts.join(' ')).every(
        ({ name, category }) => /^\S(?:.{0,78}\S)?$/su.test(name) && CATEGORIES.includes(category),
      ),
    ),
    { seed: 1, numRuns: 10_000 },
  );
});
