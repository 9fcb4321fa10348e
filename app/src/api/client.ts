import type { ErrorBody } from '@waste/core/api/errors';
import type { TextKey } from '@waste/core/texts/translate';
import { Platform } from 'react-native';

/** The web app talks to the server that it came from; a phone build is told which. */
export const serverUrl = (): string =>
  Platform.OS === 'web' ? location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');

const TIMEOUT_MS = 60_000;

export class ApiFailure extends Error {
  /** 0 if no answer came. */
  readonly status: number;
  readonly code: string;

  constructor(status: number, { error, message }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = error;
  }
}

interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Sent as JSON, or as it is if it is bytes. */
  body?: object;
  headers?: Record<string, string>;
  token?: string;
  timeoutMs?: number;
}

/** Calls `/api/PATH`: GET without a body, POST with one. Every failure is an `ApiFailure`. */
export async function callApi<Answer>(path: string, options: RequestOptions = {}): Promise<Answer> {
  const { body, headers, token, method = body ? 'POST' : 'GET', timeoutMs = TIMEOUT_MS } = options;
  const isBytes = body instanceof Uint8Array;
  try {
    const response = await fetch(`${serverUrl()}/api/${path}`, {
      method,
      headers: {
        ...headers,
        ...(body && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const answer: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new ApiFailure(response.status, answer as ErrorBody);
    return answer as Answer;
  } catch (error) {
    throw error instanceof ApiFailure
      ? error
      : new ApiFailure(0, { error: 'unreachable', message: String(error) });
  }
}

/** The text for a failure that the caller has no better words for. */
export const failureText = (error: unknown): TextKey =>
  error instanceof ApiFailure && error.status === 429 ? 'common.tooManyRequests' : 'common.serverUnreachable';
