import type { FileKind, ImportFault, ImportJob, ImportState } from '@waste/core/api/imports';
import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';
import { asRole, forceRowSecurity, scopeValue } from '../database/roles.ts';
import type { Ledger } from '../purchases/ledger.ts';
import type { PurchaseTables } from '../purchases/tables.ts';

type Json<Value> = ColumnType<Value, never, string | null>;

export interface ImportTables extends PurchaseTables {
  import_jobs: {
    id: string;
    device: string;
    file_kind: FileKind;
    state: Generated<ImportState>;
    error: ImportFault | null;
    progress: Json<ImportJob['progress']>;
    missing: Json<ImportJob['missing']>;
    request: Json<ImportJob['request']>;
    reading: Json<ImportJob['reading']>;
    page_count: number | null;
    runs: Generated<number>;
    /** The reading that may store its result, and the id of its entry in the queue. */
    run_id: string | null;
    /** A job that is still processing by then has lost its server. */
    deadline: Date | null;
    created_at: Generated<Date>;
  };
  import_files: { job_id: string; kind: 'upload' | 'preview'; number: number; bytes: Uint8Array };
}

export type Imports = Kysely<ImportTables>;
export type JobRow = Selectable<ImportTables['import_jobs']>;

export const importsMigration = [
  `create table import_jobs (
    id uuid primary key,
    device text not null,
    file_kind text not null,
    state text not null default 'draft',
    error text,
    progress json,
    missing json not null default '[]',
    request json,
    reading json,
    page_count integer,
    runs integer not null default 0,
    run_id uuid,
    deadline timestamptz,
    created_at timestamptz not null default now()
  )`,
  // Unlogged, so that no copy of an upload lives on in the write-ahead log, its archive or a replica.
  `create unlogged table import_files (
    job_id uuid not null references import_jobs on delete cascade,
    kind text not null,
    number integer not null,
    bytes bytea not null,
    primary key (job_id, kind, number)
  )`,
  'alter table import_files alter bytes set storage external',
  forceRowSecurity('import_jobs'),
  forceRowSecurity('import_files'),
  `create policy own on import_jobs to waste_device using (device = ${scopeValue('device')})`,
  'create policy own on import_files to waste_device using (exists (select from import_jobs where id = job_id))',
  'create policy every on import_jobs to waste_importer using (true)',
  'create policy every on import_files to waste_importer using (true)',
  'grant select, insert, update, delete on import_jobs, import_files to waste_device, waste_importer',
];

/** Sees the jobs and purchases of the `device` in its scope. */
export const asDevice = asRole<ImportTables>('waste_device');
/** Sees every job, for reading and tidying up. */
export const asImporter = asRole<ImportTables>('waste_importer');

export const ledgerOf = (imports: Imports): Ledger => imports.$pickTables<'purchases'>();
