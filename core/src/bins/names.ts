import { fold } from '../text/fold.ts';
import type { Category } from './category.ts';

export interface NamedBin {
  name: string;
  category: Category;
}

const KEYWORDS: [RegExp, Category][] = [
  [/rest|hausmuell/, 'residual'],
  [/bio|gruen|baum/, 'organic'],
  [/papier|blau/, 'paper'],
  [/gelb|wertstoff|verpackung/, 'packaging'],
  [/glas/, 'glass'],
  [/sperr/, 'bulky'],
  [/schadstoff|problem/, 'hazardous'],
];

/** The category of one bin's name. */
export const categoryOf = (name: string): Category =>
  KEYWORDS.find(([pattern]) => pattern.test(fold(name)))?.[1] ?? 'other';

/** The bins that a title names, each with a clean name. A notice names none. */
export const binsInTitle = (title: string): NamedBin[] => [
  { name: title.trim(), category: categoryOf(title) },
];
