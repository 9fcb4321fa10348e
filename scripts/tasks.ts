import { enableCompileCache } from 'node:module';
import { join } from 'node:path';
import { installIfStale } from './install.ts';
import { root, run } from './shell.ts';

const [task = '', ...args] = process.argv.slice(2);

async function cli(words: string[]): Promise<void> {
  enableCompileCache();
  process.env.WASTE_WEB_DIR ??= join(root, 'dist', 'web');
  process.argv.splice(2, Infinity, ...words);
  await import('../server/src/cli/main.ts');
}

async function buildWeb(): Promise<void> {
  (await import('./build-web.ts')).buildWebIfStale();
}

async function build(): Promise<void> {
  await buildWeb();
  await (await import('./build-server.ts')).buildServer();
}

const tasks: Record<string, () => Promise<void> | void> = {
  cli: () => cli(args),
  build,
  prepare: build,
  async start() {
    await buildWeb();
    await cli(['serve', ...args]);
  },
  async phone() {
    await buildWeb();
    (await import('./phone.ts')).startExpoOnLocalNetwork();
    await cli(['serve']);
  },
  async test() {
    await buildWeb();
    run('jest', args, {
      env: { NODE_OPTIONS: '--experimental-vm-modules --disable-warning=ExperimentalWarning' },
    });
  },
  lint() {
    run('prettier', ['--check', '--log-level=warn', '.']);
    run('eslint', ['.']);
    for (const project of ['.', 'core', 'providers', 'reader', 'server', 'app']) run('tsc', ['-p', project]);
  },
  checkBuilds() {
    run('node', ['scripts/check-native.ts']);
    run('node', ['scripts/check-package.ts']);
  },
  async bench() {
    await build();
    run('node', ['bench/run.ts', ...args]);
  },
};

installIfStale();
await tasks[task]?.();
