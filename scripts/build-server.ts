// Node does not run TypeScript from under node_modules, so the package ships a bundle.
import { globSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './shell.ts';

export async function buildServer(): Promise<void> {
  const manifest: { dependencies: object } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  for (const stale of globSync(join(root, 'dist', '*.js'))) rmSync(stale);
  await build({
    absWorkingDir: root,
    entryPoints: { main: 'server/src/cli/main.ts', 'reader-process': 'server/src/imports/reader-process.ts' },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    // These bring native code, WebAssembly or models, and are installed as they are.
    external: Object.keys(manifest.dependencies),
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  });
}
