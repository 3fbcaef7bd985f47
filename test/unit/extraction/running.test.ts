import fs from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findExtentsInOrder, stepsOf } from '../../../src/core/extraction/batches';
import { MIB } from '../../../src/core/limits';
import { writeFixture } from '../../fixtures';
import { noise, put, range } from '../../images/tools';
import { sha256Of } from '../../server/sampleVendor';
import { copyStoppingAfter, prepareExtraction } from '../../support/extracting';
import { buildIso, record, ROOT_BLOCK } from '../../support/isoBuilder';
import { scratchFolder, snapshotOf } from '../../support/scratch';

const prepare = () => prepareExtraction(writeFixture('windows', scratchFolder()));
const loadersIn = (folder) => Object.keys(snapshotOf(folder)).filter((path) => /bootmgr|\.efi$/.test(path));

describe('hashing while copying', () => {
  test('reads the image once, and writes the loaders when it matches', async () => {
    const { run, io, imagePath, folder } = await prepare();
    const bytes = fs.readFileSync(imagePath);
    let readBytes = 0;
    const counting = (call) => (pass, literals) => (
      (readBytes += pass.steps.reduce((sum, step) => sum + (pass.digestId ? step.length : 0), 0)),
      call(pass, literals)
    );
    await run(
      { fingerprint: { accepted: [sha256Of(bytes)], onHashed() {} } },
      { copy: counting(io.copy), hash: counting(io.hash) },
    );
    expect([readBytes, loadersIn(folder).length]).toEqual([bytes.length, 3]);
  });

  test('writes no loader when it does not', async () => {
    const { run, folder } = await prepare();
    await expect(run({ fingerprint: { accepted: [sha256Of('other')], onHashed() {} } })).rejects.toMatchObject({
      code: 'fingerprint-mismatch',
    });
    expect(loadersIn(folder)).toEqual([]);
  });

  test('feeds the digest without a gap or a repeat, and each file its own bytes, however the extents lie', async () => {
    const extents = fc.array(
      fc.record({ offset: fc.nat(40).map((at) => at * 700_001), length: fc.integer({ min: 1, max: 12 * MIB }) }),
      { maxLength: 3 },
    );
    const property = fc.asyncProperty(fc.array(extents), async (layout) => {
      const batch = { files: layout.map((pieces) => ({ pieces })) };
      const digest = { position: 0 };
      const { steps } = stepsOf(batch, { digest, inOrder: await findExtentsInOrder([batch]) });
      const hashedUpTo = steps
        .filter((step) => step.hash)
        .reduce((end, step) => (step.offset === end ? end + step.length : NaN), 0);
      expect(hashedUpTo).toBe(digest.position);

      const slices = steps.flatMap((step) =>
        step.slices.map((slice) => ({ ...slice, offset: step.offset + slice.start })),
      );
      const edgesOf = (ranges) =>
        ranges
          .flatMap(({ offset, length }) => (length ? [offset, offset + length] : []))
          .filter((edge, at, all) => edge !== all[at - 1] && edge !== all[at + 1]);
      expect(layout.map((_, file) => edgesOf(slices.filter((slice) => slice.file === file)))).toEqual(
        layout.map(edgesOf),
      );
      expect(steps.every((step) => step.length <= 8 * MIB)).toBe(true);
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('reading back', () => {
  test.each([
    [true, 'verified'],
    [false, 'through-cache'],
  ])('claims no more than the system allowed: %s', async (bypassedCache, verification) => {
    const { run, io } = await prepare();
    expect(await run({}, { compare: async (...call) => ({ ...(await io.compare(...call)), bypassedCache }) })).toBe(
      verification,
    );
  });

  test('can be skipped, and then says so', async () => {
    const skip = new AbortController();
    const onProgress = ({ phase }) => phase === 'verifying' && skip.abort();
    expect(await (await prepare()).run({ signal: skip.signal, onProgress })).toBe('skipped');
  });

  test('catches a drive that claims 8 MiB and wraps round at 1 MiB', async () => {
    const half = MIB / 2;
    const image = buildIso(
      { [ROOT_BLOCK]: range(6).map((index) => record(`F${index}`, { block: 256 * (index + 1), size: half })) },
      { sectors: 1792 },
    );
    noise('content', 6 * half).copy(image, half);
    const { run, io, folder } = await prepareExtraction(put(scratchFolder(), 'image.iso', image));

    const flash = Buffer.alloc(MIB);
    async function copyOntoFalseFlash(batch, literals) {
      const result = await io.copy(batch, literals);
      const cellsOf = (index) => flash.subarray((index * half) % MIB).subarray(0, half);
      batch.files.forEach((path, index) => cellsOf(index).set(fs.readFileSync(join(folder, path))));
      batch.files.forEach((path, index) => put(folder, path, cellsOf(index)));
      return result;
    }
    const folderFacts = async (place) => ({ value: { ...(await io.folderFacts(place)).value, freeBytes: 8 * MIB } });
    await expect(run({}, { copy: copyOntoFalseFlash, folderFacts })).rejects.toMatchObject({
      code: 'read-back-differs',
      details: { path: 'F0' },
    });
  });
});

describe('a failure blames the side that failed', () => {
  test.each([
    ['destination', 'create', 'EINVAL', 'name-refused'],
    ['destination', 'create', 'ERENAMED', 'name-refused'],
    ['destination', 'write', 'ENOSPC', 'destination-full'],
    ['destination', 'flush', 'EIO', 'write-failed'],
    ['destination', 'create', 'EACCES', 'destination-access-lost'],
    ['image', 'read', 'EIO', 'image-read-failed'],
    ['image', 'open', 'ENOENT', 'file-unavailable'],
  ])('%s %s %s is %s', async (side, operation, errno, code) => {
    const path = side === 'destination' ? 'setup.exe' : undefined;
    const copy = async () => ({ filesBegun: 0, filesFlushed: 0, failure: { side, operation, errno, path } });
    const error = await (await prepare()).run({}, { copy }).catch((problem) => problem);
    expect([error.code, error.details.path]).toEqual([code, path]);
  });

  test('an I/O error from a drive that is gone is "destination unavailable"', async () => {
    const { run, io, folder } = await prepare();
    const copy = (...call) =>
      copyStoppingAfter(io, 3, 'EIO')(...call).finally(() => fs.rmSync(folder, { recursive: true }));
    await expect(run({}, { copy })).rejects.toMatchObject({ code: 'destination-unavailable' });
  });

  test('an image that changes before or during the copy gets no loader', async () => {
    const { run, io, imagePath, folder } = await prepare();
    const copy = (...call) => io.copy(...call).finally(() => fs.utimesSync(imagePath, 1, 1));
    await expect(run({}, { copy })).rejects.toMatchObject({ code: 'image-changed' });
    await expect(run()).rejects.toMatchObject({ code: 'image-changed' });
    expect(loadersIn(folder)).toEqual([]);
  });
});
