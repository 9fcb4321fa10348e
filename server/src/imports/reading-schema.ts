import { CATEGORIES } from '@waste/core/bins/category';
import { isDay } from '@waste/core/days/day';
import type { DocumentReading } from '@waste/core/import/reading';
import { array, number, object, string } from 'yup';

const MOST_EVENTS = 50_000;

const share = number().required();
const count = number().integer().min(0).required();
const area = object({ page: count, left: share, top: share, width: share, height: share });
const date = object({
  date: string()
    .required()
    .test('day', (day) => isDay(day)),
  confidence: number().min(0).max(1).required(),
  district: string(),
  area,
});

const readingSchema = object({
  events: array(
    date.shape({ bin: string().required(), category: string().oneOf(CATEGORIES).required() }).required(),
  )
    .max(MOST_EVENTS)
    .required(),
  districts: array(string().required()).required(),
  skipped: count,
  unknownMarks: array(
    object({
      id: string().required(),
      text: string().defined(),
      colour: string().required(),
      area: area.required(),
      dates: array(date.required()).max(MOST_EVENTS).required(),
    }).required(),
  ).required(),
  missing: array(
    string()
      .oneOf(['year', 'month'] as const)
      .required(),
  ).required(),
  pageCount: count,
}).required();

/** Throws for anything else: a reader can be swapped, and its output goes to the app as it is. */
export const checkedReading = (output: unknown): DocumentReading =>
  readingSchema.validateSync(output, { strict: true });
