import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { root, toolEnvironment } from './shell.ts';

/** Starts Expo, and has the server that starts next listen where a phone on the same network reaches it. */
export function startExpoOnLocalNetwork(): void {
  const host = (process.env.HOST ??=
    Object.values(networkInterfaces())
      .flat()
      .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '');
  if (!host)
    throw new Error('This computer is on no network. Join the one that the phone is on, or set HOST.');
  const expo = spawn('expo', ['start', '--lan'], {
    cwd: join(root, 'app'),
    env: { ...toolEnvironment(), EXPO_PUBLIC_SERVER_URL: `http://${host}:${process.env.PORT ?? 8080}` },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
}
