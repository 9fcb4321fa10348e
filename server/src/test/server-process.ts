import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** `waste-calendar serve` as a process of its own. Rejects with its output if it ends instead of listening. */
export async function spawnServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [join(import.meta.dirname, '../cli/main.ts'), 'serve', '--json'], {
    env: { PORT: '0', WASTE_UPSTREAM: 'http://127.0.0.1:9', WASTE_RATE_LIMITS: 'off', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const found = /\{"url":"(.+?)"\}/.exec(output)?.[1];
      if (found) resolve(found);
    });
    void ended.then(() => reject(new Error(output)));
  });
  /** Gives the exit code. */
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return (await ended)[0];
  };
  return { url, stop, output: () => output };
}
