import { distance } from 'fastest-levenshtein';
import { leastBy } from '../statistics.ts';
import { plain } from './calendar-words.ts';

const USUAL_NAMES =
  `Restmüll Restabfall Restmülltonne Hausmüll Haushaltsmüll Biomüll Bioabfall Biotonne Papier
  Altpapier Papiertonne Gelber Wertstofftonne Verpackungen Altglas Sperrmüll Sperrgut Sondermüll Problemmüll
  Schadstoffe Schadstoffmobil Schadstoffsammlung Problemmüllsammlung Grünschnitt Grünabfall Grüngut`.split(
    /\s+/,
  );

const SHORTEST_GARBLED = 6;
const LETTERS_PER_ERROR = 6;

/** Gives a bin's name back the umlauts that OCR drops. */
export const withUmlauts = (text: string): string =>
  text
    .replace(/(m)[uiü]{1,2}[l1I]{2}/gi, '$1üll')
    .replace(/(gr)un(?=[aegst]|\b)/gi, '$1ün')
    .replace(/(s)acke/gi, '$1äcke')
    .replace(/(abf)alle/gi, '$1älle')
    .replace(/(b)aume/gi, '$1äume')
    .replace(/(h)acksel/gi, '$1äcksel')
    .replace(/(beh)alter/gi, '$1älter')
    .replace(/(ger)ate/gi, '$1äte')
    .replace(/(t)ag(lich|ig)/gi, '$1äg$2')
    .replace(/(w)ochentl/gi, '$1öchentl');

/** The bin's name of which the word is a slight misreading. */
export function intendedName(word: string): string | undefined {
  if (word.length < SHORTEST_GARBLED) return undefined;
  const errorsOf = (name: string): number => distance(plain(name), plain(word));
  const nearest = leastBy(USUAL_NAMES, errorsOf)!;
  return errorsOf(nearest) <= Math.floor(nearest.length / LETTERS_PER_ERROR) ? nearest : undefined;
}
