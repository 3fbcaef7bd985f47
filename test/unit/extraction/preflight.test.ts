import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { KIB, MIB } from '../../../src/core/limits';
import { writeFixture } from '../../fixtures';
import { put } from '../../images/tools';
import { prepareExtraction } from '../../support/extracting';
import { scratchFolder } from '../../support/scratch';

const DRIVE = {
  identity: 'drive',
  name: 'USB',
  isReadOnly: false,
  isRemovable: true,
  isVolumeRoot: true,
  fileSystem: 'vfat',
  clusterBytes: 32 * KIB,
  totalBytes: 8e9,
  freeBytes: 8e9,
};

async function checkOn(facts, paths = []) {
  const { check, folder } = await prepareExtraction(writeFixture('links', scratchFolder()));
  for (const path of paths) {
    if (path.endsWith('/')) mkdirSync(join(folder, path), { recursive: true });
    else put(folder, path, '');
  }
  return check({ folderFacts: async () => ({ value: { ...DRIVE, ...facts } }) });
}

test.each([
  [{}, 'fat32', [], false],
  [{ fileSystem: 'msdos', fileSystemSubtype: 2 }, 'fat32', [], false],
  [{ fileSystem: 'msdos', fileSystemSubtype: 1 }, 'other', ['destination-not-fat32'], false],
  [{ totalBytes: 2e9 }, 'other', ['destination-not-fat32'], false],
  [{ fileSystem: 'exfat' }, 'other', ['destination-not-fat32'], false],
  [{ isVolumeRoot: false }, 'fat32', ['destination-not-root'], false],
  [{ isReadOnly: true }, 'fat32', ['destination-read-only'], false],
  [{ fileSystem: 'fuseblk', totalBytes: 0, freeBytes: 0, clusterBytes: 0 }, 'unknown', [], true],
  [
    { fileSystem: undefined, isRemovable: undefined, isVolumeRoot: undefined, freeBytes: undefined },
    'unknown',
    [],
    true,
  ],
  [{ fileSystem: 'apfs', isRemovable: false, isVolumeRoot: false }, 'other', [], false],
  [{ fileSystem: 'fuse', isRemovable: false }, 'unknown', [], false],
])('a destination with %j', async (facts, destinationFs, codes, needsConfirmation) => {
  expect(await checkOn(facts)).toMatchObject({
    destinationFs,
    needsConfirmation,
    blockers: codes.map((code) => ({ code })),
  });
});

test('free space counts whole clusters, for folders too', async () => {
  const needed = 13 * MIB + 3 * 32 * KIB;
  expect((await checkOn({ freeBytes: needed })).blockers).toEqual([]);
  expect((await checkOn({ freeBytes: needed - 1 })).blockers).toEqual([
    { code: 'destination-too-small', expectedBytes: needed, actualBytes: needed - 1 },
  ]);
});

test('what systems leave on a drive counts as empty', async () => {
  const left = [
    'System Volume Information/WPSettings.dat',
    '$RECYCLE.BIN/desktop.ini',
    '.Spotlight-V100/a',
    '.fseventsd/a',
    '.Trashes/',
    '.DS_Store',
    '._.Trashes',
  ];
  const android = [
    'LOST.DIR/',
    'Android/data/.nomedia',
    'Android/media/app/',
    'DCIM/',
    'Music/.thumbnails/.database_uuid',
  ];
  expect((await checkOn({}, [...left, ...android])).blockers).toEqual([]);
});

test.each(['notes.txt', '.bashrc', 'Holiday/', 'DCIM/photo.jpg', 'Android/media/chat/photo.jpg', 'data/'])(
  "%s is the user's",
  async (path) => {
    expect((await checkOn({}, [path])).blockers).toEqual([
      { code: 'destination-not-empty', path: path.replace(/\/$/, '') },
    ]);
  },
);
