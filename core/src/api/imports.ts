import { array, number, object, string, type InferType } from 'yup';
import type { DocumentReading } from '../import/reading.ts';

export const MOST_FILE_BYTES = 15 * 1024 * 1024;
/** Of a PDF, or as photos. */
export const MOST_PAGES_READ = 10;

/** Carries 32 random bytes in hex that the device made up. They are all that ties a job or a purchase to it. */
export const DEVICE_KEY_HEADER = 'x-device-key';

const FILE_KINDS = ['photo', 'pdf'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** `PUT /api/imports/:id` */
export const newImportSchema = object({ fileKind: string().oneOf(FILE_KINDS).required() });

/** `POST /api/imports/:id/purchase`, with the price that the resident agreed to. */
export const paymentSchema = object({ priceCents: number().integer().min(0).required() });

/** `POST /api/imports/:id/extract-calendar` */
export const readRequestSchema = object({
  /** How many files were uploaded. */
  files: number().integer().min(1).max(MOST_PAGES_READ).required(),
  year: number().integer().min(2000).max(2100),
  /** The first month shown. */
  month: number().integer().min(1).max(12),
  /** Counted from 0. Without them, the reader finds the calendar's pages. */
  pages: array(number().integer().min(0).required()).min(1).max(MOST_PAGES_READ),
});
export type ReadRequest = InferType<typeof readRequestSchema>;

export type ImportState = 'draft' | 'paying' | 'uploading' | 'processing' | 'review' | 'done' | 'failed';

/** The file is at fault, so sending the same one again is useless. */
export type FileFault =
  | 'too-large'
  | 'too-many-pages'
  | 'too-many-pixels'
  | 'encrypted'
  | 'broken'
  | 'unsupported-type'
  | 'empty'
  | 'blurred';

export type ImportFault =
  FileFault | 'no-dates' | 'outside-window' | 'timeout' | 'unreadable' | 'interrupted' | 'unpaid';

export interface ImportProgress {
  done: number;
  /** Null until the first page is read. */
  total: number | null;
}

export interface ImportJob {
  id: string;
  fileKind: FileKind;
  state: ImportState;
  /** Why the last reading failed. In review, it was a repeated one, and the earlier result stands. */
  error: ImportFault | null;
  /** Null while the job waits for its turn. */
  progress: ImportProgress | null;
  /** What the reader needs to be told before it can read. Asking again is free. */
  missing: DocumentReading['missing'];
  /** How often it was asked to read, and the last such request. */
  readings: number;
  request: ReadRequest | null;
  /** The pages of the first file. */
  pageCount: number | null;
  /** Only in review. */
  reading: DocumentReading | null;
}

export interface Purchase {
  id: string;
  productId: string;
  priceCents: number;
  state: 'pending' | 'paid' | 'consumed' | 'refunded';
}

/** `GET /api/purchases` */
export interface Offer {
  /** Euro cents for reading one calendar. */
  priceCents: number;
  /** False where purchases are only recorded. */
  movesMoney: boolean;
  /** This device's purchases that are paid and not consumed. */
  unused: Purchase[];
  /** Whether one of them is free for the next import, which then costs nothing. */
  prepaid: boolean;
}
