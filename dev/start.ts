/** `npm run dev [-- --port N]` */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import open from 'open';
import { startBridge } from './computer/bridge';
import { createComputer } from './computer/computer';
import { spawnExpo } from './expo';

const BRIDGE_FILE = 'dev/public/bridge.json';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string' } } });
  const port = Number(values.port ?? (await getPort({ port: portNumbers(8081, 8181) })));
  const page = `http://localhost:${port}`;
  const bridge = await startBridge(await createComputer(resolve('.dev-data')), [page, `http://127.0.0.1:${port}`]);
  mkdirSync('dev/public', { recursive: true });
  writeFileSync(BRIDGE_FILE, JSON.stringify({ url: bridge.url }), { mode: 0o600 });

  // Metro cannot serve a lazy bundle from outside its root, which here is `dev`.
  const expo = spawnExpo(['start', 'dev', '--localhost', '--port', String(port)], {
    env: { NODE_ENV: 'development', EXPO_NO_METRO_LAZY: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill());
  expo.on('exit', (code) => {
    rmSync(BRIDGE_FILE, { force: true });
    process.exit(code ?? 0);
  });

  while (!(await fetch(`${page}/status`).catch(() => undefined))) await sleep(250);
  console.log(`\nThe app is at ${page}\nSample images and stand-in drives are in .dev-data\n`);
  if (process.stdout.isTTY) await open(page).catch(() => undefined);
}

void main();
