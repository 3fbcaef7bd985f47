import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startFixtureServer } from '../server/fixtureServer';
import { NodeFetcher } from '../standins/nodeFetcher';
import { createNodeImageIo } from '../standins/nodeImageIo';
import { createNodeStorage } from '../standins/nodeStorage';
import { scratchFolder } from './scratch';

/** A fixture server, and the ports that a download needs to reach it. */
export async function startNetwork() {
  const server = await startFixtureServer();
  const home = scratchFolder();
  const storageFolder = join(home, 'images');
  const fetcher = new NodeFetcher({
    storageFolder,
    statusFile: join(home, 'transfer.json'),
    loopbackCertificate: server.certificate,
  });
  onTestFinished(() => fetcher.forget().then(server.close));
  const ports = {
    fetcher,
    io: createNodeImageIo(),
    storage: createNodeStorage(storageFolder),
    loadOpenPgp: () => import('openpgp'),
  };
  return { server, ports };
}
