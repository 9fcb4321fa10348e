import { addressOf, icsOf, series } from '@waste/core/test/addresses';
import { describeInBrowser, press, see, startProduct } from './test/browser.ts';

describeInBrowser('from an address or a file to dates', () => {
  let product;
  beforeAll(async () => {
    product = await startProduct({ WASTE_TODAY: '2027-01-11' });
  });
  afterAll(() => product.stop());

  test('an address gives its collections, and the app talks to no other host', async () => {
    const page = await product.newPage();
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await page.reload();
    await press(page, 'Get started');
    await page.getByLabel('Postcode').fill('5066');
    await see(page, 'A postcode has five digits.');
    expect(await page.getByRole('button', { name: 'Find dates' }).isDisabled()).toBe(true);
    await page.getByLabel('Postcode').fill('50667');
    await page.getByLabel('Street').fill('Musterweg');
    await page.getByLabel('House number').fill('3');
    await press(page, 'Find dates');
    await press(page, 'Continue');
    await see(page, 'What should this address be called?');
    await press(page, 'Continue');
    await press(page, 'Not now');
    await see(page, 'Next collection');
    expect(await page.getByTestId(/^day-2027-/).count()).toBeGreaterThan(2);
    expect([...origins]).toEqual([product.server.url]);
  });

  test('an imported file shows in the month, in a second tab too', async () => {
    const page = await product.newPage({ path: '/import', addresses: [addressOf()] });
    const second = await page.context().newPage();
    await second.goto('/');
    await see(second, 'No dates yet');
    await page.bringToFront();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /^iCal file/)]);
    const buffer = Buffer.from(icsOf({ Papier: series('2027-01-14', 14, 12) }));
    await chooser.setFiles({ name: 'calendar.ics', mimeType: 'text/calendar', buffer });
    await press(page, 'Save 12 dates');
    await second.bringToFront();
    await press(second, 'Month', 'radio');
    await press(second, 'Thursday, 28 January, Papier');
    expect(await second.getByTestId('day-2027-01-28').textContent()).toContain('Papier');
  });

  test('offline, the app opens with its list and Add Address says why it cannot search', async () => {
    const page = await product.newPage({
      addresses: [addressOf({ Papier: ['2027-01-12'] })],
      serviceWorkers: 'allow',
    });
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);
    await page.reload();
    await page.getByTestId('day-2027-01-12').waitFor();
    await press(page, 'Switch address: Home');
    await press(page, 'Add address');
    await page.getByLabel('Postcode').fill('50667');
    await see(page, 'You are offline');
    expect(await page.getByRole('button', { name: 'Find dates' }).isDisabled()).toBe(true);
  });

  test('addresses are switched and deleted, down to the empty state', async () => {
    const addresses = [
      addressOf({ Papier: ['2027-01-12'] }),
      addressOf({ Bio: ['2027-01-13'] }, { n: 2, label: 'Cabin' }),
    ];
    const page = await product.newPage({ addresses });
    await press(page, 'Switch address: Home');
    await press(page, /^Cabin/, 'radio');
    await page.getByTestId('day-2027-01-13').waitFor();
    expect(await page.getByTestId('day-2027-01-12').count()).toBe(0);
    await press(page, 'Addresses', 'tab');
    for (const label of ['Cabin', 'Home']) {
      await press(page, new RegExp(`^${label} Rathausplatz`));
      await press(page, 'Delete address');
      await see(page, `“${label}” deleted`);
    }
    await press(page, 'Dates', 'tab');
    await see(page, 'Add your first address');
  });
});
