import { HOUR_MS } from '@waste/core/days/berlin';
import type { CookieJar } from 'tough-cookie';
import { Unavailable } from '../connector/stops.ts';
import type { HttpClient } from './client.ts';
import type { Outgoing } from './exchange.ts';
import type { Reply } from './reply.ts';
import { outgoingOf, type RequestOptions } from './request.ts';

const MOST_REDIRECTS = 5;
const MOST_REQUESTS = 60;
const LONGEST_CHAIN_MS = 40_000;
const REDIRECTS = [301, 302, 303, 307, 308];

/** One lookup's chain of requests, with cookies of its own. */
export class Session {
  readonly #client: HttpClient;
  readonly #started = performance.now();
  readonly #keptKeys: string[] = [];
  #requests = 0;
  #cookies: CookieJar | undefined;

  constructor(client: HttpClient) {
    this.#client = client;
  }

  /** Follows redirects, and throws on a status from 400 up. */
  fetch(url: string, options: RequestOptions = {}): Promise<Reply> {
    const outgoing = outgoingOf(url, options);
    if (!options.keep) return this.#follow(outgoing, options);
    const key = JSON.stringify(outgoing);
    this.#keptKeys.push(key);
    return this.#client.keep(key, () => this.#follow(outgoing, options));
  }

  async json<T>(url: string, options: RequestOptions = {}): Promise<T> {
    const headers = { accept: 'application/json', ...options.headers };
    return (await this.fetch(url, { ...options, headers })).json<T>();
  }

  /** For a page that says "too many requests": leaves its host alone, and gives the error to throw. */
  blockedBy(reply: Reply, hours = 1): Unavailable {
    const { host } = new URL(reply.url);
    this.#client.gate(host).pause(hours * HOUR_MS);
    return new Unavailable(`${host} has blocked this server`);
  }

  /** After a failure, which a kept error page or an expired id may have caused. */
  forgetKeptReplies(): void {
    for (const key of this.#keptKeys) this.#client.forget(key);
  }

  async #follow(first: Outgoing, { accept = [] }: RequestOptions): Promise<Reply> {
    let outgoing = first;
    for (let hop = 0; hop <= MOST_REDIRECTS; hop++) {
      const reply = await this.#send(outgoing);
      const { status, headers } = reply;
      if (status < 300 || accept.includes(status)) return reply;
      if (!REDIRECTS.includes(status) || !headers.location) {
        throw new Unavailable(`${outgoing.url.host} answered ${status}`);
      }
      const url = new URL(headers.location, outgoing.url);
      outgoing =
        status >= 307
          ? { ...outgoing, url }
          : outgoingOf(url, { headers: { accept: first.headers.accept ?? '' } });
    }
    throw new Unavailable(`${first.url.host} redirects without end`);
  }

  async #send(outgoing: Outgoing): Promise<Reply> {
    if (++this.#requests > MOST_REQUESTS || performance.now() - this.#started > LONGEST_CHAIN_MS) {
      throw new Unavailable(`${outgoing.url.host} takes too many steps or too long`);
    }
    const cookie = this.#cookies?.getCookieStringSync(outgoing.url.href);
    const reply = await this.#client.send({
      ...outgoing,
      headers: { ...(cookie && { cookie }), ...outgoing.headers },
    });
    for (const line of reply.headers['set-cookie'] ?? []) {
      // Loaded late, because most lookups meet no cookie and the command line should start quickly.
      const { CookieJar } = await import('tough-cookie');
      (this.#cookies ??= new CookieJar()).setCookieSync(line, outgoing.url.href, { ignoreError: true });
    }
    return reply;
  }
}
