import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { CATALOGUE } from './catalogue/all.ts';
import { isDangerous } from './conditions.ts';
import { createIdentifier, LONGEST_QUERY } from './identify.ts';

const identify = createIdentifier(CATALOGUE);

const KINDS: Record<string, Record<string, string | undefined>> = {
  spelling: {
    eggshells: 'organic',
    '  EIER-SCHALE ': 'organic',
    Gluehbirnen: 'residual',
    Gluhbirne: 'residual',
    'Glu\u0308hbirne': 'residual',
    Jogurtbecher: 'yellow',
    Medikamnete: 'pharmacy',
    Matrazen: 'bulky',
    batteries: 'batteries',
    'Wohin kommt meine alte Matratze?': 'bulky',
    Toast: 'organic',
    Toaster: 'electrical',
  },
  'the last part of a compound': {
    Glasreiniger: 'hazardous',
    Papierschere: 'metal',
    Kirschsaftflasche: 'glass',
    Badezimmerschrank: 'bulky',
    Tapetenreste: 'residual',
    'Reifen (Fahrrad)': 'residual',
    'Öl (Speiseöl)': 'residual',
    'Schalen von Eiern': 'organic',
  },
  condition: {
    Spraydose: 'hazardous',
    'leere Spraydose': 'yellow',
    'Spraydose (nicht leer)': 'hazardous',
    'Farbeimer mit eingetrockneten Resten': 'residual',
    'Putzmittel, leere Flasche': 'yellow',
    'Putzmittelflasche mit Resten': 'hazardous',
    'leere Batterien': 'batteries',
    'pizza box, greasy': 'residual',
    'Zeitung (verschmutzt)': 'residual',
    'Briefumschlag, beschichtet': 'residual',
    'Hemd, verschmutzt': 'residual',
    'Hose (zerrissen)': 'residual',
    'Spielzeug (sperrig)': 'bulky',
    'Spiegel, klein': 'residual',
    'Rosen (krank)': 'residual',
    'Saftflasche mit Pfand': 'deposit',
    'Bierflasche ohne Pfand': 'glass',
    'Styropor (Baustoff)': 'centre',
    'Eimer (Verpackung)': 'yellow',
  },
  material: {
    'Kleiderbügel aus Holz': 'residual',
    'Kleiderbügel Metall': 'metal',
    'Cremetiegel aus Glas': 'glass',
    'Essigflasche (Plastik)': 'yellow',
    'Schachtel aus Blech': 'yellow',
    'Tüte aus Papier': 'paper',
    Keramikdose: 'residual',
    'Gießkanne aus Glas': 'residual',
    'Rosen aus Plastik': 'plastic',
    'Leiter aus Holz': 'bulky',
    'Dingsbums aus Metall': 'metal',
  },
  danger: {
    'Karte mit Musik': 'electrical',
    'Spielzeug mit Motor': 'electrical',
    'Spielzeug ohne Akku und Kabel': 'plastic',
    Heizsocken: 'electrical',
    'Akku-Dingsbums': 'electrical',
    'Flasche mit Altöl': 'hazardous',
    'ölhaltige Lappen': 'hazardous',
    'Blumenkasten aus Asbest': 'hazardous',
    'Lametta, bleihaltig': 'hazardous',
  },
  'not sure': {
    xyzzy: undefined,
    '': undefined,
    '(),': undefined,
    Papierkrieg: undefined,
    Metallurgie: undefined,
    'Dingsbums für Papier': undefined,
    constructor: undefined,
  },
};

describe.each(Object.entries(KINDS))('%s', (_, cases) => {
  test.each(Object.entries(cases))('"%s" is %s', (query, destination) => {
    expect(identify(query)?.item.destination).toBe(destination);
  });
});

test('only what is in the catalogue as typed counts as listed', () => {
  expect(['Eierschale', 'Eierschaln', 'Kirschsaftflasche'].map((query) => identify(query)?.listed)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a query past the limit is not cut to an answer', () => {
  expect(identify(`Papier${' '.repeat(LONGEST_QUERY)}mit Akku`)).toBeUndefined();
});

test.each([
  'Akku-%',
  'Akku%',
  'elektrische %',
  '% (elektrisch)',
  '% mit Batterie',
  '%, batteriebetrieben',
  'LED %',
  '% with battery',
])('"%s" keeps every item out of the household bins', (pattern) => {
  const harmless = CATALOGUE.map(({ name }) => pattern.replace('%', name.de)).filter((query) => {
    const match = identify(query);
    return match && !isDangerous(match.item);
  });
  expect(harmless).toEqual([]);
});

test('a letter left out of a dangerous item never makes it harmless', () => {
  const typos = CATALOGUE.filter(isDangerous)
    .map(({ name }) => name.de)
    .filter((name) => /^\p{L}{8,}$/u.test(name))
    .flatMap((name) => [...name].map((_, i) => name.slice(0, i) + name.slice(i + 1)))
    // A new "oe" reads as an umlaut, which makes it two slips.
    .filter((typo) => !/[aouäöü]e/.test(typo));
  const harmless = typos.filter((query) => {
    const match = identify(query);
    return match && !isDangerous(match.item);
  });
  expect(harmless).toEqual([]);
});

test('any text gives an item of the catalogue or nothing', () => {
  const items = new Set<unknown>([...CATALOGUE, undefined]);
  const pieces = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(' ', ', ', '(', ' mit ', ' ohne ', 'leer', 'Glas', 'Öl', 'dose'),
  );
  fc.assert(
    fc.property(fc.array(pieces), (parts) => items.has(identify(parts.join(''))?.item)),
    { seed: 7, numRuns: 10_000 },
  );
});
