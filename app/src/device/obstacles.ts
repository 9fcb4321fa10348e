// What the system's settings put in a reminder's way, and the way to each setting.
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { REMINDER_CHANNEL } from './notifications';

export type Obstacle = 'permission' | 'channel' | 'exactAlarms' | 'battery' | 'hibernation';
export type Permission = `${Notifications.PermissionStatus}`;

// Not `granted`, which Android leaves true when the app's notifications are switched off as a whole.
export const readPermission = async (): Promise<Permission> =>
  (await Notifications.getPermissionsAsync()).status;

/** Shows the system's question, unless it has been answered for good. */
export const askPermission = async (): Promise<Permission> =>
  (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status;

async function androidObstacles(): Promise<(Obstacle | false)[]> {
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL);
  return [
    !!channel && channel.importance < Notifications.AndroidImportance.DEFAULT && 'channel',
    !(await Notifications.getExactAlarmPermissionsAsync()).granted && 'exactAlarms',
    (await isBatteryOptimizationEnabledAsync()) && 'battery',
    // No Expo module can read this setting, and it is on unless the resident has changed it.
    Number(Platform.Version) >= 31 && 'hibernation',
  ];
}

export async function findObstacles(): Promise<Obstacle[]> {
  const { status, ios } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return ['permission'];
  const found =
    Platform.OS === 'android' ? await androidObstacles() : [ios?.allowsAlert === false && 'channel'];
  return found.filter((obstacle): obstacle is Obstacle => obstacle !== false);
}

function openAndroidSetting(obstacle: Obstacle): Promise<unknown> {
  const app = { 'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package };
  switch (obstacle) {
    case 'permission':
      return startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: app });
    case 'channel':
      return startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
        extra: { ...app, 'android.provider.extra.CHANNEL_ID': REMINDER_CHANNEL },
      });
    case 'exactAlarms':
      return Notifications.requestExactAlarmPermissionsAsync();
    case 'battery':
      return startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
    case 'hibernation':
      return Linking.openSettings();
  }
}

/** Asks for the permission where the system still lets the app, and otherwise opens the setting. */
export async function openSetting(obstacle: Obstacle): Promise<void> {
  if (obstacle === 'permission' && (await Notifications.getPermissionsAsync()).canAskAgain)
    await askPermission();
  // Some makers leave out a settings page. Every phone has the app's own.
  else if (Platform.OS === 'android') await openAndroidSetting(obstacle).catch(() => Linking.openSettings());
  else await Linking.openSettings();
}
