import { createStore, del, get, update } from 'idb-keyval';

const database = createStore('waste-calendar', 'documents');
const otherTabs = new BroadcastChannel('waste-calendar');

export const readStored = async (key: string): Promise<string | null> =>
  (await get<string>(key, database)) ?? null;

/** One IndexedDB transaction, so two tabs never write over each other. */
export async function updateStored(key: string, change: (stored: string | null) => string): Promise<void> {
  await update<string>(key, (stored) => change(stored ?? null), database);
  otherTabs.postMessage(key);
}

export async function removeStored(key: string): Promise<void> {
  await del(key, database);
  otherTabs.postMessage(key);
}

export function onStoredElsewhere(key: string, listener: () => void): void {
  otherTabs.addEventListener('message', ({ data }) => data === key && listener());
}
