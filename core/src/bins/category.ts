export const CATEGORIES = [
  'residual',
  'organic',
  'paper',
  'packaging',
  'glass',
  'bulky',
  'hazardous',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

/** The usual colour of each kind of bin, for sources that name none. */
export const CATEGORY_COLOURS: Record<Category, string> = {
  residual: '#4a4f55',
  organic: '#8a5a2b',
  paper: '#1f6fd0',
  packaging: '#f5c400',
  glass: '#2e8b57',
  bulky: '#8046b5',
  hazardous: '#d1342c',
  other: '#0e8189',
};
