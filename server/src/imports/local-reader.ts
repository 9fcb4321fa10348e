import { fork } from 'node:child_process';
import { on } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { ReadOptions } from '@waste/reader/read-calendar';
import { ImportFailure, type CalendarReader } from './calendar-reader.ts';
import type { ReaderMessage, ReaderTask } from './reader-process.ts';

async function inChildProcess(
  entry: string,
  task: ReaderTask,
  signal: AbortSignal,
  onPage?: ReadOptions['onPage'],
): Promise<unknown> {
  signal.throwIfAborted();
  const child = fork(entry, {
    serialization: 'advanced',
    execArgv: ['--max-old-space-size=1024'],
    // It handles strangers' files, so it gets none of the server's passwords and cannot write to the log.
    env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  try {
    // A task that cannot be sent shows as the child's end.
    child.send(task, () => {});
    const messages = on(child, 'message', { signal, close: ['close'] }) as AsyncIterable<[ReaderMessage]>;
    for await (const [message] of messages) {
      if ('result' in message) return message.result;
      if ('refusal' in message) throw new ImportFailure(message.refusal, message.message);
      if ('crash' in message) throw Object.assign(new Error(), message.crash);
      await onPage?.(message.progress);
    }
    throw Object.assign(new Error('The reader ended early.'), { code: child.signalCode ?? child.exitCode });
  } finally {
    child.kill('SIGKILL');
  }
}

/** Reads on this server's CPU, in a process of its own, so that a file can neither stall nor crash the API. */
export const localReader = (
  entry = fileURLToPath(import.meta.resolve('#reader-process')),
): CalendarReader => ({
  countPages: async (file, signal) => Number(await inChildProcess(entry, { count: file }, signal)),
  read: (files, { onPage, ...options }, signal) => inChildProcess(entry, { files, options }, signal, onPage),
});
