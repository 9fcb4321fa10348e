// The child process of local-reader.ts. It does one task.
import type { FileFault } from '@waste/core/api/imports';
import type { PageProgress, ReadOptions } from '@waste/reader/read-calendar';
import { ReaderRefusal } from '@waste/reader/refusal';

export type ReaderTask = { count: Uint8Array } | { files: Uint8Array[]; options: ReadOptions };

export type ReaderMessage =
  | { progress: PageProgress }
  | { result: unknown }
  | { refusal: FileFault; message: string }
  | { crash: Pick<Error, 'name' | 'stack'> };

const send = (message: ReaderMessage): Promise<void> =>
  new Promise((resolve) => process.send?.(message, () => resolve()));

async function perform(task: ReaderTask): Promise<unknown> {
  if ('count' in task) {
    const { openPages } = await import('@waste/reader/page/open-pages');
    return (await openPages(task.count)).length;
  }
  const { readCalendar } = await import('@waste/reader/read-calendar');
  return readCalendar(task.files, { ...task.options, onPage: (progress) => send({ progress }) });
}

const failureOf = (error: Error): ReaderMessage =>
  error instanceof ReaderRefusal
    ? { refusal: error.code, message: error.message }
    : { crash: { name: error.name, stack: error.stack } };

process.on('disconnect', () => process.exit());
process.once('message', (task: ReaderTask) => {
  void perform(task)
    .then((result) => ({ result }), failureOf)
    .then(send);
});
