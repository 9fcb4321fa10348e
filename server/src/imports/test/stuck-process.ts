import { writeFileSync } from 'node:fs';

// Stands in for the reader's process. The uploaded file names a path to write its id to, or says "die".
process.once('message', (task: { count?: Uint8Array; files: Uint8Array[] }) => {
  if (task.count) return process.send?.({ result: 1 });
  const order = Buffer.from(task.files[0] ?? []).toString();
  if (order === 'die') process.kill(process.pid, 'SIGKILL');
  writeFileSync(order, String(process.pid));
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
});
