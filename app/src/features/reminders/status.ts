import type { PlannedNotification } from '@waste/core/reminders/notification';
import { create } from 'zustand';
import type { Obstacle } from '@/device/obstacles';

export type Problem = Obstacle | 'failure';

interface Status {
  /** What the system held after the last replanning. Null until the first, and always on the web. */
  pending: PlannedNotification[] | null;
  problems: Problem[];
}

export const useReminderStatus = create<Status>(() => ({ pending: null, problems: [] }));

/** These stop reminders. The other problems may delay them, or stop them one day. */
export const stopsReminders = (problem: Problem): boolean =>
  problem === 'permission' || problem === 'channel' || problem === 'failure';
