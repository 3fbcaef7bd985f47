import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { put, run } from './tools';

export const BOOT_MARKER = 'LOADER-FOUND-ITS-FILES';

/** A real x64 EFI program. It prints the marker on the serial port if it finds `needs` on a volume, then powers off. */
export function buildLoader(scratch: string, needs: string): Buffer {
  const script = [
    'serial',
    'terminal_output serial',
    `if search --file ${needs}; then echo ${BOOT_MARKER}; fi`,
    'halt',
  ];
  const modules = 'normal echo halt serial terminal search search_fs_file fat part_msdos';
  const output = join(scratch, 'loader.efi');
  run('grub-mkstandalone', [
    ...['-O', 'x86_64-efi', '-o', output, '--locales=', '--fonts=', '--themes='],
    ...[`--install-modules=${modules}`, `--modules=${modules}`],
    `boot/grub/grub.cfg=${put(scratch, 'loader.cfg', script.join('\n'))}`,
  ]);
  return readFileSync(output);
}

/** Copies a file into `EFI/BOOT` of a FAT volume. `volume` is as mtools takes it: a file, or `file@@offset`. */
export function putLoaderInFat(volume: string, file: string, name: string): void {
  run('mmd', ['-i', volume, '::/EFI', '::/EFI/BOOT']);
  run('mcopy', ['-i', volume, file, `::/EFI/BOOT/${name}`]);
}

export function buildEfiBootImage(output: string, loaderFile: string, name = 'BOOTX64.EFI'): void {
  const kibibytes = readFileSync(loaderFile).length > 100_000 ? 1440 : 160;
  run('mkfs.fat', ['-C', output, String(kibibytes)]);
  putLoaderInFat(output, loaderFile, name);
}
