/** Images laid out as Microsoft's are. They hold none of its software. */
import { closeSync, mkdirSync, openSync, readdirSync, readSync, rmSync, writeSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildEfiBootImage } from './loaders';
import { filler, noise, put, range, run } from './tools';

const SECTOR = 2048;
export const EDITIONS = ['Windows 11 Home', 'Windows 11 Education', 'Windows 11 Pro'];

/**
 * About `bytes` of content in a few large files and many small ones. Each ends in zeros and so is stored
 * compressed, as Microsoft's blobs are: wimlib would try again to compress the others when it splits.
 */
export function writeSystemFiles(folder: string, bytes: number, counts = [10, 400, 2000]): void {
  const shares = [0.3, 0.6, 0.1];
  for (const [group, count] of counts.entries()) {
    const length = Math.ceil((bytes * (shares[group] ?? 0)) / count);
    const zeros = Buffer.alloc(Math.max(8192, length >> 8));
    for (const index of range(count)) {
      const path = `Windows/group${group}/file${index}.dll`;
      put(folder, path, Buffer.concat([noise(path, length), zeros]));
    }
  }
}

/** Captures `system` as three editions that share most of their files, then deletes it. */
export function captureWim(system: string, output: string, options: string[], architecture = 9): void {
  mkdirSync(dirname(output), { recursive: true });
  const properties = [
    `ARCH=${architecture}`,
    'VERSION/BUILD=26300',
    'VERSION/SPBUILD=9457',
    'LANGUAGES/LANGUAGE=ar-SA',
  ];
  for (const [index, edition] of EDITIONS.entries()) {
    put(system, 'edition.txt', edition);
    run('wimlib-imagex', [
      ...[index === 0 ? 'capture' : 'append', system, output, edition, ...options],
      ...properties.map((property) => `--image-property=WINDOWS/${property}`),
    ]);
  }
  rmSync(system, { recursive: true });
}

/** All of Windows Setup but the install image. */
export function writeSetupFiles(
  tree: string,
  { fileCount = 12, loader = filler('loader', 3000), loaderName = 'bootx64.efi' } = {},
) {
  for (const path of [
    'bootmgr',
    'bootmgr.efi',
    'setup.exe',
    'boot/bcd',
    'efi/microsoft/boot/bcd',
    'sources/boot.wim',
  ]) {
    put(tree, path, filler(path, 5000));
  }
  const folders = ['sources', 'sources/ar-sa', 'sources/dlmanifests', 'boot/fonts'];
  for (const index of range(fileCount)) {
    const path = `${folders[index % folders.length]}/Microsoft-Windows-Component-${index}.dll`;
    put(tree, path, filler(path, 1 + ((index * 2047) % 30_000)));
  }
  put(tree, 'sources/empty.dat', '');
  buildEfiBootImage(
    join(tree, 'efi/microsoft/boot/efisys.bin'),
    put(tree, `efi/boot/${loaderName}`, loader),
    loaderName,
  );
}

/** Takes ISO 9660 descriptors of these types out of the row that starts at sector 16. */
export function dropDescriptors(image: string, types: number[]): void {
  const row = Buffer.alloc(12 * SECTOR);
  const file = openSync(image, 'r+');
  readSync(file, row, 0, row.length, 16 * SECTOR);
  const kept = range(12)
    .map((index) => row.subarray(index * SECTOR, (index + 1) * SECTOR))
    .filter((sector) => sector.toString('latin1', 1, 6) !== 'CD001' || !types.includes(sector.readUInt8(0)));
  writeSync(file, Buffer.concat(kept, row.length), 0, row.length, 16 * SECTOR);
  closeSync(file);
}

/** UDF holds the tree, ISO 9660 shows only a README, and there is no Joliet. */
export function masterBridge(tree: string, output: string, bootImage = 'efi/microsoft/boot/efisys.bin'): void {
  const hidden = readdirSync(tree).flatMap((name) => ['-hide', join(tree, name)]);
  const readme = put(tree, 'README.TXT', 'The files of this disc are in UDF.\r\n');
  run('genisoimage', [
    ...['-quiet', '-input-charset', 'utf-8', '-udf', '-allow-limited-size', '-V', 'CCCOMA_X64FRE_AR-SA_DV9'],
    ...(bootImage ? ['-e', bootImage, '-no-emul-boot', '-c', 'boot.catalog', '-hide', 'boot.catalog'] : []),
    // genisoimage builds UDF from its Joliet tree.
    ...['-hide-joliet', 'README.TXT', '-hide-joliet', 'boot.catalog', ...hidden, '-o', output, tree],
  ]);
  rmSync(readme);
  dropDescriptors(output, [2]);
}
