// Jest set-up: puts the stand-ins of ./device in place of native modules.
require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite/kv-store', () => ({ SQLiteStorage: require('./device').SQLiteStorage }));
jest.mock('expo-file-system', () => ({ File: require('./device').File, Paths: { cache: 'file:///cache' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: require('./device').device.language }],
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const { pickedFile: uri, files } = require('./device').device;
    return uri
      ? { canceled: false, assets: [{ uri, name: uri.split('/').pop(), size: files.get(uri).length }] }
      : { canceled: true, assets: null };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => require('./device').device.shared.push(uri) }));
jest.mock('expo-print', () => ({
  printAsync: async ({ html }) => require('./device').device.printed.push(html),
}));
jest.mock('expo-secure-store', () => {
  const { keychain } = require('./device').device;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('@react-native-community/netinfo', () => {
  const { device } = require('./device');
  return {
    configure() {},
    addEventListener(listener) {
      device.networkListeners.add(listener);
      listener({ isConnected: device.isOnline });
    },
  };
});
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return (props) => require('react').createElement(View, { ...props, testID: 'system-picker' });
});

// Expo's fetch is native too. Node's takes its place, and fails like it in airplane mode.
const { fetch, ...classes } = outside.network;
Object.assign(globalThis, classes);
globalThis.fetch = (...request) =>
  require('./device').device.isOnline
    ? fetch(...request)
    : Promise.reject(new TypeError('Network request failed'));
