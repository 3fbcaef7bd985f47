import { mkdirSync } from 'node:fs';
import { readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { AppStorage, StoredFile } from '../../src/core/ports';
import { placeAt } from './nodeImageIo';

export function createNodeStorage(folder: string): AppStorage {
  mkdirSync(folder, { recursive: true });

  async function describe(id: string): Promise<StoredFile> {
    const [fileName] = await readdir(join(folder, id));
    return fileName === undefined
      ? { id, sizeBytes: 0 }
      : { id, fileName, sizeBytes: (await stat(join(folder, id, fileName))).size };
  }

  return {
    placeOf: (id, fileName) => placeAt(join(folder, id, fileName)),
    list: async () => Promise.all((await readdir(folder)).map(describe)),
    remove: (id) => rm(join(folder, id), { recursive: true, force: true }),
    freeBytes: () => statfs(folder).then(({ bavail, bsize }) => bavail * bsize),
  };
}
