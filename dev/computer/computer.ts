import { mkdirSync } from 'node:fs';
import { constants, copyFile, readdir, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SourceEntry } from '../../src/core/catalog/sourceEntry';
import type { Place } from '../../src/core/ports/imageIo';
import { startFixtureServer } from '../../test/server/fixtureServer';
import { StandInDrives } from '../../test/standins/drives';
import { NodeFetcher } from '../../test/standins/nodeFetcher';
import { createNodeImageIo, pathOf, placeAt } from '../../test/standins/nodeImageIo';
import { createNodeStorage } from '../../test/standins/nodeStorage';
import type { Conditions } from '../protocol';
import { publishSampleLibrary, serveSampleLinks, writeSamples } from './samples';

export type Computer = Awaited<ReturnType<typeof createComputer>>;

const SLOW_STEP_MS = 2000;

async function describePath(given: string) {
  const path = resolve(given.replace(/^~(?=\/|$)/, homedir()));
  const isFolder = (await stat(path)).isDirectory();
  const entries = isFolder ? await readdir(path, { withFileTypes: true }) : [];
  const children = entries.map((entry) => ({
    name: entry.name + (entry.isDirectory() ? '/' : ''),
    path: join(path, entry.name),
  }));
  return { path, name: basename(path), parent: dirname(path), place: placeAt(path), isFolder, children };
}

/** This computer, standing in for a phone. All that it keeps lies under `home`. */
export async function createComputer(home: string) {
  const [samples, storageFolder, emptyFolder] = ['samples', 'app/images', 'empty-folder'].map((name) =>
    join(home, name),
  ) as [string, string, string];
  const conditions: Conditions = { isAirplaneMode: false, isUnplugged: false, isSlow: false };
  const server = await startFixtureServer();
  const drives = new StandInDrives(join(home, 'drives'));
  const fetcher = new NodeFetcher({
    storageFolder,
    statusFile: join(home, 'app/transfer.json'),
    loopbackCertificate: server.certificate,
  });
  const io = drives.mountOn(
    createNodeImageIo({ beforeStep: async () => (conditions.isSlow ? sleep(SLOW_STEP_MS) : undefined) }),
  );
  const links = serveSampleLinks(server);
  let sampleLibrary: Promise<SourceEntry[]> | undefined;
  writeSamples(samples);
  mkdirSync(emptyFolder, { recursive: true });

  const desk = {
    describePath,
    setup: () => ({
      conditions,
      links,
      storageUri: placeAt(storageFolder).uri,
      samples,
      emptyFolder,
      drives: drives.paths,
      home: homedir(),
    }),
    sampleLibrary: () => (sampleLibrary ??= publishSampleLibrary(server)),
    saveCopy: (file: Place, folder: Place, fileName: string) =>
      copyFile(pathOf(file), join(pathOf(folder), basename(fileName)), constants.COPYFILE_EXCL),
    setConditions(changes: Partial<Conditions>) {
      Object.assign(conditions, changes);
      fetcher.setOnline(!conditions.isAirplaneMode);
      drives.setPlugged(!conditions.isUnplugged);
    },
  };
  return { server, services: { io, fetcher, storage: createNodeStorage(storageFolder), desk } };
}
