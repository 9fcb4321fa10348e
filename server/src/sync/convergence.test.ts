import { setProfile } from '@waste/core/address/address-changes';
import { labelOf } from '@waste/core/address/household';
import type { Address, Change } from '@waste/core/address/records';
import { addDays } from '@waste/core/days/day';
import { addDate, setDone, setRule } from '@waste/core/schedule/schedule-changes';
import type { SyncPorts } from '@waste/core/sync/run';
import * as fc from 'fast-check';
import { homeChanges, type Device } from '../accounts/test/device.ts';
import { newEmail, startWorld, type World } from '../accounts/test/world.ts';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.stop());

const dayOf = (n: number) => addDays('2027-02-01', n);

// Few keys and values, so that devices often edit the same record.
const EDITS: ((address: Address, n: number) => Change | Change[])[] = [
  ({ id }, n) => setDone(id, dayOf(n % 2), n > 1),
  ({ id }, n) => setProfile(id, 'position', n),
  ({ id }, n) =>
    setRule(id, 'rule', n ? { binKey: 'Papier', from: dayOf(0), until: dayOf(30), every: n } : null),
  ({ id }, n) => ({
    addressId: id,
    table: 'edits',
    key: `Papier/${dayOf(0)}`,
    value: [null, { removed: true } as const][n] ?? (n ? { movedTo: dayOf(n) } : null),
  }),
  ({ id }, n) =>
    homeChanges({ id, dates: { Papier: [dayOf(n * 7)] } }).filter(({ table }) => table === 'sources'),
];
const NETWORKS = ['works', 'down', 'loses the reply', 'repeats', 'delays', 'is slow'] as const;

const step = fc.record({
  who: fc.nat(2),
  n: fc.nat(3),
  which: fc.nat(3),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...EDITS) },
    { weight: 6, arbitrary: fc.constantFrom(...NETWORKS) },
    { weight: 4, arbitrary: fc.constantFrom('adds a home', 'adds a date', 'a late request arrives') },
    { weight: 1, arbitrary: fc.constantFrom('deletes a home', 'signs in anew') },
  ),
});

test('three devices with random edits, outages and repeated requests converge', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60 }), async (steps) => {
    const email = newEmail();
    const devices = [await world.signIn(email), await world.signIn(email), await world.signIn(email)];
    const late: (() => Promise<unknown>)[] = [];
    const deleted = new Set<string>();
    const deletedStreets = new Set<string>();
    /** Dates that nobody else touches, by street. */
    const ownDates: [string, string][] = [];
    const streetOf = (address: Address) => address.profile.location!.street;

    function networkThat(behaviour: string, device: Device, meanwhile: () => void): SyncPorts['send'] {
      return async (request) => {
        if (behaviour === 'delays' || behaviour === 'repeats') late.push(() => device.send(request));
        if (behaviour === 'down' || behaviour === 'delays') throw new Error('network');
        const reply = await device.send(request);
        if (behaviour === 'loses the reply') throw new Error('network');
        if (behaviour === 'is slow') meanwhile();
        return reply;
      };
    }

    for (const [index, { who, n, which, action }] of steps.entries()) {
      const device = devices[who]!;
      const address = device.addresses[which % device.addresses.length];
      if (action === 'adds a home' || !address) {
        const street = `Weg ${n}`;
        const isFree = !device.addresses.some(
          (own) => streetOf(own) === street || labelOf(own) === `Haus ${which}`,
        );
        const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
        if (isFree) device.add({ id, label: `Haus ${which}`, street, dates: { Papier: [dayOf(0)] } });
      } else if (typeof action === 'function') {
        device.edit(action(address, n));
      } else if (action === 'adds a date') {
        device.edit(addDate(address, 'Papier', { date: dayOf(100 + index) }));
        ownDates.push([streetOf(address), dayOf(100 + index)]);
      } else if (action === 'deletes a home') {
        device.edit(setProfile(address.id, 'deleted', true));
        deleted.add(address.id);
        deletedStreets.add(streetOf(address));
      } else if (action === 'a late request arrives') {
        await late[n % late.length]?.();
      } else if (action === 'signs in anew') {
        late.length = 0;
        await world.signIn(email, device);
      } else {
        const edits = [() => device.edit(EDITS[n]!(address, which))];
        await device
          .sync(networkThat(action, device, () => edits.pop()?.()))
          .catch((error) => expect(error.message).toBe('network'));
      }
    }

    for (const device of [...devices, ...devices]) await device.sync();
    for (const request of late) await request();
    const { addresses } = (await devices[0]!.call('GET', 'account/export')).body as { addresses: Address[] };
    for (const device of devices) expect(device.addresses).toEqual(addresses);
    expect(addresses.filter(({ id }) => deleted.has(id))).toEqual([]);
    expect(new Set(addresses.map(labelOf)).size).toBe(addresses.length);
    for (const [street, day] of ownDates.filter(([street]) => !deletedStreets.has(street))) {
      expect(
        addresses
          .filter((address) => streetOf(address) === street)
          .map(({ manualDates }) => Object.keys(manualDates)),
      ).toEqual([expect.arrayContaining([`Papier/${day}`])]);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: Number(process.env.SYNC_RUNS ?? 20), endOnFailure: true });
}, 600_000);
