import type { Glyph } from './glyphs.ts';

const UNREADABLE = /[\p{Cc}\p{Co}\uFFFD]/u;
/** A font with no more characters than this may be one of symbols. */
const FEW_SYMBOLS = 6;

const isUnreadable = ({ text }: Glyph): boolean => UNREADABLE.test(text) && !/[\t\r\n]/.test(text);

/** Leaves out the fonts whose codes say nothing about their letters. A symbol becomes a bullet. */
export function legibleGlyphs(glyphs: Glyph[]): Glyph[] {
  const garbled = new Set<number>();
  for (const [font, inFont] of Map.groupBy(glyphs, (glyph) => glyph.font)) {
    const isSymbols = new Set(inFont.map(({ text }) => text)).size <= FEW_SYMBOLS;
    const unreadable = inFont.filter(isUnreadable).length / inFont.length;
    if (!isSymbols && (unreadable > 0.1 || isScrambled(inFont))) garbled.add(font);
  }
  return glyphs
    .filter(({ font }) => !garbled.has(font))
    .map((glyph) => (isUnreadable(glyph) ? { ...glyph, text: '•' } : glyph));
}

/** Glyph numbers taken for characters give text like `$EIDOONDOHQGHU`, with half the usual vowels. */
function isScrambled(glyphs: Glyph[]): boolean {
  const text = glyphs.map((glyph) => (glyph.mayStartWord ? ' ' : '') + glyph.text).join('');
  // Each word counts once, or a column of "Fr" would outweigh the prose.
  const letters = [...new Set(text.match(/\p{L}{4,}/gu))].join('');
  const vowels = letters.match(/[aeiouäöü]/gi)?.length ?? 0;
  return letters.length > 80 && vowels < 0.24 * letters.length;
}
