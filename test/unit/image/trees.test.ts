import { describe, expect, test } from 'vitest';
import { sourceOfExtents } from '../../../src/core/image/byteSource';
import { cachedSource } from '../../../src/core/image/cachedSource';
import { examineImage } from '../../../src/core/image/examine';
import { readOpticalTree } from '../../../src/core/image/opticalTree';
import { GIB } from '../../../src/core/limits';
import { fixtureBytes } from '../../fixtures';
import { COMMON_FILES } from '../../fixtures/recipes';
import { filler } from '../../images/tools';
import { buildIso, record, ROOT_BLOCK } from '../../support/isoBuilder';
import { inspectBytes, sourceOf } from '../../support/sources';

async function filesOf(bytes) {
  const source = sourceOf(bytes);
  const files = (await readOpticalTree(source)).entries.filter((entry) => entry.kind === 'file');
  const read = async ({ path, extents, sizeBytes }) => [
    path,
    String(Buffer.from(await sourceOfExtents(source, extents).read(0, sizeBytes))),
  ];
  return Object.fromEntries(await Promise.all(files.map(read)));
}

test.each(['plain', 'joliet', 'rock-ridge', 'udf'])('reads the same tree from %s', async (kind) => {
  const expected = Object.entries(COMMON_FILES).map(([path, length]) => [path, String(filler(path, length))]);
  expect(await filesOf(fixtureBytes(`common-${kind}`))).toEqual(Object.fromEntries(expected));
});

test('an inspection takes few native reads', async () => {
  const source = sourceOf(fixtureBytes('windows'));
  let reads = 0;
  await examineImage(cachedSource({ size: source.size, read: (...range) => (reads++, source.read(...range)) }));
  expect(reads).toBeLessThan(10);
});

test('a file of two 3 GiB extents counts as 6 GiB', async () => {
  const halves = [
    record('BIG.;1', { block: 100, size: 3 * GIB, flags: 0x80 }),
    record('BIG.;1', { block: 100 + (3 * GIB) / 2048, size: 3 * GIB }),
  ];
  expect(await inspectBytes(buildIso({ [ROOT_BLOCK]: halves }), { size: 7 * GIB })).toMatchObject({
    largestFileBytes: 6 * GIB,
    largeWim: true,
  });
});

describe('Rock Ridge', () => {
  test('follows continuation areas and relocated folders', async () => {
    const bytes = fixtureBytes('rock-ridge-deep-and-long');
    expect(await filesOf(bytes)).toEqual({
      '1/2/3/4/5/6/7/8/9/10/deep.txt': 'deep',
      [`${'n'.repeat(240)}.txt`]: 'long',
    });
    expect((await readOpticalTree(sourceOf(bytes))).findFile('long-link').sizeBytes).toBe(4);
  });

  test('names zisofs and does not list its packed bytes', async () => {
    expect((await inspectBytes(fixtureBytes('zisofs'))).obstacle).toEqual({
      code: 'feature-unsupported',
      subject: 'zisofs',
    });
  });

  test.each(['../escape', '/x/escape'])('refuses the name %s', async (name) => {
    const bytes = fixtureBytes('names-fat32-cannot-hold');
    bytes.write(name, bytes.indexOf('xxxescape'));
    await expect(filesOf(bytes)).rejects.toMatchObject({ code: 'image-malformed' });
  });
});

describe('UDF', () => {
  test('reads Arabic and Latin-1 names, and passes over a deleted entry and one with no name', async () => {
    const bytes = fixtureBytes('udf-names');
    const identifierOf = (name) => bytes.indexOf(`\x08${name}`) - 38;
    bytes[identifierOf('deleted.txt') + 18] |= 0x04;
    // The name's bytes become private ones, so the identifier keeps its length.
    const nameless = identifierOf('nameless.txt');
    [bytes[nameless + 36], bytes[nameless + 19]] = [bytes[nameless + 19], 0];
    expect(await filesOf(bytes)).toEqual({ 'تجربة.txt': 'تجربة.txt', 'café.txt': 'café.txt' });
  });

  test('falls back on the reserve descriptors', async () => {
    const bytes = fixtureBytes('common-udf');
    const main = bytes.readUInt32LE(256 * 2048 + 20) * 2048;
    expect(Object.keys(await filesOf(bytes.fill(0, main, main + 2048)))).toHaveLength(5);
  });
});
