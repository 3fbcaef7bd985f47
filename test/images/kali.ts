/** Images laid out as Kali's installer is. They hold none of its software. */
import { linkSync, mkdirSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildEfiBootImage } from './loaders';
import { filler, put, range, run } from './tools';

const PACKAGE_NAMES = [
  (index: number) => `tool${index}_1.2-3_amd64.deb`,
  (index: number) => `libc++${index}_1%3a2.0~rc1+dfsg-0kali1_amd64.deb`,
  (index: number) => `a-package-whose-name-goes-on-for-longer-than-joliet-is-able-to-record-${index}_amd64.udeb`,
];

export function writeKaliFiles(
  tree: string,
  { packages = 12, packageBytes = 3000, content = filler, loader = filler('loader', 3000), version = '2026.3' } = {},
): void {
  put(tree, '.disk/info', `Kali GNU/Linux ${version} "Kali-last-snapshot" - Official amd64 DVD Binary-1`);
  put(tree, '.disk/base_installable', '');
  put(tree, 'dists/kali-rolling/Release', 'Origin: Kali\n');
  put(tree, 'doc/index.en.html', '<p>Manual</p>');
  put(tree, 'boot/grub/grub.cfg', 'search --file /.disk/info\n');
  buildEfiBootImage(join(tree, 'boot/grub/efi.img'), put(tree, 'EFI/boot/bootx64.efi', loader));
  for (const index of range(packages)) {
    const path = `pool/main/source${Math.floor(index / 12)}/${PACKAGE_NAMES[index % PACKAGE_NAMES.length]?.(index)}`;
    // Most packages are small and a few are large; `packageBytes` is their mean.
    put(tree, path, content(path, Math.round(packageBytes * (index % 10 === 0 ? 8.2 : 0.2)) + index));
  }

  mkdirSync(join(tree, 'install.amd/gtk'), { recursive: true });
  mkdirSync(join(tree, 'install'));
  linkSync(put(tree, 'install.amd/vmlinuz', content('vmlinuz', 80_001)), join(tree, 'install.amd/gtk/vmlinuz'));
  symlinkSync('.', join(tree, 'debian'));
  symlinkSync('kali-rolling', join(tree, 'dists/kali-last-snapshot'));
  symlinkSync('index.en.html', join(tree, 'doc/index.html'));
  put(tree, 'md5sum.txt', run('find', ['.', '-xtype', 'f', '-exec', 'md5sum', '{}', '+'], { cwd: tree }));
}

/** Rock Ridge and Joliet, with El Torito, an MBR and a GPT. */
export function masterKali(tree: string, output: string): void {
  run(
    'xorriso',
    [
      ...['-as', 'mkisofs', '-iso-level', '3', '-r', '-J', '--hardlinks', '-V', 'Kali Linux amd64 1'],
      ...['-e', 'boot/grub/efi.img', '-no-emul-boot', '-efi-boot-part', '--efi-boot-image', '--boot-catalog-hide'],
      ...['-o', output, tree],
    ],
    { cwd: dirname(tree) },
  );
}
