import { clockMovedTo, type Clock } from '@waste/core/days/berlin';
import { isDay } from '@waste/core/days/day';
import envPaths from 'env-paths';
import { number, object, string, type InferType } from 'yup';

const optional = string().trim();
const wholeNumber = number().typeError('${path} must be a number').integer();

const environmentSchema = object({
  HOST: optional.default('127.0.0.1'),
  PORT: wholeNumber.min(0).max(65_535).default(8080),
  PUBLIC_URL: optional.matches(/^https?:\/\/[^/]+\/?$/, 'PUBLIC_URL must look like https://example.org'),
  DATABASE_URL: optional,
  SMTP_URL: optional.matches(/^smtps?:\/\/./, 'SMTP_URL must start with smtp:// or smtps://'),
  MAIL_FROM: optional,
  WASTE_DATA_DIR: optional.default(envPaths('waste-calendar', { suffix: '' }).data),
  WASTE_TODAY: optional.test(
    'day',
    'WASTE_TODAY must be a date like 2027-01-31',
    (day) => !day || isDay(day),
  ),
  WASTE_UPSTREAM: optional.matches(/^https?:\/\/./, 'WASTE_UPSTREAM must be an http(s) URL'),
  WASTE_WEB_DIR: optional,
  WASTE_TRUST_PROXY: optional,
  WASTE_RATE_LIMITS: optional.oneOf(['on', 'off'] as const).default('on'),
  WASTE_PRIVACY_FILE: optional,
  WASTE_IMPRINT_FILE: optional,
  WASTE_PRICE_CENTS: wholeNumber.min(0).max(10_000).default(0),
  WASTE_PAGE_SECONDS: wholeNumber.min(1).max(300).default(30),
  WASTE_UPLOADS_MB: wholeNumber.min(1).default(2000),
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
