import type { Category } from '../bins/category.ts';

/** Where a thing goes, and the kind of collection that this counts as. */
export const DESTINATIONS = {
  residual: 'residual',
  /** Plastic that is no packaging: residual waste, unless there is a Wertstofftonne. */
  plastic: 'residual',
  organic: 'organic',
  green: 'organic',
  paper: 'paper',
  yellow: 'packaging',
  glass: 'glass',
  bulky: 'bulky',
  hazardous: 'hazardous',
  batteries: 'hazardous',
  pharmacy: 'hazardous',
  electrical: 'other',
  /** Small metal that is no packaging: scrap, unless there is a Wertstofftonne. */
  metal: 'other',
  scrap: 'other',
  rubble: 'other',
  centre: 'other',
  textiles: 'other',
  deposit: 'other',
  shop: 'other',
  specialist: 'other',
} as const satisfies Record<string, Category>;

export type Destination = keyof typeof DESTINATIONS;

export const DESTINATION_NAMES = Object.keys(DESTINATIONS) as Destination[];
