import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';

/** A file's text, whichever encoding it was saved in. */
export const decodeText = (bytes: Uint8Array): string => legacyHookDecode(bytes, detect(bytes) ?? undefined);
