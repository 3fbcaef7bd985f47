import { linkSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { hash } from '../../dev/probe/hash';
import { inspect, list } from '../../dev/probe/image';
import { readOpticalTree } from '../../src/core/image/opticalTree';
import { randomFrom } from '../fuzz/targets';
import { noise, put, range, run } from '../images/tools';
import { scratchFolder } from '../support/scratch';
import { sourceOf } from '../support/sources';

const sumsOf = (folder) =>
  run('find', ['.', '-type', 'f', '-exec', 'sha256sum', '-z', '{}', '+'], { cwd: folder })
    .split('\0')
    .filter(Boolean)
    .sort();
const sumsListedIn = async (image) => (await list(image)).map(({ path, sha256 }) => `${sha256}  ./${path}`).sort();

test.each([
  ['/usr/lib/ipxe/ipxe.iso', ['x64']],
  ['/usr/lib/memtest86+/memtest86+x64.iso', ['x64']],
  ['/usr/lib/memtest86+/memtest86+ia32.iso', ['x86']],
  ['/usr/lib/grub-rescue/grub-rescue-cdrom.iso', []],
])('%s lists and hashes as xorriso and sha256sum say', async (image, efiLoaders) => {
  const folder = scratchFolder();
  run('xorriso', ['-osirrox', 'on', '-indev', image, '-extract', '/', folder]);
  run('chmod', ['-R', 'u+w', folder]);
  expect(await sumsListedIn(image)).toEqual(sumsOf(folder));
  expect(await hash(image)).toEqual({ sha256: run('sha256sum', [image]).slice(0, 64) });
  expect(await inspect(image)).toMatchObject({ efiLoaders, reasons: ['other-system'] });
});

const NAME_PARTS = ['a', 'Zz', 'تجربة', 'é', ' ', '.', '%3a', '+', '~', "'", '#', '-', '_', '(1)', '新'];
const SIZES = [0, 1, 2047, 2048, 2049, 4096, 262_143, 262_145];
const XORRISO = ['xorriso', '-as', 'mkisofs'];
const GENISOIMAGE = ['genisoimage', '-input-charset', 'utf-8'];

/** Each with what it can record. */
const MASTERINGS = [
  { command: [...XORRISO, '-r'], hasLinks: true, nameParts: 22, depth: 12 },
  { command: [...XORRISO, '-r', '-J', '--hardlinks', '-iso-level', '3'], hasLinks: true, nameParts: 22, depth: 4 },
  { command: [...XORRISO, '-r', '-rr_reloc_dir', 'moved'], hasLinks: true, nameParts: 3, depth: 18 },
  { command: [...XORRISO, '--norock', '-J', '-joliet-long'], nameParts: 6, depth: 5 },
  { command: [...GENISOIMAGE, '-r'], hasLinks: true, nameParts: 8, depth: 12 },
  { command: [...GENISOIMAGE, '-r', '-XA', '-D', '-iso-level', '3'], hasLinks: true, nameParts: 4, depth: 10 },
  { command: [...GENISOIMAGE, '-J'], nameParts: 8, depth: 5 },
  { command: [...GENISOIMAGE, '-udf'], nameParts: 8, depth: 5 },
];

function growTree(root, { below, pick }, { hasLinks, nameParts, depth }) {
  const folders = [''];
  const files = [];
  for (const index of range(70)) {
    const name =
      range(1 + below(nameParts))
        .map(() => pick(NAME_PARTS))
        .join('') + index;
    const parent = below(3) ? folders.at(-1) : pick(folders);
    const path = join(parent, name);
    const kind = below(10);
    if (kind < 3 && parent.split('/').length < depth && Buffer.byteLength(path) < 700)
      mkdirSync(join(root, (folders[folders.length] = path)));
    else if (kind === 3 && files.length > 0) linkSync(join(root, pick(files)), join(root, path));
    else if (kind === 4 && hasLinks) symlinkSync(pick(['.', '..', '/', `/${name}`, `../${name}/x`]), join(root, path));
    else put(root, (files[files.length] = path), noise(path, pick(SIZES)));
  }
}

test.each(range(64))('a random tree is read back exactly: seed %i', async (seed) => {
  const mastering = MASTERINGS[seed % MASTERINGS.length];
  const [tree, image] = [scratchFolder(), join(scratchFolder(), 'image.iso')];
  growTree(tree, randomFrom(seed), mastering);
  const [program, ...options] = mastering.command;
  run(program, [...options, '-o', image, tree]);

  expect(await sumsListedIn(image)).toEqual(sumsOf(tree));
  const { entries } = await readOpticalTree(sourceOf(readFileSync(image)));
  const others = entries
    .filter(({ kind, path }) => kind !== 'file' && !/^(rr_)?moved$/.test(path))
    .map(({ path, target = '' }) => `${path}>${target}`);
  expect(others.sort()).toEqual(
    run('find', [tree, '-mindepth', '1', '!', '-type', 'f', '-printf', '%P>%l\\n']).split('\n').filter(Boolean).sort(),
  );
});
