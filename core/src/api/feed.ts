import { array, boolean, object, string, type InferType } from 'yup';
import { secretSchema } from './account.ts';
import { ACCOUNT_LIMITS } from './sync.ts';

/** `PUT /api/feed/options` */
export const feedOptionsSchema = object({
  /** Null is every address, also those added later. */
  addressIds: array(string().required().uuid()).max(ACCOUNT_LIMITS.addresses).defined().nullable(),
  /** Whether the calendar app rings, at each address's reminder time. */
  alarm: boolean().required(),
});
export type FeedOptions = InferType<typeof feedOptionsSchema>;

/** `PUT /api/feed`, which revokes the link before it. */
export const feedSchema = feedOptionsSchema.shape({ token: secretSchema });
export type Feed = InferType<typeof feedSchema>;

/** The answer of every route under `/api/feed`. */
export interface FeedReply {
  feed: Feed | null;
}

export const feedPath = (token: string): string => `/feed/${token}.ics`;
