// A resident's phone, lived through day by day. What should ring is worked out here, from Intl's time zones
// and plain lists of dates, without the code under test.
import { runInThisContext } from 'node:vm';
import { addDays, type Day } from '../../days/day.ts';
import { translators } from '../../texts/translate.ts';
import type { PlannedNotification, SystemLimits } from '../notification.ts';
import { replan } from '../replan.ts';
import { addressWith, every, householdOf } from './addresses.ts';
import { Crash, FakeCentre } from './fake-centre.ts';

interface Home {
  label: string;
  time: string;
  bins: Record<string, Day[]>;
}

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];
const FIRST_DAY = '2027-01-04';
const HIBERNATES_AFTER_MS = 90 * 86_400_000;
const berlinClock = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});

function instantOf(day: Day, time: string) {
  const winter = Date.parse(`${day}T${time}+01:00`);
  return berlinClock.format(winter) === `${day} ${time}` ? winter : winter - 3_600_000;
}

/** Jest hands tests a copy of `process`, whose TZ changes nothing. */
const realEnvironment: Record<string, string | undefined> = runInThisContext('process.env');

function seeded(seed: number) {
  let state = seed * 2_654_435_761;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

export async function simulate(seed: number, limits: SystemLimits, days: number) {
  const random = seeded(seed);
  const upTo = (count: number) => Math.floor(random() * count);
  const pick = <T>(values: T[]) => values[upTo(values.length)]!;
  const newHome = (label: string, from: Day): Home => {
    const span = 120 + upTo(420);
    const rhythms = { Restmüll: pick([7, 14]), Bio: pick([7, 14]), Papier: 28, 'Gelber Sack': 14 };
    const bins = Object.entries(rhythms).map(([name, gap]) => [
      name,
      every(gap, addDays(from, 2 + upTo(gap)), Math.floor(span / gap)),
    ]);
    return {
      label,
      time: pick(['06:00', '18:00', '18:00', '20:30', '23:30']),
      bins: Object.fromEntries(bins),
    };
  };

  const centre = new FakeCentre(limits.capacity);
  const homes = Array.from({ length: 1 + (seed % 5) }, (_, index) => newHome(`Haus ${index}`, FIRST_DAY));
  const faults: string[] = [];
  const seen = {
    rung: 0,
    warnedInstead: 0,
    crashes: 0,
    revoked: 0,
    moved: 0,
    hibernated: 0,
    datesEnded: 0,
    offsets: new Set<number>(),
  };
  const rung: PlannedNotification[] = [];
  const phone = {
    allowed: true,
    promised: false,
    warned: false,
    sleepWarned: false,
    asleep: false,
    restarted: false,
    lastUse: 0,
    awayUntil: '',
  };

  async function run(now: number, inUse: boolean) {
    const household = householdOf(
      ...homes.map(({ bins, time, label }) => addressWith(bins, { time }, label)),
    );
    const rearm = phone.restarted;
    if (inUse) Object.assign(phone, { lastUse: now, asleep: false, sleepWarned: false });
    centre.crashAtStep = random() < 0.08 && phone.allowed && !rearm ? centre.steps + 1 + upTo(6) : Infinity;
    try {
      await replan(centre, {
        household,
        now,
        t: translators.de,
        limits,
        lastUse: berlinClock.format(phone.lastUse).slice(0, 10),
        allowed: phone.allowed,
        rearm,
      });
      Object.assign(phone, { promised: phone.allowed, warned: false, restarted: rearm && !phone.allowed });
    } catch (error) {
      if (!(error instanceof Crash)) throw error;
      seen.crashes++;
      if (centre.held.size === 0) faults.push('A crash left nothing pending.');
    }
  }

  function moveDate(today: Day) {
    const dates = pick(Object.values(pick(homes).bins));
    const index = dates.findIndex((date) => date > addDays(today, 3));
    if (index < 0) return;
    dates[index] = addDays(dates[index]!, pick([-1, 1]));
    dates.sort();
    seen.moved++;
  }

  async function live(today: Day, now: number) {
    if (random() < 0.02) realEnvironment.TZ = pick(ZONES);
    seen.offsets.add(new Date(now).getTimezoneOffset());
    if (limits.warnOfSleepAfterDays && !phone.asleep && now - phone.lastUse > HIBERNATES_AFTER_MS) {
      Object.assign(phone, { asleep: true, restarted: true });
      centre.armed.clear();
      seen.hibernated++;
    }
    if (today >= phone.awayUntil && random() < 0.25) {
      const event = random();
      if (event < 0.15) moveDate(today);
      else if (event < 0.2) pick(homes).time = pick(['17:00', '19:30']);
      else if (event < 0.23 && homes.length > 1) homes.splice(upTo(homes.length), 1);
      else if (event < 0.27 && homes.length < 5) homes.push(newHome(`Haus vom ${today}`, today));
      else if (event < 0.35) phone.awayUntil = addDays(today, 60 + upTo(200));
      await run(now, true);
    } else if (!phone.asleep && seed % 2 === 0 && random() < 0.1) {
      // Only some phones grant background runs.
      if (random() < 0.3) moveDate(today);
      await run(now, false);
    }
    if (!phone.asleep && random() < (phone.allowed ? 0.003 : 0.1)) {
      Object.assign(phone, { allowed: !phone.allowed, promised: false });
      seen.revoked++;
    }
  }

  function ring(now: number) {
    for (const notification of centre.ringUntil(now)) {
      const { kind, addressId, at, day } = notification;
      // The promise holds only while the permission stands.
      if (kind === 'hibernation') phone.sleepWarned = true;
      if (!phone.allowed) continue;
      const home = homes.find(({ label }) => label === addressId);
      rung.push(notification);
      if (kind === 'planEnding' || kind === 'interrupted') phone.warned = true;
      if (phone.warned || !addressId) continue;
      if (!home) faults.push(`${notification.id} outlived its address.`);
      else if (day && (binsOn(home, day).length === 0 || at !== instantOf(addDays(day, -1), home.time))) {
        faults.push(`${notification.id} rang for no collection, or at the wrong time.`);
      }
    }
  }

  const binsOn = ({ bins }: Home, day: Day) => Object.keys(bins).filter((name) => bins[name]!.includes(day));

  function check(home: Home, today: Day) {
    if (!phone.promised) return;
    const tomorrow = addDays(today, 1);
    const own = rung.filter(({ addressId }) => addressId === home.label);
    const excused = phone.warned || (phone.asleep && phone.sleepWarned);
    const bins = binsOn(home, tomorrow);
    if (Object.values(home.bins).flat().sort().at(-1) === today) {
      if (own.some(({ kind }) => kind === 'datesEnded')) seen.datesEnded++;
      else if (!excused) faults.push(`The dates of ${home.label} ended on ${today} without a word.`);
    }
    if (bins.length === 0) return;
    const titles = own.filter(({ day }) => day === tomorrow).map(({ title }) => title);
    if (titles.length === 1 && titles[0] === `Morgen: ${bins.join(', ')}`) seen.rung++;
    else if (excused && titles.length < 2) seen.warnedInstead++;
    else faults.push(`${home.label} had ${bins} on ${tomorrow} and got [${titles}].`);
  }

  const zone = realEnvironment.TZ;
  try {
    await run(instantOf(FIRST_DAY, '05:07'), true);
    for (const today of every(1, FIRST_DAY, days)) {
      // Six in the morning has passed by then, and the other reminder times have not.
      const noon = instantOf(today, '12:07');
      const isEarly = (home: Home) => home.time < '12:07';
      ring(noon);
      const checked = homes.filter(isEarly);
      for (const home of checked) check(home, today);
      await live(today, noon);
      ring(instantOf(today, '23:59'));
      for (const home of homes.filter((home) => !isEarly(home) && !checked.includes(home)))
        check(home, today);
    }
  } finally {
    if (zone) realEnvironment.TZ = zone;
    else delete realEnvironment.TZ;
  }
  return { faults, seen };
}
