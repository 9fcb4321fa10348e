import { generateCalendar } from '@waste/reader/test/generate';
import { randomFrom } from '@waste/reader/test/random';
import { Sheet } from '@waste/reader/test/sheet';
import { startTestServer } from '../test/test-server.ts';
import { deviceAt } from './test/device.ts';

const calendar = await generateCalendar(1, { layout: 'month-columns', marks: 'words', areas: 0 });
const server = await startTestServer({ WASTE_TODAY: calendar.today, WASTE_PAGE_SECONDS: '120' });
afterAll(server.stop);

function blankPdf(pages: number, options = {}) {
  const sheet = new Sheet(randomFrom(1), options);
  for (let page = 0; page < pages; page++) sheet.addPage('portrait');
  return sheet.bytes();
}

test('the real reader takes an uploaded PDF to its dates and a picture of their page', async () => {
  const job = await deviceAt(server.url).reading(calendar.pdf, 'pdf');
  const { state, reading } = await job.settled();
  const named = ({ date, category }: { date: string; category: string }) => `${date} ${category}`;
  expect(state).toBe('review');
  expect(reading.events.map(named).sort()).toEqual(calendar.events.map(named).sort());
  expect((await job.page(reading.events[0].area.page)).status).toBe(200);
});

test.each([
  ['empty', async () => ''],
  ['unsupported-type', async () => 'Abfuhrtermine 2027'],
  ['broken', async () => calendar.pdf.subarray(0, 300)],
  ['encrypted', () => blankPdf(1, { userPassword: 'secret' })],
  ['too-many-pages', () => blankPdf(65)],
])('the upload itself is refused as %s, and consumes nothing', async (error, file) => {
  const device = deviceAt(server.url);
  const job = device.job();
  await job.create('pdf');
  await job.pay();
  expect(await job.upload(await file())).toMatchObject({ status: 422, body: { error } });
  expect((await device.offer()).unused).toHaveLength(1);
});
