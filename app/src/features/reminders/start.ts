import { berlinTime } from '@waste/core/days/berlin';
import { pathToDay } from '@waste/core/reminders/notification';
import { snoozeOf } from '@waste/core/reminders/plan';
import { announcements } from '@waste/core/reminders/shown';
import { setDone } from '@waste/core/schedule/schedule-changes';
import { reminderEmail } from '@waste/core/sync/state';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { runInBackground } from '@/device/background';
import { now } from '@/device/clock';
import { dismissShown, onResponse, showNow, type Response } from '@/device/notifications';
import { showToast } from '@/device/toast';
import { syncNow } from '@/features/account/sync';
import { refreshSources } from '@/features/refresh/refresh';
import { startWidget, updateWidget } from '@/features/widget/update';
import { edit } from '@/store/edit';
import { currentT } from '@/store/language';
import { loadState, useStore } from '@/store/store';
import { useReminderStatus } from './status';
import { updateReminders } from './update';

/** The route of a tapped notification, which waits here until there is a navigator. */
const useTapped = create<{ path: string | null }>(() => ({ path: null }));

const inputsOf = ({ status, state }: ReturnType<typeof useStore.getState>): unknown[] => [
  status,
  state.household,
  state.activeId,
  state.language,
  reminderEmail(state.sync),
];

async function updateOutputs(): Promise<void> {
  await Promise.all([updateReminders(), updateWidget().catch(console.warn)]);
}

async function respond({ action, notification }: Response): Promise<void> {
  const { addressId, day, id } = notification;
  await loadState();
  const t = currentT();
  const snooze = action === 'snooze' ? snoozeOf(notification, now()) : undefined;
  const isDone = action === 'done' && addressId && day && (await edit(setDone(addressId, day, true)));
  if (action === 'open' && addressId) useTapped.setState({ path: pathToDay(addressId, day) });
  await updateReminders({ inUse: true, snooze });
  // Android leaves a notification on screen after one of its buttons was pressed.
  await dismissShown((shown) => shown.id === id);
  // With the app open, sync follows every change by itself.
  if (AppState.currentState === 'background') return syncNow();
  if (isDone) showToast(t('reminders.markedDone'));
  const isSnoozed = useReminderStatus.getState().pending?.some(({ at }) => at === snooze?.at);
  if (snooze && isSnoozed) showToast(t('reminders.snoozed', { time: berlinTime(snooze.at) }));
}

async function refreshAndAnnounce(): Promise<void> {
  const before = await loadState();
  if (!before) throw new Error('The stored data cannot be read.');
  // First, in case the system ends this run while it waits for the network.
  await updateOutputs();
  await syncNow();
  await refreshSources();
  const { household } = useStore.getState().state;
  for (const announcement of announcements(before.household, household, now(), currentT())) {
    await showNow(announcement, { quiet: true }).catch(console.warn);
  }
  await Promise.all([updateOutputs(), syncNow()]);
}

/** Keeps notifications and widgets up to date. Call it as the bundle loads: background runs draw no screen. */
export function startReminders(): void {
  startWidget();
  runInBackground(refreshAndAnnounce);
  onResponse(respond);
  AppState.addEventListener('change', (state) => state === 'active' && void updateOutputs());
  useStore.subscribe((store, before) => {
    if (!shallow(inputsOf(store), inputsOf(before))) void updateOutputs();
  });
}

/** Opens the day of a tapped notification. For the component that draws the navigator. */
export function useOpenTappedNotification(): void {
  const path = useTapped((tapped) => tapped.path);
  useEffect(() => {
    if (!path) return;
    useTapped.setState({ path: null });
    // `dismissTo` would stay on whichever tab is open.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }, [path]);
}
