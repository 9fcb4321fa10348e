import type { Authority } from '../catalogue/authority.ts';
import abfallnavi from './abfallnavi/authorities.ts';
import awbKoeln from './awb-koeln/authorities.ts';
import { groupA } from './group-a.ts';
import { groupB } from './group-b.ts';
import { groupC } from './group-c.ts';
import jumomind from './jumomind/authorities.ts';

export const CONNECTED: Authority[] = [
  abfallnavi,
  awbKoeln,
  jumomind,
  ...groupA,
  ...groupB,
  ...groupC,
].flat();
