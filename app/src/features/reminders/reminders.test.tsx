import { act, screen, waitFor } from '@testing-library/react-native';
import { every } from '@waste/core/reminders/test/addresses';
import { Linking, Platform } from 'react-native';
import { loadState } from '@/store/store';
import { openApp, pick, press, setClock, storeAddresses, storedState } from '@/test/app';
import { device } from '@/test/device';
import { home } from './test/homes';
import {
  channels,
  comeBackToApp,
  pendingNotifications,
  phone,
  pressNotification,
  resetPhone,
  ringDue,
} from './test/phone';
import { updateReminders } from './update';

const TWO_BINS = { Papier: ['2027-01-12'], Bio: ['2027-01-12', '2027-01-19'] };

const reminders = () =>
  pendingNotifications()
    .filter(({ data }) => data.day)
    .map(({ at, title }) => `${new Date(at).toISOString().slice(5, 16)}Z ${title}`);
const expectReminders = (...expected) => waitFor(() => expect(reminders()).toEqual(expected));
const settle = () => act(updateReminders);

async function openReminders(address) {
  storeAddresses(address);
  await openApp(`/address/${address.id}/reminders`);
  await settle();
}

/** Lets the reminder of 11 January, 18:00 ring, and returns its id. */
async function ringAtSix(...addresses) {
  phone.permission = 'granted';
  storeAddresses(...addresses);
  await openApp('/settings');
  await settle();
  setClock('2027-01-11', '18:10');
  return ringDue().find(({ data }) => data.day).id;
}

beforeEach(async () => {
  await updateReminders();
  setClock('2027-01-11');
  resetPhone();
});

test('turned on, it asks for permission and rings at 18:00 today, naming both of tomorrow’s bins', async () => {
  storeAddresses(home(TWO_BINS, { enabled: false }));
  await openApp();
  await press('Reminders');
  expect(phone.timesAsked).toBe(0);
  await press(/^Remind me the day before/, 'switch');
  await expectReminders('01-11T17:00Z Tomorrow: Bio, Papier', '01-18T17:00Z Tomorrow: Bio');
  expect(phone.timesAsked).toBe(1);
  await screen.findByText('Reminders are set until 19 January 2027');
  expect(screen.getByText('Monday, 11 January, 18:00')).toBeOnTheScreen();

  await press(/^Remind me the day before/, 'switch');
  await waitFor(() => expect(pendingNotifications()).toEqual([]));
});

test('with permission denied, it shows the hint and schedules nothing until the settings allow it', async () => {
  phone.answer = 'denied';
  await openReminders(home(TWO_BINS, { enabled: false }));
  await press(/^Remind me the day before/, 'switch');
  await screen.findByText('Allow notifications in system settings');
  await settle();
  expect(pendingNotifications()).toEqual([]);

  await press('Allow notifications');
  await waitFor(() =>
    Platform.OS === 'ios'
      ? expect(Linking.openSettings).toHaveBeenCalled()
      : expect(phone.openedSettings[0][0]).toBe('android.settings.APP_NOTIFICATION_SETTINGS'),
  );
  await settle();
  phone.permission = 'granted';
  await act(async () => comeBackToApp());
  await waitFor(() => expect(reminders()).toHaveLength(2));
  await waitFor(() => expect(screen.queryByText('Allow notifications in system settings')).toBeNull());
});

test('a revoked permission shows on Home, and falls back to e-mail for a resident who has signed in', async () => {
  const address = home(TWO_BINS);
  storeAddresses(address);
  const sync = {
    accountId: 'a',
    email: 'a@example.org',
    session: 'expired',
    cursor: 0,
    lastSequence: 0,
    outbox: [],
    sharedIds: [],
    notices: [],
  };
  device.storage.set('state', JSON.stringify({ ...storedState(), sync }));
  phone.permission = 'denied';
  await openApp();
  await screen.findByText('Until then your reminders come by e-mail.');
  expect(storedState().household[address.id].profile.reminder.channels).toEqual(['push', 'email']);
});

test('time, bins, morning repeat and pause each change what is pending', async () => {
  phone.permission = 'granted';
  await openReminders(home(TWO_BINS));
  await pick('Time on the day before', '20:30');
  await press('Papier', 'checkbox');
  await expectReminders('01-11T19:30Z Tomorrow: Bio', '01-18T19:30Z Tomorrow: Bio');
  await press(/^Repeat in the morning/, 'switch');
  await press(/^Pause/, 'switch');
  await expectReminders('01-18T19:30Z Tomorrow: Bio', '01-19T05:00Z Today: Bio');
  await pick('First day', '2027-01-19');
  await screen.findByRole('button', { name: 'Last day: Tuesday, 19 January 2027' });
  await pick('Last day', '2027-01-13');
  await screen.findByText('The end is before the start.');
  await expectReminders('01-11T19:30Z Tomorrow: Bio', '01-12T05:00Z Today: Bio');
});

test('deleting the only address leaves no notification, pending or shown', async () => {
  await ringAtSix(home({ Bio: every(7, '2027-01-12', 70) }));
  expect(pendingNotifications().length).toBeGreaterThan(50);
  await press(/^Addresses/, Platform.OS === 'ios' ? 'button' : 'tab');
  await press(/^Home/);
  await press('Delete address');
  await screen.findByText('Add your first address');
  await waitFor(() => expect([...phone.pending.keys(), ...phone.shown.keys()]).toEqual([]));
});

test('"It’s out" at 18:10 cancels the morning repeat of that day only', async () => {
  const id = await ringAtSix(home(TWO_BINS, { morningTime: '06:00' }));
  expect(reminders()[0]).toBe('01-12T05:00Z Today: Bio, Papier');
  await act(() => pressNotification(id, 'It’s out'));
  await expectReminders('01-18T17:00Z Tomorrow: Bio', '01-19T05:00Z Today: Bio');
  await waitFor(() => expect(phone.shown.has(id)).toBe(false));
});

test('"In an hour" rings once more', async () => {
  const id = await ringAtSix(home(TWO_BINS));
  await act(() => pressNotification(id, 'In an hour'));
  await screen.findByText('We will remind you again at 19:10.');
  await settle();
  expect(reminders()).toEqual(['01-11T18:10Z Tomorrow: Bio, Papier', '01-18T17:00Z Tomorrow: Bio']);
});

test('a tap opens that day at that address', async () => {
  const first = home({ Restmüll: ['2027-02-01'] });
  const second = home(TWO_BINS, {}, 'Grandma');
  const id = await ringAtSix({ ...first, profile: { ...first.profile, position: -1 } }, second);
  expect(phone.shown.get(id).content.body).toBe('Grandma · Tuesday, 12 January');
  await act(() => pressNotification(id));
  await screen.findByRole('button', { name: 'Switch address: Grandma' });
  expect(screen.getByTestId('day-2027-01-12')).toBeVisible();
});

test('a mobile stop is "done", never "out"', async () => {
  const id = await ringAtSix(
    home({ Schadstoffe: [{ date: '2027-01-12', place: 'Bauhof', time: '12:00–14:00' }] }),
  );
  expect(phone.shown.get(id).content.body).toContain('Bring Schadstoffe to Bauhof, 12:00–14:00');
  await act(() => pressNotification(id, 'Done'));
  await screen.findByText('Marked as done');
});

test('a phone that refuses to schedule is shown, and can be tried again', async () => {
  Object.assign(phone, { permission: 'granted', refusesToSchedule: true });
  await openReminders(home(TWO_BINS));
  await screen.findByText('Reminders could not be set');
  phone.refusesToSchedule = false;
  await press('Try again');
  await screen.findByText('Reminders are set until 19 January 2027');
});

test('stored data that cannot be read cancels no reminder', async () => {
  phone.permission = 'granted';
  await openReminders(home(TWO_BINS));
  device.storage.set('state', '{"version":');
  await act(loadState);
  await settle();
  expect(reminders()).toHaveLength(2);
});

test('the health section sends a test notification, and lists what this system may do to reminders', async () => {
  phone.permission = 'granted';
  await openReminders(home(TWO_BINS));
  await press('Send a test notification');
  await waitFor(() => expect(phone.shown.get('test').content.title).toBe('It rings'));
  if (Platform.OS === 'ios') return expect(screen.queryByText('Battery optimisation')).toBeNull();

  await press(/^Battery optimisation/);
  await settle();
  expect(phone.openedSettings[0][0]).toBe('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
  expect(screen.getByText('Pause when unused')).toBeOnTheScreen();

  // Alarms that were set before are inexact, so each is set again.
  phone.writes = 0;
  await press(/^Ring on time/);
  await waitFor(() => expect(screen.queryByText('Ring on time')).toBeNull());
  expect(phone.writes).toBeGreaterThanOrEqual(phone.pending.size);

  channels.get('reminders').importance = 2;
  await act(async () => comeBackToApp());
  await screen.findByText('Reminders are silenced');
});
