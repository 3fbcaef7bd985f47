import { readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { extract } from '../../dev/probe/extract';
import { GIB, MIB } from '../../src/core/limits';
import { buildWindowsShaped } from '../images/shaped';
import { run } from '../images/tools';
import { EDITIONS } from '../images/windows';
import { prepareExtraction } from '../support/extracting';
import { scratchFolder } from '../support/scratch';

/** wimlib verifies the parts, and applies from them what it applies from the WIM that 7-Zip takes out of the image. */
function expectPartsToBeTheWim(image, folder) {
  const [sources, work] = [join(folder, 'sources'), scratchFolder()];
  const parts = [join(sources, 'install.swm'), `--ref=${sources}/install*.swm`];
  run('wimlib-imagex', ['verify', ...parts]);
  run('7zz', ['e', `-o${work}`, image, 'sources/install.wim']);
  for (const edition of EDITIONS) {
    run('wimlib-imagex', ['apply', join(work, 'install.wim'), edition, join(work, 'whole')]);
    run('wimlib-imagex', ['apply', ...parts, edition, join(work, 'split')]);
    expect(run('diff', ['-r', 'whole', 'split'], { cwd: work })).toBe('');
    expect(run('cat', [join(work, 'split/edition.txt')])).toBe(edition);
    for (const applied of ['whole', 'split']) rmSync(join(work, applied), { recursive: true });
  }
  return readdirSync(sources)
    .filter((name) => name.startsWith('install'))
    .map((name) => statSync(join(sources, name)).size);
}

const KINDS = ['LZX', 'XPRESS', 'none'].flatMap((compression) => [
  [`--compress=${compression}`],
  [`--compress=${compression}`, '--check'],
]);

test.each(KINDS.map((options) => [options]))('a WIM captured with %j splits into small parts', async (options) => {
  const image = buildWindowsShaped(join(scratchFolder(), 'image.iso'), 6 * MIB, options, [4, 60, 100]);
  const { run: extractParts, folder } = await prepareExtraction(image, {
    limits: { maxFileBytes: 2 * MIB, partBytes: MIB },
  });
  await extractParts();
  const sizes = expectPartsToBeTheWim(image, folder);
  expect(sizes.length).toBeGreaterThan(5);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MIB);
});

test('a WIM over 4 GiB splits into parts that FAT32 holds, while the image is hashed', async () => {
  const image = buildWindowsShaped(join(scratchFolder(), 'image.iso'), 4.02 * GIB, ['--compress=XPRESS:1']);
  const folder = scratchFolder();
  const sha256 = run('openssl', ['dgst', '-sha256', '-r', image]).slice(0, 64);
  expect((await extract(image, folder, {})).failures).toEqual(['large-wim']);
  expect((await extract(image, folder, { 'split-wim': true, sha256 })).state).toBe('completed');
  const sizes = expectPartsToBeTheWim(image, folder);
  expect([sizes.length, Math.max(...sizes) < 4 * GIB]).toEqual([2, true]);
});
