import { array, number, object, type InferType, type Schema } from 'yup';
import type { Change } from '../address/records.ts';
import { isChange } from '../address/schema.ts';
import { languageSchema } from './account.ts';

export const ACCOUNT_LIMITS = { addresses: 50, repeatRules: 500, characters: 4_000_000 };
export const MAX_CHANGES_PER_SYNC = 1000;

const count = number()
  .required()
  .integer()
  .min(0)
  .max(2 ** 31 - 1);
const change = object().required().test('change', 'is not a record of an address', isChange);

/** `POST /api/sync` */
export const syncRequestSchema = object({
  cursor: count,
  outbox: array(object({ sequence: count, change: change as unknown as Schema<Change> }).required())
    .required()
    .max(MAX_CHANGES_PER_SYNC),
  /** Of the account's mails and feed. */
  language: languageSchema,
});
export type SyncRequest = InferType<typeof syncRequestSchema>;

/** Something that the server tells each of an account's devices once. */
export interface PushNotice {
  kind: 'schedule-changed' | 'mail-missed';
  addressId: string;
}

export interface SyncReply {
  cursor: number;
  /** The server has this device's changes up to this sequence number. */
  acknowledged: number;
  /** What others changed since the request's cursor. If there is anything, the outbox was not taken. */
  changes: Change[];
  notices: PushNotice[];
}
