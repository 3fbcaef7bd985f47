import { once } from 'node:events';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import serveFiles from 'serve-handler';
import { startBridge } from '../../../dev/computer/bridge';
import { createComputer } from '../../../dev/computer/computer';
import type { ImageIo } from '../../../src/core/ports/imageIo';
import { SITE_FOLDER } from './buildSite';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'ar-EG',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export type Site = Awaited<ReturnType<typeof startSite>>;

type Stage = 'hashing' | 'loaders' | 'read-back';

/** Returns a way to make the work wait at one stage, or at none, so that a screen can be seen at work. */
function makeHoldable(io: ImageIo) {
  const real = { ...io };
  const cancelled = new Set<string>();
  let held: Stage | undefined;
  async function pass(stage: Stage | false, { taskId }: { taskId: string }) {
    while (held === stage && !cancelled.has(taskId)) await sleep(10);
  }
  io.cancel = (taskId) => real.cancel(taskId).then(() => void cancelled.add(taskId));
  io.hash = (call) => pass('hashing', call).then(() => real.hash(call));
  io.copy = (call, literals) =>
    pass(call.files.some((path) => path.endsWith('.efi')) && 'loaders', call).then(() => real.copy(call, literals));
  io.compare = (call, literals) => pass('read-back', call).then(() => real.compare(call, literals));
  return (stage: Stage | undefined) => void (held = stage);
}

/** The built dev entry with a stand-in phone of its own. */
export async function startSite() {
  const home = realpathSync(mkdtempSync(join(tmpdir(), 'image-checker-site-')));
  const computer = await createComputer(home);

  const requested: string[] = [];
  const { fetcher } = computer.services;
  const [request, start] = [fetcher.request, fetcher.start.bind(fetcher)];
  fetcher.request = (sent) => (requested.push(sent.url), request(sent));
  fetcher.start = (sent) => (requested.push(sent.url), start(sent));

  const pages = createServer((request, response) => {
    if (request.url === '/bridge.json') response.end(JSON.stringify({ url: bridge.url }));
    else
      void serveFiles(request, response, {
        public: SITE_FOLDER,
        rewrites: [{ source: '**', destination: '/index.html' }],
      });
  }).listen(0, '127.0.0.1');
  await once(pages, 'listening');
  const url = `http://127.0.0.1:${(pages.address() as AddressInfo).port}`;
  const bridge = await startBridge(computer, [url]);

  return {
    ...computer,
    url,
    home,
    /** Every address that the app has asked the phone for. */
    requested,
    holdAt: makeHoldable(computer.services.io),
    async close() {
      bridge.close();
      pages.close().closeAllConnections();
      await computer.services.fetcher.forget();
      await computer.server.close();
      rmSync(home, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
