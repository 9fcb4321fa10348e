// Runs on Node 20, which is all a user may have; the rest of the project needs Node 24.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

const MAJOR = 24;
const home = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'waste-calendar', `node-${MAJOR}`);
const completeMark = join(home, 'complete');
const onWindows = process.platform === 'win32';

/** The ways to get Node, best first. */
const installers = [
  {
    command: ['micromamba', 'create', '-y', '-q', '-p', home, '-c', 'conda-forge', `nodejs=${MAJOR}`],
    binary: onWindows ? join(home, 'node.exe') : join(home, 'bin', 'node'),
  },
  {
    command: [
      'npm',
      'install',
      '--prefix',
      home,
      '--global=false',
      '--ignore-scripts=false',
      `node@${MAJOR}`,
    ],
    binary: join(home, 'node_modules', 'node', 'bin', onWindows ? 'node.exe' : 'node'),
  },
];

/** @returns {string} the path of a Node binary that is new enough */
function privateNode() {
  const installed = installers.find(({ binary }) => existsSync(binary));
  if (installed && existsSync(completeMark)) return installed.binary;
  console.error(`Fetching Node ${MAJOR} into ${home} (once) …`);
  for (const { command, binary } of installers) {
    rmSync(home, { recursive: true, force: true });
    mkdirSync(dirname(home), { recursive: true });
    const [program = '', ...args] = command;
    // Standard output belongs to the program's own answer.
    spawnSync(program, args, { stdio: ['ignore', 2, 2], shell: onWindows });
    if (existsSync(binary)) {
      writeFileSync(completeMark, '');
      return binary;
    }
  }
  console.error(`Could not fetch Node ${MAJOR}. Install Node ${MAJOR} or newer and try again.`);
  process.exit(1);
}

/**
 * Runs a script with this process's arguments, on Node 24 or newer.
 * @param {string} script
 * @returns {Promise<void>}
 */
export async function runOnModernNode(script) {
  if (Number.parseInt(process.versions.node) >= MAJOR) {
    await import(pathToFileURL(script).href);
    return;
  }
  const node = privateNode();
  const env = { ...process.env, PATH: `${dirname(node)}${delimiter}${process.env.PATH}` };
  const child = spawn(node, [script, ...process.argv.slice(2)], { stdio: 'inherit', env });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code) => process.exit(code ?? 1));
}
