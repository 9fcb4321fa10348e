// What the stand-ins for the phone's native modules hold. Tests read and steer it.
export const device = {
  storage: new Map(),
  keychain: new Map(),
  /** By URI. */
  files: new Map(),
  /** The URI that the next file dialog answers with. */
  pickedFile: null,
  shared: [],
  printed: [],
  storageIsFull: false,
  language: 'en',
  isOnline: true,
  networkListeners: new Set(),
};

export function setOnline(isOnline) {
  device.isOnline = isOnline;
  for (const listener of device.networkListeners) listener({ isConnected: isOnline });
}

export function resetDevice() {
  for (const store of [device.storage, device.keychain, device.files]) store.clear();
  Object.assign(device, { pickedFile: null, shared: [], printed: [], storageIsFull: false, language: 'en' });
  setOnline(true);
}

/** Makes the next file dialog answer with this content. */
export function offerFile(content, name = 'calendar.ics') {
  device.pickedFile = `file:///documents/${name}`;
  device.files.set(device.pickedFile, Buffer.from(content));
  return device.pickedFile;
}

export class SQLiteStorage {
  getItemSync = (key) => device.storage.get(key) ?? null;
  removeItemSync = (key) => device.storage.delete(key);
  setItemSync(key, change) {
    const value = change(this.getItemSync(key));
    if (device.storageIsFull) throw new Error('database or disk is full');
    device.storage.set(key, value);
  }
}

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get size() {
    return device.files.get(this.uri)?.length ?? 0;
  }
  create = () => device.files.set(this.uri, Buffer.alloc(0));
  write = async (text) => device.files.set(this.uri, Buffer.from(text));
  bytes = async () => new Uint8Array(device.files.get(this.uri));
}
