// What a thing's state or material changes about where it goes.
import type { WasteItem } from '../api/waste-items.ts';
import type { Destination } from './destinations.ts';
import { traitsOf, type Trait } from './traits.ts';
import { wordsOf } from './words.ts';

const PACKAGING: Destination[] = ['yellow', 'glass', 'paper'];

export const isPackaging = ({ destination }: WasteItem): boolean => PACKAGING.includes(destination);

export const isPollutant = ({ destination }: WasteItem): boolean =>
  ['hazardous', 'batteries', 'pharmacy'].includes(destination);

export const isDangerous = (item: WasteItem): boolean =>
  isPollutant(item) || item.destination === 'electrical';

/** A thing with this trait, which would go to one of these places, goes where the named item goes instead. */
const RULES: [Trait, Destination[], string][] = [
  ['deposit', ['yellow', 'glass'], 'Pfandflasche'],
  ['soiled', ['paper'], 'Papier (verschmutzt)'],
  ['soiled', ['textiles'], 'Textilien (verschmutzt)'],
  ['broken', ['textiles'], 'Textilien (kaputt)'],
  ['building', ['yellow'], 'Baumischabfall'],
  ['packaging', ['plastic'], 'Verpackung (Kunststoff)'],
  ['packaging', ['metal'], 'Verpackung (Metall)'],
  ['coated', ['paper'], 'Papier (beschichtet)'],
  ['large', ['residual', 'plastic'], 'Möbel'],
  ['small', ['bulky'], 'Restmüll'],
  ['ceramic', [...PACKAGING, 'plastic', 'metal', 'organic'], 'Keramik'],
  ['plastic', ['glass', 'paper'], 'Verpackung (Kunststoff)'],
  ['metal', ['glass', 'paper'], 'Verpackung (Metall)'],
  ['glass', ['yellow'], 'Verpackung (Glas)'],
  ['paper', ['yellow', 'textiles'], 'Verpackung (Papier)'],
  ['plastic', ['metal', 'organic', 'green', 'textiles'], 'Kunststoffgegenstand'],
  ['artificial', ['organic', 'green'], 'Kunststoffgegenstand'],
  ['metal', ['residual', 'plastic', 'organic'], 'Metallgegenstand'],
  ['glass', ['plastic', 'metal', 'organic', 'paper'], 'Glasgegenstand'],
  ['wood', [...PACKAGING, 'plastic', 'metal', 'organic'], 'Holzgegenstand'],
  ['wood', ['scrap'], 'Möbel'],
  ['diseased', ['organic', 'green'], 'Pflanzen (krank)'],
];

const BY_MATERIAL: Partial<Record<Trait, string>> = {
  plastic: 'Kunststoffgegenstand',
  metal: 'Metallgegenstand',
  ceramic: 'Keramik',
};

const ELECTRICAL_DEVICE = 'Elektrogerät';
const POLLUTANT = 'Schadstoffe';

const conditionOf = ({ name }: WasteItem): Trait[] => traitsOf(wordsOf(/\((.*)\)$/.exec(name.de)?.[1] ?? ''));

/** Of the items that share a name: the one whose condition was given, else the one without any, else the first. */
export const fitting = (items: WasteItem[], traits: Trait[]): WasteItem | undefined =>
  traits.flatMap((trait) => items.filter((item) => conditionOf(item).includes(trait)))[0] ??
  items.find(({ name }) => !name.de.endsWith(')')) ??
  items[0];

export const standInForDanger = (traits: Trait[]): string | undefined =>
  traits.includes('electric') ? ELECTRICAL_DEVICE : traits.includes('toxic') ? POLLUTANT : undefined;

/** The name of the item that speaks for this one, if its traits send it elsewhere. */
export function standInFor(item: WasteItem, traits: Trait[]): string | undefined {
  const danger = standInForDanger(traits);
  if (danger) return isDangerous(item) ? undefined : danger;
  const open = traits.filter((trait) => !conditionOf(item).includes(trait));
  return RULES.find(([trait, from]) => open.includes(trait) && from.includes(item.destination))?.[2];
}

/** The name of the item that speaks for an unknown thing of a known material. */
export const standInForMaterial = (traits: Trait[]): string | undefined =>
  traits.map((trait) => BY_MATERIAL[trait]).find(Boolean);
