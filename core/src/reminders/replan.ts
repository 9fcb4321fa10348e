import { MINUTE_MS } from '../days/berlin.ts';
import { isReminder, type NotificationCentre, type PlannedNotification } from './notification.ts';
import { planNotifications, warningNotification, type Situation } from './plan.ts';

export interface Replanning extends Situation {
  /** Whether the system lets the app show notifications. */
  allowed: boolean;
  /** Writes even what looks right: Android goes on listing notifications whose alarms it has dropped. */
  rearm?: boolean;
}

const isSame = (a: PlannedNotification, b: PlannedNotification | undefined): boolean =>
  a.at === b?.at && a.title === b.title && a.body === b.body;

const byId = (notifications: PlannedNotification[]): Map<string, PlannedNotification> =>
  new Map(notifications.map((notification) => [notification.id, notification]));

/**
 * Makes the pending notifications equal the plan, touching only those that differ.
 *
 * The system may end the app at any step. So a guard is scheduled first and cancelled last: left behind, it
 * tells the resident just before the first reminder that may be missing or wrong.
 */
export async function replan(centre: NotificationCentre, situation: Replanning): Promise<void> {
  const { allowed, rearm, limits, now, t } = situation;
  const pending = await centre.pending();
  const plan = planNotifications(situation, pending);
  const [held, planned] = [byId(pending), byId(plan)];

  if (!allowed) {
    // What is still right stays, and rings if the permission comes back without the app being opened.
    const isWrong = (old: PlannedNotification): boolean =>
      !planned.has(old.id) || (isReminder(old) && !isSame(old, planned.get(old.id)));
    for (const { id } of pending.filter(isWrong)) await centre.cancel(id);
    return;
  }

  const writes = plan.filter((next) => rearm || !isSame(next, held.get(next.id)));
  const stale = pending.filter(({ id, kind }) => kind !== 'interrupted' && !planned.has(id));
  const replaced = writes.flatMap(({ id }) => held.get(id) ?? []);
  const firstAffected = Math.min(...[...writes, ...replaced, ...stale].map(({ at }) => at));
  const guard = warningNotification(
    { kind: 'interrupted', at: Math.max(firstAffected - MINUTE_MS, now + 5 * MINUTE_MS) },
    t,
  );

  async function cancel(id: string): Promise<void> {
    await centre.cancel(id);
    held.delete(id);
  }

  const takesSteps = writes.length + stale.length > 1;
  for (const next of takesSteps ? [guard, ...writes] : writes) {
    const makesRoom = held.size >= limits.capacity && !held.has(next.id) && stale.pop();
    if (makesRoom) await cancel(makesRoom.id);
    await centre.schedule(next);
    held.set(next.id, next);
  }
  for (const { id } of stale) await cancel(id);
  if (held.has(guard.id)) await cancel(guard.id);
}
