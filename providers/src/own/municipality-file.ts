import { isDay } from '@waste/core/days/day';
import { array, lazy, mixed, object, string, type InferType, type ISchema } from 'yup';
import { MUNICIPALITY_NAMES } from '../places/places.ts';

const UNKNOWN_FIELD = '${path} has an unknown field: ${unknown}';
const LAST_DAY = '2099-12-31';

const day = string().test('day', '${path} must be a date like 2027-01-31', (text) =>
  typeof text === 'string' ? isDay(text) && text >= '2000' && text <= LAST_DAY : true,
);

const recordOf = <T>(
  value: ISchema<T>,
  key: (text: string) => boolean = () => true,
): ISchema<Record<string, T> | undefined> =>
  lazy((record: object | undefined) =>
    object(
      Object.fromEntries(
        Object.keys(record ?? {})
          .filter(key)
          .map((name) => [name, value]),
      ),
    ).noUnknown(UNKNOWN_FIELD),
  ) as ISchema<Record<string, T> | undefined>;

const ruleSchema = object({
  bin: string().required(),
  from: day.required(),
  until: day.required(),
  every: mixed<number | 'month'>()
    .required()
    .oneOf(['month', 1, 2, 3, 4, 5, 6, 7, 8], '${path} must be a number of weeks from 1 to 8, or "month"'),
}).noUnknown(UNKNOWN_FIELD);

const districtSchema = object({
  /** .ics files, relative to the municipality's file. */
  files: array(string().required()),
  /** For files that hold several tours: the ones that apply, as printed. */
  tours: array(string().required()),
  rules: array(ruleSchema.required()),
  streets: array(string().required()),
}).noUnknown(UNKNOWN_FIELD);

/** The file in which an operator describes a municipality. */
export const municipalityFileSchema = object({
  name: string().required(),
  link: string().required().url(),
  areas: array(
    string()
      .required()
      .test(
        'area',
        '${value} is no municipality key that "coverage" knows',
        (key) => key in MUNICIPALITY_NAMES,
      ),
  )
    .required()
    .min(1),
  districts: recordOf(districtSchema.required()),
  moved: recordOf(day.nullable().defined(), isDay),
})
  .noUnknown(UNKNOWN_FIELD)
  .label('the file');

export type MunicipalityFile = InferType<typeof municipalityFileSchema>;
