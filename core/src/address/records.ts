// The stored form of an address. Changing a type here changes the storage format: see docs/storage.md.
import type { AddressQuery, AuthorityLink } from '../api/lookup.ts';
import type { Category } from '../bins/category.ts';
import type { Pickup } from '../calendar/calendar.ts';
import type { Instant, Time } from '../days/berlin.ts';
import type { Day, DayRange } from '../days/day.ts';
import type { State } from '../holidays/states.ts';

export interface Location {
  postcode: string;
  city: string;
  street: string;
  houseNumber: string;
  /** Decides the holidays. Without it only nationwide ones count. */
  state: State | null;
  municipalityId: string | null;
}

export type Channel = 'push' | 'email';

export interface ReminderSetting {
  enabled: boolean;
  /** On the day before. */
  time: Time;
  channels: Channel[];
  /** Listing the silent bins, not the wanted ones, lets a bin that appears later ring. */
  mutedBins: string[];
  /** A repeat on the day itself, unless the bin is out. */
  morningTime: Time | null;
  /** Collections on these days get no reminder. */
  pause: DayRange | null;
}

export interface Profile {
  label: string;
  location: Location;
  /** Addresses are listed by this, lowest first. */
  position: number;
  reminder: ReminderSetting;
  /** Its town had no dates by address, and the resident is to be told when it has. */
  awaitsProvider: boolean;
  /** The resident knows that their provider lacks some bins. */
  missingBinsSeen: boolean;
  /** Final: a deleted address keeps no other record and takes no further change. */
  deleted: true;
}

export interface BinLook {
  name: string;
  category: Category;
  colour: string;
}

export interface SourcePickup extends Pickup {
  /** The source listed it once and no longer says anything about it. */
  unconfirmed?: boolean;
}

export interface SourceBin extends BinLook {
  key: string;
  /** The source's own id, which may change. */
  sourceId: string;
  /** Sorted by date. */
  pickups: SourcePickup[];
}

export interface Source {
  bins: SourceBin[];
  updatedAt: Instant;
}

export interface ProviderSource extends Source {
  /** What resolves the address again. */
  query: AddressQuery;
  authority: AuthorityLink;
  sample: boolean;
  missing: Category[];
}

export interface LinkSource extends Source {
  url: string;
  districts: string[];
}

export interface Sources {
  provider: ProviderSource;
  link: LinkSource;
  import: Source;
}

export interface ManualDate extends Pickup {
  binKey: string;
}

export interface RepeatRule extends DayRange {
  binKey: string;
  /** Weeks between dates, or monthly on the same weekday as `from` ("every second Tuesday of the month"). */
  every: number | 'month';
}

export type Edit = { movedTo: Day } | { removed: true };

/** Something a refresh changed, kept until the resident has seen it. */
export type Notice =
  | { kind: 'moved'; binKey: string; date: Day; to: Day }
  | { kind: 'added' | 'cancelled' | 'unconfirmed'; binKey: string; date: Day };

export interface Tables {
  profile: Profile;
  sources: Sources;
  /** By bin key: the answer to "Which bins do you have?". */
  binUse: Record<string, boolean>;
  /** By bin key: a renamed or recoloured bin, or one that the resident made. */
  binLooks: Record<string, BinLook>;
  /** By collection key. */
  manualDates: Record<string, ManualDate>;
  /** By a random id. */
  rules: Record<string, RepeatRule>;
  /** By collection key. */
  edits: Record<string, Edit>;
  /** By collection day: "It's out". */
  done: Record<Day, true>;
  /** By collection key. */
  notices: Record<string, Notice>;
}

export type TableName = keyof Tables;

/** A record is a value under a table and key. Null is its tombstone. */
export type Address = { id: string } & {
  [T in TableName]: { [K in keyof Tables[T]]?: Tables[T][K] | null };
};

/** Sets one record. Every edit is a list of these, and sync exchanges nothing else. */
export type Change = {
  [T in TableName]: {
    [K in keyof Tables[T]]: { addressId: string; table: T; key: K; value: Tables[T][K] | null };
  }[keyof Tables[T]];
}[TableName];

/** All addresses by id, deleted ones included. */
export type Household = Record<string, Address>;
