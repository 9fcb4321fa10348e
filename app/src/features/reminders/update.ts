import type { Day } from '@waste/core/days/day';
import { fallBackToEmail } from '@waste/core/reminders/changes';
import { ANDROID_LIMITS, IOS_LIMITS } from '@waste/core/reminders/notification';
import type { Snooze } from '@waste/core/reminders/plan';
import { replan } from '@waste/core/reminders/replan';
import { isOver } from '@waste/core/reminders/shown';
import { reminderEmail } from '@waste/core/sync/state';
import type { Language } from '@waste/core/texts/bilingual';
import { AppState, Platform } from 'react-native';
import { now } from '@/device/clock';
import { centre, describeToSystem, dismissShown } from '@/device/notifications';
import { findObstacles, readPermission } from '@/device/obstacles';
import { readStored, updateStored } from '@/device/storage';
import { currentT } from '@/store/language';
import { applyEdit, useStore } from '@/store/store';
import { currentDay } from '@/store/today';
import { useReminderStatus } from './status';

interface Occasion {
  inUse?: boolean;
  snooze?: Snooze;
}

const LAST_USE_KEY = 'last-use';

let describedIn: Language | undefined;
/** Whether Android's alarms were exact when this process last set them all. */
let armedExactly: boolean | undefined;

async function lastDayOfUse(inUse: boolean): Promise<Day> {
  if (!inUse) return (await readStored(LAST_USE_KEY)) ?? currentDay();
  // A full storage must not stop the reminders. An older day only makes a warning come sooner.
  await updateStored(LAST_USE_KEY, currentDay).catch(console.warn);
  return currentDay();
}

async function update({ inUse = AppState.currentState !== 'background', snooze }: Occasion): Promise<void> {
  const { status, state } = useStore.getState();
  // Data that cannot be read is not "no addresses": the reminders that are set must stay.
  if (status !== 'ready') return;
  const { household } = state;
  const t = currentT();
  if (describedIn !== t.language) await describeToSystem(t);
  describedIn = t.language;

  const problems = await findObstacles();
  const isAndroid = Platform.OS === 'android';
  const allowed = !problems.includes('permission');
  const exact = !problems.includes('exactAlarms');
  // Android drops alarms when it stops the app, and makes them exact only as they are set.
  const rearm = isAndroid && armedExactly !== exact;
  const limits = isAndroid ? ANDROID_LIMITS : IOS_LIMITS;
  const lastUse = await lastDayOfUse(inUse);
  await replan(centre, { household, now: now(), t, limits, lastUse, snooze, allowed, rearm });
  if (allowed) armedExactly = exact;
  await dismissShown((shown) => isOver(shown, household, currentDay()));
  useReminderStatus.setState({ pending: await centre.pending(), problems });

  if (
    reminderEmail(state.sync) &&
    fallBackToEmail(household).length > 0 &&
    (await readPermission()) === 'denied'
  ) {
    await applyEdit(fallBackToEmail);
  }
}

let queue = Promise.resolve();

/** Brings the system's notifications in line with the stored data, one run at a time. A failure shows as a banner. */
export function updateReminders(occasion: Occasion = {}): Promise<void> {
  queue = queue
    .then(() => update(occasion))
    .catch(() => useReminderStatus.setState({ problems: ['failure'] }));
  return queue;
}
