// What a resident may type. Each message is the key of a text.
import { string, type StringSchema } from 'yup';
import { isDay, isWithin, type Day } from '../days/day.ts';
import { importWindow } from '../import/window.ts';
import { fold } from '../text/fold.ts';

const MAX_LABEL_LENGTH = 30;

const isTaken = (label: string, taken: string[]): boolean =>
  taken.some((other) => fold(other) === fold(label));

export const labelSchema = (taken: string[]): StringSchema<string> =>
  string()
    .trim()
    .required('invalid.label')
    .max(MAX_LABEL_LENGTH, 'invalid.label')
    .test('unique', 'invalid.labelTaken', (label) => !isTaken(label, taken));

/** `wanted`, numbered if another address has that name. */
export function freeLabel(wanted: string, taken: string[]): string {
  let label = wanted.slice(0, MAX_LABEL_LENGTH);
  for (let n = 2; isTaken(label, taken); n++) label = `${wanted.slice(0, MAX_LABEL_LENGTH - 4)} ${n}`;
  return label;
}

export const binNameSchema = string().trim().required('invalid.binName').max(80, 'invalid.binName');

export const daySchema = (today: Day): StringSchema<string> =>
  string()
    .required('invalid.date')
    .test('day', 'invalid.date', isDay)
    .test('window', 'invalid.dateWindow', (day) => !isDay(day) || isWithin(day, importWindow(today)));

export const calendarLinkSchema = string()
  .trim()
  .transform((link: string) => link.replace(/^(webcals?|https):/i, 'https:'))
  .required('invalid.link')
  .max(2000, 'invalid.tooLong')
  .matches(/^https:\/\/[^\s/]+\S*$/, 'invalid.link');
