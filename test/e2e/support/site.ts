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
import { SITE_FOLDER } from './buildSite';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'ar-EG',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export type Site = Awaited<ReturnType<typeof startSite>>;

/** The built dev entry with a stand-in phone of its own. */
export async function startSite() {
  const home = realpathSync(mkdtempSync(join(tmpdir(), 'image-checker-site-')));
  let stepsAllowed = Infinity;
  const computer = await createComputer(home, async (task) => {
    while (stepsAllowed <= 0 && !task.isCancelled) await sleep(10);
    stepsAllowed--;
  });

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
    /** Lets hashing and copying run this many more steps and then wait, so that a screen can be seen at work. */
    allowSteps(count: number) {
      stepsAllowed = count;
    },
    async close() {
      bridge.close();
      pages.close().closeAllConnections();
      await computer.services.fetcher.forget();
      await computer.server.close();
      rmSync(home, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
