import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './shell.ts';

export function installIfStale(): void {
  // npm writes this file last, so an interrupted install counts as none.
  const installed = join(root, 'node_modules', '.package-lock.json');
  const wanted = join(root, 'package-lock.json');
  if (existsSync(installed) && statSync(installed).mtimeMs >= statSync(wanted).mtimeMs) return;
  console.error('Installing dependencies (about a minute, once) …');
  // `ci` would empty node_modules under a running server.
  const verb = existsSync(join(root, 'node_modules')) ? 'install' : 'ci';
  run('npm', [verb, '--ignore-scripts', '--include=dev', '--no-audit', '--no-fund'], {
    toStandardError: true,
  });
}
