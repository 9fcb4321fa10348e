import * as fc from 'fast-check';
import sharp from 'sharp';
import { MOST_BYTES, ReaderRefusal } from '../refusal.ts';
import { generateCalendar } from '../test/generate.ts';
import { randomFrom } from '../test/random.ts';
import { Sheet } from '../test/sheet.ts';
import { openPages } from './open-pages.ts';

function blankPdf(pages, options = {}) {
  const sheet = new Sheet(randomFrom(1), options);
  for (let page = 0; page < pages; page++) sheet.addPage('portrait');
  return sheet.bytes();
}

const whitePicture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

function pdfWithPicture(side) {
  const sheet = new Sheet(randomFrom(1));
  sheet.addPage('portrait');
  const picture = sheet.pdf.ref({
    Subtype: 'Image',
    Width: side,
    Height: side,
    BitsPerComponent: 8,
    ColorSpace: 'DeviceRGB',
  });
  picture.end(Buffer.alloc(3));
  sheet.pdf.page.xobjects.Picture = picture;
  sheet.pdf.addContent('100 0 0 100 0 0 cm /Picture Do');
  return sheet.bytes();
}

async function readFirst(bytes) {
  const [source] = await openPages(bytes);
  return source.read();
}

test.each([
  ['empty', 'no bytes', () => Buffer.alloc(0)],
  ['too-large', 'a file over 15 MB', () => Buffer.alloc(MOST_BYTES + 1, '%PDF-')],
  ['too-many-pages', '65 pages', () => blankPdf(65)],
  [
    'too-many-pixels',
    '101 megapixels',
    () => whitePicture(10_100, 10_000).png({ compressionLevel: 1 }).toBuffer(),
  ],
  ['too-many-pixels', 'a huge picture inside a small PDF', () => pdfWithPicture(30_000)],
  ['encrypted', 'a PDF with a password', () => blankPdf(1, { userPassword: 'geheim' })],
  ['broken', 'half a PDF', async () => (await blankPdf(1)).subarray(0, 200)],
  ['broken', 'half a JPEG', async () => (await whitePicture(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
  ['unsupported-type', 'HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  [
    'unsupported-type',
    'SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
])('refuses as %s: %s', async (code, _, file) => {
  await expect(readFirst(await file())).rejects.toMatchObject({ name: 'ReaderRefusal', code });
});

test('opens 64 pages, and a PDF that only forbids editing', async () => {
  expect(await openPages(await blankPdf(64))).toHaveLength(64);
  expect(await openPages(await blankPdf(1, { ownerPassword: 'geheim' }))).toHaveLength(1);
});

test.each([
  [1, 1],
  [4000, 2],
  [2, 4000],
])('finds no words on a blank picture of %i by %i', async (width, height) => {
  expect((await readFirst(await whitePicture(width, height).png().toBuffer())).words).toEqual([]);
});

test('a damaged PDF gives its text or a refusal, never another error', async () => {
  const { pdf } = await generateCalendar(5);
  const damage = fc.array(fc.tuple(fc.nat(pdf.length - 1), fc.nat(255)), { minLength: 1, maxLength: 40 });
  const survives = fc.asyncProperty(damage, async (changes) => {
    const bytes = Buffer.from(pdf);
    for (const [at, value] of changes) bytes[at] = value;
    const outcome = await openPages(bytes)
      .then((sources) => sources.map((source) => source.text()).join())
      .catch((error) => error);
    return typeof outcome === 'string' || outcome instanceof ReaderRefusal;
  });
  await fc.assert(survives, { seed: 1, numRuns: 40 });
});
