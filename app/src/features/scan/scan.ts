// What happens to an import lives outside the screens, so that an upload goes on when the resident leaves them.
import type { ImportJob, ImportState, ReadRequest } from '@waste/core/api/imports';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ApiFailure } from '@/api/client';
import { callAsDevice } from './api';
import { faultOf, type Fault } from './faults';
import { storeOpenScan, useOpenScan, type OpenScan } from './open-scan';
import type { PickedFile } from './pick';

const UPLOAD_TIMEOUT_MS = 300_000;

export type Answers = Omit<ReadRequest, 'files'>;

interface Scan {
  /** Kept for another try, until the app closes. */
  files: PickedFile[];
  /** While requests are under way: how many files have arrived. */
  sent: number | null;
  job: ImportJob | null;
  fault: Fault | null;
}

const NOTHING: Scan = { files: [], sent: null, job: null, fault: null };

export const useScan = create<Scan>(() => NOTHING);

export const isIn = (job: ImportJob | null, ...states: ImportState[]): boolean =>
  states.includes(job?.state ?? 'done');

const isGone = (error: unknown): boolean => error instanceof ApiFailure && error.status === 404;

/** The news of a job that has ended is a fault, and there is nothing to come back to. */
async function note(job: ImportJob | null): Promise<void> {
  const hasEnded = isIn(job, 'done', 'failed');
  const isNews = job?.state !== useScan.getState().job?.state;
  const fault = job?.error ?? (hasEnded ? 'not-found' : null);
  useScan.setState({ job, ...(fault && (isNews || hasEnded) && { fault }) });
  // A request may have arrived although its answer did not.
  if (isIn(job, 'processing')) useScan.setState({ fault: null });
  if (hasEnded) await storeOpenScan(null);
}

export async function refreshJob({ id }: OpenScan): Promise<ImportJob | null> {
  const job = await callAsDevice<ImportJob>(`imports/${id}`).catch((error: unknown) => {
    if (isGone(error)) return null;
    throw error;
  });
  if (useOpenScan.getState()?.id === id && useScan.getState().sent === null) await note(job);
  return job;
}

async function whileSending(sent: number, send: () => Promise<ImportJob>): Promise<void> {
  useScan.setState({ sent, fault: null });
  try {
    useScan.setState({ job: await send(), sent: null });
  } catch (error) {
    useScan.setState({ fault: faultOf(error, 'not-saved'), sent: null });
  }
}

const requestReading = (id: string, request: ReadRequest): Promise<ImportJob> =>
  callAsDevice(`imports/${id}/extract-calendar`, { body: request });

/** An earlier job gives its purchase back first, unless it is in review and covers the new files. */
async function paidJob(target: Omit<OpenScan, 'id'>, priceCents: number): Promise<string> {
  const earlier = useOpenScan.getState();
  if (earlier?.addressId === target.addressId && isIn(useScan.getState().job, 'review')) return earlier.id;
  await endOpenJob();
  const id = randomUUID();
  await callAsDevice(`imports/${id}`, { method: 'PUT', body: { fileKind: target.kind } });
  await storeOpenScan({ id, ...target });
  useScan.setState({
    job: await callAsDevice<ImportJob>(`imports/${id}/purchase`, { body: { priceCents } }),
  });
  return id;
}

export const sendFiles = (
  target: Omit<OpenScan, 'id'>,
  priceCents: number,
  answers: Answers,
): Promise<void> =>
  whileSending(0, async () => {
    const { files } = useScan.getState();
    const id = await paidJob(target, priceCents);
    for (const [number, { bytes }] of files.entries()) {
      await callAsDevice(`imports/${id}/files/${number}`, {
        method: 'PUT',
        body: bytes,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      useScan.setState({ sent: number + 1 });
    }
    return requestReading(id, { files: files.length, ...answers });
  });

/** Reads the files that the server has already. */
export const readAgain = ({ id, request }: ImportJob, answers: Answers): Promise<void> =>
  whileSending(useScan.getState().files.length, () =>
    requestReading(id, { files: 1, ...request, ...answers }),
  );

/** Rejects if the server is not told, since the job would go on holding its purchase. */
export async function endOpenJob(): Promise<void> {
  const open = useOpenScan.getState();
  if (!open) return;
  await callAsDevice(`imports/${open.id}`, { method: 'DELETE' }).catch((error: unknown) => {
    if (!isGone(error)) throw error;
  });
  await storeOpenScan(null);
  useScan.setState({ job: null });
}

/** Once the dates are saved. A server that is not reached deletes the files after a day. */
export const finishScan = (): Promise<void> =>
  endOpenJob()
    .catch(() => storeOpenScan(null))
    .then(forgetFiles);

export function forgetFiles(): void {
  if (!useOpenScan.getState() && useScan.getState().sent === null) useScan.setState(NOTHING);
}
