import { clockMovedTo, type Clock } from '@waste/core/days/berlin';
import { isDay } from '@waste/core/days/day';
import envPaths from 'env-paths';
import { number, object, string, type InferType } from 'yup';

const optional = string().trim();

const environmentSchema = object({
  HOST: optional.default('127.0.0.1'),
  PORT: number().typeError('PORT must be a number').integer().min(0).max(65_535).default(8080),
  PUBLIC_URL: optional.matches(/^https?:\/\/[^/]+\/?$/, 'PUBLIC_URL must look like https://example.org'),
  DATABASE_URL: optional,
  SMTP_URL: optional,
  WASTE_DATA_DIR: optional.default(envPaths('waste-calendar', { suffix: '' }).data),
  WASTE_TODAY: optional.test(
    'day',
    'WASTE_TODAY must be a date like 2027-01-31',
    (day) => !day || isDay(day),
  ),
  WASTE_UPSTREAM: optional.matches(/^https?:\/\/./, 'WASTE_UPSTREAM must be an http(s) URL'),
  WASTE_WEB_DIR: optional,
  WASTE_DISABLED_AUTHORITIES: optional,
  WASTE_PERMITTED_AUTHORITIES: optional,
  WASTE_MUNICIPALITIES_DIR: optional,
});

export type Settings = InferType<typeof environmentSchema>;

/** Throws a ValidationError that names the bad setting. An empty variable counts as unset. */
export const readSettings = (environment: NodeJS.ProcessEnv): Settings =>
  environmentSchema.validateSync(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    {
      stripUnknown: true,
    },
  );

export const clockOf = ({ WASTE_TODAY }: Settings): Clock =>
  WASTE_TODAY ? clockMovedTo(WASTE_TODAY, Date.now) : Date.now;
