import { HOUR_MS, type Clock } from '@waste/core/days/berlin';
import { LRUCache } from 'lru-cache';
import { Unavailable } from '../connector/stops.ts';
import { exchange, type Outgoing } from './exchange.ts';
import { HostGate } from './host-gate.ts';
import { isLocalHost } from './public-address.ts';
import type { Reply } from './reply.ts';

const TIMEOUT_MS = 15_000;
/** Lists hold ids, and an id that is kept too long may come to mean another street. */
const KEEP_MS = HOUR_MS;
const KEPT_BYTES = 48 * 1024 * 1024;

export interface ClientOptions {
  clock: Clock;
  /** Sends a request for `https://HOST/PATH` to `upstream/HOST/PATH`. */
  upstream?: string;
  /** For one request, up to the last byte of its reply. */
  timeoutMs?: number;
}

/** The one way out to providers, shared by all lookups. */
export class HttpClient {
  readonly #options: ClientOptions;
  readonly #gates = new LRUCache<string, HostGate>({ max: 2000 });
  readonly #kept: LRUCache<string, Reply, () => Promise<Reply>>;

  constructor(options: ClientOptions) {
    this.#options = options;
    this.#kept = new LRUCache({
      maxSize: KEPT_BYTES,
      sizeCalculation: ({ bytes }) => bytes.length + 1000,
      ttl: KEEP_MS,
      ttlResolution: 0,
      ttlAutopurge: true,
      perf: { now: options.clock },
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => context(),
    });
  }

  gate(host: string): HostGate {
    const gate = this.#gates.get(host) ?? new HostGate(host, this.#options.clock);
    this.#gates.set(host, gate);
    return gate;
  }

  async send(outgoing: Outgoing): Promise<Reply> {
    const { protocol, hostname, host } = outgoing.url;
    if (!/^https?:$/.test(protocol) || isLocalHost(hostname)) {
      throw new Unavailable(`refused to follow a link to ${protocol}//${host}`);
    }
    const gate = this.gate(host);
    await gate.enter();
    const signal = AbortSignal.timeout(this.#options.timeoutMs ?? TIMEOUT_MS);
    try {
      const reply = await exchange(outgoing, signal, this.#options.upstream);
      gate.answered(reply);
      return reply;
    } catch (error) {
      gate.failed();
      if (error instanceof Unavailable) throw error;
      const cause = signal.aborted
        ? 'no answer in time'
        : ((error as NodeJS.ErrnoException).code ?? String(error));
      throw new Unavailable(`${host}: ${cause}`);
    }
  }

  /** The reply kept under this key, or one that is under way, or else a new one. */
  keep(key: string, request: () => Promise<Reply>): Promise<Reply> {
    return this.#kept.forceFetch(key, { context: request });
  }

  forget(key: string): void {
    this.#kept.delete(key);
  }
}
