import { ANDROID_LIMITS, IOS_LIMITS } from './notification.ts';
import { simulate } from './test/simulation.ts';

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);

test.each([
  ['iOS', IOS_LIMITS],
  ['Android', ANDROID_LIMITS],
])(
  'over 18 months on %s, every collection rings once on time, or the resident was warned',
  async (system, limits) => {
    const runs = [];
    for (const seed of SEEDS) runs.push(await simulate(seed, limits, 548));
    expect(runs.flatMap(({ faults }) => faults)).toEqual([]);

    // The runs prove something only if they met each hazard.
    const seen = runs.map((run) => run.seen);
    const total = (what) => seen.reduce((sum, counts) => sum + counts[what], 0);
    expect(total('rung')).toBeGreaterThan(1500);
    for (const hazard of ['warnedInstead', 'crashes', 'revoked', 'moved', 'datesEnded']) {
      expect([hazard, total(hazard) > 0]).toEqual([hazard, true]);
    }
    expect(total('hibernated') > 0).toBe(system === 'Android');
    expect(new Set(seen.flatMap(({ offsets }) => [...offsets])).size).toBeGreaterThan(4);
  },
);
