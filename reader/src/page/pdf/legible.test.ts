import { legibleGlyphs } from './legible.ts';

const inFont = (font, text) => [...text].map((character) => ({ text: character, font }));
const legible = (glyphs) =>
  legibleGlyphs(glyphs)
    .map(({ text }) => text)
    .join('');
const shifted = (text, by) =>
  text.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + by));

const PROSE =
  'Bitte stellen Sie die Behälter am Abfuhrtag bis sechs Uhr morgens an den Rand. Gelbe Säcke, Papier und Wertstoffe holt die Firma vom Grundstück.';

test.each([
  ['glyph numbers', shifted(PROSE, -29)],
  ['glyph numbers without spaces', shifted(PROSE.replace(/[^a-z]/gi, ''), -29)],
  ['private characters', shifted(PROSE, 0xf000)],
])('drops a font of %s and keeps the others', (_, garbage) => {
  expect(legible([...inFont(1, garbage), ...inFont(2, PROSE)])).toBe(PROSE);
});

test('keeps a font that mostly prints weekdays, and makes symbols bullets', () => {
  const weekdays = `${'Fr 12.03. '.repeat(200)}${PROSE}`;
  expect(legible([...inFont(1, weekdays), ...inFont(2, '\uF0FC\uF0FC')])).toBe(`${weekdays}••`);
});
