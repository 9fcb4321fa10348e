import { plainText } from '../text/plain.ts';
import type { Category } from './category.ts';
import { nameWith, readTitle } from './title.ts';
import { categoryOfKind, meaningOf } from './vocabulary.ts';

export interface NamedBin {
  name: string;
  category: Category;
}

/** The category of one bin's name. */
export const categoryOf = (name: string): Category =>
  categoryOfKind(meaningOf(plainText(name))?.kind ?? 'other');

/** The bins that a title names, each with a clean name. A notice names none. */
export const binsInTitle = (title: string): NamedBin[] =>
  readTitle(title).bins.map(({ name, category, district }) => ({
    name: district ? nameWith(name, district) : name,
    category,
  }));
