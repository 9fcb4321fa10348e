import { addressOf, idOf } from '@waste/core/test/addresses';
import { generateCalendar } from '@waste/reader/test/generate';
import { drawnPages } from '@waste/reader/test/pictures';
import { toSharp } from '@waste/reader/page/picture';
import { randomFrom } from '@waste/reader/test/random';
import { Sheet } from '@waste/reader/test/sheet';
import { ImportFailure } from '../server/src/imports/calendar-reader.ts';
import { asImporter } from '../server/src/imports/tables.ts';
import { eventually } from '../server/src/test/eventually.ts';
import { describeInBrowser, press, see, startProduct } from './test/browser.ts';

const calendar = await generateCalendar(1, { layout: 'month-columns', marks: 'words', areas: 0 });
const pdf = { name: 'Abfallkalender.pdf', mimeType: 'application/pdf', buffer: calendar.pdf };

async function photoOf(document) {
  const [page] = await drawnPages(document, 80);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await toSharp(page).jpeg().toBuffer() };
}

async function choose(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(files);
}

async function start(product, kind, files) {
  const page = await product.newPage({ path: '/import', addresses: [addressOf()] });
  await press(page, kind === 'pdf' ? /^PDF/ : /^Photo/);
  await choose(page, kind === 'pdf' ? 'Choose a PDF' : 'Choose photos', files);
  await press(page, 'Continue');
  return page;
}

/** The states of all jobs and purchases, and how many files are stored. */
const stored = ({ server }) =>
  asImporter(server.database, {}, async (tables) => {
    const states = async (table) =>
      (await tables.selectFrom(table).select('state').orderBy('state').execute()).map(({ state }) => state);
    const files = (await tables.selectFrom('import_files').select('number').execute()).length;
    return { jobs: await states('import_jobs'), purchases: await states('purchases'), files };
  });

describeInBrowser('reading a calendar with the real reader', () => {
  let product;
  beforeEach(async () => {
    product = await startProduct({
      WASTE_TODAY: calendar.today,
      WASTE_PRICE_CENTS: '99',
      WASTE_PAGE_SECONDS: '120',
    });
  });
  afterEach(() => product.stop());

  test('a PDF goes from upload to saved dates, each beside its piece of the page', async () => {
    const page = await start(product, 'pdf', pdf);
    await see(page, 'No money is moved');
    await see(page, 'Your file is deleted afterwards');
    await press(page, 'Buy for €0.99 and read');
    await see(page, `${calendar.events.length} dates found`);
    await page.getByRole('img', { name: 'A piece of your calendar' }).first().waitFor();
    await press(page, `Save ${calendar.events.length} dates`);
    await press(page, 'Continue');
    await press(page, 'Not now');
    await see(page, calendar.events[0].bin);
    await eventually(async () =>
      expect(await stored(product)).toEqual({ jobs: ['done'], purchases: ['consumed'], files: 0 }),
    );
  }, 120_000);

  test('acceptance check 6: a paid photo without dates fails with "No dates found", and the purchase is not consumed', async () => {
    const sheet = new Sheet(randomFrom(1));
    sheet.paragraph(
      'Bitte stellen Sie die Tonne am Abend an den Straßenrand. '.repeat(6),
      sheet.addPage('landscape'),
      28,
    );
    const page = await start(product, 'photo', await photoOf(await sheet.bytes()));
    await press(page, 'Buy for €0.99 and read');
    await page.getByText('No dates found').waitFor({ timeout: 120_000 });
    await see(page, 'Your purchase was not used up.');
    expect(await stored(product)).toEqual({ jobs: ['failed'], purchases: ['paid'], files: 0 });

    await page.goto('/settings');
    await press(page, 'Restore purchases');
    await see(page, '1 unused purchase');
    await press(page, 'Get a refund');
    await see(page, 'No unused purchases');
    expect((await stored(product)).purchases).toEqual(['refunded']);
  }, 180_000);
});

describeInBrowser('the questions and failures of a reading', () => {
  const area = { page: 0, left: 0.1, top: 0.2, width: 0.07, height: 0.03 };
  const nothing = { events: [], districts: [], skipped: 0, unknownMarks: [], missing: [], pageCount: 1 };
  const on = (date, more = {}) => ({
    date,
    bin: 'Papier',
    category: 'paper',
    confidence: 0.9,
    area,
    ...more,
  });
  let product, photo, script, pageCount;

  beforeEach(async () => {
    photo = await photoOf(calendar.pdf);
    pageCount = 1;
    const reader = {
      countPages: async () => pageCount,
      async read(files, options) {
        await options.onPage({ done: 1, total: 2, page: 0, preview: photo.buffer });
        return { ...nothing, ...(await script(options, files)) };
      },
    };
    product = await startProduct({ WASTE_TODAY: '2027-01-06', WASTE_PRICE_CENTS: '99' }, { reader });
  });
  afterEach(() => product.stop());

  test('the resident can leave, restart the app and return', async () => {
    const result = Promise.withResolvers();
    script = () => result.promise;
    const page = await start(product, 'photo', [photo, photo]);
    await press(page, /^Buy/);
    await see(page, 'Reading page 2 of 2');
    await press(page, 'Continue later');
    await page.goto('/');
    result.resolve({ events: [on('2027-03-14')] });
    await press(page, 'Continue import');
    await see(page, '1 date found');
  });

  test('field report 15: year, unknown marks and village are asked for, all for one purchase', async () => {
    const mark = (id, date) => ({
      id,
      text: '',
      colour: '#8b5a2b',
      area,
      dates: [{ date, confidence: 0.8, area }],
    });
    script = ({ year }) =>
      year
        ? {
            districts: ['Busenberg', 'Erlenbach', 'Schindhard'],
            events: [
              on(`${year}-03-01`, { district: 'Busenberg' }),
              on(`${year}-03-02`, { district: 'Erlenbach' }),
              on(`${year}-03-03`, { district: 'Schindhard' }),
              on(`${year}-03-30`, { district: 'Erlenbach', confidence: 0.4 }),
            ],
            unknownMarks: [mark('leaf', `${year}-03-09`), mark('moon', `${year}-03-22`)],
          }
        : { missing: ['year'] };
    const page = await start(product, 'pdf', pdf);
    await press(page, /^Buy/);
    await press(page, '2027', 'radio');
    await press(page, 'Continue');
    await see(page, 'What is this?');
    await page.getByRole('img', { name: 'A piece of your calendar' }).waitFor();
    await press(page, 'Organic');
    await press(page, 'Not a collection');
    await press(page, 'Erlenbach', 'radio');
    await press(page, 'Continue');
    await see(page, '3 dates found');
    expect(await page.getByText(/March 2027/).allTextContents()).toEqual([
      'Tuesday, 30 March 2027',
      'Tuesday, 2 March 2027',
      'Tuesday, 9 March 2027',
    ]);
    expect((await stored(product)).purchases).toEqual(['consumed']);
  });

  test('a blurred photo is taken again, and a time-out tried again, on the same purchase', async () => {
    const faults = ['blurred', 'timeout'];
    script = (_, files) => {
      if (faults.length > 0) throw new ImportFailure(faults.shift());
      return { events: files.map(() => on('2027-03-14')) };
    };
    const page = await start(product, 'photo', photo);
    await press(page, /^Buy/);
    await press(page, 'Take it again');
    await press(page, 'Remove Photo 1');
    await choose(page, 'Take a photo', photo);
    await press(page, 'Continue');
    await see(page, 'Already paid');
    await press(page, 'Read calendar');
    await see(page, 'Try again later');
    await press(page, 'Try again');
    await press(page, 'Read calendar');
    await see(page, '1 date found');
    expect((await stored(product)).purchases).toEqual(['consumed']);
  });

  test('pages of a brochure are picked after no dates were found, and again in review', async () => {
    pageCount = 24;
    script = ({ pages = [] }) => ({ events: pages.map((number) => on(`2027-03-${10 + number}`)) });
    const page = await start(product, 'pdf', pdf);
    await press(page, /^Buy/);
    await press(page, 'Pick the pages yourself');
    await press(page, 'Page 13', 'checkbox');
    await press(page, 'Continue');
    await press(page, 'Read calendar');
    await see(page, '22 March 2027');
    await press(page, 'Is much missing or wrong?');
    await press(page, 'Pick the pages yourself');
    for (const name of ['Page 1', 'Page 2']) await press(page, name, 'checkbox');
    await press(page, 'Continue');
    await see(page, '2 dates found');
    expect((await stored(product)).purchases).toEqual(['consumed']);
  });

  test('an upload that breaks off is sent again without a second purchase', async () => {
    script = () => ({ events: [on('2027-03-14')] });
    const page = await start(product, 'pdf', pdf);
    await page.context().route('**/files/0', (route) => route.abort(), { times: 1 });
    await press(page, /^Buy/);
    await see(page, 'The server cannot be reached');
    await press(page, 'Try again');
    await see(page, 'Already paid');
    await press(page, 'Read calendar');
    await see(page, '1 date found');
    expect((await stored(product)).purchases).toEqual(['consumed']);
  });

  test('a file that cannot be used is refused before the fee prompt', async () => {
    const page = await product.newPage({
      path: `/scan?addressId=${idOf(1)}&kind=pdf`,
      addresses: [addressOf()],
    });
    await choose(page, 'Choose a PDF', { ...pdf, buffer: Buffer.alloc(16 * 1024 * 1024) });
    await see(page, 'The file is larger than 15 MB');
    await page.goto(`/scan?addressId=${idOf(1)}&kind=photo`);
    await choose(page, 'Choose photos', { ...photo, buffer: Buffer.from('no picture') });
    await see(page, 'This file cannot be opened');
    expect(await page.getByRole('button', { name: 'Continue' }).isDisabled()).toBe(true);
  });
});
