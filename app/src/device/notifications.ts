import type { NotificationCentre, PlannedNotification } from '@waste/core/reminders/notification';
import { isReminder } from '@waste/core/reminders/notification';
import type { Translator } from '@waste/core/texts/translate';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { now } from './clock';

export const REMINDER_CHANNEL = 'reminders';
const CHANGES_CHANNEL = 'changes';
const ACTION_TASK = 'notification-action';
/** Both systems refuse a time that has passed by the moment the request reaches them. */
const LEAST_DELAY_MS = 3000;

export interface Response {
  action: 'open' | 'done' | 'snooze';
  notification: PlannedNotification;
}

/** A notification carries its own plan, because iOS does not tell when a pending one will ring. */
function plannedIn({ identifier, content }: Notifications.NotificationRequest): PlannedNotification {
  // Android hands background tasks the data unparsed.
  const data = content.data ?? JSON.parse((content as { dataString?: string }).dataString ?? '{}');
  return { kind: 'announcement', at: 0, title: '', body: '', ...data, id: identifier };
}

const contentOf = (planned: PlannedNotification): Notifications.NotificationContentInput => ({
  title: planned.title,
  body: planned.body,
  data: JSON.parse(JSON.stringify(planned)),
  ...(isReminder(planned) && { categoryIdentifier: planned.bring ? 'bring' : 'putOut' }),
});

export const centre: NotificationCentre = {
  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(plannedIn),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async schedule(planned) {
    await Notifications.scheduleNotificationAsync({
      identifier: planned.id,
      content: { ...contentOf(planned), sound: true },
      // An instant, not a time of day, so that it rings at Berlin's time wherever the phone is.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(planned.at, now() + LEAST_DELAY_MS),
        channelId: REMINDER_CHANNEL,
      },
    });
  },
};

/** Quiet ones are for background runs, which mostly happen at night. */
export async function showNow(planned: PlannedNotification, { quiet }: { quiet: boolean }): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: planned.id,
    content: { ...contentOf(planned), sound: !quiet },
    trigger: { channelId: quiet ? CHANGES_CHANNEL : REMINDER_CHANNEL },
  });
}

/** Takes notifications that have rung off the screen. */
export async function dismissShown(isOver: (shown: PlannedNotification) => boolean): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isOver(plannedIn(request))) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Names the action buttons, and Android's channels, in the resident's language. */
export async function describeToSystem(t: Translator): Promise<void> {
  // iOS may suspend an app that it woke for a button before any script has run, and the press would be lost.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  const buttons = (done: string): Notifications.NotificationAction[] => [
    { identifier: 'done', buttonTitle: done, options },
    { identifier: 'snooze', buttonTitle: t('reminders.action.snooze'), options },
  ];
  await Notifications.setNotificationCategoryAsync('putOut', buttons(t('reminders.action.out')));
  await Notifications.setNotificationCategoryAsync('bring', buttons(t('reminders.action.brought')));
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL, {
    name: t('reminders.title'),
    importance: HIGH,
  });
  await Notifications.setNotificationChannelAsync(CHANGES_CHANNEL, {
    name: t('reminders.changes'),
    importance: DEFAULT,
    sound: null,
  });
}

/** Calls back once for each tap or button press, also for the one that started the app. */
export function onResponse(handle: (response: Response) => Promise<void>): void {
  // Android reports a press to both the listener and the task, and the task must last until it is handled.
  const handling = new Map<string, Promise<void>>();
  function handleOnce({ actionIdentifier, notification }: Notifications.NotificationResponse): Promise<void> {
    const action = actionIdentifier === 'done' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
    const key = `${action} ${notification.request.identifier} ${notification.date}`;
    const handled = handling.get(key) ?? handle({ action, notification: plannedIn(notification.request) });
    handling.set(key, handled);
    return handled;
  }

  Notifications.addNotificationResponseReceivedListener((response) => void handleOnce(response));
  const atStart = Notifications.getLastNotificationResponse();
  if (atStart) void handleOnce(atStart);
  if (Platform.OS !== 'android') return;
  defineTask<Notifications.NotificationTaskPayload>(ACTION_TASK, async ({ data }) => {
    if ('actionIdentifier' in data) await handleOnce(data);
  });
  Notifications.registerTaskAsync(ACTION_TASK).catch(console.warn);
}
