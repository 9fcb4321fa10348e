import type { IncomingHttpHeaders } from 'node:http';

export class Reply {
  /** Where the reply came from, after redirects. */
  readonly url: string;
  readonly status: number;
  readonly headers: IncomingHttpHeaders;
  readonly bytes: Uint8Array;

  constructor(url: string, status: number, headers: IncomingHttpHeaders, bytes: Uint8Array) {
    this.url = url;
    this.status = status;
    this.headers = headers;
    this.bytes = bytes;
  }

  /** In the charset that the reply declares, unless the connector knows better. */
  text(charset = /charset="?([\w-]+)/i.exec(this.headers['content-type'] ?? '')?.[1]): string {
    return new TextDecoder(charset).decode(this.bytes);
  }

  /** The shape is not checked: reading a field that is missing fails the lookup as unavailable. */
  json<T>(): T {
    return JSON.parse(this.text()) as T;
  }
}
