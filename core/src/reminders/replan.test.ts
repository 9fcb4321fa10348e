import { translators } from '../texts/translate.ts';
import { ANDROID_LIMITS, IOS_LIMITS } from './notification.ts';
import { snoozeOf } from './plan.ts';
import { replan } from './replan.ts';
import { addressWith, every, householdOf } from './test/addresses.ts';
import { Crash, FakeCentre } from './test/fake-centre.ts';

const at = (time) => Date.parse(`${time}+01:00`);
const NOW = at('2027-01-06T09:00');

function phone(limits = IOS_LIMITS) {
  const centre = new FakeCentre(limits.capacity);
  const run = (addresses, more = {}) =>
    replan(centre, {
      household: householdOf(...addresses),
      now: NOW,
      t: translators.de,
      limits,
      lastUse: '2027-01-06',
      allowed: true,
      ...more,
    });
  const reminders = () =>
    centre
      .soonestFirst()
      .filter(({ day }) => day)
      .map(({ at, title }) => `${new Date(at).toISOString().slice(0, 16)}Z ${title}`);
  return { centre, run, reminders };
}

const weekly = (label, from, reminder = {}) => addressWith({ Restmüll: every(7, from, 78) }, reminder, label);

test('reminders ring the day before in Berlin, across New Year and both clock changes', async () => {
  const { run, reminders } = phone();
  await run([addressWith({ Bio: ['2027-01-04', '2027-03-28', '2027-03-29', '2027-10-31', '2027-11-01'] })], {
    now: at('2026-12-27T12:00'),
  });
  expect(reminders()).toEqual([
    '2027-01-03T17:00Z Morgen: Bio',
    '2027-03-27T17:00Z Morgen: Bio',
    '2027-03-28T16:00Z Morgen: Bio',
    '2027-10-30T16:00Z Morgen: Bio',
    '2027-10-31T17:00Z Morgen: Bio',
  ]);
});

test('unused and muted bins, paused days, days that are done and e-mail alone do not ring', async () => {
  const { run, reminders } = phone();
  const dates = {
    'Papier 240 l': every(7, '2027-01-12', 4),
    'Papier 1100 l': ['2027-01-12'],
    Bio: ['2027-01-13'],
  };
  const address = addressWith(dates, {
    mutedBins: ['Bio'],
    pause: { from: '2027-01-19', until: '2027-01-19' },
  });
  await run([
    { ...address, binUse: { 'Papier 1100 l': false }, done: { '2027-01-26': true } },
    addressWith(dates, { channels: ['email'] }, 'Oma'),
    addressWith(dates, { enabled: false }, 'Büro'),
  ]);
  expect(reminders()).toEqual([
    '2027-01-11T17:00Z Morgen: Papier 240 l',
    '2027-02-01T17:00Z Morgen: Papier 240 l',
  ]);
});

test('iOS holds the soonest of all addresses, and last a warning before the first that did not fit', async () => {
  const { centre, run } = phone();
  await run([weekly('A', '2027-01-12'), weekly('B', '2027-01-14')]);
  const pending = centre.soonestFirst();
  expect(
    pending
      .slice(0, -1)
      .map(({ addressId }) => addressId)
      .join(''),
  ).toBe('AB'.repeat(31));
  expect(pending.at(-1).kind).toBe('planEnding');
  expect(pending.at(-1).at).toBeLessThan(Date.parse('2027-08-16T18:00+02:00'));
});

test('Android holds a year at most, and 400 at most', async () => {
  const { centre, run } = phone(ANDROID_LIMITS);
  await run([weekly('A', '2027-01-12')]);
  expect(centre.soonestFirst().filter(({ day }) => day)).toHaveLength(52);
  expect(centre.soonestFirst().at(-1).kind).toBe('planEnding');
  expect(centre.soonestFirst().at(-1).at).toBeLessThan(at('2028-01-06T09:00'));
  await run(every(1, '2027-01-12', 12).map((from) => weekly(from, from)));
  expect(centre.held.size).toBeGreaterThan(395);
});

test('the end of the dates is announced three weeks ahead, and after the last reminder', async () => {
  const { centre, run } = phone();
  await run([addressWith({ Bio: every(14, '2027-01-12', 4) }, { time: '05:00', morningTime: '07:00' })]);
  const [early, last] = centre.soonestFirst().filter(({ day }) => !day);
  expect(early).toMatchObject({ kind: 'datesEnding', at: at('2027-02-02T05:00:30') });
  expect(last).toBe(centre.soonestFirst().at(-1));
  expect(last.body).toContain('23. Februar 2027');
});

test('replanning touches only what differs', async () => {
  const { centre, run } = phone();
  const dates = every(7, '2027-01-12', 20);
  await run([addressWith({ Bio: dates })]);
  centre.steps = 0;
  await run([addressWith({ Bio: dates })], { now: NOW + 60_000 });
  expect(centre.steps).toBe(0);
  await run([addressWith({ Bio: dates, Papier: [dates[3]] })]);
  expect(centre.steps).toBe(1);
});

test('a crash at any step leaves a warning before the first reminder, and the next run mends it', async () => {
  const [before, after] = [[weekly('A', '2027-01-12')], [weekly('A', '2027-01-13')]];
  const whole = phone();
  await whole.run(before);
  whole.centre.steps = 0;
  await whole.run(after);
  expect(whole.centre.steps).toBeGreaterThan(120);
  for (let step = 1; step < whole.centre.steps; step++) {
    const { centre, run } = phone();
    await run(before);
    centre.crashAtStep = centre.steps + step;
    await expect(run(after)).rejects.toThrow(Crash);
    expect(centre.held.size).toBeGreaterThanOrEqual(63);
    expect(centre.soonestFirst()[0].kind).toBe('interrupted');
    await run(after);
    expect(centre.soonestFirst()).toEqual(whole.centre.soonestFirst());
  }
});

test('a crash while a time is set later warns before the old time', async () => {
  const { centre, run } = phone();
  await run([weekly('A', '2027-01-12', { time: '06:00' })]);
  centre.crashAtStep = centre.steps + 1;
  await expect(run([weekly('A', '2027-01-12', { time: '17:00' })])).rejects.toThrow(Crash);
  expect(centre.soonestFirst()[0]).toMatchObject({ kind: 'interrupted', at: at('2027-01-11T05:59') });
});

describe('"In an hour"', () => {
  const address = addressWith({ Bio: ['2027-01-12'] }, { time: '23:30' });

  async function snoozed(time) {
    const rig = phone();
    await rig.run([address]);
    const [reminder] = rig.centre.ringUntil(at(time)).filter(({ day }) => day);
    await rig.run([address], { now: at(time), snooze: snoozeOf(reminder, at(time)) });
    return rig;
  }

  test('survives replanning, and says "today" after midnight', async () => {
    const { run, reminders } = await snoozed('2027-01-11T23:40');
    await run([address], { now: at('2027-01-12T00:10') });
    expect(reminders()).toEqual(['2027-01-11T23:40Z Heute: Bio']);
  });

  test('ends with "It’s out"', async () => {
    const { run, reminders } = await snoozed('2027-01-11T23:40');
    await run([{ ...address, done: { '2027-01-12': true } }], { now: at('2027-01-11T23:50') });
    expect(reminders()).toEqual([]);
  });

  test('does not outlive its day', async () => {
    expect((await snoozed('2027-01-12T23:10')).reminders()).toEqual([]);
  });
});

test('a reminder that is late, or whose time was set back, is not dropped', async () => {
  const { run, reminders } = phone(ANDROID_LIMITS);
  await run([addressWith({ Bio: ['2027-01-07'] })]);
  await run([addressWith({ Bio: ['2027-01-07'] })], { now: at('2027-01-06T18:20') });
  expect(reminders()).toEqual(['2027-01-06T17:00Z Morgen: Bio']);
  await run([addressWith({ Bio: ['2027-01-07'] }, { time: '16:00' })], { now: at('2027-01-06T18:20') });
  expect(reminders()).toEqual(['2027-01-06T15:00Z Morgen: Bio']);
});

test('without permission nothing is added, wrong ones go and right ones stay', async () => {
  const { run, reminders } = phone();
  await run([addressWith({ Bio: ['2027-01-12', '2027-01-19'] })]);
  await run([addressWith({ Bio: ['2027-01-12', '2027-01-20'] })], { allowed: false });
  expect(reminders()).toEqual(['2027-01-11T17:00Z Morgen: Bio']);
});

test('Android warns of hibernation 75 days after the last use, if dates lie beyond', async () => {
  const { centre, run } = phone(ANDROID_LIMITS);
  await run([addressWith({ Restmüll: ['2027-01-12'] })]);
  expect(centre.held.has('hibernation')).toBe(false);
  await run([weekly('Zuhause', '2027-01-12')], { now: at('2027-01-10T03:00') });
  expect(centre.held.get('hibernation').at).toBe(at('2027-03-22T18:00:30'));
});
