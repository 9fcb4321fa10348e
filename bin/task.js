// The entry of every npm script in a checkout.
import { fileURLToPath } from 'node:url';
import { runOnModernNode } from './modern-node.js';

// npm also runs `prepare` after each local install. Only packing and installing from git need the build.
const isLocalInstall = process.env.npm_command !== 'pack' && !process.env._PACOTE_NO_PREPARE_;

if (process.argv[2] !== 'prepare' || !isLocalInstall) {
  await runOnModernNode(fileURLToPath(new URL('../scripts/tasks.ts', import.meta.url)));
}
