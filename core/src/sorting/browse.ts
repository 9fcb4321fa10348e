import type { WasteItem } from '../api/waste-items.ts';
import { fold } from '../text/fold.ts';
import type { Language } from '../texts/bilingual.ts';

/** The items by first letter, in alphabetical order. Ä stands under A. */
export function byLetter(items: WasteItem[], language: Language): Map<string, WasteItem[]> {
  const sorted = items
    .map((item) => ({ item, key: fold(item.name[language].normalize('NFD').replace(/\u0308/g, '')) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const letters = new Map<string, WasteItem[]>();
  for (const { item, key } of sorted) {
    const letter = key.charAt(0).toUpperCase();
    if (!letters.get(letter)?.push(item)) letters.set(letter, [item]);
  }
  return letters;
}
