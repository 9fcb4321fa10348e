import { randomUUID } from 'node:crypto';
import { addressWith } from '@waste/core/reminders/test/addresses';
import { sql } from 'kysely';
import { describeInBrowser, press, see, startProduct } from './test/browser.ts';

const search = (page, text) => page.getByLabel('What do you want to throw away?').fill(text);
const answer = (page, place) => page.getByRole('heading', { name: place, exact: true }).waitFor();

describeInBrowser('the waste A–Z', () => {
  let product;
  beforeAll(async () => {
    product = await startProduct({ WASTE_TODAY: '2027-01-06' });
  });
  afterEach(() => sql`delete from waste_items`.execute(product.server.database));
  afterAll(() => product.stop());

  const open = (dates = { Biotonne: ['2027-01-12'] }, path = '/sorting') =>
    product.newPage({ path, addresses: [{ ...addressWith(dates), id: randomUUID() }] });

  test('acceptance check 10: eggshells are organic with a note, and xyzzy gets the fallback', async () => {
    const page = await open();
    await search(page, 'eggshells');
    await answer(page, 'Organic bin');
    await see(page, 'Rots slowly');
    await see(page, 'Your next collection is Tuesday, 12 January');
    await search(page, 'xyzzy');
    await see(page, "Not sure – check your municipality's rules");
    expect(await page.getByText('Organic bin').count()).toBe(0);
  });

  test('a near miss is offered and opens in place', async () => {
    const page = await open();
    await search(page, 'Keze');
    await see(page, 'Did you mean');
    await press(page, /^Candle/);
    await see(page, 'Once cold, into residual waste');
  });

  test("the answer follows the resident's bins", async () => {
    const page = await open({ Restmüll: ['2027-01-08'], Wertstofftonne: ['2027-01-11'] });
    await search(page, 'Pfanne');
    await answer(page, 'Wertstofftonne');
    await see(page, 'Monday, 11 January');
    await search(page, 'Kaffeesatz');
    await answer(page, 'Compost or residual waste');
  });

  test('browsing by letter and by bin draws only the rows in sight', async () => {
    const page = await open();
    await press(page, 'Z', 'radio');
    await see(page, 'Zip');
    await press(page, 'By bin', 'radio');
    await press(page, /^E-waste/);
    await see(page, 'Air fryer');
    expect(await page.getByText('Washing machine').count()).toBe(0);
  });

  test('the catalogue loads only with its tab, and a search sends nothing', async () => {
    const page = await open(undefined, '/');
    const loaded = () =>
      page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    await see(page, 'Biotonne');
    expect((await loaded()).filter((url) => /sorting|waste-items/.test(url))).toEqual([]);

    const download = page.waitForResponse('**/api/waste-items');
    await press(page, /A–Z/, 'tab');
    await download;
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    await search(page, 'Batterie');
    await answer(page, 'Battery return in shops');
    expect(requests).toEqual([]);
  });

  test("an operator's correction arrives, and stays when the server is away or sends nonsense", async () => {
    await sql`insert into waste_items (name_de, destination) values ('Knochen', 'residual')`.execute(
      product.server.database,
    );
    const page = await open();
    await search(page, 'bones');
    await answer(page, 'Residual waste');

    const nonsense = { version: 'next', items: [{ name: 'Knochen' }] };
    for (const fail of [(route) => route.abort(), (route) => route.fulfill({ json: nonsense })]) {
      await page.context().route('**/api/waste-items', fail);
      await Promise.all([page.waitForRequest('**/api/waste-items'), page.reload()]);
      await search(page, 'bones');
      await answer(page, 'Residual waste');
    }
  });

  test('the bundled catalogue answers offline', async () => {
    const page = await open(undefined, '/');
    await page.context().route('**/api/waste-items', (route) => route.abort());
    await page.goto('/sorting');
    await see(page, 'By letter');
    await page.context().setOffline(true);
    await search(page, 'Matratze');
    await answer(page, 'Bulky waste');
  });
});
