import type { WasteItem } from '../../api/waste-items.ts';
import { itemsOf } from '../theme.ts';
import { bathroom } from './bathroom.ts';
import { chemicals } from './chemicals.ts';
import { children } from './children.ts';
import { cleaners } from './cleaners.ts';
import { clothing } from './clothing.ts';
import { electrics } from './electrics.ts';
import { electronics } from './electronics.ts';
import { food } from './food.ts';
import { furniture } from './furniture.ts';
import { garden } from './garden.ts';
import { kitchen } from './kitchen.ts';
import { leisure } from './leisure.ts';
import { office } from './office.ts';
import { packaging } from './packaging.ts';
import { pets } from './pets.ts';
import { pollutants } from './pollutants.ts';
import { vehicles } from './vehicles.ts';
import { workshop } from './workshop.ts';

/** Where a name has several conditions and a query gives none, the earliest wins. So dangers come first. */
export const CATALOGUE: WasteItem[] = [
  chemicals,
  cleaners,
  pollutants,
  electrics,
  electronics,
  bathroom,
  food,
  packaging,
  kitchen,
  office,
  clothing,
  children,
  furniture,
  workshop,
  garden,
  pets,
  vehicles,
  leisure,
].flatMap(itemsOf);
