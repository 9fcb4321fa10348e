import { fold } from '@waste/core/text/fold';
import { distance } from 'fastest-levenshtein';

/** Folded text in which "ü", "ue" and the "u" that OCR makes of them are the same. */
export const plain = (text: string): string => fold(text).replace(/([aou])e/g, '$1');

const MONTHS = [
  'januar janner january janvier jan',
  'februar feber february fevrier feb febr',
  'marz march mars mar mrz',
  'april avril apr',
  'mai may',
  'juni june juin jun',
  'juli july juillet jul',
  'august aout aug',
  'september septembre sep sept',
  'oktober october octobre okt oct',
  'november novembre nov',
  'dezember december decembre dez dec',
].map((names) => names.split(' '));

const WEEKDAYS = [
  'montag montags monday mo mon',
  'dienstag dienstags tusday di die tu',
  'mittwoch mittwochs wednesday mi mit wed',
  'donnerstag donnerstags thursday do don thu',
  'freitag freitags friday fr fre fri',
  'samstag samstags sonnabend sonnabends saturday sa sam sat',
  'sonntag sonntags sunday so son sun',
].map((names) => names.split(' '));

/** Longer names are still known with a letter or two misread. */
const SHORTEST_GARBLED = 6;

const HOLIDAY =
  /neujahr|konig|karfreitag|oster|pfingst|himmelf|leichnam|feiertag|ferien|arbeit|einheit|reformation|heilig|bettag|advent|weihnacht(?!sb)|silvester|rosenmontag|fastnacht|fasching|aschermittwoch|grundonnerstag|muttertag/;

function indexIn(table: string[][], text: string): number {
  const letters = /^\W*([a-z]+)/.exec(plain(text))?.[1] ?? '';
  const exact = table.findIndex((names) => names.includes(letters));
  if (exact >= 0 || letters.length < SHORTEST_GARBLED) return exact;
  return table.findIndex(
    ([name = '']) =>
      distance(name, letters) <= (name.length < 8 ? 1 : 2) &&
      Math.abs(name.length - letters.length) < 2 &&
      name[0] === letters[0],
  );
}

/** The month that the text starts with. January is 1. */
export const monthNamed = (text: string): number | null => indexIn(MONTHS, text) + 1 || null;

/** The weekday that the text starts with. Monday is 0. */
export function weekdayNamed(text: string): number | null {
  const index = indexIn(WEEKDAYS, text);
  return index < 0 ? null : index;
}

export const SATURDAY = 5;
export const SUNDAY = 6;

export const namesHoliday = (text: string): boolean => HOLIDAY.test(plain(text));

/** The years in a text. The digits of a postcode or a phone number are none. */
export const yearsIn = (text: string): number[] => (text.match(/(?<!\d)20[0-4]\d(?!\d)/g) ?? []).map(Number);
