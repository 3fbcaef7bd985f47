/** `npm run catalog:check [-- ID…]`: asks the vendors' real servers, so it needs a network. */
import { bundledCatalog } from '../src/core/catalog/bundledCatalog';
import { NodeFetcher } from '../test/standins/nodeFetcher';
import { findStaleness } from './catalogStaleness';

async function main(ids: string[]): Promise<void> {
  // Small requests store nothing.
  const ports = {
    fetcher: new NodeFetcher({ storageFolder: '', statusFile: '' }),
    loadOpenPgp: () => import('openpgp'),
  };
  for (const entry of bundledCatalog.entries.filter(({ id }) => ids.length === 0 || ids.includes(id))) {
    const findings = await findStaleness(ports, entry);
    console.log([`${entry.id}: ${findings.length === 0 ? 'current' : 'STALE'}`, ...findings].join('\n  '));
    if (findings.length > 0) process.exitCode = 1;
  }
}

void main(process.argv.slice(2));
