// Drives the real app, from its routes down to the stand-ins for native modules.
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { berlinInstant } from '@waste/core/days/berlin';
import { FIRST_STATE } from '@waste/core/device/state';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { queries } from '@/api/queries';
import { startSync } from '@/features/account/sync';
import { startReminders } from '@/features/reminders/start';
import { loadState, useStore } from '@/store/store';
import { device, resetDevice } from './device';

configure({ asyncUtilTimeout: 15_000 });
startReminders();
startSync();

const REAL_TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Sets the phone's clock, which then stands still. Timers stay real, since the server is. */
export function setClock(day, time = '12:00') {
  jest.useFakeTimers({ now: berlinInstant(day, time), doNotFake: REAL_TIMERS });
}

beforeEach(async () => {
  resetDevice();
  queries.clear();
  await loadState();
});

/** Starts the real server for this test file and points the app at it. It shares the phone's clock. */
export async function startServer(environment = {}, parts = {}) {
  const { startTestServer } = outside.load('server/src/test/test-server.ts');
  const server = await startTestServer(environment, { clock: () => Date.now(), ...parts });
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  return server;
}

/** Puts addresses on the device, as an earlier run would have left them. */
export function storeAddresses(...addresses) {
  const household = Object.fromEntries(addresses.map((address) => [address.id, address]));
  device.storage.set('state', JSON.stringify({ ...FIRST_STATE, household, onboarded: true }));
}

export const storedState = () => JSON.parse(device.storage.get('state'));

/** A cold start with whatever is stored. */
export async function openApp(path = '/') {
  useStore.setState({ status: 'loading' });
  await render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location={path} />);
  await act(loadState);
}

/** Presses the control with this name, as soon as there is one that is enabled. */
export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a date or time field and picks a `Day` or `Time` in the system's picker. */
export async function pick(label, value) {
  await press(new RegExp(`^${label}: `));
  const picked = new Date(value.includes(':') ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`);
  await fireEvent(screen.getAllByTestId('system-picker').at(-1), 'valueChange', {}, picked);
}
