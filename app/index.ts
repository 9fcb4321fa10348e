import 'expo-router/entry';
import { keepAppOffline } from './src/device/page';
import { startSync } from './src/features/account/sync';
import { startReminders } from './src/features/reminders/start';

// Here and not in a screen, because background runs draw none.
startReminders();
startSync();
keepAppOffline();
