import type { Instant } from '../days/berlin.ts';
import type { Day } from '../days/day.ts';
import type { Reminder } from './due.ts';
import type { Words } from './words.ts';

/** A notification that is about the reminders themselves, not about a collection. */
export type WarningKind = 'datesEnding' | 'datesEnded' | 'planEnding' | 'hibernation' | 'interrupted';

export interface PlannedNotification extends Words {
  /** Stays the same when the time or the words change, so that writing it again replaces it. */
  id: string;
  kind: Reminder['kind'] | WarningKind | 'announcement';
  at: Instant;
  /** What a tap opens. */
  addressId?: string;
  day?: Day;
  /** The waste is taken to a stop, so it is never "out". */
  bring?: boolean;
}

export const isReminder = ({ kind }: PlannedNotification): boolean =>
  kind === 'evening' || kind === 'morning' || kind === 'snooze';

/** The app's route for an address's day, which a notification or widget opens. */
export const pathToDay = (addressId: string, day?: Day): string =>
  `/?address=${addressId}${day ? `&day=${day}` : ''}`;

/** The system's store of notifications that have yet to ring. */
export interface NotificationCentre {
  pending(): Promise<PlannedNotification[]>;
  /** Replaces a pending one of the same id. One whose time has passed rings at once. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface SystemLimits {
  /** How many notifications may be pending at once. */
  capacity: number;
  horizonDays: number;
  /** Days without use after which the resident is warned that the system will put the app to sleep. */
  warnOfSleepAfterDays?: number;
}

export const IOS_LIMITS: SystemLimits = { capacity: 64, horizonDays: Infinity };
/** Android allows 500 alarms, and hibernates an app after about 90 days without use. */
export const ANDROID_LIMITS: SystemLimits = { capacity: 400, horizonDays: 365, warnOfSleepAfterDays: 75 };
