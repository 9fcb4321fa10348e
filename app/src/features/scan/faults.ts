import { scan } from '@waste/core/texts/scan';
import { ApiFailure } from '@/api/client';

export type Fault = keyof typeof scan.de.faults;

/** A fault that the device finds by itself. */
export class ScanFailure extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(fault);
    this.fault = fault;
  }
}

/** `otherwise` is for an error that is neither ours nor the server's. */
export function faultOf(error: unknown, otherwise: Fault): Fault {
  if (error instanceof ScanFailure) return error.fault;
  if (!(error instanceof ApiFailure)) return otherwise;
  if (error.code in scan.de.faults) return error.code as Fault;
  return error.status === 409 ? 'interrupted' : 'unreachable';
}

const PASSING: Fault[] = [
  'timeout',
  'interrupted',
  'unpaid',
  'declined',
  'price-changed',
  'not-found',
  'busy',
  'storage-full',
  'too-many-requests',
  'not-saved',
  'unreachable',
];

/** Whether the same files may do on another try. */
export const isPassing = (fault: Fault): boolean => PASSING.includes(fault);
