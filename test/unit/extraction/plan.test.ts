import { describe, expect, test } from 'vitest';
import { blockersOfPlan, planExtraction, planTree } from '../../../src/core/extraction/plan';
import { isExtent } from '../../../src/core/extraction/plannedFile';
import { FileTree } from '../../../src/core/image/fileTree';
import { locateImage, sourceOfImage } from '../../../src/core/io/imageFile';
import { MIB } from '../../../src/core/limits';
import { fixtureBytes, writeFixture } from '../../fixtures';
import { createNodeImageIo, placeAt } from '../../standins/nodeImageIo';
import { scratchFolder } from '../../support/scratch';
import { sourceOf } from '../../support/sources';

const planOf = (name, limits) => planExtraction(sourceOf(fixtureBytes(name)), limits);
const pathsOf = (files) => files.map((file) => file.path);

test('the loader that firmware starts is written last of all', async () => {
  const { files, firstLoader } = await planOf('windows');
  expect(pathsOf(files.slice(firstLoader))).toEqual(['bootmgr.efi', 'bootmgr', 'efi/boot/bootx64.efi']);
});

test('one 1 MiB file under 13 names needs 13 MiB, and links to anything else are skipped', async () => {
  const plan = await planOf('links');
  expect(plan.totalBytes).toBe(13 * MIB);
  expect(plan.skipped.sort()).toEqual(['EFI/boot/bootx64.efi', 'absolute', 'folder', 'loop', 'out']);
});

test('names that FAT32 cannot hold, or would merge, are reported and not changed', async () => {
  const { obstacles, files } = await planOf('names-fat32-cannot-hold');
  expect(
    obstacles.map(({ code, path, otherPath }) => [code, ...[path, otherPath].sort()].join(' ').trim()).sort(),
  ).toEqual([
    'name-collision README Readme',
    'name-not-allowed a:b',
    'name-not-allowed back\\slash',
    'name-not-allowed dot.',
  ]);
  expect(pathsOf(files)).toContain('a:b');
});

test.each([
  [4_294_967_295, []],
  [4_294_967_296, [{ code: 'file-too-large', path: 'big', actualBytes: 4_294_967_296 }]],
])('a file of %i bytes', async (sizeBytes, obstacles) => {
  const tree = new FileTree();
  tree.add({ kind: 'file', path: 'big', sizeBytes, extents: [{ offset: 0, length: sizeBytes }] });
  expect((await planTree(sourceOf(Buffer.alloc(0), sizeBytes), tree)).obstacles).toEqual(obstacles);
});

describe('a large install image', () => {
  test('blocks until the user chooses to split it', async () => {
    const io = createNodeImageIo();
    const image = await locateImage(io, placeAt(writeFixture('windows-large-wim', scratchFolder())));
    const plan = await planExtraction(sourceOfImage(io, image));
    expect(blockersOfPlan(plan, { splitWim: false })).toMatchObject([
      { code: 'large-wim', path: 'sources/install.wim' },
    ]);
    expect(blockersOfPlan(plan, { splitWim: true })).toEqual([]);

    const parts = plan.files.filter((file) => file.path.includes('install'));
    expect(pathsOf(parts)).toEqual(['sources/install.swm', 'sources/install2.swm']);
  });

  test('is copied in a few runs, not blob by blob', async () => {
    const { files } = await planOf('windows', { maxFileBytes: 12_000, partBytes: 9000 });
    const part = files.find((file) => file.path === 'sources/install2.swm');
    const blobCount = part.pieces.at(-2).length / 50;
    expect(blobCount).toBeGreaterThan(5);
    // One run for what each of the three editions added, and the XML.
    expect(part.pieces.filter(isExtent)).toHaveLength(4);
  });

  test.each([
    ['solid-esd', 'windows-solid-esd'],
    ['wim-blob-too-large', 'windows'],
  ])('stays blocked by %s', async (code, name) => {
    const codes = blockersOfPlan(await planOf(name, { maxFileBytes: 4000, partBytes: 3000 }), { splitWim: true }).map(
      (reason) => reason.code,
    );
    expect(codes.filter((each) => each !== 'file-too-large')).toEqual(['large-wim', code]);
  });
});
