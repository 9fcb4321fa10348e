import type { Outgoing } from './exchange.ts';

const USER_AGENT = 'waste-calendar/0.1 (open-source bin-day reminder; looks up one address for its resident)';
const BOUNDARY = 'waste-calendar-form-boundary';

type Value = string | number | boolean;
/** A list repeats its field; undefined leaves it out. */
export type Fields = Record<string, Value | Value[] | undefined>;

/** With `form`, `multipart`, `json` or `body`, the request is a POST. */
export interface RequestOptions {
  query?: Fields;
  form?: Fields;
  multipart?: Fields;
  json?: unknown;
  body?: string;
  headers?: Record<string, string>;
  /** For a service that reads its query and form as ISO-8859-1. */
  latin1?: boolean;
  /** Statuses from 400 up that are an answer, not a failure. */
  accept?: number[];
  /** Shares the reply among lookups for an hour. For any request that needs no session. */
  keep?: boolean;
}

const pairsOf = (fields: Fields): [string, string][] =>
  Object.entries(fields).flatMap(([name, value = []]) =>
    [value].flat().map((one): [string, string] => [name, String(one)]),
  );

const escapeLatin1 = (text: string): string =>
  Buffer.from(text, 'latin1').toString('hex').toUpperCase().replace(/../g, '%$&');

function encode(fields: Fields, latin1 = false): string {
  const escape = (text: string): string =>
    latin1 ? text.replace(/[^\w.-]+/g, escapeLatin1) : encodeURIComponent(text);
  return pairsOf(fields)
    .map((pair) => pair.map(escape).join('='))
    .join('&');
}

function multipartBody(fields: Fields): string {
  const oneLine = (text: string): string => text.replace(/[\r\n]/g, ' ');
  const parts = pairsOf(fields).map(
    ([name, value]) =>
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${oneLine(name)}"\r\n\r\n${oneLine(value)}\r\n`,
  );
  return `${parts.join('')}--${BOUNDARY}--\r\n`;
}

function contentOf({
  form,
  multipart,
  json,
  body,
  latin1,
}: RequestOptions): [type: string, body: string] | [] {
  if (form) return ['application/x-www-form-urlencoded', encode(form, latin1)];
  if (multipart) return [`multipart/form-data; boundary=${BOUNDARY}`, multipartBody(multipart)];
  if (json !== undefined) return ['application/json', JSON.stringify(json)];
  return body === undefined ? [] : ['text/plain;charset=UTF-8', body];
}

export function outgoingOf(address: string | URL, options: RequestOptions): Outgoing {
  const url = new URL(address);
  url.search = [url.search.slice(1), encode(options.query ?? {}, options.latin1)].filter(Boolean).join('&');
  const [type, body] = contentOf(options);
  const own = Object.entries(options.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]);
  const headers = {
    accept: '*/*',
    'accept-encoding': 'identity',
    ...(type && { 'content-type': type }),
    ...Object.fromEntries(own),
    'user-agent': USER_AGENT,
  };
  return { url, method: type ? 'POST' : 'GET', headers, body };
}
