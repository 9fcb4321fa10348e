// The table holds what the operator changed. The shipped catalogue is never copied into it, so an upgrade brings
// new entries and leaves every correction alone.
import { wasteItemSchema, type WasteItem } from '@waste/core/api/waste-items';
import type { Database } from '../database/database.ts';
import { asRole, createRole } from '../database/roles.ts';
import { logFault } from '../log.ts';

export interface Correction {
  name_de: string;
  name_en: string | null;
  synonyms_de: string[] | null;
  synonyms_en: string[] | null;
  destination: string | null;
  note_de: string | null;
  note_en: string | null;
  hidden: boolean;
}

export const wasteItemsMigration: string[] = [
  createRole('waste_public'),
  `create table waste_items (
    name_de text primary key,
    name_en text,
    synonyms_de text[],
    synonyms_en text[],
    destination text,
    note_de text,
    note_en text,
    hidden boolean not null default false
  )`,
  'grant select on waste_items to waste_public',
];

export const asPublic = asRole<{ waste_items: Correction }>('waste_public');

export const readCorrections = (database: Database): Promise<Correction[]> =>
  asPublic(database, {}, (trx) => trx.selectFrom('waste_items').selectAll().orderBy('name_de').execute());

/** A column left null keeps the shipped value. */
const merged = (row: Correction, shipped: WasteItem | undefined): unknown => ({
  name: { de: row.name_de, en: row.name_en ?? shipped?.name.en },
  synonyms: {
    de: row.synonyms_de ?? shipped?.synonyms.de ?? [],
    en: row.synonyms_en ?? shipped?.synonyms.en ?? [],
  },
  destination: row.destination ?? shipped?.destination,
  note: { de: row.note_de ?? shipped?.note.de, en: row.note_en ?? shipped?.note.en },
});

/** An invalid row is logged and left out, because the app would refuse the whole download for it. */
export function applyCorrections(shipped: WasteItem[], corrections: Correction[]): WasteItem[] {
  const items = new Map(shipped.map((item) => [item.name.de, item]));
  for (const row of corrections) {
    try {
      if (row.hidden) items.delete(row.name_de);
      else
        items.set(
          row.name_de,
          wasteItemSchema.validateSync(merged(row, items.get(row.name_de)), { strict: true }),
        );
    } catch (error) {
      logFault(`waste_items row "${row.name_de}"`, error);
    }
  }
  return [...items.values()];
}
