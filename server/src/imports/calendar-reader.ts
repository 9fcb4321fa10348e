import type { ImportFault } from '@waste/core/api/imports';
import type { ReadOptions } from '@waste/reader/read-calendar';

/** Turns a PDF or photos into dates. Each call stops its work when `signal` aborts. */
export interface CalendarReader {
  /** Quickly refuses, with an `ImportFailure`, a file that cannot be read. */
  countPages: (file: Uint8Array, signal: AbortSignal) => Promise<number>;
  /** Should give a `DocumentReading`, which the job checks. Each call of `onPage` earns the time for another page. */
  read: (files: Uint8Array[], options: ReadOptions, signal: AbortSignal) => Promise<unknown>;
}

/** A cause that the resident is told. */
export class ImportFailure extends Error {
  readonly fault: ImportFault;

  constructor(fault: ImportFault, message: string = fault) {
    super(message);
    this.fault = fault;
  }
}
