import { fold } from '@waste/core/text/fold';
import { distance as editsBetween } from 'fastest-levenshtein';

const ABBREVIATIONS: [RegExp, string][] = [
  [/strasse\b/g, 'str'],
  [/pl\.|pl$/g, 'platz'],
  [/\bsankt\b/g, 'st'],
  [/\bdoktor\b/g, 'dr'],
  [/\bprofessor\b/g, 'prof'],
  [/\bbuergermeister\b/g, 'bgm'],
];

/** Equal for all spellings of one name: "Max-Müller-Str." and "max mueller straße". */
export function nameKey(name: string): string {
  const short = ABBREVIATIONS.reduce((text, [long, short]) => text.replace(long, short), fold(name).trim());
  // "Weg 1-3" must not become "Weg 13".
  return short.replace(/(\d)[^a-z\d]+(?=\d)/g, '$1_').replace(/[^a-z\d_]+/g, '');
}

export const sameName = (a: string, b: string): boolean => nameKey(a) === nameKey(b);

/** How far a name's key is from what was typed. Infinity means that it is not worth offering. */
export function distance(typed: string, key: string): number {
  const allowed = typed.length < 7 ? 1 : 2;
  const edits = Math.abs(typed.length - key.length) > allowed ? Infinity : editsBetween(typed, key);
  if (edits <= allowed) return edits;
  if (Math.min(typed.length, key.length) < 4) return Infinity;
  if (key.startsWith(typed) || typed.startsWith(key)) return 3;
  return key.includes(typed) ? 4 : Infinity;
}

const STREET_ENDING = /[\s-]*(str\.?|stra(ß|ss)e)$/i;

/** Spellings to try at a service that searches literally, the most promising first. */
export function searchTerms(street: string): string[] {
  const stem = street.replace(STREET_ENDING, '');
  const start = stem.length >= 3 ? stem : street;
  const umlauts = start
    .replace(/ae/g, 'ä')
    .replace(/oe/g, 'ö')
    .replace(/(?<![aeq])ue/g, 'ü');
  const joined = /-/.test(start) ? umlauts.replaceAll('-', ' ') : umlauts.replaceAll(' ', '-');
  return [...new Set([start, umlauts, joined, ...streetSpellings(street)])];
}

/** A street as typed, then with "…straße" and "…str.", for a service that wants its own spelling. */
export const streetSpellings = (street: string): string[] => [
  ...new Set([
    street,
    street.replace(/(s)tr(\.|asse)?$/i, '$1traße'),
    street.replace(/(s)tr(a(ß|ss)e)?$/i, '$1tr.'),
  ]),
];
