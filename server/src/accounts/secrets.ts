import { hash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('hex');

/** A fast hash is enough where one of the parts is a long random secret. */
export const hashOf = (...parts: string[]): string => hash('sha256', parts.join('\n'), 'base64url');
