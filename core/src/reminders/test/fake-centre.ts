import type { NotificationCentre, PlannedNotification } from '../notification.ts';

export class Crash extends Error {}

/** A notification centre that refuses what a phone would silently drop. */
export class FakeCentre implements NotificationCentre {
  held = new Map<string, PlannedNotification>();
  /** Android lists a notification even after it has lost the alarm for it. */
  armed = new Set<string>();
  steps = 0;
  crashAtStep = Infinity;
  capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  #step() {
    if (this.steps++ === this.crashAtStep) throw new Crash();
  }

  async pending() {
    return [...this.held.values()];
  }

  async schedule(notification: PlannedNotification) {
    this.#step();
    this.held.set(notification.id, notification);
    this.armed.add(notification.id);
    if (this.held.size > this.capacity)
      throw new Error(`More than ${this.capacity} notifications are pending.`);
  }

  async cancel(id: string) {
    this.#step();
    this.held.delete(id);
  }

  /** Removes and returns what rings up to an instant. */
  ringUntil(instant: number) {
    const due = this.soonestFirst().filter(({ id, at }) => at <= instant && this.armed.has(id));
    for (const { id } of due) this.held.delete(id);
    return due;
  }

  soonestFirst() {
    return [...this.held.values()].sort((a, b) => a.at - b.at);
  }
}
