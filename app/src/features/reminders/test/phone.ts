// The system's side of notifications and background tasks, as the libraries' Swift and Kotlin sources show it.
import type * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

type Request = Notifications.NotificationRequestInput & { identifier: string };
type Task = (event: { data?: unknown }) => Promise<unknown>;

const fresh = () => ({
  permission: 'undetermined',
  /** What the resident answers when the system asks. */
  answer: 'granted',
  timesAsked: 0,
  exactAlarms: false,
  batteryOptimised: true,
  refusesToSchedule: false,
  writes: 0,
  pending: new Map<string, Request & { at: number }>(),
  shown: new Map<string, Request & { at: number }>(),
  openedSettings: [] as unknown[],
});

export const phone = fresh();
export const categories = new Map<string, Notifications.NotificationAction[]>();
export const channels = new Map<string, Notifications.NotificationChannelInput>();
export const tasks = new Map<string, Task>();
const registered = { background: '', action: '' };
const listeners: ((response: unknown) => void)[] = [];

export const resetPhone = () => void Object.assign(phone, fresh());

const permissions = () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
});

async function scheduleNotificationAsync(request: Request) {
  const { identifier, content, trigger } = request;
  const { date, channelId } = trigger as { date?: number; channelId: string };
  if (phone.refusesToSchedule) throw new Error('Failed to schedule the notification.');
  if (date !== undefined && date <= Date.now()) throw new Error('The time interval must be greater than 0.');
  if (Platform.OS === 'android' && !channels.has(channelId))
    throw new Error(`There is no channel ${channelId}.`);
  if (content.categoryIdentifier && !categories.has(content.categoryIdentifier))
    throw new Error('Unknown category.');
  if (Object.values(content.data ?? {}).some((value) => value == null))
    throw new Error('Data must be a property list.');
  phone.writes++;
  if (date) phone.pending.set(identifier, { ...request, at: date });
  else if (phone.permission === 'granted') phone.shown.set(identifier, { ...request, at: Date.now() });
  if (phone.pending.size > (Platform.OS === 'ios' ? 64 : 500))
    throw new Error('Too many pending notifications.');
  return identifier;
}

export const notificationFunctions = {
  scheduleNotificationAsync,
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  cancelScheduledNotificationAsync: async (id: string) => void phone.pending.delete(id),
  getPresentedNotificationsAsync: async () => [...phone.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id: string) => void phone.shown.delete(id),
  setNotificationCategoryAsync: async (id, actions) => void categories.set(id, actions),
  // A channel's importance is the resident's once it exists.
  setNotificationChannelAsync: async (id, channel) =>
    void channels.set(id, { ...channel, importance: (channels.get(id) ?? channel).importance }),
  getNotificationChannelAsync: async (id: string) => channels.get(id) ?? null,
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    if (phone.permission === 'undetermined')
      Object.assign(phone, { permission: phone.answer, timesAsked: phone.timesAsked + 1 });
    return permissions();
  },
  getExactAlarmPermissionsAsync: async () => ({ granted: phone.exactAlarms }),
  requestExactAlarmPermissionsAsync: async () => ({ granted: (phone.exactAlarms = true) }),
  addNotificationResponseReceivedListener: (listener) => listeners.push(listener),
  getLastNotificationResponse: () => null,
  registerTaskAsync: async (name: string) => void (registered.action = name),
};

export const registerBackgroundTask = async (name: string) => void (registered.background = name);
export const runBackgroundTask = () => tasks.get(registered.background)!({});

export function comeBackToApp() {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === 'change') listener('active');
  }
}

/** Soonest first. */
export const pendingNotifications = () =>
  [...phone.pending.values()]
    .sort((a, b) => a.at - b.at)
    .map(({ identifier, at, content }) => ({ id: identifier, at, ...content }));

/** Rings what is due at the clock's present time. */
export function ringDue() {
  const due = pendingNotifications().filter(({ at }) => at <= Date.now());
  for (const { id } of due) {
    phone.shown.set(id, phone.pending.get(id)!);
    phone.pending.delete(id);
  }
  return due;
}

/** Taps a shown notification, or the button with this title on it. */
export async function pressNotification(id: string, button?: string) {
  const request = phone.shown.get(id)!;
  const { data, ...content } = request.content;
  const action =
    button && categories.get(content.categoryIdentifier!)!.find(({ buttonTitle }) => buttonTitle === button)!;
  const actionIdentifier = action ? action.identifier : 'expo.modules.notifications.actions.DEFAULT';
  const response = (request: unknown) => ({ actionIdentifier, notification: { date: Date.now(), request } });
  const isAndroidButton = action && Platform.OS === 'android';
  const task =
    isAndroidButton &&
    tasks.get(registered.action)!({
      data: response({ ...request, content: { ...content, dataString: JSON.stringify(data) } }),
    });
  if (!isAndroidButton) phone.shown.delete(id);
  for (const listener of listeners) listener(response(request));
  await task;
}
