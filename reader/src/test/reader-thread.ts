// Jest's sandbox slows pixel loops down many times over, so tests run the reader in a thread outside it.
import { once } from 'node:events';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';

export function startReader() {
  const thread = new Worker(new URL(import.meta.url), { workerData: 'reader', execArgv: [] });
  return {
    /** The reading, with what `onPage` was told. */
    async read(files: Uint8Array[], options: object) {
      thread.postMessage({ files, options });
      const [json] = await once(thread, 'message');
      return JSON.parse(json);
    },
    stop: () => thread.terminate(),
  };
}

if (!isMainThread && workerData === 'reader') {
  const { readCalendar } = await import('../read-calendar.ts');
  parentPort!.on('message', async ({ files, options }) => {
    const progress: object[] = [];
    const onPage = ({ preview, ...rest }) => void progress.push({ ...rest, previewBytes: preview.length });
    parentPort!.postMessage(
      JSON.stringify({ ...(await readCalendar(files, { ...options, onPage })), progress }),
    );
  });
}
