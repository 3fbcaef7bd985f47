import { spawn, type SpawnOptions } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs Expo's command line with no telemetry and no downloads. The polyfill is for Node 20. */
export function spawnExpo(args: string[], options: SpawnOptions = {}) {
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...options.env,
  };
  const command = ['-r', 'core-js/actual/promise/with-resolvers', resolve('node_modules/expo/bin/cli'), ...args];
  return spawn(process.execPath, command, { stdio: 'inherit', ...options, env });
}

/** For a command that ends by itself. Its output is shown only if it fails. */
export function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawnExpo(args, { env: { NODE_ENV: 'production' }, ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += String(chunk)));
  return new Promise((done, fail) => child.on('close', (code) => (code === 0 ? done() : fail(new Error(output)))));
}
