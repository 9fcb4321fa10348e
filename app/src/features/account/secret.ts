import { getRandomValues } from 'expo-crypto';

/** 32 random bytes in hex. */
export const newSecret = (): string =>
  Array.from(getRandomValues(new Uint8Array(32)), (byte) => byte.toString(16).padStart(2, '0')).join('');
