import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { inspect, list } from '../../dev/probe/image';
import { run } from '../images/tools';
import { scratchFolder } from '../support/scratch';
import { outsideJson, outsidePath } from './outside';

const { images } = outsideJson('corpus/manifest.json');
const isZisofs = (image) => image.file.includes('zisofs');
const byPath = (a, b) => (a.path < b.path ? -1 : 1);

function unpack({ file }) {
  const packed = join(scratchFolder(), 'image.xz');
  copyFileSync(outsidePath('corpus', file), packed);
  run('xz', ['-d', packed]);
  return packed.replace(/\.xz$/, '');
}

test.each(images.filter((image) => image.kinds.iso9660 && !isZisofs(image)))(
  'lists and inspects $file',
  async (image) => {
    const path = unpack(image);
    const files = (image.listing ?? []).filter((entry) => entry.type === 'file');
    const expected = files.map(({ path, bytes, sha256 }) => ({ path, bytes, sha256 }));
    expect((await list(path)).sort(byPath)).toEqual(expected.sort(byPath));
    expect(await inspect(path)).toMatchObject({
      format: 'iso',
      fileSystem: image.kinds.udf ? 'udf' : image.kinds.joliet ? 'joliet' : 'iso9660',
      volumeLabel: image.volumeLabel,
      largestFileBytes: Math.max(0, ...files.map((file) => file.bytes)),
      reasons: ['other-system'],
    });
  },
);

test.each(images.filter(isZisofs))('names zisofs in $file and does not misread it', async (image) => {
  const path = unpack(image);
  await expect(list(path)).rejects.toMatchObject({ code: 'feature-unsupported', details: { subject: 'zisofs' } });
  expect((await inspect(path)).obstacle).toEqual({ code: 'feature-unsupported', subject: 'zisofs' });
});

test.each(images.filter(({ kinds }) => kinds.udf && !kinds.iso9660))('refuses $file as UDF only', async (image) => {
  expect(await inspect(unpack(image))).toMatchObject({
    fileSystem: 'udf',
    supported: false,
    reasons: ['udf-unsupported'],
  });
});

test.each(images.filter(({ kinds }) => !kinds.udf && !kinds.iso9660))('knows $file as a disk image', async (image) => {
  const hasFat = image.kinds.fat || image.partitionTable?.partitions.some((each) => each.fileSystem === 'vfat');
  const label = image.volumeLabel?.replace(/\\x(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))) ?? null;
  expect(await inspect(unpack(image))).toMatchObject({
    format: 'img',
    fileSystem: hasFat ? 'fat' : 'unknown',
    volumeLabel: image.kinds.fat ? label : null,
    // That one holds half the sectors it claims, as fsck.fat finds too.
    reasons: [image.file.includes('fat16-noheads') ? 'image-truncated' : 'raw-disk-image'],
  });
});
