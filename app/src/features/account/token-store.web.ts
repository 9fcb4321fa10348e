import { readStored, removeStored, updateStored } from '@/device/storage';

const KEY = 'session';

export const readToken = (): Promise<string | null> => readStored(KEY);
export const storeToken = (token: string): Promise<void> => updateStored(KEY, () => token);
export const removeToken = (): Promise<void> => removeStored(KEY);
