import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { root, run } from './shell.ts';

const output = join(root, 'dist', 'web');
const stamp = join(root, 'dist', 'web.sha256');
const INPUTS = ['package-lock.json', 'app/*.*', '{app,core}/{src,public,assets}/**/*.*'];

function hashOfInputs(): string {
  const hash = createHash('sha256');
  const files = globSync(INPUTS, { cwd: root }).filter((file) => !file.includes('.test.'));
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

function compress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

function listFilesInServiceWorker(folder: string, version: string): void {
  const files = globSync('_expo/**/*.{js,css}', { cwd: folder }).map(
    (file) => `/${file.replaceAll('\\', '/')}`,
  );
  const worker = join(folder, 'service-worker.js');
  const header = `const VERSION = '${version}';\nconst FILES = ${JSON.stringify(files)};\n`;
  writeFileSync(worker, header + readFileSync(worker, 'utf8'));
}

export function buildWebIfStale(): void {
  const hash = hashOfInputs();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  console.error('Building the web app …');
  const draft = join(root, 'app', '.expo', `web-${process.pid}`);
  run('expo', ['export', '--platform', 'web', '--output-dir', draft], {
    folder: 'app',
    toStandardError: true,
  });
  listFilesInServiceWorker(draft, hash);
  for (const script of globSync('**/*.js', { cwd: draft })) compress(join(draft, script));
  rmSync(output, { recursive: true, force: true });
  mkdirSync(dirname(output), { recursive: true });
  renameSync(draft, output);
  writeFileSync(stamp, hash);
}
