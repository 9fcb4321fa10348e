import sharp from 'sharp';
import { asImages, asPhotos } from '../../test/pictures.ts';
import { randomFrom } from '../../test/random.ts';
import { columnsOf, cutLeft, rowsOf, Sheet } from '../../test/sheet.ts';
import { centreX, centreY, heightOf } from '../box.ts';
import { openPages } from '../open-pages.ts';

const ROWS = 12;
const TILES = ['#1d71b8', '#ffde00', '#4f9d2f', '#e8762c'];
const digitAt = (row, column) => `${2 + ((row + 3 * column) % 8)}`;

/** Rows of a word, four touching tiles with a digit each, and the word again at the far side. */
function tiledPdf() {
  const sheet = new Sheet(randomFrom(3));
  rowsOf(sheet.addPage('landscape'), ROWS).forEach((row, y) => {
    const [first, middle, last] = columnsOf(row, 3);
    sheet.write('Restmüll', first, { size: 10 });
    sheet.write('Papier', last, { size: 10, align: 'right' });
    columnsOf({ ...cutLeft(middle, 64)[0], y: row.y + 13, height: 18 }, TILES.length).forEach((tile, x) =>
      sheet.head(digitAt(y, x), tile, 10, TILES[x]),
    );
    sheet.frame(row);
  });
  return sheet.bytes();
}

const read = async (bytes) => (await openPages(bytes))[0].read();
const wordsLike = ({ words }, pattern) =>
  words.filter(({ text }) => pattern.test(text)).sort((a, b) => a.top - b.top);

describe.each([1, 2])('simulated photo %i', (seed) => {
  let page;
  beforeAll(async () => {
    page = await read((await asPhotos(await tiledPdf(), seed))[0]);
  }, 180_000);

  test('is upright, with level rows', () => {
    const [firsts, lasts] = [wordsLike(page, /^Restm[uü]ll$/), wordsLike(page, /^Papier$/)];
    expect([firsts.length, lasts.length]).toEqual([ROWS, ROWS]);
    firsts.forEach((first, row) => {
      expect(first.right).toBeLessThan(lasts[row].left);
      expect(Math.abs(centreY(first) - centreY(lasts[row]))).toBeLessThan(0.5 * heightOf(first));
    });
  });

  test('has each lone digit as a word', () => {
    const digits = wordsLike(page, /^\d$/);
    for (let row = 0; row < ROWS; row++) {
      const inRow = digits.slice(4 * row, 4 * row + 4).sort((a, b) => a.left - b.left);
      expect(inRow.map(({ text }) => text)).toEqual(TILES.map((_, column) => digitAt(row, column)));
    }
  });

  test('has white paper in light and in shade', () => {
    const { data, width } = page.picture;
    for (const word of wordsLike(page, /^(Restm[uü]ll|Papier)$/)) {
      const at = 3 * (Math.round(word.bottom + 20) * width + Math.round(centreX(word)));
      expect(Math.min(...data.subarray(at, at + 3))).toBeGreaterThan(220);
    }
  });
});

test('reads a picture that is mirrored and turned by its EXIF data', async () => {
  const [image] = await asImages(await tiledPdf(), 1);
  const stored = await sharp(image).flip().withMetadata({ orientation: 4 }).jpeg().toBuffer();
  expect(wordsLike(await read(stored), /^Papier$/)).toHaveLength(ROWS);
}, 180_000);

test('asks for a blurred photo again', async () => {
  const [photo] = await asPhotos(await tiledPdf(), 1, 9);
  await expect(read(photo)).rejects.toMatchObject({ code: 'blurred' });
}, 180_000);
