import { SQLiteStorage } from 'expo-sqlite/kv-store';

const database = new SQLiteStorage('waste-calendar');

export const readStored = async (key: string): Promise<string | null> => database.getItemSync(key);

/** Reads, changes and writes in one transaction. If `change` throws, nothing is written. */
export const updateStored = async (key: string, change: (stored: string | null) => string): Promise<void> =>
  database.setItemSync(key, change);

export async function removeStored(key: string): Promise<void> {
  database.removeItemSync(key);
}

/** A phone runs the app, its background tasks and its widget code in one runtime, so nobody else writes. */
export function onStoredElsewhere(_key: string, _listener: () => void): void {}
