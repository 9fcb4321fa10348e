// Jest set-up: puts the stand-ins in place of the native modules behind reminders and widgets.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('../../../../../node_modules/expo-notifications/src/Notifications.types'),
  ...jest.requireActual(
    '../../../../../node_modules/expo-notifications/src/NotificationChannelManager.types',
  ),
  ...require('./phone').notificationFunctions,
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => require('./phone').tasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: require('./phone').registerBackgroundTask,
}));
jest.mock('expo-battery', () => ({
  isBatteryOptimizationEnabledAsync: async () => require('./phone').phone.batteryOptimised,
}));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: async (...intent) => require('./phone').phone.openedSettings.push(intent),
}));
jest.mock('expo-widgets', () => ({ createWidget: require('../../widget/test/home-screen').createWidget }));

if (require('react-native').Platform.OS === 'android') {
  // Android 14, which hibernates unused apps.
  jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(34);
}
require('react-native').NativeModules.AndroidWidget =
  require('../../widget/test/home-screen').androidWidgetModule;
