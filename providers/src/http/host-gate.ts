import { HOUR_MS, MINUTE_MS, type Clock, type Instant } from '@waste/core/days/berlin';
import { Unavailable } from '../connector/stops.ts';
import type { Reply } from './reply.ts';

const BURST = 20;
const GAP_MS = 250;
const LONGEST_WAIT_MS = 10_000;
const FAILURES_BEFORE_PAUSE = 3;
const FIRST_PAUSE_MS = 30_000;
const LONGEST_BACKOFF_MS = 30 * MINUTE_MS;
const LONGEST_RETRY_AFTER_MS = 24 * HOUR_MS;

/** Not 500, with which some services answer a misspelt street. */
const HOST_TROUBLE = [403, 502, 503, 504];

/** Paces the requests to one host, and leaves it alone when it fails or asks for that. */
export class HostGate {
  readonly #host: string;
  readonly #clock: Clock;
  /** When the requests admitted so far will have been paid for, at one per gap. */
  #busyUntil: Instant = 0;
  #pausedUntil: Instant = 0;
  #failures = 0;

  constructor(host: string, clock: Clock) {
    this.#host = host;
    this.#clock = clock;
  }

  /** Resolves when a request may go. It refuses at once rather than queue for long. */
  async enter(): Promise<void> {
    this.#refuseWhilePaused();
    const now = this.#clock();
    const busyUntil = Math.max(this.#busyUntil, now) + GAP_MS;
    const wait = busyUntil - now - BURST * GAP_MS;
    if (wait > LONGEST_WAIT_MS) throw new Unavailable(`too many requests are waiting for ${this.#host}`);
    this.#busyUntil = busyUntil;
    if (wait > 0) await new Promise((resolve) => setTimeout(resolve, wait));
    this.#refuseWhilePaused();
  }

  answered({ status, headers }: Reply): void {
    const retryAfter = status >= 400 ? headers['retry-after'] : undefined;
    if (retryAfter) {
      const ms = /^\d+$/.test(retryAfter)
        ? Number(retryAfter) * 1000
        : Date.parse(retryAfter) - this.#clock();
      this.pause(Math.min(Number.isNaN(ms) ? FIRST_PAUSE_MS : ms, LONGEST_RETRY_AFTER_MS));
    } else if (status === 429) {
      this.#failures = Math.max(this.#failures, FAILURES_BEFORE_PAUSE);
      this.failed();
    } else if (HOST_TROUBLE.includes(status)) {
      this.failed();
    } else {
      this.#failures = 0;
    }
  }

  failed(): void {
    // Requests that were already under way fail for the same cause, and do not lengthen the pause.
    if (this.#clock() < this.#pausedUntil) return;
    const doublings = ++this.#failures - FAILURES_BEFORE_PAUSE;
    if (doublings >= 0) this.pause(Math.min(FIRST_PAUSE_MS * 2 ** doublings, LONGEST_BACKOFF_MS));
  }

  pause(ms: number): void {
    this.#pausedUntil = Math.max(this.#pausedUntil, this.#clock() + ms);
  }

  #refuseWhilePaused(): void {
    if (this.#clock() < this.#pausedUntil)
      throw new Unavailable(`${this.#host} is being left alone for a while`);
  }
}
