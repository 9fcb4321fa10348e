import { screen, within } from '@testing-library/react-native';
import { openApp, press, setClock, startServer, type } from '@/test/app';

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
