import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session';
// Readable for a background sync while the phone is locked. Never in a backup, because a session is one device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);
export const storeToken = (token: string): Promise<void> => setItemAsync(KEY, token, OPTIONS);
export const removeToken = (): Promise<void> => deleteItemAsync(KEY, OPTIONS);
