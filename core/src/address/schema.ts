// What a record may hold. The device checks what it stores and reads, and the server what it is sent.
import { array, boolean, mixed, number, object, string, type Schema } from 'yup';
import { addressQuerySchema } from '../api/lookup.ts';
import { CATEGORIES } from '../bins/category.ts';
import { daysBetween, isDay } from '../days/day.ts';
import { STATES } from '../holidays/states.ts';
import type { Address, Change, TableName } from './records.ts';

const MAX_KEY_LENGTH = 500;
const MAX_RULE_DAYS = 5 * 366;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isDayValue = (value: unknown): value is string => typeof value === 'string' && isDay(value);
const isOptionalText = (value: unknown): boolean => value === undefined || typeof value === 'string';

// By hand, because a household has thousands of these and they are checked at every start.
const isPickup = (value: unknown): boolean =>
  isObject(value) &&
  isDayValue(value.date) &&
  (value.shiftedFrom == null || isDayValue(value.shiftedFrom)) &&
  isOptionalText(value.time) &&
  isOptionalText(value.place) &&
  isOptionalText(value.note);

const text = string().defined();
const day = mixed().test(isDayValue);
const time = text.matches(/^([01]\d|2[0-3]):[0-5]\d$/);
const category = text.oneOf(CATEGORIES);
const yes = boolean().oneOf([true]);
const binLook = object({ name: text, category, colour: text.matches(/^#[0-9a-f]{6}$/i) });
const pickups = mixed().test((list) => Array.isArray(list) && list.every(isPickup));
const source = object({
  bins: array(binLook.shape({ key: text, sourceId: text, pickups }).defined()).defined(),
  updatedAt: number().defined(),
});

const RECORDS: Record<TableName, Schema | Map<string, Schema>> = {
  profile: new Map<string, Schema>([
    ['label', text.min(1).max(30)],
    ['position', number()],
    ['awaitsProvider', boolean()],
    ['missingBinsSeen', boolean()],
    ['deleted', yes],
    [
      'location',
      object({
        postcode: text.matches(/^\d{5}$/),
        city: text.max(200),
        street: text.max(200),
        houseNumber: text.max(10),
        state: text.oneOf(STATES).nullable(),
        municipalityId: text.nullable(),
      }),
    ],
    [
      'reminder',
      object({
        enabled: boolean().defined(),
        time,
        channels: array(text.oneOf(['push', 'email'])).defined(),
        mutedBins: array(text).defined(),
        morningTime: time.nullable(),
        pause: object({ from: day, until: day }).defined().nullable(),
      }),
    ],
  ]),
  sources: new Map<string, Schema>([
    ['import', source],
    ['link', source.shape({ url: text.matches(/^https:\/\//), districts: array(text).defined() })],
    [
      'provider',
      source.shape({
        query: addressQuerySchema.defined(),
        authority: object({ name: text, link: text.matches(/^(https?:\/\/|$)/) }).defined(),
        sample: boolean().defined(),
        missing: array(category).defined(),
      }),
    ],
  ]),
  binUse: boolean(),
  binLooks: binLook,
  manualDates: object({ binKey: text }).test(isPickup),
  rules: object({
    binKey: text,
    from: day,
    until: day,
    every: mixed().defined().oneOf(['month', 1, 2, 3, 4, 5, 6, 7, 8]),
  }).test(({ from, until }) => daysBetween(String(from), String(until)) <= MAX_RULE_DAYS),
  edits: mixed().test(
    (edit) => isObject(edit) && ('removed' in edit ? edit.removed === true : isDayValue(edit.movedTo)),
  ),
  done: yes,
  notices: object({
    kind: text.oneOf(['moved', 'added', 'cancelled', 'unconfirmed']),
    binKey: text,
    date: day,
    to: mixed().when('kind', { is: 'moved', then: () => day }),
  }),
};

const TABLE_NAMES = Object.keys(RECORDS) as TableName[];

const isAddressId = (id: unknown): boolean =>
  typeof id === 'string' && /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(id);

function isRecord(table: TableName, key: string, value: unknown): boolean {
  const rule = RECORDS[table];
  const schema = rule instanceof Map ? rule.get(key) : rule;
  if (!schema || value === undefined || key.length > MAX_KEY_LENGTH) return false;
  return value === null || schema.isValidSync(value, { strict: true });
}

export function isChange(change: unknown): change is Change {
  if (!isObject(change)) return false;
  const table = TABLE_NAMES.find((name) => name === change.table);
  return Boolean(
    table &&
    isAddressId(change.addressId) &&
    typeof change.key === 'string' &&
    isRecord(table, change.key, change.value),
  );
}

export const isAddress = (address: unknown): address is Address =>
  isObject(address) &&
  isAddressId(address.id) &&
  TABLE_NAMES.every((table) => {
    const records = address[table];
    return isObject(records) && Object.entries(records).every(([key, value]) => isRecord(table, key, value));
  });
