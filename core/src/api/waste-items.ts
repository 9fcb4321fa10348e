import { array, object, string, type InferType } from 'yup';
import { DESTINATION_NAMES } from '../sorting/destinations.ts';

const MOST_ITEMS = 20_000;

const name = string().required().max(80);
const synonyms = array(name).required().max(50);
const note = string().required().max(400);

/** The German name identifies an item. A name may end in a condition: "Spraydose (leer)". */
export const wasteItemSchema = object({
  name: object({ de: name, en: name }).required(),
  synonyms: object({ de: synonyms, en: synonyms }).required(),
  destination: string().required().oneOf(DESTINATION_NAMES),
  note: object({ de: note, en: note }).required(),
});
export type WasteItem = InferType<typeof wasteItemSchema>;

/** `GET /api/waste-items`. The version is also its ETag. */
export const wasteItemsSchema = object({
  version: string()
    .required()
    .matches(/^[\w-]{1,64}$/),
  items: array(wasteItemSchema.required()).required().min(1).max(MOST_ITEMS),
});
export type WasteItems = InferType<typeof wasteItemsSchema>;
