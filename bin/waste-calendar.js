#!/usr/bin/env node
// The installed program.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runOnModernNode } from './modern-node.js';

const dist = fileURLToPath(new URL('../dist', import.meta.url));
process.env.WASTE_WEB_DIR ??= join(dist, 'web');
await runOnModernNode(join(dist, 'main.js'));
