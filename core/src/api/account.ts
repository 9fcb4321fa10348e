import { object, string, type InferType } from 'yup';
import { LANGUAGES } from '../texts/bilingual.ts';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;
const FEWEST_DIFFERENT_DIGITS = 8;

// One plain mailbox: no name, quote, comma or line break that a mail header would read as something else.
const MAILBOX =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d][\p{L}\d-]*\.)+[\p{L}][\p{L}\d-]+$/u;

// Each message is the key of a text, so that forms and the API share one rule.
export const emailSchema = string()
  .trim('invalid.email')
  .required('invalid.email')
  .max(254, 'invalid.email')
  .matches(MAILBOX, 'invalid.email');

export const codeSchema = string()
  .transform((code: string) => code.replace(/[\s-]/g, ''))
  .required('account.invalidCode')
  .matches(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'account.invalidCode');

/** 32 random bytes in hex, made on the device. Real ones practically always use more than 8 of the 16 digits. */
export const secretSchema = string()
  .required()
  .matches(/^[0-9a-f]{64}$/, 'must be 32 bytes in lower-case hex')
  .test('random', 'must be random', (secret) => new Set(secret).size >= FEWEST_DIFFERENT_DIGITS);

export const languageSchema = string().required().oneOf(LANGUAGES);

/** `GET /api/sign-in`: where codes go. `console` is for a server that only its own machine can reach. */
export interface SignInOffer {
  delivery: 'mail' | 'console' | 'off';
}

/** `POST /api/sign-in/code` */
export const codeRequestSchema = object({
  email: emailSchema,
  language: languageSchema,
  /** A code works only together with this, so nobody else can use it or use up its tries. */
  attempt: secretSchema,
});
export type CodeRequest = InferType<typeof codeRequestSchema>;

/** `POST /api/sign-in` */
export const signInSchema = codeRequestSchema.shape({ code: codeSchema });
export type SignInRequest = InferType<typeof signInSchema>;

export interface Account {
  accountId: string;
  email: string;
}

export interface SignedIn extends Account {
  /** For the header `Authorization: Bearer`. */
  token: string;
}
