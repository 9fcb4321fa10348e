import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';

export const root = join(import.meta.dirname, '..');

export const toolEnvironment = (): NodeJS.ProcessEnv => ({
  ...process.env,
  PATH: `${join(root, 'node_modules', '.bin')}${delimiter}${process.env.PATH}`,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});

interface RunOptions {
  folder?: string;
  env?: NodeJS.ProcessEnv;
  /** Keeps standard output free for a command's JSON. */
  toStandardError?: boolean;
}

/** Runs a tool to its end, and ends this process too if it fails. */
export function run(program: string, args: string[], options: RunOptions = {}): void {
  const { status } = spawnSync(program, args, {
    cwd: join(root, options.folder ?? ''),
    env: { ...toolEnvironment(), ...options.env },
    stdio: ['inherit', options.toStandardError ? 2 : 'inherit', 'inherit'],
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
