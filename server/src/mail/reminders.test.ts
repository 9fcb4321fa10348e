import { jest } from '@jest/globals';
import { setProfile } from '@waste/core/address/address-changes';
import { reminderOf } from '@waste/core/address/household';
import type { ReminderSetting } from '@waste/core/address/records';
import { every, type Dates } from '@waste/core/reminders/test/addresses';
import { addDate, setDone } from '@waste/core/schedule/schedule-changes';
import { BY_MAIL } from '../accounts/test/device.ts';
import { newEmail, rowsOf, startWorld, type World } from '../accounts/test/world.ts';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.stop());
beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await rowsOf(world.database, 'delete from accounts');
  world.setTime('2027-01-06 10:00');
});

const DATES = { Papier: ['2027-01-12', '2027-12-28'], Bio: ['2027-01-12'] };
const TOMORROW = 'Morgen: Bio, Papier (Zuhause)';

async function resident(reminder: Partial<ReminderSetting> = {}, dates: Dates = DATES) {
  const email = newEmail();
  const device = await world.signIn(email);
  const id = device.add({ dates, reminder: { ...BY_MAIL, ...reminder } });
  await device.sync();
  const mails = () => world.relay.remindersTo(email);
  return {
    email,
    device,
    id,
    mails,
    set: (change: Partial<ReminderSetting>) =>
      device.edit(setProfile(id, 'reminder', { ...reminderOf(device.address(id)), ...change })).sync(),
    /** The subjects that arrive when the workers run at this time of 2027. */
    async at(time: string) {
      const before = mails().length;
      world.setTime(`2027-${time}`);
      await world.runMail();
      return mails()
        .slice(before)
        .map(({ subject }) => subject);
    },
  };
}

test('one mail names all bins, at the chosen time, and only once', async () => {
  const { at, mails, set } = await resident();
  expect(await at('01-11 17:59')).toEqual([]);
  expect(await at('01-11 18:00')).toEqual([TOMORROW]);
  expect(mails()[0]?.text).toContain('Zuhause · Dienstag, 12. Januar');
  expect(await at('01-11 18:01')).toEqual([]);
  await set({ time: '19:00' });
  expect(await at('01-11 19:00')).toEqual([]);
});

test("it follows Berlin's summer time and the resident's language", async () => {
  const { at, device } = await resident({ time: '20:30' }, { Papier: ['2027-03-29', '2027-12-28'] });
  await Object.assign(device, { language: 'en' }).sync();
  expect(await at('03-28 20:29')).toEqual([]);
  expect(await at('03-28 20:30')).toEqual(['Tomorrow: Papier (Zuhause)']);
  expect(new Date(world.clock()).toISOString()).toBe('2027-03-28T18:30:00.000Z');
});

test.each<[Partial<ReminderSetting>, string[]]>([
  [{ channels: ['push'] }, []],
  [{ channels: ['push', 'email'] }, [TOMORROW]],
  [{ enabled: false }, []],
  [{ mutedBins: ['Bio'] }, ['Morgen: Papier (Zuhause)']],
  [{ pause: { from: '2027-01-10', until: '2027-01-20' } }, []],
])('changed to %j, it sends %j', async (setting, subjects) => {
  const { at, set } = await resident();
  await at('01-11 12:00');
  await set(setting);
  expect(await at('01-11 18:00')).toEqual(subjects);
});

test('the morning repeat comes unless the bins are out', async () => {
  const [forgetful, tidy] = [
    await resident({ morningTime: '06:00' }),
    await resident({ morningTime: '06:00' }),
  ];
  await forgetful.at('01-11 18:00');
  await tidy.device.edit(setDone(tidy.id, '2027-01-12', true)).sync();
  expect(await forgetful.at('01-12 06:00')).toEqual(['Heute: Bio, Papier (Zuhause)']);
  expect(tidy.mails()).toHaveLength(1);
});

test('a bin that turns up after the mail gets another', async () => {
  const { at, device, id } = await resident({}, { ...DATES, Bio: ['2027-02-02'] });
  expect(await at('01-11 18:00')).toEqual(['Morgen: Papier (Zuhause)']);
  await device.edit(addDate(device.address(id), 'Bio', { date: '2027-01-12' })).sync();
  expect(await at('01-11 18:01')).toEqual([TOMORROW]);
});

test('an edit while the mail is on its way is not overwritten', async () => {
  const { at, device, id } = await resident();
  world.relay.onMail = () => device.edit(addDate(device.address(id), 'Bio', { date: '2027-01-14' })).sync();
  expect(await at('01-11 18:00')).toEqual([TOMORROW]);
  world.relay.onMail = async () => {};
  expect(await at('01-13 18:00')).toEqual(['Morgen: Bio (Zuhause)']);
});

test('it warns three weeks before the dates run out, and says when they have', async () => {
  const { at, mails } = await resident({}, { Papier: every(28, '2027-01-12', 4) });
  expect(await at('03-16 17:59')).toEqual([]);
  expect(await at('03-16 18:00')).toEqual(['Deine Termine enden bald (Zuhause)']);
  await at('04-05 18:00');
  expect(mails().at(-1)?.text).toContain('letzter bekannter Termin');
  expect(await at('04-06 18:00')).toEqual(['Keine weiteren Termine (Zuhause)']);
  expect(mails().at(-1)?.text).toContain('6. April 2027');
  expect(await at('04-20 18:00')).toEqual([]);
});

test('several workers at once send each mail once', async () => {
  const residents = [];
  for (let n = 0; n < 40; n++) residents.push(await resident());
  world.setTime('2027-01-11 18:00');
  await Promise.all([world.runMail(), world.runMail(), world.runMail()]);
  expect(residents.map(({ mails }) => mails().length)).toEqual(residents.map(() => 1));
});

describe('after an outage', () => {
  test('of the relay, the mail follows when it is back', async () => {
    const { at } = await resident();
    await world.relay.stop();
    expect(await at('01-11 18:00').finally(world.relay.start)).toEqual([]);
    expect(await at('01-11 18:05')).toEqual([TOMORROW]);
  });

  test('until the morning, one mail says "today"', async () => {
    const { at } = await resident({ morningTime: '06:00' });
    expect(await at('01-12 06:30')).toEqual(['Heute: Bio, Papier (Zuhause)']);
  });

  test('until the afternoon, no mail comes, and the app says so', async () => {
    const { at, device, id } = await resident();
    await at('01-11 12:00');
    expect(await at('01-12 15:00')).toEqual([]);
    await device.sync();
    expect(device.state.sync?.notices).toEqual([{ kind: 'mail-missed', addressId: id }]);
  });

  test('of one mailbox, the others are served, and it is tried again', async () => {
    const [full, fine] = [await resident(), await resident()];
    world.relay.refused.add(full.email);
    expect(await fine.at('01-11 18:00')).toEqual([TOMORROW]);
    world.relay.refused.clear();
    expect(await full.at('01-11 18:10')).toEqual([TOMORROW]);
    await full.device.sync();
    expect(full.device.state.sync?.notices).toEqual([]);
  });
});

test("a resident's words reach only their own mailbox, and no header", async () => {
  const { at, device, id, email, mails } = await resident();
  await device.edit(setProfile(id, 'label', 'x\r\nBcc: b@example.org')).sync();
  await at('01-11 18:00');
  expect(mails()).toMatchObject([{ to: [email] }]);
  expect(mails()[0]?.headers).not.toHaveProperty('bcc');
});

describe('unsubscribing', () => {
  const asForm = () => {
    const form = new FormData();
    form.set('List-Unsubscribe', 'One-Click');
    return form;
  };

  test.each([
    { body: new URLSearchParams('List-Unsubscribe=One-Click'), channels: ['email'] as const, enabled: false },
    { body: asForm(), channels: ['push', 'email'] as const, enabled: true },
  ])('takes one POST, and leaves push as it was: $channels', async ({ body, channels, enabled }) => {
    const { at, mails, device, id } = await resident(
      { channels: [...channels] },
      { Papier: every(7, '2027-01-12', 30) },
    );
    await at('01-11 18:00');
    const { headers, text } = mails()[0]!;
    const link = headers['list-unsubscribe']!.slice(1, -1);
    expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
    expect(text).toContain(link);

    expect(await (await fetch(link)).text()).toContain('<form method="post">');
    expect(await at('01-18 18:00')).toHaveLength(1);
    for (let n = 0; n < 2; n++) expect((await fetch(link, { method: 'POST', body })).status).toBe(200);
    expect(await at('01-25 18:00')).toEqual([]);
    await device.sync();
    expect(reminderOf(device.address(id))).toMatchObject({ enabled, channels: ['push'] });
  });

  test.each(['0'.repeat(64), '%00', 'x'])('with the token %s does nothing', async (token) => {
    const { at } = await resident();
    expect((await fetch(`${world.url}/unsubscribe/${token}`, { method: 'POST' })).status).toBe(404);
    expect(await at('01-11 18:00')).toEqual([TOMORROW]);
  });
});
