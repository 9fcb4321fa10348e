import { drawnPages } from '../../test/pictures.ts';
import { randomFrom } from '../../test/random.ts';
import { Sheet } from '../../test/sheet.ts';
import { openPages } from '../open-pages.ts';
import { toSharp } from '../picture.ts';

const line = (row, x = 40) => ({ x, y: 40 + 30 * row, width: 400, height: 20 });
const texts = ({ words }) => words.map(({ text }) => text);

function pdfOf(draw, size = 'A5') {
  const sheet = new Sheet(randomFrom(1));
  sheet.addPage('portrait', size);
  draw(sheet, (text, row, style = {}) => sheet.write(text, line(row), { size: 12, ...style }));
  return sheet.bytes();
}

const pageOf = async (draw, size?) => (await openPages(await pdfOf(draw, size)))[0].read();

async function pngOf(text) {
  const [picture] = await drawnPages(await pdfOf((_, write) => write(text, 3)), 150);
  return toSharp(picture).png().toBuffer();
}

test('gives words and colours in the same pixels', async () => {
  const page = await pageOf((sheet, write) => {
    sheet.fill(line(1), '#ffcc00');
    write('Restmüll 02./16.', 0);
    write('Gelber Sack', 1);
  });
  expect(texts(page)).toEqual(['Restmüll', '02./16.', 'Gelber', 'Sack']);
  const { right, top, bottom } = page.words[3];
  const beside = 3 * (Math.round((top + bottom) / 2) * page.picture.width + Math.round(right) + 20);
  expect([...page.picture.data.subarray(beside, beside + 3)]).toEqual([255, 204, 0]);
});

test('turns a page whose text runs upwards', async () => {
  const { words, picture } = await pageOf((sheet, write) => {
    sheet.writeUpwards('Abfuhrtermine Januar', { x: 50, y: 100, width: 20, height: 300 }, { size: 12 });
    write('7', 0);
  });
  expect(picture.width).toBeGreaterThan(picture.height);
  expect(Object.fromEntries(words.map(({ text, direction }) => [text, direction]))).toEqual({
    Abfuhrtermine: 0,
    Januar: 0,
    7: 90,
  });
});

test('leaves out text that is painted over, white on white, off the page or printed twice', async () => {
  const page = await pageOf((sheet, write) => {
    write('14.01.', 0);
    sheet.fill(line(0), '#ffffff');
    write('15.01.', 0);
    write('unsichtbar', 1, { colour: '#ffffff' });
    sheet.write('daneben', line(2, 2000), { size: 12 });
    write('fett', 3);
    sheet.write('fett', line(3, 40.3), { size: 12 });
  });
  expect(texts(page)).toEqual(['15.01.', 'fett']);
});

test('draws an enormous page at the usual size', async () => {
  const { picture } = await pageOf(() => {}, [1e6, 1e6]);
  expect(picture.width * picture.height).toBeLessThan(6e6);
});

test('recognises a scan, whatever its hidden text says', async () => {
  const scan = await pngOf('Biotonne am 12.03.2027 abholen');
  const page = await pageOf((sheet, write) => {
    sheet.pdf.image(scan, 0, 0, { width: 420 }).addContent('3 Tr');
    write('Blotonne am 17.08.2027', 3);
  });
  expect(texts(page)).toEqual(['Biotonne', 'am', '12.03.2027', 'abholen']);
});

test('adds the words of a picture to the text around it when asked', async () => {
  const scan = await pngOf('Altpapier');
  const page = await pageOf((sheet, write) => {
    sheet.pdf.image(scan, 0, 0, { width: 420 });
    write('Abfuhrkalender', 0);
  });
  expect(texts(page)).toEqual(['Abfuhrkalender']);
  expect(texts(await page.withOcr())).toEqual(['Abfuhrkalender', 'Altpapier']);
});

test('reads a box again, as the characters that are asked for', async () => {
  const page = await pageOf((_, write) => write('10', 0));
  const blank = { left: 900, top: 900, right: 960, bottom: 940 };
  const [number, nothing] = await page.readBoxes([page.words[0], blank], '0123456789');
  expect(number).toMatchObject([{ text: '10' }]);
  expect(nothing).toEqual([]);
});
