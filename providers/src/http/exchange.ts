import { request as plainRequest, type IncomingMessage } from 'node:http';
import { request as secureRequest } from 'node:https';
import { Unavailable } from '../connector/stops.ts';
import { lookupPublic } from './public-address.ts';
import { Reply } from './reply.ts';

/** The largest street list seen has 1.1 MB. */
const MOST_BYTES = 8 * 1024 * 1024;

export interface Outgoing {
  url: URL;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
}

/** One request and its whole reply. The signal also ends a body that drips. */
export async function exchange(
  { url, method, headers, body }: Outgoing,
  signal: AbortSignal,
  upstream?: string,
): Promise<Reply> {
  const target = upstream
    ? new URL(`${upstream.replace(/\/$/, '')}/${url.host}${url.pathname}${url.search}`)
    : url;
  const request = target.protocol === 'https:' ? secureRequest : plainRequest;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(target, { method, headers, signal, ...(!upstream && { lookup: lookupPublic }) }, resolve)
      .on('error', reject)
      .end(body);
  });

  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > MOST_BYTES) throw new Unavailable(`${url.host} sent over ${MOST_BYTES} bytes`);
    chunks.push(chunk);
  }
  // A body without a length seems complete when its socket is closed for being late.
  signal.throwIfAborted();
  return new Reply(url.href, response.statusCode ?? 0, response.headers, Buffer.concat(chunks));
}
