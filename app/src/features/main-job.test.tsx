import { screen, within } from '@testing-library/react-native';
import { addressOf, icsOf, listed, series } from '@waste/core/test/addresses';
import { openApp, pick, press, setClock, startServer, storeAddresses, storedState, type } from '@/test/app';
import { device, offerFile, setOnline } from '@/test/device';

let server;
beforeAll(async () => {
  setClock('2027-01-11');
  server = await startServer();
});
afterAll(() => server.stop());

test('a supported address gives collections, grouped by date, with bin colours', async () => {
  await openApp();
  await press('Get started');
  await type('Postcode', '50667');
  await type('Street', 'Musterweg');
  await type('House number', '3');
  await press('Find dates');
  await screen.findByText('Which bins do you have?');
  await press('Continue');
  await screen.findByText('What should this address be called?');
  await press('Continue');
  await press('Not now');
  const days = await screen.findAllByTestId(/^day-2027-/);
  expect(days.length).toBeGreaterThan(2);
  expect(
    within(days[0]).getAllByTestId(/^bin-colour-#/, { includeHiddenElements: true }).length,
  ).toBeGreaterThan(0);
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
});

test('a short postcode shows its error, and search stays disabled', async () => {
  storeAddresses();
  await openApp('/add-address');
  await type('Postcode', '5066');
  expect(await screen.findByText('A postcode has five digits.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find dates' })).toBeDisabled();
});

test('an unsupported address imports 12 dates from a file, without a fee', async () => {
  storeAddresses();
  await openApp('/add-address');
  await type('Postcode', '18609');
  await press('Import calendar');
  offerFile(icsOf({ Papier: series('2027-01-12', 14, 12) }));
  await press(/^iCal file/);
  await screen.findByText('12 dates found');
  await press('Save 12 dates');
  await screen.findByText('Which bins do you have?');
  expect(listed(Object.values(storedState().household)[0])).toHaveLength(12);
});

test('switching addresses changes list and month, where a tapped day lists its collections', async () => {
  storeAddresses(
    addressOf({ Papier: ['2027-01-12'] }),
    addressOf({ Bio: ['2027-01-13'], Glas: ['2027-01-14'] }, { n: 2, label: 'Cabin' }),
  );
  await openApp();
  await screen.findByTestId('day-2027-01-12');
  await press('Switch address: Home');
  await press(/^Cabin/, 'radio');
  await screen.findByTestId('day-2027-01-13');
  expect(screen.queryByText('Papier')).toBeNull();
  await press('Month', 'radio');
  await press('Thursday, 14 January, Glas');
  expect(within(screen.getByTestId('day-2027-01-14')).getByText('Glas')).toBeOnTheScreen();
  expect(screen.queryByTestId('dot-2027-01-12')).toBeNull();
});

test('offline, the list shows and Add Address says why it cannot search', async () => {
  storeAddresses(addressOf({ Papier: ['2027-01-12'] }));
  setOnline(false);
  await openApp();
  await screen.findByTestId('day-2027-01-12');
  await press('Switch address: Home');
  await press('Add address');
  await type('Postcode', '50667');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find dates' })).toBeDisabled();
});

test('stored data that cannot be read is kept', async () => {
  device.storage.set('state', '{"version":1,"househ');
  await openApp();
  await screen.findByText('Your stored data cannot be read');
  expect(device.storage.get('state')).toBe('{"version":1,"househ');
});

const storedDates = () => listed(Object.values(storedState().household)[0]);

test('a date corrected in review is saved as corrected', async () => {
  storeAddresses(addressOf());
  await openApp('/import');
  offerFile(icsOf({ Papier: ['2027-01-12', '2027-01-26'] }));
  await press(/^iCal file/);
  await press(/12 January/);
  await pick('Date', '2027-01-13');
  await press('Done');
  await press('Save 2 dates');
  await screen.findByText('Which bins do you have?');
  expect(storedDates()).toEqual(['2027-01-13 Papier', '2027-01-26 Papier']);
});

test('a repeat rule makes its dates', async () => {
  storeAddresses(addressOf());
  await openApp();
  await press('Enter dates yourself');
  await press('Paper', 'radio');
  await press('Every 2 weeks on Tuesday', 'radio');
  await pick('Until', '2027-02-10');
  await press('Save 3 dates');
  await screen.findByText('Remind me at 18:00?');
  expect(storedDates()).toEqual(['2027-01-12 Paper', '2027-01-26 Paper', '2027-02-09 Paper']);
});

test('a bin is renamed, and a collection moved and deleted', async () => {
  storeAddresses(addressOf({ Papier: ['2027-01-12'] }));
  await openApp();
  await press('Papier');
  await press('Bin name and colour');
  await type('Name', 'Blue bin');
  await press('Save');
  await press('Change date');
  await pick('Date', '2027-01-13');
  await press('Save');
  await screen.findByTestId('day-2027-01-13');
  expect(storedDates()).toEqual(['2027-01-13 Blue bin']);
  await press(/^Blue bin/);
  await press('Delete this date');
  await screen.findByText('No dates yet');
  expect(storedDates()).toEqual([]);
});

test('a failed save is shown', async () => {
  storeAddresses(addressOf({ Papier: ['2027-01-12'] }));
  await openApp();
  device.storageIsFull = true;
  await press('Mark as done');
  expect(await screen.findByText('That could not be saved. Is the storage full?')).toBeOnTheScreen();
});
