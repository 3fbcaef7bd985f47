import fs from 'node:fs';
import { basename, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { extract } from '../../dev/probe/extract';
import { GIB, MIB } from '../../src/core/limits';
import { writeFixture } from '../fixtures';
import { noise, put, range } from '../images/tools';
import { sha256Of } from '../server/sampleVendor';
import { placeAt } from '../standins/nodeImageIo';
import { scratchFolder, snapshotOf } from '../support/scratch';
import { batchOf, extent, imageOf } from './requests';

const BYTES = noise('image', 20 * MIB);
const FILES = {
  empty: [],
  'مجلد/تجربة.txt': [extent(5, 100)],
  'pool/lib_1%3a2.0+b1.deb': [Uint8Array.of(1, 2, 3), extent(9000, 17 * MIB), extent(1, 10), Uint8Array.of(4)],
  last: [extent(0, 4096)],
};
const FOLDERS = ['مجلد', 'pool', 'pool/nothing'];

export function writingContract(subject) {
  async function copied() {
    const [image, folder] = [imageOf(BYTES), scratchFolder()];
    const result = await subject.io.copy(...batchOf(image, folder, FILES, FOLDERS));
    return { result, folder, compare: () => subject.io.compare(...batchOf(image, folder, FILES)) };
  }

  /** A copy of many large files, with `interrupt` called at its first progress report. */
  function interruptedCopy(folder, interrupt) {
    const image = imageOf('');
    fs.truncateSync(image, GIB);
    const [batch, literals] = batchOf(
      image,
      folder,
      Object.fromEntries(range(200).map((index) => [`file${index}`, [extent(0, 24 * MIB)]])),
    );
    const subscription = subject.io.addListener('onProgress', () => {
      subscription.remove();
      interrupt(batch.taskId);
    });
    onTestFinished(subscription.remove);
    return subject.io.copy(batch, literals);
  }

  test('copies extents and literal bytes under Arabic and %3a names', async () => {
    const { result, folder } = await copied();
    expect(result).toEqual({ filesBegun: 4, filesFlushed: 4 });
    const contentOf = (pieces) =>
      Buffer.concat(
        pieces.map((piece) => ('offset' in piece ? BYTES.subarray(piece.offset, piece.offset + piece.length) : piece)),
      );
    expect(snapshotOf(folder)).toEqual({
      ...Object.fromEntries(FOLDERS.map((path) => [path, 'folder'])),
      ...Object.fromEntries(Object.entries(FILES).map(([path, pieces]) => [path, sha256Of(contentOf(pieces))])),
    });
  });

  test('copies more files than it may hold open', async () => {
    const files = Object.fromEntries(range(300).map((index) => [`file${index}`, [extent(index, 10)]]));
    expect(await subject.io.copy(...batchOf(imageOf(BYTES), scratchFolder(), files))).toEqual({
      filesBegun: 300,
      filesFlushed: 300,
    });
  });

  test('never overwrites, and flushes what it completed before it stopped', async () => {
    const folder = scratchFolder();
    put(folder, 'last', 'mine');
    expect(await subject.io.copy(...batchOf(imageOf(BYTES), folder, FILES, FOLDERS))).toEqual({
      failure: { side: 'destination', operation: 'create', errno: 'EEXIST', path: 'last' },
      filesBegun: 3,
      filesFlushed: 3,
    });
    expect(fs.readFileSync(join(folder, 'last'), 'utf8')).toBe('mine');
  });

  test('does not write through a link that stands where a folder should', async () => {
    const [folder, outside] = [scratchFolder(), scratchFolder()];
    fs.symlinkSync(outside, join(folder, 'pool'));
    const { failure } = await subject.io.copy(...batchOf(imageOf(BYTES), folder, FILES, FOLDERS));
    expect([failure.errno, fs.readdirSync(outside)]).toEqual(['EEXIST', []]);
  });

  test('names the file that the destination refuses, and blames the image for a failed read', async () => {
    const path = 'n'.repeat(300);
    const refused = await subject.io.copy(...batchOf(imageOf('12345'), scratchFolder(), { [path]: [] }));
    expect(refused.failure).toEqual({ side: 'destination', operation: 'create', errno: 'ENAMETOOLONG', path });
    const unread = await subject.io.copy(...batchOf(imageOf('12345'), scratchFolder(), { a: [extent(0, 6)] }));
    expect(unread.failure).toEqual({ side: 'image', operation: 'read', errno: 'EOF' });
  });

  test('stops a copy when cancelled, also before it starts', async () => {
    const { failure, filesBegun } = await interruptedCopy(scratchFolder(), (taskId) => subject.io.cancel(taskId));
    expect(failure.errno).toBe('ECANCELED');
    expect(filesBegun).toBeLessThan(200);

    const [batch, literals] = batchOf(imageOf(BYTES), scratchFolder(), { a: [extent(0, 1)] });
    await subject.io.cancel(batch.taskId);
    expect(await subject.io.copy(batch, literals)).toMatchObject({ failure: { errno: 'ECANCELED' }, filesBegun: 0 });
  });

  test('blames a destination that vanishes', async () => {
    const folder = join(scratchFolder(), 'drive');
    fs.mkdirSync(folder);
    const { failure } = await interruptedCopy(folder, () => fs.renameSync(folder, `${folder}-pulled`));
    expect(failure).toMatchObject({ side: 'destination', errno: 'ENOENT' });
    expect((await subject.io.folderFacts(placeAt(folder))).failure).toMatchObject({
      side: 'destination',
      errno: 'ENOENT',
    });
  });

  test('finds a faithful copy equal', async () => {
    expect(await (await copied()).compare()).toEqual({ differing: [], bypassedCache: expect.any(Boolean) });
  });

  test('finds every file that has a flipped byte, is longer, is shorter or is gone', async () => {
    const { folder, compare } = await copied();
    const [empty, arabic, large, last] = Object.keys(FILES).map((path) => join(folder, path));
    fs.writeFileSync(large, fs.readFileSync(large).fill(~BYTES[9000 + 16 * MIB] & 255, 3 + 16 * MIB, 4 + 16 * MIB));
    expect((await compare()).differing).toEqual([2]);
    fs.appendFileSync(last, 'x');
    fs.truncateSync(arabic, 99);
    fs.rmSync(empty);
    expect((await compare()).differing).toEqual([0, 1, 2, 3]);
  });

  test('lists folders, and removes only files and empty folders', async () => {
    const folder = placeAt((await copied()).folder);
    expect(await subject.io.list({ folder, paths: ['مجلد', 'pool/nothing'] })).toEqual({
      value: [[{ name: 'تجربة.txt', isFolder: false, sizeBytes: 100 }], []],
    });
    expect(
      await subject.io.remove({ folder, paths: ['empty', 'last', 'never-there', 'مجلد/تجربة.txt', 'مجلد', 'pool'] }),
    ).toEqual({
      failure: { side: 'destination', operation: 'remove', errno: 'ENOTEMPTY', path: 'pool' },
    });
    expect(await subject.io.list({ folder, paths: [''] })).toEqual({
      value: [[{ name: 'pool', isFolder: true, sizeBytes: 0 }]],
    });
  });

  test("tells a folder's name and space", async () => {
    const folder = scratchFolder();
    const { bsize, blocks } = fs.statfsSync(folder);
    expect((await subject.io.folderFacts(placeAt(folder))).value).toMatchObject({
      name: basename(folder),
      isReadOnly: false,
      clusterBytes: bsize,
      totalBytes: bsize * blocks,
      freeBytes: expect.any(Number),
    });
  });

  test('carries the whole job: hash while copying, flush, read back', async () => {
    const image = writeFixture('windows', scratchFolder());
    const job = await extract(image, scratchFolder(), { sha256: sha256Of(fs.readFileSync(image)) }, subject.io);
    expect(job).toMatchObject({ state: 'completed', filesDone: 22, filesTotal: 22 });
  });
}
