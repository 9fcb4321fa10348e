import { heightOf } from '../box.ts';
import type { Word } from '../page.ts';
import type { Character } from './decode.ts';
import type { Phrase, Span } from './phrases.ts';

/** Shares of the font size. */
const CAPITAL = 0.73;
const DESCENDER = 0.2;
/** How much more white than usual stands around a character, in font sizes. */
const BEARINGS: Record<string, number> = { '1': 0.09, '.': 0.04, ':': 0.06, '/': 0.04, ',': -0.03 };
const NUMBER_WITH_LETTERS = /^(?=.*\d[.:]|.*[.:]\d|.*\d\d)[\doOlI.,:/-]+$/;

/** Splits a phrase where the model saw a space or the ink shows one, which the model often overlooks. */
export function wordsOf(phrase: Phrase, characters: Character[]): Word[] {
  const descends = characters.some(({ text }) => /[gjpqy()]/.test(text));
  const size = heightOf(phrase) / (descends ? CAPITAL + DESCENDER : CAPITAL);
  const top = phrase.top - 0.09 * size;
  const gaps = phrase.inks
    .slice(1)
    .map((ink, index) => ({ left: phrase.inks[index]!.right, right: ink.left }));

  const words: Word[] = [];
  characters.forEach((character, index) => {
    const previous = characters[index - 1];
    const space = previous && spaceBetween(previous, character, gaps, size);
    if (space) words.at(-1)!.right = space.left;
    if (space || !previous) {
      const left = space?.right ?? phrase.left;
      words.push({
        text: '',
        left,
        right: phrase.right,
        top,
        bottom: top + size,
        confidence: 0.99,
        direction: 0,
      });
    }
    const word = words.at(-1)!;
    word.text += character.text;
    word.confidence = Math.min(word.confidence, character.confidence);
  });
  return words.map((word) => ({ ...word, text: withDigits(word.text) }));
}

const withDigits = (text: string): string =>
  NUMBER_WITH_LETTERS.test(text) ? text.replace(/o/gi, '0').replace(/[lI]/g, '1') : text;

function spaceBetween(before: Character, after: Character, gaps: Span[], size: number): Span | undefined {
  const middle = (before.x + after.x) / 2;
  const [gap = { left: middle, right: middle }] = gaps
    .filter(({ left, right }) => (left + right) / 2 > before.x && (left + right) / 2 < after.x)
    .sort((a, b) => b.right - b.left - (a.right - a.left));
  const bearings = (BEARINGS[before.text] ?? 0) + (BEARINGS[after.text] ?? 0);
  const width = (gap.right - gap.left) / size - bearings;
  return width > 0.26 || (after.spaceBefore > 0.05 && width > 0.13) || after.spaceBefore > 0.6
    ? gap
    : undefined;
}
